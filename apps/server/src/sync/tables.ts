import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { profiles } from '../accounts/tables';

/**
 * A writer locks its owner's row until it commits, so versions become visible in order.
 * With a sequence, a write could commit after a later version was pulled, and be missed.
 */
export const syncCounters = pgTable('sync_counters', {
  ownerId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  syncVersion: bigint({ mode: 'number' }).notNull().default(0),
});

/**
 * Times are epoch milliseconds, as on the phone. `ownerId` and `createdBy` have no foreign key,
 * whose per-row check would slow every push: `deleteAccountRecords` clears them instead.
 */
export const records = pgTable(
  'records',
  {
    ownerId: uuid().notNull(),
    id: uuid().notNull(),
    type: text().notNull(),
    babyId: uuid(),
    occurredAt: bigint({ mode: 'number' }).notNull(),
    payload: json().$type<Record<string, unknown>>().notNull(),
    createdBy: uuid(),
    createdAt: bigint({ mode: 'number' }).notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
    updatedByClientId: uuid().notNull(),
    deletedAt: bigint({ mode: 'number' }),
    syncVersion: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'records_primary_key', columns: [table.ownerId, table.id] }),
    uniqueIndex('records_sync_version_index').on(table.ownerId, table.syncVersion),
    index('records_caregiver_author_index')
      .on(table.createdBy)
      .where(sql`created_by <> owner_id`),
  ],
);

/** One row. Restoring a backup must change `restoreGeneration`, which makes every phone resync. */
export const restoreState = pgTable(
  'restore_state',
  {
    isSingleton: boolean().primaryKey().default(true),
    restoreGeneration: uuid().notNull().defaultRandom(),
    /** Null until the first restore. */
    restoredAt: timestamp({ withTimezone: true }),
  },
  () => [check('restore_state_has_one_row', sql`is_singleton`)],
);
