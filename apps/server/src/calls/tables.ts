import { CALL_STATUS_REASONS, CALL_STATUSES, CALL_TOPICS } from '@baby-tracker/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { profiles, roleEnum } from '../accounts/tables';
import { socketConnections } from '../realtime/tables';

export const ACTIVE_CONSULTANT_INDEX = 'call_requests_active_consultant_index';

export const callTopicEnum = pgEnum('call_topic', CALL_TOPICS);
export const callStatusEnum = pgEnum('call_status', CALL_STATUSES);
export const callStatusReasonEnum = pgEnum('call_status_reason', CALL_STATUS_REASONS);

/** A row holds a CallState, whose times are epoch milliseconds. Its `id` names the call's room. */
export const callRequests = pgTable(
  'call_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the queue and the histories, whatever the instances' clocks say. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    parentId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** The parent keeps the call and its note when the consultant's account is deleted. */
    consultantId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    topic: callTopicEnum().notNull(),
    isVoiceOnly: boolean().notNull(),
    summary: text(),
    status: callStatusEnum().notNull(),
    statusReason: callStatusReasonEnum(),
    createdAt: bigint({ mode: 'number' }).notNull(),
    expiresAt: bigint({ mode: 'number' }).notNull(),
    startedAt: bigint({ mode: 'number' }),
    connectedAt: bigint({ mode: 'number' }),
    disconnectedAt: bigint({ mode: 'number' }),
    endedAt: bigint({ mode: 'number' }),
    rating: smallint(),
    consultantNote: text(),
  },
  (table) => [
    uniqueIndex('call_requests_open_parent_index')
      .on(table.parentId)
      .where(sql`status IN ('waiting', 'active')`),
    uniqueIndex(ACTIVE_CONSULTANT_INDEX)
      .on(table.consultantId)
      .where(sql`status = 'active'`),
    index('call_requests_queue_index')
      .on(table.sequenceNumber)
      .where(sql`status = 'waiting'`),
    index('call_requests_parent_history_index').on(table.parentId, table.sequenceNumber),
    index('call_requests_consultant_history_index').on(table.consultantId, table.sequenceNumber),
    check(
      'call_requests_active_has_consultant',
      sql`status <> 'active' OR consultant_id IS NOT NULL`,
    ),
    check(
      'call_requests_consultant_needs_start',
      sql`consultant_id IS NULL OR started_at IS NOT NULL`,
    ),
    check(
      'call_requests_started_at_matches_status',
      sql`(started_at IS NOT NULL) = (status IN ('active', 'ended'))`,
    ),
    check(
      'call_requests_ended_at_matches_status',
      sql`(ended_at IS NULL) = (status IN ('waiting', 'active'))`,
    ),
    check('call_requests_rating_in_range', sql`rating BETWEEN 1 AND 5`),
    check(
      'call_requests_feedback_needs_end',
      sql`status = 'ended' OR (rating IS NULL AND consultant_note IS NULL)`,
    ),
  ],
);

/** The sockets in an active call's room: at most one for each role. */
export const callParticipants = pgTable(
  'call_participants',
  {
    callId: uuid()
      .notNull()
      .references(() => callRequests.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
    connectionId: uuid()
      .notNull()
      .references(() => socketConnections.id, { onDelete: 'cascade' }),
    /** The same for both participants. Every join replaces it. */
    negotiationId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ name: 'call_participants_primary_key', columns: [table.callId, table.role] }),
    index('call_participants_connection_id_index').on(table.connectionId),
  ],
);
