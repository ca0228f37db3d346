import { expect, test } from 'vitest';

import { isDarkTheme } from './theme-preference';

test.each([
  [3, true],
  [7, false],
  [18, false],
  [19, true],
])('"dark at night" at hour %i is dark: %s', (hour, expected) => {
  expect(isDarkTheme('dark_at_night', false, hour * 60)).toBe(expected);
});

test.each([
  ['system', true],
  ['light', false],
])('"%s" on a dark system is dark: %s', (preference, expected) => {
  expect(isDarkTheme(preference, true, 0)).toBe(expected);
});
