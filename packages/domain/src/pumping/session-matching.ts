import type { PumpFrame } from './pump-frame';
import type { OpenSession, PumpState, SessionRange } from './pump-state';

/** Frames with one `sessionNo` whose `ts` are further apart than this are from two sessions. */
const MAX_FRAME_GAP_SECONDS = 3 * 60 * 60;

export interface ReceivedFrame extends PumpFrame {
  deviceId: string;
}

/** Without an "on" frame the session began at an unknown time before `firstTs`. */
export function getSessionRange(session: OpenSession): SessionRange {
  const { sessionNo, hasOnFrame, firstTs, lastTs } = session;
  return {
    sessionNo,
    minTs: hasOnFrame ? firstTs : firstTs - MAX_FRAME_GAP_SECONDS,
    maxTs: lastTs,
  };
}

export function isFrameOfClosedSession(state: PumpState, frame: ReceivedFrame): boolean {
  const closedRanges = state.closedRangesByDeviceId[frame.deviceId] ?? [];
  return closedRanges.some(
    ({ sessionNo, minTs, maxTs }) =>
      frame.sessionNo === sessionNo && frame.ts >= minTs && frame.ts <= maxTs,
  );
}

/** A later "tick" or "off" continues `session`. A later "on" follows a counter reset. */
export function isWithinSession(session: OpenSession, frame: PumpFrame): boolean {
  const { sessionNo, minTs, maxTs } = getSessionRange(session);
  const canContinue = frame.event !== 'on' || session.status === 'running';
  const latestTs = canContinue ? maxTs + MAX_FRAME_GAP_SECONDS : maxTs;
  return frame.sessionNo === sessionNo && frame.ts >= minTs && frame.ts <= latestTs;
}

/** After a counter reset several sessions share a `sessionNo`, so the closest match wins. */
export function findSessionOfFrame(
  state: PumpState,
  frame: ReceivedFrame,
): OpenSession | undefined {
  const candidates = state.openSessions.filter(
    ({ deviceId, sessionNo }) => deviceId === frame.deviceId && sessionNo === frame.sessionNo,
  );
  return (
    candidates.find(({ firstTs, lastTs }) => frame.ts >= firstTs && frame.ts <= lastTs) ??
    candidates.find((session) => isWithinSession(session, frame)) ??
    candidates.find(({ status }) => status === 'running')
  );
}

/** Returns the `ts` of the new session's "off" frame if that arrived first, and otherwise null. */
export function findEarlyOffTs({ unmatchedOff }: PumpState, session: OpenSession): number | null {
  if (unmatchedOff === null || unmatchedOff.ts < session.firstTs) {
    return null;
  }
  return isWithinSession(session, { ...unmatchedOff, event: 'off' }) ? unmatchedOff.ts : null;
}
