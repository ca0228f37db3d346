import {
  buildBaby,
  buildDiaper,
  buildFeed,
  buildGrowth,
  buildSleep,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { SUMMARY_OPTIONS } from '@baby-tracker/test/support/summary-options';
import { expect, test } from 'vitest';

import { DAY_MS, getTrailingDateRange } from '../time';
import { buildSummary } from './summary';

test('feeds, wet diapers and weight are the first highlights', () => {
  const entries = [buildSleep(), buildGrowth(), buildDiaper(), buildFeed()];

  const { highlights } = buildSummary(entries, SUMMARY_OPTIONS);

  expect(highlights.map(({ activity }) => activity)).toEqual(['feed', 'diaper', 'growth', 'sleep']);
});

test('a highlight without a complete day is today’s figure', () => {
  const { highlights } = buildSummary([buildDiaper(), buildDiaper()], SUMMARY_OPTIONS);

  expect(highlights).toEqual([{ activity: 'diaper', value: '2', label: 'wet today' }]);
});

test('a highlight of one has a singular noun', () => {
  expect(buildSummary([buildFeed()], SUMMARY_OPTIONS).highlights[0].label).toBe('breastfeed today');
});

const FIRST_WEIGHT = { ...buildGrowth({ weightKg: 4.26 }), createdAt: 1 };
const SECOND_WEIGHT = { ...buildGrowth({ weightKg: 4.62 }), createdAt: 2 };

test.each([
  ['oldest', [FIRST_WEIGHT, SECOND_WEIGHT]],
  ['newest', [SECOND_WEIGHT, FIRST_WEIGHT]],
])('the later of two weights of one date is the highlight, given the %s first', (_, entries) => {
  expect(buildSummary(entries, SUMMARY_OPTIONS).highlights).toMatchObject([{ value: '4.62 kg' }]);
});

test('a chart has a gap for an unrecorded day', () => {
  const entries = [buildFeed({ occurredAt: TEST_NOW - 2 * DAY_MS }), buildFeed(), buildFeed()];

  expect(buildSummary(entries, SUMMARY_OPTIONS).charts[0].fractions).toEqual([0.5, null, 1]);
});

test('the chart of a year has 31 bars', () => {
  const { charts } = buildSummary([buildFeed()], {
    ...SUMMARY_OPTIONS,
    baby: buildBaby({ birthDate: '2025-12-01' }).payload,
    dateRange: getTrailingDateRange('2027-01-08', 365),
  });

  expect(charts[0].fractions).toHaveLength(31);
});
