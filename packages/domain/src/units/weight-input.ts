import { formatDecimalInput, parseDecimal } from './decimal-text';
import { createFieldSchema } from './field-schema';
import { isWithinLimits, WEIGHT_LIMITS_KG } from './limits';
import {
  convertFromMetric,
  convertToMetric,
  OZ_PER_LB,
  splitPoundsAndOunces,
  type WeightUnit,
} from './units';

/** The state of a weight field: kilograms in `text`, or pounds in `text` and ounces beside it. */
export interface WeightInput {
  unit: WeightUnit;
  text: string;
  ouncesText: string;
  /** The stored weight that the texts show rounded. It is null once a text is edited. */
  storedKg: number | null;
  /** The device's separator, for the numbers in an error message. */
  decimalSeparator: string;
}

export function createWeightInput(
  storedKg: number | null,
  unit: WeightUnit,
  decimalSeparator: string,
): WeightInput {
  const input = { unit, text: '', ouncesText: '', storedKg, decimalSeparator };
  if (storedKg === null) {
    return input;
  }
  if (unit === 'kg') {
    return { ...input, text: formatDecimalInput(storedKg, decimalSeparator) };
  }
  const { pounds, ounces } = splitPoundsAndOunces(storedKg);
  return {
    ...input,
    text: String(pounds),
    ouncesText: formatDecimalInput(ounces, decimalSeparator),
  };
}

function isWeightBlank({ text, ouncesText }: WeightInput): boolean {
  return text.trim() === '' && ouncesText.trim() === '';
}

/** Returns null if the field is blank or does not hold numbers. */
export function getWeightKg(input: WeightInput): number | null {
  if (input.storedKg !== null || isWeightBlank(input)) {
    return input.storedKg;
  }
  const value = parseDecimal(input.text.trim() || '0');
  const ounces = parseDecimal(input.ouncesText.trim() || '0');
  if (value === null || ounces === null) {
    return null;
  }
  return convertToMetric(value + ounces / OZ_PER_LB, input.unit);
}

const MIN_OUNCES = Math.ceil(convertFromMetric(WEIGHT_LIMITS_KG.min, 'lb') * OZ_PER_LB);
const MAX_POUNDS = Math.floor(convertFromMetric(WEIGHT_LIMITS_KG.max, 'lb'));

function formatLimits({ unit, decimalSeparator }: WeightInput): string {
  return unit === 'kg'
    ? `${formatDecimalInput(WEIGHT_LIMITS_KG.min, decimalSeparator)} and ${WEIGHT_LIMITS_KG.max} kg`
    : `${MIN_OUNCES} oz and ${MAX_POUNDS} lb`;
}

function findWeightError(input: WeightInput): string | null {
  if (isWeightBlank(input)) {
    return null;
  }
  const weightKg = getWeightKg(input);
  if (weightKg === null) {
    return 'Enter a weight as a number';
  }
  if (input.text.trim() !== '' && (parseDecimal(input.ouncesText) ?? 0) >= OZ_PER_LB) {
    return `Enter fewer than ${OZ_PER_LB} ounces`;
  }
  return isWithinLimits(weightKg, WEIGHT_LIMITS_KG)
    ? null
    : `Enter a weight between ${formatLimits(input)}`;
}

/** Outputs kilograms, or null for a blank field. */
export const optionalWeightSchema = createFieldSchema(findWeightError, getWeightKg);
