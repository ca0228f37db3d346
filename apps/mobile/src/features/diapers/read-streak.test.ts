import { DAY_MS } from '@baby-tracker/domain';
import { buildDiaper, TEST_NOW, TEST_REGION } from '@baby-tracker/test/support/build-entries';
import { openTestStore } from '@baby-tracker/test/support/sync-device';
import { expect, test } from 'vitest';

import { readStreak } from './read-streak';

async function readStreakOf(daysAgo) {
  const { source, createRecords } = await openTestStore();
  await createRecords(
    ...daysAgo.map((dayCount) => buildDiaper({ occurredAt: TEST_NOW - dayCount * DAY_MS })),
  );
  return readStreak(source, TEST_NOW, TEST_REGION.timeZone);
}

test('the streak counts days, not diapers', async () => {
  expect(await readStreakOf([0, 0, 1])).toBe(2);
});

test('the streak holds through yesterday while today has no diaper', async () => {
  expect(await readStreakOf([1, 2, 3])).toBe(3);
});

test('a day without a diaper ends the streak', async () => {
  expect(await readStreakOf([0, 2, 3])).toBe(1);
});

test('a streak that ended before yesterday is 0', async () => {
  expect(await readStreakOf([2, 3])).toBe(0);
});

test('a streak of three years is counted across pages and clock changes', async () => {
  expect(
    await readStreakOf(Array.from({ length: 3 * 1095 }, (_, index) => Math.floor(index / 3))),
  ).toBe(1095);
});
