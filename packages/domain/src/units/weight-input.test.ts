import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { createWeightInput, optionalWeightSchema, type WeightInput } from './weight-input';

function buildMetricInput(text: string): WeightInput {
  return { ...createWeightInput(null, 'kg', '.'), text };
}

function buildImperialInput(text: string, ouncesText: string): WeightInput {
  return { ...createWeightInput(null, 'lb', '.'), text, ouncesText };
}

describe('createWeightInput', () => {
  test('shows 3.402 kg as 7 lb 8 oz', () => {
    expect(createWeightInput(3.402, 'lb', '.')).toMatchObject({ text: '7', ouncesText: '8' });
  });

  test('uses the decimal separator', () => {
    expect(createWeightInput(3.45, 'kg', ',').text).toBe('3,45');
  });
});

describe('optionalWeightSchema', () => {
  test.each([
    ['a blank field', null, buildMetricInput(' ')],
    ['"3,45" kg', 3.45, buildMetricInput('3,45')],
    ['the minimum', 0.3, buildMetricInput('0.3')],
    ['the maximum', 30, buildMetricInput('30')],
    ['7 lb 8 oz', 3.402, buildImperialInput('7', '8')],
    ['pounds alone', 3.402, buildImperialInput('7.5', '')],
    ['ounces alone', 3.402, buildImperialInput('', '120')],
  ])('parses %s as %s', (_description, expectedKg, input) => {
    expect(v.parse(optionalWeightSchema, input)).toBe(expectedKg);
  });

  test('keeps an unedited weight that is shown in pounds', () => {
    expect(v.parse(optionalWeightSchema, createWeightInput(3.401, 'lb', '.'))).toBe(3.401);
  });

  test.each([
    ['Enter a weight as a number', buildImperialInput('7', '8..')],
    ['Enter fewer than 16 ounces', buildImperialInput('7', '16')],
    ['Enter a weight between 0.3 and 30 kg', buildMetricInput('0.29')],
    ['Enter a weight between 11 oz and 66 lb', buildImperialInput('67', '')],
  ])('reports "%s"', (message, input) => {
    expect(v.safeParse(optionalWeightSchema, input).issues).toMatchObject([{ message }]);
  });
});

test('the limits are stated with the decimal separator of the input', () => {
  const input = { ...createWeightInput(null, 'kg', ','), text: '31' };

  expect(() => v.parse(optionalWeightSchema, input)).toThrow('between 0,3 and 30 kg');
});
