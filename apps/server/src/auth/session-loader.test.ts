import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createSessionLoader } from './session-loader';
import { hashToken } from './sessions';
import { sessions } from './tables';

const server = await startServerForFile();

test('simultaneous reads each get the session of their own token', async () => {
  const loadSession = createSessionLoader(server.database);
  const [first, second] = [await server.createAccount(), await server.createAccount()];
  const tokens = [second.token, 'unknown', first.token, second.token];

  const rows = await Promise.all(tokens.map((token) => loadSession(hashToken(token))));

  expect(rows.map((row) => row?.profile.id)).toEqual([second.id, undefined, first.id, second.id]);
});

test('a session that is deleted after one read is missing from the next', async () => {
  const loadSession = createSessionLoader(server.database);
  const tokenHash = hashToken((await server.createAccount()).token);
  await loadSession(tokenHash);

  await server.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));

  expect(await loadSession(tokenHash)).toBeUndefined();
});
