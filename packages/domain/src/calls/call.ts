import * as v from 'valibot';

import { idSchema, timestampSchema } from '../records';
import { noteSchema } from '../text';
import { CALL_STATUS_REASONS, CALL_STATUSES } from './call-state';

export const MAX_CALL_SUMMARY_LENGTH = 8000;
export const CALL_RATINGS = [1, 2, 3, 4, 5] as const;

export const CALL_TOPICS = ['latch_pain', 'low_supply', 'pumping', 'other'] as const;
export type CallTopic = (typeof CALL_TOPICS)[number];

export const consultantNoteSchema = v.pipe(noteSchema, v.nonEmpty('Write a note for the parent'));

/** A request as its parent, or the consultant who accepted it, reads it. */
export const callSchema = v.object({
  id: idSchema,
  topic: v.picklist(CALL_TOPICS),
  isVoiceOnly: v.boolean(),
  summary: v.nullable(v.string()),
  status: v.picklist(CALL_STATUSES),
  statusReason: v.nullable(v.picklist(CALL_STATUS_REASONS)),
  /** Starts at 1. Null unless the status is "waiting". */
  queuePosition: v.nullable(v.number()),
  /** Null until a consultant accepts, and if her account has no name or was deleted. */
  consultantName: v.nullable(v.string()),
  createdAt: timestampSchema,
  startedAt: v.nullable(timestampSchema),
  connectedAt: v.nullable(timestampSchema),
  endedAt: v.nullable(timestampSchema),
  rating: v.nullable(v.number()),
  consultantNote: v.nullable(v.string()),
});
export type Call = v.InferOutput<typeof callSchema>;

/** A waiting request as every consultant reads it. It does not identify the parent. */
export const queuedCallSchema = v.object({
  ...v.pick(callSchema, ['id', 'topic', 'isVoiceOnly', 'createdAt']).entries,
  hasSummary: v.boolean(),
  /** Accepting is refused while this is false. */
  isParentConnected: v.boolean(),
});
export type QueuedCall = v.InferOutput<typeof queuedCallSchema>;

export const callCredentialsSchema = v.object({
  /** The token of the "join_call" socket message. */
  token: v.string(),
  serverTime: timestampSchema,
  /** The argument of the RTCPeerConnection constructor. */
  rtcConfiguration: v.object({
    iceServers: v.array(
      v.object({
        urls: v.array(v.string()),
        username: v.optional(v.string()),
        credential: v.optional(v.string()),
      }),
    ),
    iceTransportPolicy: v.picklist(['all', 'relay']),
  }),
});
export type CallCredentials = v.InferOutput<typeof callCredentialsSchema>;
