import {
  createPairedPump,
  getTimeAtMinute,
  PAIRED_EVENT,
  YEAR_MINUTES,
} from '@baby-tracker/test/support/paired-pump';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildDeleteChange, buildUpdateChange } from '../records';
import type { PumpEvent } from './pump-machine';
import { getPumpConnectionState, getRunningPumpSession } from './pump-state';

let pump: ReturnType<typeof createPairedPump>;

beforeEach(() => {
  pump = createPairedPump();
});

test('the connection passes through the specified states', () => {
  const steps = [
    () => pump.dispatchEvent({ type: 'app_started' }, 0),
    () => pump.dispatchEvent({ type: 'link_changed', linkStatus: 'connecting' }, 0),
    () => pump.dispatchEvent({ type: 'link_changed', linkStatus: 'connected' }, 0),
    () => pump.sendFrame('on', 0),
    () => pump.sendFrame('off', 5),
  ];

  const states = steps.map((runStep) => {
    runStep();
    return getPumpConnectionState(pump.getState());
  });

  expect(states).toEqual([
    'disconnected',
    'connecting',
    'connected',
    'session_active',
    'connected',
  ]);
});

describe('lastSeenAt of a connected pump', () => {
  beforeEach(() => {
    pump.dispatchEvent({ type: 'link_changed', linkStatus: 'connected' }, 1);
  });

  test('is the time at which the link dropped', () => {
    pump.dispatchEvent({ type: 'link_changed', linkStatus: 'disconnected' }, 30);
    pump.dispatchEvent({ type: 'link_changed', linkStatus: 'connecting' }, 31);

    expect(pump.getState().pairedPump?.lastSeenAt).toBe(getTimeAtMinute(30));
  });

  test('is not advanced by a restart', () => {
    pump.dispatchEvent({ type: 'app_started' }, 30);
    pump.dispatchEvent({ type: 'link_changed', linkStatus: 'connecting' }, 30);

    expect(pump.getState().pairedPump?.lastSeenAt).toBe(getTimeAtMinute(1));
  });
});

describe('"on", then "off" after 5 minutes', () => {
  beforeEach(() => {
    pump.sendFrame('on', 0);
    pump.sendFrame('off', 5);
  });

  test('saves a 5-minute session', () => {
    expect(pump.listSessionMinutes()).toEqual([[0, 5]]);
  });

  test('assigns the session to the account and to no baby', () => {
    expect(pump.getFirstSession()).toMatchObject({ ownerId: pump.accountId, babyId: null });
  });

  test('keeps the volume prompt due across a restart', () => {
    pump.dispatchEvent({ type: 'app_started' }, 60);

    expect(pump.getState().volumePromptSessionId).toBe(pump.getFirstSession().id);
  });

  test('leaves the volume missing when the prompt is skipped', () => {
    pump.dispatchEvent({ type: 'volume_prompt_closed', sessionId: pump.getFirstSession().id }, 6);

    expect(pump.getFirstSession().payload).toMatchObject({ totalMl: null, volumeMissing: true });
  });

  test('does not repeat a skipped prompt', () => {
    pump.dispatchEvent({ type: 'volume_prompt_closed', sessionId: pump.getFirstSession().id }, 6);

    expect(pump.getState().volumePromptSessionId).toBeNull();
  });

  test("keeps a later session's prompt due when the first prompt closes", () => {
    pump.sendFrame('on', 6, { sessionNo: 2 });
    pump.sendFrame('off', 7, { sessionNo: 2 });

    pump.dispatchEvent({ type: 'volume_prompt_closed', sessionId: pump.getFirstSession().id }, 8);

    expect(pump.getState().volumePromptSessionId).toBe(pump.listSessions()[1].id);
  });
});

describe('a running session', () => {
  beforeEach(() => {
    pump.sendFrame('on', 0);
    pump.sendFrame('tick', 4);
  });

  test.each([0, 5])('is not duplicated by a second "on" stamped minute %i', (pumpMinute) => {
    pump.sendFrame('on', pumpMinute, { phoneMinute: 5 });

    expect(pump.listSessionMinutes()).toEqual([[0, null]]);
  });

  test('keeps counting after a restart exactly 10 minutes after its last frame', () => {
    pump.dispatchEvent({ type: 'app_started' }, 14);

    expect(getRunningPumpSession(pump.getState(), getTimeAtMinute(14))?.elapsedSeconds).toBe(
      14 * 60,
    );
  });

  test('ends at an "off" that is the first event after the timeout', () => {
    pump.sendFrame('off', 20);

    expect(pump.listSessionMinutes()).toEqual([[0, 20]]);
  });

  test('ends at its last frame when the next session starts', () => {
    pump.sendFrame('on', 8, { sessionNo: 2 });

    expect(pump.listSessionMinutes()).toEqual([
      [0, 4],
      [8, null],
    ]);
  });

  test.each<PumpEvent>([
    { type: 'session_stopped' },
    { type: 'pump_forgotten' },
    { ...PAIRED_EVENT, deviceId: 'pump-2' },
  ])('ends at the time of $type', (event) => {
    pump.dispatchEvent(event, 6);

    expect(pump.listSessionMinutes()).toEqual([[0, 6]]);
  });

  test('ignores the pump after the parent stopped it', () => {
    pump.dispatchEvent({ type: 'session_stopped' }, 6);

    expect([...pump.sendFrame('tick', 7), ...pump.sendFrame('off', 8)]).toEqual([]);
  });

  test('ignores the pump after the parent deleted it', () => {
    pump.applyChange(buildDeleteChange(pump.getFirstSession()));

    expect([...pump.sendFrame('tick', 7), ...pump.sendFrame('off', 8)]).toEqual([]);
  });

  test("continues when the pump's clock is set", () => {
    pump.sendFrame('tick', YEAR_MINUTES + 5, { phoneMinute: 5 });
    pump.sendFrame('off', YEAR_MINUTES + 9, { phoneMinute: 9 });

    expect(pump.listSessionMinutes()).toEqual([[0, 9]]);
  });
});

describe('a session without a frame for more than 10 minutes', () => {
  beforeEach(() => {
    pump.sendFrame('on', 0);
    pump.sendFrame('tick', 4);
    pump.dispatchEvent({ type: 'check_requested' }, 15);
  });

  test('ends when the pump was last seen', () => {
    expect(pump.listSessionMinutes()).toEqual([[0, 4]]);
  });

  test('has the link-loss notice due', () => {
    expect(pump.getState().linkLossSessionId).toBe(pump.getFirstSession().id);
  });

  test('does not repeat a closed notice', () => {
    pump.dispatchEvent({ type: 'link_loss_notice_closed' }, 16);
    pump.dispatchEvent({ type: 'check_requested' }, 30);

    expect(pump.getState().linkLossSessionId).toBeNull();
  });

  test('takes its end from a late "off"', () => {
    pump.sendFrame('off', 12, { phoneMinute: 300 });

    expect(pump.listSessionMinutes()).toEqual([[0, 12]]);
  });

  test('has no notice due after a late "off"', () => {
    pump.sendFrame('off', 18);

    expect(pump.getState().linkLossSessionId).toBeNull();
  });

  describe('to which the parent added only a volume', () => {
    beforeEach(() => {
      const payload = { totalMl: 90, volumeMissing: false };
      pump.applyChange(buildUpdateChange(pump.getFirstSession(), { payload }));
    });

    test('takes only its end from a late "off"', () => {
      pump.sendFrame('off', 18);

      expect(pump.getFirstSession().payload).toMatchObject({
        endedAt: getTimeAtMinute(18),
        totalMl: 90,
      });
    });

    test('has no prompt due after a late "off"', () => {
      pump.sendFrame('off', 18);

      expect(pump.getState().volumePromptSessionId).toBeNull();
    });
  });

  test.each(['tick', 'off'] as const)('ignores a late "%s" after its end was edited', (event) => {
    pump.applyChange(
      buildUpdateChange(pump.getFirstSession(), { payload: { endedAt: getTimeAtMinute(9) } }),
    );

    expect(pump.sendFrame(event, 18)).toEqual([]);
  });

  test.each(['tick', 'off'] as const)('ignores a late "%s" after it was deleted', (event) => {
    pump.applyChange(buildDeleteChange(pump.getFirstSession()));

    expect(pump.sendFrame(event, 18)).toEqual([]);
  });

  test('resumes on a new "tick"', () => {
    pump.sendFrame('tick', 16);

    expect(pump.listSessionMinutes()).toEqual([[0, null]]);
  });

  test('does not resume on a repeated "tick"', () => {
    expect(pump.sendFrame('tick', 4, { phoneMinute: 16 })).toEqual([]);
  });
});

test('a slow pump clock does not lengthen a session that the parent stops', () => {
  pump.sendFrame('on', -60, { phoneMinute: 0 });

  pump.dispatchEvent({ type: 'session_stopped' }, 5);

  expect(pump.listSessionMinutes()).toEqual([[-60, -55]]);
});
