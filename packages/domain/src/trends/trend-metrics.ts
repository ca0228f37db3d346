import type { DayTotals, EntryTotals } from '../entries';
import { roundToDecimals, UNIT_DEFINITIONS } from '../units';

/** Volumes are in milliliters. */
export type TrendMetric =
  | 'pumpVolume'
  | 'pumpSessions'
  | 'feeds'
  | 'feedIntervalMinutes'
  | 'nursingMinutes'
  | 'bottleVolume'
  | 'diapers'
  | 'sleepMinutes';

export type TrendPartId = 'left' | 'right' | 'unsplit' | 'breast' | 'bottle' | 'wet' | 'dirty';

export interface TrendTotals extends DayTotals {
  /** From the start of the day's first feed to the start of its last. */
  feedSpanMinutes: number;
}

interface MetricDefinition {
  /**
   * Whether the day has an entry of the metric's activity. A day with only diapers says nothing
   * about feeds, whereas a day with only breastfeeds has a bottle volume of 0.
   */
  isRecorded: (totals: EntryTotals) => boolean;
  getTotal: (totals: TrendTotals) => number;
  parts: readonly { id: TrendPartId; getAmount: (totals: EntryTotals) => number }[];
}

function hasPumpSessions(totals: EntryTotals): boolean {
  return totals.pumpSessionCount > 0;
}

function hasFeeds(totals: EntryTotals): boolean {
  return totals.feedCount > 0;
}

/** Rounding to the stored precision removes the floating-point residue of the subtraction. */
function getUnsplitMl({ pumpedMl, pumpedLeftMl, pumpedRightMl }: EntryTotals): number {
  const unsplitMl = Math.max(0, pumpedMl - pumpedLeftMl - pumpedRightMl);
  return roundToDecimals(unsplitMl, UNIT_DEFINITIONS.ml.storedDecimals);
}

export const METRIC_DEFINITIONS: Record<TrendMetric, MetricDefinition> = {
  pumpVolume: {
    isRecorded: hasPumpSessions,
    getTotal: (totals) => totals.pumpedMl,
    parts: [
      { id: 'left', getAmount: (totals) => totals.pumpedLeftMl },
      { id: 'right', getAmount: (totals) => totals.pumpedRightMl },
      { id: 'unsplit', getAmount: getUnsplitMl },
    ],
  },
  pumpSessions: {
    isRecorded: hasPumpSessions,
    getTotal: (totals) => totals.pumpSessionCount,
    parts: [],
  },
  feeds: {
    isRecorded: hasFeeds,
    getTotal: (totals) => totals.feedCount,
    parts: [
      { id: 'breast', getAmount: (totals) => totals.breastfeedCount },
      { id: 'bottle', getAmount: (totals) => totals.bottleCount },
    ],
  },
  feedIntervalMinutes: {
    isRecorded: (totals) => totals.feedCount > 1,
    getTotal: (totals) => totals.feedSpanMinutes / (totals.feedCount - 1),
    parts: [],
  },
  nursingMinutes: {
    isRecorded: hasFeeds,
    getTotal: (totals) => totals.nursingSeconds / 60,
    parts: [],
  },
  bottleVolume: {
    isRecorded: hasFeeds,
    getTotal: (totals) => totals.bottleMl,
    parts: [],
  },
  diapers: {
    isRecorded: (totals) => totals.diaperCount > 0,
    getTotal: (totals) => totals.diaperCount,
    parts: [
      { id: 'wet', getAmount: (totals) => totals.wetCount },
      { id: 'dirty', getAmount: (totals) => totals.dirtyCount },
    ],
  },
  sleepMinutes: {
    isRecorded: (totals) => totals.sleepCount > 0,
    getTotal: (totals) => totals.sleepSeconds / 60,
    parts: [],
  },
};
