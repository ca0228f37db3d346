import * as v from 'valibot';

import { BLANK_SESSION_PAYLOAD, calculatePumpTotalMl, type PumpVolumes } from './pump-session';
import { getEntryDurationSeconds } from '../entries';
import type { Formatter } from '../format';
import type { EntryContent, Payload } from '../records';
import { noteSchema } from '../text';
import { SECOND_MS } from '../time';
import {
  createFieldSchema,
  createOptionalQuantitySchema,
  createQuantityInput,
  DISPLAY_UNITS,
  editQuantityText,
  getQuantityValue,
  isWithinLimits,
  MAX_FUTURE_ENTRY_MS,
  PUMP_SIDE_LIMITS_ML,
  PUMP_TOTAL_LIMITS_ML,
  type Limits,
  type QuantityInput,
} from '../units';

export const PUMP_DURATION_LIMITS_SECONDS: Limits = { min: 60, max: 180 * 60 };
const FIRST_DURATION_SECONDS = 15 * 60;

export interface PumpFormValues {
  durationSeconds: QuantityInput;
  /** The fields of the other mode keep their text, but are neither validated nor saved. */
  volumeMode: 'sides' | 'total';
  leftMl: QuantityInput;
  rightMl: QuantityInput;
  totalMl: QuantityInput;
  note: string;
}

type PumpSession = EntryContent<'pump_session'>;

export interface PumpFormOutput extends PumpVolumes {
  /** Null if the duration of a stored session was not edited. */
  durationSeconds: number | null;
  note: string;
}

function getVolumeMode(sessions: readonly PumpSession[]): PumpFormValues['volumeMode'] {
  const volumes = sessions.find(({ payload }) => payload.totalMl !== null)?.payload;
  return volumes?.leftMl === null && volumes.rightMl === null ? 'total' : 'sides';
}

function suggestDurationSeconds(sessions: readonly PumpSession[]): number {
  const latestSeconds = sessions
    .map((session) => getEntryDurationSeconds(session) ?? 0)
    .find((seconds) => isWithinLimits(seconds, PUMP_DURATION_LIMITS_SECONDS));
  return Math.round((latestSeconds ?? FIRST_DURATION_SECONDS) / 60) * 60;
}

/**
 * Returns the form's initial values. `session` is null for a new entry, which takes its duration
 * and its volume mode, but no volume, from `recentSessions` (newest first).
 */
export function createPumpFormValues(
  session: PumpSession | null,
  recentSessions: readonly PumpSession[],
  { units, decimalSeparator }: Pick<Formatter, 'units' | 'decimalSeparator'>,
): PumpFormValues {
  const { leftMl, rightMl, totalMl, note } = session?.payload ?? BLANK_SESSION_PAYLOAD;
  const unit = DISPLAY_UNITS[units].volume;
  const durationSeconds = session
    ? getEntryDurationSeconds(session)
    : suggestDurationSeconds(recentSessions);
  return {
    durationSeconds: createQuantityInput(durationSeconds, 'min', decimalSeparator),
    volumeMode: getVolumeMode(session ? [session, ...recentSessions] : recentSessions),
    leftMl: createQuantityInput(leftMl, unit, decimalSeparator),
    rightMl: createQuantityInput(rightMl, unit, decimalSeparator),
    totalMl: createQuantityInput(totalMl, unit, decimalSeparator),
    note,
  };
}

const volumeFieldsSchema = v.object({
  leftMl: createOptionalQuantitySchema(PUMP_SIDE_LIMITS_ML, 'an amount'),
  rightMl: createOptionalQuantitySchema(PUMP_SIDE_LIMITS_ML, 'an amount'),
  totalMl: createOptionalQuantitySchema(PUMP_TOTAL_LIMITS_ML, 'an amount'),
});

function clearHiddenVolumes(values: PumpFormValues): PumpFormValues {
  const { volumeMode, leftMl, rightMl, totalMl } = values;
  return volumeMode === 'sides'
    ? { ...values, totalMl: editQuantityText(totalMl, '') }
    : { ...values, leftMl: editQuantityText(leftMl, ''), rightMl: editQuantityText(rightMl, '') };
}

/** Returns the total that a save would store, or null if the volume is blank or invalid. */
export function getPumpFormTotalMl(values: PumpFormValues): number | null {
  const result = v.safeParse(volumeFieldsSchema, clearHiddenVolumes(values));
  return result.success ? calculatePumpTotalMl(result.output) : null;
}

interface DurationRules {
  /** The initial text for a stored session, and null for a new one. It is always valid. */
  storedDurationText: string | null;
  /** Null for a session that ends at save time. */
  startTime: number | null;
  getNow: () => number;
}

function findDurationError(
  input: QuantityInput,
  { storedDurationText, startTime, getNow }: DurationRules,
): string | null {
  if (input.text === storedDurationText) {
    return null;
  }
  const seconds = getQuantityValue(input);
  if (seconds === null || !isWithinLimits(seconds, PUMP_DURATION_LIMITS_SECONDS)) {
    const { min, max } = PUMP_DURATION_LIMITS_SECONDS;
    return `Enter ${min / 60} to ${max / 60} minutes`;
  }
  return startTime !== null && startTime + seconds * SECOND_MS > getNow() + MAX_FUTURE_ENTRY_MS
    ? 'This would end in the future. Choose an earlier start or fewer minutes'
    : null;
}

export function createPumpFormSchema(
  rules: DurationRules,
): v.GenericSchema<PumpFormValues, PumpFormOutput> {
  return v.pipe(
    v.custom<PumpFormValues>((input) => typeof input === 'object'),
    v.transform(clearHiddenVolumes),
    v.object({
      ...volumeFieldsSchema.entries,
      volumeMode: v.picklist(['sides', 'total']),
      durationSeconds: createFieldSchema(
        (input: QuantityInput) => findDurationError(input, rules),
        (input) => (input.text === rules.storedDurationText ? null : getQuantityValue(input)),
      ),
      note: noteSchema,
    }),
  );
}

function getStoredDurationMs({ occurredAt, payload }: PumpSession): number | null {
  return payload.endedAt === null ? null : payload.endedAt - occurredAt;
}

/**
 * `storedSession` is null for a new entry. Pass the record as it is at save time, because a paired
 * pump can end it while the form is open.
 */
export function buildPumpPayload(
  output: PumpFormOutput,
  occurredAt: number,
  storedSession: PumpSession | null,
): Payload<'pump_session'> {
  const { durationSeconds, leftMl, rightMl, note } = output;
  const storedDurationMs = storedSession && getStoredDurationMs(storedSession);
  const durationMs = durationSeconds === null ? storedDurationMs : durationSeconds * SECOND_MS;
  const totalMl = calculatePumpTotalMl(output);
  return {
    ...(storedSession?.payload ?? BLANK_SESSION_PAYLOAD),
    endedAt: durationMs === null ? null : occurredAt + durationMs,
    leftMl,
    rightMl,
    totalMl,
    volumeMissing: totalMl === null,
    note,
  };
}
