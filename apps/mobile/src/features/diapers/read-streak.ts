import { countStreakDays, getDayNumber } from '@baby-tracker/domain';

import { listEntryTimes, type EntrySource } from '../../database/entry-queries';

/** Other queries and saves take their turn between pages, so each waits for one page at most. */
const PAGE_SIZE = 300;

/** Counts the days of the diaper streak, reading back only as far as the streak goes. */
export async function readStreak(
  source: EntrySource,
  now: number,
  timeZone: string,
): Promise<number> {
  const todayNumber = getDayNumber(now, timeZone);
  const dayNumbers = new Set<number>();
  let endTime: number | undefined;
  for (;;) {
    const times = await listEntryTimes(source, { types: ['diaper'], endTime, limit: PAGE_SIZE });
    for (const time of times) {
      dayNumbers.add(getDayNumber(time, timeZone));
    }
    const dayCount = countStreakDays(dayNumbers, todayNumber);
    endTime = times[PAGE_SIZE - 1];
    if (endTime === undefined || getDayNumber(endTime, timeZone) < todayNumber - dayCount) {
      return dayCount;
    }
  }
}
