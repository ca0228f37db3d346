import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../apps/server', import.meta.url));

/** The `application_name` of the process's database connections. */
export const SERVER_APPLICATION_NAME = 'server_under_test';

/** Runs the production entry point on loopback until `killProcess` is called. */
export async function startServerProcess(
  { databaseUrl, inbox }: { databaseUrl: string; inbox: { url: string } },
  port = '0',
) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'sign-in@example.com',
      SERVER_SECRET: 'test-secret-test-secret-test-secret',
      HOST: '127.0.0.1',
      PORT: port,
      REQUESTS_PER_MINUTE: '1000000',
      PGAPPNAME: SERVER_APPLICATION_NAME,
    },
  });
  const exit = once(child, 'exit');

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = /Server listening at (http:[^"]+)/.exec(line);
      if (match !== null) {
        resolve(match[1]);
      }
    });
    exit.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  return { url, processId: child.pid, killProcess };
}
