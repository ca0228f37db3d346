import { createHash } from 'node:crypto';

import { ARTICLES } from '@baby-tracker/articles';
import { articleLibrarySchema } from '@baby-tracker/domain';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import * as v from 'valibot';
import { expect, test } from 'vitest';

const server = await startServerForFile();

function fetchArticles(headers: Record<string, string> = {}) {
  return fetch(`${server.url}/articles`, { headers });
}

async function fetchCurrentEtag() {
  const response = await fetchArticles();
  await response.text();
  return response.headers.get('etag') ?? '';
}

test('an anonymous request gets the whole library', async () => {
  const response = await fetchArticles();

  expect(v.parse(articleLibrarySchema, await response.json())).toEqual({ articles: ARTICLES });
});

test('the ETag is a hash of the body, so that any edit changes it', async () => {
  const response = await fetchArticles();

  const body = await response.text();
  const expectedEtag = `"${createHash('sha256').update(body).digest('base64url')}"`;
  expect(response.headers.get('etag')).toBe(expectedEtag);
});

test.each(['ETAG', 'W/ETAG', '"outdated", ETAG', '*'])(
  'If-None-Match: %s gets 304',
  async (headerTemplate) => {
    const ifNoneMatch = headerTemplate.replace('ETAG', await fetchCurrentEtag());

    const response = await fetchArticles({ 'if-none-match': ifNoneMatch });

    expect(response.status).toBe(304);
  },
);

test('a 304 repeats the ETag and the revalidation policy', async () => {
  const etag = await fetchCurrentEtag();

  const response = await fetchArticles({ 'if-none-match': etag });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    etag,
    'cache-control': 'public, no-cache',
  });
});

test('an outdated ETag gets the whole library', async () => {
  const response = await fetchArticles({ 'if-none-match': '"outdated"' });

  expect(await response.json()).toEqual({ articles: ARTICLES });
});
