import * as v from 'valibot';

import { formatDecimalInput, parseDecimal } from './decimal-text';
import { createFieldSchema } from './field-schema';
import { clampToLimits, type Limits } from './limits';
import {
  convertFromMetric,
  convertToMetric,
  getDisplayValue,
  roundToDecimals,
  type Unit,
} from './units';

/** The state of a form field that holds a volume, a length, a temperature or a duration. */
export interface QuantityInput {
  text: string;
  unit: Unit;
  /** The stored metric value that `text` shows rounded. It is null once `text` is edited. */
  storedValue: number | null;
  /** The device's separator, for a stepped value and for the limits in an error message. */
  decimalSeparator: string;
}

export function createQuantityInput(
  storedValue: number | null,
  unit: Unit,
  decimalSeparator: string,
): QuantityInput {
  const text =
    storedValue === null
      ? ''
      : formatDecimalInput(getDisplayValue(storedValue, unit), decimalSeparator);
  return { text, unit, storedValue, decimalSeparator };
}

export function editQuantityText(input: QuantityInput, text: string): QuantityInput {
  return { ...input, text, storedValue: null };
}

/** Returns the metric value of `input`, or null if its text is blank or not a number. */
export function getQuantityValue(input: QuantityInput): number | null {
  if (input.storedValue !== null) {
    return input.storedValue;
  }
  const value = parseDecimal(input.text);
  return value === null ? null : convertToMetric(value, input.unit);
}

/** Rounds inward to one decimal, so that each displayed limit is itself a valid input. */
function getDisplayLimits({ min, max }: Limits, unit: Unit): Limits {
  return {
    min: Math.ceil(roundToDecimals(convertFromMetric(min, unit) * 10, 6)) / 10,
    max: Math.floor(roundToDecimals(convertFromMetric(max, unit) * 10, 6)) / 10,
  };
}

interface QuantityStep {
  /** In the unit of the input. A negative step decreases the value. */
  step: number;
  limits: Limits;
  /** The metric value that a step gives a blank input. Without it, a blank input counts as 0. */
  firstStepValue?: number | null;
}

/** Moves `input` to the next multiple of `step`, within `limits`. */
export function stepQuantityInput(
  input: QuantityInput,
  { step, limits, firstStepValue = null }: QuantityStep,
): QuantityInput {
  if (firstStepValue !== null && parseDecimal(input.text) === null) {
    return createQuantityInput(firstStepValue, input.unit, input.decimalSeparator);
  }
  const stepCount = Math.floor(roundToDecimals((parseDecimal(input.text) ?? 0) / step, 6)) + 1;
  const value = clampToLimits(
    roundToDecimals(stepCount * step, 2),
    getDisplayLimits(limits, input.unit),
  );
  return editQuantityText(input, formatDecimalInput(value, input.decimalSeparator));
}

function formatLimit(limit: number, { unit, decimalSeparator }: QuantityInput): string {
  return `${formatDecimalInput(limit, decimalSeparator)} ${unit}`;
}

function findQuantityError(input: QuantityInput, limits: Limits, noun: string): string | null {
  if (input.text.trim() === '') {
    return null;
  }
  const value = getQuantityValue(input);
  if (value === null) {
    return `Enter ${noun} as a number`;
  }
  const displayLimits = getDisplayLimits(limits, input.unit);
  if (value > limits.max) {
    return `Enter ${noun} up to ${formatLimit(displayLimits.max, input)}`;
  }
  if (value < limits.min) {
    return `Enter ${noun} of at least ${formatLimit(displayLimits.min, input)}`;
  }
  return null;
}

/**
 * Validates a quantity field and outputs its metric value, or null for a blank field.
 * `noun` completes the error messages, as in "Enter an amount up to 16.9 oz".
 */
export function createOptionalQuantitySchema(
  limits: Limits,
  noun: string,
): v.GenericSchema<QuantityInput, number | null> {
  return createFieldSchema(
    (input: QuantityInput) => findQuantityError(input, limits, noun),
    getQuantityValue,
  );
}

export function createRequiredQuantitySchema(
  limits: Limits,
  noun: string,
): v.GenericSchema<QuantityInput, number> {
  return v.pipe(createOptionalQuantitySchema(limits, noun), v.number(`Enter ${noun}`));
}
