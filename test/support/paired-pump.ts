import { MINUTE_MS, SECOND_MS, type PumpEvent, type PumpFrame } from '@baby-tracker/domain';

import { TEST_NOW } from './build-entries';
import { createPumpHarness } from './pump-harness';

export const PAIRED_EVENT = { type: 'pump_paired', deviceId: 'pump-1', name: 'Pump' } as const;
export const YEAR_MINUTES = 365 * 24 * 60;

export function getTimeAtMinute(minute: number) {
  return TEST_NOW + minute * MINUTE_MS;
}

/** A pump harness that is paired at minute 0. Its times are minutes after `TEST_NOW`. */
export function createPairedPump() {
  const harness = createPumpHarness();

  function dispatchEvent(event: PumpEvent, minute: number) {
    return harness.dispatchEvent(event, getTimeAtMinute(minute));
  }

  function sendFrame(
    event: PumpFrame['event'],
    pumpMinute: number,
    { sessionNo = 1, phoneMinute = pumpMinute } = {},
  ) {
    const frame = { event, sessionNo, ts: getTimeAtMinute(pumpMinute) / SECOND_MS };
    return dispatchEvent({ type: 'frame_received', frame }, phoneMinute);
  }

  /** Returns each session's start and end. */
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

  dispatchEvent(PAIRED_EVENT, 0);
  return { ...harness, dispatchEvent, sendFrame, listSessionMinutes, getFirstSession };
}
