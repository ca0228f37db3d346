import { readFile } from 'node:fs/promises';

import { DAY_MS } from '@baby-tracker/domain';

import { buildBottle, buildDiaper, buildFeed, TEST_NOW } from '../support/build-entries';
import { createParent } from './support/accounts';
import { expect, test } from './support/fixtures';
import { parseCsvRows } from '../support/parse-csv-rows';

/** Wide enough for the dev panel, which shows the composed mail beside the app. */
const PANEL_OPTIONS = {
  devState: { settings: { showsPanel: true } },
  contextOptions: { viewport: { width: 1000, height: 900 } },
};

async function downloadCsvRows(phone) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(/^Download .*\.csv$/),
  ]);
  return parseCsvRows(await readFile(await download.path(), 'utf8'));
}

test('acceptance 11: the CSV of 3 days of bottles has only those rows', async ({
  server,
  openPhone,
}) => {
  const contents = [0, 1, 2, 3, 4, 5, 6].flatMap((daysAgo) => {
    const occurredAt = TEST_NOW - daysAgo * DAY_MS;
    return [
      buildBottle({ occurredAt, amountMl: 100 + daysAgo }),
      buildFeed({ occurredAt }),
      buildDiaper({ occurredAt }),
    ];
  });
  const phone = await openPhone({
    ...PANEL_OPTIONS,
    account: await createParent(server, { contents }),
  });

  await phone.tapButton('Share');
  await phone.chooseOption('3 days');
  await phone.getByRole('checkbox', 'Feeds 3').click();
  await phone.getByRole('checkbox', 'Diapers 3').click();
  await phone.tapButton('Write e-mail');

  await expect(phone.getText('Mail composer')).toBeVisible();
  expect(await downloadCsvRows(phone)).toMatchObject([
    { Type: 'Bottle', Time: '2027-01-06 14:41:00-05:00', 'Amount (ml)': '102' },
    { Type: 'Bottle', Time: '2027-01-07 14:41:00-05:00', 'Amount (ml)': '101' },
    { Type: 'Bottle', Time: '2027-01-08 14:41:00-05:00', 'Amount (ml)': '100' },
  ]);
});

test('Today, Trends, the CSV and the summary agree on a 25-hour day', async ({
  server,
  openPhone,
}) => {
  // New York's clocks went back at 2:00 on 1 November 2026, so 1:30 occurred twice.
  const times = [
    '2026-10-31T23:50-04:00',
    '2026-11-01T00:10-04:00',
    '2026-11-01T01:30-04:00',
    '2026-11-01T01:30-05:00',
    '2026-11-01T23:30-05:00',
  ];
  const account = await createParent(server, {
    baby: { birthDate: '2026-08-01' },
    contents: times.map((occurredAt) => buildFeed({ occurredAt })),
  });
  const phone = await openPhone({
    ...PANEL_OPTIONS,
    account,
    devState: {
      ...PANEL_OPTIONS.devState,
      phone: { frozenTime: Date.parse('2026-11-01T23:55-05:00') },
    },
  });

  await expect(phone.getText('4 feeds · 1h 20m nursing')).toBeVisible();

  await phone.openTab('Trends');
  await phone.tapButton('Daily figures: Nursing');
  await expect(phone.getByRole('listitem').filter({ hasText: 'Today' })).toContainText('1h 20m');

  await phone.openTab('Today');
  await phone.tapButton('Share');
  await phone.tapButton('Write e-mail');
  await expect(
    phone.getText(/Nov 1, 2026 \(so far\)\sFeeding: breastfeeds 4, nursing 80 min/),
  ).toBeVisible();
  const rows = (await downloadCsvRows(phone)).filter(({ Time }) => Time.startsWith('2026-11-01'));
  expect(rows.map((row) => row['Duration (min)'])).toEqual(['20', '20', '20', '20']);
});
