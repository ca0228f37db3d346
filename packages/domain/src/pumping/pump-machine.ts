import { MINUTE_MS } from '../time';
import type { PumpFrame } from './pump-frame';
import { findRunningSession, type PumpState } from './pump-state';
import { receiveFrame } from './receive-frame';
import {
  chainTransition,
  findRecordWithOpenEnd,
  interruptRunningSession,
  replaceSession,
  stopRunningSession,
  type PumpContext,
  type PumpTransition,
} from './session-transitions';

const LINK_LOSS_TIMEOUT_MS = 10 * MINUTE_MS;

export type PumpEvent =
  /** The stored `linkStatus` is that of an earlier process, so this event resets it. */
  | { type: 'app_started' }
  /** Due on resume, at intervals while a session runs, and after its record is edited. */
  | { type: 'check_requested' }
  | { type: 'pump_paired'; deviceId: string; name: string }
  | { type: 'pump_forgotten' }
  | { type: 'link_changed'; linkStatus: PumpState['linkStatus'] }
  | { type: 'frame_received'; frame: PumpFrame }
  /** The parent stopped the running session in the app. */
  | { type: 'session_stopped' }
  /** The parent stopped a timer, or a session that this state does not track. */
  | { type: 'volume_prompt_requested'; sessionId: string }
  | { type: 'volume_prompt_closed'; sessionId: string }
  | { type: 'link_loss_notice_closed' };

/** Ends the running session if the parent ended or deleted its record, or its frames timed out. */
function checkRunningSession(state: PumpState, context: PumpContext): PumpTransition {
  const session = findRunningSession(state);
  if (session === undefined) {
    return { state, changes: [] };
  }
  if (findRecordWithOpenEnd(session, context) === undefined) {
    // Not "stopped": if the parent undoes her change, later frames must still end the record.
    return { state: replaceSession(state, { ...session, status: 'interrupted' }), changes: [] };
  }
  if (context.now - session.lastSeenAt > LINK_LOSS_TIMEOUT_MS) {
    return interruptRunningSession({ ...state, linkLossSessionId: session.recordId }, context);
  }
  return { state, changes: [] };
}

function markPumpSeen(state: PumpState, now: number): PumpState {
  return { ...state, pairedPump: state.pairedPump && { ...state.pairedPump, lastSeenAt: now } };
}

function applyEvent(state: PumpState, event: PumpEvent, context: PumpContext): PumpTransition {
  const { now } = context;
  switch (event.type) {
    case 'app_started':
      return { state: { ...state, linkStatus: 'disconnected' }, changes: [] };
    case 'check_requested':
      return { state, changes: [] };
    case 'pump_paired': {
      const { deviceId, name } = event;
      const pairedPump = { deviceId, name, pairedAt: now, lastSeenAt: now };
      return deviceId === state.pairedPump?.deviceId
        ? { state: { ...state, pairedPump }, changes: [] }
        : stopRunningSession({ ...state, pairedPump, unmatchedOff: null }, context);
    }
    case 'pump_forgotten':
      return stopRunningSession(
        { ...state, pairedPump: null, linkStatus: 'disconnected' },
        context,
      );
    case 'link_changed': {
      const nextState = { ...state, linkStatus: event.linkStatus };
      const isPumpSeen = state.linkStatus === 'connected' || event.linkStatus === 'connected';
      return { state: isPumpSeen ? markPumpSeen(nextState, now) : nextState, changes: [] };
    }
    case 'frame_received': {
      if (state.pairedPump === null) {
        return { state, changes: [] };
      }
      const frame = { ...event.frame, deviceId: state.pairedPump.deviceId };
      return receiveFrame(markPumpSeen(state, now), frame, context);
    }
    case 'session_stopped':
      return stopRunningSession(state, context);
    case 'volume_prompt_requested':
      return { state: { ...state, volumePromptSessionId: event.sessionId }, changes: [] };
    case 'volume_prompt_closed': {
      // Another session can end while the prompt is open. Its prompt stays due.
      const isCurrent = state.volumePromptSessionId === event.sessionId;
      return { state: isCurrent ? { ...state, volumePromptSessionId: null } : state, changes: [] };
    }
    case 'link_loss_notice_closed':
      return { state: { ...state, linkLossSessionId: null }, changes: [] };
  }
}

/** Every event first evaluates the link-loss timeout, because no timer runs in a suspended app. */
export function reducePumpEvent(
  state: PumpState,
  event: PumpEvent,
  context: PumpContext,
): PumpTransition {
  return chainTransition(checkRunningSession(state, context), (checkedState) =>
    applyEvent(checkedState, event, context),
  );
}
