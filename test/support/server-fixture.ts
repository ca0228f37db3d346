import { afterAll } from 'vitest';

import { startTestServer, type TestServerOptions } from './test-server';

/** Starts one server for the calling test file. Call it at the top level, with `await`. */
export async function startServerForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.stopServer);
  return server;
}
