import {
  buildImportFile,
  IMPORT_OPTIONS,
  parseValidFiles,
} from '@baby-tracker/test/support/import-fixtures';
import { expect, test } from 'vitest';

import { parseImportFiles } from '../parse-import-files';

function parseRow(fileName: string, titles: string, cells: string) {
  const lines = [`Baby,Time,${titles},Note`, `Mia,"1/15/27, 8:05 AM",${cells}`];
  return parseValidFiles([buildImportFile(lines, fileName)]);
}

const NURSING_TITLES = 'Start Side,Left duration (min),Right Duration (min),Total (min)';

test.each([
  [
    'the last side as the opposite of the start side',
    'Mia_nursing.csv',
    NURSING_TITLES,
    'Left,7,12,0',
    { leftSeconds: 420, rightSeconds: 720, lastSide: 'right' },
  ],
  [
    'a feed without a start side',
    'Mia_nursing.csv',
    NURSING_TITLES,
    ',7,12,19',
    { lastSide: null },
  ],
  [
    'formula with the unit in the header',
    'Mia_formula (2).csv',
    'Amount (oz.)',
    '2',
    { amountMl: 59.15, content: 'formula' },
  ],
  [
    'breast milk with the unit in the cell',
    'Mia_pumped.csv',
    'Amount',
    '45 ml',
    { amountMl: 45, content: 'breast_milk' },
  ],
  [
    'milliliters with three decimals',
    'Mia_expressed.csv',
    'Amount (ml)',
    '118.294',
    { amountMl: 118.29 },
  ],
  ['a mixed diaper', 'Mia_diaper.csv', 'Status', 'Mixed', { kind: 'both' }],
  [
    'pounds and ounces',
    'Mia_growth.csv',
    'Length,Weight,Head Size',
    '20.5 inches,7 lbs. 4 oz.,0 inches',
    { weightKg: 3.289, heightCm: 52.07, headCm: null },
  ],
  [
    'a decimal comma before three digits of a weight',
    'Mia_growth.csv',
    'Length (cm),Weight (kg),Head Size (cm)',
    ',"4,125",',
    { weightKg: 4.125 },
  ],
  [
    'a dose whose unit column has no title',
    'Mia_medication.csv',
    'Medication name,Amount,',
    'Iron,1.5,ml',
    { name: 'Iron', dose: '1.5 ml' },
  ],
  ['a temperature', 'Mia_temperature.csv', 'Temperature (°C)', '37.9', { celsius: 37.9 }],
])('the Baby Tracker format reads %s', (_, fileName, titles, cells, payload) => {
  expect(parseRow(fileName, titles, cells).entries).toMatchObject([{ childName: 'Mia', payload }]);
});

test.each(['"1,010"', '1.010', '1 010', '1010 min'])(
  'the Baby Tracker format reads %s as 1010 minutes',
  (cell) => {
    const { entries } = parseRow('Mia_sleep.csv', 'Duration(minutes)', cell);

    expect(entries).toMatchObject([{ payload: { durationSeconds: 60_600 } }]);
  },
);

test.each([
  [
    'an activity, which is not a sleep',
    'Mia_other_activity.csv',
    'Other activity,Duration (min)',
    'Bath,10',
    'unsupported_type',
  ],
  [
    'a supplement, which is not a bottle',
    'Mia_supplement.csv',
    'Supplement,Amount,',
    'Iron,2,ml',
    'unsupported_type',
  ],
  ['a bottle whose file name lacks the content', 'bottles.csv', 'Amount (ml)', '60', 'incomplete'],
  ['a sleep without an end', 'Mia_sleep.csv', 'Duration (min)', '0', 'incomplete'],
  [
    'a bottle of over a thousand milliliters',
    'Mia_formula.csv',
    'Amount (ml)',
    '"1,200"',
    'over_limit',
  ],
])('the Baby Tracker format skips %s', (_, fileName, titles, cells, cause) => {
  expect(parseRow(fileName, titles, cells)).toMatchObject({
    entries: [],
    skippedRows: [{ fileName, cause }],
  });
});

test('the Baby Tracker format reads the pump file, which names no child', () => {
  const file = buildImportFile(
    [
      'Time,Left duration (min),Right duration (min),Total Duration (min),Left amount (ml),Right amount (ml),Total amount (ml),Note',
      '"2027/1/15, 08:05",10,8,18,40,35,75',
    ],
    'pump.csv',
  );

  expect(parseValidFiles([file]).entries).toMatchObject([
    {
      childName: null,
      payload: {
        leftMl: 40,
        rightMl: 35,
        totalMl: 75,
        endedAt: Date.parse('2027-01-15T08:23-05:00'),
      },
    },
  ]);
});

test('the Baby Tracker format reads sides of 0 beside a total as an unsplit volume', () => {
  const file = buildImportFile(
    ['Time,Left amount (ml),Right amount (ml),Total amount (ml)', '1/15/27 08:05,0,0,75'],
    'pump.csv',
  );

  expect(parseValidFiles([file]).entries).toMatchObject([
    { payload: { leftMl: null, rightMl: null, totalMl: 75 } },
  ]);
});

test('the Baby Tracker format reads the single amount of a 2017 pump file as the total', () => {
  const file = buildImportFile(['Time,Amount,Note', '"1/15/27, 8:05 AM",90 ml'], 'pump.csv');

  expect(parseValidFiles([file]).entries).toMatchObject([
    { type: 'pump_session', payload: { totalMl: 90 } },
  ]);
});

test('the Baby Tracker format reads a formula file without its "Baby" column as bottles', () => {
  const file = buildImportFile(['Time,Amount (ml),Note', '1/15/27 08:05,90'], 'Mia_formula.csv');

  expect(parseValidFiles([file]).entries).toMatchObject([
    { type: 'bottle', payload: { amountMl: 90, content: 'formula' } },
  ]);
});

test('a file with "Time", "Amount", "Note" and a column of its own is not a pump file', () => {
  const file = buildImportFile(['Time,Activity,Amount (ml),Note', '1/15/27 08:05,Bottle,90']);

  expect(parseImportFiles([file], IMPORT_OPTIONS)).toMatchObject({ cause: 'unknown_format' });
});
