import {
  buildBottle,
  buildDiaper,
  buildFeed,
  buildPumpSession,
  buildSleep,
  TEST_NOW,
  TEST_REGION,
} from '@baby-tracker/test/support/build-entries';
import { SUMMARY_OPTIONS } from '@baby-tracker/test/support/summary-options';
import { describe, expect, test } from 'vitest';

import { buildSummary } from '../export';
import type { EntryContent } from '../records';
import { DAY_MS, getTrailingDateRange, HOUR_MS } from '../time';
import {
  calculateTrends,
  getTrendQueryRange,
  hasTrendData,
  type TrendPeriod,
  type TrendSeries,
} from './trend-series';

const TODAY = '2027-01-08';

function getTrends(entries: EntryContent[], overrides: Partial<TrendPeriod> = {}) {
  return calculateTrends(
    entries,
    { today: TODAY, dayCount: 7, ...overrides },
    TEST_REGION.timeZone,
  );
}

function buildPastSession(daysAgo: number, totalMl: number | null) {
  const occurredAt = TEST_NOW - daysAgo * DAY_MS;
  return buildPumpSession({ occurredAt, totalMl, volumeMissing: totalMl === null });
}

function getTotalsByDate({ days }: TrendSeries) {
  return Object.fromEntries(
    days.flatMap(({ date, value }) => (value ? [[date, value.total]] : [])),
  );
}

function getTodayValue({ days }: TrendSeries) {
  return days.at(-1)?.value;
}

test('getTrendQueryRange covers the period and the one before', () => {
  expect(getTrendQueryRange({ today: TODAY, dayCount: 7 })).toEqual({
    firstDate: '2026-12-26',
    lastDate: TODAY,
  });
});

describe('days', () => {
  test.each([
    [7, '2027-01-02'],
    [30, '2026-12-10'],
  ] as const)('a series of %i days starts on %s', (dayCount, firstDate) => {
    const { days } = getTrends([], { dayCount }).feeds;

    expect(days).toHaveLength(dayCount);
    expect(days[0]?.date).toBe(firstDate);
  });

  test('only today is marked as today', () => {
    const { days } = getTrends([]).feeds;

    expect(days.filter(({ isToday }) => isToday)).toMatchObject([{ date: TODAY }]);
  });

  test('a day with nothing logged has no value in any metric', () => {
    const values = Object.values(getTrends([])).map(getTodayValue);

    expect(new Set(values)).toEqual(new Set([null]));
  });

  test('a day with only diapers has no feed value', () => {
    expect(getTodayValue(getTrends([buildDiaper()]).feeds)).toBeNull();
  });

  test('a day with only breastfeeds has a bottle volume of 0', () => {
    expect(getTodayValue(getTrends([buildFeed()]).bottleVolume)?.total).toBe(0);
  });

  test('the day on which daylight saving starts and the next are two bars', () => {
    const entries = [
      buildPumpSession({ occurredAt: '2026-03-08T00:30-05:00', totalMl: 600 }),
      buildPumpSession({ occurredAt: '2026-03-09T00:15-04:00', totalMl: 650 }),
    ];

    const { pumpVolume } = getTrends(entries, { today: '2026-03-10' });

    expect(getTotalsByDate(pumpVolume)).toEqual({ '2026-03-08': 600, '2026-03-09': 650 });
  });

  test('a session over midnight belongs to the day on which it started', () => {
    const session = buildPumpSession({
      occurredAt: '2027-01-04T23:50-05:00',
      endedAt: Date.parse('2027-01-05T00:15-05:00'),
      totalMl: 120,
    });

    expect(getTotalsByDate(getTrends([session]).pumpVolume)).toEqual({ '2027-01-04': 120 });
  });

  test('a day with a missing volume is marked and keeps its known volume', () => {
    const { days } = getTrends([buildPastSession(1, 100), buildPastSession(1, null)]).pumpVolume;

    expect(days.filter(({ hasMissingVolume }) => hasMissingVolume)).toMatchObject([
      { date: '2027-01-07', value: { total: 100 } },
    ]);
  });
});

describe('metrics', () => {
  test('pump volume has left, right and unsplit parts', () => {
    const entries = [
      buildPumpSession({ totalMl: 150 }),
      buildPumpSession({ leftMl: 60, rightMl: 70, totalMl: 130 }),
    ];

    expect(getTodayValue(getTrends(entries).pumpVolume)).toEqual({
      total: 280,
      parts: [
        { id: 'left', amount: 60 },
        { id: 'right', amount: 70 },
        { id: 'unsplit', amount: 150 },
      ],
    });
  });

  test('fractional sides leave no unsplit residue', () => {
    const session = buildPumpSession({ leftMl: 59.15, rightMl: 88.72, totalMl: 147.87 });

    const value = getTodayValue(getTrends([session, session, session]).pumpVolume);

    expect(value?.parts).toContainEqual({ id: 'unsplit', amount: 0 });
  });

  test('feeds are breastfeeds plus bottles', () => {
    expect(getTodayValue(getTrends([buildFeed(), buildFeed(), buildBottle()]).feeds)).toEqual({
      total: 3,
      parts: [
        { id: 'breast', amount: 2 },
        { id: 'bottle', amount: 1 },
      ],
    });
  });

  test('a diaper of kind "both" is in both parts and once in the total', () => {
    const entries = [buildDiaper({ kind: 'wet' }), buildDiaper({ kind: 'both' })];

    expect(getTodayValue(getTrends(entries).diapers)).toEqual({
      total: 2,
      parts: [
        { id: 'wet', amount: 2 },
        { id: 'dirty', amount: 1 },
      ],
    });
  });

  test.each([
    ['nursingMinutes', buildFeed({ leftSeconds: 120, rightSeconds: 180 }), 10],
    ['bottleVolume', buildBottle({ amountMl: 90 }), 180],
    ['sleepMinutes', buildSleep({ durationSeconds: 2700 }), 90],
    ['pumpSessions', buildPumpSession(), 2],
  ] as const)('%s sums the entries of a day', (metric, entry, expected) => {
    expect(getTodayValue(getTrends([entry, entry])[metric])?.total).toBe(expected);
  });
});

describe('average', () => {
  test('excludes days with nothing logged', () => {
    const { pumpVolume } = getTrends([buildPastSession(5, 300), buildPastSession(1, 400)]);

    expect(pumpVolume.average?.total).toBe(350);
  });

  test('excludes today', () => {
    const { pumpVolume } = getTrends([buildPastSession(1, 400), buildPastSession(0, 100)]);

    expect(pumpVolume.average?.total).toBe(400);
  });

  test('is null when only today is logged', () => {
    expect(getTrends([buildPastSession(0, 100)]).pumpVolume.average).toBeNull();
  });

  test('of the volume excludes a day with a missing volume', () => {
    const entries = [buildPastSession(2, 400), buildPastSession(1, 100), buildPastSession(1, null)];

    expect(getTrends(entries).pumpVolume.average?.total).toBe(400);
  });

  test('of the volume equals that of the shared summary', () => {
    const entries = [
      buildPastSession(0, 40),
      buildPastSession(1, 100),
      buildPastSession(2, 60),
      buildPastSession(2, null),
      buildPastSession(5, 200),
      buildDiaper({ occurredAt: TEST_NOW - 4 * DAY_MS }),
    ];
    const dateRange = getTrailingDateRange(TODAY, 7);

    const { averageRow } = buildSummary(entries, { ...SUMMARY_OPTIONS, dateRange });

    const pumpCell = averageRow.cells.find(({ group }) => group.activity === 'pump');
    expect(pumpCell?.values).toEqual([`${getTrends(entries).pumpVolume.average?.total} ml`]);
  });

  test('of the volume includes a session of 0 ml', () => {
    const { pumpVolume } = getTrends([buildPastSession(2, 100), buildPastSession(1, 0)]);

    expect(pumpVolume.average?.total).toBe(50);
  });

  test('of the sessions includes a session with a missing volume', () => {
    const { pumpSessions } = getTrends([buildPastSession(1, 100), buildPastSession(1, null)]);

    expect(pumpSessions.average?.total).toBe(2);
  });
});

describe('change', () => {
  test.each([7, 30] as const)('compares with the %i days before', (dayCount) => {
    const entries = [buildPastSession(dayCount, 294), buildPastSession(dayCount - 1, 318)];

    expect(getTrends(entries, { dayCount }).pumpVolume.change).toBe(24);
  });

  test('excludes a day of the previous period with a missing volume', () => {
    const entries = [buildPastSession(9, 300), buildPastSession(8, null), buildPastSession(1, 280)];

    expect(getTrends(entries).pumpVolume.change).toBe(-20);
  });

  test('is null when the previous period has nothing logged', () => {
    const { pumpVolume } = getTrends([buildPastSession(14, 300), buildPastSession(1, 280)]);

    expect(pumpVolume.change).toBeNull();
  });
});

describe('feedIntervalMinutes', () => {
  test('is the mean time between the starts of breastfeeds and bottles within a day', () => {
    const { feedIntervalMinutes } = getTrends([
      buildFeed({ occurredAt: TEST_NOW - 5 * HOUR_MS }),
      buildBottle({ occurredAt: TEST_NOW - 3 * HOUR_MS }),
      buildFeed(),
    ]);

    expect(getTotalsByDate(feedIntervalMinutes)).toEqual({ [TODAY]: 150 });
  });

  test('is not recorded on a day with one feed', () => {
    expect(getTotalsByDate(getTrends([buildFeed()]).feedIntervalMinutes)).toEqual({});
  });
});

describe('hasTrendData', () => {
  test('is false for the bottle volume of a baby who is only breastfed', () => {
    expect(hasTrendData(getTrends([buildFeed()]).bottleVolume)).toBe(false);
  });

  test('is true for a pump session without a volume', () => {
    expect(hasTrendData(getTrends([buildPastSession(1, null)]).pumpVolume)).toBe(true);
  });
});
