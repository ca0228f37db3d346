import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import type { TestServer } from './test-server';

const ENTRY_PATH = fileURLToPath(new URL('../../apps/server/src/main.ts', import.meta.url));

/** The `application_name` of the process's database connections. */
export const SERVER_APPLICATION_NAME = 'server_under_test';

/** Spawns the production entry point on loopback, with the test server's database and inbox. */
export function spawnServerProcess({ databaseUrl, inbox }: TestServer, environment = {}) {
  return spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'sign-in@example.com',
      SERVER_SECRET: 'test-secret-test-secret-test-secret',
      PORT: '0',
      REQUESTS_PER_MINUTE: '1000000',
      PGAPPNAME: SERVER_APPLICATION_NAME,
      ...environment,
    },
  });
}

/** Resolves once the process listens. It runs until `killProcess` is called. */
export async function startServerProcess(server: TestServer, environment = {}) {
  const child = spawnServerProcess(server, environment);
  child.stderr.pipe(process.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  /** Resolves to the exit code. */
  function killProcess(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = /Server listening at (http:[^"]+)/.exec(line);
      if (match !== null) {
        resolve(match[1]);
      }
    });
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}`)));
  });
  return { url, processId: child.pid, killProcess };
}
