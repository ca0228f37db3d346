import {
  buildHuckleberryFile,
  IMPORT_OPTIONS,
  parseValidFiles,
} from '@baby-tracker/test/support/import-fixtures';
import { expect, test } from 'vitest';

import { parseImportFiles } from './parse-import-files';

function buildDiaperFile(...startTexts: string[]) {
  return buildHuckleberryFile(...startTexts.map((startText) => `Diaper,"${startText}",,,,,Pee,`));
}

test.each([
  '2027-01-15 14:05',
  '2027-01-15T14:05:00',
  '2027-01-15T19:05:00.000Z',
  '2027/1/15, 14:05',
  '1/15/27 2:05 PM',
  '15/1/27 2:05\u202Fpm',
  '15.01.2027 14:05',
  '15-Jan-27 14:05',
  'Friday, January 15th, 2027 at 2:05 p.m.',
  '46402.5868055556',
])('parseImportFiles reads the time %j', (startText) => {
  const { entries } = parseValidFiles([buildDiaperFile(startText)]);

  expect(entries).toMatchObject([{ occurredAt: Date.parse('2027-01-15T14:05-05:00') }]);
});

test('parseImportFiles reads 12 AM as midnight', () => {
  const { entries } = parseValidFiles([buildDiaperFile('1/15/27 12:10 AM')]);

  expect(entries).toMatchObject([{ occurredAt: Date.parse('2027-01-15T00:10-05:00') }]);
});

const AMBIGUOUS_TIME = '3/2/27, 08:00';
const DAY_FIRST_TIME = Date.parse('2027-02-03T08:00-05:00');

test('parseImportFiles asks for the date order when every date is ambiguous', () => {
  expect(parseImportFiles([buildDiaperFile(AMBIGUOUS_TIME)], IMPORT_OPTIONS)).toEqual({
    status: 'needs_date_order',
    dateText: '3/2/27',
    datesByOrder: { day_first: '2027-02-03', month_first: '2027-03-02' },
  });
});

test('parseImportFiles does not ask about a date that is the same in both orders', () => {
  expect(parseImportFiles([buildDiaperFile('2/2/27 08:00')], IMPORT_OPTIONS).status).toBe(
    'success',
  );
});

test('parseImportFiles applies dateOrder to an ambiguous file', () => {
  const { entries } = parseValidFiles([buildDiaperFile(AMBIGUOUS_TIME)], {
    dateOrder: 'day_first',
  });

  expect(entries[0]?.occurredAt).toBe(DAY_FIRST_TIME);
});

test('parseImportFiles prefers the order that the file proves to dateOrder', () => {
  const file = buildDiaperFile(AMBIGUOUS_TIME, '13/2/27 08:00');

  expect(parseValidFiles([file], { dateOrder: 'month_first' }).entries[0]?.occurredAt).toBe(
    DAY_FIRST_TIME,
  );
});

test('parseImportFiles takes the date order from another file of the same app', () => {
  const files = [buildDiaperFile(AMBIGUOUS_TIME), buildDiaperFile('13/2/27 08:00')];

  expect(parseValidFiles(files).entries[0]?.occurredAt).toBe(DAY_FIRST_TIME);
});

test('parseImportFiles refuses an ambiguous date among dates of both orders', () => {
  const file = buildDiaperFile(AMBIGUOUS_TIME, '13/2/27 08:00', '2/14/27 08:00');

  expect(parseImportFiles([file], IMPORT_OPTIONS)).toEqual({
    status: 'refused',
    cause: 'mixed_date_order',
    message: expect.stringContaining('line 4'),
  });
});

const NOW = Date.parse('2027-01-15T09:00-05:00');

test.each(['Diaper,2027-01-15 09:06,,,,,Pee,', 'Growth,2027-01-16 00:00,,,4kg,,,'])(
  'parseImportFiles lists the row %j, which is after options.now, as skipped',
  (row) => {
    expect(parseValidFiles([buildHuckleberryFile(row)], { now: NOW })).toMatchObject({
      entries: [],
      skippedRows: [{ cause: 'over_limit', reason: 'This entry is dated in the future.' }],
    });
  },
);

test.each([
  ['a time 5 minutes after options.now', 'Diaper,2027-01-15 09:05,,,,,Pee,'],
  ['growth on the date of options.now', 'Growth,2027-01-15 00:00,,,4kg,,,'],
])('parseImportFiles accepts %s', (_, row) => {
  expect(parseValidFiles([buildHuckleberryFile(row)], { now: NOW }).entries).toHaveLength(1);
});
