import { buildCreateChange, type RecordChange } from '../records';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import { BLANK_SESSION_PAYLOAD } from './pump-session';
import { getLastFrameTime, type OpenSession, type PumpState } from './pump-state';
import { findEarlyOffTs, type ReceivedFrame } from './session-matching';
import {
  closeSession,
  interruptRunningSession,
  type PumpContext,
  type PumpTransition,
} from './session-transitions';

/** Bounds the records that are read for each event when a pump never sends "off". */
const MAX_OPEN_SESSION_COUNT = 10;
/** A record starts at the phone's time if the pump's clock was ahead, so the two can differ. */
const START_TOLERANCE_MS = 5 * MINUTE_MS;

function createOpenSession(frame: ReceivedFrame, { now, newSessionId }: PumpContext): OpenSession {
  const pumpTime = frame.ts * SECOND_MS;
  const isClockPlausible = pumpTime <= now && pumpTime >= now - DAY_MS;
  const startedAt = isClockPlausible ? pumpTime : now;
  return {
    recordId: newSessionId,
    deviceId: frame.deviceId,
    sessionNo: frame.sessionNo,
    status: 'running',
    startedAt,
    estimatedEndedAt: null,
    hasOnFrame: frame.event === 'on',
    firstTs: frame.ts,
    lastTs: frame.ts,
    lastSeenAt: now,
    clockOffsetMs: startedAt - pumpTime,
  };
}

/** `volumeMissing` is true from the start, so it holds if the prompt is never answered. */
function buildSessionChange(
  session: OpenSession,
  ownerId: string,
  endedAt: number | null,
): RecordChange {
  return buildCreateChange(
    session.recordId,
    { ownerId, babyId: null },
    {
      type: 'pump_session',
      occurredAt: session.startedAt,
      payload: { ...BLANK_SESSION_PAYLOAD, endedAt, source: 'device', deviceId: session.deviceId },
    },
  );
}

function addOpenSession(state: PumpState, session: OpenSession): PumpState {
  const nextState = { ...state, openSessions: [session, ...state.openSessions] };
  const evictedSession = nextState.openSessions[MAX_OPEN_SESSION_COUNT];
  return evictedSession === undefined ? nextState : closeSession(nextState, evictedSession);
}

/** A sign-out deletes the state, so the first session that a state sees can have a record already. */
function findExistingRecordId(
  state: PumpState,
  { deviceId, startedAt }: OpenSession,
  { storedSessions }: PumpContext,
): string | undefined {
  if (state.openSessions.length > 0 || deviceId in state.closedRangesByDeviceId) {
    return undefined;
  }
  return storedSessions.find(
    ({ occurredAt, payload }) =>
      payload.deviceId === deviceId &&
      Math.abs(occurredAt - startedAt) <= START_TOLERANCE_MS &&
      (payload.endedAt === null || payload.endedAt > startedAt),
  )?.id;
}

/** Creates the session of an "on" or "tick" frame that matches no known session. */
export function startSession(
  state: PumpState,
  frame: ReceivedFrame,
  context: PumpContext,
): PumpTransition {
  const session = createOpenSession(frame, context);

  const recordId = findExistingRecordId(state, session, context);
  if (recordId !== undefined) {
    return { state: addOpenSession(state, { ...session, recordId }), changes: [] };
  }

  const offTs = findEarlyOffTs(state, session);
  if (offTs !== null) {
    const finishedSession = { ...session, lastTs: offTs };
    const closedState = closeSession(state, finishedSession);
    const endedAt = getLastFrameTime(finishedSession);
    return {
      state: { ...closedState, unmatchedOff: null, volumePromptSessionId: session.recordId },
      changes: [buildSessionChange(session, context.accountId, endedAt)],
    };
  }

  // A pump runs one session at a time, so the "off" of a session that still runs was lost.
  const interruption = interruptRunningSession(state, context);
  return {
    state: addOpenSession(interruption.state, session),
    changes: [...interruption.changes, buildSessionChange(session, context.accountId, null)],
  };
}
