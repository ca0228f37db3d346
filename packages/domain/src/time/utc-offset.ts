import { DAY_MS, SECOND_MS } from './durations';

// Time zone libraries need `timeZoneName: 'longOffset'` or call Intl for every conversion. Hermes
// lacks the first, and each of its Intl calls crosses to native code, so offsets are cached by day.

interface TimeZoneCache {
  dateTimeFormat: Intl.DateTimeFormat;
  offsetsByUtcDay: Map<number, number>;
}

const cachesByTimeZone = new Map<string, TimeZoneCache>();

function getTimeZoneCache(timeZone: string): TimeZoneCache {
  let cache = cachesByTimeZone.get(timeZone);
  if (cache === undefined) {
    const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    cache = { dateTimeFormat, offsetsByUtcDay: new Map() };
    cachesByTimeZone.set(timeZone, cache);
  }
  return cache;
}

function calculateOffset(time: number, cache: TimeZoneCache): number {
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0, second = 0] = cache.dateTimeFormat
    .format(time)
    .split(/\D+/)
    .map(Number);
  // Some engines format midnight as hour 24.
  const wallClockTime = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockTime - Math.floor(time / SECOND_MS) * SECOND_MS;
}

function getOffsetAtUtcDay(utcDay: number, cache: TimeZoneCache): number {
  let offset = cache.offsetsByUtcDay.get(utcDay);
  if (offset === undefined) {
    offset = calculateOffset(utcDay * DAY_MS, cache);
    cache.offsetsByUtcDay.set(utcDay, offset);
  }
  return offset;
}

/**
 * Returns the milliseconds by which clocks in `timeZone` are ahead of UTC at `time`.
 * Throws a RangeError if `timeZone` is not an IANA name.
 */
export function getUtcOffsetMs(time: number, timeZone: string): number {
  const cache = getTimeZoneCache(timeZone);
  const utcDay = Math.floor(time / DAY_MS);
  const offsetAtDayStart = getOffsetAtUtcDay(utcDay, cache);
  const hasTransition = offsetAtDayStart !== getOffsetAtUtcDay(utcDay + 1, cache);
  return hasTransition ? calculateOffset(time, cache) : offsetAtDayStart;
}
