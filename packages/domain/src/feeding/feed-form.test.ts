import * as v from 'valibot';
import { expect, test } from 'vitest';

import { feedFormSchema } from './feed-form';
import { createQuantityInput } from '../units';

function buildValues(leftText, rightText) {
  return {
    leftSeconds: { text: leftText, unit: 'min', storedValue: null, decimalSeparator: '.' },
    rightSeconds: { text: rightText, unit: 'min', storedValue: null, decimalSeparator: '.' },
    lastSide: 'right',
    note: '',
  };
}

test('minutes are stored as seconds', () => {
  expect(v.parse(feedFormSchema, buildValues('90', '7,5'))).toEqual({
    leftSeconds: 5400,
    rightSeconds: 450,
    lastSide: 'right',
    note: '',
  });
});

test('a blank side is 0 seconds', () => {
  expect(v.parse(feedFormSchema, buildValues('', '8')).leftSeconds).toBe(0);
});

test('the only side used overrides lastSide', () => {
  expect(v.parse(feedFormSchema, buildValues('12', '')).lastSide).toBe('left');
});

test('a side that was not edited keeps its seconds', () => {
  const values = { ...buildValues('', '8'), leftSeconds: createQuantityInput(592, 'min', '.') };

  expect(v.parse(feedFormSchema, values).leftSeconds).toBe(592);
});

test.each([
  ['0', '', { leftSeconds: ['Enter the minutes for at least one side'] }],
  ['5', '91', { rightSeconds: ['Enter a length up to 90 min'] }],
  ['ten', '5', { leftSeconds: ['Enter a length as a number'] }],
])('left "%s" and right "%s" are refused with %j', (leftText, rightText, expected) => {
  const { issues } = v.safeParse(feedFormSchema, buildValues(leftText, rightText));

  expect(v.flatten(issues).nested).toEqual(expected);
});
