import { buildHuckleberryFile, parseValidFiles } from '@baby-tracker/test/support/import-fixtures';
import { expect, test } from 'vitest';

function parseRow(row: string) {
  return parseValidFiles([buildHuckleberryFile(row)]);
}

test.each([
  [
    'a two-sided feed without a last side',
    'Feed,2027-01-05 08:00,2027-01-05 09:16,01:16,01:05R,Breast,00:11L,',
    { leftSeconds: 660, rightSeconds: 3900, lastSide: null },
  ],
  [
    'a one-sided feed',
    'Feed,2027-01-05 08:00,,00:09,Null r,Breast,00:09L,',
    { leftSeconds: 540, rightSeconds: 0, lastSide: 'left' },
  ],
  [
    'a bottle in ounces',
    'Feed,2027-01-05 08:00,,,Breast Milk,Bottle,2.5oz,',
    { amountMl: 73.93, content: 'breast_milk' },
  ],
  [
    'a mixed bottle',
    'Feed,2027-01-05 08:00,,,Mixed,Bottle,80ml,',
    { content: 'other', note: 'Mixed' },
  ],
  [
    'a single pump amount as the total',
    'Pump,2027-01-05 08:00,,,79.99999999ml,,,',
    { leftMl: null, rightMl: null, totalMl: 80, endedAt: null },
  ],
  [
    'two pump amounts as left and right',
    'Pump,2027-01-05 08:00,2027-01-05 08:20,00:19,30ml,,45ml,',
    { leftMl: 30, rightMl: 45, totalMl: 75, endedAt: Date.parse('2027-01-05T08:20-05:00') },
  ],
  [
    'a diaper with its sizes in the note',
    'Diaper,2027-01-05 08:00,,mustard,,,"Both, poo:large",Leaked',
    { kind: 'both', color: 'yellow', note: 'Leaked\nBoth, poo:large' },
  ],
  [
    'decimal pounds and decimal feet',
    'Growth,2027-01-05 23:30,,,10.5lbs.oz,1.75ft.in,15in,',
    { date: '2027-01-05', weightKg: 4.763, heightCm: 53.34, headCm: 38.1 },
  ],
  [
    'the real length of a sleep across a clock change',
    'Sleep,2026-11-01 00:30,2026-11-01 03:00,,,,,',
    { durationSeconds: 3.5 * 3600 },
  ],
  [
    'a sleep within the repeated hour by its duration',
    'Sleep,2026-11-01 01:50,2026-11-01 01:20,00:30,,,,',
    { durationSeconds: 1800 },
  ],
  [
    'a sleep that ends in the second occurrence of the repeated hour by its duration',
    'Sleep,2026-10-31 23:30,2026-11-01 01:30,03:00,,,,',
    { durationSeconds: 3 * 3600 },
  ],
  [
    'a sleep by its duration when only the assumed zone has a clock change',
    'Sleep,2026-03-07 22:00,2026-03-08 06:00,08:00,,,,',
    { durationSeconds: 8 * 3600 },
  ],
  [
    'a sleep by its end when a spreadsheet has turned its duration into a time of day',
    'Sleep,2027-01-05 08:00,2027-01-05 08:34,12:34:00 AM,,,,',
    { durationSeconds: 34 * 60 },
  ],
  [
    'a medicine',
    'Meds,2027-01-05 08:00,,,2drops,Vitamin D,,',
    { name: 'Vitamin D', dose: '2drops' },
  ],
  ['a temperature in Fahrenheit', 'Temp,2027-01-05 08:00,,,100.4°F,,,', { celsius: 38 }],
  [
    'solids',
    'Solids,2027-01-05 08:00,,,"Pear, oats",Solids,LOVED,',
    { food: 'Pear, oats', note: 'LOVED' },
  ],
])('the Huckleberry format reads %s', (_, row, payload) => {
  expect(parseRow(row).entries).toMatchObject([{ payload }]);
});

test.each([
  ['a potty visit', 'Potty,2027-01-05 08:00,,,,,Pee,', 'unsupported_type', '“Potty”'],
  ['a dry diaper', 'Diaper,2027-01-05 08:00,,,,,Dry,', 'dry_diaper', 'dry'],
  ['a side of 91 minutes', 'Feed,2027-01-05 08:00,,,01:31R,Breast,,', 'over_limit', '90 minutes'],
  [
    'milliliters entered as ounces',
    'Feed,2027-01-05 08:00,,,Formula,Bottle,150oz,',
    'over_limit',
    '500 ml',
  ],
  ['a sleep of two days', 'Sleep,2027-01-05 08:00,2027-01-07 08:00,,,,,', 'over_limit', '24 hours'],
  [
    'an overlong note',
    `Diaper,2027-01-05 08:00,,,,,Pee,${'z'.repeat(2001)}`,
    'over_limit',
    '2000 characters',
  ],
  ['a feed without sides', 'Feed,2027-01-05 08:00,,00:10,,Breast,,', 'incomplete', 'either side'],
  ['an amount without a unit', 'Feed,2027-01-05 08:00,,,Formula,Bottle,4,', 'unreadable', 'unit'],
  ['a negative amount', 'Feed,2027-01-05 08:00,,,Formula,Bottle,-40ml,', 'unreadable', '“-40ml”'],
  [
    'a date that does not exist',
    'Diaper,2027-02-30 08:00,,,,,Pee,',
    'unreadable',
    '“2027-02-30 08:00”',
  ],
  ['a diaper without a time of day', 'Diaper,2027-01-05,,,,,Pee,', 'unreadable', 'date and time'],
])('the Huckleberry format lists %s as skipped', (_, row, cause, reasonPart) => {
  expect(parseRow(row)).toMatchObject({
    entries: [],
    skippedRows: [{ cause, reason: expect.stringContaining(reasonPart) }],
  });
});
