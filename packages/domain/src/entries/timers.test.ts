import { randomUUID } from 'node:crypto';

import { buildSleep } from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { expect, test } from 'vitest';

import { buildFinishTimerChanges, buildResumeTimerChanges, isTimerOverdue } from './timers';
import { startSleepTimer } from '../care';
import { startFeedTimer } from '../feeding';
import { HOUR_MS } from '../time';

const ownerId = 'owner-id';
const entryKey = { ownerId, id: 'entry-id' };
const feedTimer = buildRecord(ownerId, startFeedTimer(entryKey.id, 'right', HOUR_MS));

test.each([
  [3 * HOUR_MS - 1, false],
  [3 * HOUR_MS, true],
])('isTimerOverdue after %i ms is %s', (now, expected) => {
  expect(isTimerOverdue({ occurredAt: 0 }, now)).toBe(expected);
});

test('finishing replaces the timer with an entry that has its entryId and babyId', () => {
  const timer = buildRecord(ownerId, startSleepTimer(entryKey.id, 0));

  expect(buildFinishTimerChanges(timer, buildSleep())).toEqual([
    { kind: 'create', key: entryKey, babyId: timer.babyId, content: buildSleep() },
    { kind: 'delete', key: { ownerId, id: timer.id } },
  ]);
});

test('resuming deletes the entry', () => {
  expect(buildResumeTimerChanges(feedTimer, randomUUID)).toContainEqual({
    kind: 'delete',
    key: entryKey,
  });
});

test('resuming copies the timer under new IDs', () => {
  expect(buildResumeTimerChanges(feedTimer, () => 'new-id')).toContainEqual({
    kind: 'create',
    key: { ownerId, id: 'new-id' },
    babyId: feedTimer.babyId,
    content: startFeedTimer('new-id', 'right', HOUR_MS),
  });
});
