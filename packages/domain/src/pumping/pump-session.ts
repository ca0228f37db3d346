import type { EntryContent, Payload, RecordContent } from '../records';
import { roundToDecimals, UNIT_DEFINITIONS } from '../units';

export type PumpVolumes = Pick<Payload<'pump_session'>, 'leftMl' | 'rightMl' | 'totalMl'>;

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

/** Returns the sum of the sides, or `totalMl` if neither side has a volume. */
export function calculatePumpTotalMl({ leftMl, rightMl, totalMl }: PumpVolumes): number | null {
  if (leftMl === null && rightMl === null) {
    return totalMl;
  }
  return roundToDecimals((leftMl ?? 0) + (rightMl ?? 0), UNIT_DEFINITIONS.ml.storedDecimals);
}

/** Sides of 0 beside a total mean that the file's app did not record the split. */
export function resolveImportedVolumes(
  volumes: PumpVolumes,
): PumpVolumes & { volumeMissing: boolean } {
  const isUnsplit = calculatePumpTotalMl(volumes) === 0 && (volumes.totalMl ?? 0) > 0;
  const leftMl = isUnsplit ? null : volumes.leftMl;
  const rightMl = isUnsplit ? null : volumes.rightMl;
  const totalMl = calculatePumpTotalMl({ leftMl, rightMl, totalMl: volumes.totalMl });
  return { leftMl, rightMl, totalMl, volumeMissing: totalMl === null };
}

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
