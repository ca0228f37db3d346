import {
  getEntitlementEndpoint,
  HELPLINE_PLANS,
  HOUR_MS,
  listPlansEndpoint,
  purchaseSubscriptionEndpoint,
  restoreSubscriptionEndpoint,
} from '@baby-tracker/domain';

import { consumeUsage, type UsageLimit } from '../database/usage-counters';
import { HttpError } from '../http/http-error';
import type { Router } from '../http/router';
import type { ServerContext } from '../server-context';
import { getEntitlement, getStoredEntitlement } from './entitlements';
import { redeemPurchase, type PurchaseRefusal } from './redeem-purchase';

/** Each purchase or restore request spends the stores' API quota, which all accounts share. */
export const VERIFICATION_LIMIT: UsageLimit = {
  name: 'verifications-by-account',
  maxCount: 60,
  windowMs: HOUR_MS,
};

/** Any other refusal means that there is nothing to restore. */
const RESTORE_REFUSALS: PurchaseRefusal[] = ['unavailable', 'not_configured', 'in_use', 'pending'];

function createRefusalError(refusal: PurchaseRefusal): HttpError {
  switch (refusal) {
    case 'invalid':
      return new HttpError(402, 'purchase_invalid', 'The store couldn’t confirm this purchase.');
    case 'inactive':
      return new HttpError(402, 'purchase_inactive', 'This subscription is no longer active.');
    case 'pending':
      return new HttpError(
        402,
        'purchase_pending',
        'Your payment is still pending. You can call as soon as it goes through.',
      );
    case 'in_use':
      return new HttpError(
        409,
        'purchase_in_use',
        'This subscription belongs to another account. Sign in with the e-mail address you used when you subscribed.',
      );
    case 'unavailable':
      return new HttpError(
        503,
        'store_unavailable',
        'We couldn’t reach the store. If you were charged, tap Restore purchase in a few minutes.',
      );
    case 'not_configured':
      return new HttpError(
        503,
        'store_not_configured',
        'Subscriptions from this store aren’t set up yet, so we can’t confirm your purchase.',
      );
  }
}

async function enforceVerificationLimit(context: ServerContext, accountId: string): Promise<void> {
  if (!(await consumeUsage(context, VERIFICATION_LIMIT, accountId))) {
    throw new HttpError(
      429,
      'rate_limited',
      'Too many tries. If you were charged, tap Restore purchase in an hour.',
    );
  }
}

export function registerBillingRoutes(router: Router, context: ServerContext): void {
  router.addEndpoint(listPlansEndpoint, () => Promise.resolve({ plans: HELPLINE_PLANS }));

  router.addEndpoint(getEntitlementEndpoint, ({ session }) =>
    getEntitlement(context, session.profile.id),
  );

  router.addEndpoint(purchaseSubscriptionEndpoint, async ({ input, session: { profile } }) => {
    await enforceVerificationLimit(context, profile.id);
    const redemption = await redeemPurchase(context, profile.id, input);
    if (redemption !== 'granted') {
      throw createRefusalError(redemption);
    }
    return getStoredEntitlement(context, profile.id);
  });

  router.addEndpoint(restoreSubscriptionEndpoint, async ({ input, session: { profile } }) => {
    await enforceVerificationLimit(context, profile.id);
    const redemptions = await Promise.all(
      input.purchases.map((purchase) => redeemPurchase(context, profile.id, purchase)),
    );
    const entitlement = await getStoredEntitlement(context, profile.id);
    const refusal = RESTORE_REFUSALS.find((candidate) => redemptions.includes(candidate));
    if (!entitlement.isActive && refusal !== undefined) {
      throw createRefusalError(refusal);
    }
    return entitlement;
  });
}
