import { TEST_NOW, TEST_REGION } from '@baby-tracker/test/support/build-entries';
import { describe, expect, test } from 'vitest';

import { createFormatter } from './formatter';

const METRIC = createFormatter(TEST_REGION, 'metric');
const IMPERIAL = createFormatter(TEST_REGION, 'imperial');
const CLOCK_24_HOUR = createFormatter({ ...TEST_REGION, uses24HourClock: true }, 'metric');
const GERMAN = createFormatter({ ...TEST_REGION, locale: 'de-DE' }, 'metric');

/** ICU versions differ in the kind of space before "AM" and "PM". */
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

describe('times', () => {
  test.each([
    ['00:59-05:00', '12:59 AM'],
    ['01:06-05:00', '1:06 AM CDT'],
    ['01:06-06:00', '1:06 AM CST'],
    ['02:00-06:00', '2:00 AM'],
  ])('on the night that clocks go back in Chicago, %s is %s', (clockTime, expected) => {
    const { formatTime } = createFormatter(
      { ...TEST_REGION, timeZone: 'America/Chicago' },
      'metric',
    );

    expect(normalizeSpaces(formatTime(Date.parse(`2026-11-01T${clockTime}`)))).toBe(expected);
  });

  test.each([
    ['15:05', '3:05 PM'],
    ['00:05', '12:05 AM'],
  ])('the 12-hour clock shows %s as %s', (clockTime, expected) => {
    const time = Date.parse(`2027-01-08T${clockTime}-05:00`);

    expect(normalizeSpaces(METRIC.formatTime(time))).toBe(expected);
  });

  test.each(['15:05', '00:05'])('an English phone on the 24-hour clock shows %s', (clockTime) => {
    expect(CLOCK_24_HOUR.formatTime(Date.parse(`2027-01-08T${clockTime}-05:00`))).toBe(clockTime);
  });

  test.each([
    ['6 PM', METRIC],
    ['18:00', CLOCK_24_HOUR],
  ])('formatHour follows the clock setting: %s', (expected, formatter) => {
    expect(normalizeSpaces(formatter.formatHour(18))).toBe(expected);
  });

  test.each([
    ['2027-01-08T00:05-05:00', '00:05'],
    ['2027-01-07T23:55-05:00', 'Yesterday, 23:55'],
    ['2027-01-06T15:05-05:00', 'Jan 6, 15:05'],
  ])('formatRelativeTime shows %s as "%s"', (time, expected) => {
    expect(CLOCK_24_HOUR.formatRelativeTime(Date.parse(time), TEST_NOW)).toBe(expected);
  });
});

describe('dates', () => {
  test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
    'a date does not shift in %s',
    (timeZone) => {
      const formatter = createFormatter({ ...TEST_REGION, timeZone }, 'metric');

      expect(formatter.formatDate('2027-01-05')).toBe('Jan 5, 2027');
    },
  );

  test('a date follows the locale', () => {
    expect(GERMAN.formatMonthDay('2027-05-06')).toBe('6. Mai');
  });

  test('formatWeekday abbreviates the weekday', () => {
    expect(METRIC.formatWeekday('2027-01-06')).toBe('Wed');
  });

  test.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-06', 'Wed, Jan 6'],
    ['2026-12-30', 'Dec 30, 2026'],
  ])('formatRelativeDate shows %s as "%s"', (date, expected) => {
    expect(METRIC.formatRelativeDate(date, '2027-01-08')).toBe(expected);
  });
});

describe('quantities', () => {
  test.each([
    ['formatVolume', 118.29, '118 ml', '4 oz'],
    ['formatWeight', 3.402, '3.402 kg', '7 lb 8 oz'],
    ['formatLength', 50.8, '50.8 cm', '20 in'],
    ['formatTemperature', 38, '38 °C', '100.4 °F'],
  ] as const)('%s shows %d as %s or %s', (method, metricValue, metricText, imperialText) => {
    expect(METRIC[method](metricValue)).toBe(metricText);
    expect(IMPERIAL[method](metricValue)).toBe(imperialText);
  });

  test('a number follows the locale', () => {
    expect(GERMAN.formatWeight(3.45)).toBe('3,45 kg');
  });

  test('decimalSeparator follows the locale', () => {
    expect([METRIC.decimalSeparator, GERMAN.decimalSeparator]).toEqual(['.', ',']);
  });
});
