import {
  buildDiaper,
  buildFeed,
  buildGrowth,
  buildPumpSession,
  buildSleep,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../time';
import { findEntryTimeError, getEntryDate, getEntryDurationSeconds } from './entry-time';

describe('findEntryTimeError', () => {
  const latestTime = TEST_NOW + 5 * MINUTE_MS;

  test('accepts a time 5 minutes ahead', () => {
    expect(findEntryTimeError(latestTime, TEST_NOW)).toBeUndefined();
  });

  test('rejects a time more than 5 minutes ahead', () => {
    expect(findEntryTimeError(latestTime + 1, TEST_NOW)).toBe(
      'Choose a time that is not in the future',
    );
  });
});

describe('getEntryDate', () => {
  const occurredAt = '2027-01-05T20:00-05:00';

  test.each(['America/New_York', 'UTC', 'Asia/Tokyo'])('keeps a growth date in %s', (timeZone) => {
    const growth = buildGrowth({ occurredAt, date: '2027-01-05' });

    expect(getEntryDate(growth, timeZone)).toBe('2027-01-05');
  });

  test('dates any other entry in the time zone', () => {
    expect(getEntryDate(buildDiaper({ occurredAt }), 'Asia/Tokyo')).toBe('2027-01-06');
  });
});

describe('getEntryDurationSeconds', () => {
  test.each([
    ['a feed', 300, buildFeed({ leftSeconds: 120, rightSeconds: 180 })],
    ['a sleep', 2700, buildSleep({ durationSeconds: 2700 })],
    ['a pump session without an end', null, buildPumpSession({ endedAt: null })],
    ['a diaper', null, buildDiaper()],
  ])('of %s is %s', (_description, expected, entry) => {
    expect(getEntryDurationSeconds(entry)).toBe(expected);
  });

  test('is 60 minutes between the two occurrences of a repeated time', () => {
    const session = buildPumpSession({
      occurredAt: '2026-11-01T01:06-05:00',
      endedAt: Date.parse('2026-11-01T01:06-06:00'),
    });

    expect(getEntryDurationSeconds(session)).toBe(3600);
  });
});
