import { expect, test } from 'vitest';

import { STOOL_COLORS } from '../diapers';
import { convertToMetric } from '../units';
import { getFeverAdvice, getStoolColorAdvice } from './doctor-advice';

const BIRTH_DATE = '2027-01-01';

test.each([
  ['2027-01-01', ['red', 'pale']],
  ['2027-01-04', ['red', 'pale']],
  ['2027-01-05', ['black', 'red', 'pale']],
  ['2028-01-01', ['black', 'red', 'pale']],
])('on %s the stool colors with advice are %j', (date, expectedColors) => {
  const colors = STOOL_COLORS.filter(({ id }) => getStoolColorAdvice(id, BIRTH_DATE, date));

  expect(colors.map(({ id }) => id)).toEqual(expectedColors);
});

test.each([
  ['red', 'Call your baby’s doctor now'],
  ['black', 'Call your baby’s doctor now'],
  ['pale', 'Call your baby’s doctor today'],
])('the advice for %s stool is "%s"', (color, expectedTitle) => {
  expect(getStoolColorAdvice(color, BIRTH_DATE, '2027-02-01')?.title).toBe(expectedTitle);
});

test.each([null, 'seedy tan'])('the color %s, which has no swatch, has no advice', (color) => {
  expect(getStoolColorAdvice(color, BIRTH_DATE, '2027-02-01')).toBeNull();
});

test.each([
  [38, '°C'],
  [37.96, '°C'],
  [41, '°C'],
  [100.4, '°F'],
] as const)('%d %s at one month says to call a doctor now', (value, unit) => {
  const advice = getFeverAdvice(convertToMetric(value, unit), BIRTH_DATE, '2027-02-01');

  expect(advice?.title).toBe('Call a doctor now');
});

test.each([
  [37.9, '°C'],
  [100.3, '°F'],
] as const)('%d %s has no fever advice', (value, unit) => {
  expect(getFeverAdvice(convertToMetric(value, unit), BIRTH_DATE, '2027-02-01')).toBeNull();
});

test('fever advice applies on the last day before 3 months', () => {
  expect(getFeverAdvice(38, BIRTH_DATE, '2027-03-31')).not.toBeNull();
});

test('fever advice ends at 3 months', () => {
  expect(getFeverAdvice(38, BIRTH_DATE, '2027-04-01')).toBeNull();
});
