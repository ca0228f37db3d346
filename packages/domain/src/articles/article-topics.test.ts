import { buildArticle } from '@baby-tracker/test/support/build-article';
import { expect, test } from 'vitest';

import { getTopicLabel, listArticleTopics } from './article-topics';

test('a known topic has its declared label', () => {
  expect(getTopicLabel('parent-health')).toBe('Your health');
});

test('an unknown topic is labeled from its ID', () => {
  expect(getTopicLabel('night-feeds')).toBe('Night feeds');
});

test('listArticleTopics lists each used topic once, with unknown topics last', () => {
  const articles = ['night-feeds', 'supply', 'latch', 'supply'].map((topic) =>
    buildArticle({ topic }),
  );

  const labels = listArticleTopics(articles).map(({ label }) => label);

  expect(labels).toEqual(['Latch', 'Supply', 'Night feeds']);
});
