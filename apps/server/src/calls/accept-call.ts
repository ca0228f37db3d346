import type { CallEvent, CallState } from '@baby-tracker/domain';
import { and, eq } from 'drizzle-orm';
import pg from 'pg';

import { getEntitlement } from '../billing/entitlements';
import { HttpError } from '../http/http-error';
import type { ServerContext } from '../server-context';
import { advanceCall } from './advance-calls';
import { ACTIVE_CONSULTANT_INDEX, callRequests } from './tables';

async function hasEntitlementExpired(context: ServerContext, callId: string): Promise<boolean> {
  const [waitingCall] = await context.database
    .select({ parentId: callRequests.parentId })
    .from(callRequests)
    .where(and(eq(callRequests.id, callId), eq(callRequests.status, 'waiting')));
  return (
    waitingCall !== undefined && !(await getEntitlement(context, waitingCall.parentId)).isActive
  );
}

function isConsultantBusyError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === ACTIVE_CONSULTANT_INDEX
  );
}

function createRefusalError(state: CallState | null): HttpError {
  switch (state?.status) {
    case 'active':
      return new HttpError(409, 'already_accepted', 'Another consultant has taken this call.');
    case 'waiting':
      return new HttpError(
        409,
        'parent_disconnected',
        'This parent is reconnecting. Try again in a moment.',
      );
    default:
      return new HttpError(409, 'not_waiting', 'This parent is no longer waiting.');
  }
}

/** Throws unless `consultantId` holds the call afterwards. Idempotent. */
export async function acceptCall(
  context: ServerContext,
  consultantId: string,
  callId: string,
): Promise<void> {
  // This is the call's last entitlement check, so a later expiry cannot end it or block a rejoin.
  const event: CallEvent = (await hasEntitlementExpired(context, callId))
    ? { type: 'expire_entitlement' }
    : { type: 'accept', accountId: consultantId };
  const state = await advanceCall(context, callId, event).catch((error: unknown) => {
    throw isConsultantBusyError(error)
      ? new HttpError(409, 'consultant_busy', 'Finish your current call before you take another.')
      : error;
  });
  if (state?.status !== 'active' || state.consultantId !== consultantId) {
    throw createRefusalError(state);
  }
}
