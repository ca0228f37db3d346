import { buildUpdateChange, type Entry, type RecordChange } from '../records';
import {
  estimateRecordTime,
  findRunningSession,
  getLastFrameTime,
  type OpenSession,
  type PumpState,
  type SessionRange,
} from './pump-state';
import { getSessionRange } from './session-matching';

type StoredSession = Pick<
  Entry<'pump_session'>,
  'ownerId' | 'id' | 'type' | 'occurredAt' | 'payload' | 'deletedAt'
>;

export interface PumpContext {
  /** The phone's time when the event occurred. */
  now: number;
  accountId: string;
  /** An unused record ID, taken if the event starts a session. */
  newSessionId: string;
  /** The latest records and those of `listOpenPumpSessionIds`. An absent one counts as deleted. */
  storedSessions: readonly StoredSession[];
}

/** `state` and `changes` must be stored in one transaction, and `changes` applied in order. */
export interface PumpTransition {
  state: PumpState;
  changes: RecordChange[];
}

export function chainTransition(
  previous: PumpTransition,
  getNext: (state: PumpState) => PumpTransition,
): PumpTransition {
  const next = getNext(previous.state);
  return { state: next.state, changes: [...previous.changes, ...next.changes] };
}

/** Excludes a deleted record, because an update change would restore it. */
export function findRecord(session: OpenSession, context: PumpContext): StoredSession | undefined {
  return context.storedSessions.find(
    ({ id, deletedAt }) => id === session.recordId && deletedAt === null,
  );
}

/** Returns the record unless the parent has stopped the session, deleted it or edited its end. */
export function findRecordWithOpenEnd(
  session: OpenSession,
  context: PumpContext,
): StoredSession | undefined {
  const record = findRecord(session, context);
  const endedAt = record?.payload.endedAt;
  // An end that was estimated earlier in the same event is not in `storedSessions` yet.
  const isEndUnedited = endedAt === null || endedAt === session.estimatedEndedAt;
  return session.status !== 'stopped' && isEndUnedited ? record : undefined;
}

export function replaceSession(state: PumpState, session: OpenSession): PumpState {
  const openSessions = state.openSessions.map((openSession) =>
    openSession.recordId === session.recordId ? session : openSession,
  );
  return { ...state, openSessions };
}

export function addClosedRange(state: PumpState, deviceId: string, range: SessionRange): PumpState {
  const ranges = [...(state.closedRangesByDeviceId[deviceId] ?? []), range];
  return {
    ...state,
    closedRangesByDeviceId: { ...state.closedRangesByDeviceId, [deviceId]: ranges },
  };
}

/** Keeps only what is needed to recognize the session's repeated frames. */
export function closeSession(state: PumpState, session: OpenSession): PumpState {
  const openSessions = state.openSessions.filter(({ recordId }) => recordId !== session.recordId);
  return addClosedRange({ ...state, openSessions }, session.deviceId, getSessionRange(session));
}

export function clearLinkLossNotice(state: PumpState, session: OpenSession): PumpState {
  return state.linkLossSessionId === session.recordId
    ? { ...state, linkLossSessionId: null }
    : state;
}

/** Writes the final end of `record`, and prompts for its volume unless it has one. */
export function endRecord(
  state: PumpState,
  record: StoredSession,
  endTime: number,
): PumpTransition {
  const endedAt = Math.max(record.occurredAt, endTime);
  return {
    state: record.payload.volumeMissing ? { ...state, volumePromptSessionId: record.id } : state,
    changes: [buildUpdateChange(record, { payload: { endedAt } })],
  };
}

/** Ends the running session now. No later frame changes its end. */
export function stopRunningSession(state: PumpState, context: PumpContext): PumpTransition {
  const session = findRunningSession(state);
  if (session === undefined) {
    return { state, changes: [] };
  }
  const stoppedState = replaceSession(state, { ...session, status: 'stopped' });
  const record = findRecordWithOpenEnd(session, context);
  return record === undefined
    ? { state: stoppedState, changes: [] }
    : endRecord(stoppedState, record, estimateRecordTime(session, context.now));
}

/** Ends the running session at its last frame, until a later frame corrects that estimate. */
export function interruptRunningSession(state: PumpState, context: PumpContext): PumpTransition {
  const session = findRunningSession(state);
  const record = session && findRecordWithOpenEnd(session, context);
  if (session === undefined || record === undefined) {
    return { state, changes: [] };
  }
  const endedAt = Math.max(record.occurredAt, getLastFrameTime(session));
  return {
    state: replaceSession(state, { ...session, status: 'interrupted', estimatedEndedAt: endedAt }),
    changes: [buildUpdateChange(record, { payload: { endedAt } })],
  };
}
