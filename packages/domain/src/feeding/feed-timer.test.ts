import { buildFeed } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import {
  correctFeedTimerStart,
  describeFeedTimer,
  exceedsSideLimit,
  getRunningSide,
  getSideSeconds,
  setFeedTimerPaused,
  startFeedTimer,
  stopFeedTimer,
  swapFeedTimerSides,
  switchFeedTimerSide,
  toggleFeedTimerSide,
} from './feed-timer';
import { MINUTE_MS } from '../time';

// Every timer starts on the left at time 0.
const leftTimer = startFeedTimer('entry-id', 'left', 0);
const pausedAt10 = toggleFeedTimerSide(leftTimer, 'left', 10 * MINUTE_MS);
const switchedAt10 = toggleFeedTimerSide(leftTimer, 'right', 10 * MINUTE_MS);

function getSecondsAtMinute(timer, minute) {
  return getSideSeconds(timer.payload, minute * MINUTE_MS);
}

test('a timer counts from its stored start, without ticks', () => {
  expect(getSecondsAtMinute(leftTimer, 12)).toEqual({ left: 720, right: 0 });
});

test('a clock earlier than the start yields no negative time', () => {
  expect(getSecondsAtMinute(leftTimer, -7)).toEqual({ left: 0, right: 0 });
});

test('10 minutes left, a 2-minute pause and 10 right make a feed of 600 seconds a side', () => {
  const timer = toggleFeedTimerSide(pausedAt10, 'right', 12 * MINUTE_MS);

  expect(stopFeedTimer(timer, 22 * MINUTE_MS)).toEqual(
    buildFeed({ occurredAt: 0, leftSeconds: 600, rightSeconds: 600, lastSide: 'right' }),
  );
});

test('a side without a whole second is not the last side', () => {
  expect(stopFeedTimer(switchedAt10, 10 * MINUTE_MS + 500).payload.lastSide).toBe('left');
});

test('stopping after 110 minutes does not cut the side to the limit', () => {
  expect(stopFeedTimer(leftTimer, 110 * MINUTE_MS).payload.leftSeconds).toBe(6600);
});

test.each([
  [5400, 5400, false],
  [5401, 0, true],
  [0, 5401, true],
])('exceedsSideLimit of %i and %i seconds is %s', (leftSeconds, rightSeconds, expected) => {
  expect(exceedsSideLimit(buildFeed({ leftSeconds, rightSeconds }).payload)).toBe(expected);
});

test('pausing a paused timer adds no time', () => {
  const timer = setFeedTimerPaused(pausedAt10, true, 15 * MINUTE_MS);

  expect(getSecondsAtMinute(timer, 20).left).toBe(600);
});

test('resuming a running timer loses no time', () => {
  const timer = setFeedTimerPaused(leftTimer, false, 5 * MINUTE_MS);

  expect(getSecondsAtMinute(timer, 10).left).toBe(600);
});

test('switching sides keeps the measured time on the first side', () => {
  const timer = switchFeedTimerSide(leftTimer, 10 * MINUTE_MS);

  expect(getSecondsAtMinute(timer, 15)).toEqual({ left: 600, right: 300 });
});

test('switching the side of a paused timer does not resume it', () => {
  expect(getRunningSide(switchFeedTimerSide(pausedAt10, 12 * MINUTE_MS).payload)).toBeNull();
});

test('swapping sides moves the measured and the running time', () => {
  expect(getSecondsAtMinute(swapFeedTimerSides(switchedAt10), 15)).toEqual({
    left: 300,
    right: 600,
  });
});

test.each([
  ['an earlier start lengthens the first side', -5, { left: 900, right: 300 }],
  ['a later start shortens the first side', 4, { left: 360, right: 300 }],
  ['a start after the switch also shortens the second side', 12, { left: 0, right: 180 }],
])('%s', (_title, startMinute, expected) => {
  const timer = correctFeedTimerStart(switchedAt10, startMinute * MINUTE_MS, 15 * MINUTE_MS);

  expect(getSecondsAtMinute(timer, 15)).toEqual(expected);
});

test('a start in the future is corrected to now', () => {
  expect(correctFeedTimerStart(leftTimer, 4 * MINUTE_MS, MINUTE_MS).occurredAt).toBe(MINUTE_MS);
});

test('correcting the start of a paused timer does not resume it', () => {
  const timer = correctFeedTimerStart(pausedAt10, -MINUTE_MS, 12 * MINUTE_MS);

  expect(getRunningSide(timer.payload)).toBeNull();
});

test.each([
  ['Feeding on the right', switchedAt10],
  ['Paused on the left', pausedAt10],
])('describeFeedTimer returns "%s"', (expected, timer) => {
  expect(describeFeedTimer(timer.payload)).toBe(expected);
});
