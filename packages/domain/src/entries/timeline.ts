import type { EntryContent, EntryType } from '../records';
import { getDayRange, getMinuteOfDay, SECOND_MS, type LocalDate } from '../time';
import { getEntryDurationSeconds } from './entry-time';

export const MINUTES_PER_DAY = 24 * 60;

/** An entry's span within one day, in wall-clock minutes. The two are equal for an instant. */
export interface TimelineBlock {
  type: EntryType;
  startMinute: number;
  endMinute: number;
}

/** Clips `entries` to `date`. Include the previous day's, since a sleep can cross midnight. */
export function buildTimelineBlocks(
  entries: readonly EntryContent[],
  date: LocalDate,
  timeZone: string,
): TimelineBlock[] {
  const day = getDayRange(date, timeZone);
  return entries.flatMap((entry) => {
    const startTime = entry.occurredAt;
    const endTime = startTime + (getEntryDurationSeconds(entry) ?? 0) * SECOND_MS;
    const startsEarlier = startTime < day.startTime;
    if (startTime >= day.endTime || (startsEarlier && endTime <= day.startTime)) {
      return [];
    }
    const startMinute = startsEarlier ? 0 : getMinuteOfDay(startTime, timeZone);
    const endMinute = endTime >= day.endTime ? MINUTES_PER_DAY : getMinuteOfDay(endTime, timeZone);
    // When clocks go back during an entry, its end can read earlier than its start.
    return { type: entry.type, startMinute, endMinute: Math.max(startMinute, endMinute) };
  });
}
