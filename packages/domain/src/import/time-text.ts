import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

interface ClockTime {
  minuteOfDay: number;
  second: number;
  /** Null if the text states no UTC offset. */
  offsetMs: number | null;
}

const CLOCK_TIME_PATTERN =
  /^\s?(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|gmt)?(?:([+-])([01]\d):?([0-5]\d)?)?$/i;

/** A spreadsheet cell without a date format shows the days since `SERIAL_DATE_EPOCH`. */
const SERIAL_DATE_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);

function formatSerialDate(text: string): string {
  const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS);
  return new Date(SERIAL_DATE_EPOCH + seconds * SECOND_MS).toISOString().slice(0, 19);
}

/** `dateText` keeps the separator that follows the date. A date alone has `clockText` ''. */
export function splitDateTime(cell: string): { dateText: string; clockText: string } {
  const text = SERIAL_DATE_PATTERN.test(cell) ? formatSerialDate(cell) : cell;
  const hourIndex = text.indexOf(':') - 2;
  const splitIndex = hourIndex < 0 ? text.length : hourIndex;
  return { dateText: text.slice(0, splitIndex), clockText: text.slice(splitIndex) };
}

/** Parses "14:41", "2:41 PM" or "14:41:05-05:00". */
export function parseClockTime(clockText: string): ClockTime | null {
  const match = CLOCK_TIME_PATTERN.exec(clockText);
  if (match === null) {
    return null;
  }
  const [
    ,
    hourText,
    minute,
    second = 0,
    meridiem,
    utcName,
    sign,
    offsetHours = 0,
    offsetMinutes = 0,
  ] = match;
  let hour = Number(hourText);
  if (hour > (meridiem === undefined ? 23 : 12)) {
    return null;
  }
  if (meridiem !== undefined) {
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const offsetMs =
    (sign === '-' ? -1 : 1) * (Number(offsetHours) * HOUR_MS + Number(offsetMinutes) * MINUTE_MS);
  return {
    minuteOfDay: hour * 60 + Number(minute),
    second: Number(second),
    offsetMs: utcName === undefined && sign === undefined ? null : offsetMs,
  };
}
