import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

import { DEFAULT_SERVER_PORT, DEV_CONSULTANT } from '../dev-accounts';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases';
import { buildDevServer } from './dev-server';
import { seedDevAccounts } from './seed-dev-accounts';
import { startSmtpInbox } from './smtp-inbox';

const serverPort = Number(process.env.PORT ?? DEFAULT_SERVER_PORT);
const metroPort = Number(process.env.METRO_PORT ?? 8081);

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function requireFreePort(port: number, variableName: string): Promise<void> {
  const listener = createServer().listen(port);
  try {
    await once(listener, 'listening');
  } catch {
    exitWithMessage(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
  await once(listener.close(), 'close');
}

async function requireDatabase(): Promise<void> {
  try {
    await createDatabaseIfMissing(DEV_DATABASE_URL);
  } catch (error) {
    const { message, code = 'no answer' } = error as NodeJS.ErrnoException;
    exitWithMessage(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  }
}

await requireFreePort(serverPort, 'PORT');
await requireFreePort(metroPort, 'METRO_PORT');
await requireDatabase();

const inbox = await startSmtpInbox(({ recipient, subject, signInCode }) =>
  console.log(
    signInCode === null
      ? `Mail to ${recipient}: ${subject}`
      : `Sign-in code for ${recipient}: ${signInCode}`,
  ),
);
const app = await buildDevServer({ databaseUrl: DEV_DATABASE_URL, inbox });
await seedDevAccounts(DEV_DATABASE_URL);
// A phone reaches the server over the local network, as it does Metro.
await app.listen({ host: '0.0.0.0', port: serverPort });

console.log(`
Browser preview  http://localhost:${metroPort}
Second user      http://127.0.0.1:${metroPort}
Server           http://localhost:${serverPort}
Phone            scan Metro's QR code with the development build
Consultant       sign in as ${DEV_CONSULTANT.email}

Sign-in codes are printed here and shown in the dev panel. Ctrl-C stops everything.
`);

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const metro = spawn(
  process.execPath,
  [expoCli, 'start', '--dev-client', '--port', String(metroPort)],
  {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_PORT: String(serverPort) },
    stdio: 'inherit',
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => metro.kill(signal));
}

await once(metro, 'exit');
await Promise.all([app.close(), inbox.closeInbox()]);
process.exit(metro.exitCode ?? 0);
