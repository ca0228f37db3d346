import { buildSleep } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import {
  exceedsSleepLimit,
  getAwakeSeconds,
  isSleepPromptDue,
  startSleepTimer,
  stopSleepTimer,
} from './sleep';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time';

const timer = startSleepTimer('entry-id', 0);
const oneHourSleep = buildSleep({ occurredAt: 0, durationSeconds: 3600 });

test('a stopped timer is a sleep from its start until now', () => {
  expect(stopSleepTimer(timer, HOUR_MS)).toEqual(oneHourSleep);
});

test.each([
  [DAY_MS, false],
  [DAY_MS + SECOND_MS, true],
])('exceedsSleepLimit after %i ms is %s', (now, expected) => {
  expect(exceedsSleepLimit(timer, now)).toBe(expected);
});

test.each([
  ['is not due before 3 hours', undefined, 2, false],
  ['is due at 3 hours', undefined, 3, true],
  ['is due despite an answer about an earlier sleep', -HOUR_MS, 3, true],
  ['is not due again after an answer', 3 * HOUR_MS, 12, false],
  ['is due again past the 24-hour limit', 3 * HOUR_MS, 25, true],
  ['is not due a third time', 25 * HOUR_MS, 72, false],
])('the sleep prompt %s', (_title, answeredAt, elapsedHours, expected) => {
  expect(isSleepPromptDue(timer, answeredAt, elapsedHours * HOUR_MS)).toBe(expected);
});

test('time awake counts from the end of the last sleep', () => {
  expect(getAwakeSeconds(oneHourSleep, 3 * HOUR_MS)).toBe(7200);
});

test('time awake is unknown over 12 hours after the last sleep', () => {
  expect(getAwakeSeconds(oneHourSleep, 14 * HOUR_MS)).toBeNull();
});
