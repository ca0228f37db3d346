import { buildTimelineBlocks, type TimelineBlock } from '../entries';
import { formatCount, joinDetails, type Formatter } from '../format';
import type { EntryContent } from '../records';
import {
  addDays,
  getTrailingDateRange,
  groupByLocalDate,
  listDates,
  type LocalDate,
} from '../time';
import type { TrendDescription } from './describe-trend';
import type { TrendPeriod } from './trend-series';

/** In drawing order, so that a feed during a sleep stays visible. */
export const RHYTHM_TYPES = ['sleep', 'feed', 'bottle'] as const;
export type RhythmType = (typeof RHYTHM_TYPES)[number];

export const RHYTHM_LABELS: Record<RhythmType, string> = {
  sleep: 'Sleep',
  feed: 'Breast',
  bottle: 'Bottle',
};

export interface RhythmDay {
  date: LocalDate;
  /** Includes the part after midnight of an entry of the day before. */
  blocks: TimelineBlock[];
  /** The entries that started on `date`, in time order. */
  starts: Pick<EntryContent, 'type' | 'occurredAt'>[];
}

/** Returns one item for each day of the period. Entries not of `RHYTHM_TYPES` are ignored. */
export function buildDailyRhythm(
  entries: readonly EntryContent[],
  { today, dayCount }: TrendPeriod,
  timeZone: string,
): RhythmDay[] {
  const rhythmEntries = entries
    .filter((entry) => RHYTHM_TYPES.some((type) => type === entry.type))
    .sort((first, second) => first.occurredAt - second.occurredAt);
  const entriesByDate = groupByLocalDate(rhythmEntries, timeZone);
  return listDates(getTrailingDateRange(today, dayCount)).map((date) => {
    const previousEntries = entriesByDate.get(addDays(date, -1)) ?? [];
    const dayEntries = entriesByDate.get(date) ?? [];
    return {
      date,
      blocks: buildTimelineBlocks([...previousEntries, ...dayEntries], date, timeZone),
      starts: dayEntries.map(({ type, occurredAt }) => ({ type, occurredAt })),
    };
  });
}

/** "2 feeds · 1 sleep", with the detail "Sleep at 1:10 AM · Breast at 12:30 AM, 3:40 AM". */
export function describeRhythmDay({ starts }: RhythmDay, formatter: Formatter): TrendDescription {
  if (starts.length === 0) {
    return { title: 'Not recorded', detail: '' };
  }
  const sleepCount = starts.filter(({ type }) => type === 'sleep').length;
  const feedCount = starts.length - sleepCount;
  return {
    title: joinDetails([
      feedCount > 0 && formatCount(feedCount, 'feed'),
      sleepCount > 0 && formatCount(sleepCount, 'sleep'),
    ]),
    detail: joinDetails(
      RHYTHM_TYPES.map((type) => {
        const times = starts
          .filter((start) => start.type === type)
          .map(({ occurredAt }) => formatter.formatTime(occurredAt));
        return times.length > 0 && `${RHYTHM_LABELS[type]} at ${times.join(', ')}`;
      }),
    ),
  };
}
