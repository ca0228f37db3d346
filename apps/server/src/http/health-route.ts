import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../server-context';
import { HttpError } from './http-error';

export function registerHealthRoute(
  app: FastifyInstance,
  { database, logger }: ServerContext,
): void {
  app.get('/health', { logLevel: 'silent' }, async () => {
    try {
      await database.$client.query('SELECT 1');
    } catch (error) {
      logger.error({ err: error }, 'health check failed');
      throw new HttpError(503, 'database_unavailable', 'PostgreSQL did not run the query');
    }
    return { status: 'ok' };
  });
}
