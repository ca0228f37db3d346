import * as v from 'valibot';

import { idSchema } from '../records';

const callSignalSchema = v.variant('type', [
  v.object({ type: v.literal('offer'), sdp: v.string() }),
  v.object({ type: v.literal('answer'), sdp: v.string() }),
  v.object({
    type: v.literal('candidate'),
    candidate: v.string(),
    sdpMid: v.nullable(v.string()),
    sdpMLineIndex: v.nullable(v.number()),
  }),
  v.object({
    type: v.literal('media_state'),
    isMicrophoneOn: v.boolean(),
    isCameraOn: v.boolean(),
  }),
]);
export type CallSignal = v.InferOutput<typeof callSignalSchema>;

/** The server relays this unchanged and in order, unless a later join replaced `negotiationId`. */
export const signalMessageSchema = v.object({
  type: v.literal('signal'),
  callId: idSchema,
  negotiationId: idSchema,
  signal: callSignalSchema,
});
export type SignalMessage = v.InferOutput<typeof signalMessageSchema>;
