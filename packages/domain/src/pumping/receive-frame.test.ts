import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { createPumpHarness } from '@baby-tracker/test/support/pump-harness';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildUpdateChange } from '../records';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { PumpFrame } from './pump-frame';
import type { PumpEvent } from './pump-machine';
import { listOpenPumpSessionIds } from './pump-state';

const PAIRED_EVENT = { type: 'pump_paired', deviceId: 'pump-1', name: 'Pump' } as const;
const YEAR_MINUTES = 365 * 24 * 60;

let harness: ReturnType<typeof createPumpHarness>;

function getTime(minute: number) {
  return TEST_NOW + minute * MINUTE_MS;
}

function dispatchEvent(event: PumpEvent, minute: number) {
  return harness.dispatchEvent(event, getTime(minute));
}

function sendFrame(
  event: PumpFrame['event'],
  pumpMinute: number,
  { sessionNo = 1, phoneMinute = pumpMinute } = {},
) {
  const frame = { event, sessionNo, ts: getTime(pumpMinute) / SECOND_MS };
  return dispatchEvent({ type: 'frame_received', frame }, phoneMinute);
}

/** Returns each session's start and end, in minutes after `TEST_NOW`. */
function listSessionMinutes() {
  return harness
    .listSessions()
    .map(({ occurredAt, payload }) =>
      [occurredAt, payload.endedAt].map((time) =>
        time === null ? null : (time - TEST_NOW) / MINUTE_MS,
      ),
    );
}

function getFirstSession() {
  return harness.listSessions()[0];
}

beforeEach(() => {
  harness = createPumpHarness();
  dispatchEvent(PAIRED_EVENT, 0);
});

describe('after a finished session', () => {
  beforeEach(() => {
    sendFrame('on', 0);
    sendFrame('off', 5);
  });

  test.each([
    ['on', 0],
    ['tick', 2],
    ['off', 5],
  ] as const)('ignores "%s" repeated a year later', (event, pumpMinute) => {
    expect(sendFrame(event, pumpMinute, { phoneMinute: YEAR_MINUTES })).toEqual([]);
  });

  test('ignores a repeat after the pump is forgotten and paired again', () => {
    dispatchEvent({ type: 'pump_forgotten' }, 6);
    dispatchEvent(PAIRED_EVENT, 7);

    expect(sendFrame('on', 0, { phoneMinute: 8 })).toEqual([]);
  });

  test("accepts another pump's frame with the same sessionNo and ts", () => {
    dispatchEvent({ ...PAIRED_EVENT, deviceId: 'pump-2' }, 6);

    sendFrame('on', 0, { phoneMinute: 6 });

    expect(harness.listSessions()).toHaveLength(2);
  });

  test('starts a new session for a later "on" after a counter reset', () => {
    sendFrame('on', 6);

    expect(listSessionMinutes()).toEqual([
      [0, 5],
      [6, null],
    ]);
  });
});

describe('a frame of an unknown session', () => {
  test('"tick" starts a session', () => {
    sendFrame('tick', 3);

    expect(listSessionMinutes()).toEqual([[3, null]]);
  });

  test('"tick" followed by its "on" starts at the "on"', () => {
    sendFrame('tick', 3);
    sendFrame('on', 0, { phoneMinute: 3 });

    expect(listSessionMinutes()).toEqual([[0, null]]);
  });

  test('"off" saves nothing', () => {
    expect(sendFrame('off', 5)).toEqual([]);
  });

  test('"off" followed by its "on" saves the finished session', () => {
    sendFrame('off', 5);
    sendFrame('on', 0, { phoneMinute: 5 });

    expect(listSessionMinutes()).toEqual([[0, 5]]);
  });

  test('"off" does not end a later session with the same sessionNo', () => {
    sendFrame('off', 5);
    sendFrame('tick', 30);

    expect(listSessionMinutes()).toEqual([[30, null]]);
  });

  test.each([
    ['in the future', 60],
    ['over a day old', -25 * 60],
  ])("a ts %s is replaced by the phone's time", (_, offsetMinutes) => {
    sendFrame('on', offsetMinutes, { phoneMinute: 0 });
    sendFrame('off', offsetMinutes + 5, { phoneMinute: 8 });

    expect(listSessionMinutes()).toEqual([[0, 5]]);
  });

  test('nothing is saved without a paired pump', () => {
    dispatchEvent({ type: 'pump_forgotten' }, 0);

    expect(sendFrame('on', 1)).toEqual([]);
  });
});

describe('pairing again after a sign-out during a session', () => {
  beforeEach(() => {
    sendFrame('on', 0);
    harness.resetState();
    dispatchEvent(PAIRED_EVENT, 3);
  });

  test('continues the stored session', () => {
    sendFrame('on', 0, { phoneMinute: 3 });
    sendFrame('off', 9);

    expect(listSessionMinutes()).toEqual([[0, 9]]);
  });

  test('keeps the end that the parent has saved meanwhile', () => {
    harness.applyChange(buildUpdateChange(getFirstSession(), { payload: { endedAt: getTime(2) } }));

    sendFrame('on', 0, { phoneMinute: 3 });
    sendFrame('off', 9);

    expect(listSessionMinutes()).toEqual([[0, 2]]);
  });

  test('saves a later session apart from the stored one', () => {
    sendFrame('on', 120, { sessionNo: 2 });

    expect(harness.listSessions()).toHaveLength(2);
  });
});

describe('50 sessions without an "off"', () => {
  beforeEach(() => {
    for (let sessionNo = 0; sessionNo < 50; sessionNo += 1) {
      sendFrame('on', sessionNo * 60, { sessionNo });
    }
  });

  test('leave 10 sessions open', () => {
    expect(listOpenPumpSessionIds(harness.getState())).toHaveLength(10);
  });

  test('still ignore a repeat of the first "on"', () => {
    dispatchEvent({ type: 'check_requested' }, YEAR_MINUTES);

    expect(sendFrame('on', 0, { sessionNo: 0, phoneMinute: YEAR_MINUTES })).toEqual([]);
  });
});
