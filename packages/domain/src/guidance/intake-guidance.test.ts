import { expect, test } from 'vitest';

import { addDays } from '../time';
import { getIntakeGuidance } from './intake-guidance';

const BIRTH_DATE = '2027-01-01';

function getGuidanceForDay(dayOfLife: number) {
  return getIntakeGuidance(BIRTH_DATE, addDays(BIRTH_DATE, dayOfLife - 1));
}

test.each([
  [1, 1, 1],
  [2, 2, 3],
  [3, 5, 3],
  [4, 6, 3],
  [42, 6, 3],
])('day %i has at least %i wet and %i dirty diapers', (dayOfLife, minWetCount, minDirtyCount) => {
  expect(getGuidanceForDay(dayOfLife)).toMatchObject({ dayOfLife, minWetCount, minDirtyCount });
});

test('the usual number of feeds is 8 to 12', () => {
  expect(getGuidanceForDay(10)?.usualFeedCount).toEqual({ min: 8, max: 12 });
});

test('there is no guidance after six weeks', () => {
  expect(getGuidanceForDay(43)).toBeNull();
});

test('a date before the birth date is day 1', () => {
  expect(getIntakeGuidance(BIRTH_DATE, '2026-12-31')?.dayOfLife).toBe(1);
});

test('the guidance names its source', () => {
  expect(getGuidanceForDay(1)?.source.publisher).toBe('CDC');
});

test('the note on day 4 says that guides differ', () => {
  expect(getGuidanceForDay(4)?.note).toContain('some guides expect fewer');
});

test('the note on day 5 says to call about lower counts', () => {
  expect(getGuidanceForDay(5)?.note).toMatch(/fewer than this.*call the doctor/);
});
