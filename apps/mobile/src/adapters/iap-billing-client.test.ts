import { expect, test, vi } from 'vitest';

import { createIapBillingClient } from './iap-billing-client';

const PRODUCT_ID = 'helpline_monthly';
const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
const TRANSACTION = { productId: PRODUCT_ID, purchaseState: 'purchased', purchaseToken: 'token' };
const PURCHASE = { store: 'google_play', purchaseToken: 'token' };
const PRODUCT_WITH_TRIAL = {
  id: PRODUCT_ID,
  displayPrice: 'Free',
  price: 0,
  currency: 'USD',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      displayPrice: 'Free',
      price: 0,
      pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
    },
    {
      offerTokenAndroid: 'base',
      displayPrice: '$19.99',
      price: 19.99,
      pricingPhasesAndroid: { pricingPhaseList: [{}] },
    },
  ],
};

function createClient(store = 'google_play') {
  const iap = {
    initConnection: vi.fn(async () => true),
    purchaseUpdatedListener: vi.fn(),
    purchaseErrorListener: vi.fn(),
    fetchProducts: vi.fn(async () => [PRODUCT_WITH_TRIAL]),
    requestPurchase: vi.fn(async () => []),
    getAvailablePurchases: vi.fn(async () => []),
    getPendingTransactionsIOS: vi.fn(async () => []),
    finishTransaction: vi.fn(async () => undefined),
  };
  return {
    iap,
    client: createIapBillingClient(iap, store),
    emitTransaction: iap.purchaseUpdatedListener.mock.lastCall[0],
    emitError: iap.purchaseErrorListener.mock.lastCall[0],
  };
}

test('listPrices returns the base plan’s price, not a trial’s', async () => {
  const [price] = await createClient().client.listPrices([PRODUCT_ID]);

  expect(price.displayPrice).toBe('$19.99');
});

test('hasPendingPurchase finds a payment that awaits approval', async () => {
  const { client, iap } = createClient();
  iap.getAvailablePurchases.mockResolvedValue([{ ...TRANSACTION, purchaseState: 'pending' }]);

  expect(await client.hasPendingPurchase()).toBe(true);
});

test('requestPurchase sends the account ID', async () => {
  const { client, iap } = createClient();
  iap.requestPurchase.mockResolvedValue([TRANSACTION]);

  await client.requestPurchase(PRODUCT_ID, ACCOUNT_ID);

  expect(iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: ACCOUNT_ID },
    google: { obfuscatedAccountId: ACCOUNT_ID },
  });
});

test('requestPurchase sends the base plan’s offer token', async () => {
  const { client, iap } = createClient();
  iap.requestPurchase.mockResolvedValue([TRANSACTION]);

  await client.requestPurchase(PRODUCT_ID, ACCOUNT_ID);

  expect(iap.requestPurchase.mock.lastCall[0].request.google).toMatchObject({
    subscriptionOffers: [{ offerToken: 'base' }],
  });
});

test('requestPurchase resolves with the listener’s transaction', async () => {
  const { client, emitTransaction } = createClient();
  const outcome = client.requestPurchase(PRODUCT_ID, ACCOUNT_ID);

  emitTransaction(TRANSACTION);

  expect(await outcome).toEqual({ status: 'purchased', purchase: PURCHASE });
});

test('requestPurchase leaves the transaction unfinished', async () => {
  const { client, iap, emitTransaction } = createClient();
  const outcome = client.requestPurchase(PRODUCT_ID, ACCOUNT_ID);

  emitTransaction(TRANSACTION);
  await outcome;

  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('an unpaid transaction is pending', async () => {
  const { client, emitTransaction } = createClient();
  const outcome = client.requestPurchase(PRODUCT_ID, ACCOUNT_ID);

  emitTransaction({ ...TRANSACTION, purchaseState: 'pending' });

  expect(await outcome).toEqual({ status: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'already_owned'],
  ['network-error', 'refused'],
])('the error code %s gives the outcome %s', async (code, expectedStatus) => {
  const { client, emitError } = createClient();
  const outcome = client.requestPurchase(PRODUCT_ID, ACCOUNT_ID);

  emitError({ code, message: code });

  expect((await outcome).status).toBe(expectedStatus);
});

test('a failed connection is a refusal with the store’s message', async () => {
  const { client, iap } = createClient();
  iap.initConnection.mockRejectedValue(new Error('Billing is unavailable'));

  const outcome = await client.requestPurchase(PRODUCT_ID, ACCOUNT_ID);

  expect(outcome).toEqual({ status: 'refused', message: 'Billing is unavailable' });
});

test('a transaction outside a request reaches subscribers', () => {
  const { client, emitTransaction } = createClient();
  const listener = vi.fn();
  client.subscribe(listener);

  emitTransaction(TRANSACTION);

  expect(listener).toHaveBeenCalledExactlyOnceWith(PURCHASE);
});

test('a Google Play purchase is unfinished if it is paid and not acknowledged', async () => {
  const { client, iap } = createClient();
  iap.getAvailablePurchases.mockResolvedValue([
    TRANSACTION,
    { ...TRANSACTION, purchaseToken: 'acknowledged', isAcknowledgedAndroid: true },
    { ...TRANSACTION, purchaseToken: 'pending', purchaseState: 'pending' },
  ]);

  expect(await client.listUnfinishedPurchases()).toEqual([PURCHASE]);
});

test('finishPurchase finishes an App Store transaction from an earlier launch', async () => {
  const { client, iap } = createClient('app_store');
  iap.getPendingTransactionsIOS.mockResolvedValue([TRANSACTION]);
  const [purchase] = await client.listUnfinishedPurchases();

  await client.finishPurchase(purchase);

  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: TRANSACTION,
    isConsumable: false,
  });
});
