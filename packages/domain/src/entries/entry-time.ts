import type { EntryContent } from '../records';
import { getElapsedSeconds, getLocalDate, SECOND_MS, type LocalDate } from '../time';
import { MAX_FUTURE_ENTRY_MS } from '../units';

export function findEntryTimeError(time: number, now: number): string | undefined {
  return time > now + MAX_FUTURE_ENTRY_MS ? 'Choose a time that is not in the future' : undefined;
}

/** Returns the day to which an entry belongs. A growth date is the same in every time zone. */
export function getEntryDate(entry: EntryContent, timeZone: string): LocalDate {
  return entry.type === 'growth' ? entry.payload.date : getLocalDate(entry.occurredAt, timeZone);
}

/** Returns null for an entry that is an instant, and for a pump session without an end. */
export function getEntryDurationSeconds(entry: EntryContent): number | null {
  if (entry.type === 'feed') {
    return entry.payload.leftSeconds + entry.payload.rightSeconds;
  }
  if (entry.type === 'pump_session' && entry.payload.endedAt !== null) {
    return getElapsedSeconds(entry.occurredAt, entry.payload.endedAt);
  }
  return entry.type === 'sleep' ? entry.payload.durationSeconds : null;
}

export function getSleepEndTime({ occurredAt, payload }: EntryContent<'sleep'>): number {
  return occurredAt + payload.durationSeconds * SECOND_MS;
}
