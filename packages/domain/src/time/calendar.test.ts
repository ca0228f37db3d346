import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  getDayRange,
  getLocalDate,
  getMinuteOfDay,
  getTimeRange,
  getZonedTime,
  groupByLocalDate,
} from './calendar';
import { HOUR_MS } from './durations';

const FIRST_0106_IN_CHICAGO = Date.parse('2026-11-01T01:06-05:00');
const SECOND_0106_IN_CHICAGO = Date.parse('2026-11-01T01:06-06:00');

describe('getLocalDate', () => {
  test.each([
    ['2027-01-08T09:00-08:00', 'America/Los_Angeles', '2027-01-08'],
    ['2027-01-08T18:00-08:00', 'America/Los_Angeles', '2027-01-08'],
    ['2027-01-08T23:59:59.999-05:00', 'America/New_York', '2027-01-08'],
    ['2027-01-09T00:00-05:00', 'America/New_York', '2027-01-09'],
    ['2027-01-01T00:00+14:00', 'Pacific/Kiritimati', '2027-01-01'],
    ['2026-04-04T23:30-04:00', 'America/Santiago', '2026-04-04'],
  ])('dates %s in %s as %s', (time, timeZone, expected) => {
    expect(getLocalDate(Date.parse(time), timeZone)).toBe(expected);
  });
});

describe('getMinuteOfDay', () => {
  test('follows the wall clock after a skipped hour', () => {
    expect(getMinuteOfDay(Date.parse('2026-03-08T03:00-04:00'), 'America/New_York')).toBe(180);
  });

  test('is equal for both occurrences of a repeated time', () => {
    const times = [FIRST_0106_IN_CHICAGO, SECOND_0106_IN_CHICAGO];

    expect(times.map((time) => getMinuteOfDay(time, 'America/Chicago'))).toEqual([66, 66]);
  });
});

describe('getZonedTime', () => {
  test('applies an offset that is not a whole hour', () => {
    expect(getZonedTime('2027-01-08', 600, 'Asia/Kathmandu')).toBe(Date.parse('2027-01-08T04:15Z'));
  });

  test.each([
    ['America/New_York', '2026-03-08', '03:15-04:00'],
    ['Europe/Berlin', '2026-03-29', '03:15+02:00'],
    ['Australia/Lord_Howe', '2026-10-04', '02:45+11:00'],
  ])('moves the skipped 02:15 in %s forward', (timeZone, date, expectedTime) => {
    expect(getZonedTime(date, 135, timeZone)).toBe(Date.parse(`${date}T${expectedTime}`));
  });

  test('resolves a repeated time to its first occurrence', () => {
    expect(getZonedTime('2026-11-01', 66, 'America/Chicago')).toBe(FIRST_0106_IN_CHICAGO);
  });

  test.each([
    ['2026-03-08', '-05:00'],
    ['2026-11-01', '-06:00'],
  ])('uses the new offset after the transition on %s', (date, offset) => {
    expect(getZonedTime(date, 180, 'America/Chicago')).toBe(Date.parse(`${date}T03:00${offset}`));
  });
});

describe('getDayRange', () => {
  test.each([
    ['2027-01-08', 'America/New_York', 24],
    ['2026-03-08', 'America/New_York', 23],
    ['2026-11-01', 'America/Chicago', 25],
    ['2026-10-04', 'Australia/Lord_Howe', 23.5],
    ['2026-04-04', 'America/Santiago', 25],
    ['2011-12-30', 'Pacific/Apia', 0],
  ])('%s in %s lasts %d hours', (date, timeZone, expectedHours) => {
    const { startTime, endTime } = getDayRange(date, timeZone);

    expect((endTime - startTime) / HOUR_MS).toBe(expectedHours);
  });

  test.each([
    ['America/Santiago', '2024-09-08', '-03:00'],
    ['America/Havana', '2024-03-10', '-04:00'],
    ['Africa/Cairo', '2024-04-26', '+03:00'],
  ])('starts at 01:00 when %s skips midnight', (timeZone, date, offset) => {
    expect(getDayRange(date, timeZone).startTime).toBe(Date.parse(`${date}T01:00${offset}`));
  });

  test('starts at the first occurrence of a repeated midnight', () => {
    const { startTime } = getDayRange('2024-11-03', 'America/Havana');

    expect(startTime).toBe(Date.parse('2024-11-03T00:00-04:00'));
  });

  test.each(['America/Chicago', 'America/Santiago', 'Asia/Beirut', 'Pacific/Chatham'])(
    'contains every time that has its date in %s',
    (timeZone) => {
      const times = fc.integer({ min: Date.UTC(2024, 0, 1), max: Date.UTC(2028, 0, 1) });
      const property = fc.property(times, (time) => {
        const { startTime, endTime } = getDayRange(getLocalDate(time, timeZone), timeZone);

        expect(time).toBeGreaterThanOrEqual(startTime);
        expect(time).toBeLessThan(endTime);
      });

      fc.assert(property, { seed: 1, numRuns: 1000 });
    },
  );
});

test('getTimeRange ends at the midnight after lastDate', () => {
  const dateRange = { firstDate: '2026-03-07', lastDate: '2026-03-09' };

  expect(getTimeRange(dateRange, 'America/New_York')).toEqual({
    startTime: Date.parse('2026-03-07T00:00-05:00'),
    endTime: Date.parse('2026-03-10T00:00-04:00'),
  });
});

describe('groupByLocalDate', () => {
  test('keeps both occurrences of a repeated time in one day', () => {
    const items = [{ occurredAt: FIRST_0106_IN_CHICAGO }, { occurredAt: SECOND_0106_IN_CHICAGO }];

    expect([...groupByLocalDate(items, 'America/Chicago')]).toEqual([['2026-11-01', items]]);
  });

  test('splits at local midnight in input order', () => {
    const afterMidnight = { occurredAt: Date.parse('2027-01-08T00:00-08:00') };
    const beforeMidnight = { occurredAt: Date.parse('2027-01-07T23:59-08:00') };

    const groups = groupByLocalDate([afterMidnight, beforeMidnight], 'America/Los_Angeles');

    expect([...groups]).toEqual([
      ['2027-01-08', [afterMidnight]],
      ['2027-01-07', [beforeMidnight]],
    ]);
  });
});
