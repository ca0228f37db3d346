import * as v from 'valibot';
import { expect, test } from 'vitest';

import {
  medicineFormSchema,
  noteFormSchema,
  solidsFormSchema,
  temperatureFormSchema,
} from './care-forms';

function buildTemperatureValues(text, unit) {
  return { celsius: { text, unit, storedValue: null, decimalSeparator: '.' }, note: '' };
}

test('a medicine needs no dose', () => {
  expect(v.is(medicineFormSchema, { name: 'Vitamin D', dose: '', note: '' })).toBe(true);
});

test('100.4 °F is stored as 38 °C', () => {
  expect(v.parse(temperatureFormSchema, buildTemperatureValues('100.4', '°F')).celsius).toBe(38);
});

test.each([
  ['Enter the medicine or vitamin', medicineFormSchema, { name: ' ', dose: '1 drop', note: '' }],
  [
    'Use 120 characters or fewer',
    medicineFormSchema,
    { name: 'a'.repeat(121), dose: '', note: '' },
  ],
  ['Enter a food', solidsFormSchema, { food: ' ', note: '' }],
  ['Write a note first', noteFormSchema, { note: '\n' }],
  ['Enter a temperature', temperatureFormSchema, buildTemperatureValues('', '°C')],
  [
    'Enter a temperature of at least 86 °F',
    temperatureFormSchema,
    buildTemperatureValues('37', '°F'),
  ],
])('invalid input is refused with "%s"', (message, schema, values) => {
  expect(v.safeParse(schema, values).issues).toMatchObject([{ message }]);
});
