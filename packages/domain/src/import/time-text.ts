import { HOUR_MS, MINUTE_MS } from '../time';

interface ClockTime {
  minuteOfDay: number;
  second: number;
  /** Null if the text states no UTC offset. */
  offsetMs: number | null;
}

const CLOCK_TIME_PATTERN =
  /^[\st]?(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|gmt)?(?:([+-])([01]\d):?([0-5]\d)?)?$/i;

/** Splits before the two characters that precede the first colon. A date alone has `clockText` ''. */
export function splitDateTime(text: string): { dateText: string; clockText: string } {
  const colonIndex = text.indexOf(':');
  const splitIndex = colonIndex < 2 ? text.length : colonIndex - 2;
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
