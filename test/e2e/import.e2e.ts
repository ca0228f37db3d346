import { strToU8, zipSync } from 'fflate';

import { createParent, listServerRecords } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pickFiles } from './support/pick-files';

const BABY_TRACKER_ZIP = zipSync({
  'Mia_formula.csv': strToU8(
    'Baby,Time,Amount (ml),Note\nMia,"1/7/27, 8:05 AM",80,\nMia,"1/7/27, 1:30 PM",95,',
  ),
  'Mia_diaper.csv': strToU8('Baby,Time,Status,Note\nMia,"1/7/27, 9:00 AM",Wet,'),
});

test('import: a Baby Tracker zip reaches Trends and the server', async ({ server, openPhone }) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });

  await phone.tapButton('Import from another app');
  await pickFiles(phone, { 'export.zip': BABY_TRACKER_ZIP });
  await phone.tapButton(/^Jan 7, 2027/);
  await phone.tapButton('Import 3 entries');
  await phone.tapButton('See your trends');
  await phone.tapButton('Daily figures: Bottles');

  await expect(phone.getByRole('listitem').filter({ hasText: 'Yesterday' })).toContainText(
    '175 ml',
  );
  await expect.poll(() => listServerRecords(server, account, 'bottle')).toHaveLength(2);
});
