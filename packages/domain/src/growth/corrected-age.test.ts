import { buildBaby } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { getAgeCorrectionDays } from './corrected-age';

test.each([
  ['at 32 weeks', 56, '2027-02-26'],
  ['at 36 weeks and 6 days', 22, '2027-01-23'],
  ['at 37 weeks', 0, '2027-01-22'],
  ['after the due date', 0, '2026-12-22'],
  ['without a due date', 0, null],
])('a birth %s has an age correction of %i days', (_description, expected, dueDate) => {
  const baby = buildBaby({ birthDate: '2027-01-01', dueDate }).payload;

  expect(getAgeCorrectionDays(baby)).toBe(expected);
});
