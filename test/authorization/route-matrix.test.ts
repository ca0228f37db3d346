import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { listLogsEndpoint } from '@baby-tracker/domain';
import { entitlements } from '@baby-tracker/server/billing/tables';
import { expect, test } from 'vitest';

import {
  CALLER_NAMES,
  createScenario,
  mapRowToCallers,
  PRIVATE_TEXT,
  type Scenario,
} from './scenario';
import { startServerForFile } from '../support/server-fixture';
import { createUniqueEmail } from '../support/test-server';

const OK = '200';
const DATA = '200 with data of the owner';
const AUTH = '401 unauthorized';
const GONE = '410 account_deleted';
const DENY = '403 forbidden';
const NONE = '404 not_found';
const CODE = '400 invalid_code';
const UNPAID = '402 entitlement_required';
const IN_USE = '409 purchase_in_use';
const TAKEN = '409 already_accepted';

// prettier-ignore
const ROUTE_MATRIX = {
  //                                     anon. revoked deleted other   removed    care-   other       consul- owner
  //                                           token   account parent  caregiver  giver   consultant  tant
  'GET /health':                        [OK,   OK,     OK,     OK,     OK,        OK,     OK,         OK,     OK],
  'GET /articles':                      [OK,   OK,     OK,     OK,     OK,        OK,     OK,         OK,     OK],
  'POST /auth/request-code':            [OK,   OK,     OK,     OK,     OK,        OK,     OK,         OK,     OK],
  'POST /auth/verify-code':             [CODE, CODE,   CODE,   CODE,   CODE,      CODE,   CODE,       CODE,   CODE],
  'POST /auth/sign-out':                [AUTH, AUTH,   GONE,   OK,     OK,        OK,     OK,         OK,     OK],
  'GET /account':                       [AUTH, AUTH,   GONE,   OK,     OK,        OK,     OK,         OK,     DATA],
  'PATCH /account':                     [AUTH, AUTH,   GONE,   OK,     OK,        OK,     OK,         OK,     DATA],
  'DELETE /account':                    [AUTH, AUTH,   GONE,   OK,     OK,        OK,     OK,         OK,     OK],
  'GET /sync/logs':                     [AUTH, AUTH,   GONE,   OK,     OK,        DATA,   DENY,       DENY,   DATA],
  'POST /sync/push':                    [AUTH, AUTH,   GONE,   DENY,   DENY,      DATA,   DENY,       DENY,   DATA],
  'POST /sync/pull':                    [AUTH, AUTH,   GONE,   DENY,   DENY,      DATA,   DENY,       DENY,   DATA],
  'GET /caregivers':                    [AUTH, AUTH,   GONE,   OK,     OK,        DATA,   DENY,       DENY,   OK],
  'POST /caregivers':                   [AUTH, AUTH,   GONE,   OK,     OK,        OK,     DENY,       DENY,   OK],
  'POST /caregivers/:sharingId/accept': [AUTH, AUTH,   GONE,   NONE,   NONE,      OK,     DENY,       DENY,   NONE],
  'DELETE /caregivers/:sharingId':      [AUTH, AUTH,   GONE,   OK,     OK,        OK,     DENY,       DENY,   OK],
  'GET /plans':                         [AUTH, AUTH,   GONE,   OK,     OK,        OK,     DENY,       DENY,   OK],
  'GET /entitlement':                   [AUTH, AUTH,   GONE,   OK,     OK,        OK,     DENY,       DENY,   DATA],
  'POST /subscriptions/purchase':       [AUTH, AUTH,   GONE,   IN_USE, IN_USE,    IN_USE, DENY,       DENY,   DATA],
  'POST /subscriptions/restore':        [AUTH, AUTH,   GONE,   IN_USE, IN_USE,    IN_USE, DENY,       DENY,   DATA],
  'GET /helpline':                      [AUTH, AUTH,   GONE,   OK,     OK,        OK,     DENY,       DENY,   DATA],
  'GET /queue':                         [AUTH, AUTH,   GONE,   DENY,   DENY,      DENY,   OK,         DATA,   DENY],
  'POST /calls':                        [AUTH, AUTH,   GONE,   UNPAID, UNPAID,    UNPAID, DENY,       DENY,   DATA],
  'POST /calls/history':                [AUTH, AUTH,   GONE,   OK,     OK,        OK,     OK,         DATA,   DATA],
  'GET /calls/:callId':                 [AUTH, AUTH,   GONE,   NONE,   NONE,      NONE,   NONE,       DATA,   DATA],
  'POST /calls/:callId/accept':         [AUTH, AUTH,   GONE,   DENY,   DENY,      DENY,   TAKEN,      DATA,   DENY],
  'POST /calls/:callId/credentials':    [AUTH, AUTH,   GONE,   NONE,   NONE,      NONE,   NONE,       OK,     OK],
  'POST /calls/:callId/connected':      [AUTH, AUTH,   GONE,   NONE,   NONE,      NONE,   NONE,       DATA,   DATA],
  'POST /calls/:callId/leave':          [AUTH, AUTH,   GONE,   NONE,   NONE,      NONE,   NONE,       DATA,   DATA],
  'POST /calls/:callId/rating':         [AUTH, AUTH,   GONE,   NONE,   NONE,      NONE,   DENY,       DENY,   DATA],
  'POST /calls/:callId/note':           [AUTH, AUTH,   GONE,   DENY,   DENY,      DENY,   NONE,       DATA,   DENY],
};

/** Starts the server, and lists its routes as Fastify registers them. */
async function startObservedServer() {
  const routeNames: string[] = [];
  function observeRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method, url }) => {
      routeNames.push(...[method].flat().map((methodName) => `${methodName} ${url}`));
    });
  }
  subscribe('fastify.initialization', observeRoutes);
  const server = await startServerForFile();
  unsubscribe('fastify.initialization', observeRoutes);
  return { server, routeNames };
}

/** The upgrade is public. socket-matrix.test.ts covers every message that can follow it. */
const SOCKET_ROUTE = 'GET /socket';
const DEV_ENTRY_ROUTES = ['GET /dev/sign-in-code', 'OPTIONS *'];
const ENDED_CALL_ROUTES = ['POST /calls/:callId/rating', 'POST /calls/:callId/note'];

const { server, routeNames } = await startObservedServer();

async function findOwnerEntitlement({ callers }: Scenario) {
  const rows = await server.database.select().from(entitlements);
  return rows.find(({ accountId }) => accountId === callers.owner.id);
}

/** One input that is valid for every route, in which each ID is one of the owner's. */
async function buildInput(scenario: Scenario, routeName: string) {
  const { owner, caregiver } = scenario.callers;
  const { body: listing } = await server.sendRequest(owner, listLogsEndpoint);
  const { store, purchaseId: purchaseToken } = await findOwnerEntitlement(scenario);
  return {
    code: '000000',
    displayName: 'Sam',
    ownerId: owner.id,
    records: [scenario.entry],
    restoreGeneration: listing.restoreGeneration,
    syncVersion: 0,
    sharingId: caregiver.sharingId,
    store,
    purchaseToken,
    purchases: [{ store, purchaseToken }],
    callId: ENDED_CALL_ROUTES.includes(routeName) ? scenario.endedCallId : scenario.callId,
    topic: 'other',
    rating: 5,
    consultantNote: 'Try another hold',
  };
}

async function getOutcomes(scenario: Scenario, routeName: string) {
  const [method, path] = routeName.split(' ');
  const input = await buildInput(scenario, routeName);
  const { id, email } = scenario.callers.owner;
  const { expiresAt } = await findOwnerEntitlement(scenario);
  const ownerValues = [id, email, PRIVATE_TEXT, String(expiresAt)];
  const outcomes = {};
  for (const callerName of CALLER_NAMES) {
    const { status, body } = await server.sendRequest(
      scenario.callers[callerName],
      { method, path },
      { ...input, email: createUniqueEmail() },
    );
    const result = status === 200 ? OK : `${status} ${body.code}`;
    const hasOwnerData = ownerValues.some((value) => JSON.stringify(body).includes(value));
    outcomes[callerName] = hasOwnerData ? `${result} with data of the owner` : result;
  }
  return outcomes;
}

test('the matrix has a row for every route of the server', () => {
  // Fastify derives a HEAD route, with the same hooks, from each GET route.
  const declaredRouteNames = routeNames.map((routeName) => routeName.replace(/^HEAD/, 'GET'));

  expect(new Set(declaredRouteNames)).toEqual(
    new Set([...Object.keys(ROUTE_MATRIX), SOCKET_ROUTE, ...DEV_ENTRY_ROUTES]),
  );
});

test('a HEAD route has the access check of its GET route', async () => {
  const { status } = await fetch(`${server.url}/account`, { method: 'HEAD' });

  expect(status).toBe(401);
});

test.each(Object.entries(ROUTE_MATRIX))(
  '%s responds to each caller as its row states',
  async (routeName, expectedRow) => {
    const scenario = await createScenario(server);

    const outcomes = await getOutcomes(scenario, routeName);

    expect(outcomes).toEqual(mapRowToCallers(expectedRow));
  },
);
