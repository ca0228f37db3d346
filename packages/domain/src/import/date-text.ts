import { isLocalDate, type LocalDate } from '../time';
import type { DateOrder } from './import-result';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_SEPARATOR_PATTERN = /a?t\s*$/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th)/;

function buildDate(year: string, month: string, day: string): LocalDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return fullYear.startsWith('20') && isLocalDate(date) ? date : null;
}

function findMonthNumber(word: string): string | null {
  const monthIndex = MONTH_NAMES.indexOf(word.slice(0, 3));
  return monthIndex === -1 ? null : String(monthIndex + 1);
}

/**
 * Parses "2027-01-08", "8 Jan 2027", "January 8th, 2027" or "1/8/27". Only the last form depends
 * on `dateOrder`. Returns null unless `text` is a date of the years 2000 to 2099.
 */
export function parseDate(text: string, dateOrder: DateOrder): LocalDate | null {
  const [first, second, third, ...otherParts] =
    text
      .toLowerCase()
      .replace(WEEKDAY_PATTERN, '')
      .replace(TIME_SEPARATOR_PATTERN, '')
      .replace(ORDINAL_SUFFIX_PATTERN, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  if (first === undefined || second === undefined || third === undefined || otherParts.length > 0) {
    return null;
  }
  const leadingMonth = findMonthNumber(first);
  if (leadingMonth !== null) {
    return buildDate(third, leadingMonth, second);
  }
  const middleMonth = findMonthNumber(second);
  if (first.length === 4) {
    return buildDate(first, middleMonth ?? second, third);
  }
  return middleMonth !== null || dateOrder === 'day_first'
    ? buildDate(third, middleMonth ?? second, first)
    : buildDate(third, first, second);
}
