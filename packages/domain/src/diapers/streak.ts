/**
 * Counts the consecutive days with a diaper, through today or yesterday.
 * Days are numbered by `getDayNumber`.
 */
export function countStreakDays(
  diaperDayNumbers: ReadonlySet<number>,
  todayNumber: number,
): number {
  const lastDayNumber = diaperDayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1;
  let dayCount = 0;
  while (diaperDayNumbers.has(lastDayNumber - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}
