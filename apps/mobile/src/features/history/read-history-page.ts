import {
  addDays,
  getDayRange,
  getEntryDate,
  getLocalDate,
  type Entry,
  type EntryType,
  type LocalDate,
} from '@baby-tracker/domain';

import { listEntriesByDate, listEntryTimes, type EntrySource } from '../../database/entry-queries';

const MIN_PAGE_ENTRY_COUNT = 60;

export interface HistoryDay {
  date: LocalDate;
  /** Newest first. */
  entries: Entry[];
}

export interface HistoryPage {
  /** Newest first. Every day is whole, so its totals can be computed from its entries. */
  days: HistoryDay[];
  /** The `lastDate` of the next page, or null after the oldest entry. */
  nextDate: LocalDate | null;
}

interface HistoryFilter {
  types: readonly EntryType[];
  lastDate: LocalDate;
  timeZone: string;
}

export async function readHistoryPage(
  source: EntrySource,
  { types, lastDate, timeZone }: HistoryFilter,
): Promise<HistoryPage> {
  const { endTime } = getDayRange(lastDate, timeZone);
  const times = await listEntryTimes(source, { types, endTime, limit: MIN_PAGE_ENTRY_COUNT });
  const oldestDate = getLocalDate(times.at(-1) ?? endTime - 1, timeZone);
  const isLastPage = times.length < MIN_PAGE_ENTRY_COUNT;
  // A measurement from another time zone can be dated the day before its time here.
  const firstDate = isLastPage ? addDays(oldestDate, -1) : oldestDate;
  const entries = await listEntriesByDate(source, {
    types,
    dateRange: { firstDate, lastDate },
    timeZone,
  });

  const daysByDate = new Map<LocalDate, HistoryDay>();
  for (const entry of entries) {
    const date = getEntryDate(entry, timeZone);
    const day = daysByDate.get(date) ?? { date, entries: [] };
    day.entries.push(entry);
    daysByDate.set(date, day);
  }
  return {
    days: [...daysByDate.values()].sort((first, second) => (first.date < second.date ? 1 : -1)),
    nextDate: isLastPage ? null : addDays(firstDate, -1),
  };
}
