import type { Sex } from '../records';
import type { GrowthIndicator } from './indicators';
import { WHO_LMS_TABLE, type LmsParameters, type LmsRow } from './who-lms-table';

export const DAYS_PER_WEEK = 7;
/** The mean month length that WHO's tables use. */
export const DAYS_PER_MONTH = 30.4375;
/** The last day of the length standard. From day 731, WHO's figures describe standing height. */
export const MAX_STANDARD_AGE_DAYS = 730;

/** Selects one distribution of the WHO standard. */
interface StandardKey {
  sex: Sex;
  ageDays: number;
  indicator: GrowthIndicator;
}

function getRowAgeDays(row: LmsRow): number {
  return 'week' in row ? row.week * DAYS_PER_WEEK : row.month * DAYS_PER_MONTH;
}

function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Interpolates linearly between table rows. Returns null unless `ageDays` is 0 to 730. */
export function getLmsParameters({ sex, ageDays, indicator }: StandardKey): LmsParameters | null {
  const rows = WHO_LMS_TABLE[indicator];
  const endIndex = rows.findIndex((row) => getRowAgeDays(row) > ageDays);
  const startRow = rows[endIndex - 1];
  const endRow = rows[endIndex];
  if (startRow === undefined || endRow === undefined) {
    return null;
  }
  const startAgeDays = getRowAgeDays(startRow);
  const fraction = (ageDays - startAgeDays) / (getRowAgeDays(endRow) - startAgeDays);
  const [startPower, startMedian, startVariation] = startRow[sex];
  const [endPower, endMedian, endVariation] = endRow[sex];
  return [
    interpolateValue(startPower, endPower, fraction),
    interpolateValue(startMedian, endMedian, fraction),
    interpolateValue(startVariation, endVariation, fraction),
  ];
}

/** The power of weight changes sign with age, but is not 0 on any whole day. */
export function calculateValueAtZScore(
  [power, median, variation]: LmsParameters,
  zScore: number,
): number {
  return median * (1 + power * variation * zScore) ** (1 / power);
}

/** Beyond ±3 SD, WHO extends the weight scale linearly by the distance from 2 SD to 3 SD. */
function extrapolateWeightZScore(
  parameters: LmsParameters,
  weightKg: number,
  sign: number,
): number {
  const weightAt2Sd = calculateValueAtZScore(parameters, 2 * sign);
  const weightAt3Sd = calculateValueAtZScore(parameters, 3 * sign);
  return 3 * sign + (weightKg - weightAt3Sd) / Math.abs(weightAt3Sd - weightAt2Sd);
}

/**
 * Returns the WHO z-score of `measurementValue` (kilograms for weight, otherwise centimeters).
 * Returns null unless `ageDays` is 0 to 730 and `measurementValue` is a positive number.
 */
export function calculateGrowthZScore({
  measurementValue,
  ...standardKey
}: StandardKey & { measurementValue: number }): number | null {
  const parameters = getLmsParameters(standardKey);
  if (parameters === null || !Number.isFinite(measurementValue) || measurementValue <= 0) {
    return null;
  }
  const [power, median, variation] = parameters;
  const zScore = ((measurementValue / median) ** power - 1) / (power * variation);
  return standardKey.indicator === 'weight' && Math.abs(zScore) > 3
    ? extrapolateWeightZScore(parameters, measurementValue, Math.sign(zScore))
    : zScore;
}
