import {
  buildBottle,
  buildDiaper,
  buildFeed,
  buildGrowth,
  buildMedicine,
  buildNote,
  buildPumpSession,
  buildSleep,
  buildSolids,
  buildTemperature,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import type { EntryContent } from '../records';
import { MINUTE_MS } from '../time';
import { convertToMetric } from '../units';
import { buildEntriesCsv, type EntriesCsvOptions } from './entries-csv';

const OPTIONS: EntriesCsvOptions = {
  babyName: 'Mia',
  units: 'metric',
  timeZone: 'America/New_York',
};

function exportRows(entries: EntryContent[], overrides: Partial<EntriesCsvOptions> = {}) {
  const csvText = buildEntriesCsv(entries, { ...OPTIONS, ...overrides });
  return Papa.parse<Record<string, string>>(csvText, { header: true }).data;
}

test.each([
  {
    entry: buildFeed({ leftSeconds: 750 }),
    expected: {
      Type: 'Breastfeed',
      'Duration (min)': '20.5',
      'Left duration (min)': '12.5',
      'Right duration (min)': '8',
      'Last side': 'Right',
    },
  },
  {
    entry: buildBottle(),
    expected: { Type: 'Bottle', Details: 'Breast milk', 'Amount (ml)': '90' },
  },
  {
    entry: buildPumpSession({ endedAt: TEST_NOW + 15 * MINUTE_MS, leftMl: 70, rightMl: 50 }),
    expected: {
      Type: 'Pump',
      'Duration (min)': '15',
      'Amount (ml)': '120',
      'Left amount (ml)': '70',
      'Right amount (ml)': '50',
    },
  },
  {
    entry: buildDiaper({ kind: 'both', color: 'green' }),
    expected: { Type: 'Diaper', Details: 'Wet and dirty', 'Stool color': 'green' },
  },
  {
    entry: buildGrowth({ heightCm: 55.5 }),
    expected: { Type: 'Growth', 'Weight (kg)': '4.62', 'Height (cm)': '55.5', 'Head (cm)': '' },
  },
  { entry: buildSleep(), expected: { Type: 'Sleep', 'Duration (min)': '48' } },
  { entry: buildMedicine(), expected: { Type: 'Medicine', Details: 'Vitamin D', Dose: '1 drop' } },
  { entry: buildTemperature(), expected: { Type: 'Temperature', 'Temperature (°C)': '37' } },
  { entry: buildSolids(), expected: { Type: 'Solids', Details: 'Banana' } },
  { entry: buildNote(), expected: { Type: 'Note', Note: 'First smile' } },
])('buildEntriesCsv writes a $entry.type as one row', ({ entry, expected }) => {
  expect(exportRows([entry])).toMatchObject([expected]);
});

test('buildEntriesCsv names the baby in every row except a pump session', () => {
  const rows = exportRows([buildBottle(), buildPumpSession()]);

  expect(rows.map((row) => row.Baby)).toEqual(['Mia', '']);
});

test('buildEntriesCsv tells a repeated hour apart by its offset', () => {
  const rows = exportRows([
    buildDiaper({ occurredAt: '2026-11-01T05:30:00Z' }),
    buildDiaper({ occurredAt: '2026-11-01T06:30:00Z' }),
  ]);

  expect(rows.map((row) => row.Time)).toEqual([
    '2026-11-01 01:30:00-04:00',
    '2026-11-01 01:30:00-05:00',
  ]);
});

test('buildEntriesCsv writes an offset that is not a whole hour', () => {
  const rows = exportRows([buildDiaper()], { timeZone: 'Asia/Kathmandu' });

  expect(rows).toMatchObject([{ Time: '2027-01-09 01:26:00+05:45' }]);
});

test('buildEntriesCsv dates a growth entry by payload.date', () => {
  expect(exportRows([buildGrowth({ date: '2027-01-02' })])).toMatchObject([{ Time: '2027-01-02' }]);
});

test('buildEntriesCsv writes an amount that was entered in ounces as it was entered', () => {
  const bottle = buildBottle({ amountMl: convertToMetric(2.25, 'oz') });

  expect(exportRows([bottle], { units: 'imperial' })).toMatchObject([{ 'Amount (oz)': '2.25' }]);
});

test('buildEntriesCsv adds the decimals that a metric amount needs in ounces', () => {
  const rows = exportRows([buildBottle({ amountMl: 90 })], { units: 'imperial' });

  expect(rows).toMatchObject([{ 'Amount (oz)': '3.0433' }]);
});

test('buildEntriesCsv starts with a byte order mark', () => {
  expect(buildEntriesCsv([], OPTIONS)).toMatch(/^\uFEFFBaby,Time,Type,/);
});

test('buildEntriesCsv keeps accents, emoji, commas, quotes and line breaks', () => {
  const note = 'Très calme 🍼, said "ah"\nthen slept';

  expect(exportRows([buildNote({ note })])).toMatchObject([{ Note: note }]);
});

test.each(['=1+1', '+5 ml later', '- fussy\n- gassy', '@home'])(
  'buildEntriesCsv escapes the formula-like note %j',
  (note) => {
    expect(exportRows([buildNote({ note })])).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('buildEntriesCsv quotes a cell that holds a semicolon', () => {
  expect(buildEntriesCsv([buildNote({ note: 'calm;=1+1' })], OPTIONS)).toContain(',"calm;=1+1"');
});
