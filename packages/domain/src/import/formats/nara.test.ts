import { parseValidFiles } from '@baby-tracker/test/support/import-fixtures';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { getLocalDate } from '../../time';

const START_TIME = Date.parse('2027-01-05T00:10:20+01:00');

/** Like Nara's own files, the file has only the column groups that its row uses. */
function parseRow(type: string, groupCells: Record<string, string>, overrides = {}) {
  const row = {
    Type: type,
    'Profile Name': 'Mia',
    'Start Date/time': '2027-01-05 00:10:20',
    'Start Date/time (Epoch)': START_TIME,
    Note: '',
    'Time Zone': 'Europe/Paris',
    ...Object.fromEntries(
      Object.entries(groupCells).map(([name, cell]) => [`[${type}] ${name}`, cell]),
    ),
    ...overrides,
  };
  return parseValidFiles([{ fileName: 'export.csv', csvText: Papa.unparse([row]) }]);
}

test.each([
  [
    'the end side of a feed',
    'Breastfeed',
    {
      'End Side': 'LEFT.nonTimer',
      'Left Duration (Seconds)': '305',
      'Right Duration (Seconds)': '410',
    },
    { leftSeconds: 305, rightSeconds: 410, lastSide: 'left' },
  ],
  [
    'the only side used as the last side',
    'Breastfeed',
    { 'End Side': 'LEFT', 'Left Duration (Seconds)': '0', 'Right Duration (Seconds)': '410' },
    { lastSide: 'right' },
  ],
  [
    'a bottle of formula',
    'Bottle Feed',
    { Type: 'Formula', 'Formula Volume': '3', 'Formula Volume Unit': 'FLOZ' },
    { amountMl: 88.72, content: 'formula' },
  ],
  [
    'a bottle without a type',
    'Bottle Feed',
    { Volume: '70', 'Volume Unit': 'ML' },
    { amountMl: 70, content: 'other' },
  ],
  [
    'a mixed bottle as one entry',
    'Bottle Feed',
    {
      'Breast Milk Volume': '50',
      'Breast Milk Volume Unit': 'ML',
      'Formula Volume': '25',
      'Formula Volume Unit': 'ML',
    },
    { amountMl: 75, content: 'other', note: 'Breast milk 50 ml · Formula 25 ml' },
  ],
  [
    'a negative pump duration as unknown',
    'Pump',
    { 'Duration (Seconds)': '-600', 'Total Volume': '95', 'Total Volume Unit': 'ML' },
    { endedAt: null, totalMl: 95 },
  ],
  [
    'a pump session without an amount',
    'Pump',
    { 'Duration (Seconds)': '600' },
    { endedAt: START_TIME + 600_000, totalMl: null, volumeMissing: true },
  ],
  [
    'a diaper',
    'Diaper',
    { Type: 'Dirty Wet', 'Dirty Color': 'GREEN', Detail: 'Rash' },
    { kind: 'both', color: 'green', note: 'Rash' },
  ],
  [
    'growth in mixed units',
    'Growth',
    { Weight: '4.125', 'Weight Unit': 'KG', Height: '21', 'Height Unit': 'IN' },
    { weightKg: 4.125, heightCm: 53.34, headCm: null },
  ],
  ['a sleep', 'Sleep', { 'Duration (Seconds)': '2700' }, { durationSeconds: 2700 }],
])('the Nara format reads %s', (_, type, cells, payload) => {
  expect(parseRow(type, cells).entries).toMatchObject([{ payload }]);
});

test('the Nara format splits a combo feed into a breastfeed and a bottle', () => {
  const { entries } = parseRow('Combo Feed', {
    'Left Duration (Seconds)': '300',
    'Formula Volume': '30',
    'Formula Volume Unit': 'ML',
  });

  expect(entries).toMatchObject([{ payload: { leftSeconds: 300 } }, { payload: { amountMl: 30 } }]);
});

test('the Nara format keeps the breastfeed of a combo feed whose bottle has no amount', () => {
  const { entries } = parseRow('Combo Feed', { 'Left Duration (Seconds)': '300', Type: 'Formula' });

  expect(entries).toMatchObject([
    { type: 'feed', payload: { leftSeconds: 300, note: 'With a bottle, amount not recorded' } },
  ]);
});

test('the Nara format keeps the bottle of a combo feed whose sides have no time', () => {
  const cells = { 'Formula Volume': '30', 'Formula Volume Unit': 'ML' };

  const { entries } = parseRow('Combo Feed', cells, { Note: 'Sleepy' });

  expect(entries).toMatchObject([
    {
      type: 'bottle',
      payload: { amountMl: 30, note: 'Sleepy\nWith a breastfeed, time not recorded' },
    },
  ]);
});

test('the Nara format lists a combo feed without a time or an amount as skipped', () => {
  expect(parseRow('Combo Feed', { Type: 'Formula' })).toMatchObject({
    entries: [],
    skippedRows: [{ cause: 'incomplete' }],
  });
});

test('the Nara format splits a medical row into a medicine and a temperature', () => {
  const { entries } = parseRow('Medical', {
    Medication: 'Iron, 1.25 (ML)',
    Temperature: '37.4',
    'Temperature Unit': 'C',
  });

  expect(entries).toMatchObject([
    { payload: { name: 'Iron', dose: '1.25 ml' } },
    { payload: { celsius: 37.4 } },
  ]);
});

test('the Nara format takes the time from the epoch and assumes no zone', () => {
  expect(parseRow('Diaper', { Type: 'Wet' })).toMatchObject({
    entries: [{ occurredAt: START_TIME }],
    assumedTimeZone: null,
  });
});

test.each(['1.7991E+12', '1799100000000'])(
  'the Nara format uses the local time and zone when the epoch was rounded to %s',
  (epoch) => {
    const { entries } = parseRow('Diaper', { Type: 'Wet' }, { 'Start Date/time (Epoch)': epoch });

    expect(entries).toMatchObject([{ occurredAt: START_TIME }]);
  },
);

test('the Nara format keeps growth on its own date in another time zone', () => {
  const { entries } = parseRow('Growth', { Weight: '4', 'Weight Unit': 'KG' });

  expect(entries.map(({ occurredAt }) => getLocalDate(occurredAt, 'America/New_York'))).toEqual([
    '2027-01-05',
  ]);
});

test('the Nara format reads the profile row as a child, not as an entry', () => {
  expect(parseRow('Profile', { 'Birth Date': '2026-11-25', Sex: 'FEMALE' })).toMatchObject({
    entries: [],
    skippedRows: [],
    childProfiles: [{ name: 'Mia', birthDate: '2026-11-25', sex: 'female' }],
  });
});
