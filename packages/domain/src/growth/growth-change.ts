import type { Formatter } from '../format';
import { countDaysBetween, countMonthsBetween } from '../time';
import {
  convertFromMetric,
  DISPLAY_UNITS,
  getDisplayValue,
  OZ_PER_LB,
  roundToDecimals,
  type UnitSystem,
} from '../units';
import type { GrowthIndicator } from './indicators';
import type { GrowthMeasurement } from './measurements';
import { DAYS_PER_WEEK } from './z-score';

const GRAMS_PER_KG = 1000;

function convertDifference(
  indicator: GrowthIndicator,
  metricDifference: number,
  units: UnitSystem,
): { amount: number; unitLabel: string } {
  if (indicator !== 'weight') {
    const unit = DISPLAY_UNITS[units].length;
    return { amount: getDisplayValue(metricDifference, unit), unitLabel: unit };
  }
  if (units === 'metric') {
    return { amount: Math.round(metricDifference * GRAMS_PER_KG), unitLabel: 'g' };
  }
  const ounces = convertFromMetric(metricDifference, 'lb') * OZ_PER_LB;
  return { amount: roundToDecimals(ounces, 1), unitLabel: 'oz' };
}

/**
 * Compares the last of `measurements` (in date order) with the last one of an earlier date:
 * "Up 250 g a week since Dec 23", "Up 2.1 cm since Dec 23". Returns null without two dates.
 */
export function describeGrowthChange(
  measurements: readonly GrowthMeasurement[],
  formatter: Formatter,
): string | null {
  const latest = measurements.at(-1);
  const previous = measurements.filter(({ date }) => date !== latest?.date).at(-1);
  if (latest === undefined || previous === undefined) {
    return null;
  }
  const weekCount = countDaysBetween(previous.date, latest.date) / DAYS_PER_WEEK;
  // Extrapolating less than a week to a weekly rate would multiply the scale's error.
  const isWeeklyRate = latest.indicator === 'weight' && weekCount >= 1;
  const difference = Math.abs(latest.value - previous.value) / (isWeeklyRate ? weekCount : 1);
  const { amount, unitLabel } = convertDifference(latest.indicator, difference, formatter.units);
  const dateText =
    countMonthsBetween(previous.date, latest.date) < 12
      ? formatter.formatMonthDay(previous.date)
      : formatter.formatDate(previous.date);
  if (amount === 0) {
    return `No change since ${dateText}`;
  }
  const direction = latest.value > previous.value ? 'Up' : 'Down';
  const amountText = `${formatter.formatNumber(amount)} ${unitLabel}`;
  return `${direction} ${amountText}${isWeeklyRate ? ' a week' : ''} since ${dateText}`;
}
