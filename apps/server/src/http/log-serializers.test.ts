import {
  deleteAccountEndpoint,
  endSharingEndpoint,
  getProfileEndpoint,
  pushEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
} from '@baby-tracker/domain';
import { buildDiaper } from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { createCaregiver } from '@baby-tracker/test/support/caregivers';
import { connectAccount, startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { beforeEach, expect, test } from 'vitest';

import { logSerializers } from './log-serializers';

const FAILING_EMAIL = 'failing@example.com';

const logLines = [];
const server = await startServerForFile({
  environment: { LOG_LEVEL: 'debug' },
  logStream: { write: (line) => logLines.push(line) },
});
// PostgreSQL quotes the row that violates a constraint, and Drizzle quotes the parameters.
await server.database.$client.query(`
  ALTER TABLE sign_in_codes ADD CHECK (email <> '${FAILING_EMAIL}');
  ALTER TABLE records ADD CHECK (false)`);

beforeEach(() => {
  logLines.length = 0;
});

/** Requires `expectedText`, so that no test passes on an empty log. */
function getLogContaining(expectedText) {
  const log = logLines.join('');
  expect(log).toContain(expectedText);
  return log;
}

test('the log of a sign-in holds no e-mail address, IP address, code or token', async () => {
  const email = 'private@example.com';
  await server.sendRequest(null, requestCodeEndpoint, { email });
  const code = server.inbox.findSignInCode(email);

  const { body: signIn } = await server.sendRequest(null, verifyCodeEndpoint, { email, code });
  await server.sendRequest(signIn, getProfileEndpoint);
  await connectAccount(server, signIn);

  expect(getLogContaining('/auth/verify-code')).not.toMatch(
    new RegExp(`${email}|127\\.0\\.0\\.1|"${code}\\b|${signIn.token}`),
  );
});

test('the log of a failed query holds none of its parameters', async () => {
  await server.sendRequest(null, requestCodeEndpoint, { email: FAILING_EMAIL });

  expect(getLogContaining('request failed')).not.toContain(FAILING_EMAIL);
});

test('the response to a failed query holds none of its parameters', async () => {
  const { body } = await server.sendRequest(null, requestCodeEndpoint, { email: FAILING_EMAIL });

  expect(body).toEqual({
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
});

test('the log of a failed push holds no note', async () => {
  const account = await server.createAccount();
  const records = [buildRecord(account.id, buildDiaper({ note: 'Private note' }))];

  await server.sendRequest(account, pushEndpoint, { ownerId: account.id, records });

  expect(getLogContaining('request failed')).not.toContain('Private note');
});

test('a thrown value that is not an Error is logged as its type alone', () => {
  expect(logSerializers.err('secret')).toEqual({ type: 'string', message: '', stack: '' });
});

test('the log names the ID of a deleted account, for use after a restore', async () => {
  const account = await server.createAccount();

  await server.sendRequest(account, deleteAccountEndpoint);

  expect(getLogContaining('account deleted')).toContain(`"accountId":"${account.id}"`);
});

test('the log names the ID of an ended sharing, for use after a restore', async () => {
  const owner = await server.createAccount();
  const { sharingId } = await createCaregiver(server, owner);

  await server.sendRequest(owner, endSharingEndpoint, { sharingId });

  expect(getLogContaining('sharing ended')).toContain(`"sharingId":"${sharingId}"`);
});
