import { readFile } from 'node:fs/promises';

import { DAY_MS, MINUTE_MS, sumBy } from '@baby-tracker/domain';

import {
  buildBottle,
  buildDiaper,
  buildFeed,
  buildPumpSession,
  TEST_NOW,
} from '../support/build-entries';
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

function sumColumn(rows, typeLabel, header) {
  return sumBy(
    rows.filter(({ Type }) => Type === typeLabel),
    (row) => Number(row[header]),
  );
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
  // The first feed and pump session end on that day, but belong to the day before.
  const startTimes = [
    '2026-10-31T23:50-04:00',
    '2026-11-01T00:20-04:00',
    '2026-11-01T01:30-04:00',
    '2026-11-01T01:30-05:00',
    '2026-11-01T23:30-05:00',
  ].map((text) => Date.parse(text));
  const account = await createParent(server, {
    baby: { birthDate: '2026-08-01' },
    contents: startTimes.flatMap((occurredAt) => [
      buildFeed({ occurredAt, leftSeconds: 720, rightSeconds: 480 }),
      buildBottle({ occurredAt, amountMl: 90 }),
      buildPumpSession({ occurredAt, endedAt: occurredAt + 25 * MINUTE_MS, totalMl: 120 }),
      buildDiaper({ occurredAt, kind: 'both' }),
    ]),
  });
  const phone = await openPhone({
    ...PANEL_OPTIONS,
    account,
    devState: {
      ...PANEL_OPTIONS.devState,
      phone: { frozenTime: Date.parse('2026-11-01T23:55-05:00') },
    },
  });

  await expect(phone.getText('8 feeds · 1h 20m nursing')).toBeVisible();
  await expect(phone.getText('4 wet · 4 dirty')).toBeVisible();

  await phone.openTab('Trends');
  const todayRows = phone.getByRole('listitem').filter({ hasText: 'Today' });
  const expectedFigures = {
    Feeds: '8 feeds',
    Nursing: '1h 20m',
    Bottles: '360 ml',
    Pumping: '480 ml',
    Diapers: '4 diapers',
  };
  for (const [cardLabel, expectedFigure] of Object.entries(expectedFigures)) {
    await phone.tapButton(`Daily figures: ${cardLabel}`);
    await expect(todayRows.filter({ hasText: expectedFigure })).toHaveCount(1);
  }

  await phone.openTab('Today');
  await phone.tapButton('Share');
  await phone.tapButton('Write e-mail');
  await expect(phone.getText(/Nov 1, 2026 \(so far\)/)).toContainText(
    `Nov 1, 2026 (so far)
    Feeding: feeds 8, breastfeeds 4, nursing 80 min, bottles 4, bottled breast milk 360 ml
    Diapers: wet 4, dirty 4
    Pumping: pumped 480 ml`,
  );

  const rows = (await downloadCsvRows(phone)).filter(({ Time }) => Time.startsWith('2026-11-01'));
  expect({
    nursingMinutes: sumColumn(rows, 'Breastfeed', 'Duration (min)'),
    bottleMl: sumColumn(rows, 'Bottle', 'Amount (ml)'),
    pumpedMl: sumColumn(rows, 'Pump', 'Amount (ml)'),
    diaperCount: rows.filter(({ Type }) => Type === 'Diaper').length,
  }).toEqual({ nursingMinutes: 80, bottleMl: 360, pumpedMl: 480, diaperCount: 4 });
});
