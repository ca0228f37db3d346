import {
  createCallState,
  HOUR_MS,
  type Call,
  type EndpointRequest,
  type Profile,
  type requestCallEndpoint,
} from '@baby-tracker/domain';

import { refreshEntitlement } from '../billing/entitlements';
import { consumeUsage, type UsageLimit } from '../database/usage-counters';
import { HttpError } from '../http/http-error';
import type { ServerContext } from '../server-context';
import { advanceCall } from './advance-calls';
import { announceCallChange } from './announcements';
import { findLatestCall, findOpenCall } from './read-calls';
import { callRequests } from './tables';

/** Each request spends the stores' API quota and alerts every consultant. */
export const CALL_REQUEST_LIMIT: UsageLimit = {
  name: 'call-requests-by-account',
  maxCount: 30,
  windowMs: HOUR_MS,
};

async function authorizeCallRequest(context: ServerContext, parentId: string): Promise<void> {
  if (!(await consumeUsage(context, CALL_REQUEST_LIMIT, parentId))) {
    throw new HttpError(
      429,
      'rate_limited',
      'Too many calls were requested. Please try again in an hour.',
    );
  }
  const entitlement = await refreshEntitlement(context, parentId);
  if (!entitlement.isActive) {
    throw new HttpError(402, 'entitlement_required', 'Subscribe to the Helpline to start a call.');
  }
}

export async function requestCall(
  context: ServerContext,
  parent: Profile,
  { topic, isVoiceOnly, summary }: EndpointRequest<typeof requestCallEndpoint>,
): Promise<Call> {
  const { clock, database, socketHub } = context;
  const openCall = await findOpenCall(database, parent);
  if (openCall !== null) {
    return openCall;
  }
  await authorizeCallRequest(context, parent.id);

  // Of two concurrent requests the unique index admits one, and both return it.
  const now = clock.getNow();
  const [insertedCall] = await database
    .insert(callRequests)
    .values({
      ...createCallState(parent.id, now),
      topic,
      isVoiceOnly,
      summary: summary === '' ? null : summary,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: callRequests.id });
  if (insertedCall !== undefined) {
    await advanceCall(context, insertedCall.id);
    await announceCallChange(context, parent.id);
    await socketHub.sendToRole('consultant', { type: 'call_requested', callId: insertedCall.id });
  }
  const call = await findLatestCall(database, parent);
  if (call === null) {
    throw new Error('call_requests has no row for parent.id after the insert');
  }
  return call;
}
