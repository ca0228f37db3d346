import { createHash } from 'node:crypto';

import {
  DAY_MS,
  getProfileEndpoint,
  MINUTE_MS,
  requestCodeEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@baby-tracker/domain';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { createUniqueEmail } from '@baby-tracker/test/support/test-server';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { MAX_EXPIRED_SESSIONS_PER_ACCOUNT, SESSION_LIFETIME_MS } from './sessions';
import {
  FAILURE_LIMIT_BY_ADDRESS,
  MAX_ATTEMPTS_PER_CODE,
  SEND_LIMIT_BY_ADDRESS,
  SEND_LIMIT_BY_IP,
} from './sign-in-codes';
import { sessions, signInCodes } from './tables';

const server = await startServerForFile();

// Each test starts in new rate limit windows.
beforeEach(() => server.clock.advanceBy(DAY_MS));

function requestCode(email) {
  return server.sendRequest(null, requestCodeEndpoint, { email });
}

function verifyCode(email, code) {
  return server.sendRequest(null, verifyCodeEndpoint, { email, code });
}

async function receiveCode(email = createUniqueEmail()) {
  await requestCode(email);
  return { email, code: server.inbox.findSignInCode(email) };
}

async function sendWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
}

test('the mailed code signs a new address in as a parent', async () => {
  const { email, code } = await receiveCode();

  const { body } = await verifyCode(email, code);

  expect(body).toMatchObject({ profile: { email, role: 'parent' } });
});

test('an address in another letter case with outer spaces reaches the same account', async () => {
  const account = await server.createAccount();
  const { code } = await receiveCode(account.email);

  const { body } = await verifyCode(` ${account.email.toUpperCase()} `, code);

  expect(body).toMatchObject({ profile: { id: account.id } });
});

test('spaces in a pasted code are ignored', async () => {
  const { email, code } = await receiveCode();

  const { status } = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(status).toBe(200);
});

test('known and unknown addresses get the same response', async () => {
  const account = await server.createAccount();

  expect(await requestCode(account.email)).toEqual(await requestCode(createUniqueEmail()));
});

test('of two concurrent uses of a code exactly one succeeds', async () => {
  const { email, code } = await receiveCode();

  const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  server.clock.advanceBy(10 * MINUTE_MS);

  const { body } = await verifyCode(email, code);

  expect(body.message).toBe('Code invalid or expired');
});

test('the correct code is accepted as the fifth attempt', async () => {
  const signIn = await receiveCode();
  await sendWrongCodes(signIn, MAX_ATTEMPTS_PER_CODE - 1);

  const { status } = await verifyCode(signIn.email, signIn.code);

  expect(status).toBe(200);
});

test('the correct code is refused as the sixth attempt', async () => {
  const signIn = await receiveCode();
  await sendWrongCodes(signIn, MAX_ATTEMPTS_PER_CODE);

  const { body } = await verifyCode(signIn.email, signIn.code);

  expect(body.code).toBe('invalid_code');
});

test('a new code does not reset the failure limit of its address', async () => {
  const email = createUniqueEmail();
  for (
    let failureCount = 0;
    failureCount < FAILURE_LIMIT_BY_ADDRESS.maxCount;
    failureCount += MAX_ATTEMPTS_PER_CODE
  ) {
    await sendWrongCodes(await receiveCode(email), MAX_ATTEMPTS_PER_CODE);
  }
  const { code } = await receiveCode(email);

  const { status } = await verifyCode(email, code);

  expect(status).toBe(429);
});

test('one address receives a limited number of codes', async () => {
  const email = createUniqueEmail();

  await Promise.all(
    Array.from({ length: SEND_LIMIT_BY_ADDRESS.maxCount + 3 }, () => requestCode(email)),
  );

  expect(server.inbox.mails.filter(({ recipient }) => recipient === email)).toHaveLength(
    SEND_LIMIT_BY_ADDRESS.maxCount,
  );
});

test('one IP address requests a limited number of codes', async () => {
  await Promise.all(
    Array.from({ length: SEND_LIMIT_BY_IP.maxCount }, () => requestCode(createUniqueEmail())),
  );

  const { status } = await requestCode(createUniqueEmail());

  expect(status).toBe(429);
});

test('an address with a line break is refused', async () => {
  const { status } = await requestCode('a@example.com\r\nBcc: b@example.com');

  expect(status).toBe(400);
});

test('the database holds neither a code nor its unkeyed hash', async () => {
  const { code } = await receiveCode();

  const codeHashes = (await server.database.select().from(signInCodes)).map(
    ({ codeHash }) => codeHash,
  );

  expect(codeHashes).not.toContain(code);
  expect(codeHashes).not.toContain(createHash('sha256').update(code).digest('base64url'));
});

test('the database does not hold a session token', async () => {
  const { token } = await server.createAccount();

  expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
});

test('an unused session expires', async () => {
  const account = await server.createAccount();
  server.clock.advanceBy(SESSION_LIFETIME_MS);

  const { status } = await server.sendRequest(account, getProfileEndpoint);

  expect(status).toBe(401);
});

test('using a session extends it', async () => {
  const account = await server.createAccount();
  server.clock.advanceBy(SESSION_LIFETIME_MS - DAY_MS);
  await server.sendRequest(account, getProfileEndpoint);
  server.clock.advanceBy(2 * DAY_MS);

  const { status } = await server.sendRequest(account, getProfileEndpoint);

  expect(status).toBe(200);
});

test('a sign-in deletes the expired sessions of its account above the limit', async () => {
  const email = createUniqueEmail();
  for (let index = 0; index < MAX_EXPIRED_SESSIONS_PER_ACCOUNT + 3; index += 1) {
    await server.createAccount({ email });
  }
  server.clock.advanceBy(SESSION_LIFETIME_MS);

  const { id } = await server.createAccount({ email });

  const sessionCount = await server.database.$count(sessions, eq(sessions.accountId, id));
  expect(sessionCount).toBe(MAX_EXPIRED_SESSIONS_PER_ACCOUNT + 1);
});

test('signing out revokes the token', async () => {
  const account = await server.createAccount();
  await server.sendRequest(account, signOutEndpoint);

  const { status } = await server.sendRequest(account, getProfileEndpoint);

  expect(status).toBe(401);
});
