import { describe, expect, test } from 'vitest';

import { calculateGrowthZScore } from '..';
import { SEXES } from '../records';
import { GROWTH_INDICATORS } from './indicators';
import { calculateValueAtZScore, getLmsParameters } from './z-score';

const NEWBORN_BOY_WEIGHT = { sex: 'male', ageDays: 0, indicator: 'weight' } as const;

// The expected values are the -2 SD, median and +2 SD columns of WHO's tables, printed to 0.1.
test.each([
  ['male', 'weight', 42, [3.8, 4.9, 6.3]],
  ['female', 'weight', 365, [7, 8.9, 11.5]],
  ['male', 'length', 487, [75, 80.2, 85.4]],
  ['female', 'length', 0, [45.4, 49.1, 52.9]],
  ['male', 'head_circumference', 91, [38.1, 40.5, 42.9]],
  ['female', 'head_circumference', 730, [44.4, 47.2, 50]],
] as const)('the %s %s standard at day %i matches WHO', (sex, indicator, ageDays, expected) => {
  const parameters = getLmsParameters({ sex, indicator, ageDays });

  const values = [-2, 0, 2].map(
    (zScore) => parameters && calculateValueAtZScore(parameters, zScore),
  );

  expect(values).toEqual(expected.map((value) => expect.closeTo(value, 1)));
});

describe('calculateGrowthZScore', () => {
  test('returns 0 for the median', () => {
    expect(calculateGrowthZScore({ ...NEWBORN_BOY_WEIGHT, measurementValue: 3.3464 })).toBe(0);
  });

  test('interpolates between two weeks', () => {
    const [medianAtWeek4, medianAtWeek5] = [4.3671, 4.659];
    const measurementValue = medianAtWeek4 + (3 / 7) * (medianAtWeek5 - medianAtWeek4);

    const zScore = calculateGrowthZScore({ ...NEWBORN_BOY_WEIGHT, ageDays: 31, measurementValue });

    expect(zScore).toBeCloseTo(0, 6);
  });

  test.each([-1, 1])('extends weight linearly beyond 3 SD with sign %i', (sign) => {
    const parameters = [0.3487, 3.3464, 0.14602] as const;
    const weightAt2Sd = calculateValueAtZScore(parameters, 2 * sign);
    const weightAt3Sd = calculateValueAtZScore(parameters, 3 * sign);
    const measurementValue = weightAt3Sd + (weightAt3Sd - weightAt2Sd);

    const zScore = calculateGrowthZScore({ ...NEWBORN_BOY_WEIGHT, measurementValue });

    expect(zScore).toBeCloseTo(4 * sign, 6);
  });

  describe.each(SEXES)('for sex %s', (sex) => {
    test.each(GROWTH_INDICATORS)('inverts the +2 SD %s on every day to 730', (indicator) => {
      const zScores = Array.from({ length: 731 }, (_, ageDays) => {
        const parameters = getLmsParameters({ sex, indicator, ageDays });
        const measurementValue = parameters === null ? NaN : calculateValueAtZScore(parameters, 2);
        return calculateGrowthZScore({ sex, indicator, ageDays, measurementValue });
      });

      expect(zScores).toEqual(Array(731).fill(expect.closeTo(2, 6)));
    });
  });

  test.each([-1, 731, NaN])('returns null for ageDays %d', (ageDays) => {
    expect(
      calculateGrowthZScore({ ...NEWBORN_BOY_WEIGHT, ageDays, measurementValue: 4 }),
    ).toBeNull();
  });

  test.each([0, -3, NaN, Infinity])('returns null for measurementValue %d', (measurementValue) => {
    expect(calculateGrowthZScore({ ...NEWBORN_BOY_WEIGHT, measurementValue })).toBeNull();
  });
});
