import { expect, test } from 'vitest';

import {
  addDays,
  countDaysBetween,
  countMonthsBetween,
  getTrailingDateRange,
  isLocalDate,
  listDates,
} from './local-date';

test('isLocalDate accepts a leap day', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});

test.each([
  '2027-02-29',
  '2027-13-01',
  '2027-1-8',
  '2027-01',
  '+010000-01',
  '2027-01-08T00:00',
  '',
])('isLocalDate rejects "%s"', (text) => {
  expect(isLocalDate(text)).toBe(false);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('addDays moves %s by %i to %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2026-03-07', '2026-03-09', 2],
  ['2027-01-01', '2026-12-31', -1],
])('countDaysBetween %s and %s is %i', (startDate, endDate, expected) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expected);
});

test.each([
  ['2026-11-25', '2027-01-24', 1],
  ['2026-11-25', '2027-01-25', 2],
  ['2027-01-31', '2027-02-28', 0],
])('countMonthsBetween %s and %s is %i', (startDate, endDate, expected) => {
  expect(countMonthsBetween(startDate, endDate)).toBe(expected);
});

test('the last 3 days are today and the two days before', () => {
  const dates = listDates(getTrailingDateRange('2027-01-01', 3));

  expect(dates).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
});

test('listDates is empty when lastDate is before firstDate', () => {
  expect(listDates({ firstDate: '2027-01-08', lastDate: '2027-01-01' })).toEqual([]);
});
