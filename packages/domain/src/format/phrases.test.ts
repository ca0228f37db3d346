import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '../time';
import {
  formatAge,
  formatCompactDuration,
  formatCount,
  formatDuration,
  formatOrdinal,
  formatStopwatch,
  formatTimeSince,
  joinDetails,
} from './phrases';

test.each([
  [0, '0 feeds'],
  [1, '1 feed'],
  [6, '6 feeds'],
])('formatCount formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'feed')).toBe(expected);
});

test('formatCount uses an irregular plural', () => {
  expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
});

test('joinDetails omits absent parts', () => {
  expect(joinDetails(['4 wet', false, null, '', undefined, '2 dirty'])).toBe('4 wet · 2 dirty');
});

test.each(['1st', '2nd', '3rd', '11th', '12th', '13th', '21st', '50th', '54th', '112th'])(
  'formatOrdinal formats %s',
  (expected) => {
    expect(formatOrdinal(Number.parseInt(expected, 10))).toBe(expected);
  },
);

test.each([
  [0, '0m'],
  [1080, '18m'],
  [5640, '1h 34m'],
  [7190, '2h'],
])('formatCompactDuration formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatCompactDuration(seconds)).toBe(expected);
});

test.each([
  [59, '59 sec'],
  [60, '1 min'],
  [3569, '59 min'],
  [3570, '1h'],
])('formatDuration formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [3599, '59:59'],
  [3723, '1:02:03'],
])('formatStopwatch formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatStopwatch(seconds)).toBe(expected);
});

test.each([
  [-4, 'Just now'],
  [0.9, 'Just now'],
  [102, '1h 42m ago'],
  [1439.9, '23h 59m ago'],
  [1440, '1 day ago'],
])('formatTimeSince formats %d elapsed minutes as "%s"', (minutes, expected) => {
  expect(formatTimeSince(TEST_NOW - minutes * MINUTE_MS, TEST_NOW)).toBe(expected);
});

test.each([
  ['2026-11-25', 'Born today'],
  ['2026-11-26', '1 day old'],
  ['2026-12-08', '13 days old'],
  ['2026-12-09', '2 weeks old'],
  ['2027-01-08', '6 weeks, 2 days'],
  ['2027-03-25', '4 months old'],
  ['2028-11-25', '2 years old'],
  ['2028-12-25', '2 years, 1 month'],
])('formatAge on %s is "%s" for a birth on 2026-11-25', (date, expected) => {
  expect(formatAge('2026-11-25', date)).toBe(expected);
});
