import {
  buildBottle,
  buildDiaper,
  buildFeed,
  buildGrowth,
  buildPumpSession,
  buildSleep,
} from '@baby-tracker/test/support/build-entries';
import { describe, expect, test } from 'vitest';

import { calculateDailyTotals, calculateTotals } from './entry-totals';

describe('calculateTotals', () => {
  test('counts breastfeeds plus bottles as feeds', () => {
    const totals = calculateTotals([buildFeed(), buildFeed(), buildBottle()]);

    expect(totals).toMatchObject({ feedCount: 3, breastfeedCount: 2, bottleCount: 1 });
  });

  test('sums the nursing time of both sides', () => {
    const feed = buildFeed({ leftSeconds: 120, rightSeconds: 180 });

    expect(calculateTotals([feed, feed]).nursingSeconds).toBe(600);
  });

  test('sums bottles without rounding', () => {
    const bottle = buildBottle({ amountMl: 118.29 });

    expect(calculateTotals([bottle, bottle]).bottleMl).toBe(236.58);
  });

  test('sums bottles by content', () => {
    const { bottleMlByContent } = calculateTotals([
      buildBottle({ amountMl: 90, content: 'breast_milk' }),
      buildBottle({ amountMl: 60, content: 'formula' }),
    ]);

    expect(bottleMlByContent).toEqual({ breast_milk: 90, formula: 60, other: 0 });
  });

  test('sums a total of 150 ml and sides of 60 and 70 ml to 280 ml', () => {
    const totals = calculateTotals([
      buildPumpSession({ totalMl: 150 }),
      buildPumpSession({ leftMl: 60, rightMl: 70, totalMl: 130 }),
    ]);

    expect(totals).toMatchObject({ pumpedMl: 280, pumpedLeftMl: 60, pumpedRightMl: 70 });
  });

  test('counts a session with a missing volume as a session only', () => {
    const totals = calculateTotals([buildPumpSession({ totalMl: null, volumeMissing: true })]);

    expect(totals).toMatchObject({ pumpSessionCount: 1, missingVolumeCount: 1, pumpedMl: 0 });
  });

  test('does not add pumped milk to intake', () => {
    expect(calculateTotals([buildPumpSession()])).toMatchObject({ feedCount: 0, bottleMl: 0 });
  });

  test('sums sleep', () => {
    const sleep = buildSleep({ durationSeconds: 1800 });

    expect(calculateTotals([sleep, sleep])).toMatchObject({ sleepCount: 2, sleepSeconds: 3600 });
  });
});

describe('calculateDailyTotals', () => {
  const mondayToTuesday = { firstDate: '2027-01-04', lastDate: '2027-01-05' };

  test('counts a session from Monday 23:50 to Tuesday 00:15 on Monday', () => {
    const endedAt = Date.parse('2027-01-05T00:15-05:00');
    const session = buildPumpSession({
      occurredAt: '2027-01-04T23:50-05:00',
      endedAt,
      totalMl: 120,
    });

    const days = calculateDailyTotals([session], mondayToTuesday, 'America/New_York');

    expect(days.map(({ pumpedMl }) => pumpedMl)).toEqual([120, 0]);
  });

  test('counts 09:00 and 18:00 in Los Angeles on one day', () => {
    const diapers = [
      buildDiaper({ occurredAt: '2027-01-04T09:00-08:00' }),
      buildDiaper({ occurredAt: '2027-01-04T18:00-08:00' }),
    ];

    const days = calculateDailyTotals(diapers, mondayToTuesday, 'America/Los_Angeles');

    expect(days.map(({ diaperCount }) => diaperCount)).toEqual([2, 0]);
  });

  test('starts the diaper count at 0 after midnight', () => {
    const diapers = Array.from({ length: 7 }, () =>
      buildDiaper({ occurredAt: '2027-01-04T23:59-05:00' }),
    );

    const days = calculateDailyTotals(diapers, mondayToTuesday, 'America/New_York');

    expect(days.map(({ diaperCount }) => diaperCount)).toEqual([7, 0]);
  });

  test('counts a growth entry on its own date in another time zone', () => {
    const growth = buildGrowth({ occurredAt: '2027-01-04T12:00-05:00', date: '2027-01-04' });

    const days = calculateDailyTotals([growth], mondayToTuesday, 'Asia/Tokyo');

    expect(days.map(({ entryCount }) => entryCount)).toEqual([1, 0]);
  });

  test('ignores an entry outside dateRange', () => {
    const diaper = buildDiaper({ occurredAt: '2027-01-06T00:00Z' });

    expect(calculateDailyTotals([diaper], mondayToTuesday, 'UTC')).toMatchObject([
      { date: '2027-01-04', entryCount: 0 },
      { date: '2027-01-05', entryCount: 0 },
    ]);
  });
});
