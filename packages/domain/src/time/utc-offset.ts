import { DAY_MS, SECOND_MS } from './durations';

// Time zone libraries need `timeZoneName: 'longOffset'` or call Intl for every conversion. Hermes
// lacks the first, and each of its Intl calls crosses to native code, so offsets are cached by week.

/** A zone's offset is assumed to change at most once within one of these intervals. */
const WEEK_MS = 7 * DAY_MS;

interface WeekOffsets {
  startOffset: number;
  endOffset: number;
  /** The first time at which `endOffset` applies. */
  transitionTime: number;
}

interface TimeZoneCache {
  dateTimeFormat: Intl.DateTimeFormat;
  offsetsByWeek: Map<number, WeekOffsets>;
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
    cache = { dateTimeFormat, offsetsByWeek: new Map() };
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

function calculateWeekOffsets(weekIndex: number, cache: TimeZoneCache): WeekOffsets {
  let startTime = weekIndex * WEEK_MS;
  let endTime = startTime + WEEK_MS;
  const startOffset = calculateOffset(startTime, cache);
  const endOffset = calculateOffset(endTime, cache);
  // A binary search for the transition.
  while (startOffset !== endOffset && endTime - startTime > 1) {
    const middleTime = Math.floor((startTime + endTime) / 2);
    if (calculateOffset(middleTime, cache) === startOffset) {
      startTime = middleTime;
    } else {
      endTime = middleTime;
    }
  }
  return { startOffset, endOffset, transitionTime: endTime };
}

/**
 * Returns the milliseconds by which clocks in `timeZone` are ahead of UTC at `time`.
 * Throws a RangeError if `timeZone` is not an IANA name.
 */
export function getUtcOffsetMs(time: number, timeZone: string): number {
  const cache = getTimeZoneCache(timeZone);
  const weekIndex = Math.floor(time / WEEK_MS);
  let offsets = cache.offsetsByWeek.get(weekIndex);
  if (offsets === undefined) {
    offsets = calculateWeekOffsets(weekIndex, cache);
    cache.offsetsByWeek.set(weekIndex, offsets);
  }
  return time < offsets.transitionTime ? offsets.startOffset : offsets.endOffset;
}
