import { ARTICLES } from '@baby-tracker/articles';
import { buildArticle } from '@baby-tracker/test/support/build-article';
import { expect, test, vi } from 'vitest';

import { createArticleSearch } from './article-search';

const searchArticles = createArticleSearch(ARTICLES);

test.each([
  { query: 'sore nipple', expectedId: 'sore-nipples' },
  { query: 'SORE NIPPLES ', expectedId: 'sore-nipples' },
  { query: 'mastitus', expectedId: 'mastitis' },
  { query: 'jaundis', expectedId: 'jaundice' },
  { query: 'engorg', expectedId: 'engorgement' },
  { query: 'clogged ducts', expectedId: 'mastitis' },
  { query: 'milk storage', expectedId: 'milk-storage' },
  { query: 'how do I store milk', expectedId: 'milk-storage' },
  { query: 'green poop', expectedId: 'stool-colors' },
  { query: 'Can I drink coffee?', expectedId: 'medicines-and-drinks' },
  { query: 'my baby won’t latch', expectedId: 'deeper-latch' },
])('the best match of $query is $expectedId', ({ query, expectedId }) => {
  expect(searchArticles(query)[0]?.id).toBe(expectedId);
});

test.each(['xylophone', '?!', '(*'])('"%s" matches nothing', (query) => {
  expect(searchArticles(query)).toEqual([]);
});

test('a blank query lists every article in library order', () => {
  expect(searchArticles('  ')).toEqual(ARTICLES);
});

test('a word with exact matches does not also match similar words', () => {
  const exactMatch = buildArticle({ id: 'exact', title: 'Sore' });
  const similarMatch = buildArticle({ id: 'similar', title: 'More' });

  expect(createArticleSearch([exactMatch, similarMatch])('sore')).toEqual([exactMatch]);
});

test('a lone stop word is searched as a prefix', () => {
  const article = buildArticle({ title: 'Antibiotics' });

  expect(createArticleSearch([article])('an')).toEqual([article]);
});

test('a blank query does not index the articles', () => {
  const getBody = vi.fn(() => 'Body');
  const article = Object.defineProperty(buildArticle(), 'bodyMarkdown', { get: getBody });

  createArticleSearch([article])('');

  expect(getBody).not.toHaveBeenCalled();
});
