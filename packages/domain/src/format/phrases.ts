import { countDaysBetween, countMonthsBetween, getElapsedSeconds, type LocalDate } from '../time';

/** "1 feed", "6 feeds". Pass `pluralNoun` for an irregular plural. */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : pluralNoun}`;
}

/** Joins the parts that are present with a middle dot: "4 wet · 2 dirty". */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1st", "2nd", "11th", "54th". */
export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th');
  return `${value}${suffix}`;
}

/** "18m", "2h", "1h 34m". */
export function formatCompactDuration(durationSeconds: number): string {
  const totalMinutes = Math.round(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "45 sec", "20 min", "1h 34m". */
export function formatDuration(durationSeconds: number): string {
  if (durationSeconds < 60) {
    return `${Math.round(durationSeconds)} sec`;
  }
  const minutes = Math.round(durationSeconds / 60);
  return minutes < 60 ? `${minutes} min` : formatCompactDuration(durationSeconds);
}

/** "08:24", "1:02:03". */
export function formatStopwatch(elapsedSeconds: number): string {
  const hours = Math.floor(elapsedSeconds / 3600);
  const minutes = String(Math.floor(elapsedSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(elapsedSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** "Just now", "1h 42m ago", "3 days ago". */
export function formatTimeSince(time: number, now: number): string {
  const minutes = Math.floor(getElapsedSeconds(time, now) / 60);
  const days = Math.floor(minutes / (24 * 60));
  if (minutes === 0) {
    return 'Just now';
  }
  return days > 0
    ? `${formatCount(days, 'day')} ago`
    : `${formatCompactDuration(minutes * 60)} ago`;
}

function formatCountPair(major: string, minorCount: number, minorNoun: string): string {
  return minorCount === 0 ? `${major} old` : `${major}, ${formatCount(minorCount, minorNoun)}`;
}

/** "Born today", "2 days old", "6 weeks, 2 days", "5 months old", "2 years, 1 month". */
export function formatAge(birthDate: LocalDate, date: LocalDate): string {
  const days = countDaysBetween(birthDate, date);
  const months = countMonthsBetween(birthDate, date);
  if (days <= 0) {
    return 'Born today';
  }
  if (days < 14) {
    return `${formatCount(days, 'day')} old`;
  }
  if (months < 4) {
    return formatCountPair(formatCount(Math.floor(days / 7), 'week'), days % 7, 'day');
  }
  if (months < 24) {
    return `${formatCount(months, 'month')} old`;
  }
  return formatCountPair(formatCount(Math.floor(months / 12), 'year'), months % 12, 'month');
}
