import { expect, test } from 'vitest';

import { changeTemperatureUnit, stepTemperatureInput } from './temperature-input';

function buildInput(text, unit) {
  return { text, unit, storedValue: null, decimalSeparator: '.' };
}

test('the first step of a blank field gives 37 °C in its unit', () => {
  expect(stepTemperatureInput(buildInput('', '°F'), 1).text).toBe('98.6');
});

test('a step is a tenth of a degree', () => {
  const input = { ...buildInput('37,5', '°C'), decimalSeparator: ',' };

  expect(stepTemperatureInput(input, -1).text).toBe('37,4');
});

test('changing the unit converts a valid reading', () => {
  expect(changeTemperatureUnit(buildInput('38', '°C'), '°F').text).toBe('100.4');
});

test('changing the unit keeps a number that was typed under the wrong one', () => {
  expect(changeTemperatureUnit(buildInput('101', '°C'), '°F')).toEqual(buildInput('101', '°F'));
});
