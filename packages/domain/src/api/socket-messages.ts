import * as v from 'valibot';

import { signalMessageSchema } from '../calls/call-signals';
import { idSchema } from '../records';
import { SECOND_MS } from '../time';
import { syncVersionSchema } from './sync-endpoints';

export const SOCKET_PATH = '/socket';
export const MAX_SOCKET_FRAME_BYTES = 128 * 1024;

/** The client pings at this interval. Each side closes a socket that is silent for the timeout. */
export const SOCKET_PING_INTERVAL_MS = 15 * SECOND_MS;
export const SOCKET_IDLE_TIMEOUT_MS = 40 * SECOND_MS;

export const SOCKET_CLOSE_CODES = {
  serviceRestart: 1012,
  invalidMessage: 4400,
  unauthorized: 4401,
  idleTimeout: 4408,
  rateLimited: 4429,
} as const;

export const clientMessageSchema = v.variant('type', [
  /** The first message. A token in the URL would reach proxy logs. */
  v.object({ type: v.literal('authenticate'), token: v.string() }),
  v.object({ type: v.literal('ping') }),
  v.object({ type: v.literal('join_call'), callId: idSchema, token: v.string() }),
  /** Leaves the room without ending the call. */
  v.object({ type: v.literal('leave_call'), callId: idSchema }),
  signalMessageSchema,
]);
export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;

export const serverMessageSchema = v.variant('type', [
  v.object({ type: v.literal('authenticated') }),
  v.object({ type: v.literal('pong') }),
  /** `syncVersion` is the log's version after the change. */
  v.object({
    type: v.literal('records_changed'),
    ownerId: idSchema,
    syncVersion: syncVersionSchema,
  }),
  /** The profile, or who shares a log with this account, has changed. */
  v.object({ type: v.literal('account_changed') }),
  v.object({ type: v.literal('entitlement_changed') }),
  /** A call, the queue, or whether a consultant is online has changed. */
  v.object({ type: v.literal('helpline_changed') }),
  /** Tells consultants that a request is new to the queue. */
  v.object({ type: v.literal('call_requested'), callId: idSchema }),
  v.object({ type: v.literal('call_joined'), callId: idSchema }),
  /** This socket is not in the room. "replaced" means that the account joined on another socket. */
  v.object({
    type: v.literal('call_refused'),
    callId: idSchema,
    reason: v.picklist(['invalid_token', 'not_active', 'not_joined', 'replaced']),
  }),
  /** Both participants are in the room. Each starts a new peer connection, and one offers. */
  v.object({
    type: v.literal('user_joined'),
    callId: idSchema,
    negotiationId: idSchema,
    isOfferer: v.boolean(),
  }),
  v.object({ type: v.literal('user_offline'), callId: idSchema }),
  signalMessageSchema,
]);
export type ServerMessage = v.InferOutput<typeof serverMessageSchema>;
