import { expect, test } from 'vitest';

import { getElapsedSeconds } from './durations';

test('getElapsedSeconds counts completed seconds', () => {
  expect(getElapsedSeconds(1000, 3999)).toBe(2);
});

test('getElapsedSeconds returns 0 when endTime is before startTime', () => {
  expect(getElapsedSeconds(5000, 1000)).toBe(0);
});
