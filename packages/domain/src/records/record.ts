import * as v from 'valibot';

import type { EntryType, Payload, RecordType } from './payloads';
import { idSchema, timestampSchema } from './primitives';

function isPlainObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The envelope of everything that syncs. `type` may be one that only a newer app knows. */
export const syncRecordSchema = v.object({
  ownerId: idSchema,
  id: idSchema,
  type: v.pipe(v.string(), v.regex(/^[a-z_]{1,40}$/, 'Expected 1 to 40 characters of a-z and _')),
  /** A baby's is its own ID. Null in a record that belongs to the parent. */
  babyId: v.nullable(idSchema),
  occurredAt: timestampSchema,
  payload: v.custom<Record<string, unknown>>(isPlainObject, 'Expected an object'),
  /** Null once the author's account is deleted. */
  createdBy: v.nullable(idSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  updatedByClientId: idSchema,
  deletedAt: v.nullable(timestampSchema),
});

export type SyncRecord = v.InferOutput<typeof syncRecordSchema>;

export type RecordKey = Pick<SyncRecord, 'ownerId' | 'id'>;

/** A record's type, time and payload, without its identity and version. */
export type RecordContent<Type extends RecordType = RecordType> = {
  [Member in Type]: { type: Member; occurredAt: number; payload: Payload<Member> };
}[Type];

export type EntryContent<Type extends EntryType = EntryType> = RecordContent<Type>;

export type SyncState = 'pending' | 'synced' | 'rejected';

/** A record of a known type, as the phone stores it. */
export type LocalRecord<Type extends RecordType = RecordType> = RecordContent<Type> &
  Omit<SyncRecord, 'type' | 'occurredAt' | 'payload'> & { syncState: SyncState };

export type Entry<Type extends EntryType = EntryType> = LocalRecord<Type>;
export type Baby = LocalRecord<'baby'>;

export function filterByType<Content extends { type: string }, Type extends Content['type']>(
  contents: readonly Content[],
  type: Type,
): Extract<Content, { type: Type }>[] {
  return contents.filter(
    (content): content is Extract<Content, { type: Type }> => content.type === type,
  );
}
