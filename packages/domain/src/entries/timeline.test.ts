import { buildDiaper, buildFeed, buildSleep } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { buildTimelineBlocks } from './timeline';

const nightSleep = buildSleep({ occurredAt: '2027-01-07T23:00-05:00', durationSeconds: 3 * 3600 });

function listMinuteRanges(entry, date) {
  return buildTimelineBlocks([entry], date, 'America/New_York').map((block) => [
    block.startMinute,
    block.endMinute,
  ]);
}

test('a feed spans the time of both sides', () => {
  const feed = buildFeed({
    occurredAt: '2027-01-08T01:00-05:00',
    leftSeconds: 720,
    rightSeconds: 480,
  });

  expect(listMinuteRanges(feed, '2027-01-08')).toEqual([[60, 80]]);
});

test.each([
  ['2027-01-07', []],
  ['2027-01-08', [[0, 0]]],
])('a diaper at the midnight that starts 8 January has on %s the ranges %j', (date, expected) => {
  expect(listMinuteRanges(buildDiaper({ occurredAt: '2027-01-08T00:00-05:00' }), date)).toEqual(
    expected,
  );
});

test.each([
  ['2027-01-07', [[1380, 1440]]],
  ['2027-01-08', [[0, 120]]],
  ['2027-01-09', []],
])('a sleep across midnight is clipped on %s to %j', (date, expected) => {
  expect(listMinuteRanges(nightSleep, date)).toEqual(expected);
});

test('a sleep that ends at midnight has no block on the next day', () => {
  const sleep = buildSleep({ occurredAt: nightSleep.occurredAt, durationSeconds: 3600 });

  expect(listMinuteRanges(sleep, '2027-01-08')).toEqual([]);
});

test('a block follows the wall clock when clocks go forward', () => {
  const sleep = buildSleep({ occurredAt: '2026-03-08T01:30-05:00', durationSeconds: 3600 });

  expect(listMinuteRanges(sleep, '2026-03-08')).toEqual([[90, 210]]);
});

test('a block never ends before its start when clocks go back', () => {
  const sleep = buildSleep({ occurredAt: '2026-11-01T01:50-04:00', durationSeconds: 1200 });

  expect(listMinuteRanges(sleep, '2026-11-01')).toEqual([[110, 110]]);
});
