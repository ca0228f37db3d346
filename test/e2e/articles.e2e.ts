import { ARTICLES_PATH } from '@baby-tracker/domain';

import { buildArticle } from '../support/build-article';
import { createParent } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a misspelled search finds a bundled article without a connection', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.getText('Either side').waitFor();
  await phone.setAirplaneMode(true);
  await phone.openTab('Articles');

  await phone.getByRole('searchbox', 'Search articles').fill('mastitus');
  await expect(phone.getText('Paced bottle feeding')).toBeHidden();
  await phone.tapButton(/^Mastitis and blocked ducts/);

  await expect(phone.getByRole('heading', 'When to get help')).toBeVisible();
});

test('an article from the server is still listed after a relaunch without a connection', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.page.route(server.url + ARTICLES_PATH, (route) =>
    route.fulfill({ json: { articles: [buildArticle({ title: 'A new article' })] } }),
  );
  await phone.openTab('Articles');
  await phone.getText('A new article').waitFor();

  await phone.setAirplaneMode(true);
  await phone.relaunchApp('/articles');

  await expect(phone.getText('A new article')).toBeVisible();
});

test('an unchanged library is not downloaded again after a relaunch', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.openTab('Articles');
  await expect
    .poll(() => phone.callDevControl('documents', 'getState'))
    .not.toEqual({ textsByUri: {} });
  await phone.relaunchApp();
  const response = phone.page.waitForResponse(server.url + ARTICLES_PATH);

  await phone.openTab('Articles');

  expect((await response).status()).toBe(304);
});
