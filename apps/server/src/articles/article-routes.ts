import { createHash } from 'node:crypto';

import { ARTICLES } from '@baby-tracker/articles';
import { ARTICLES_PATH } from '@baby-tracker/domain';
import type { FastifyInstance } from 'fastify';

/** Uses weak comparison, because a compressing proxy adds the `W/` prefix to an ETag. */
function matchesEtag(ifNoneMatch: string, etag: string): boolean {
  const requestEtags = ifNoneMatch.split(',').map((value) => value.trim().replace(/^W\//, ''));
  return ifNoneMatch === '*' || requestEtags.includes(etag);
}

export function registerArticleRoutes(app: FastifyInstance): void {
  const body = JSON.stringify({ articles: ARTICLES });
  const etag = `"${createHash('sha256').update(body).digest('base64url')}"`;

  app.get(ARTICLES_PATH, (request, reply) => {
    reply.headers({ etag, 'cache-control': 'public, no-cache' });
    if (matchesEtag(request.headers['if-none-match'] ?? '', etag)) {
      return reply.code(304).send();
    }
    return reply.type('application/json; charset=utf-8').send(body);
  });
}
