import { DAY_MS, requestCodeEndpoint, verifyCodeEndpoint } from '@baby-tracker/domain';
import { MAX_ATTEMPTS_PER_CODE, SEND_LIMIT_BY_IP } from '@baby-tracker/server/auth/sign-in-codes';
import { beforeEach, expect, test } from 'vitest';

import { startServerForFile, startServerForTest } from '../support/server-fixture';
import { createUniqueEmail } from '../support/test-server';

const server = await startServerForFile({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
const instances = [server, await server.startInstance()];

// Each test starts in new rate limit windows.
beforeEach(() => server.clock.advanceBy(DAY_MS));

/** Sends 25 wrong codes to each instance at once, and returns the correct input. */
async function sendConcurrentWrongCodes() {
  const email = createUniqueEmail();
  await server.sendRequest(null, requestCodeEndpoint, { email });
  const code = server.inbox.findSignInCode(email);
  const wrongInput = { email, code: code === '000000' ? '000001' : '000000' };
  await Promise.all(
    instances.flatMap(({ sendRequest }) =>
      Array.from({ length: 25 }, () => sendRequest(null, verifyCodeEndpoint, wrongInput)),
    ),
  );
  return { email, code };
}

async function requestCodeFrom({ url }, forwardedFor: string, email = createUniqueEmail()) {
  const response = await fetch(url + requestCodeEndpoint.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ email }),
  });
  return { status: response.status, body: await response.json() };
}

/** One e-mail address keeps the mail count low. Its refused requests still count for the IP. */
async function exhaustSendLimit(instance, forwardedFor: string) {
  const email = createUniqueEmail();
  await Promise.all(
    Array.from({ length: SEND_LIMIT_BY_IP.maxCount }, () =>
      requestCodeFrom(instance, forwardedFor, email),
    ),
  );
}

test('of 50 concurrent wrong codes on two instances, only five are compared', async () => {
  const { email } = await sendConcurrentWrongCodes();

  const query = 'SELECT attempt_count FROM sign_in_codes WHERE email = $1';
  const { rows } = await server.database.$client.query(query, [email]);
  expect(rows).toEqual([{ attempt_count: MAX_ATTEMPTS_PER_CODE }]);
});

test('the correct code is refused after concurrent wrong codes on two instances', async () => {
  const correctInput = await sendConcurrentWrongCodes();

  const { body } = await server.sendRequest(null, verifyCodeEndpoint, correctInput);

  expect(body.code).toBe('invalid_code');
});

test.each([
  ['the same client', 429, '192.0.2.1', '192.0.2.1'],
  ['another client', 200, '192.0.2.1', '192.0.2.2'],
  ['the same client that prepends another address', 429, '192.0.2.1', '192.0.2.2, 192.0.2.1'],
  ['the same client in IPv4-mapped form', 429, '192.0.2.1', '::ffff:192.0.2.1'],
  ['another address in the same IPv6 /64', 429, '2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
  ['an address in another IPv6 /64', 200, '2001:db8:0:1::1', '2001:db8:0:2::1'],
])(
  'after the send limit is reached behind a trusted proxy, %s receives %d',
  async (_client, expectedStatus, limitedAddress, forwardedFor) => {
    await exhaustSendLimit(server, limitedAddress);

    const { status } = await requestCodeFrom(server, forwardedFor);

    expect(status).toBe(expectedStatus);
  },
);

test.each([
  ['no proxy is trusted', {}],
  ['the peer is not the trusted proxy', { TRUSTED_PROXIES: '198.51.100.0/24' }],
])('X-Forwarded-For does not set the client IP when %s', async (_condition, environment) => {
  const directServer = await startServerForTest({ environment });
  await exhaustSendLimit(directServer, '192.0.2.1');

  const { status } = await requestCodeFrom(directServer, '192.0.2.2');

  expect(status).toBe(429);
});
