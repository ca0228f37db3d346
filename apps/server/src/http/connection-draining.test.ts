import { once } from 'node:events';
import { connect } from 'node:net';

import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { expect, onTestFinished, test } from 'vitest';

const server = await startServerForFile();

test('closing the server ends a connection that has sent no request', async () => {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  onTestFinished(() => void socket.destroy());
  await once(server.app.server, 'connection');

  void server.app.close();

  await expect.poll(() => socket.closed).toBe(true);
});
