import { TEST_REGION } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { createFormatter } from '../format';
import { describeGrowthChange } from './growth-change';
import type { GrowthIndicator } from './indicators';

const METRIC = createFormatter(TEST_REGION, 'metric');
const IMPERIAL = createFormatter(TEST_REGION, 'imperial');

function buildMeasurements(indicator: GrowthIndicator, valuesByDate: Record<string, number>) {
  return Object.entries(valuesByDate).map(([date, value]) => ({ indicator, date, value }));
}

test.each([
  ['Up 250 g a week since Dec 23', METRIC],
  ['Up 8.8 oz a week since Dec 23', IMPERIAL],
])('a gain of 500 g in two weeks is "%s"', (expected, formatter) => {
  const weights = buildMeasurements('weight', {
    '2026-11-25': 3.3,
    '2026-12-23': 4.12,
    '2027-01-06': 4.62,
  });

  expect(describeGrowthChange(weights, formatter)).toBe(expected);
});

test('a change over less than a week is not extrapolated', () => {
  const weights = buildMeasurements('weight', { '2026-11-25': 3.3, '2026-11-28': 3.1 });

  expect(describeGrowthChange(weights, METRIC)).toBe('Down 200 g since Nov 25');
});

test.each([
  ['Up 2.5 cm since Dec 23', METRIC],
  ['Up 1 in since Dec 23', IMPERIAL],
])('a change of length is a total: "%s"', (expected, formatter) => {
  const lengths = buildMeasurements('length', { '2026-12-23': 53.34, '2027-01-06': 55.88 });

  expect(describeGrowthChange(lengths, formatter)).toBe(expected);
});

test('a change that rounds to 0 has no direction', () => {
  const weights = buildMeasurements('weight', { '2027-01-05': 4.621, '2027-01-06': 4.62 });

  expect(describeGrowthChange(weights, IMPERIAL)).toBe('No change since Jan 5');
});

test('a date a year or more earlier includes its year', () => {
  const lengths = buildMeasurements('length', { '2026-01-06': 50, '2027-01-06': 75 });

  expect(describeGrowthChange(lengths, METRIC)).toBe('Up 25 cm since Jan 6, 2026');
});

test('two measurements of one date have no change', () => {
  const weights = [4.62, 4.7].flatMap((value) =>
    buildMeasurements('weight', { '2027-01-06': value }),
  );

  expect(describeGrowthChange(weights, METRIC)).toBeNull();
});

test('an empty list has no change', () => {
  expect(describeGrowthChange([], METRIC)).toBeNull();
});
