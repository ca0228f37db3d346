import { readdirSync } from 'node:fs';

import {
  ARTICLE_TOPICS,
  articleSchema,
  countWords,
  listArticleTopics,
  suggestArticle,
} from '@baby-tracker/domain';
import { describe, expect, test } from 'vitest';

import { ARTICLES } from './index';

const THREE_YEARS_DAYS = 1096;
const AGES_IN_DAYS = Array.from({ length: THREE_YEARS_DAYS + 1 }, (_, ageDays) => ageDays);

test('the library holds at least 22 articles', () => {
  expect(ARTICLES.length).toBeGreaterThanOrEqual(22);
});

test('article IDs are unique', () => {
  expect(new Set(ARTICLES.map(({ id }) => id)).size).toBe(ARTICLES.length);
});

test('every content file is in the library, named by its ID', () => {
  const fileNames = readdirSync(new URL('./content', import.meta.url));

  expect(ARTICLES.map(({ id }) => `${id}.ts`).sort()).toEqual(fileNames.sort());
});

test('the articles use every declared topic and no other', () => {
  expect(listArticleTopics(ARTICLES)).toEqual(ARTICLE_TOPICS);
});

test('every age from birth to 3 years gets an article written for that age', () => {
  const uncoveredAges = AGES_IN_DAYS.filter((ageDays) => {
    const ageRange = suggestArticle(ARTICLES, ageDays)?.suggestedAge;
    return !ageRange || ageDays < ageRange.minDays || ageDays > ageRange.maxDays;
  });

  expect(uncoveredAges).toEqual([]);
});

describe.each(ARTICLES)('$id', (article) => {
  const { bodyMarkdown, sources } = article;

  test('matches the schema', () => {
    expect(article).toEqual(expect.schemaMatching(articleSchema));
  });

  test('has 350 to 700 words', () => {
    const wordCount = countWords(bodyMarkdown);

    expect(wordCount).toBeGreaterThanOrEqual(350);
    expect(wordCount).toBeLessThanOrEqual(700);
  });

  test('has numbered steps', () => {
    expect(bodyMarkdown).toMatch(/^1\. .+\n2\. /m);
  });

  test('ends with the help section', () => {
    expect(bodyMarkdown.match(/^#.+/gm)?.at(-1)).toBe('## When to get help');
  });

  test('lists at least two different sources', () => {
    expect(new Set(sources.map(({ url }) => url)).size).toBeGreaterThanOrEqual(2);
  });

  test('holds no raw HTML', () => {
    expect(bodyMarkdown).not.toContain('<');
  });

  test('has no table of more than three columns', () => {
    expect(bodyMarkdown).not.toMatch(/^(\|[^|\n]+){4}/m);
  });
});
