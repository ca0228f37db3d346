import { buildBaby, TEST_REGION } from '@baby-tracker/test/support/build-entries';
import { describe, expect, test } from 'vitest';

import { createFormatter } from '../format';
import { addDays } from '../time';
import { assessGrowthMeasurement, describeGrowthAssessment } from './assessment';
import type { GrowthMeasurement } from './measurements';

const BOY = buildBaby({ sex: 'male', birthWeightKg: 3.5 }).payload;
const PRETERM_BOY = { ...BOY, birthWeightKg: 2, dueDate: addDays(BOY.birthDate, 8 * 7) };

function buildWeight(ageDays: number, value: number): GrowthMeasurement {
  return { indicator: 'weight', date: addDays(BOY.birthDate, ageDays), value };
}

describe('assessGrowthMeasurement', () => {
  test('puts a median weight at the 50th percentile', () => {
    expect(assessGrowthMeasurement(BOY, buildWeight(12 * 7, 6.2))).toEqual({
      kind: 'percentile',
      percentile: expect.closeTo(50, 0),
      isAgeCorrected: false,
    });
  });

  test('puts 4.37 kg at 12 weeks, born 8 weeks early, at the 50th percentile by corrected age', () => {
    expect(assessGrowthMeasurement(PRETERM_BOY, buildWeight(12 * 7, 4.37))).toEqual({
      kind: 'percentile',
      percentile: expect.closeTo(50, 0),
      isAgeCorrected: true,
    });
  });

  test('compares a weight at 13 days with the birth weight', () => {
    expect(assessGrowthMeasurement(BOY, buildWeight(13, 3.29))).toEqual({
      kind: 'birth_weight_change',
      changePercent: expect.closeTo(-6),
    });
  });

  test('compares with the birth weight without a sex', () => {
    const assessment = assessGrowthMeasurement({ ...BOY, sex: null }, buildWeight(3, 3.29));

    expect(assessment.kind).toBe('birth_weight_change');
  });

  test('returns a weight percentile from day 14', () => {
    expect(assessGrowthMeasurement(BOY, buildWeight(14, 3.6)).kind).toBe('percentile');
  });

  test('returns a length percentile from birth', () => {
    const length: GrowthMeasurement = { indicator: 'length', date: BOY.birthDate, value: 50 };

    expect(assessGrowthMeasurement(BOY, length).kind).toBe('percentile');
  });

  test.each([
    [
      'at 3 days without a birth weight',
      { ...BOY, birthWeightKg: null },
      3,
      'missing_birth_weight',
    ],
    ['without a sex', { ...BOY, sex: null }, 30, 'missing_sex'],
    ['before birth', BOY, -1, 'age_out_of_range'],
    ['before the due date of a preterm baby', PRETERM_BOY, 30, 'age_out_of_range'],
    ['after 24 months', BOY, 731, 'age_out_of_range'],
  ])('is unavailable %s', (_description, baby, ageDays, reason) => {
    const assessment = assessGrowthMeasurement(baby, buildWeight(ageDays, 4));

    expect(assessment).toEqual({ kind: 'unavailable', reason });
  });
});

describe('describeGrowthAssessment', () => {
  const formatter = createFormatter(TEST_REGION, 'metric');

  test.each([
    [false, '54th percentile'],
    [true, '54th percentile · corrected age'],
  ])('labels a percentile with isAgeCorrected %s as "%s"', (isAgeCorrected, label) => {
    const assessment = { kind: 'percentile', percentile: 54.2, isAgeCorrected } as const;

    expect(describeGrowthAssessment(assessment, formatter)).toEqual({ shortLabel: '54th', label });
  });

  test.each([
    [-6.06, '6.1% below birth weight', '−6.1%'],
    [2, '2% above birth weight', '+2%'],
    [-0.03, 'At birth weight', 'Birth weight'],
  ])('labels a changePercent of %d as "%s"', (changePercent, label, shortLabel) => {
    const assessment = { kind: 'birth_weight_change', changePercent } as const;

    expect(describeGrowthAssessment(assessment, formatter)).toEqual({ shortLabel, label });
  });

  test('returns null for an unavailable assessment', () => {
    const assessment = { kind: 'unavailable', reason: 'missing_sex' } as const;

    expect(describeGrowthAssessment(assessment, formatter)).toBeNull();
  });
});
