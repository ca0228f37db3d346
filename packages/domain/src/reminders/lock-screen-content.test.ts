import { buildBaby, TEST_NOW, TEST_REGION } from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { buildFeedTimer, buildTimer } from '@baby-tracker/test/support/build-timers';
import { expect, test } from 'vitest';

import { createFormatter } from '../format';
import { MINUTE_MS } from '../time';
import { buildLockScreenContents } from './lock-screen-content';

const FORMATTER = createFormatter({ ...TEST_REGION, uses24HourClock: true }, 'metric');

function buildContent(timer) {
  const babies = [buildRecord('owner', buildBaby())];
  return buildLockScreenContents([buildRecord('owner', timer)], babies, FORMATTER)[0];
}

test('a feed shows its side, its baby and its start time', () => {
  expect(buildContent(buildFeedTimer({ side: 'right' }))).toMatchObject({
    title: 'Feeding on the right',
    sideInitial: 'R',
    detail: 'Mia · Started 14:41',
  });
});

test('a resumed feed counts both sides and leaves out the pause', () => {
  const timer = buildFeedTimer({
    leftMs: 6 * MINUTE_MS,
    rightMs: 4 * MINUTE_MS,
    segmentStartedAt: TEST_NOW + 12 * MINUTE_MS,
  });

  const { stopwatch } = buildContent(timer);

  expect(stopwatch).toEqual({ status: 'running', zeroTime: TEST_NOW + 2 * MINUTE_MS });
});

test('a paused feed shows a fixed time', () => {
  const timer = buildFeedTimer({ leftMs: 504_000, segmentStartedAt: null });

  expect(buildContent(timer)).toMatchObject({
    title: 'Paused on the left',
    stopwatch: { status: 'paused', elapsedText: '08:24' },
  });
});

test('a pump timer names no baby', () => {
  expect(buildContent(buildTimer('pump_timer')).detail).toBe('Started 14:41');
});

test('a sleep timer counts from its start', () => {
  const { stopwatch } = buildContent(buildTimer('sleep_timer'));

  expect(stopwatch).toEqual({ status: 'running', zeroTime: TEST_NOW });
});
