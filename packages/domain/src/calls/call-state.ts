import { MINUTE_MS, SECOND_MS } from '../time';

export const CALL_QUEUE_TIMEOUT_MS = 15 * MINUTE_MS;
export const CALL_JOIN_TIMEOUT_MS = 20 * SECOND_MS;
export const CALL_DISCONNECTION_TIMEOUT_MS = 2 * MINUTE_MS;

export const CALL_STATUSES = ['waiting', 'active', 'ended', 'cancelled', 'expired'] as const;
export type CallStatus = (typeof CALL_STATUSES)[number];

export const CALL_STATUS_REASONS = [
  'join_failed',
  'parent_left',
  'consultant_left',
  'disconnected',
  'entitlement_expired',
] as const;
export type CallStatusReason = (typeof CALL_STATUS_REASONS)[number];

/** Times are epoch milliseconds. */
export interface CallState {
  status: CallStatus;
  statusReason: CallStatusReason | null;
  parentId: string;
  consultantId: string | null;
  /** When the request expires if it is still waiting. */
  expiresAt: number;
  /** When the consultant accepted. */
  startedAt: number | null;
  /** When media first connected. */
  connectedAt: number | null;
  /** Since when a waiting parent has had no socket, or an active call's room has been empty. */
  disconnectedAt: number | null;
  endedAt: number | null;
}

export interface CallPresence {
  isParentConnected: boolean;
  isRoomOccupied: boolean;
}

/** "sign_out" also covers the deletion of the account. */
export type CallEvent =
  | { type: 'accept' | 'connect' | 'leave' | 'sign_out'; accountId: string }
  | { type: 'expire_entitlement' };

export function isCallOpen({ status }: { status: CallStatus }): boolean {
  return status === 'waiting' || status === 'active';
}

export function createCallState(parentId: string, now: number): CallState {
  return {
    status: 'waiting',
    statusReason: null,
    parentId,
    consultantId: null,
    expiresAt: now + CALL_QUEUE_TIMEOUT_MS,
    startedAt: null,
    connectedAt: null,
    disconnectedAt: null,
    endedAt: null,
  };
}

/** The queue timeout restarts, or a request accepted in its last seconds would expire at once. */
function returnToQueue(state: CallState, now: number): CallState {
  return { ...createCallState(state.parentId, now), statusReason: 'join_failed' };
}

function closeCall(state: CallState, statusReason: CallStatusReason, endedAt: number): CallState {
  const status = state.status === 'waiting' ? 'cancelled' : 'ended';
  return { ...state, status, statusReason, endedAt };
}

function applyWaitingEvent(state: CallState, event: CallEvent, now: number): CallState {
  switch (event.type) {
    case 'accept':
      if (state.disconnectedAt !== null || event.accountId === state.parentId) {
        return state;
      }
      return {
        ...state,
        status: 'active',
        statusReason: null,
        consultantId: event.accountId,
        startedAt: now,
      };
    case 'leave':
    case 'sign_out':
      return event.accountId === state.parentId ? closeCall(state, 'parent_left', now) : state;
    case 'expire_entitlement':
      return closeCall(state, 'entitlement_expired', now);
    case 'connect':
      return state;
  }
}

function applyActiveEvent(state: CallState, event: CallEvent, now: number): CallState {
  if (event.type === 'accept' || event.type === 'expire_entitlement') {
    return state;
  }
  if (event.accountId !== state.parentId && event.accountId !== state.consultantId) {
    return state;
  }
  if (event.type === 'connect') {
    return state.connectedAt === null ? { ...state, connectedAt: now } : state;
  }
  if (event.accountId === state.parentId) {
    return closeCall(state, 'parent_left', now);
  }
  if (event.type === 'sign_out' && state.connectedAt === null) {
    return returnToQueue(state, now);
  }
  return closeCall(state, 'consultant_left', now);
}

/** Returns `state` itself if `event` does not apply to it, so repeating an event is harmless. */
export function applyCallEvent(state: CallState, event: CallEvent, now: number): CallState {
  switch (state.status) {
    case 'waiting':
      return applyWaitingEvent(state, event, now);
    case 'active':
      return applyActiveEvent(state, event, now);
    default:
      return state;
  }
}

/** Returns `state` itself if no deadline has passed. */
export function applyCallDeadlines(state: CallState, now: number): CallState {
  if (!isCallOpen(state)) {
    return state;
  }
  const { status, expiresAt, startedAt, connectedAt, disconnectedAt } = state;
  if (status === 'waiting' && now >= expiresAt) {
    return { ...state, status: 'expired', statusReason: null, endedAt: expiresAt };
  }
  if (startedAt !== null && connectedAt === null && now >= startedAt + CALL_JOIN_TIMEOUT_MS) {
    return returnToQueue(state, now);
  }
  if (disconnectedAt !== null && now >= disconnectedAt + CALL_DISCONNECTION_TIMEOUT_MS) {
    // The timeout is not part of the call's duration.
    return closeCall(state, 'disconnected', disconnectedAt);
  }
  return state;
}

/** Starts or clears the disconnection timeout. Returns `state` itself if neither is needed. */
export function applyCallPresence(
  state: CallState,
  presence: CallPresence,
  now: number,
): CallState {
  if (!isCallOpen(state)) {
    return state;
  }
  const isConnected =
    state.status === 'waiting' ? presence.isParentConnected : presence.isRoomOccupied;
  const disconnectedAt = isConnected ? null : (state.disconnectedAt ?? now);
  return disconnectedAt === state.disconnectedAt ? state : { ...state, disconnectedAt };
}
