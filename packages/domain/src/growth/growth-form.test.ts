import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import type { QuantityInput, WeightInput } from '../units';
import { createGrowthFormSchema, getGrowthOccurredAt, type GrowthFormInput } from './growth-form';

function buildKgInput(text: string): WeightInput {
  return { unit: 'kg', text, ouncesText: '', storedKg: null, decimalSeparator: '.' };
}

function buildCmInput(text: string): QuantityInput {
  return { unit: 'cm', text, storedValue: null, decimalSeparator: '.' };
}

function parseForm(overrides: Partial<GrowthFormInput>) {
  const schema = createGrowthFormSchema('2026-11-25', () => '2027-01-08');
  return v.safeParse(schema, {
    date: '2027-01-08',
    weightKg: buildKgInput(''),
    heightCm: buildCmInput(''),
    headCm: buildCmInput(''),
    note: '',
    ...overrides,
  });
}

function getFieldErrors(overrides: Partial<GrowthFormInput>) {
  const { issues } = parseForm(overrides);
  return issues && v.flatten(issues).nested;
}

describe('createGrowthFormSchema', () => {
  const weightKg = buildKgInput('3,45');

  test('outputs a growth payload with null for blank fields', () => {
    expect(parseForm({ weightKg }).output).toEqual({
      date: '2027-01-08',
      weightKg: 3.45,
      heightCm: null,
      headCm: null,
      note: '',
    });
  });

  test.each(['heightCm', 'headCm'])('accepts %s as the only value', (fieldName) => {
    expect(parseForm({ [fieldName]: buildCmInput('45') }).success).toBe(true);
  });

  test('requires at least one value', () => {
    expect(getFieldErrors({})).toEqual({ weightKg: ['Enter a weight, a height or a head size'] });
  });

  test.each([
    ['weightKg', 'Enter a weight between 0.3 and 30 kg', buildKgInput('31')],
    ['heightCm', 'Enter a height up to 130 cm', buildCmInput('131')],
    ['heightCm', 'Enter a height of at least 20 cm', buildCmInput('19')],
    ['headCm', 'Enter a head size up to 60 cm', buildCmInput('61')],
    ['headCm', 'Enter a head size as a number', buildCmInput('3..')],
  ])('reports only on %s: "%s"', (fieldName, message, input) => {
    expect(getFieldErrors({ [fieldName]: input })).toEqual({ [fieldName]: [message] });
  });

  test('accepts the birth date', () => {
    expect(parseForm({ weightKg, date: '2026-11-25' }).success).toBe(true);
  });

  test.each([
    ['2027-01-09', 'Choose a date that is not in the future'],
    ['2026-11-24', 'Choose a date on or after the birth date'],
  ])('rejects the date %s with "%s"', (date, message) => {
    expect(getFieldErrors({ weightKg, date })).toEqual({ date: [message] });
  });
});

describe('getGrowthOccurredAt', () => {
  test('returns local noon once it has passed', () => {
    const now = Date.parse('2027-01-05T20:00-05:00');

    const occurredAt = getGrowthOccurredAt('2027-01-05', 'America/New_York', now);

    expect(occurredAt).toBe(Date.parse('2027-01-05T12:00-05:00'));
  });

  test('returns now before local noon', () => {
    const now = Date.parse('2027-01-05T08:30-05:00');

    expect(getGrowthOccurredAt('2027-01-05', 'America/New_York', now)).toBe(now);
  });
});
