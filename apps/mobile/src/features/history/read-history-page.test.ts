import { ENTRY_TYPES, HOUR_MS } from '@baby-tracker/domain';
import {
  buildDiaper,
  buildGrowth,
  TEST_NOW,
  TEST_REGION,
} from '@baby-tracker/test/support/build-entries';
import { openTestStore } from '@baby-tracker/test/support/sync-device';
import { expect, test } from 'vitest';

import { readHistoryPage } from './read-history-page';

async function readAllPages(contents, timeZone = TEST_REGION.timeZone) {
  const { source, createRecords } = await openTestStore();
  await createRecords(...contents);
  const pages = [];
  for (let lastDate = '2027-01-08'; lastDate !== null; lastDate = pages.at(-1).nextDate) {
    pages.push(await readHistoryPage(source, { types: ENTRY_TYPES, lastDate, timeZone }));
  }
  return pages;
}

const HOURLY_DIAPERS = Array.from({ length: 500 }, (_, index) =>
  buildDiaper({ occurredAt: TEST_NOW - index * HOUR_MS }),
);

test('the pages hold every entry once, newest first', async () => {
  const pages = await readAllPages(HOURLY_DIAPERS);

  expect(pages.flatMap(({ days }) => days.flatMap(({ entries }) => entries))).toMatchObject(
    HOURLY_DIAPERS,
  );
});

test('a page holds a few whole days', async () => {
  const [firstPage] = await readAllPages(HOURLY_DIAPERS);

  expect(firstPage.days.map(({ entries }) => entries.length)).toEqual([15, 24, 24]);
});

test('a weight logged in New York at 20:00 on 5 January keeps that date in Tokyo', async () => {
  const weight = buildGrowth({ date: '2027-01-05', occurredAt: '2027-01-05T20:00:00-05:00' });

  const [page] = await readAllPages([weight], 'Asia/Tokyo');

  expect(page.days).toMatchObject([{ date: '2027-01-05' }]);
});
