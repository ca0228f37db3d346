import { joinDetails, type Formatter } from '../format';
import type { Payload } from '../records';
import { countDaysBetween } from '../time';
import { roundToDecimals } from '../units';
import { getAgeCorrectionDays } from './corrected-age';
import type { GrowthMeasurement } from './measurements';
import { calculatePercentile, formatPercentile } from './percentile';
import { calculateGrowthZScore } from './z-score';

/** WHO's curve omits most of a newborn's normal weight loss, so a percentile would mislead. */
const MIN_WEIGHT_PERCENTILE_AGE_DAYS = 14;

export type GrowthAssessment =
  | { kind: 'percentile'; percentile: number; isAgeCorrected: boolean }
  | { kind: 'birth_weight_change'; changePercent: number }
  | { kind: 'unavailable'; reason: 'missing_birth_weight' | 'missing_sex' | 'age_out_of_range' };

export function calculateChangePercent(weightKg: number, birthWeightKg: number): number {
  return (weightKg / birthWeightKg - 1) * 100;
}

function compareWithBirthWeight(weightKg: number, birthWeightKg: number | null): GrowthAssessment {
  if (birthWeightKg === null) {
    return { kind: 'unavailable', reason: 'missing_birth_weight' };
  }
  return {
    kind: 'birth_weight_change',
    changePercent: calculateChangePercent(weightKg, birthWeightKg),
  };
}

export function assessGrowthMeasurement(
  baby: Payload<'baby'>,
  { indicator, date, value }: GrowthMeasurement,
): GrowthAssessment {
  const ageDays = countDaysBetween(baby.birthDate, date);
  if (indicator === 'weight' && ageDays >= 0 && ageDays < MIN_WEIGHT_PERCENTILE_AGE_DAYS) {
    return compareWithBirthWeight(value, baby.birthWeightKg);
  }
  if (baby.sex === null) {
    return { kind: 'unavailable', reason: 'missing_sex' };
  }
  const correctionDays = getAgeCorrectionDays(baby);
  const zScore = calculateGrowthZScore({
    sex: baby.sex,
    ageDays: ageDays - correctionDays,
    indicator,
    measurementValue: value,
  });
  if (zScore === null) {
    return { kind: 'unavailable', reason: 'age_out_of_range' };
  }
  return {
    kind: 'percentile',
    percentile: calculatePercentile(zScore),
    isAgeCorrected: correctionDays > 0,
  };
}

export interface GrowthAssessmentLabels {
  /** "54th" or "−6.1%". */
  shortLabel: string;
  /** "54th percentile", "50th percentile · corrected age" or "6.1% below birth weight". */
  label: string;
}

export function describeBirthWeightChange(
  changePercent: number,
  formatter: Formatter,
): GrowthAssessmentLabels {
  const magnitude = roundToDecimals(Math.abs(changePercent), 1);
  const percentText = `${formatter.formatNumber(magnitude)}%`;
  if (magnitude === 0) {
    return { shortLabel: 'Birth weight', label: 'At birth weight' };
  }
  return changePercent < 0
    ? { shortLabel: `−${percentText}`, label: `${percentText} below birth weight` }
    : { shortLabel: `+${percentText}`, label: `${percentText} above birth weight` };
}

/** Returns null for an assessment of kind "unavailable". */
export function describeGrowthAssessment(
  assessment: GrowthAssessment,
  formatter: Formatter,
): GrowthAssessmentLabels | null {
  switch (assessment.kind) {
    case 'percentile': {
      const shortLabel = formatPercentile(assessment.percentile);
      const correctionLabel = assessment.isAgeCorrected && 'corrected age';
      return { shortLabel, label: joinDetails([`${shortLabel} percentile`, correctionLabel]) };
    }
    case 'birth_weight_change':
      return describeBirthWeightChange(assessment.changePercent, formatter);
    case 'unavailable':
      return null;
  }
}
