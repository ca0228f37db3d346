import {
  deleteAccountEndpoint,
  getProfileEndpoint,
  requestCodeEndpoint,
  saveCallNoteEndpoint,
} from '@baby-tracker/domain';
import { SESSION_LIFETIME_MS } from '@baby-tracker/server/auth/sessions';
import { expect, test } from 'vitest';

import { createScenario } from './scenario';
import { buildDiaper, buildPumpSession } from '../support/build-entries';
import { buildRecord } from '../support/build-record';
import { inviteCaregiver } from '../support/caregivers';
import { listTablesContaining } from '../support/list-tables-containing';
import { startServerForFile } from '../support/server-fixture';
import { pushRecords } from '../support/server-records';

const server = await startServerForFile();

/** Adds the rows that the scenario lacks, and returns the account of `callerName`. */
async function createUsedAccount(callerName: string) {
  const { callers, endedCallId } = await createScenario(server);
  const { owner, caregiver, consultant, otherParent } = callers;
  const account = callers[callerName];
  const sharedEntry = buildRecord(owner.id, buildDiaper(), { createdBy: caregiver.id });
  await Promise.all([
    pushRecords(server, caregiver, [sharedEntry], owner.id),
    pushRecords(server, caregiver, [buildRecord(caregiver.id, buildPumpSession())]),
    server.sendRequest(consultant, saveCallNoteEndpoint, {
      callId: endedCallId,
      consultantNote: 'Rest',
    }),
    inviteCaregiver(server, otherParent, account.email),
    server.sendRequest(null, requestCodeEndpoint, { email: account.email }),
  ]);
  return account;
}

test('the catalog search finds an account that is not deleted', async () => {
  const owner = await createUsedAccount('owner');

  expect(await listTablesContaining(server, [owner.id, owner.email])).toEqual([
    'public.call_requests',
    'public.caregivers',
    'public.entitlements',
    'public.profiles',
    'public.records',
    'public.sessions',
    'public.sign_in_codes',
    'public.socket_connections',
    'public.sync_counters',
  ]);
});

test.each(['owner', 'caregiver', 'consultant'])(
  'no table holds the ID or address of a deleted %s',
  async (callerName) => {
    const account = await createUsedAccount(callerName);

    await server.sendRequest(account, deleteAccountEndpoint);

    expect(await listTablesContaining(server, [account.id, account.email])).toEqual([]);
  },
);

test('a phone whose session expired before the deletion also receives 410', async () => {
  const expiredSession = await server.createAccount();
  server.clock.advanceBy(SESSION_LIFETIME_MS);
  const currentSession = await server.createAccount({ email: expiredSession.email });
  await server.sendRequest(currentSession, deleteAccountEndpoint);

  const { status } = await server.sendRequest(expiredSession, getProfileEndpoint);

  expect(status).toBe(410);
});
