import {
  CALL_HISTORY_PAGE_SIZE,
  type Call,
  type Profile,
  type QueuedCall,
} from '@baby-tracker/domain';
import { and, desc, eq, inArray, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';

import { callRequests } from './tables';
import { profiles } from '../accounts/tables';
import type { Executor } from '../database/database';
import { HttpError } from '../http/http-error';

export const hasOpenStatus = inArray(callRequests.status, ['waiting', 'active']);

const callColumns = {
  id: callRequests.id,
  topic: callRequests.topic,
  isVoiceOnly: callRequests.isVoiceOnly,
  summary: callRequests.summary,
  status: callRequests.status,
  statusReason: callRequests.statusReason,
  queuePosition: sql<number | null>`CASE WHEN ${callRequests.status} = 'waiting' THEN (
    SELECT count(*)::integer FROM call_requests AS queued
    WHERE queued.status = 'waiting' AND queued.sequence_number <= ${callRequests.sequenceNumber}
  ) END`,
  consultantName: sql<string | null>`nullif(${profiles.displayName}, '')`,
  createdAt: callRequests.createdAt,
  startedAt: callRequests.startedAt,
  connectedAt: callRequests.connectedAt,
  endedAt: callRequests.endedAt,
  rating: callRequests.rating,
  consultantNote: callRequests.consultantNote,
};

/** The access rule: a parent reads her requests, and a consultant those that she accepted. */
function hasParticipant({ id, role }: Profile): SQL {
  return eq(role === 'parent' ? callRequests.parentId : callRequests.consultantId, id);
}

/** Newest first. */
function selectCalls(
  executor: Executor,
  profile: Profile,
  { condition, maxCount }: { condition: SQL | undefined; maxCount: number },
): Promise<{ call: Call; sequenceNumber: number }[]> {
  return executor
    .select({ call: callColumns, sequenceNumber: callRequests.sequenceNumber })
    .from(callRequests)
    .leftJoin(profiles, eq(profiles.id, callRequests.consultantId))
    .where(and(hasParticipant(profile), condition))
    .orderBy(desc(callRequests.sequenceNumber))
    .limit(maxCount);
}

export async function findLatestCall(
  executor: Executor,
  profile: Profile,
  condition?: SQL,
): Promise<Call | null> {
  const [row] = await selectCalls(executor, profile, { condition, maxCount: 1 });
  return row?.call ?? null;
}

export function findOpenCall(executor: Executor, profile: Profile): Promise<Call | null> {
  return findLatestCall(executor, profile, hasOpenStatus);
}

/** Throws the same 404 for a missing call and for one that `profile` may not read. */
export async function getCall(executor: Executor, profile: Profile, callId: string): Promise<Call> {
  const call = await findLatestCall(executor, profile, eq(callRequests.id, callId));
  if (call === null) {
    throw new HttpError(404, 'not_found', 'This call is no longer available.');
  }
  return call;
}

export async function listCallHistory(
  executor: Executor,
  profile: Profile,
  cursor: number | null,
): Promise<{ calls: Call[]; nextCursor: number | null }> {
  const condition = and(
    eq(callRequests.status, 'ended'),
    cursor === null ? undefined : lte(callRequests.sequenceNumber, cursor),
  );
  const rows = await selectCalls(executor, profile, {
    condition,
    maxCount: CALL_HISTORY_PAGE_SIZE + 1,
  });
  return {
    calls: rows.slice(0, CALL_HISTORY_PAGE_SIZE).map(({ call }) => call),
    nextCursor: rows[CALL_HISTORY_PAGE_SIZE]?.sequenceNumber ?? null,
  };
}

export function listWaitingCalls(executor: Executor): Promise<QueuedCall[]> {
  return executor
    .select({
      id: callRequests.id,
      topic: callRequests.topic,
      isVoiceOnly: callRequests.isVoiceOnly,
      createdAt: callRequests.createdAt,
      hasSummary: isNotNull(callRequests.summary).mapWith(Boolean),
      isParentConnected: isNull(callRequests.disconnectedAt).mapWith(Boolean),
    })
    .from(callRequests)
    .where(eq(callRequests.status, 'waiting'))
    .orderBy(callRequests.sequenceNumber);
}
