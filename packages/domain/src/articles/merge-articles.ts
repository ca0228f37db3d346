import type { Article } from './article-schema';

/**
 * For each ID, keeps the article with the later `updatedAt`, so that a cache from before an app
 * update cannot hide a bundled correction. Bundled order is kept, and new articles follow it.
 */
export function mergeArticles(
  bundledArticles: readonly Article[],
  fetchedArticles: readonly Article[],
): Article[] {
  const articlesById = new Map<string, Article>();
  for (const article of [...bundledArticles, ...fetchedArticles]) {
    const currentArticle = articlesById.get(article.id);
    if (currentArticle === undefined || article.updatedAt > currentArticle.updatedAt) {
      articlesById.set(article.id, article);
    }
  }
  return [...articlesById.values()];
}
