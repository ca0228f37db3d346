import type { FastifyBaseLogger } from 'fastify';

import type { SessionLoader } from './auth/session-loader';
import type { PurchaseVerifiers } from './billing/purchase-verifier';
import type { Config } from './config';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { SocketHub } from './realtime/socket-hub';

export interface Clock {
  /** Epoch milliseconds. */
  getNow: () => number;
}

/** The dependencies of every route and background task. */
export interface ServerContext {
  config: Config;
  clock: Clock;
  database: Database;
  loadSession: SessionLoader;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  purchaseVerifiers: PurchaseVerifiers;
  socketHub: SocketHub;
}
