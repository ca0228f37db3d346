import * as v from 'valibot';

import { idSchema, timestampSchema } from '../records';
import { getElapsedSeconds, SECOND_MS } from '../time';
import { MAX_FUTURE_ENTRY_MS } from '../units';

// A name that ends in "Ts" is seconds on the pump's clock. Other times are epoch milliseconds.

const pairedPumpSchema = v.object({
  deviceId: v.string(),
  name: v.string(),
  pairedAt: timestampSchema,
  lastSeenAt: timestampSchema,
});

/** A session whose "off" frame has not arrived. */
const openSessionSchema = v.object({
  recordId: idSchema,
  deviceId: v.string(),
  sessionNo: v.number(),
  /** Later frames can resume or end an "interrupted" session, but not a "stopped" one. */
  status: v.picklist(['running', 'interrupted', 'stopped']),
  /** The start and end that were written to the record. Other stored values are manual edits. */
  startedAt: timestampSchema,
  estimatedEndedAt: v.nullable(timestampSchema),
  hasOnFrame: v.boolean(),
  firstTs: v.number(),
  lastTs: v.number(),
  /** The phone's time when the frame of `lastTs` arrived. */
  lastSeenAt: timestampSchema,
  /** Added to the pump's time to get the record's time. 0 if the pump's clock is plausible. */
  clockOffsetMs: v.number(),
});

/** A frame with this `sessionNo` and a `ts` within these inclusive bounds is a repeat. */
const sessionRangeSchema = v.object({
  sessionNo: v.number(),
  minTs: v.number(),
  maxTs: v.number(),
});

export const pumpStateSchema = v.object({
  pairedPump: v.nullable(pairedPumpSchema),
  linkStatus: v.picklist(['disconnected', 'connecting', 'connected']),
  /** The record ID of the session that awaits the volume prompt. */
  volumePromptSessionId: v.nullable(idSchema),
  /** The record ID of the session for which the link-loss notice is due. */
  linkLossSessionId: v.nullable(idSchema),
  /** Newest first. At most one is running. */
  openSessions: v.array(openSessionSchema),
  /** Never pruned, even for a forgotten pump: a repeat is ignored however late it arrives. */
  closedRangesByDeviceId: v.record(v.string(), v.array(sessionRangeSchema)),
  /** The latest "off" of an unknown session, whose earlier frames may still arrive. */
  unmatchedOff: v.nullable(v.object({ sessionNo: v.number(), ts: v.number() })),
});

export type PumpState = v.InferOutput<typeof pumpStateSchema>;
export type PairedPump = v.InferOutput<typeof pairedPumpSchema>;
export type OpenSession = v.InferOutput<typeof openSessionSchema>;
export type SessionRange = v.InferOutput<typeof sessionRangeSchema>;
export type PumpConnectionState = PumpState['linkStatus'] | 'session_active';

export const INITIAL_PUMP_STATE: PumpState = {
  pairedPump: null,
  linkStatus: 'disconnected',
  volumePromptSessionId: null,
  linkLossSessionId: null,
  openSessions: [],
  closedRangesByDeviceId: {},
  unmatchedOff: null,
};

export function findRunningSession(state: PumpState): OpenSession | undefined {
  return state.openSessions.find(({ status }) => status === 'running');
}

export function convertToRecordTime(session: OpenSession, ts: number): number {
  return ts * SECOND_MS + session.clockOffsetMs;
}

/** Falls back to the frame's arrival if the pump's clock has run too far ahead of the phone's. */
export function getLastFrameTime(session: OpenSession): number {
  const time = convertToRecordTime(session, session.lastTs);
  return time > session.lastSeenAt + MAX_FUTURE_ENTRY_MS ? session.lastSeenAt : time;
}

/** Extrapolates from the last frame, so that a slow pump clock does not lengthen the session. */
export function estimateRecordTime(session: OpenSession, now: number): number {
  return getLastFrameTime(session) + Math.max(0, now - session.lastSeenAt);
}

export function getPumpConnectionState(state: PumpState): PumpConnectionState {
  const isSessionActive =
    state.linkStatus === 'connected' && findRunningSession(state) !== undefined;
  return isSessionActive ? 'session_active' : state.linkStatus;
}

/** Returns what the live banner shows. A session keeps running through a short link loss. */
export function getRunningPumpSession(
  state: PumpState,
  now: number,
): { recordId: string; elapsedSeconds: number } | null {
  const session = findRunningSession(state);
  if (session === undefined) {
    return null;
  }
  const elapsedSeconds = getElapsedSeconds(session.startedAt, estimateRecordTime(session, now));
  return { recordId: session.recordId, elapsedSeconds };
}

/** Returns the IDs of the records that the next event can change: `PumpContext.storedSessions`. */
export function listOpenPumpSessionIds(state: PumpState): string[] {
  return state.openSessions.map(({ recordId }) => recordId);
}
