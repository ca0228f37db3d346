import {
  acceptCallEndpoint,
  getCallEndpoint,
  getHelplineEndpoint,
  getQueueEndpoint,
  issueCallCredentialsEndpoint,
  leaveCallEndpoint,
  listCallHistoryEndpoint,
  rateCallEndpoint,
  reportCallConnectedEndpoint,
  requestCallEndpoint,
  saveCallNoteEndpoint,
  type Call,
  type Profile,
} from '@baby-tracker/domain';
import { eq } from 'drizzle-orm';

import { HttpError } from '../http/http-error';
import type { Router } from '../http/router';
import type { ServerContext } from '../server-context';
import { acceptCall } from './accept-call';
import { advanceCall } from './advance-calls';
import { announceCallChange } from './announcements';
import { isConsultantOnline } from './availability';
import { signCallToken } from './call-tokens';
import {
  findLatestCall,
  findOpenCall,
  getCall,
  listCallHistory,
  listWaitingCalls,
} from './read-calls';
import { requestCall } from './request-call';
import { createRtcConfiguration } from './rtc-configuration';
import { callRequests } from './tables';

async function updateEndedCall(
  context: ServerContext,
  profile: Profile,
  { callId, ...changes }: { callId: string; rating?: number; consultantNote?: string },
): Promise<Call> {
  const call = await getCall(context.database, profile, callId);
  if (call.status !== 'ended') {
    throw new HttpError(409, 'call_not_ended', 'You can add this once the call has ended.');
  }
  const [updatedCall] = await context.database
    .update(callRequests)
    .set(changes)
    .where(eq(callRequests.id, callId))
    .returning({ parentId: callRequests.parentId });
  if (updatedCall !== undefined) {
    await announceCallChange(context, updatedCall.parentId);
  }
  return getCall(context.database, profile, callId);
}

export function registerCallRoutes(router: Router, context: ServerContext): void {
  const { clock, database } = context;

  router.addEndpoint(getHelplineEndpoint, async ({ session }) => ({
    isConsultantOnline: await isConsultantOnline(context),
    latestCall: await findLatestCall(database, session.profile),
    serverTime: clock.getNow(),
  }));

  router.addEndpoint(getQueueEndpoint, async ({ session }) => ({
    waitingCalls: await listWaitingCalls(database),
    activeCall: await findOpenCall(database, session.profile),
    serverTime: clock.getNow(),
  }));

  router.addEndpoint(requestCallEndpoint, ({ input, session }) =>
    requestCall(context, session.profile, input),
  );

  router.addEndpoint(getCallEndpoint, ({ input, session }) =>
    getCall(database, session.profile, input.callId),
  );

  router.addEndpoint(acceptCallEndpoint, async ({ input: { callId }, session: { profile } }) => {
    await acceptCall(context, profile.id, callId);
    return getCall(database, profile, callId);
  });

  // A call becomes active only after the entitlement check in `acceptCall`.
  router.addEndpoint(issueCallCredentialsEndpoint, async ({ input: { callId }, session }) => {
    const call = await getCall(database, session.profile, callId);
    if (call.status !== 'active') {
      throw new HttpError(409, 'call_not_active', 'This call isn’t in progress.');
    }
    return {
      token: await signCallToken(context, { accountId: session.profile.id, callId }),
      rtcConfiguration: createRtcConfiguration(context, callId),
      serverTime: clock.getNow(),
    };
  });

  // In these two routes, the state machine ignores an event from an account outside the call.
  router.addEndpoint(reportCallConnectedEndpoint, async ({ input: { callId }, session }) => {
    await advanceCall(context, callId, { type: 'connect', accountId: session.profile.id });
    return getCall(database, session.profile, callId);
  });

  router.addEndpoint(leaveCallEndpoint, async ({ input: { callId }, session }) => {
    await advanceCall(context, callId, { type: 'leave', accountId: session.profile.id });
    return getCall(database, session.profile, callId);
  });

  router.addEndpoint(rateCallEndpoint, ({ input, session }) =>
    updateEndedCall(context, session.profile, input),
  );

  router.addEndpoint(saveCallNoteEndpoint, ({ input, session }) =>
    updateEndedCall(context, session.profile, input),
  );

  router.addEndpoint(listCallHistoryEndpoint, ({ input, session }) =>
    listCallHistory(database, session.profile, input.cursor),
  );
}
