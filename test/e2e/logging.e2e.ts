import { DAY_MS, MINUTE_MS } from '@baby-tracker/domain';

import { buildBottle, buildDiaper, buildFeed, TEST_NOW } from '../support/build-entries';
import { createParent, listServerRecords, signIn } from './support/accounts';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new parent adds Mia and sees an empty Today', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();

  await signIn(phone, server, 'parent@example.com');
  await phone.fillField('Name', 'Mia');
  await phone.pickDate('Birth date', '2027-01-06');
  await phone.tapButton('Start logging');

  await expect(phone.getText('No entries yet — tap a button to log the first one.')).toBeVisible();
  await expect(phone.getText('Either side')).toBeVisible();
});

test('acceptance 2: after a feed that ended on the left, the timer suggests Right', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    account: await createParent(server, { contents: [buildFeed({ lastSide: 'left' })] }),
  });

  await phone.tapButton('Breastfeed');

  await expect(phone.getButton('Right, Suggested side')).toBeVisible();
});

test('acceptance 3: 2 minutes left and 3 right make one feed, and Left is next', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });

  await phone.tapButton('Breastfeed');
  await phone.tapButton('Left, Tap to start');
  await phone.advanceClock(2 * MINUTE_MS);
  await phone.tapButton('Right, Tap to switch');
  await phone.getButton('Right, Tap to pause').waitFor();
  await phone.advanceClock(3 * MINUTE_MS);
  await phone.tapButton('Stop and save');

  await expect(phone.getButton('Start: Left')).toBeVisible();
  await phone.openTab('History');
  await expect(phone.getButton(/^Breastfeed · 5 min, Left 2 min, then right 3 min/)).toHaveCount(1);
  await expect
    .poll(() => listServerRecords(server, account, 'feed'))
    .toMatchObject([{ payload: { leftSeconds: 120, rightSeconds: 180 } }]);
});

test('acceptance 4: a 4 oz bottle is stored as 118.29 ml and shown as 4 oz', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });
  await phone.getText('Either side').waitFor();
  await phone.tapButton('Settings');
  await phone.chooseOption(/Imperial/);
  await expect(phone.getByRole('radio', /Imperial/)).toBeChecked();
  await phone.tapButton('Back');

  await phone.tapButton('Bottle');
  await phone.fillField('Amount (oz)', '4');
  await phone.tapButton('Save bottle');

  await expect(phone.getText('Bottle · 4 oz · Breast milk')).toBeVisible();
  await expect
    .poll(() => listServerRecords(server, account, 'bottle'))
    .toMatchObject([{ payload: { amountMl: 118.29 } }]);
});

test('acceptance 8: diapers logged offline appear at once and sync after reconnecting', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server, {
    contents: [buildDiaper({ occurredAt: TEST_NOW - DAY_MS })],
  });
  const phone = await openPhone({ account });
  await phone.tapButton('Diaper');
  await expect(phone.getText('1-day streak')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.chooseOption('Wet');
  for (const kind of ['Dirty', 'Both']) {
    await phone.tapButton('Add another');
    await phone.chooseOption(kind);
  }
  await expect(phone.getText('3 today · 2 wet, 2 dirty')).toBeVisible();
  await expect(phone.getText('2-day streak')).toBeVisible();
  expect(await listServerRecords(server, account, 'diaper')).toHaveLength(1);

  await phone.setAirplaneMode(false);
  await expect.poll(() => listServerRecords(server, account, 'diaper')).toHaveLength(4);
});

test('a second phone receives an entry without a reload', async ({ server, openPhone }) => {
  const account = await createParent(server);
  const [firstPhone, secondPhone] = await Promise.all([openPhone({ account }), openPhone()]);
  await signIn(secondPhone, server, account.email);
  await secondPhone.getText('Either side').waitFor();

  await firstPhone.tapButton('Bottle');
  await firstPhone.tapButton('Save bottle');

  await expect(secondPhone.getText('Bottle · 60 ml · Breast milk')).toBeVisible();
});

test('an entry logged offline survives the app being killed', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.tapButton('Bottle');
  await phone.setAirplaneMode(true);
  await phone.tapButton('Save bottle');
  await phone.getText('Bottle saved').waitFor();

  await phone.relaunchApp();

  await expect(phone.getText('Bottle · 60 ml · Breast milk')).toBeVisible();
});

test('swiping a History row deletes its entry after a confirmation', async ({
  server,
  openPhone,
}) => {
  const account = await createParent(server, { contents: [buildBottle()] });
  const phone = await openPhone({ account });
  await phone.openTab('History');

  await phone.dragBy(phone.getButton(/^Bottle · 90 ml/), { x: -160, y: 0 });
  await phone.tapButton('Delete');
  await phone.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect.poll(() => listServerRecords(server, account, 'bottle')).toEqual([]);
});

test('a sheet closes when it is dragged down', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.tapButton('Bottle');

  await phone.dragBy(phone.getByRole('heading', 'Bottle'), { x: 0, y: 200 });

  await expect(phone.getButton('Save bottle')).toBeHidden();
});

test('an error stays in view in the space that a keyboard leaves', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.tapButton('Bottle');
  await phone.fillField('Amount (ml)', '600');
  await phone.fillField('Add a note', 'Kept');
  await phone.page.setViewportSize({ width: 320, height: 320 });

  await phone.tapButton('Save bottle');

  await expect(phone.getText('Enter an amount up to 500 ml')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('textbox', 'Add a note')).toHaveValue('Kept');
});

test('the diaper buttons keep their position after a save on a small phone', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.tapButton('Diaper');
  const wetButton = phone.getByRole('radio', 'Wet');
  await wetButton.hover();
  const expectedBox = await wetButton.boundingBox();

  await wetButton.click();
  await phone.getText('1-day streak').waitFor();

  await expect.poll(() => wetButton.boundingBox()).toEqual(expectedBox);
});
