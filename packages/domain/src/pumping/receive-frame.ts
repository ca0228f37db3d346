import { buildUpdateChange, type RecordChange } from '../records';
import { SECOND_MS } from '../time';
import type { PumpFrame } from './pump-frame';
import {
  convertToRecordTime,
  findRunningSession,
  getLastFrameTime,
  type OpenSession,
  type PumpState,
} from './pump-state';
import {
  findSessionOfFrame,
  getSessionRange,
  isFrameOfClosedSession,
  isWithinSession,
  type ReceivedFrame,
} from './session-matching';
import {
  addClosedRange,
  chainTransition,
  clearLinkLossNotice,
  closeSession,
  endRecord,
  findRecord,
  findRecordWithOpenEnd,
  replaceSession,
  type PumpContext,
  type PumpTransition,
} from './session-transitions';
import { startSession } from './start-session';

function storeUnmatchedOff(
  state: PumpState,
  { deviceId, sessionNo, ts }: ReceivedFrame,
): PumpState {
  const range = { sessionNo, minTs: ts, maxTs: ts };
  return { ...addClosedRange(state, deviceId, range), unmatchedOff: { sessionNo, ts } };
}

/** Returns `session` on a pump clock that was set to `ts` at the phone's time `now`. */
function resetSessionClock(session: OpenSession, ts: number, now: number): OpenSession {
  const clockOffsetMs = now - ts * SECOND_MS;
  return { ...session, hasOnFrame: false, firstTs: ts, lastTs: ts, lastSeenAt: now, clockOffsetMs };
}

function extendSession(session: OpenSession, { event, ts }: PumpFrame, now: number): OpenSession {
  return {
    ...session,
    startedAt: Math.min(session.startedAt, convertToRecordTime(session, ts)),
    hasOnFrame: session.hasOnFrame || event === 'on',
    firstTs: Math.min(session.firstTs, ts),
    lastTs: Math.max(session.lastTs, ts),
    lastSeenAt: ts > session.lastTs ? now : session.lastSeenAt,
  };
}

/** Moves the start of a session that a "tick" began, unless the parent has edited that start. */
function buildStartCorrection(
  session: OpenSession,
  startedAt: number,
  context: PumpContext,
): RecordChange[] {
  const record = findRecord(session, context);
  return startedAt < session.startedAt && record?.occurredAt === session.startedAt
    ? [buildUpdateChange(record, { occurredAt: startedAt })]
    : [];
}

function finishSession(
  state: PumpState,
  session: OpenSession,
  context: PumpContext,
): PumpTransition {
  const closedState = clearLinkLossNotice(closeSession(state, session), session);
  const record = findRecordWithOpenEnd(session, context);
  return record === undefined
    ? { state: closedState, changes: [] }
    : endRecord(closedState, record, getLastFrameTime(session));
}

/** A new "tick" shows that an interrupted session did not end at its estimated end. */
function resumeSession(
  state: PumpState,
  session: OpenSession,
  context: PumpContext,
): PumpTransition {
  const record = findRecordWithOpenEnd(session, context);
  if (record === undefined || findRunningSession(state) !== undefined) {
    return { state, changes: [] };
  }
  const resumedSession: OpenSession = { ...session, status: 'running', estimatedEndedAt: null };
  return {
    state: clearLinkLossNotice(replaceSession(state, resumedSession), session),
    changes: [buildUpdateChange(record, { payload: { endedAt: null } })],
  };
}

function continueSession(
  state: PumpState,
  session: OpenSession,
  frame: PumpFrame,
  context: PumpContext,
): PumpTransition {
  const nextSession = extendSession(session, frame, context.now);
  const extension = {
    state: replaceSession(state, nextSession),
    changes: buildStartCorrection(session, nextSession.startedAt, context),
  };
  if (frame.event === 'off') {
    return chainTransition(extension, (next) => finishSession(next, nextSession, context));
  }
  if (session.status === 'interrupted' && frame.ts > session.lastTs) {
    return chainTransition(extension, (next) => resumeSession(next, nextSession, context));
  }
  return extension;
}

export function receiveFrame(
  state: PumpState,
  frame: ReceivedFrame,
  context: PumpContext,
): PumpTransition {
  if (isFrameOfClosedSession(state, frame)) {
    return { state, changes: [] };
  }
  const session = findSessionOfFrame(state, frame);
  if (session === undefined) {
    return frame.event === 'off'
      ? { state: storeUnmatchedOff(state, frame), changes: [] }
      : startSession(state, frame, context);
  }
  if (isWithinSession(session, frame)) {
    return continueSession(state, session, frame, context);
  }
  // The pump's clock was set during the running session. Frames with its old time are repeats.
  return continueSession(
    addClosedRange(state, session.deviceId, getSessionRange(session)),
    resetSessionClock(session, frame.ts, context.now),
    frame,
    context,
  );
}
