import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import {
  getProfileEndpoint,
  inviteCaregiverEndpoint,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAYLOAD_DEPTH,
  MAX_PUSH_RECORD_COUNT,
  PULL_PAGE_SIZE,
  pushEndpoint,
  restoreSubscriptionEndpoint,
  verifyCodeEndpoint,
} from '@baby-tracker/domain';
import { VERIFICATION_LIMIT } from '@baby-tracker/server/billing/billing-routes';
import { MAX_BODY_BYTES } from '@baby-tracker/server/build-server';
import { INVITATION_LIMIT } from '@baby-tracker/server/caregivers/invite-caregiver';
import { MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT } from '@baby-tracker/server/http/json-parser';
import { MAX_PUSH_BODY_BYTES } from '@baby-tracker/server/sync/sync-routes';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { buildDiaper, buildMedicine } from '../support/build-entries';
import { buildRecord } from '../support/build-record';
import { startServerForFile, startServerForTest } from '../support/server-fixture';
import { purchasePlan } from '../support/server-helpline';
import { pushRecords } from '../support/server-records';
import { openSyncDevice } from '../support/sync-device';
import { createUniqueEmail } from '../support/test-server';

const FIRST_SYNC_RECORD_COUNT = 130_000;

const server = await startServerForFile();
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

/** Starts a POST whose body the caller writes, or withholds. */
function startPost(path: string, headers = {}) {
  const request = createHttpRequest(server.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${account.token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  onTestFinished(() => void request.destroy());
  request.flushHeaders();
  return request;
}

async function readResponseBody(request) {
  const [response] = await once(request, 'response');
  return readJson(response);
}

function pushContent(content) {
  return pushRecords(server, account, [buildRecord(account.id, content)]);
}

function buildNestedArrayJson(depth: number) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

function repeatRequest(requestCount: number, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

test.each([
  [verifyCodeEndpoint.path, MAX_BODY_BYTES],
  [pushEndpoint.path, MAX_PUSH_BODY_BYTES],
])('%s refuses a body above %d bytes before any of it is sent', async (path, maxBytes) => {
  const request = startPost(path, { 'content-length': maxBytes + 1 });

  expect(await readResponseBody(request)).toEqual({
    code: 'body_too_large',
    message: `The request body must be at most ${maxBytes} bytes`,
  });
});

test('a chunked body is refused at the limit, before it ends', async () => {
  const request = startPost(verifyCodeEndpoint.path);

  request.write(' '.repeat(MAX_BODY_BYTES + 1));

  expect(await readResponseBody(request)).toMatchObject({ code: 'body_too_large' });
});

test('a push without a session is refused before its body is sent', async () => {
  const request = startPost(pushEndpoint.path, { authorization: '', 'content-length': 100 });

  expect(await readResponseBody(request)).toMatchObject({ code: 'unauthorized' });
});

test('a batch above the record limit is refused', async () => {
  const records = Array(MAX_PUSH_RECORD_COUNT + 1).fill({});

  const { body } = await server.sendRequest(account, pushEndpoint, {
    ownerId: account.id,
    records,
  });

  expect(body.message).toBe(`request.records: Expected at most ${MAX_PUSH_RECORD_COUNT} records`);
});

// These bodies are unterminated, so a parser that had read them would report a syntax error.
test.each([
  ['a million levels', '['.repeat(1e6), `nest at most ${MAX_JSON_DEPTH} levels`],
  ['a million values', `[${'0,'.repeat(1e6)}`, `hold at most ${MAX_JSON_VALUE_COUNT} values`],
])('JSON with %s is refused before it is parsed', async (_size, json, expectedLimit) => {
  const request = startPost(pushEndpoint.path);

  request.end(json);

  expect(await readResponseBody(request)).toEqual({
    code: 'invalid_request',
    message: `The request body must ${expectedLimit}`,
  });
});

test('brackets after an escaped quote in a note do not count as nesting', async () => {
  const results = await pushContent(buildDiaper({ note: `\\"${'['.repeat(MAX_JSON_DEPTH)}` }));

  expect(results).toEqual([{ status: 'accepted' }]);
});

test('a payload above the nesting limit is rejected', async () => {
  const extra = JSON.parse(buildNestedArrayJson(MAX_PAYLOAD_DEPTH));

  const results = await pushContent(buildDiaper({ extra }));

  expect(results).toEqual([
    { status: 'rejected', reason: `payload nests deeper than ${MAX_PAYLOAD_DEPTH} levels` },
  ]);
});

test('a note above the length limit is rejected', async () => {
  const results = await pushContent(buildDiaper({ note: 'a'.repeat(MAX_NOTE_LENGTH + 1) }));

  expect(results).toEqual([
    { status: 'rejected', reason: `payload.note: Use ${MAX_NOTE_LENGTH} characters or fewer` },
  ]);
});

test('a full batch of the largest entries is accepted', async () => {
  // JSON encodes a control character in 6 bytes, more than any other character.
  const label = '\u0001'.repeat(MAX_LABEL_LENGTH);
  const content = buildMedicine({
    name: label,
    dose: label,
    note: '\u0001'.repeat(MAX_NOTE_LENGTH),
  });
  const records = Array.from({ length: MAX_PUSH_RECORD_COUNT }, () =>
    buildRecord(account.id, content),
  );

  const results = await pushRecords(server, account, records);

  expect(results).toEqual(records.map(() => ({ status: 'accepted' })));
});

test('the request count of a sync, scaled to 130,000 records, is within the rate limit', async () => {
  const device = await openSyncDevice(server.url, account);
  await device.createRecords(...Array.from({ length: PULL_PAGE_SIZE }, () => buildDiaper()));
  const responses = [];
  device.transport.fetch = async (...request) => {
    responses.push(await fetch(...request));
    return responses.at(-1);
  };

  await device.runSync();

  const requestCount = responses.length * Math.ceil(FIRST_SYNC_RECORD_COUNT / PULL_PAGE_SIZE);
  expect(requestCount).toBeLessThan(Number(responses[0].headers.get('x-ratelimit-limit')));
});

test('a request above REQUESTS_PER_MINUTE is refused, whatever its route', async () => {
  const limitedServer = await startServerForTest({ environment: { REQUESTS_PER_MINUTE: '3' } });
  await repeatRequest(3, () => limitedServer.sendRequest(null, verifyCodeEndpoint));

  const response = await limitedServer.sendRequest(null, getProfileEndpoint);

  expect(response).toEqual({
    status: 429,
    body: { code: 'rate_limited', message: 'Too many requests. Please try again in a minute.' },
  });
});

test('an invitation above the daily limit is refused', async () => {
  const email = createUniqueEmail();
  await repeatRequest(INVITATION_LIMIT.maxCount, () =>
    server.sendRequest(account, inviteCaregiverEndpoint, { email }),
  );

  const { status } = await server.sendRequest(account, inviteCaregiverEndpoint, {
    email: createUniqueEmail(),
  });

  expect(status).toBe(429);
});

test('a purchase above the hourly verification limit is refused', async () => {
  await repeatRequest(VERIFICATION_LIMIT.maxCount, () =>
    server.sendRequest(account, restoreSubscriptionEndpoint, { purchases: [] }),
  );

  const { status } = await purchasePlan(server, account);

  expect(status).toBe(429);
});
