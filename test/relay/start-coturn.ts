import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import which from 'which';

const HOST = '127.0.0.1';

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(port: number) {
  await expect(async () => {
    const socket = connect(port, HOST);
    await once(socket, 'connect');
    socket.destroy();
  }).toPass();
}

/** Starts a TURN server on loopback that accepts credentials signed with `secret`. */
export async function startCoturn(secret: string) {
  const executablePath = which.sync('turnserver', { nothrow: true });
  if (executablePath === null) {
    throw new Error('turnserver is not on PATH. Install coturn.');
  }
  const port = await findFreePort();
  const stateDirectory = await mkdtemp(join(tmpdir(), 'coturn-'));
  const coturn = spawn(
    executablePath,
    [
      '-n',
      `--listening-ip=${HOST}`,
      `--listening-port=${port}`,
      `--relay-ip=${HOST}`,
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=test',
      '--no-tls',
      '--no-dtls',
      '--no-cli',
      '--allow-loopback-peers',
      '--log-file=stdout',
      `--pidfile=${join(stateDirectory, 'turnserver.pid')}`,
      `--userdb=${join(stateDirectory, 'turndb')}`,
    ],
    { stdio: 'ignore' },
  );
  const exit = once(coturn, 'exit');
  await waitUntilListening(port);

  async function stopCoturn() {
    coturn.kill();
    await exit;
    await rm(stateDirectory, { recursive: true });
  }

  return { url: `turn:${HOST}:${port}`, stopCoturn };
}
