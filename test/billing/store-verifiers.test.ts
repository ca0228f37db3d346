import {
  DAY_MS,
  deleteAccountEndpoint,
  getEntitlementEndpoint,
  purchaseSubscriptionEndpoint,
  requestCallEndpoint,
  restoreSubscriptionEndpoint,
} from '@baby-tracker/domain';
import { createStoreVerifiers } from '@baby-tracker/server/billing/store-verifiers';
import { parseConfig } from '@baby-tracker/server/config';
import { describe, expect, test } from 'vitest';

import { APP_STORE_STATUSES, encodeJws, startAppStoreMock } from './app-store-mock';
import { startGooglePlayMock } from './google-play-mock';
import { startServerForFile, startServerForTest } from '../support/server-fixture';

function createVerifiers(environment: object) {
  const config = parseConfig({
    DATABASE_URL: 'postgres://localhost/unused',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'unused@example.com',
    SERVER_SECRET: 'unused'.repeat(6),
    ...environment,
  });
  return createStoreVerifiers(config, { getNow: Date.now });
}

const appStore = await startAppStoreMock();
const googlePlay = await startGooglePlayMock();
const storeEnvironment = { ...appStore.environment, ...googlePlay.environment };
const server = await startServerForFile({ purchaseVerifiers: createVerifiers(storeEnvironment) });

/** Creates an account and its subscription in `storeMock`, which the server does not know yet. */
async function createBuyer(storeMock, overrides = {}) {
  const account = await server.createAccount();
  const expiresAt = server.clock.getNow() + 30 * DAY_MS;
  const subscription = storeMock.addSubscription({
    accountId: account.id,
    productId: 'helpline_monthly',
    expiresAt,
    ...overrides,
  });
  return { ...account, ...subscription, expiresAt };
}

async function submitPurchase(account, purchase = account.purchase) {
  const { body } = await server.sendRequest(account, purchaseSubscriptionEndpoint, purchase);
  return body;
}

async function createSubscriber(storeMock) {
  const buyer = await createBuyer(storeMock);
  await submitPurchase(buyer);
  return buyer;
}

async function restoreToNewAccount(purchase) {
  const account = await server.createAccount();
  const { body } = await server.sendRequest(account, restoreSubscriptionEndpoint, {
    purchases: [purchase],
  });
  return body;
}

async function fetchEntitlement(account) {
  const { body } = await server.sendRequest(account, getEntitlementEndpoint);
  return body;
}

describe.each([
  ['app_store', appStore],
  ['google_play', googlePlay],
])('%s', (store, storeMock) => {
  test('a confirmed purchase grants the entitlement', async () => {
    const buyer = await createBuyer(storeMock);

    expect(await submitPurchase(buyer)).toEqual({
      isActive: true,
      store,
      productId: 'helpline_monthly',
      expiresAt: buyer.expiresAt,
      willRenew: true,
    });
  });

  test('submitting a purchase again does not extend it', async () => {
    const subscriber = await createSubscriber(storeMock);

    expect(await submitPurchase(subscriber)).toMatchObject({
      isActive: true,
      expiresAt: subscriber.expiresAt,
    });
  });

  test('a malformed token is refused', async () => {
    const refusal = await submitPurchase(await server.createAccount(), {
      store,
      purchaseToken: 'malformed',
    });

    expect(refusal.code).toBe('purchase_invalid');
  });

  test('a product that is not a plan is refused', async () => {
    const buyer = await createBuyer(storeMock, { productId: 'other_product' });

    expect(await submitPurchase(buyer)).toMatchObject({ code: 'purchase_invalid' });
  });

  test('a test purchase is refused by default', async () => {
    const buyer = await createBuyer(storeMock, { isTestPurchase: true });

    expect(await submitPurchase(buyer)).toMatchObject({ code: 'purchase_invalid' });
  });

  test('a test purchase is verified with ACCEPT_TEST_PURCHASES', async () => {
    const { purchase } = await createBuyer(storeMock, { isTestPurchase: true });
    const verifiers = createVerifiers({ ...storeEnvironment, ACCEPT_TEST_PURCHASES: 'true' });

    const { status } = await verifiers[store].verifyPurchase(purchase.purchaseToken);

    expect(status).toBe('verified');
  });

  test('a purchase is refused without store credentials', async () => {
    const mockUrls = Object.entries(storeEnvironment).filter(([name]) => name.endsWith('_URL'));
    const purchaseVerifiers = createVerifiers(Object.fromEntries(mockUrls));
    const { createAccount, sendRequest } = await startServerForTest({ purchaseVerifiers });

    const { body } = await sendRequest(await createAccount(), purchaseSubscriptionEndpoint, {
      store,
      purchaseToken: 'token',
    });

    expect(body.code).toBe('store_not_configured');
  });

  test('a purchase made by another account cannot be restored', async () => {
    const { purchase } = await createBuyer(storeMock);

    expect(await restoreToNewAccount(purchase)).toMatchObject({ code: 'purchase_in_use' });
  });

  test('a purchase of a deleted account is restored to exactly one of two accounts', async () => {
    const subscriber = await createSubscriber(storeMock);
    await server.sendRequest(subscriber, deleteAccountEndpoint);

    const results = await Promise.all([
      restoreToNewAccount(subscriber.purchase),
      restoreToNewAccount(subscriber.purchase),
    ]);

    expect(results.map(({ code, productId }) => code ?? productId).sort()).toEqual([
      'helpline_monthly',
      'purchase_in_use',
    ]);
  });

  test('a renewal takes effect at expiry', async () => {
    const subscriber = await createSubscriber(storeMock);
    const expiresAt = subscriber.expiresAt + 30 * DAY_MS;
    subscriber.setExpiry(expiresAt);

    server.clock.setNow(subscriber.expiresAt);

    expect(await fetchEntitlement(subscriber)).toMatchObject({ isActive: true, expiresAt });
  });

  test('a refund takes effect when a call is requested', async () => {
    const subscriber = await createSubscriber(storeMock);
    subscriber.refundPurchase();

    const { body } = await server.sendRequest(subscriber, requestCallEndpoint, { topic: 'other' });

    expect(body.code).toBe('entitlement_required');
  });

  test('a call can be requested while the store is unavailable', async () => {
    const subscriber = await createSubscriber(storeMock);
    subscriber.state.isUnavailable = true;

    const { body } = await server.sendRequest(subscriber, requestCallEndpoint, { topic: 'other' });

    expect(body.status).toBe('waiting');
  });

  test('the entitlement ends at its expiry while the store is unavailable', async () => {
    const subscriber = await createSubscriber(storeMock);
    subscriber.state.isUnavailable = true;

    server.clock.setNow(subscriber.expiresAt);

    expect(await fetchEntitlement(subscriber)).toMatchObject({ isActive: false, store });
  });
});

describe('App Store states', () => {
  test.each(['expired', 'billingRetry', 'revoked'])('the status %s is refused', async (status) => {
    const buyer = await createBuyer(appStore);
    buyer.state.status = APP_STORE_STATUSES[status];

    expect(await submitPurchase(buyer)).toMatchObject({ code: 'purchase_inactive' });
  });

  test('a grace period grants access until it ends', async () => {
    const buyer = await createBuyer(appStore);
    buyer.setExpiry(server.clock.getNow() - DAY_MS);
    buyer.state.status = APP_STORE_STATUSES.gracePeriod;
    buyer.state.renewal.gracePeriodExpiresDate = buyer.expiresAt;

    expect(await submitPurchase(buyer)).toMatchObject({
      isActive: true,
      expiresAt: buyer.expiresAt,
    });
  });

  test('a token with the right transaction ID and no appAccountToken restores nothing', async () => {
    const buyer = await createBuyer(appStore);
    await server.sendRequest(buyer, deleteAccountEndpoint);
    const purchaseToken = encodeJws({ ...buyer.state.transaction, appAccountToken: undefined });

    expect(await restoreToNewAccount({ store: 'app_store', purchaseToken })).toMatchObject({
      isActive: false,
    });
  });

  test('subscribing again from a new account moves the purchase to it', async () => {
    const oldAccount = await createSubscriber(appStore);
    const newAccount = await server.createAccount();
    oldAccount.state.transaction.appAccountToken = newAccount.id;

    await submitPurchase(newAccount, {
      store: 'app_store',
      purchaseToken: encodeJws(oldAccount.state.transaction),
    });

    expect(await Promise.all([oldAccount, newAccount].map(fetchEntitlement))).toMatchObject([
      { isActive: false },
      { isActive: true },
    ]);
  });
});

describe('Google Play states', () => {
  test.each([
    ['IN_GRACE_PERIOD', { isActive: true }],
    ['CANCELED', { isActive: true }],
    ['PENDING', { code: 'purchase_pending' }],
    ['PAUSED', { code: 'purchase_inactive' }],
    ['ON_HOLD', { code: 'purchase_inactive' }],
    ['EXPIRED', { code: 'purchase_inactive' }],
  ])('the state %s yields %o', async (state, expected) => {
    const buyer = await createBuyer(googlePlay);
    buyer.state.resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;

    expect(await submitPurchase(buyer)).toMatchObject(expected);
  });

  test('a purchase named by linkedPurchaseToken stops granting access', async () => {
    const subscriber = await createSubscriber(googlePlay);
    const buyer = await createBuyer(googlePlay);
    buyer.state.resource.linkedPurchaseToken = subscriber.purchase.purchaseToken;

    await submitPurchase(buyer);

    expect(await fetchEntitlement(subscriber)).toMatchObject({ isActive: false });
  });
});
