import closeWithGrace from 'close-with-grace';

import { createStoreVerifiers } from './billing/store-verifiers';
import { buildServer } from './build-server';
import { loadConfigOrExit } from './config';
import { migrateDatabase } from './database/database';

const config = loadConfigOrExit();
await migrateDatabase(config.DATABASE_URL);

const clock = { getNow: Date.now };
const purchaseVerifiers = createStoreVerifiers(config, clock);
const app = await buildServer({ config, clock, purchaseVerifiers, logStream: process.stdout });

closeWithGrace({ logger: app.log }, async ({ err }) => {
  if (err !== undefined) {
    app.log.fatal({ err }, 'uncaught error');
  }
  await app.close();
});

await app.listen({ host: config.HOST, port: config.PORT });
