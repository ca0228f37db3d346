import { buildFeed } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { describeFeedSides, getNextSide } from './sides';

test.each([
  ['left', 'right'],
  ['right', 'left'],
  [null, null],
] as const)('getNextSide after %s is %s', (lastSide, expected) => {
  expect(getNextSide(lastSide)).toBe(expected);
});

test('getNextSide repeats lastSide when suggestsLastSide is true', () => {
  expect(getNextSide('left', true)).toBe('left');
});

test.each([
  ['Left 12 min, then right 8 min', 720, 480, 'right'],
  ['Right 8 min, then left 12 min', 720, 480, 'left'],
  ['Left 12 min and right 8 min', 720, 480, null],
  ['Left 12 min', 720, 0, 'right'],
  ['Right 8 min', 0, 480, null],
  ['Right 0 sec', 0, 0, 'right'],
] as const)('describeFeedSides returns "%s"', (expected, leftSeconds, rightSeconds, lastSide) => {
  const { payload } = buildFeed({ leftSeconds, rightSeconds, lastSide });

  expect(describeFeedSides(payload)).toBe(expected);
});
