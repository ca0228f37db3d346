import {
  buildBottle,
  buildDiaper,
  buildFeed,
  buildSleep,
  TEST_REGION,
} from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { createFormatter } from '../format';
import type { EntryContent } from '../records';
import { buildDailyRhythm, describeRhythmDay } from './daily-rhythm';

const formatter = createFormatter({ ...TEST_REGION, uses24HourClock: true }, 'metric');

function buildWeek(entries: EntryContent[]) {
  return buildDailyRhythm(entries, { today: '2027-01-08', dayCount: 7 }, TEST_REGION.timeZone);
}

test('a sleep across midnight has a block on both days', () => {
  const week = buildWeek([
    buildSleep({ occurredAt: '2027-01-07T23:00:00-05:00', durationSeconds: 3 * 3600 }),
  ]);

  expect(week.slice(-2).map(({ blocks }) => blocks)).toEqual([
    [{ type: 'sleep', startMinute: 1380, endMinute: 1440 }],
    [{ type: 'sleep', startMinute: 0, endMinute: 120 }],
  ]);
});

test('describeRhythmDay lists the start times of each type in time order', () => {
  const week = buildWeek([
    buildFeed({ occurredAt: '2027-01-08T13:05:00-05:00' }),
    buildBottle({ occurredAt: '2027-01-08T09:00:00-05:00' }),
    buildFeed({ occurredAt: '2027-01-08T06:30:00-05:00' }),
  ]);

  expect(describeRhythmDay(week.at(-1), formatter)).toEqual({
    title: '3 feeds',
    detail: 'Breast at 06:30, 13:05 · Bottle at 09:00',
  });
});

test('a day with only a diaper is not recorded', () => {
  const week = buildWeek([buildDiaper()]);

  expect(describeRhythmDay(week.at(-1), formatter).title).toBe('Not recorded');
});
