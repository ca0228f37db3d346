import type { AgeRange, Article } from './article-schema';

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
