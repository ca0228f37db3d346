import { TEST_REGION } from '@baby-tracker/test/support/build-entries';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { createFormatter } from '../format';
import type { VolumeUnit } from '../units';
import { bottleFormSchema, selectRecentAmounts } from './bottle-form';

function parseAmount(text: string, unit: VolumeUnit): number {
  const amountMl = { text, unit, storedValue: null, decimalSeparator: '.' };
  return v.parse(bottleFormSchema, { amountMl, content: 'formula', note: '' }).amountMl;
}

test('a 4 oz bottle is stored as 118.29 ml', () => {
  expect(parseAmount('4', 'oz')).toBe(118.29);
});

test('a stored 4 oz bottle is displayed as 4 oz', () => {
  const formatter = createFormatter(TEST_REGION, 'imperial');

  expect(formatter.formatVolume(parseAmount('4', 'oz'))).toBe('4 oz');
});

test.each(['', '0.9', '501'])('an amount of "%s" ml is rejected', (text) => {
  expect(() => parseAmount(text, 'ml')).toThrow('Enter an amount');
});

test('selectRecentAmounts returns the three newest distinct amounts in ascending order', () => {
  expect(selectRecentAmounts([120, 90, 120, 100, 30], 'ml')).toEqual([90, 100, 120]);
});

test('selectRecentAmounts keeps the newest of amounts that are displayed alike', () => {
  expect(selectRecentAmounts([119, 118.29], 'oz')).toEqual([119]);
});
