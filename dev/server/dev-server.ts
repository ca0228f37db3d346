import { buildServer, type ServerDependencies } from '@baby-tracker/server/build-server';
import { parseConfig } from '@baby-tracker/server/config';
import { migrateDatabase } from '@baby-tracker/server/database/database';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createSandboxVerifier } from './sandbox-verifier';
import type { SmtpInbox } from './smtp-inbox';

export interface DevServerOptions extends Partial<Omit<ServerDependencies, 'config'>> {
  databaseUrl: string;
  inbox: SmtpInbox;
  environment?: Record<string, string>;
}

/** Builds the real server with local mail, sandbox purchases, CORS and the dev panel's route. */
export async function buildDevServer({
  databaseUrl,
  inbox,
  environment,
  clock = { getNow: Date.now },
  ...overrides
}: DevServerOptions): Promise<FastifyInstance> {
  await migrateDatabase(databaseUrl);
  const sandboxVerifier = createSandboxVerifier(clock);
  const app = await buildServer({
    config: parseConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'sign-in@example.com',
      SERVER_SECRET: 'development-secret-development-secret',
      LOG_LEVEL: 'error',
      ...environment,
    }),
    clock,
    purchaseVerifiers: { app_store: sandboxVerifier, google_play: sandboxVerifier },
    logStream: process.stderr,
    ...overrides,
  });
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag'],
    maxAge: 3600,
  });
  app.get('/dev/sign-in-code', () => {
    const mail = inbox.mails.findLast(({ signInCode }) => signInCode !== null);
    return { email: mail?.recipient ?? null, code: mail?.signInCode ?? null };
  });
  return app;
}
