import { expect, test } from 'vitest';

import { formatDecimalInput, parseDecimal } from './decimal-text';

test.each([
  ['3.45', 3.45],
  ['3,45', 3.45],
  [' 120 ', 120],
  [',5', 0.5],
  ['4.', 4],
  ['0', 0],
])('parseDecimal parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', '-1', '1e3', '0x10', '1,000.5', '1 2', '4 oz', 'Infinity'])(
  'parseDecimal rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('formatDecimalInput uses the separator without digit grouping', () => {
  expect(formatDecimalInput(1000.5, ',')).toBe('1000,5');
});

test.each(['٣٫٤٥', '۳٫۴۵'])('parseDecimal reads %s from an Arabic or Persian keypad', (text) => {
  expect(parseDecimal(text)).toBe(3.45);
});
