import type { Purchase, StorePrice } from '@baby-tracker/domain';
import type {
  BillingClient,
  PurchaseOutcome,
} from '@baby-tracker/mobile/src/services/billing-client';
import type { Services } from '@baby-tracker/mobile/src/services/services';
import type { StoreApi } from 'zustand/vanilla';

import { createSandboxPurchase } from '../../sandbox-purchase';

/** The store refuses a "declined" payment, and the server an "unverifiable" one. */
export const SANDBOX_PAYMENTS = [
  'paid',
  'pending',
  'cancelled',
  'declined',
  'unverifiable',
] as const;

const SANDBOX_PRICES: StorePrice[] = [
  { productId: 'helpline_monthly', displayPrice: '$19.99', amount: 19.99, currency: 'USD' },
  { productId: 'helpline_quarterly', displayPrice: '$44.99', amount: 44.99, currency: 'USD' },
];

export interface SandboxBillingState {
  nextPayment: (typeof SANDBOX_PAYMENTS)[number];
  isStoreDown: boolean;
  /** The store account's one subscription. */
  transaction: { purchase: Purchase; status: 'pending' | 'unfinished' | 'finished' } | null;
}

export const INITIAL_BILLING_STATE: SandboxBillingState = {
  nextPayment: 'paid',
  isStoreDown: false,
  transaction: null,
};

export function completePendingPayment(state: StoreApi<SandboxBillingState>): void {
  const { transaction } = state.getState();
  if (transaction?.status === 'pending') {
    state.setState({ transaction: { ...transaction, status: 'unfinished' } });
  }
}

/** A store that charges nothing. The dev server's sandbox verifier confirms its purchases. */
export function createSandboxBillingClient(
  { clock, networkStatus }: Pick<Services, 'clock' | 'networkStatus'>,
  state: StoreApi<SandboxBillingState>,
): BillingClient {
  function isReachable(): boolean {
    return networkStatus.isOnline() && !state.getState().isStoreDown;
  }

  function resolveIfReachable<Result>(result: Result): Promise<Result> {
    return isReachable()
      ? Promise.resolve(result)
      : Promise.reject(new Error('The sandbox store is unreachable'));
  }

  function takePayment(productId: string, accountId: string): PurchaseOutcome {
    const { nextPayment } = state.getState();
    if (!isReachable()) {
      return { status: 'refused', message: 'The store can’t be reached.' };
    }
    if (nextPayment === 'declined') {
      return { status: 'refused', message: 'Your payment method was declined.' };
    }
    if (nextPayment === 'cancelled') {
      return { status: 'cancelled' };
    }
    const purchase = createSandboxPurchase({
      outcome: nextPayment === 'unverifiable' ? 'refused' : 'renewing',
      productId,
      accountId,
      purchasedAt: clock.getNow(),
    });
    const isPending = nextPayment === 'pending';
    state.setState({ transaction: { purchase, status: isPending ? 'pending' : 'unfinished' } });
    return isPending ? { status: 'pending' } : { status: 'purchased', purchase };
  }

  return {
    listPrices: (productIds) =>
      resolveIfReachable(SANDBOX_PRICES.filter(({ productId }) => productIds.includes(productId))),
    requestPurchase: (productId, accountId) => Promise.resolve(takePayment(productId, accountId)),
    restorePurchases() {
      const { transaction } = state.getState();
      const isPaid = transaction !== null && transaction.status !== 'pending';
      return resolveIfReachable(isPaid ? [transaction.purchase] : []);
    },
    hasPendingPurchase: () =>
      resolveIfReachable(state.getState().transaction?.status === 'pending'),
    listUnfinishedPurchases() {
      const { transaction } = state.getState();
      return resolveIfReachable(transaction?.status === 'unfinished' ? [transaction.purchase] : []);
    },
    finishPurchase(purchase) {
      state.setState({ transaction: { purchase, status: 'finished' } });
      return Promise.resolve();
    },
    subscribe: (listener) =>
      state.subscribe(({ transaction }, previous) => {
        if (previous.transaction?.status === 'pending' && transaction?.status === 'unfinished') {
          listener(transaction.purchase);
        }
      }),
  };
}
