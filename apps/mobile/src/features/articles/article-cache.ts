import { articleLibrarySchema, ARTICLES_PATH, parseJsonAs, SECOND_MS } from '@baby-tracker/domain';
import * as v from 'valibot';

import type { Files } from '../../services/files';
import type { ServerTransport } from '../../services/network';
import type { Services } from '../../services/services';

export const ARTICLE_CACHE_PATH = 'articles/library.json';
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const NOT_MODIFIED_STATUS = 304;

/** One file holds the articles and their ETag, so a damaged cache cannot keep its ETag. */
const cacheSchema = v.object({ ...articleLibrarySchema.entries, etag: v.nullable(v.string()) });
type ArticleCache = v.InferOutput<typeof cacheSchema>;

/** Resolves to null for a missing, unreadable or damaged file. */
export async function readArticleCache(files: Files): Promise<ArticleCache | null> {
  const text = await files.readText('documents', ARTICLE_CACHE_PATH).catch(() => null);
  return parseJsonAs(cacheSchema, text);
}

/** Resolves to `cache` itself if the server has nothing newer. */
async function fetchArticles(
  server: ServerTransport,
  cache: ArticleCache | null,
): Promise<ArticleCache> {
  const abortController = new AbortController();
  const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await server.fetch(server.url + ARTICLES_PATH, {
      headers: cache?.etag ? { 'if-none-match': cache.etag } : {},
      signal: abortController.signal,
    });
    if (response.status === NOT_MODIFIED_STATUS && cache !== null) {
      return cache;
    }
    const library = response.ok ? parseJsonAs(articleLibrarySchema, await response.text()) : null;
    if (library === null) {
      throw new Error(
        `GET ${ARTICLES_PATH} returned status ${response.status} without a valid library`,
      );
    }
    return { ...library, etag: response.headers.get('etag') };
  } finally {
    clearTimeout(timeout);
  }
}

/** Resolves to the server's articles. A bad response rejects, and leaves the cache as it was. */
export async function refreshArticleCache({
  server,
  files,
}: Pick<Services, 'server' | 'files'>): Promise<ArticleCache> {
  const storedCache = await readArticleCache(files);
  const latestCache = await fetchArticles(server, storedCache);
  if (latestCache !== storedCache) {
    // On a full disk the articles still show, and the next refresh fetches them again.
    await files
      .writeText('documents', ARTICLE_CACHE_PATH, JSON.stringify(latestCache))
      .catch(() => null);
  }
  return latestCache;
}
