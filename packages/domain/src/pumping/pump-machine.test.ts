import { TEST_NOW } from '@baby-tracker/test/support/build-entries';
import { createPumpHarness } from '@baby-tracker/test/support/pump-harness';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildDeleteChange, buildUpdateChange } from '../records';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { PumpFrame } from './pump-frame';
import type { PumpEvent } from './pump-machine';
import { getPumpConnectionState, getRunningPumpSession } from './pump-state';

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

test('the connection passes through the specified states', () => {
  const steps = [
    () => dispatchEvent({ type: 'app_started' }, 0),
    () => dispatchEvent({ type: 'link_changed', linkStatus: 'connecting' }, 0),
    () => dispatchEvent({ type: 'link_changed', linkStatus: 'connected' }, 0),
    () => sendFrame('on', 0),
    () => sendFrame('off', 5),
  ];

  const states = steps.map((runStep) => {
    runStep();
    return getPumpConnectionState(harness.getState());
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
    dispatchEvent({ type: 'link_changed', linkStatus: 'connected' }, 1);
  });

  test('is the time at which the link dropped', () => {
    dispatchEvent({ type: 'link_changed', linkStatus: 'disconnected' }, 30);
    dispatchEvent({ type: 'link_changed', linkStatus: 'connecting' }, 31);

    expect(harness.getState().pairedPump?.lastSeenAt).toBe(getTime(30));
  });

  test('is not advanced by a restart', () => {
    dispatchEvent({ type: 'app_started' }, 30);
    dispatchEvent({ type: 'link_changed', linkStatus: 'connecting' }, 30);

    expect(harness.getState().pairedPump?.lastSeenAt).toBe(getTime(1));
  });
});

describe('"on", then "off" after 5 minutes', () => {
  beforeEach(() => {
    sendFrame('on', 0);
    sendFrame('off', 5);
  });

  test('saves a 5-minute session', () => {
    expect(listSessionMinutes()).toEqual([[0, 5]]);
  });

  test('assigns the session to the account and to no baby', () => {
    expect(getFirstSession()).toMatchObject({ ownerId: harness.accountId, babyId: null });
  });

  test('keeps the volume prompt due across a restart', () => {
    dispatchEvent({ type: 'app_started' }, 60);

    expect(harness.getState().volumePromptSessionId).toBe(getFirstSession().id);
  });

  test('leaves the volume missing when the prompt is skipped', () => {
    dispatchEvent({ type: 'volume_prompt_closed', sessionId: getFirstSession().id }, 6);

    expect(getFirstSession().payload).toMatchObject({ totalMl: null, volumeMissing: true });
  });

  test('does not repeat a skipped prompt', () => {
    dispatchEvent({ type: 'volume_prompt_closed', sessionId: getFirstSession().id }, 6);

    expect(harness.getState().volumePromptSessionId).toBeNull();
  });

  test("keeps a later session's prompt due when the first prompt closes", () => {
    sendFrame('on', 6, { sessionNo: 2 });
    sendFrame('off', 7, { sessionNo: 2 });

    dispatchEvent({ type: 'volume_prompt_closed', sessionId: getFirstSession().id }, 8);

    expect(harness.getState().volumePromptSessionId).toBe(harness.listSessions()[1].id);
  });
});

describe('a running session', () => {
  beforeEach(() => {
    sendFrame('on', 0);
    sendFrame('tick', 4);
  });

  test.each([0, 5])('is not duplicated by a second "on" stamped minute %i', (pumpMinute) => {
    sendFrame('on', pumpMinute, { phoneMinute: 5 });

    expect(listSessionMinutes()).toEqual([[0, null]]);
  });

  test('keeps counting after a restart exactly 10 minutes after its last frame', () => {
    dispatchEvent({ type: 'app_started' }, 14);

    expect(getRunningPumpSession(harness.getState(), getTime(14))?.elapsedSeconds).toBe(14 * 60);
  });

  test('ends at an "off" that is the first event after the timeout', () => {
    sendFrame('off', 20);

    expect(listSessionMinutes()).toEqual([[0, 20]]);
  });

  test('ends at its last frame when the next session starts', () => {
    sendFrame('on', 8, { sessionNo: 2 });

    expect(listSessionMinutes()).toEqual([
      [0, 4],
      [8, null],
    ]);
  });

  test.each<PumpEvent>([
    { type: 'session_stopped' },
    { type: 'pump_forgotten' },
    { ...PAIRED_EVENT, deviceId: 'pump-2' },
  ])('ends at the time of $type', (event) => {
    dispatchEvent(event, 6);

    expect(listSessionMinutes()).toEqual([[0, 6]]);
  });

  test('ignores the pump after the parent stopped it', () => {
    dispatchEvent({ type: 'session_stopped' }, 6);

    expect([...sendFrame('tick', 7), ...sendFrame('off', 8)]).toEqual([]);
  });

  test('ignores the pump after the parent deleted it', () => {
    harness.applyChange(buildDeleteChange(getFirstSession()));

    expect([...sendFrame('tick', 7), ...sendFrame('off', 8)]).toEqual([]);
  });

  test("continues when the pump's clock is set", () => {
    sendFrame('tick', YEAR_MINUTES + 5, { phoneMinute: 5 });
    sendFrame('off', YEAR_MINUTES + 9, { phoneMinute: 9 });

    expect(listSessionMinutes()).toEqual([[0, 9]]);
  });
});

describe('a session without a frame for more than 10 minutes', () => {
  beforeEach(() => {
    sendFrame('on', 0);
    sendFrame('tick', 4);
    dispatchEvent({ type: 'check_requested' }, 15);
  });

  test('ends when the pump was last seen', () => {
    expect(listSessionMinutes()).toEqual([[0, 4]]);
  });

  test('has the link-loss notice due', () => {
    expect(harness.getState().linkLossSessionId).toBe(getFirstSession().id);
  });

  test('does not repeat a closed notice', () => {
    dispatchEvent({ type: 'link_loss_notice_closed' }, 16);
    dispatchEvent({ type: 'check_requested' }, 30);

    expect(harness.getState().linkLossSessionId).toBeNull();
  });

  test('takes its end from a late "off"', () => {
    sendFrame('off', 12, { phoneMinute: 300 });

    expect(listSessionMinutes()).toEqual([[0, 12]]);
  });

  test('has no notice due after a late "off"', () => {
    sendFrame('off', 18);

    expect(harness.getState().linkLossSessionId).toBeNull();
  });

  describe('to which the parent added only a volume', () => {
    beforeEach(() => {
      const payload = { totalMl: 90, volumeMissing: false };
      harness.applyChange(buildUpdateChange(getFirstSession(), { payload }));
    });

    test('takes only its end from a late "off"', () => {
      sendFrame('off', 18);

      expect(getFirstSession().payload).toMatchObject({ endedAt: getTime(18), totalMl: 90 });
    });

    test('has no prompt due after a late "off"', () => {
      sendFrame('off', 18);

      expect(harness.getState().volumePromptSessionId).toBeNull();
    });
  });

  test.each(['tick', 'off'] as const)('ignores a late "%s" after its end was edited', (event) => {
    harness.applyChange(buildUpdateChange(getFirstSession(), { payload: { endedAt: getTime(9) } }));

    expect(sendFrame(event, 18)).toEqual([]);
  });

  test.each(['tick', 'off'] as const)('ignores a late "%s" after it was deleted', (event) => {
    harness.applyChange(buildDeleteChange(getFirstSession()));

    expect(sendFrame(event, 18)).toEqual([]);
  });

  test('resumes on a new "tick"', () => {
    sendFrame('tick', 16);

    expect(listSessionMinutes()).toEqual([[0, null]]);
  });

  test('does not resume on a repeated "tick"', () => {
    expect(sendFrame('tick', 4, { phoneMinute: 16 })).toEqual([]);
  });
});

test('a slow pump clock does not lengthen a session that the parent stops', () => {
  sendFrame('on', -60, { phoneMinute: 0 });

  dispatchEvent({ type: 'session_stopped' }, 5);

  expect(listSessionMinutes()).toEqual([[-60, -55]]);
});
