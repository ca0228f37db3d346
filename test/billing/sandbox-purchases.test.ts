import {
  DAY_MS,
  getEntitlementEndpoint,
  listPlansEndpoint,
  NO_ENTITLEMENT,
  restoreSubscriptionEndpoint,
} from '@baby-tracker/domain';
import { expect, test } from 'vitest';

import { connectAccount, startServerForFile } from '../support/server-fixture';
import { purchasePlan } from '../support/server-helpline';

const server = await startServerForFile();

test('the plans last one month and three months', async () => {
  const { body } = await server.sendRequest(await server.createAccount(), listPlansEndpoint);

  expect(body.plans).toMatchObject([{ monthCount: 1 }, { monthCount: 3 }]);
});

test.each([
  ['refused', 'purchase_invalid'],
  ['pending', 'purchase_pending'],
  ['unavailable', 'store_unavailable'],
])('the outcome "%s" is answered with %s and grants nothing', async (outcome, expectedCode) => {
  const account = await server.createAccount();

  const refusal = await purchasePlan(server, account, { outcome });

  const { body } = await server.sendRequest(account, getEntitlementEndpoint);
  expect(refusal.body.code).toBe(expectedCode);
  expect(body).toEqual(NO_ENTITLEMENT);
});

test.each([
  ['renewing', true],
  ['expiring', false],
])('after its first period, a purchase that is %s has isActive %s', async (outcome, isActive) => {
  const account = await server.createAccount();
  await purchasePlan(server, account, { outcome });
  server.clock.advanceBy(31 * DAY_MS);

  const { body } = await server.sendRequest(account, getEntitlementEndpoint);

  expect(body).toMatchObject({ isActive, productId: 'helpline_monthly' });
});

test('restoring no purchases returns no entitlement', async () => {
  const { body } = await server.sendRequest(
    await server.createAccount(),
    restoreSubscriptionEndpoint,
    { purchases: [] },
  );

  expect(body).toEqual(NO_ENTITLEMENT);
});

test('a purchase is announced to the phones of its account', async () => {
  const account = await connectAccount(server, await server.createAccount());

  await purchasePlan(server, account);

  await expect.poll(() => account.messages).toContainEqual({ type: 'entitlement_changed' });
});

test('a consultant cannot purchase a plan', async () => {
  const { status } = await purchasePlan(server, await server.createAccount({ role: 'consultant' }));

  expect(status).toBe(403);
});
