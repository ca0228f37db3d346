import * as v from 'valibot';

import { createEntryTimeSchema } from '../entries';
import {
  buildUpdateChange,
  type EntryContent,
  type Payload,
  type RecordChange,
  type RecordKey,
} from '../records';
import { noteSchema } from '../text';
import { MINUTE_MS } from '../time';
import {
  createFieldSchema,
  createOptionalQuantitySchema,
  createQuantityInput,
  editQuantityText,
  isWithinLimits,
  MAX_FUTURE_ENTRY_MS,
  parseDecimal,
  PUMP_SIDE_LIMITS_ML,
  PUMP_TOTAL_LIMITS_ML,
  roundToDecimals,
  UNIT_DEFINITIONS,
  type Limits,
  type QuantityInput,
  type VolumeUnit,
} from '../units';

const VOLUME_MODES = ['sides', 'total'] as const;
const DURATION_LIMITS_MINUTES: Limits = { min: 1, max: 180 };

export interface PumpDurationInput {
  /** Minutes. */
  text: string;
  /** The exact duration that `text` shows rounded. It is null once `text` is edited. */
  storedMs: number | null;
  /** True for a stored session without an end: one that is running, or an imported one. */
  isOptional: boolean;
}

export interface PumpFormValues {
  /** The start. Null stands for a session that ends at save time. */
  occurredAt: number | null;
  duration: PumpDurationInput;
  /** The fields of the other mode keep their text, but are neither validated nor saved. */
  volumeMode: (typeof VOLUME_MODES)[number];
  leftMl: QuantityInput;
  rightMl: QuantityInput;
  totalMl: QuantityInput;
  note: string;
}

type PumpSession = EntryContent<'pump_session'>;
type PumpVolumes = Pick<Payload<'pump_session'>, 'leftMl' | 'rightMl' | 'totalMl'>;

function createDurationInput(session: PumpSession | null): PumpDurationInput {
  if (session === null) {
    return { text: '', storedMs: null, isOptional: false };
  }
  if (session.payload.endedAt === null) {
    return { text: '', storedMs: null, isOptional: true };
  }
  const storedMs = session.payload.endedAt - session.occurredAt;
  return { text: String(Math.round(storedMs / MINUTE_MS)), storedMs, isOptional: false };
}

export function editPumpDurationText(input: PumpDurationInput, text: string): PumpDurationInput {
  return { ...input, text, storedMs: null };
}

function getDurationMs({ text, storedMs }: PumpDurationInput): number | null {
  const minutes = parseDecimal(text);
  return storedMs ?? (minutes === null ? null : Math.round(minutes * MINUTE_MS));
}

function findDurationError({ text, storedMs, isOptional }: PumpDurationInput): string | null {
  if (storedMs !== null || (isOptional && text.trim() === '')) {
    return null;
  }
  const minutes = parseDecimal(text);
  return minutes !== null && isWithinLimits(minutes, DURATION_LIMITS_MINUTES)
    ? null
    : `Enter ${DURATION_LIMITS_MINUTES.min} to ${DURATION_LIMITS_MINUTES.max} minutes`;
}

/** Returns the form's initial values. `session` is null for a new entry. */
export function createPumpFormValues(
  session: PumpSession | null,
  unit: VolumeUnit,
  decimalSeparator: string,
): PumpFormValues {
  const { leftMl = null, rightMl = null, totalMl = null, note = '' } = session?.payload ?? {};
  const hasOnlyTotal = totalMl !== null && leftMl === null && rightMl === null;
  return {
    occurredAt: session?.occurredAt ?? null,
    duration: createDurationInput(session),
    volumeMode: hasOnlyTotal ? 'total' : 'sides',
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

function calculateTotalMl({ leftMl, rightMl, totalMl }: PumpVolumes): number | null {
  if (leftMl === null && rightMl === null) {
    return totalMl;
  }
  return roundToDecimals((leftMl ?? 0) + (rightMl ?? 0), UNIT_DEFINITIONS.ml.storedDecimals);
}

/** Returns the total that a save would store, or null if the volume is blank or invalid. */
export function getPumpFormTotalMl(values: PumpFormValues): number | null {
  const result = v.safeParse(volumeFieldsSchema, clearHiddenVolumes(values));
  return result.success ? calculateTotalMl(result.output) : null;
}

/** Validates the form, and outputs the content of a manual session. */
export function createPumpFormSchema(
  getNow: () => number,
): v.GenericSchema<PumpFormValues, PumpSession> {
  return v.pipe(
    v.custom<PumpFormValues>((input) => typeof input === 'object'),
    v.transform(clearHiddenVolumes),
    v.object({
      ...volumeFieldsSchema.entries,
      volumeMode: v.picklist(VOLUME_MODES),
      occurredAt: v.nullable(createEntryTimeSchema(getNow)),
      duration: createFieldSchema(findDurationError, getDurationMs),
      note: noteSchema,
    }),
    v.forward(
      v.check(
        ({ occurredAt, duration }) =>
          occurredAt === null || occurredAt + (duration ?? 0) <= getNow() + MAX_FUTURE_ENTRY_MS,
        'This would end in the future. Choose an earlier start or fewer minutes',
      ),
      ['duration'],
    ),
    v.transform((fields): PumpSession => {
      const occurredAt = fields.occurredAt ?? getNow() - (fields.duration ?? 0);
      const totalMl = calculateTotalMl(fields);
      return {
        type: 'pump_session',
        occurredAt,
        payload: {
          leftMl: fields.leftMl,
          rightMl: fields.rightMl,
          totalMl,
          volumeMissing: totalMl === null,
          endedAt: fields.duration === null ? null : occurredAt + fields.duration,
          source: 'manual',
          deviceId: null,
          note: fields.note,
        },
      };
    }),
  );
}

/**
 * Saves `formOutput` to `session`, the record as it was when the form opened. It keeps the source,
 * and writes only edited times, because the pump can change them while the form is open.
 */
export function buildPumpSessionUpdate(
  session: RecordKey & PumpSession,
  formOutput: PumpSession,
): RecordChange {
  const { occurredAt } = formOutput;
  const { endedAt, leftMl, rightMl, totalMl, volumeMissing, note } = formOutput.payload;
  const payload = { leftMl, rightMl, totalMl, volumeMissing, note };
  const isEndEdited = endedAt !== null && endedAt !== session.payload.endedAt;
  return buildUpdateChange(session, {
    occurredAt: occurredAt === session.occurredAt ? undefined : occurredAt,
    payload: isEndEdited ? { ...payload, endedAt } : payload,
  });
}
