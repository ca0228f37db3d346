import type { Store } from '@baby-tracker/domain';

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription {
  /** Stays the same across renewals. */
  purchaseId: string;
  productId: string;
  /** The account ID that the app gave the store at purchase. */
  buyerAccountId: string | null;
  /** The purchase that a change of plan replaced with this one. */
  replacedPurchaseId: string | null;
  isActive: boolean;
  /** Epoch milliseconds, including any grace period. */
  expiresAt: number;
  willRenew: boolean;
}

export type Verification =
  | { status: 'verified'; subscription: StoreSubscription }
  | { status: 'invalid' | 'pending' | 'unavailable' | 'not_configured' };

/** Queries one store. A rejection counts as the status "unavailable". */
export interface PurchaseVerifier {
  /** `purchaseToken` comes from a client and is not trusted. */
  verifyPurchase: (purchaseToken: string) => Promise<Verification>;
  /** `purchaseId` comes from an earlier verification. */
  getSubscription: (purchaseId: string) => Promise<Verification>;
}

export type PurchaseVerifiers = Record<Store, PurchaseVerifier>;
