import type { Baby, LocalRecord, RecordKey, RecordType, TimerType } from '@baby-tracker/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Executor } from './local-database';
import { selectRecords } from './record-rows';
import { records } from './tables';

/** Lists the babies of every log on this phone, in the order in which they were added. */
export function listBabies(executor: Executor): Promise<Baby[]> {
  return selectRecords<'baby'>(
    executor,
    sql`WHERE type = 'baby' AND deleted_at IS NULL ORDER BY created_at, id`,
  );
}

/** Returns null if the record is missing, deleted or of another type. */
export async function findRecord<Type extends RecordType>(
  executor: Executor,
  type: Type,
  { ownerId, id }: RecordKey,
): Promise<LocalRecord<Type> | null> {
  const [record] = await selectRecords<Type>(
    executor,
    sql`WHERE owner_id = ${ownerId} AND id = ${id} AND type = ${type} AND deleted_at IS NULL`,
  );
  return record ?? null;
}

/** Lists the unfinished timers of every baby that is not deleted, oldest first. */
export function listActiveTimers<Type extends TimerType>(
  executor: Executor,
  type: Type,
): Promise<LocalRecord<Type>[]> {
  return selectRecords(
    executor,
    sql`WHERE type = ${type} AND deleted_at IS NULL
      AND NOT EXISTS (
        SELECT 1 FROM records AS entry
        WHERE entry.owner_id = records.owner_id AND entry.id = records.payload ->> 'entryId')
      AND (baby_id IS NULL OR EXISTS (
        SELECT 1 FROM records AS baby
        WHERE baby.owner_id = records.owner_id AND baby.id = records.baby_id AND baby.deleted_at IS NULL))
      ORDER BY occurred_at, id`,
  );
}

/** Lists the baby's own key and those of all its records. */
export function listBabyRecordKeys(executor: Executor, baby: RecordKey): Promise<RecordKey[]> {
  return executor
    .select({ ownerId: records.ownerId, id: records.id })
    .from(records)
    .where(
      and(
        eq(records.ownerId, baby.ownerId),
        eq(records.babyId, baby.id),
        isNull(records.deletedAt),
      ),
    );
}
