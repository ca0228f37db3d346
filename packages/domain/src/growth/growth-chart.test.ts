import { buildBaby, buildGrowth } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { addDays } from '../time';
import { buildGrowthChart } from './growth-chart';

const GIRL = buildBaby({ sex: 'female' }).payload;
const IMPERIAL_GIRL = { ...GIRL, units: 'imperial' } as const;
const PRETERM_GIRL = { ...GIRL, dueDate: addDays(GIRL.birthDate, 56) };

function buildEntryAtAge(ageDays: number, weightKg = 4.62) {
  return { ...buildGrowth({ date: addDays(GIRL.birthDate, ageDays), weightKg }), createdAt: 0 };
}

test('two entries are two points in date order', () => {
  const entries = [buildEntryAtAge(42, 4.62), buildEntryAtAge(28, 4.12)];

  const { points } = buildGrowthChart(GIRL, 'weight', entries);

  expect(points).toMatchObject([
    { ageDays: 28, chartValue: 4.12 },
    { ageDays: 42, chartValue: 4.62 },
  ]);
});

test('each point has the assessment for its age', () => {
  const baby = { ...GIRL, birthWeightKg: 3.3 };

  const { points } = buildGrowthChart(baby, 'weight', [buildEntryAtAge(42)]);

  expect(points.map(({ assessment }) => assessment.kind)).toEqual([
    'birth_weight_change',
    'percentile',
  ]);
});

test('an imperial weight chart plots its points in pounds', () => {
  const chart = buildGrowthChart(IMPERIAL_GIRL, 'weight', [buildEntryAtAge(7, 3.402)]);

  expect(chart).toMatchObject({ unit: 'lb', points: [{ chartValue: expect.closeTo(7.5) }] });
});

test('an imperial weight chart plots its bands in pounds', () => {
  expect(buildGrowthChart(IMPERIAL_GIRL, 'weight', []).bands[0]?.p50).toBeCloseTo(7.13);
});

test.each([3, 15, 50, 85, 97] as const)(
  'a weight on band p%i has that percentile',
  (percentile) => {
    const bandPoint = buildGrowthChart(GIRL, 'weight', []).bands.find(
      ({ ageDays }) => ageDays === 28,
    );
    const entry = buildEntryAtAge(28, bandPoint?.[`p${percentile}`]);

    const { points } = buildGrowthChart(GIRL, 'weight', [entry]);

    expect(points[0]?.assessment).toMatchObject({ percentile: expect.closeTo(percentile, 3) });
  },
);

test.each([
  ['span the age axis', GIRL, 42, [0, 91]],
  ['end at 24 months', GIRL, 900, [0, 730]],
  ['start at the due date of a preterm baby', PRETERM_GIRL, 84, [56, 91]],
  ['end at 24 months of corrected age', PRETERM_GIRL, 900, [56, 786]],
])('the bands %s', (_description, baby, ageDays, expectedAgeRange) => {
  const { bands } = buildGrowthChart(baby, 'weight', [buildEntryAtAge(ageDays)]);

  expect([bands[0]?.ageDays, bands.at(-1)?.ageDays]).toEqual(expectedAgeRange);
});

test.each([
  ['Shaded: WHO growth standard for girls', GIRL],
  ['Shaded: WHO growth standard for girls, by corrected age', PRETERM_GIRL],
])('the bands have the caption "%s"', (expected, baby) => {
  expect(buildGrowthChart(baby, 'weight', [buildEntryAtAge(84)]).bandCaption).toBe(expected);
});

test.each([
  ['without a sex', { ...GIRL, sex: null }],
  ['whose axis ends before the due date', PRETERM_GIRL],
])('a chart %s has points but no bands', (_description, baby) => {
  const chart = buildGrowthChart(baby, 'weight', [buildEntryAtAge(20)]);

  expect(chart).toMatchObject({ points: [{ ageDays: 20 }], bands: [], bandCaption: null });
});
