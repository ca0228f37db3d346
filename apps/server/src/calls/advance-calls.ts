import {
  applyCallDeadlines,
  applyCallEvent,
  applyCallPresence,
  type CallEvent,
  type CallPresence,
  type CallState,
  type Profile,
} from '@baby-tracker/domain';
import { count, eq, sql, type SQL } from 'drizzle-orm';

import type { Executor, Transaction } from '../database/database';
import { socketConnections } from '../realtime/tables';
import type { ServerContext } from '../server-context';
import { announceCallChange, announceQueueChange } from './announcements';
import { findOpenCall, hasOpenStatus } from './read-calls';
import { callParticipants, callRequests } from './tables';

interface CallSnapshot {
  callId: string;
  state: CallState;
  presence: CallPresence;
}

const stateColumns = {
  status: callRequests.status,
  statusReason: callRequests.statusReason,
  parentId: callRequests.parentId,
  consultantId: callRequests.consultantId,
  expiresAt: callRequests.expiresAt,
  startedAt: callRequests.startedAt,
  connectedAt: callRequests.connectedAt,
  disconnectedAt: callRequests.disconnectedAt,
  endedAt: callRequests.endedAt,
};

function selectSnapshots(executor: Executor, condition: SQL): Promise<CallSnapshot[]> {
  // With EXISTS and a long queue, PostgreSQL would scan every socket instead of using the index.
  const parentSocketCount = executor
    .select({ count: count() })
    .from(socketConnections)
    .where(eq(socketConnections.accountId, callRequests.parentId));
  const participantCount = executor
    .select({ count: count() })
    .from(callParticipants)
    .where(eq(callParticipants.callId, callRequests.id));
  const presence = {
    isParentConnected: sql<boolean>`${parentSocketCount} > 0`,
    isRoomOccupied: sql<boolean>`${participantCount} > 0`,
  };
  return executor
    .select({ callId: callRequests.id, state: stateColumns, presence })
    .from(callRequests)
    .where(condition);
}

/** Deadlines come first, so one that has passed holds however late the server notices it. */
function getNextState(
  { state, presence }: CallSnapshot,
  now: number,
  event?: CallEvent,
): CallState {
  const currentState = applyCallPresence(applyCallDeadlines(state, now), presence, now);
  return event === undefined ? currentState : applyCallEvent(currentState, event, now);
}

/** Every change to a call's state or room holds this lock, which orders them across instances. */
export async function lockCall(transaction: Transaction, callId: string): Promise<void> {
  await transaction
    .select({ id: callRequests.id })
    .from(callRequests)
    .where(eq(callRequests.id, callId))
    .for('update');
}

/**
 * Applies deadlines, presence and `event` to a call, then stores and announces any change.
 * Returns null if `callId` does not exist.
 */
export async function advanceCall(
  context: ServerContext,
  callId: string,
  event?: CallEvent,
): Promise<CallState | null> {
  const transition = await context.database.transaction(async (transaction) => {
    await lockCall(transaction, callId);
    const [snapshot] = await selectSnapshots(transaction, eq(callRequests.id, callId));
    if (snapshot === undefined) {
      return null;
    }
    const nextState = getNextState(snapshot, context.clock.getNow(), event);
    if (nextState !== snapshot.state) {
      await transaction.update(callRequests).set(nextState).where(eq(callRequests.id, callId));
    }
    // A room belongs to one acceptance, and a join can time out in the step that accepts again.
    if (
      nextState.status !== snapshot.state.status ||
      nextState.startedAt !== snapshot.state.startedAt
    ) {
      await transaction.delete(callParticipants).where(eq(callParticipants.callId, callId));
    }
    return { previousState: snapshot.state, nextState };
  });
  if (transition === null) {
    return null;
  }
  const { previousState, nextState } = transition;
  if (nextState !== previousState) {
    await announceCallChange(context, nextState.parentId);
  }
  if (nextState.status !== previousState.status) {
    await announceQueueChange(context);
  }
  return nextState;
}

/** Any number of instances may run this at once. It locks only the calls that need a change. */
export async function advanceOpenCalls(context: ServerContext): Promise<void> {
  for (const snapshot of await selectSnapshots(context.database, hasOpenStatus)) {
    if (getNextState(snapshot, context.clock.getNow()) !== snapshot.state) {
      await advanceCall(context, snapshot.callId);
    }
  }
}

/** Takes an account out of its open call, before it signs out or is deleted. */
export async function withdrawFromOpenCall(
  context: ServerContext,
  profile: Profile,
): Promise<void> {
  const call = await findOpenCall(context.database, profile);
  if (call !== null) {
    await advanceCall(context, call.id, { type: 'sign_out', accountId: profile.id });
  }
}
