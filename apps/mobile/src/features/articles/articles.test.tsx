import { ARTICLES_PATH } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '@baby-tracker/test/screens/render-app';
import { buildArticle } from '@baby-tracker/test/support/build-article';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { ARTICLE_CACHE_PATH } from './article-cache';

const LATCH_ARTICLE = buildArticle({ id: 'latch', title: 'A deeper latch', topic: 'latch' });
const STORAGE_ARTICLE = buildArticle({ id: 'storage', title: 'Milk storage', topic: 'pumping' });
const UPDATED_ARTICLE = {
  ...LATCH_ARTICLE,
  title: 'A better latch',
  updatedAt: LATCH_ARTICLE.updatedAt + 1,
};

async function openArticlesTab({
  bundledArticles = [LATCH_ARTICLE, STORAGE_ARTICLE],
  serverArticles = [],
  cacheText = null,
  isAirplaneMode = false,
} = {}) {
  const app = await renderApp({
    prepareFakes: ({ server }, services) => {
      services.bundledArticles = bundledArticles;
      server.handleEndpoint({ method: 'GET', path: ARTICLES_PATH }, () => ({
        articles: serverArticles,
      }));
    },
  });
  if (cacheText !== null) {
    await app.files.writeText('documents', ARTICLE_CACHE_PATH, cacheText);
  }
  await app.setAirplaneMode(isAirplaneMode);
  await pressControl('tab', 'Articles');
  return app;
}

async function openArticleWithBody(bodyMarkdown: string) {
  await openArticlesTab({ bundledArticles: [buildArticle({ bodyMarkdown })] });
  await pressButton(/^A sample article/);
}

test('a topic lists only its own articles', async () => {
  await openArticlesTab();

  await pressControl('radio', 'Pumping');

  expect(screen.getByText('Milk storage')).toBeOnTheScreen();
  expect(screen.queryByText('A deeper latch')).toBeNull();
});

test('a search without a match in the topic can be widened to all topics', async () => {
  await openArticlesTab();
  await pressControl('radio', 'Latch');
  await fillField('Search articles', 'storage');

  await pressButton('Search all topics');

  expect(screen.getByText('Milk storage')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openArticlesTab();

  await fillField('Search articles', 'xylophone');

  expect(screen.getByText('No articles found')).toBeOnTheScreen();
});

test('the suggestion is the article for the age of the baby', async () => {
  await openArticlesTab({
    bundledArticles: [
      { ...LATCH_ARTICLE, suggestedAge: { minDays: 0, maxDays: 41 } },
      { ...STORAGE_ARTICLE, suggestedAge: { minDays: 42, maxDays: 48 } },
    ],
  });

  expect(
    screen.getByRole('button', { name: /^For Mia’s seventh week: Milk storage/ }),
  ).toBeOnTheScreen();
});

test('a newer version from the server replaces the bundled one', async () => {
  await openArticlesTab({ serverArticles: [UPDATED_ARTICLE] });

  expect(screen.getByText('A better latch')).toBeOnTheScreen();
  expect(screen.queryByText('A deeper latch')).toBeNull();
});

test('a bad response and a damaged cache fall back to the bundle', async () => {
  await openArticlesTab({ serverArticles: [{ id: 'latch' }], cacheText: '{"articles":[{"id' });

  expect(screen.getByText('A deeper latch')).toBeOnTheScreen();
});

test('an empty library without a connection says when articles will appear', async () => {
  await openArticlesTab({ bundledArticles: [], isAirplaneMode: true });

  expect(screen.getByText("Articles will appear when you're online.")).toBeOnTheScreen();
});

test('an empty library fills once there is a connection', async () => {
  const app = await openArticlesTab({
    bundledArticles: [],
    serverArticles: [LATCH_ARTICLE],
    isAirplaneMode: true,
  });

  await app.setAirplaneMode(false);

  expect(screen.getByText('A deeper latch')).toBeOnTheScreen();
});

test('an unknown article leads back to the list', async () => {
  await openArticlesTab();
  await runAndFlush(() => router.navigate('/article?id=unknown'));
  expect(screen.getByText('This article isn’t here')).toBeOnTheScreen();

  await pressButton('Browse articles');

  expect(screen.getByText('Milk storage')).toBeOnTheScreen();
});

test('an article shows headings, steps, tables and warnings without their markers', async () => {
  await openArticleWithBody(
    '## Steps\n\n1. Sit\n1. **Lean** back\n\n| Where |\n| --- |\n| Fridge |\n\n> Call *now*',
  );

  expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
  for (const text of ['2', 'Lean back', 'Where', 'Fridge', 'Call now']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('an article drops raw HTML', async () => {
  await openArticleWithBody('<div>hidden</div>\n\nStay <b>calm</b><script>hidden()</script>.');

  expect(screen.getByText('Stay calm.')).toBeOnTheScreen();
  expect(screen.queryByText(/hidden|</)).toBeNull();
});

test('only an https link opens', async () => {
  await openArticleWithBody(
    '[Secure](https://example.com/page) [Plain](http://example.com) [Phone](tel:5550100)',
  );

  await pressControl('link', 'Secure');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/page');
  expect(screen.queryByRole('link', { name: /Plain|Phone/ })).toBeNull();
});

test('a source that cannot be opened says so', async () => {
  await openArticleWithBody('Text');
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for the URL'));

  await pressControl('link', /^A source/);

  expect(screen.getByText('This link couldn’t be opened on your phone.')).toBeOnTheScreen();
});
