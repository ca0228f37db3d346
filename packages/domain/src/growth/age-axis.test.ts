import { expect, test } from 'vitest';

import { buildAgeAxis } from './age-axis';

test.each([
  [0, 'Birth, 1 wk, 2 wk, 3 wk, 4 wk'],
  [42, 'Birth, 4 wk, 8 wk, 12 wk'],
  [92, 'Birth, 2 mo, 4 mo, 6 mo'],
  [365, 'Birth, 3 mo, 6 mo, 9 mo, 12 mo'],
  [730, 'Birth, 6 mo, 12 mo, 18 mo, 24 mo'],
  [900, 'Birth, 1 yr, 2 yr, 3 yr'],
  [2000, 'Birth, 2 yr, 4 yr, 6 yr'],
])('the axis for an age of %i days has the ticks %s', (ageDays, expected) => {
  const labels = buildAgeAxis(ageDays).ticks.map(({ label }) => label);

  expect(labels.join(', ')).toBe(expected);
});

test('the axis includes the latest age on every day of six years', () => {
  const ages = Array.from({ length: 6 * 366 }, (_, ageDays) => ageDays);

  expect(ages.filter((ageDays) => buildAgeAxis(ageDays).maxAgeDays < ageDays)).toEqual([]);
});
