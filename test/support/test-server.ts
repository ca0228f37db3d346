import { randomUUID } from 'node:crypto';

import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '@baby-tracker/dev/server/databases';
import { buildDevServer, type DevServerOptions } from '@baby-tracker/dev/server/dev-server';
import { startSmtpInbox } from '@baby-tracker/dev/server/smtp-inbox';
import { getEndpointPath, hasRequestBody, type Endpoint, type Profile } from '@baby-tracker/domain';
import { findOrCreateProfile } from '@baby-tracker/server/accounts/profiles';
import { createSession } from '@baby-tracker/server/auth/sessions';
import { createDatabase } from '@baby-tracker/server/database/database';

export type TestAccount = Profile & { token: string };
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestServerOptions = Omit<DevServerOptions, 'databaseUrl' | 'inbox'>;

/** Runs at real speed, and can be moved. */
function createOffsetClock() {
  let offsetMs = 0;
  return {
    getNow: () => Date.now() + offsetMs,
    setNow: (time: number) => {
      offsetMs = time - Date.now();
    },
    advanceBy: (durationMs: number) => {
      offsetMs += durationMs;
    },
  };
}

/** Pass null as `caller` for an anonymous request. */
export async function sendRequest(
  serverUrl: string,
  caller: { token: string } | null,
  endpoint: Endpoint,
  input: object = {},
) {
  const response = await fetch(serverUrl + getEndpointPath(endpoint, input), {
    method: endpoint.method,
    headers: {
      ...(caller && { authorization: `Bearer ${caller.token}` }),
      ...(hasRequestBody(endpoint) && { 'content-type': 'application/json' }),
    },
    body: hasRequestBody(endpoint) ? JSON.stringify(input) : undefined,
  });
  return { status: response.status, body: await response.json() };
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts the real server on a free port, with a database and an SMTP inbox of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `baby_tracker_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  // Tests end connections on purpose, and the next query opens a new one.
  const database = createDatabase(databaseUrl, () => undefined);
  const inbox = await startSmtpInbox();
  const clock = createOffsetClock();
  const apps: Awaited<ReturnType<typeof buildDevServer>>[] = [];

  /** Starts one more instance on the same database. Pass `port` to restart a closed instance. */
  async function startInstance(port = 0) {
    const app = await buildDevServer({ databaseUrl, inbox, clock, ...options });
    apps.push(app);
    const url = await app.listen({ host: '127.0.0.1', port });
    return { app, url, sendRequest: sendRequest.bind(null, url) };
  }

  /** Creates a signed-in account without sending mail. */
  async function createAccount(values: Partial<Profile> = {}): Promise<TestAccount> {
    const profile = await findOrCreateProfile(database, {
      email: createUniqueEmail(),
      ...values,
    });
    return { ...profile, token: await createSession(database, profile.id, clock.getNow()) };
  }

  async function stopServer() {
    await Promise.all(apps.map((app) => app.close()));
    await Promise.all([inbox.closeInbox(), database.$client.end()]);
    await dropDatabase(databaseUrl);
  }

  return {
    ...(await startInstance()),
    clock,
    database,
    databaseUrl,
    inbox,
    createAccount,
    startInstance,
    stopServer,
  };
}
