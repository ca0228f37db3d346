import { getTrailingDateRange, listDates } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { addTwin, createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { pickFiles } from '../e2e/support/pick-files';
import { buildHuckleberryFile } from '../support/import-fixtures';

const { csvText: HUCKLEBERRY_CSV } = buildHuckleberryFile(
  'Bath,2027-01-05 18:00,,,,,,',
  'Feed,2027-01-05 19:00,,,Formula,Bottle,900ml,',
  'Diaper,2027-01-05 20:00,,,,,Dry,',
  ...listDates(getTrailingDateRange('2027-01-07', 40)).flatMap((date) => [
    ...['03', '06', '09', '12', '15'].flatMap((hour) => [
      `Feed,${date} ${hour}:00,,00:20,00:08R,Breast,00:12L,`,
      `Diaper,${date} ${hour}:30,,,,,Pee,`,
    ]),
    `Feed,${date} 21:00,,,Formula,Bottle,90ml,`,
    `Pump,${date} 10:00,,,60ml,,55ml,`,
    `Sleep,${date} 13:00,${date} 14:30,01:30,,,,`,
  ]),
);

let account;
let phone;

test.beforeEach(async ({ server, openPhone }) => {
  account = await createParent(server);
  phone = await openPhone({ account });
  await phone.tapButton('Import from another app');
});

test('import', async () => {
  await captureScreen(phone, 'import', 'start');

  await pickFiles(phone, { 'huckleberry.csv': HUCKLEBERRY_CSV });
  await phone.getButton('Import 520 entries').waitFor();
  await captureScreen(phone, 'import', 'preview');

  await phone.tapButton(/^3 rows skipped/);
  await captureScreen(phone, 'import', 'skipped-rows');

  await phone.tapButton('Back');
  await phone.setDevState('phone', { diskFault: 'full' });
  await phone.tapButton('Import 520 entries');
  await phone.getText(/^Nothing was imported/).waitFor();
  await captureScreen(phone, 'import', 'write-failed');
});

test('after an import', async () => {
  await pickFiles(phone, { 'huckleberry.csv': HUCKLEBERRY_CSV });
  await phone.tapButton('Import 520 entries');
  await phone.getText('Your history is here').waitFor();
  await captureScreen(phone, 'import', 'done');

  await phone.tapButton('Undo import');
  await captureScreen(phone, 'import', 'undo');

  await phone.relaunchApp('/import');
  await phone.getText('Last import').waitFor();
  await captureScreen(phone, 'import', 'last-import');

  await pickFiles(phone, { 'huckleberry.csv': HUCKLEBERRY_CSV });
  await captureScreen(phone, 'import', 'already-here', phone.getText('520 entries already here'));
});

test('import questions', async () => {
  await pickFiles(phone, { 'groceries.csv': 'Item,Price\nMilk,2' });
  await phone.getText('We couldn’t import that').waitFor();
  await captureScreen(phone, 'import', 'refused');

  await pickFiles(phone, { 'Leo_diaper.csv': 'Baby,Time,Status,Note\nLeo,"1/7/27, 9:00 AM",Wet,' });
  await phone.getText('Which day is this?').waitFor();
  await captureScreen(phone, 'import', 'date-order');

  await phone.tapButton(/^Jan 7, 2027/);
  await phone.tapButton('Import 1 entry');
  await captureScreen(phone, 'import', 'new-baby', phone.getText('Choose the birth date'));
});

test('import for twins', async ({ server }) => {
  await addTwin(server, account);
  await phone.relaunchApp('/share');
  await phone.getByRole('radio', 'Leo').waitFor();
  await phone.relaunchApp('/import');
  await pickFiles(phone, { 'huckleberry.csv': HUCKLEBERRY_CSV });
  await phone.getButton('Choose a baby first').waitFor();
  await captureScreen(phone, 'import', 'choose-baby');
});

test('import progress', async () => {
  // Each step waits for a timeout of 0. Dropping one after the bar has moved stops the import there.
  await phone.page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => {
      if (delayMs !== 0 || !document.querySelector('[aria-valuenow]:not([aria-valuenow="0"])')) {
        return setTimeout(callback, delayMs);
      }
      window.setTimeout = setTimeout;
      return 0;
    };
  });
  await pickFiles(phone, {
    'first.csv': HUCKLEBERRY_CSV,
    'second.csv': HUCKLEBERRY_CSV,
    'third.csv': HUCKLEBERRY_CSV,
  });
  await captureScreen(
    phone,
    'import',
    'progress',
    phone.getByRole('progressbar', 'Reading your export'),
  );
});
