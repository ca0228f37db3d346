import * as v from 'valibot';

import { emptySchema, type Endpoint } from '../api';
import { idSchema, timestampSchema } from '../records';
import { createTextSchema } from '../text';
import {
  CALL_RATINGS,
  CALL_TOPICS,
  callCredentialsSchema,
  callSchema,
  consultantNoteSchema,
  MAX_CALL_SUMMARY_LENGTH,
  queuedCallSchema,
} from './call';

export const CALL_HISTORY_PAGE_SIZE = 30;

const callIdSchema = v.object({ callId: idSchema });

/** Needs no entitlement. */
export const getHelplineEndpoint = {
  method: 'GET',
  path: '/helpline',
  access: 'parent',
  request: emptySchema,
  response: v.object({
    isConsultantOnline: v.boolean(),
    /** The parent's latest request, in any status. An open request is always the latest. */
    latestCall: v.nullable(callSchema),
    serverTime: timestampSchema,
  }),
} satisfies Endpoint;

export const getQueueEndpoint = {
  method: 'GET',
  path: '/queue',
  access: 'consultant',
  request: emptySchema,
  response: v.object({
    /** Oldest first. */
    waitingCalls: v.array(queuedCallSchema),
    activeCall: v.nullable(callSchema),
    serverTime: timestampSchema,
  }),
} satisfies Endpoint;

/** Returns the parent's open request if she has one, so a retry after a lost response is safe. */
export const requestCallEndpoint = {
  method: 'POST',
  path: '/calls',
  access: 'parent',
  request: v.object({
    topic: v.picklist(CALL_TOPICS),
    isVoiceOnly: v.optional(v.boolean(), false),
    summary: v.optional(v.nullable(createTextSchema(MAX_CALL_SUMMARY_LENGTH)), null),
  }),
  response: callSchema,
} satisfies Endpoint;

export const getCallEndpoint = {
  method: 'GET',
  path: '/calls/:callId',
  access: 'account',
  request: callIdSchema,
  response: callSchema,
} satisfies Endpoint;

export const acceptCallEndpoint = {
  method: 'POST',
  path: '/calls/:callId/accept',
  access: 'consultant',
  request: callIdSchema,
  response: callSchema,
} satisfies Endpoint;

/** Precedes every join and rejoin. */
export const issueCallCredentialsEndpoint = {
  method: 'POST',
  path: '/calls/:callId/credentials',
  access: 'account',
  request: callIdSchema,
  response: callCredentialsSchema,
} satisfies Endpoint;

/** Reports that media has connected, which clears the join timeout. */
export const reportCallConnectedEndpoint = {
  method: 'POST',
  path: '/calls/:callId/connected',
  access: 'account',
  request: callIdSchema,
  response: callSchema,
} satisfies Endpoint;

/** Leaves the queue or hangs up, whichever the request's status calls for. */
export const leaveCallEndpoint = {
  method: 'POST',
  path: '/calls/:callId/leave',
  access: 'account',
  request: callIdSchema,
  response: callSchema,
} satisfies Endpoint;

export const rateCallEndpoint = {
  method: 'POST',
  path: '/calls/:callId/rating',
  access: 'parent',
  request: v.object({
    callId: idSchema,
    rating: v.picklist(CALL_RATINGS, 'Choose a rating from 1 to 5'),
  }),
  response: callSchema,
} satisfies Endpoint;

export const saveCallNoteEndpoint = {
  method: 'POST',
  path: '/calls/:callId/note',
  access: 'consultant',
  request: v.object({ callId: idSchema, consultantNote: consultantNoteSchema }),
  response: callSchema,
} satisfies Endpoint;

/** The caller's ended calls, newest first. `nextCursor` is null on the last page. */
export const listCallHistoryEndpoint = {
  method: 'POST',
  path: '/calls/history',
  access: 'account',
  request: v.object({ cursor: v.optional(v.nullable(v.pipe(v.number(), v.safeInteger())), null) }),
  response: v.object({ calls: v.array(callSchema), nextCursor: v.nullable(v.number()) }),
} satisfies Endpoint;
