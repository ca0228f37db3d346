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
import { buildImportFile, parseValidFiles } from '@baby-tracker/test/support/import-fixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildEntriesCsv } from '../../export';
import { ENTRY_TYPES, filterByType, type EntryContent } from '../../records';
import { UNIT_SYSTEMS, type UnitSystem } from '../../units';

function exportAndImport(entries: EntryContent[], units: UnitSystem = 'metric') {
  const csvText = buildEntriesCsv(entries, { babyName: 'Mia', units, timeZone: 'Asia/Kolkata' });
  return parseValidFiles([{ fileName: 'export.csv', csvText }]).entries;
}

const ENTRIES = [
  buildFeed({ source: 'manual' }),
  buildFeed({ source: 'manual', lastSide: null }),
  buildBottle(),
  buildPumpSession({ endedAt: TEST_NOW + 905_000, leftMl: 0, rightMl: 120 }),
  buildPumpSession({ totalMl: null, volumeMissing: true }),
  buildDiaper({ kind: 'both', color: 'pale' }),
  buildGrowth({ occurredAt: '2027-01-08T12:00-05:00', headCm: 37.5 }),
  buildSleep(),
  buildMedicine(),
  buildTemperature(),
  buildSolids(),
  buildNote(),
];

test.each(ENTRY_TYPES)('our CSV round-trips a %s', (type) => {
  const entries = filterByType(ENTRIES, type);

  expect(exportAndImport(entries)).toMatchObject(entries);
});

function createDecimalArbitrary(min: number, max: number, scale: number) {
  return fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
}

const measuredEntryArbitrary = fc.oneof(
  createDecimalArbitrary(1, 500, 100).map((amountMl) => buildBottle({ amountMl })),
  createDecimalArbitrary(1, 30, 1000).map((weightKg) => buildGrowth({ weightKg })),
  createDecimalArbitrary(20, 130, 100).map((heightCm) => buildGrowth({ heightCm })),
  createDecimalArbitrary(30, 45, 100).map((celsius) => buildTemperature({ celsius })),
  fc.nat(86_400).map((durationSeconds) => buildSleep({ durationSeconds })),
);

test.each(UNIT_SYSTEMS)('our CSV round-trips every stored value in %s units', (units) => {
  fc.assert(
    fc.property(fc.array(measuredEntryArbitrary, { minLength: 50 }), (entries) => {
      expect(exportAndImport(entries, units)).toMatchObject(
        entries.map(({ payload }) => ({ payload })),
      );
    }),
  );
});

test.each(['=SUM(A1)', "'=quoted", "'tis fine", '- one\n- two', 'Zoë 🍼, "yes"; no'])(
  'our CSV round-trips the note %j',
  (note) => {
    expect(exportAndImport([buildNote({ note })])).toMatchObject([{ payload: { note } }]);
  },
);

test.each([
  ['blank', ''],
  ['not their sum', '100'],
])('our CSV takes a pump total from the sides when "Amount" is %s', (_, amountText) => {
  const file = buildImportFile([
    'Baby,Time,Type,Details,Amount (ml),Left amount (ml),Right amount (ml)',
    `,2027-01-08 08:00,Pump,,${amountText},60,70`,
  ]);

  expect(parseValidFiles([file]).entries).toMatchObject([
    { payload: { totalMl: 130, volumeMissing: false } },
  ]);
});
