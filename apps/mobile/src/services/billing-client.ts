import type { Purchase, StorePrice } from '@baby-tracker/domain';

/** The `message` of a refusal is the store's own. */
export type PurchaseOutcome =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' | 'cancelled' | 'already_owned' }
  | { status: 'refused'; message: string };

/** The phone's store. Except for `requestPurchase`, a method rejects if the store is unreachable. */
export interface BillingClient {
  /** Leaves out the products that the store does not sell. */
  listPrices: (productIds: string[]) => Promise<StorePrice[]>;
  /** Shows the store's payment sheet, and binds the purchase to `accountId`. */
  requestPurchase: (productId: string, accountId: string) => Promise<PurchaseOutcome>;
  /** Returns the subscriptions of the phone's store account. The store may ask for a password. */
  restorePurchases: () => Promise<Purchase[]>;
  /** Resolves to true while a payment awaits approval. Only Google Play reports this. */
  hasPendingPurchase: () => Promise<boolean>;
  /** Returns the paid purchases that `finishPurchase` has not been called for. */
  listUnfinishedPurchases: () => Promise<Purchase[]>;
  /** Call only after the server confirms. Google Play refunds a purchase left unfinished for 3 days. */
  finishPurchase: (purchase: Purchase) => Promise<void>;
  /**
   * Reports purchases that are paid outside `requestPurchase`, such as a renewal or a pending
   * payment that completes. Returns the function that unsubscribes.
   */
  subscribe: (listener: (purchase: Purchase) => void) => () => void;
}
