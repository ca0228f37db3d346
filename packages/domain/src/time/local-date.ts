import * as v from 'valibot';

import { DAY_MS } from './durations';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Returns the date of `time` (epoch milliseconds) in UTC. */
export function getUtcDate(time: number): LocalDate {
  return new Date(time).toISOString().slice(0, 10);
}

/** Returns the epoch milliseconds at which `date` begins in UTC. */
export function getUtcMidnight(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

/** Returns false for a malformed date and for one that does not exist, such as 2027-02-30. */
export function isLocalDate(text: string): boolean {
  const time = getUtcMidnight(text);
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(time) && getUtcDate(time) === text;
}

export const localDateSchema = v.pipe(
  v.string(),
  v.check(isLocalDate, 'Expected a calendar date as YYYY-MM-DD'),
);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (getUtcMidnight(endDate) - getUtcMidnight(startDate)) / DAY_MS;
}

/** Counts completed calendar months: 31 January to 28 February is 0. */
export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  const start = new Date(getUtcMidnight(startDate));
  const end = new Date(getUtcMidnight(endDate));
  const monthCount =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return end.getUTCDate() < start.getUTCDate() ? monthCount - 1 : monthCount;
}

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Returns the `dayCount` days that end with `lastDate`. */
export function getTrailingDateRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const dayCount = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
