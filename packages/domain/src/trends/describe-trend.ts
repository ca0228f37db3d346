import { formatCompactDuration, joinDetails, type Formatter } from '../format';
import {
  convertFromMetric,
  convertToMetric,
  DISPLAY_UNITS,
  roundToDecimals,
  UNIT_DEFINITIONS,
  type UnitSystem,
} from '../units';
import type { TrendMetric, TrendPartId } from './trend-metrics';
import type { TrendDay, TrendDayCount, TrendSeries, TrendValue } from './trend-series';

type Quantity = { kind: 'volume' } | { kind: 'duration' } | { kind: 'count'; noun: string };

const QUANTITIES: Record<TrendMetric, Quantity> = {
  pumpVolume: { kind: 'volume' },
  pumpSessions: { kind: 'count', noun: 'session' },
  feeds: { kind: 'count', noun: 'feed' },
  feedIntervalMinutes: { kind: 'duration' },
  nursingMinutes: { kind: 'duration' },
  bottleVolume: { kind: 'volume' },
  diapers: { kind: 'count', noun: 'diaper' },
  sleepMinutes: { kind: 'duration' },
};

export const TREND_PART_LABELS: Record<TrendPartId, string> = {
  left: 'Left',
  right: 'Right',
  unsplit: 'Not split',
  breast: 'Breast',
  bottle: 'Bottle',
  wet: 'Wet',
  dirty: 'Dirty',
};

const PREVIOUS_PERIOD_LABELS: Record<TrendDayCount, string> = {
  7: 'last week',
  30: 'the 30 days before',
};

export interface TrendDescription {
  /** "318 ml", "8 feeds", "1h 34m" or "Not recorded". */
  title: string;
  /** "7 breast · 1 bottle". Empty for a metric without parts. */
  detail: string;
}

/** Rounds a mean to the precision that is shown. The result is in the unit of `amount`. */
function roundAmount(metric: TrendMetric, amount: number, { units }: Formatter): number {
  switch (QUANTITIES[metric].kind) {
    case 'volume': {
      const unit = DISPLAY_UNITS[units].volume;
      const { displayDecimals } = UNIT_DEFINITIONS[unit];
      const displayValue = roundToDecimals(convertFromMetric(amount, unit), displayDecimals);
      return convertToMetric(displayValue, unit);
    }
    case 'duration':
      return Math.round(amount);
    case 'count':
      return roundToDecimals(amount, 1);
  }
}

function formatAmount(metric: TrendMetric, amount: number, formatter: Formatter): string {
  switch (QUANTITIES[metric].kind) {
    case 'volume':
      return formatter.formatVolume(amount);
    case 'duration':
      return formatCompactDuration(amount * 60);
    case 'count':
      return formatter.formatNumber(amount);
  }
}

function formatTotal(metric: TrendMetric, total: number, formatter: Formatter): string {
  const quantity = QUANTITIES[metric];
  const amountText = formatAmount(metric, total, formatter);
  if (quantity.kind !== 'count') {
    return amountText;
  }
  return `${amountText} ${quantity.noun}${total === 1 ? '' : 's'}`;
}

function formatPart(
  metric: TrendMetric,
  { id, amount }: TrendValue['parts'][number],
  formatter: Formatter,
): string {
  return `${formatAmount(metric, amount, formatter)} ${TREND_PART_LABELS[id].toLowerCase()}`;
}

/** Omits parts of 0, and an unsplit volume that would only repeat the total. */
function formatParts(
  metric: TrendMetric,
  parts: TrendValue['parts'],
  formatter: Formatter,
): string {
  const nonZeroParts = parts.filter(({ amount }) => amount > 0);
  if (nonZeroParts.every(({ id }) => id === 'unsplit')) {
    return '';
  }
  return joinDetails(nonZeroParts.map((part) => formatPart(metric, part, formatter)));
}

interface TrendChartUnit {
  /** "ml", "oz", "min", "hours" or, for a count, its noun. */
  label: string;
  decimalCount: number;
  convertAmount: (amount: number) => number;
}

/** Returns the unit of a chart's axis and of the figures below its bars. */
export function getTrendChartUnit(metric: TrendMetric, units: UnitSystem): TrendChartUnit {
  const quantity = QUANTITIES[metric];
  switch (quantity.kind) {
    case 'volume': {
      const unit = DISPLAY_UNITS[units].volume;
      return {
        label: unit,
        decimalCount: UNIT_DEFINITIONS[unit].displayDecimals,
        convertAmount: (volumeMl) => convertFromMetric(volumeMl, unit),
      };
    }
    case 'duration':
      return metric === 'sleepMinutes'
        ? { label: 'hours', decimalCount: 1, convertAmount: (minutes) => minutes / 60 }
        : { label: 'min', decimalCount: 0, convertAmount: (minutes) => minutes };
    case 'count':
      return { label: `${quantity.noun}s`, decimalCount: 0, convertAmount: (count) => count };
  }
}

export function describeTrendDay(
  metric: TrendMetric,
  { value, hasMissingVolume }: TrendDay,
  formatter: Formatter,
): TrendDescription {
  if (value === null) {
    return { title: 'Not recorded', detail: '' };
  }
  if (hasMissingVolume && value.total === 0) {
    return { title: 'Volume missing', detail: '' };
  }
  const totalText = formatTotal(metric, value.total, formatter);
  return hasMissingVolume
    ? { title: `At least ${totalText}`, detail: 'Volume missing' }
    : { title: totalText, detail: formatParts(metric, value.parts, formatter) };
}

/** "318 ml", "8.5 feeds". Returns null if `average` is null. */
export function formatTrendAverage(
  { metric, average }: TrendSeries,
  formatter: Formatter,
): string | null {
  return average && formatTotal(metric, roundAmount(metric, average.total, formatter), formatter);
}

/** "173 ml left", or only "Left" if `average` is null. */
export function describeAveragePart(
  { metric, average }: TrendSeries,
  partId: TrendPartId,
  formatter: Formatter,
): string {
  const part = average?.parts.find(({ id }) => id === partId);
  return part === undefined
    ? TREND_PART_LABELS[partId]
    : formatPart(
        metric,
        { ...part, amount: roundAmount(metric, part.amount, formatter) },
        formatter,
      );
}

/** "24 ml more than last week", "1.5 fewer than last week". Returns null if `change` is null. */
export function describeTrendChange(
  { metric, dayCount, change }: TrendSeries,
  formatter: Formatter,
): string | null {
  if (change === null) {
    return null;
  }
  const periodLabel = PREVIOUS_PERIOD_LABELS[dayCount];
  const magnitude = roundAmount(metric, Math.abs(change), formatter);
  if (magnitude === 0) {
    return `Same as ${periodLabel}`;
  }
  const decreaseLabel = QUANTITIES[metric].kind === 'count' ? 'fewer' : 'less';
  const direction = change > 0 ? 'more' : decreaseLabel;
  return `${formatAmount(metric, magnitude, formatter)} ${direction} than ${periodLabel}`;
}
