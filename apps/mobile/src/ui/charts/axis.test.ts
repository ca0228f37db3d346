import { describe, expect, test } from 'vitest';

import { buildColumnAxis, buildValueAxis, findNearestIndex, getAxisFraction } from './axis';

function listTickValues(values: number[], intervalCount: number) {
  return buildValueAxis(values, intervalCount, String).ticks.map(({ value }) => value);
}

describe('buildValueAxis', () => {
  test('rounds outward to include every value', () => {
    expect(listTickValues([45.6, 63.7], 7)).toEqual([45, 50, 55, 60, 65]);
  });

  test('has no fractional tick for a count of 1', () => {
    expect(listTickValues([0, 1], 4)).toEqual([0, 1]);
  });

  test('has a nonzero length when all values are equal', () => {
    expect(listTickValues([0, 0], 4)).toEqual([0, 1]);
  });
});

test('a column axis centers each index in its column', () => {
  expect(getAxisFraction(buildColumnAxis(4, []), 0)).toBe(0.125);
});

test('getAxisFraction supports a descending axis', () => {
  expect(getAxisFraction({ start: 24, end: 0, ticks: [] }, 6)).toBe(0.75);
});

test('findNearestIndex returns the last index for a target beyond the values', () => {
  expect(findNearestIndex([0.1, 0.4, 0.6], 1.2)).toBe(2);
});
