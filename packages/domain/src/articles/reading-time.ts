import type { Article } from './article-schema';

// Below the usual adult rate, because these readers are tired and are holding a baby.
const WORDS_PER_MINUTE = 180;

/** Counts tokens that hold a letter or a digit, which leaves out Markdown's markers and rules. */
export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /[a-z\d]/i.test(token)).length;
}

export function getReadingMinutes({ bodyMarkdown }: Article): number {
  return Math.ceil(countWords(bodyMarkdown) / WORDS_PER_MINUTE);
}
