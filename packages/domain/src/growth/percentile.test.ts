import { expect, test } from 'vitest';

import { calculatePercentile, formatPercentile } from './percentile';

test.each([
  [-40, 0],
  [-3, 0.135],
  [-1.880794, 3],
  [0, 50],
  [1, 84.1345],
  [1.959964, 97.5],
  [40, 100],
])('calculatePercentile converts z-score %d to %d', (zScore, expected) => {
  expect(calculatePercentile(zScore)).toBeCloseTo(expected, 3);
});

test.each([
  [0.2, 'Below 1st'],
  [1, '1st'],
  [53.6, '54th'],
  [99, '99th'],
  [99.7, 'Above 99th'],
])('formatPercentile formats %d as "%s"', (percentile, expected) => {
  expect(formatPercentile(percentile)).toBe(expected);
});
