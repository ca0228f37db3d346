import { buildBaby, buildGrowth } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { listGrowthMeasurements, type GrowthEntry } from './measurements';

const BABY = buildBaby({ birthDate: '2026-11-25' }).payload;

function buildWeightEntry(date: string, weightKg: number | null, createdAt = 0): GrowthEntry {
  return { ...buildGrowth({ date, weightKg }), createdAt };
}

function listWeights(entries: GrowthEntry[], birthWeightKg: number | null = null): number[] {
  return listGrowthMeasurements({ ...BABY, birthWeightKg }, 'weight', entries).map(
    ({ value }) => value,
  );
}

test('measurements are in date order', () => {
  const entries = [buildWeightEntry('2027-01-06', 4.62), buildWeightEntry('2026-12-23', 4.12)];

  expect(listWeights(entries)).toEqual([4.12, 4.62]);
});

test('measurements of one date are in creation order', () => {
  const entries = [buildWeightEntry('2027-01-06', 4.7, 2), buildWeightEntry('2027-01-06', 4.62, 1)];

  expect(listWeights(entries)).toEqual([4.62, 4.7]);
});

test('an entry without the indicator is omitted', () => {
  expect(listWeights([buildWeightEntry('2027-01-06', null)])).toEqual([]);
});

test('an entry dated before birth is omitted', () => {
  expect(listWeights([buildWeightEntry('2026-11-24', 3.3)])).toEqual([]);
});

test('the birth weight is the first weight', () => {
  expect(listWeights([buildWeightEntry('2026-11-28', 3.1)], 3.3)).toEqual([3.3, 3.1]);
});

test('a birth weight that is also an entry is listed once', () => {
  expect(listWeights([buildWeightEntry('2026-11-25', 3.3)], 3.3)).toEqual([3.3]);
});

test.each([
  ['length', 55.4],
  ['head_circumference', 37.4],
] as const)('indicator "%s" lists only its own field', (indicator, value) => {
  const entry = { ...buildGrowth({ heightCm: 55.4, headCm: 37.4 }), createdAt: 0 };

  const measurements = listGrowthMeasurements({ ...BABY, birthWeightKg: 3.3 }, indicator, [entry]);

  expect(measurements).toEqual([{ indicator, date: entry.payload.date, value }]);
});
