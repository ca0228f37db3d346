import {
  createQuantityInput,
  getQuantityValue,
  isWithinLimits,
  stepQuantityInput,
  TEMPERATURE_LIMITS_CELSIUS,
  type QuantityInput,
  type Unit,
} from '../units';

const FIRST_STEP_CELSIUS = 37;
const STEP_DEGREES = 0.1;

/** Steps by a tenth of a degree. A blank field starts at 37 °C, not at the lower limit. */
export function stepTemperatureInput(input: QuantityInput, direction: 1 | -1): QuantityInput {
  return stepQuantityInput(input, {
    step: direction * STEP_DEGREES,
    limits: TEMPERATURE_LIMITS_CELSIUS,
    firstStepValue: FIRST_STEP_CELSIUS,
  });
}

/** Converts a valid reading. Other text, such as 101 typed under °C, is kept as meant for `unit`. */
export function changeTemperatureUnit(input: QuantityInput, unit: Unit): QuantityInput {
  const celsius = getQuantityValue(input);
  return celsius !== null && isWithinLimits(celsius, TEMPERATURE_LIMITS_CELSIUS)
    ? createQuantityInput(celsius, unit, input.decimalSeparator)
    : { ...input, unit, storedValue: null };
}
