import {
  MAX_RESTORED_PURCHASE_COUNT,
  purchaseSubscriptionEndpoint,
  restoreSubscriptionEndpoint,
  type Entitlement,
  type Purchase,
} from '@baby-tracker/domain';

import type { ApiClient } from '../../api/api-client';
import type { BillingClient } from '../../services/billing-client';
import type { ApiFailure } from '../../services/network';

/** "unconfirmed" means that the store took the payment and the server could not verify it yet. */
export type CheckoutResult =
  | {
      status:
        | 'subscribed'
        | 'pending'
        | 'cancelled'
        | 'unconfirmed'
        | 'nothing_to_restore'
        | 'store_unreachable';
    }
  | { status: 'refused'; message: string };

interface CheckoutOptions {
  api: ApiClient;
  billingClient: BillingClient;
  accountId: string;
  onEntitlement: (entitlement: Entitlement) => Promise<void>;
}

/** No method rejects. */
export interface Checkout {
  purchasePlan: (productId: string) => Promise<CheckoutResult>;
  restorePurchases: () => Promise<CheckoutResult>;
  verifyPurchase: (purchase: Purchase) => Promise<CheckoutResult>;
  verifyUnfinishedPurchases: () => Promise<CheckoutResult[]>;
}

function getFailureResult(failure: ApiFailure): CheckoutResult {
  return failure.status === 'refused' && failure.code === 'purchase_pending'
    ? { status: 'pending' }
    : { status: 'refused', message: failure.message };
}

/** A purchase stays unfinished in the store until the server confirms it, so a failure loses none. */
export function createCheckout({
  api,
  billingClient,
  accountId,
  onEntitlement,
}: CheckoutOptions): Checkout {
  async function verifyPurchase(purchase: Purchase): Promise<CheckoutResult> {
    const result = await api.sendRequest(purchaseSubscriptionEndpoint, purchase);
    if (result.status !== 'ok') {
      const isTransient = result.status === 'unreachable' || result.code === 'store_unavailable';
      return isTransient ? { status: 'unconfirmed' } : getFailureResult(result);
    }
    // After a failure here, the next `verifyUnfinishedPurchases` finishes the purchase.
    await billingClient.finishPurchase(purchase).catch(() => undefined);
    await onEntitlement(result.data);
    return { status: 'subscribed' };
  }

  async function verifyUnfinishedPurchases(): Promise<CheckoutResult[]> {
    const purchases = await billingClient.listUnfinishedPurchases().catch(() => []);
    const results: CheckoutResult[] = [];
    for (const purchase of purchases) {
      results.push(await verifyPurchase(purchase));
    }
    return results;
  }

  async function restorePurchases(): Promise<CheckoutResult> {
    const purchases = await billingClient.restorePurchases().catch(() => null);
    if (purchases === null) {
      return { status: 'store_unreachable' };
    }
    const result = await api.sendRequest(restoreSubscriptionEndpoint, {
      purchases: purchases.slice(0, MAX_RESTORED_PURCHASE_COUNT),
    });
    if (result.status !== 'ok') {
      return getFailureResult(result);
    }
    if (!result.data.isActive) {
      return { status: 'nothing_to_restore' };
    }
    await verifyUnfinishedPurchases();
    await onEntitlement(result.data);
    return { status: 'subscribed' };
  }

  /** Returns undefined unless the store holds a payment that is, or may become, a subscription. */
  async function checkOpenPayment(): Promise<CheckoutResult | undefined> {
    if (await billingClient.hasPendingPurchase().catch(() => false)) {
      return { status: 'pending' };
    }
    return (await verifyUnfinishedPurchases()).find(({ status }) => status !== 'refused');
  }

  async function purchasePlan(productId: string): Promise<CheckoutResult> {
    // Google Play would bill a second plan beside the one that is already being paid for.
    const openPaymentResult = await checkOpenPayment();
    if (openPaymentResult !== undefined) {
      return openPaymentResult;
    }
    const outcome = await billingClient.requestPurchase(productId, accountId);
    switch (outcome.status) {
      case 'purchased':
        return verifyPurchase(outcome.purchase);
      case 'already_owned':
        return restorePurchases();
      case 'refused':
        return outcome;
      default:
        return { status: outcome.status };
    }
  }

  return { purchasePlan, restorePurchases, verifyPurchase, verifyUnfinishedPurchases };
}
