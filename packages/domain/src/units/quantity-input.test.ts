import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { BOTTLE_LIMITS_ML, PUMP_SIDE_LIMITS_ML } from './limits';
import {
  createOptionalQuantitySchema,
  createQuantityInput,
  createRequiredQuantitySchema,
  editQuantityText,
  getQuantityValue,
  stepQuantityInput,
  type QuantityInput,
} from './quantity-input';
import type { Unit } from './units';

function buildInput(text: string, unit: Unit): QuantityInput {
  return { text, unit, storedValue: null, decimalSeparator: '.' };
}

describe('createQuantityInput', () => {
  test('shows the stored value in the unit, with the decimal separator', () => {
    expect(createQuantityInput(120, 'oz', ',').text).toBe('4,1');
  });

  test('is blank without a stored value', () => {
    expect(createQuantityInput(null, 'ml', '.').text).toBe('');
  });
});

describe('getQuantityValue', () => {
  test('keeps an unedited 120 ml that is shown in ounces', () => {
    expect(getQuantityValue(createQuantityInput(120, 'oz', '.'))).toBe(120);
  });

  test('converts the text once it is edited', () => {
    const input = editQuantityText(createQuantityInput(120, 'oz', '.'), '4');

    expect(getQuantityValue(input)).toBe(118.29);
  });
});

describe('stepQuantityInput', () => {
  test.each([
    ['60', 'ml', 10, '70'],
    ['60', 'ml', -10, '50'],
    ['65', 'ml', 10, '70'],
    ['65', 'ml', -10, '60'],
    ['', 'ml', 10, '10'],
    ['10', 'ml', -10, '1'],
    ['500', 'ml', 10, '500'],
    ['4,1', 'oz', 0.5, '4,5'],
    ['16,5', 'oz', 0.5, '16,9'],
  ] as const)('moves "%s" %s by %d to "%s"', (text, unit, step, expected) => {
    const input = { ...buildInput(text, unit), decimalSeparator: ',' };

    expect(stepQuantityInput(input, { step, limits: BOTTLE_LIMITS_ML }).text).toBe(expected);
  });
});

describe('createOptionalQuantitySchema', () => {
  const schema = createOptionalQuantitySchema(PUMP_SIDE_LIMITS_ML, 'a volume');

  test.each([
    [' ', null],
    ['0', 0],
    ['500', 500],
  ])('parses "%s" as %s', (text, expected) => {
    expect(v.parse(schema, buildInput(text, 'ml'))).toBe(expected);
  });
});

describe('createRequiredQuantitySchema', () => {
  const schema = createRequiredQuantitySchema(BOTTLE_LIMITS_ML, 'an amount');

  test.each([
    ['', 'ml', 'Enter an amount'],
    ['4..', 'ml', 'Enter an amount as a number'],
    ['600', 'ml', 'Enter an amount up to 500 ml'],
    ['17', 'oz', 'Enter an amount up to 16.9 oz'],
    ['0', 'ml', 'Enter an amount of at least 1 ml'],
    ['0', 'oz', 'Enter an amount of at least 0.1 oz'],
  ] as const)('rejects "%s" %s with only "%s"', (text, unit, message) => {
    expect(v.safeParse(schema, buildInput(text, unit)).issues).toMatchObject([{ message }]);
  });

  test.each(['0.1', '16.9'])('accepts the displayed limit of %s oz', (text) => {
    expect(v.safeParse(schema, buildInput(text, 'oz')).success).toBe(true);
  });
});

test('a limit is stated with the decimal separator of the input', () => {
  const schema = createRequiredQuantitySchema(BOTTLE_LIMITS_ML, 'an amount');
  const input = editQuantityText(createQuantityInput(null, 'oz', ','), '20');

  expect(() => v.parse(schema, input)).toThrow('Enter an amount up to 16,9 oz');
});
