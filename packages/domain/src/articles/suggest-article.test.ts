import { buildArticle } from '@baby-tracker/test/support/build-article';
import { expect, test } from 'vitest';

import { formatSuggestionLabel, suggestArticle } from './suggest-article';

const firstYear = buildArticle({ id: 'first-year', suggestedAge: { minDays: 0, maxDays: 364 } });
const secondWeek = buildArticle({ id: 'second-week', suggestedAge: { minDays: 7, maxDays: 13 } });

test.each([7, 13])('the narrowest range that includes %i days wins', (ageDays) => {
  expect(suggestArticle([firstYear, secondWeek], ageDays)).toBe(secondWeek);
});

test.each([6, 14])('a range that includes %i days wins over one that does not', (ageDays) => {
  expect(suggestArticle([secondWeek, firstYear], ageDays)).toBe(firstYear);
});

test('an age outside every range gets the nearest range', () => {
  expect(suggestArticle([secondWeek, firstYear], 2000)).toBe(firstYear);
});

test('an article without an age range is never suggested', () => {
  expect(suggestArticle([buildArticle({ suggestedAge: null })], 10)).toBeNull();
});

test.each([
  { date: '2026-12-31', expected: 'For Mia’s first week' },
  { date: '2027-01-07', expected: 'For Mia’s first week' },
  { date: '2027-01-08', expected: 'For Mia’s second week' },
  { date: '2027-03-25', expected: 'For Mia’s twelfth week' },
  { date: '2027-03-26', expected: 'For Mia at 2 months' },
  { date: '2029-02-01', expected: 'For Mia at 2 years' },
])(
  'formatSuggestionLabel on $date for a birth on 2027-01-01 is $expected',
  ({ date, expected }) => {
    expect(formatSuggestionLabel('Mia', '2027-01-01', date)).toBe(expected);
  },
);
