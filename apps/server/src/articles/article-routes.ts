import type { FastifyInstance } from 'fastify';

export function registerArticleRoutes(app: FastifyInstance): void {
  app.get('/articles', () => ({ articles: [] }));
}
