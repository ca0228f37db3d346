import { calculateDailyTotals } from '../entries';
import type { EntryContent } from '../records';
import {
  getTrailingDateRange,
  groupByLocalDate,
  MINUTE_MS,
  type DateRange,
  type LocalDate,
} from '../time';
import {
  METRIC_DEFINITIONS,
  type TrendMetric,
  type TrendPartId,
  type TrendTotals,
} from './trend-metrics';
import { sumBy } from '../utilities';

export const TREND_DAY_COUNTS = [7, 30] as const;
export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

/** The `dayCount` days that end with `today`. */
export interface TrendPeriod {
  today: LocalDate;
  dayCount: TrendDayCount;
}

export interface TrendValue {
  total: number;
  /** Parts add up to `total`, except in diapers, where kind "both" is wet and dirty. */
  parts: { id: TrendPartId; amount: number }[];
}

export interface TrendDay {
  date: LocalDate;
  /** Null, shown as "Not recorded", if the day has no entry of the metric's activity. */
  value: TrendValue | null;
  isToday: boolean;
  /** True only in the metric "pumpVolume", where `value` is then a lower bound. */
  hasMissingVolume: boolean;
}

export interface TrendSeries {
  metric: TrendMetric;
  dayCount: TrendDayCount;
  /** In date order, ending with today. */
  days: TrendDay[];
  /** Excludes today, unrecorded days and days with a missing volume. Null if no day remains. */
  average: TrendValue | null;
  /** `average.total` minus that of the period before. Null unless both have an average. */
  change: number | null;
}

export type Trends = Record<TrendMetric, TrendSeries>;

/** Returns the dates whose entries `calculateTrends` needs: the period and the one before it. */
export function getTrendQueryRange({ today, dayCount }: TrendPeriod): DateRange {
  return getTrailingDateRange(today, 2 * dayCount);
}

/** A bottle volume or nursing time of 0 is not data: it follows from the other type of feed. */
export function hasTrendData({ metric, days }: TrendSeries): boolean {
  const isZeroImplied = metric === 'bottleVolume' || metric === 'nursingMinutes';
  return days.some(({ value }) => value !== null && (value.total > 0 || !isZeroImplied));
}

function hasMissingVolume(metric: TrendMetric, day: TrendTotals): boolean {
  return metric === 'pumpVolume' && day.missingVolumeCount > 0;
}

/** Returns the mean of the recorded days among `days`, or null if there is none. */
function calculateMeanValue(metric: TrendMetric, days: readonly TrendTotals[]): TrendValue | null {
  const { isRecorded, getTotal, parts } = METRIC_DEFINITIONS[metric];
  const recordedDays = days.filter(isRecorded);
  if (recordedDays.length === 0) {
    return null;
  }
  return {
    total: sumBy(recordedDays, getTotal) / recordedDays.length,
    parts: parts.map(({ id, getAmount }) => ({
      id,
      amount: sumBy(recordedDays, getAmount) / recordedDays.length,
    })),
  };
}

function buildSeries(
  metric: TrendMetric,
  dailyTotals: readonly TrendTotals[],
  { today, dayCount }: TrendPeriod,
): TrendSeries {
  function isComplete(day: TrendTotals): boolean {
    return day.date !== today && !hasMissingVolume(metric, day);
  }

  const previousDays = dailyTotals.slice(0, dayCount);
  const currentDays = dailyTotals.slice(dayCount);
  const previousAverage = calculateMeanValue(metric, previousDays.filter(isComplete));
  const average = calculateMeanValue(metric, currentDays.filter(isComplete));
  return {
    metric,
    dayCount,
    days: currentDays.map((day) => ({
      date: day.date,
      value: calculateMeanValue(metric, [day]),
      isToday: day.date === today,
      hasMissingVolume: hasMissingVolume(metric, day),
    })),
    average,
    change:
      average === null || previousAverage === null ? null : average.total - previousAverage.total,
  };
}

function calculateTrendTotals(
  entries: readonly EntryContent[],
  dateRange: DateRange,
  timeZone: string,
): TrendTotals[] {
  const feeds = entries.filter(({ type }) => type === 'feed' || type === 'bottle');
  const feedsByDate = groupByLocalDate(feeds, timeZone);
  return calculateDailyTotals(entries, dateRange, timeZone).map((totals) => {
    const feedTimes = feedsByDate.get(totals.date)?.map(({ occurredAt }) => occurredAt);
    const feedSpanMs = feedTimes ? Math.max(...feedTimes) - Math.min(...feedTimes) : 0;
    return { ...totals, feedSpanMinutes: feedSpanMs / MINUTE_MS };
  });
}

/** `entries` must cover `getTrendQueryRange(period)`. Entries of other dates are ignored. */
export function calculateTrends(
  entries: readonly EntryContent[],
  period: TrendPeriod,
  timeZone: string,
): Trends {
  const dailyTotals = calculateTrendTotals(entries, getTrendQueryRange(period), timeZone);
  return {
    pumpVolume: buildSeries('pumpVolume', dailyTotals, period),
    pumpSessions: buildSeries('pumpSessions', dailyTotals, period),
    feeds: buildSeries('feeds', dailyTotals, period),
    feedIntervalMinutes: buildSeries('feedIntervalMinutes', dailyTotals, period),
    nursingMinutes: buildSeries('nursingMinutes', dailyTotals, period),
    bottleVolume: buildSeries('bottleVolume', dailyTotals, period),
    diapers: buildSeries('diapers', dailyTotals, period),
    sleepMinutes: buildSeries('sleepMinutes', dailyTotals, period),
  };
}
