import type { Article } from '@baby-tracker/domain';

export function buildArticle(values: Partial<Article> = {}): Article {
  return {
    id: 'sample-article',
    title: 'A sample article',
    topic: 'latch',
    summary: 'A summary in one line.',
    keywords: [],
    suggestedAge: null,
    bodyMarkdown: 'The body of the article.',
    sources: [{ title: 'A source', publisher: 'A publisher', url: 'https://example.com/source' }],
    updatedAt: Date.UTC(2027, 0, 1),
    ...values,
  };
}
