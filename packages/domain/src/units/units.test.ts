import { expect, test } from 'vitest';

import { convertToMetric, getDisplayValue, splitPoundsAndOunces } from './units';

test.each([
  [4, 'oz', 118.29],
  [7.5, 'lb', 3.402],
  [20, 'in', 50.8],
  [100.4, '°F', 38],
  [60.126, 'ml', 60.13],
] as const)('convertToMetric stores %d %s as %d', (value, unit, expected) => {
  expect(convertToMetric(value, unit)).toBe(expected);
});

test.each([
  [118.29, 'oz', 4],
  [118.29, 'ml', 118],
  [120, 'oz', 4.1],
  [66.54, 'oz', 2.25],
  [1.5, 'ml', 1.5],
  [37, '°F', 98.6],
] as const)('getDisplayValue shows the stored %d in %s as %d', (metricValue, unit, expected) => {
  expect(getDisplayValue(metricValue, unit)).toBe(expected);
});

test.each(['oz', 'in', 'lb', '°F'] as const)(
  'every tenth up to 120 %s is shown as entered',
  (unit) => {
    const values = Array.from({ length: 1200 }, (_, index) => (index + 1) / 10);

    const displayValues = values.map((value) =>
      getDisplayValue(convertToMetric(value, unit), unit),
    );

    expect(displayValues).toEqual(values);
  },
);

test('splitPoundsAndOunces splits 3.402 kg into 7 lb 8 oz', () => {
  expect(splitPoundsAndOunces(3.402)).toEqual({ pounds: 7, ounces: 8 });
});

test('splitPoundsAndOunces carries 16 rounded ounces into a pound', () => {
  expect(splitPoundsAndOunces(3.628)).toEqual({ pounds: 8, ounces: 0 });
});
