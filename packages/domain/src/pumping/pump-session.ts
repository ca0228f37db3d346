import type { EntryContent, Payload, RecordContent } from '../records';

export const BLANK_SESSION_PAYLOAD: Payload<'pump_session'> = {
  endedAt: null,
  source: 'manual',
  deviceId: null,
  leftMl: null,
  rightMl: null,
  totalMl: null,
  volumeMissing: true,
  note: '',
};

/** A manual session without an end is an imported one of unknown length. */
export function isPumpSessionRunning({ payload }: EntryContent<'pump_session'>): boolean {
  return payload.source === 'device' && payload.endedAt === null;
}

export function startPumpTimer(entryId: string, now: number): RecordContent<'pump_timer'> {
  return { type: 'pump_timer', occurredAt: now, payload: { entryId } };
}

/** Returns the session that the timer has measured, marked "volume missing". */
export function stopPumpTimer(
  { occurredAt }: RecordContent<'pump_timer'>,
  now: number,
): EntryContent<'pump_session'> {
  return {
    type: 'pump_session',
    occurredAt,
    payload: { ...BLANK_SESSION_PAYLOAD, endedAt: Math.max(occurredAt, now) },
  };
}
