import { randomUUID } from 'node:crypto';

import type { SignalMessage } from '@baby-tracker/domain';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../database/database';
import type { SocketConnection } from '../realtime/socket-hub';
import type { ServerContext } from '../server-context';
import { advanceCall, lockCall } from './advance-calls';
import { isCallTokenValid } from './call-tokens';
import { findOpenCall } from './read-calls';
import { callParticipants } from './tables';

type Participant = typeof callParticipants.$inferSelect;

function listParticipants(transaction: Transaction, callId: string): Promise<Participant[]> {
  return transaction.select().from(callParticipants).where(eq(callParticipants.callId, callId));
}

/** Replaces any earlier socket of the same role, and starts a negotiation if the peer is there. */
async function addParticipant(
  { socketHub }: ServerContext,
  transaction: Transaction,
  newParticipant: Omit<Participant, 'negotiationId'>,
): Promise<void> {
  const { callId, role, connectionId } = newParticipant;
  const previousParticipants = await listParticipants(transaction, callId);
  const predecessor = previousParticipants.find((participant) => participant.role === role);
  const peers = previousParticipants.filter((participant) => participant.role !== role);
  const negotiationId = randomUUID();
  const participants = [newParticipant, ...peers].map((participant) => ({
    ...participant,
    negotiationId,
  }));
  await transaction.delete(callParticipants).where(eq(callParticipants.callId, callId));
  await transaction.insert(callParticipants).values(participants);

  if (predecessor !== undefined && predecessor.connectionId !== connectionId) {
    await socketHub.sendToConnection(transaction, predecessor.connectionId, {
      type: 'call_refused',
      callId,
      reason: 'replaced',
    });
  }
  await socketHub.sendToConnection(transaction, connectionId, { type: 'call_joined', callId });
  if (peers.length === 0) {
    return;
  }
  for (const participant of participants) {
    await socketHub.sendToConnection(transaction, participant.connectionId, {
      type: 'user_joined',
      callId,
      negotiationId,
      isOfferer: participant.role === 'consultant',
    });
  }
}

export async function joinRoom(
  context: ServerContext,
  connection: SocketConnection,
  { callId, token }: { callId: string; token: string },
): Promise<void> {
  const { profile } = connection.session;
  if (!(await isCallTokenValid(context, token, { accountId: profile.id, callId }))) {
    connection.sendMessage({ type: 'call_refused', callId, reason: 'invalid_token' });
    return;
  }
  await context.database.transaction(async (transaction) => {
    await lockCall(transaction, callId);
    // Since the token was issued, the call may have ended or passed to another consultant.
    const call = await findOpenCall(transaction, profile);
    if (call?.id !== callId || call.status !== 'active') {
      connection.sendMessage({ type: 'call_refused', callId, reason: 'not_active' });
      return;
    }
    await addParticipant(context, transaction, {
      callId,
      role: profile.role,
      connectionId: connection.id,
    });
  });
  await advanceCall(context, callId);
}

/** Does nothing if the socket is not in the room, as when a rejoin has already replaced it. */
export function leaveRoom(
  { database, socketHub }: ServerContext,
  { callId, connectionId }: Pick<Participant, 'callId' | 'connectionId'>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockCall(transaction, callId);
    const { rowCount } = await transaction
      .delete(callParticipants)
      .where(
        and(eq(callParticipants.callId, callId), eq(callParticipants.connectionId, connectionId)),
      );
    const [peer] = await listParticipants(transaction, callId);
    if (rowCount === 1 && peer !== undefined) {
      await socketHub.sendToConnection(transaction, peer.connectionId, {
        type: 'user_offline',
        callId,
      });
    }
  });
}

export function relaySignal(
  { database, socketHub }: ServerContext,
  connection: SocketConnection,
  message: SignalMessage,
): Promise<void> {
  const { callId, negotiationId } = message;
  return database.transaction(async (transaction) => {
    await lockCall(transaction, callId);
    const participants = await listParticipants(transaction, callId);
    if (!participants.some(({ connectionId }) => connectionId === connection.id)) {
      connection.sendMessage({ type: 'call_refused', callId, reason: 'not_joined' });
      return;
    }
    const peer = participants.find(({ connectionId }) => connectionId !== connection.id);
    if (peer?.negotiationId === negotiationId) {
      await socketHub.sendToConnection(transaction, peer.connectionId, message);
    }
  });
}
