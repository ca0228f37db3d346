import type { SyncState } from '@baby-tracker/domain';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These definitions type the queries. The tables and indexes are created in migrations.ts.

export const records = sqliteTable('records', {
  ownerId: text('owner_id').notNull(),
  id: text('id').notNull(),
  type: text('type').notNull(),
  babyId: text('baby_id'),
  occurredAt: integer('occurred_at').notNull(),
  payload: text('payload').notNull(),
  createdBy: text('created_by'),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  updatedByClientId: text('updated_by_client_id').notNull(),
  deletedAt: integer('deleted_at'),
  syncState: text('sync_state').$type<SyncState>().notNull(),
});

export const syncCursors = sqliteTable('sync_cursors', {
  ownerId: text('owner_id').primaryKey(),
  restoreGeneration: text('restore_generation').notNull(),
  syncVersion: integer('sync_version').notNull(),
});

export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});
