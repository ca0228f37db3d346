import { buildArticle } from '@baby-tracker/test/support/build-article';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { articleLibrarySchema, articleSchema } from './article-schema';

test('a library with an unknown topic is valid', () => {
  const articles = [buildArticle({ topic: 'night-feeds' })];

  expect(v.parse(articleLibrarySchema, { articles })).toEqual({ articles });
});

test('an unknown field is dropped from an article', () => {
  const article = buildArticle();

  expect(v.parse(articleSchema, { ...article, audioUrl: 'audio.mp3' })).toEqual(article);
});

test.each([
  [200, true],
  [201, false],
])('the validity of a library of %i articles is %s', (articleCount, expected) => {
  const articles = Array.from({ length: articleCount }, () => buildArticle());

  expect(v.is(articleLibrarySchema, { articles })).toBe(expected);
});

test.each([
  ['an empty title', { title: '' }],
  ['an ID that is not a slug', { id: '../settings' }],
  ['a body over 20,000 characters', { bodyMarkdown: 'a'.repeat(20_001) }],
  ['no sources', { sources: [] }],
  ['a reversed age range', { suggestedAge: { minDays: 10, maxDays: 9 } }],
  ['a negative updatedAt', { updatedAt: -1 }],
])('an article with %s is invalid', (_description, values) => {
  expect(v.is(articleSchema, buildArticle(values))).toBe(false);
});

test.each(['http://example.com', 'javascript:void(0)', 'tel:5550100', 'https://'])(
  'the source URL %s is invalid',
  (url) => {
    const article = buildArticle({ sources: [{ title: 'Title', publisher: 'Publisher', url }] });

    expect(v.is(articleSchema, article)).toBe(false);
  },
);
