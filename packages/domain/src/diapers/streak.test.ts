import { expect, test } from 'vitest';

import { countStreakDays } from './streak';

const TODAY_NUMBER = 10;

test.each([
  ['counts consecutive days through today', [8, 9, 10], 3],
  ['counts through yesterday while today has no diaper', [8, 9], 2],
  ['stops at a day without a diaper', [7, 9, 10], 2],
  ['is 0 when neither today nor yesterday has a diaper', [7, 8], 0],
])('countStreakDays %s', (_description, dayNumbers, expected) => {
  expect(countStreakDays(new Set(dayNumbers), TODAY_NUMBER)).toBe(expected);
});
