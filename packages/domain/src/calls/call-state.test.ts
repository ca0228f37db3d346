import { describe, expect, test } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../time';
import {
  applyCallDeadlines,
  applyCallEvent,
  applyCallPresence,
  createCallState,
} from './call-state';

const NO_PRESENCE = { isParentConnected: false, isRoomOccupied: false };

const waitingCall = createCallState('parent', 0);
const acceptedCall = applyCallEvent(waitingCall, { type: 'accept', accountId: 'consultant' }, 0);
const connectedCall = applyCallEvent(acceptedCall, { type: 'connect', accountId: 'parent' }, 0);

test('accepting makes a waiting request active', () => {
  expect(acceptedCall).toMatchObject({ status: 'active', consultantId: 'consultant' });
});

test.each(['accept', 'connect', 'leave', 'sign_out'] as const)(
  '"%s" from another account does not change an active call',
  (type) => {
    expect(applyCallEvent(acceptedCall, { type, accountId: 'other' }, 1)).toBe(acceptedCall);
  },
);

test('a consultant cannot cancel a waiting request', () => {
  expect(applyCallEvent(waitingCall, { type: 'leave', accountId: 'consultant' }, 1)).toBe(
    waitingCall,
  );
});

test('a second "connect" keeps the first connectedAt', () => {
  const state = applyCallEvent(connectedCall, { type: 'connect', accountId: 'consultant' }, 5);

  expect(state.connectedAt).toBe(0);
});

test('an expired entitlement does not change an active call', () => {
  expect(applyCallEvent(connectedCall, { type: 'expire_entitlement' }, 1)).toBe(connectedCall);
});

test('an expired request cannot be accepted', () => {
  const expiredCall = applyCallDeadlines(waitingCall, 15 * MINUTE_MS);

  const state = applyCallEvent(
    expiredCall,
    { type: 'accept', accountId: 'consultant' },
    15 * MINUTE_MS,
  );

  expect(state.status).toBe('expired');
});

describe.each([
  { name: 'a waiting request', state: waitingCall, timeoutMs: 15 * MINUTE_MS, status: 'expired' },
  {
    name: 'an unconnected call',
    state: acceptedCall,
    timeoutMs: 20 * SECOND_MS,
    status: 'waiting',
  },
  {
    name: 'a disconnected request',
    state: applyCallPresence(waitingCall, NO_PRESENCE, 0),
    timeoutMs: 2 * MINUTE_MS,
    status: 'cancelled',
  },
  {
    name: 'an abandoned call',
    state: applyCallPresence(connectedCall, NO_PRESENCE, 0),
    timeoutMs: 2 * MINUTE_MS,
    status: 'ended',
  },
])('$name with a timeout of $timeoutMs ms', ({ state, timeoutMs, status }) => {
  test('is unchanged 1 ms before the timeout', () => {
    expect(applyCallDeadlines(state, timeoutMs - 1)).toBe(state);
  });

  test(`becomes ${status} at the timeout`, () => {
    expect(applyCallDeadlines(state, timeoutMs).status).toBe(status);
  });
});

test('a connected call with a participant in its room has no deadline', () => {
  const state = applyCallPresence(connectedCall, { ...NO_PRESENCE, isRoomOccupied: true }, 0);

  expect(applyCallDeadlines(state, 90 * MINUTE_MS).status).toBe('active');
});

test('a failed join restarts the queue timeout', () => {
  expect(applyCallDeadlines(acceptedCall, 15 * MINUTE_MS).expiresAt).toBe(30 * MINUTE_MS);
});

test('a continuing disconnection keeps its start time', () => {
  const state = applyCallPresence(waitingCall, NO_PRESENCE, 5);

  expect(applyCallPresence(state, NO_PRESENCE, 9).disconnectedAt).toBe(5);
});

test('an abandoned call ends at the time when its room became empty', () => {
  const state = applyCallPresence(connectedCall, NO_PRESENCE, MINUTE_MS);

  expect(applyCallDeadlines(state, 10 * MINUTE_MS).endedAt).toBe(MINUTE_MS);
});
