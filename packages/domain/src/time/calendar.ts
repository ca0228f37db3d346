import { DAY_MS, MINUTE_MS } from './durations';
import { addDays, getUtcDate, getUtcMidnight, type DateRange, type LocalDate } from './local-date';
import { getUtcOffsetMs } from './utc-offset';

export const NOON_MINUTE_OF_DAY = 12 * 60;

/** Epoch milliseconds. `startTime` is inclusive and `endTime` is exclusive. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

/** Returns the calendar date of `time` (epoch milliseconds) in `timeZone`. */
export function getLocalDate(time: number, timeZone: string): LocalDate {
  return getUtcDate(time + getUtcOffsetMs(time, timeZone));
}

/** Numbers the calendar day of `time` in `timeZone` from 1970-01-01. It is cheaper than a date. */
export function getDayNumber(time: number, timeZone: string): number {
  return Math.floor((time + getUtcOffsetMs(time, timeZone)) / DAY_MS);
}

/** Returns the wall-clock minutes since midnight, 0 to 1439. */
export function getMinuteOfDay(time: number, timeZone: string): number {
  return Math.floor(((time + getUtcOffsetMs(time, timeZone)) % DAY_MS) / MINUTE_MS);
}

/**
 * Returns the epoch milliseconds at which clocks in `timeZone` show `minuteOfDay` on `date`.
 * A repeated wall-clock time resolves to its first occurrence, and a skipped one moves forward.
 */
export function getZonedTime(date: LocalDate, minuteOfDay: number, timeZone: string): number {
  const wallClockTime = getUtcMidnight(date) + minuteOfDay * MINUTE_MS;
  const offsetBefore = getUtcOffsetMs(wallClockTime - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClockTime + DAY_MS, timeZone);
  const isAfterTransition =
    offsetBefore !== offsetAfter &&
    getUtcOffsetMs(wallClockTime - offsetBefore, timeZone) !== offsetBefore &&
    getUtcOffsetMs(wallClockTime - offsetAfter, timeZone) === offsetAfter;
  return wallClockTime - (isAfterTransition ? offsetAfter : offsetBefore);
}

/** Returns whether clocks in `timeZone` show the wall-clock time of `time` twice, because they go back. */
export function isRepeatedWallClockTime(time: number, timeZone: string): boolean {
  const shiftMs = getUtcOffsetMs(time - DAY_MS, timeZone) - getUtcOffsetMs(time + DAY_MS, timeZone);
  return (
    shiftMs > 0 &&
    getUtcOffsetMs(time - shiftMs, timeZone) !== getUtcOffsetMs(time + shiftMs, timeZone)
  );
}

export function getTimeRange({ firstDate, lastDate }: DateRange, timeZone: string): TimeRange {
  return {
    startTime: getZonedTime(firstDate, 0, timeZone),
    endTime: getZonedTime(addDays(lastDate, 1), 0, timeZone),
  };
}

export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  return getTimeRange({ firstDate: date, lastDate: date }, timeZone);
}

/** Groups items by the day on which they started. Groups and their items keep the input order. */
export function groupByLocalDate<Item extends { occurredAt: number }>(
  items: Iterable<Item>,
  timeZone: string,
): Map<LocalDate, Item[]> {
  const itemsByDayNumber = new Map<number, Item[]>();
  for (const item of items) {
    const dayNumber = getDayNumber(item.occurredAt, timeZone);
    const dayItems = itemsByDayNumber.get(dayNumber);
    if (dayItems === undefined) {
      itemsByDayNumber.set(dayNumber, [item]);
    } else {
      dayItems.push(item);
    }
  }
  return new Map(
    [...itemsByDayNumber].map(([dayNumber, dayItems]) => [
      getUtcDate(dayNumber * DAY_MS),
      dayItems,
    ]),
  );
}
