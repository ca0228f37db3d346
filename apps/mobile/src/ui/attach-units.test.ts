import { expect, test } from 'vitest';

import { attachUnits } from './attach-units';

test('the space before a unit becomes a no-break space', () => {
  expect(attachUnits('Left 7 min, then 38.0 °C')).toBe('Left 7\u00a0min, then 38.0\u00a0°C');
});

test('a word that only starts like a unit keeps its space', () => {
  expect(attachUnits('2 girls')).toBe('2 girls');
});
