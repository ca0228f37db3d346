import { afterAll, onTestFinished } from 'vitest';

import { startTestServer, type TestAccount, type TestServerOptions } from './test-server';
import { openAuthenticatedSocket } from './test-socket';

/** Starts one server for the calling test file. Call it at the top level, with `await`. */
export async function startServerForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.stopServer);
  return server;
}

/** For a test that stops instances or needs its own settings. */
export async function startServerForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.stopServer);
  return server;
}

/** Opens a socket that stays open until the calling test finishes. */
export async function connectAccount({ url }: { url: string }, account: TestAccount) {
  const testSocket = await openAuthenticatedSocket(url, account);
  onTestFinished(() => testSocket.socket.close());
  return { ...account, ...testSocket };
}
