import { buildArticle } from '@baby-tracker/test/support/build-article';
import { expect, test } from 'vitest';

import { countWords, getReadingMinutes } from './reading-time';

test('countWords leaves out Markdown markers and table rules', () => {
  expect(countWords('## Fresh milk\n\n- Label it\n\n| Fridge | 4 days |\n| --- | --- |')).toBe(7);
});

test.each([
  [1, 1],
  [360, 2],
  [361, 3],
])('%i words take %i minutes to read', (wordCount, expectedMinutes) => {
  const article = buildArticle({ bodyMarkdown: 'word '.repeat(wordCount) });

  expect(getReadingMinutes(article)).toBe(expectedMinutes);
});
