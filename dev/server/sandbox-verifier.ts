import { DAY_MS, findPlan } from '@baby-tracker/domain';
import type {
  PurchaseVerifier,
  Verification,
} from '@baby-tracker/server/billing/purchase-verifier';
import type { Clock } from '@baby-tracker/server/server-context';

import { parseSandboxToken } from '../sandbox-purchase';

const SANDBOX_MONTH_MS = 30 * DAY_MS;

function verifySandboxToken(purchaseToken: string, now: number): Verification {
  const order = parseSandboxToken(purchaseToken);
  const plan = order && findPlan(order.productId);
  if (order === null || plan === null || order.outcome === 'refused') {
    return { status: 'invalid' };
  }
  if (order.outcome === 'pending' || order.outcome === 'unavailable') {
    return { status: order.outcome };
  }
  const willRenew = order.outcome === 'renewing';
  const periodMs = plan.monthCount * SANDBOX_MONTH_MS;
  const renewalCount = willRenew ? Math.floor(Math.max(0, now - order.purchasedAt) / periodMs) : 0;
  const expiresAt = order.purchasedAt + (renewalCount + 1) * periodMs;
  return {
    status: 'verified',
    subscription: {
      purchaseId: purchaseToken,
      productId: plan.productId,
      buyerAccountId: order.accountId,
      replacedPurchaseId: null,
      isActive: expiresAt > now,
      expiresAt,
      willRenew,
    },
  };
}

export function createSandboxVerifier(clock: Clock): PurchaseVerifier {
  function verifyToken(purchaseToken: string): Promise<Verification> {
    return Promise.resolve(verifySandboxToken(purchaseToken, clock.getNow()));
  }
  return { verifyPurchase: verifyToken, getSubscription: verifyToken };
}
