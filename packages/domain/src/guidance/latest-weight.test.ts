import { buildBaby, buildGrowth, TEST_REGION } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { createFormatter } from '../format';
import { describeLatestWeight } from './latest-weight';

const formatter = createFormatter(TEST_REGION, 'metric');
const baby = buildBaby({ birthDate: '2026-12-10', birthWeightKg: 3.4 }).payload;
const babyWithoutBirthWeight = { ...baby, birthWeightKg: null };

test('the latest weight is compared with the birth weight, also after the second week', () => {
  const entries = [
    buildGrowth({ date: '2027-01-07', weightKg: 4.08 }),
    buildGrowth({ date: '2026-12-13', weightKg: 3.2 }),
  ];

  expect(describeLatestWeight(baby, entries, formatter)).toEqual({
    changeLabel: '20% above birth weight',
    weightLabel: '4.08 kg on Jan 7',
  });
});

test('a later measurement without a weight does not hide the latest weight', () => {
  const entries = [
    buildGrowth({ date: '2027-01-07', weightKg: null, heightCm: 54 }),
    buildGrowth({ date: '2026-12-13', weightKg: 3.23 }),
  ];

  expect(describeLatestWeight(baby, entries, formatter).changeLabel).toBe('5% below birth weight');
});

test('the birth weight is not compared with itself', () => {
  expect(describeLatestWeight(baby, [], formatter)).toEqual({
    changeLabel: 'Weight not recorded since birth',
    weightLabel: expect.stringMatching(/^3\.40? kg at birth$/),
  });
});

test('a weight without a birth weight names the missing value', () => {
  const { changeLabel } = describeLatestWeight(babyWithoutBirthWeight, [buildGrowth()], formatter);

  expect(changeLabel).toBe('Birth weight not recorded');
});

test('a baby without any weight has no weight label', () => {
  expect(describeLatestWeight(babyWithoutBirthWeight, [], formatter)).toEqual({
    changeLabel: 'Weight not recorded',
    weightLabel: null,
  });
});
