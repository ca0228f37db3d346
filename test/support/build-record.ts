import { randomUUID } from 'node:crypto';

import { isParentRecordType, type RecordContent, type SyncRecord } from '@baby-tracker/domain';

export const TEST_BABY_ID = '00000000-0000-4000-8000-0000000000b1';
export const TWIN_BABY_ID = '00000000-0000-4000-8000-0000000000b2';
const TEST_CLIENT_ID = '00000000-0000-4000-8000-0000000000c1';
/** Earlier than every test clock, so that no server refuses it as being in the future. */
export const TEST_WRITE_TIME = Date.UTC(2026, 0, 1);

/** Wraps `content` in a record of `ownerId`. The baby is `TEST_BABY_ID` unless overridden. */
export function buildRecord(
  ownerId: string,
  content: RecordContent,
  overrides: Partial<SyncRecord> = {},
): SyncRecord {
  const isBaby = content.type === 'baby';
  const id = overrides.id ?? (isBaby ? TEST_BABY_ID : randomUUID());
  const entryBabyId = isParentRecordType(content.type) ? null : TEST_BABY_ID;
  return {
    ...content,
    ownerId,
    id,
    babyId: isBaby ? id : entryBabyId,
    createdBy: ownerId,
    createdAt: TEST_WRITE_TIME,
    updatedAt: TEST_WRITE_TIME,
    updatedByClientId: TEST_CLIENT_ID,
    deletedAt: null,
    ...overrides,
  };
}
