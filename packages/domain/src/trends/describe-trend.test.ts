import { TEST_REGION } from '@baby-tracker/test/support/build-entries';
import { describe, expect, test } from 'vitest';

import { createFormatter } from '../format';
import {
  describeAveragePart,
  describeTrendChange,
  describeTrendDay,
  formatTrendAverage,
} from './describe-trend';
import type { TrendDay, TrendSeries, TrendValue } from './trend-series';

const METRIC = createFormatter(TEST_REGION, 'metric');
const IMPERIAL = createFormatter(TEST_REGION, 'imperial');

function buildSeries(overrides: Partial<TrendSeries> = {}): TrendSeries {
  return { metric: 'pumpVolume', dayCount: 7, days: [], average: null, change: null, ...overrides };
}

function buildDay(value: TrendValue | null, hasMissingVolume = false): TrendDay {
  return { date: '2027-01-07', value, isToday: false, hasMissingVolume };
}

describe('describeTrendDay', () => {
  test('labels a day without a value "Not recorded"', () => {
    expect(describeTrendDay('feeds', buildDay(null), METRIC).title).toBe('Not recorded');
  });

  test('lists the parts that are not 0', () => {
    const day = buildDay({
      total: 210,
      parts: [
        { id: 'left', amount: 60 },
        { id: 'right', amount: 0 },
        { id: 'unsplit', amount: 150 },
      ],
    });

    expect(describeTrendDay('pumpVolume', day, METRIC)).toEqual({
      title: '210 ml',
      detail: '60 ml left · 150 ml not split',
    });
  });

  test('has no detail when no volume is split', () => {
    const day = buildDay({ total: 150, parts: [{ id: 'unsplit', amount: 150 }] });

    expect(describeTrendDay('pumpVolume', day, METRIC).detail).toBe('');
  });

  test.each([
    [100, { title: 'At least 100 ml', detail: 'Volume missing' }],
    [0, { title: 'Volume missing', detail: '' }],
  ])('marks a missing volume on a day with %i ml known', (total, expected) => {
    const day = buildDay({ total, parts: [] }, true);

    expect(describeTrendDay('pumpVolume', day, METRIC)).toEqual(expected);
  });
});

describe('formatTrendAverage', () => {
  test.each([
    ['pumpVolume', 318.25, '318 ml', METRIC],
    ['bottleVolume', 318.25, '10.8 oz', IMPERIAL],
    ['feeds', 8.666, '8.7 feeds', METRIC],
    ['pumpSessions', 1.03, '1 session', METRIC],
    ['nursingMinutes', 94.2, '1h 34m', METRIC],
  ] as const)('formats %s of %d as "%s"', (metric, total, expected, formatter) => {
    const series = buildSeries({ metric, average: { total, parts: [] } });

    expect(formatTrendAverage(series, formatter)).toBe(expected);
  });

  test('returns null without an average', () => {
    expect(formatTrendAverage(buildSeries(), METRIC)).toBeNull();
  });
});

describe('describeAveragePart', () => {
  test('rounds the amount', () => {
    const average: TrendValue = { total: 6, parts: [{ id: 'wet', amount: 5.333 }] };
    const series = buildSeries({ metric: 'diapers', average });

    expect(describeAveragePart(series, 'wet', METRIC)).toBe('5.3 wet');
  });

  test('returns only the label without an average', () => {
    expect(describeAveragePart(buildSeries(), 'left', METRIC)).toBe('Left');
  });
});

describe('describeTrendChange', () => {
  test.each([
    ['pumpVolume', 24.25, '24 ml more than last week'],
    ['pumpVolume', -0.4, 'Same as last week'],
    ['sleepMinutes', -75, '1h 15m less than last week'],
    ['feeds', -1.5, '1.5 fewer than last week'],
  ] as const)('formats a %s change of %d as "%s"', (metric, change, expected) => {
    expect(describeTrendChange(buildSeries({ metric, change }), METRIC)).toBe(expected);
  });

  test('names the previous 30 days', () => {
    const series = buildSeries({ dayCount: 30, change: 30 });

    expect(describeTrendChange(series, IMPERIAL)).toBe('1 oz more than the 30 days before');
  });

  test('returns null without a change', () => {
    expect(describeTrendChange(buildSeries(), METRIC)).toBeNull();
  });
});
