import {
  getUtcMidnight,
  getZonedTime,
  MINUTE_MS,
  NOON_MINUTE_OF_DAY,
  SECOND_MS,
  type LocalDate,
} from '../time';
import { parseDate } from './date-text';
import { createCellError, ImportAbortError } from './import-errors';
import type { DateOrder } from './import-result';
import { parseClockTime, splitDateTime } from './time-text';
import { memoizeFunction } from '../utilities';

export interface RowTime {
  occurredAt: number;
  /** Equals `occurredAt` unless the zone is assumed. Then it is the wall-clock time read as UTC. */
  sourceTime: number;
  isZoneAssumed: boolean;
}

interface RowDateTime extends RowTime {
  /** The date as the file states it. */
  date: LocalDate;
}

export interface TimeReader {
  /** Reads a date with a time of day. `rowTimeZone` is the zone that the row itself names. */
  readTime: (text: string, rowTimeZone?: string) => RowDateTime;
  /** Reads a date whose time of day is optional. `occurredAt` is on `date` in the import's zone. */
  readDate: (text: string) => RowDateTime;
}

function resolveDate(dateText: string, getDateOrder: () => DateOrder | null): LocalDate | null {
  const dayFirstDate = parseDate(dateText, 'day_first');
  const monthFirstDate = parseDate(dateText, 'month_first');
  if (dayFirstDate === null || monthFirstDate === null || dayFirstDate === monthFirstDate) {
    return dayFirstDate ?? monthFirstDate;
  }
  const datesByOrder = { day_first: dayFirstDate, month_first: monthFirstDate };
  const dateOrder = getDateOrder();
  if (dateOrder === null) {
    throw new ImportAbortError({
      status: 'needs_date_order',
      dateText: dateText.replace(/\D+$/, ''),
      datesByOrder,
    });
  }
  return datesByOrder[dateOrder];
}

/** `getDateOrder` is called only for a date that has two meanings. */
export function createTimeReader(
  timeZone: string,
  getDateOrder: () => DateOrder | null,
): TimeReader {
  const findDate = memoizeFunction((dateText: string) => resolveDate(dateText, getDateOrder));
  const findClockTime = memoizeFunction(parseClockTime);
  const getMidnight = memoizeFunction(getUtcMidnight);

  function readTime(text: string, rowTimeZone?: string): RowDateTime {
    const { dateText, clockText } = splitDateTime(text);
    const date = findDate(dateText);
    const clockTime = findClockTime(clockText);
    if (date === null || clockTime === null) {
      throw createCellError(text, 'a date and time');
    }
    const { minuteOfDay, second, offsetMs } = clockTime;
    const wallClockTime = getMidnight(date) + minuteOfDay * MINUTE_MS + second * SECOND_MS;
    const occurredAt =
      offsetMs === null
        ? getZonedTime(date, minuteOfDay, rowTimeZone ?? timeZone) + second * SECOND_MS
        : wallClockTime - offsetMs;
    const isZoneAssumed = offsetMs === null && rowTimeZone === undefined;
    return {
      date,
      occurredAt,
      sourceTime: isZoneAssumed ? wallClockTime : occurredAt,
      isZoneAssumed,
    };
  }

  function readDate(text: string): RowDateTime {
    const { dateText, clockText } = splitDateTime(text);
    const date = findDate(dateText);
    if (date === null) {
      throw createCellError(text, 'a date');
    }
    const minuteOfDay = findClockTime(clockText)?.minuteOfDay ?? 0;
    // Apps and spreadsheets write midnight for a date that has no time of day.
    const occurredAt = getZonedTime(
      date,
      minuteOfDay === 0 ? NOON_MINUTE_OF_DAY : minuteOfDay,
      timeZone,
    );
    return { date, occurredAt, sourceTime: getMidnight(date), isZoneAssumed: false };
  }

  return { readTime, readDate };
}
