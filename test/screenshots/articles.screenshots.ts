import { ARTICLES_PATH } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';

test('the article list and search', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  const searchField = phone.getByRole('searchbox', 'Search articles');
  await phone.openTab('Articles');
  await captureScreen(phone, 'articles', 'full');

  await searchField.fill('sore nipple');
  await captureScreen(phone, 'articles', 'search');

  await searchField.fill('xylophone');
  await phone.getText('No articles found').waitFor();
  await captureScreen(phone, 'articles', 'no-results');

  await searchField.fill('freezer');
  await phone.chooseOption('Supply');
  await phone.getButton('Search all topics').waitFor();
  await captureScreen(phone, 'articles', 'no-results-in-topic');

  await phone.tapButton('Clear search');
  await captureScreen(phone, 'articles', 'topic');
});

test('an article', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.openTab('Articles');
  await phone.tapButton(/^How long does pumped milk keep/);
  await phone.getText('At a glance').waitFor();
  await captureScreen(phone, 'article', 'start');
  await captureScreen(phone, 'article', 'table', phone.getByRole('table'));
  await captureScreen(
    phone,
    'article',
    'steps-and-warning',
    phone.getText('Never microwave breast milk.'),
  );
  await captureScreen(phone, 'article', 'sources', phone.getText(/^Updated /));

  await phone.relaunchApp('/article?id=unknown');
  await phone.getButton('Browse articles').waitFor();
  await captureScreen(phone, 'article', 'not-found');
});

test('an empty article library', async ({ server, openPhone }) => {
  const phone = await openPhone({
    account: await createParent(server),
    devState: { settings: { hasBundledArticles: false } },
  });
  const libraryUrl = server.url + ARTICLES_PATH;
  await phone.page.route(libraryUrl, (route) => route.abort());
  await phone.openTab('Articles');
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'articles', 'error');

  await phone.setAirplaneMode(true);
  await phone.getText("Articles will appear when you're online.").waitFor();
  await captureScreen(phone, 'articles', 'offline');

  // A route without an answer keeps the request pending.
  await phone.page.route(libraryUrl, () => undefined);
  await phone.setAirplaneMode(false);
  await phone.getByRole('progressbar', 'Loading').waitFor();
  await captureScreen(phone, 'articles', 'loading');

  await phone.relaunchApp('/article?id=mastitis');
  await phone.getByRole('progressbar', 'Loading').waitFor();
  await captureScreen(phone, 'article', 'loading');
});
