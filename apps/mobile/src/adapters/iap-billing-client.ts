import type { Purchase, Store, StorePrice } from '@baby-tracker/domain';
import type * as Iap from 'expo-iap';

import type { BillingClient, PurchaseOutcome } from '../services/billing-client';

type IapModule = Pick<
  typeof Iap,
  | 'initConnection'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'restorePurchases'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'finishTransaction'
>;
type Product = Iap.Product | Iap.ProductSubscription;

/** Any other error code is a refusal. */
const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, PurchaseOutcome>> = {
  'user-cancelled': { status: 'cancelled' },
  'deferred-payment': { status: 'pending' },
  pending: { status: 'pending' },
  'already-owned': { status: 'already_owned' },
} satisfies Partial<Record<`${Iap.ErrorCode}`, PurchaseOutcome>>;

function getErrorOutcome(error: unknown): PurchaseOutcome {
  const { code = '', message } = error as { code?: string; message: string };
  return OUTCOMES_BY_ERROR_CODE[code] ?? { status: 'refused', message };
}

/** Google Play lists a base plan as the offer without a trial or discount phase. */
function findBasePlanOffer(product: Product | undefined): Iap.SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function getStorePrice(product: Product): StorePrice {
  const { displayPrice, price } = findBasePlanOffer(product) ?? product;
  return { productId: product.id, displayPrice, amount: price ?? null, currency: product.currency };
}

/** Call at launch: the store reports a transaction only to listeners that already exist. */
export function createIapBillingClient(iap: IapModule, store: Store): BillingClient {
  const listeners = new Set<(purchase: Purchase) => void>();
  const transactionsByToken = new Map<string, Iap.Purchase>();
  let openRequest: { productId: string; resolve: (outcome: PurchaseOutcome) => void } | null = null;

  /** Keeps `transaction` for `finishPurchase`. Returns null if it is not paid. */
  function registerTransaction(transaction: Iap.Purchase): Purchase | null {
    const { purchaseState, purchaseToken } = transaction;
    if (purchaseState !== 'purchased' || !purchaseToken) {
      return null;
    }
    transactionsByToken.set(purchaseToken, transaction);
    return { store, purchaseToken };
  }

  function settleRequest(outcome: PurchaseOutcome): void {
    openRequest?.resolve(outcome);
    openRequest = null;
  }

  function handleTransaction(transaction: Iap.Purchase): void {
    const purchase = registerTransaction(transaction);
    if (transaction.productId === openRequest?.productId) {
      settleRequest(purchase === null ? { status: 'pending' } : { status: 'purchased', purchase });
    } else if (purchase !== null) {
      listeners.forEach((listener) => listener(purchase));
    }
  }

  // Every operation calls initConnection, which is idempotent, so a lost connection is reopened.
  async function fetchProducts(productIds: string[]): Promise<Product[]> {
    await iap.initConnection();
    return (await iap.fetchProducts({ skus: productIds, type: 'subs' })) ?? [];
  }

  async function listUnfinishedTransactions(): Promise<Iap.Purchase[]> {
    await iap.initConnection();
    if (store === 'app_store') {
      return iap.getPendingTransactionsIOS();
    }
    const transactions: Iap.PurchaseAndroid[] = await iap.getAvailablePurchases();
    return transactions.filter(({ isAcknowledgedAndroid }) => !isAcknowledgedAndroid);
  }

  async function showPaymentSheet(sku: string, accountId: string): Promise<void> {
    const [product] = await fetchProducts([sku]);
    const offerToken = findBasePlanOffer(product)?.offerTokenAndroid;
    const result = await iap.requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: accountId },
        google: {
          skus: [sku],
          obfuscatedAccountId: accountId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      },
    });
    // On iOS the listener skips a transaction that it has already seen, so only `result` has it.
    if (openRequest !== null) {
      [result ?? []].flat().forEach(handleTransaction);
    }
  }

  iap.purchaseUpdatedListener(handleTransaction);
  iap.purchaseErrorListener((error) => settleRequest(getErrorOutcome(error)));

  return {
    listPrices: async (productIds) => (await fetchProducts(productIds)).map(getStorePrice),
    requestPurchase(productId, accountId) {
      settleRequest({ status: 'cancelled' });
      return new Promise((resolve) => {
        openRequest = { productId, resolve };
        showPaymentSheet(productId, accountId).catch((error: unknown) =>
          settleRequest(getErrorOutcome(error)),
        );
      });
    },
    async restorePurchases() {
      await iap.initConnection();
      await iap.restorePurchases();
      // A pending purchase is included, so that the server reports it as pending.
      return (await iap.getAvailablePurchases()).flatMap(({ purchaseToken }) =>
        purchaseToken ? { store, purchaseToken } : [],
      );
    },
    async hasPendingPurchase() {
      const transactions = await listUnfinishedTransactions();
      return transactions.some(({ purchaseState }) => purchaseState === 'pending');
    },
    async listUnfinishedPurchases() {
      const transactions = await listUnfinishedTransactions();
      return transactions.flatMap((transaction) => registerTransaction(transaction) ?? []);
    },
    async finishPurchase({ purchaseToken }) {
      const transaction = transactionsByToken.get(purchaseToken);
      if (transaction === undefined) {
        throw new Error('purchase.purchaseToken was not returned by this BillingClient');
      }
      await iap.finishTransaction({ purchase: transaction, isConsumable: false });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
