import { createFakeFiles } from '@baby-tracker/dev/app/fakes/fake-files';
import { buildArticle } from '@baby-tracker/test/support/build-article';
import { expect, onTestFinished, test, vi } from 'vitest';

import { ARTICLE_CACHE_PATH, readArticleCache, refreshArticleCache } from './article-cache';

const LIBRARY = { articles: [buildArticle()] };
const EXPECTED_CACHE = { ...LIBRARY, etag: '"v1"' };

function createServices() {
  const fetch = vi.fn(async (_url, { headers }) =>
    headers['if-none-match'] === '"v1"'
      ? new Response(null, { status: 304 })
      : Response.json(LIBRARY, { headers: { etag: '"v1"' } }),
  );
  return { files: createFakeFiles(), server: { url: 'https://server.test', fetch } };
}

test('a refresh stores the articles with their ETag', async () => {
  const services = createServices();

  await refreshArticleCache(services);

  expect(await readArticleCache(services.files)).toEqual(EXPECTED_CACHE);
});

test('status 304 resolves to the cached articles', async () => {
  const services = createServices();
  await refreshArticleCache(services);

  const cache = await refreshArticleCache(services);

  expect(services.server.fetch).toHaveLastResolvedWith(expect.objectContaining({ status: 304 }));
  expect(cache).toEqual(EXPECTED_CACHE);
});

test.each([
  { name: 'a server error', response: Response.json({ articles: [] }, { status: 500 }) },
  { name: 'an HTML page', response: new Response('<html>Sign in to Wi-Fi</html>') },
  { name: 'an invalid article', response: Response.json({ articles: [{ id: 'incomplete' }] }) },
])('$name rejects and leaves the cache unchanged', async ({ response }) => {
  const services = createServices();
  await refreshArticleCache(services);
  services.server.fetch.mockResolvedValueOnce(response);

  await expect(refreshArticleCache(services)).rejects.toThrow('without a valid library');

  expect(await readArticleCache(services.files)).toEqual(EXPECTED_CACHE);
});

test('a damaged cache is replaced even if its ETag is current', async () => {
  const services = createServices();
  await services.files.writeText(
    'documents',
    ARTICLE_CACHE_PATH,
    JSON.stringify({ etag: '"v1"', articles: [{}] }),
  );

  await refreshArticleCache(services);

  expect(await readArticleCache(services.files)).toEqual(EXPECTED_CACHE);
});

test('an unreadable cache counts as missing', async () => {
  const files = { ...createFakeFiles(), readText: () => Promise.reject(new Error('I/O error')) };

  expect(await readArticleCache(files)).toBeNull();
});

test('a refresh resolves to the articles when the cache cannot be written', async () => {
  const services = createServices();
  services.files.writeText = () => Promise.reject(new Error('disk is full'));

  expect(await refreshArticleCache(services)).toEqual(EXPECTED_CACHE);
});

test('a request without a response is aborted after the timeout', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const services = createServices();
  services.server.fetch.mockReturnValueOnce(new Promise(() => undefined));

  void refreshArticleCache(services);
  await vi.runAllTimersAsync();

  expect(services.server.fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
