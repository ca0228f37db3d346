import { formatCount } from '../format';
import { countDaysBetween, countMonthsBetween, type LocalDate } from '../time';
import type { AgeRange, Article } from './article-schema';

const WEEK_ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
  'eleventh',
  'twelfth',
];

/** Returns 0 when `ageDays` is inside the range. */
function getDistanceDays({ minDays, maxDays }: AgeRange, ageDays: number): number {
  return Math.max(0, minDays - ageDays, ageDays - maxDays);
}

function getSpanDays({ minDays, maxDays }: AgeRange): number {
  return maxDays - minDays;
}

/**
 * Returns the article whose `suggestedAge` is nearest to `ageDays`. Among equally near ranges the
 * narrowest wins. Returns null only when no article has a `suggestedAge`.
 */
export function suggestArticle(articles: readonly Article[], ageDays: number): Article | null {
  const candidates = articles.flatMap((article) =>
    article.suggestedAge === null ? [] : [{ article, ageRange: article.suggestedAge }],
  );
  candidates.sort(
    (first, second) =>
      getDistanceDays(first.ageRange, ageDays) - getDistanceDays(second.ageRange, ageDays) ||
      getSpanDays(first.ageRange) - getSpanDays(second.ageRange),
  );
  return candidates[0]?.article ?? null;
}

/** "For Mia’s seventh week", "For Mia at 5 months", "For Mia at 2 years". */
export function formatSuggestionLabel(name: string, birthDate: LocalDate, date: LocalDate): string {
  const weekIndex = Math.floor(Math.max(0, countDaysBetween(birthDate, date)) / 7);
  const weekOrdinal = WEEK_ORDINALS[weekIndex];
  if (weekOrdinal !== undefined) {
    return `For ${name}’s ${weekOrdinal} week`;
  }
  const months = countMonthsBetween(birthDate, date);
  const ageText =
    months < 24 ? formatCount(months, 'month') : formatCount(Math.floor(months / 12), 'year');
  return `For ${name} at ${ageText}`;
}
