import closeWithGrace from 'close-with-grace';

import { createStoreVerifiers } from './billing/store-verifiers';
import { buildServer } from './build-server';
import { loadConfigOrExit } from './config';
import { awaitOrExit, migrateDatabaseOrExit } from './startup';

const config = loadConfigOrExit();
await migrateDatabaseOrExit(config);

const clock = { getNow: Date.now };
const purchaseVerifiers = createStoreVerifiers(config, clock);
const app = await awaitOrExit(
  buildServer({ config, clock, purchaseVerifiers, logStream: process.stdout }),
  'Cannot initialize the server',
);

/** Given a bare Error, the logger would write its message without the serializer. */
function logShutdownFailure(failure: Error | string): void {
  app.log.error(failure instanceof Error ? { err: failure } : { failure }, 'shutdown failed');
}

closeWithGrace({ logger: { error: logShutdownFailure } }, async ({ err }) => {
  if (err !== undefined) {
    app.log.fatal({ err }, 'uncaught error');
  }
  await app.close();
});

await awaitOrExit(
  app.listen({ host: config.HOST, port: config.PORT }),
  `Cannot listen on ${config.HOST}:${config.PORT}. Check HOST and PORT`,
);
