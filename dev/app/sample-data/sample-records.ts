import {
  addDays,
  getEntryDurationSeconds,
  getLocalDate,
  getRecordScope,
  listDates,
  SECOND_MS,
  type Payload,
  type RecordContent,
  type SyncRecord,
} from '@baby-tracker/domain';

import { createSampleDay } from './sample-day';

/** In the past on every clock, so the server accepts the records and any edit wins over them. */
const SAMPLE_WRITE_TIME = Date.UTC(2026, 0, 1);

interface SampleOptions {
  ownerId: string;
  /** The baby's age in days. Every day since her birth has entries. */
  dayCount: number;
  now: number;
  timeZone: string;
  createId: () => string;
  babyId?: string;
  baby?: Partial<Payload<'baby'>>;
}

/** A Lehmer generator with a fixed seed, so that screenshots and benchmarks are repeatable. */
function createRandomIntegerSource(): (min: number, max: number) => number {
  let state = 20_270_108;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  };
}

/** Returns a sample baby, followed by her entries up to `now`. */
export function createSampleRecords({
  ownerId,
  dayCount,
  now,
  timeZone,
  createId,
  babyId = createId(),
  baby,
}: SampleOptions): SyncRecord[] {
  const today = getLocalDate(now, timeZone);
  const birthDate = addDays(today, -dayCount);
  const getRandomInteger = createRandomIntegerSource();
  const version = {
    createdBy: ownerId,
    createdAt: SAMPLE_WRITE_TIME,
    updatedAt: SAMPLE_WRITE_TIME,
    updatedByClientId: createId(),
    deletedAt: null,
  };

  function createRecord(id: string, content: RecordContent): SyncRecord {
    return {
      id,
      ...getRecordScope(content.type, { ownerId, id: babyId }, ownerId),
      ...content,
      ...version,
    };
  }

  const entries = listDates({ firstDate: birthDate, lastDate: today })
    .flatMap((date, ageDays) => createSampleDay({ date, ageDays, timeZone, getRandomInteger }))
    .filter((entry) => entry.occurredAt + (getEntryDurationSeconds(entry) ?? 0) * SECOND_MS <= now);
  const payload = {
    name: 'Mia',
    birthDate,
    units: 'metric',
    sex: 'female',
    dueDate: null,
    birthWeightKg: 3.3,
    ...baby,
  } as const;
  return [
    createRecord(babyId, { type: 'baby', occurredAt: now, payload }),
    ...entries.map((entry) => createRecord(createId(), entry)),
  ];
}
