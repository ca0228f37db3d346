import * as v from 'valibot';

import { createTextSchema, nameSchema, noteSchema } from '../text';
import { localDateSchema } from '../time';
import {
  BOTTLE_LIMITS_ML,
  HEAD_LIMITS_CM,
  HEIGHT_LIMITS_CM,
  MAX_SIDE_SECONDS,
  MAX_SLEEP_SECONDS,
  PUMP_SIDE_LIMITS_ML,
  PUMP_TOTAL_LIMITS_ML,
  TEMPERATURE_LIMITS_CELSIUS,
  UNIT_SYSTEMS,
  WEIGHT_LIMITS_KG,
  type Limits,
} from '../units';
import { idSchema, timestampSchema } from './primitives';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const BOTTLE_CONTENTS = ['breast_milk', 'formula', 'other'] as const;
export type BottleContent = (typeof BOTTLE_CONTENTS)[number];

export const DIAPER_KINDS = ['wet', 'dirty', 'both'] as const;
export type DiaperKind = (typeof DIAPER_KINDS)[number];

/** The limit of a medicine's name, a dose, a food and a color. */
export const MAX_LABEL_LENGTH = 120;
export const labelSchema = createTextSchema(MAX_LABEL_LENGTH);

function createMeasureSchema({ min, max }: Limits): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createCountSchema(max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(max));
}

/** An entry's start time is the record's `occurredAt`, so no payload repeats it. */
const ENTRY_PAYLOAD_SCHEMAS = {
  feed: v.object({
    leftSeconds: createCountSchema(MAX_SIDE_SECONDS),
    rightSeconds: createCountSchema(MAX_SIDE_SECONDS),
    /** Null only in an imported feed. */
    lastSide: v.nullable(v.picklist(SIDES)),
    source: v.picklist(['timer', 'manual']),
    note: noteSchema,
  }),
  bottle: v.object({
    amountMl: createMeasureSchema(BOTTLE_LIMITS_ML),
    content: v.picklist(BOTTLE_CONTENTS),
    note: noteSchema,
  }),
  pump_session: v.object({
    /** Null while a paired pump runs, and in an imported session of unknown length. */
    endedAt: v.nullable(timestampSchema),
    source: v.picklist(['device', 'manual']),
    deviceId: v.nullable(labelSchema),
    leftMl: v.nullable(createMeasureSchema(PUMP_SIDE_LIMITS_ML)),
    rightMl: v.nullable(createMeasureSchema(PUMP_SIDE_LIMITS_ML)),
    totalMl: v.nullable(createMeasureSchema(PUMP_TOTAL_LIMITS_ML)),
    volumeMissing: v.boolean(),
    note: noteSchema,
  }),
  diaper: v.object({
    kind: v.picklist(DIAPER_KINDS),
    /** The `id` of one of `STOOL_COLORS`, or any text in an imported diaper. */
    color: v.nullable(labelSchema),
    note: noteSchema,
  }),
  growth: v.object({
    /** The day of the measurement on every phone. `occurredAt` only orders the record. */
    date: localDateSchema,
    heightCm: v.nullable(createMeasureSchema(HEIGHT_LIMITS_CM)),
    weightKg: v.nullable(createMeasureSchema(WEIGHT_LIMITS_KG)),
    headCm: v.nullable(createMeasureSchema(HEAD_LIMITS_CM)),
    note: noteSchema,
  }),
  sleep: v.object({ durationSeconds: createCountSchema(MAX_SLEEP_SECONDS), note: noteSchema }),
  medicine: v.object({ name: labelSchema, dose: labelSchema, note: noteSchema }),
  temperature: v.object({
    celsius: createMeasureSchema(TEMPERATURE_LIMITS_CELSIUS),
    note: noteSchema,
  }),
  solids: v.object({ food: labelSchema, note: noteSchema }),
  note: v.object({ note: noteSchema }),
};

/** A timer starts at `occurredAt`, and is finished once a record with the ID `entryId` exists. */
const TIMER_PAYLOAD_SCHEMAS = {
  feed_timer: v.object({
    entryId: idSchema,
    /** `leftMs` and `rightMs` hold completed segments. They exclude the running segment. */
    leftMs: createCountSchema(Number.MAX_SAFE_INTEGER),
    rightMs: createCountSchema(Number.MAX_SAFE_INTEGER),
    firstSide: v.picklist(SIDES),
    side: v.picklist(SIDES),
    /** Null while the timer is paused. */
    segmentStartedAt: v.nullable(timestampSchema),
  }),
  pump_timer: v.object({ entryId: idSchema }),
  sleep_timer: v.object({ entryId: idSchema }),
};

export const PAYLOAD_SCHEMAS = {
  baby: v.object({
    name: nameSchema,
    birthDate: localDateSchema,
    units: v.picklist(UNIT_SYSTEMS),
    sex: v.nullable(v.picklist(SEXES)),
    dueDate: v.nullable(localDateSchema),
    birthWeightKg: v.nullable(createMeasureSchema(WEIGHT_LIMITS_KG)),
  }),
  ...ENTRY_PAYLOAD_SCHEMAS,
  ...TIMER_PAYLOAD_SCHEMAS,
};

export type RecordType = keyof typeof PAYLOAD_SCHEMAS;
export type EntryType = keyof typeof ENTRY_PAYLOAD_SCHEMAS;
export type TimerType = keyof typeof TIMER_PAYLOAD_SCHEMAS;

type PayloadsByType = { [Type in RecordType]: v.InferOutput<(typeof PAYLOAD_SCHEMAS)[Type]> };
export type Payload<Type extends RecordType> = PayloadsByType[Type];

export const ENTRY_TYPES = Object.keys(ENTRY_PAYLOAD_SCHEMAS) as EntryType[];

export const RECORD_TYPES: ReadonlySet<string> = new Set(Object.keys(PAYLOAD_SCHEMAS));

export function isRecordType(type: string): type is RecordType {
  return RECORD_TYPES.has(type);
}

/** Records of these types belong to the parent. They have no `babyId`, so no caregiver gets them. */
export function isParentRecordType(type: RecordType): boolean {
  return type === 'pump_session' || type === 'pump_timer';
}
