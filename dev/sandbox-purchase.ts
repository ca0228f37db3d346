import type { Purchase } from '@baby-tracker/domain';

const TOKEN_PREFIX = 'sandbox';

/** What the sandbox store answers. "renewing" never ends, and "expiring" lasts one period. */
const SANDBOX_OUTCOMES = ['renewing', 'expiring', 'pending', 'refused', 'unavailable'] as const;

interface SandboxOrder {
  outcome: (typeof SANDBOX_OUTCOMES)[number];
  productId: string;
  accountId: string;
  purchasedAt: number;
}

/** The token holds the whole order, so the sandbox store needs no state. */
export function createSandboxPurchase(order: SandboxOrder): Purchase {
  const fields = [TOKEN_PREFIX, order.outcome, order.productId, order.accountId, order.purchasedAt];
  return { store: 'app_store', purchaseToken: fields.join(':') };
}

export function parseSandboxToken(purchaseToken: string): SandboxOrder | null {
  const [prefix, outcomeField, productId, accountId, timeField] = purchaseToken.split(':');
  const outcome = SANDBOX_OUTCOMES.find((candidate) => candidate === outcomeField);
  const purchasedAt = Number(timeField);
  if (prefix !== TOKEN_PREFIX || !outcome || !productId || !accountId) {
    return null;
  }
  return Number.isSafeInteger(purchasedAt) ? { outcome, productId, accountId, purchasedAt } : null;
}
