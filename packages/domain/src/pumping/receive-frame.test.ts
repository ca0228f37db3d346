import {
  createPairedPump,
  getTimeAtMinute,
  PAIRED_EVENT,
  YEAR_MINUTES,
} from '@baby-tracker/test/support/paired-pump';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildUpdateChange } from '../records';
import { listOpenPumpSessionIds } from './pump-state';

let pump: ReturnType<typeof createPairedPump>;

beforeEach(() => {
  pump = createPairedPump();
});

describe('after a finished session', () => {
  beforeEach(() => {
    pump.sendFrame('on', 0);
    pump.sendFrame('off', 5);
  });

  test.each([
    ['on', 0],
    ['tick', 2],
    ['off', 5],
  ] as const)('ignores "%s" repeated a year later', (event, pumpMinute) => {
    expect(pump.sendFrame(event, pumpMinute, { phoneMinute: YEAR_MINUTES })).toEqual([]);
  });

  test('ignores a repeat after the pump is forgotten and paired again', () => {
    pump.dispatchEvent({ type: 'pump_forgotten' }, 6);
    pump.dispatchEvent(PAIRED_EVENT, 7);

    expect(pump.sendFrame('on', 0, { phoneMinute: 8 })).toEqual([]);
  });

  test("accepts another pump's frame with the same sessionNo and ts", () => {
    pump.dispatchEvent({ ...PAIRED_EVENT, deviceId: 'pump-2' }, 6);

    pump.sendFrame('on', 0, { phoneMinute: 6 });

    expect(pump.listSessions()).toHaveLength(2);
  });

  test('starts a new session for a later "on" after a counter reset', () => {
    pump.sendFrame('on', 6);

    expect(pump.listSessionMinutes()).toEqual([
      [0, 5],
      [6, null],
    ]);
  });
});

describe('a frame of an unknown session', () => {
  test('"tick" starts a session', () => {
    pump.sendFrame('tick', 3);

    expect(pump.listSessionMinutes()).toEqual([[3, null]]);
  });

  test('"tick" followed by its "on" starts at the "on"', () => {
    pump.sendFrame('tick', 3);
    pump.sendFrame('on', 0, { phoneMinute: 3 });

    expect(pump.listSessionMinutes()).toEqual([[0, null]]);
  });

  test('"off" saves nothing', () => {
    expect(pump.sendFrame('off', 5)).toEqual([]);
  });

  test('"off" followed by its "on" saves the finished session', () => {
    pump.sendFrame('off', 5);
    pump.sendFrame('on', 0, { phoneMinute: 5 });

    expect(pump.listSessionMinutes()).toEqual([[0, 5]]);
  });

  test('"off" does not end a later session with the same sessionNo', () => {
    pump.sendFrame('off', 5);
    pump.sendFrame('tick', 30);

    expect(pump.listSessionMinutes()).toEqual([[30, null]]);
  });

  test.each([
    ['in the future', 60],
    ['over a day old', -25 * 60],
  ])("a ts %s is replaced by the phone's time", (_, offsetMinutes) => {
    pump.sendFrame('on', offsetMinutes, { phoneMinute: 0 });
    pump.sendFrame('off', offsetMinutes + 5, { phoneMinute: 8 });

    expect(pump.listSessionMinutes()).toEqual([[0, 5]]);
  });

  test('nothing is saved without a paired pump', () => {
    pump.dispatchEvent({ type: 'pump_forgotten' }, 0);

    expect(pump.sendFrame('on', 1)).toEqual([]);
  });
});

describe('pairing again after a sign-out during a session', () => {
  beforeEach(() => {
    pump.sendFrame('on', 0);
    pump.resetState();
    pump.dispatchEvent(PAIRED_EVENT, 3);
  });

  test('continues the stored session', () => {
    pump.sendFrame('on', 0, { phoneMinute: 3 });
    pump.sendFrame('off', 9);

    expect(pump.listSessionMinutes()).toEqual([[0, 9]]);
  });

  test('keeps the end that the parent has saved meanwhile', () => {
    pump.applyChange(
      buildUpdateChange(pump.getFirstSession(), { payload: { endedAt: getTimeAtMinute(2) } }),
    );

    pump.sendFrame('on', 0, { phoneMinute: 3 });
    pump.sendFrame('off', 9);

    expect(pump.listSessionMinutes()).toEqual([[0, 2]]);
  });

  test('saves a later session apart from the stored one', () => {
    pump.sendFrame('on', 120, { sessionNo: 2 });

    expect(pump.listSessions()).toHaveLength(2);
  });
});

describe('50 sessions without an "off"', () => {
  beforeEach(() => {
    for (let sessionNo = 0; sessionNo < 50; sessionNo += 1) {
      pump.sendFrame('on', sessionNo * 60, { sessionNo });
    }
  });

  test('leave 10 sessions open', () => {
    expect(listOpenPumpSessionIds(pump.getState())).toHaveLength(10);
  });

  test('still ignore a repeat of the first "on"', () => {
    pump.dispatchEvent({ type: 'check_requested' }, YEAR_MINUTES);

    expect(pump.sendFrame('on', 0, { sessionNo: 0, phoneMinute: YEAR_MINUTES })).toEqual([]);
  });
});
