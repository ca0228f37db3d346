import { buildArticle } from '@baby-tracker/test/support/build-article';
import { expect, test } from 'vitest';

import { mergeArticles } from './merge-articles';

const bundledArticle = buildArticle({ title: 'Bundled', updatedAt: 1000 });
const otherArticle = buildArticle({ id: 'other' });

test('a newer fetched article replaces the bundled one at the same index', () => {
  const fetchedArticle = buildArticle({ title: 'Fetched', updatedAt: 1001 });

  const articles = mergeArticles([bundledArticle, otherArticle], [otherArticle, fetchedArticle]);

  expect(articles).toEqual([fetchedArticle, otherArticle]);
});

test.each([999, 1000])('a fetched article that is not newer (%i) is ignored', (updatedAt) => {
  const fetchedArticle = buildArticle({ title: 'Fetched', updatedAt });

  expect(mergeArticles([bundledArticle], [fetchedArticle])).toEqual([bundledArticle]);
});

test('a fetched article with a new ID follows the bundled articles', () => {
  expect(mergeArticles([bundledArticle], [otherArticle])).toEqual([bundledArticle, otherArticle]);
});

test('an empty fetched library leaves the bundle intact', () => {
  expect(mergeArticles([bundledArticle], [])).toEqual([bundledArticle]);
});
