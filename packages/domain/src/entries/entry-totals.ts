import { countDiapers, type DiaperCounts } from '../diapers';
import { filterByType, type BottleContent, type EntryContent } from '../records';
import { getZonedTime, groupByLocalDate, listDates, type DateRange, type LocalDate } from '../time';
import { sumBy } from '../utilities';

/** The figures that Today, History, Trends and the summaries show. Volumes are not rounded. */
export interface EntryTotals extends DiaperCounts {
  entryCount: number;
  /** Breastfeeds plus bottles. */
  feedCount: number;
  breastfeedCount: number;
  nursingSeconds: number;
  bottleCount: number;
  bottleMl: number;
  bottleMlByContent: Record<BottleContent, number>;
  pumpSessionCount: number;
  /** Includes `pumpedLeftMl`, `pumpedRightMl` and sessions that have only a total. */
  pumpedMl: number;
  pumpedLeftMl: number;
  pumpedRightMl: number;
  missingVolumeCount: number;
  sleepCount: number;
  sleepSeconds: number;
}

export interface DayTotals extends EntryTotals {
  date: LocalDate;
}

export function calculateTotals(entries: readonly EntryContent[]): EntryTotals {
  const feeds = filterByType(entries, 'feed');
  const bottles = filterByType(entries, 'bottle');
  const pumpSessions = filterByType(entries, 'pump_session');
  const sleeps = filterByType(entries, 'sleep');

  function sumBottleMl(content: BottleContent): number {
    return sumBy(bottles, ({ payload }) => (payload.content === content ? payload.amountMl : 0));
  }

  return {
    ...countDiapers(filterByType(entries, 'diaper')),
    entryCount: entries.length,
    feedCount: feeds.length + bottles.length,
    breastfeedCount: feeds.length,
    nursingSeconds: sumBy(feeds, ({ payload }) => payload.leftSeconds + payload.rightSeconds),
    bottleCount: bottles.length,
    bottleMl: sumBy(bottles, ({ payload }) => payload.amountMl),
    bottleMlByContent: {
      breast_milk: sumBottleMl('breast_milk'),
      formula: sumBottleMl('formula'),
      other: sumBottleMl('other'),
    },
    pumpSessionCount: pumpSessions.length,
    pumpedMl: sumBy(pumpSessions, ({ payload }) => payload.totalMl ?? 0),
    pumpedLeftMl: sumBy(pumpSessions, ({ payload }) => payload.leftMl ?? 0),
    pumpedRightMl: sumBy(pumpSessions, ({ payload }) => payload.rightMl ?? 0),
    missingVolumeCount: pumpSessions.filter(({ payload }) => payload.volumeMissing).length,
    sleepCount: sleeps.length,
    sleepSeconds: sumBy(sleeps, ({ payload }) => payload.durationSeconds),
  };
}

/** Returns one item for each day of `dateRange`. An entry counts on the day it started. */
export function calculateDailyTotals(
  entries: readonly EntryContent[],
  dateRange: DateRange,
  timeZone: string,
): DayTotals[] {
  // A growth entry belongs to `payload.date`, even where its `occurredAt` falls on another day.
  const localEntries = entries.map((entry) =>
    entry.type === 'growth'
      ? { ...entry, occurredAt: getZonedTime(entry.payload.date, 0, timeZone) }
      : entry,
  );
  const entriesByDate = groupByLocalDate(localEntries, timeZone);
  return listDates(dateRange).map((date) => ({
    date,
    ...calculateTotals(entriesByDate.get(date) ?? []),
  }));
}
