import { HOUR_MS, MINUTE_MS } from '@baby-tracker/domain';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { registerAccountRoutes } from './accounts/account-routes';
import { registerArticleRoutes } from './articles/article-routes';
import { registerAuthRoutes } from './auth/auth-routes';
import { createSessionLoader } from './auth/session-loader';
import { deleteExpiredSignInCodes } from './auth/sign-in-codes';
import { registerBillingRoutes } from './billing/billing-routes';
import type { PurchaseVerifiers } from './billing/purchase-verifier';
import { registerCallRoutes } from './calls/call-routes';
import { startPresenceTracker } from './calls/presence-tracker';
import { registerCaregiverRoutes } from './caregivers/caregiver-routes';
import type { Config } from './config';
import { createDatabase } from './database/database';
import { deleteExpiredUsage } from './database/usage-counters';
import { registerConnectionDraining } from './http/connection-draining';
import { registerErrorHandlers } from './http/error-handling';
import { registerHealthRoute } from './http/health-route';
import { HttpError } from './http/http-error';
import { registerJsonParser } from './http/json-parser';
import { logSerializers } from './http/log-serializers';
import { registerRepeatingTask } from './http/repeating-task';
import { RequestLogController } from './http/request-log-controller';
import { createRouter } from './http/router';
import { createMailer } from './mail/mailer';
import { SocketHub } from './realtime/socket-hub';
import { registerSocketRoute } from './realtime/socket-route';
import { registerSocketServer } from './realtime/socket-server';
import type { Clock, ServerContext } from './server-context';
import { initializeRestoreGeneration } from './sync/logs';
import { registerSyncRoutes } from './sync/sync-routes';

export const MAX_BODY_BYTES = 128 * 1024;

export interface ServerDependencies {
  config: Config;
  clock: Clock;
  purchaseVerifiers: PurchaseVerifiers;
  logStream: { write: (line: string) => void };
}

async function createContext(
  app: FastifyInstance,
  { config, clock, purchaseVerifiers }: ServerDependencies,
): Promise<ServerContext> {
  const logger = app.log;
  const database = createDatabase(config.DATABASE_URL, (error) =>
    logger.warn({ err: error }, 'database connection failed'),
  );
  await initializeRestoreGeneration(database);
  const socketHub = new SocketHub(database, logger);
  const stopListening = await socketHub.startListening(config.DATABASE_URL);
  app.addHook('onClose', async () => {
    await stopListening();
    await database.$client.end();
  });
  return {
    config,
    clock,
    database,
    loadSession: createSessionLoader(database),
    logger,
    mailer: createMailer(config),
    purchaseVerifiers,
    socketHub,
  };
}

/** Builds the server on a database that is already migrated. The caller starts it listening. */
export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, logStream } = dependencies;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    logger: { level: config.LOG_LEVEL, serializers: logSerializers, stream: logStream },
    logController: new RequestLogController(),
  });
  const context = await createContext(app, dependencies);

  registerErrorHandlers(app);
  registerJsonParser(app);
  registerConnectionDraining(app);
  await registerSocketServer(app);
  await app.register(rateLimit, {
    max: config.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: () =>
      new HttpError(429, 'rate_limited', 'Too many requests. Please try again in a minute.'),
  });

  const router = createRouter(app, context);
  registerAuthRoutes(router, context);
  registerAccountRoutes(router, context);
  registerSyncRoutes(router, context);
  registerCaregiverRoutes(router, context);
  registerBillingRoutes(router, context);
  registerCallRoutes(router, context);
  registerArticleRoutes(app);
  registerSocketRoute(app, context, await startPresenceTracker(app, context));
  registerHealthRoute(app, context);

  registerRepeatingTask(app, {
    name: 'delete expired rows',
    intervalMs: HOUR_MS,
    runTask: async () => {
      await deleteExpiredSignInCodes(context);
      await deleteExpiredUsage(context);
    },
  });

  return app;
}
