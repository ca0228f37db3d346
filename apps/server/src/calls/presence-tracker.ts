import { randomUUID } from 'node:crypto';

import { SECOND_MS, type Role } from '@baby-tracker/domain';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { registerRepeatingTask } from '../http/repeating-task';
import type { SocketConnection } from '../realtime/socket-hub';
import { serverInstances, socketConnections } from '../realtime/tables';
import type { ServerContext } from '../server-context';
import { advanceCall, advanceOpenCalls } from './advance-calls';
import { announceQueueChange } from './announcements';
import { isConsultantOnline } from './availability';
import { leaveRoom } from './call-rooms';
import { findOpenCall } from './read-calls';
import { callParticipants } from './tables';

export const INSTANCE_LEASE_MS = 30 * SECOND_MS;
const SWEEP_INTERVAL_MS = SECOND_MS;

interface ClosedConnection {
  id: string;
  role: Role;
}

async function removeConnections(
  context: ServerContext,
  connections: ClosedConnection[],
): Promise<void> {
  if (connections.length === 0) {
    return;
  }
  // One array parameter, because an instance can have more sockets than a statement has parameters.
  const anyConnectionId = sql`ANY(${sql.param(connections.map(({ id }) => id))})`;
  const participants = await context.database
    .select()
    .from(callParticipants)
    .where(eq(callParticipants.connectionId, anyConnectionId));
  for (const participant of participants) {
    await leaveRoom(context, participant);
  }
  await context.database.delete(socketConnections).where(eq(socketConnections.id, anyConnectionId));
  if (
    connections.some(({ role }) => role === 'consultant') &&
    !(await isConsultantOnline(context))
  ) {
    await announceQueueChange(context);
  }
}

async function removeInstance(context: ServerContext, instanceId: string): Promise<void> {
  const connections = await context.database
    .select()
    .from(socketConnections)
    .where(eq(socketConnections.instanceId, instanceId));
  await removeConnections(context, connections);
  await context.database.delete(serverInstances).where(eq(serverInstances.id, instanceId));
}

/** Mirrors this instance's sockets in PostgreSQL, where every instance reads who is connected. */
export class PresenceTracker {
  readonly instanceId = randomUUID();
  private readonly closedConnections: ClosedConnection[] = [];

  constructor(private readonly context: ServerContext) {}

  async addConnection({ id, session: { profile } }: SocketConnection): Promise<void> {
    const { context, instanceId } = this;
    const isFirstConsultant = profile.role === 'consultant' && !(await isConsultantOnline(context));
    await context.database
      .insert(socketConnections)
      .values({ id, instanceId, accountId: profile.id, role: profile.role });
    if (isFirstConsultant) {
      await announceQueueChange(context);
    }
    const openCall = await findOpenCall(context.database, profile);
    if (openCall !== null) {
      await advanceCall(context, openCall.id);
    }
  }

  /** The next sweep removes the row, so a removal that fails is retried. */
  markConnectionClosed({ id, session }: SocketConnection): void {
    this.closedConnections.push({ id, role: session.profile.role });
  }

  async renewLease(): Promise<void> {
    const { clock, database, socketHub } = this.context;
    const leaseExpiresAt = new Date(clock.getNow() + INSTANCE_LEASE_MS);
    const { rowCount } = await database
      .update(serverInstances)
      .set({ leaseExpiresAt })
      .where(eq(serverInstances.id, this.instanceId));
    if (rowCount === 0) {
      // Any socket's row was removed with the previous lease. Reconnecting adds it again.
      socketHub.closeAllConnections();
      await database.insert(serverInstances).values({ id: this.instanceId, leaseExpiresAt });
    }
  }

  /** Removes this instance's closed sockets, and those of instances whose lease has expired. */
  async removeStaleConnections(): Promise<void> {
    const { context } = this;
    const closedConnections = [...this.closedConnections];
    await removeConnections(context, closedConnections);
    this.closedConnections.splice(0, closedConnections.length);

    const isExpired = lte(serverInstances.leaseExpiresAt, new Date(context.clock.getNow()));
    const expiredInstances = await context.database
      .select()
      .from(serverInstances)
      .where(and(isExpired, ne(serverInstances.id, this.instanceId)));
    for (const { id } of expiredInstances) {
      await removeInstance(context, id);
    }
  }
}

/** Keeps presence current and applies the calls' deadlines for as long as `app` runs. */
export async function startPresenceTracker(
  app: FastifyInstance,
  context: ServerContext,
): Promise<PresenceTracker> {
  const presenceTracker = new PresenceTracker(context);
  await presenceTracker.renewLease();
  registerRepeatingTask(app, {
    name: 'sweep presence and calls',
    intervalMs: SWEEP_INTERVAL_MS,
    runTask: async () => {
      await presenceTracker.renewLease();
      await presenceTracker.removeStaleConnections();
      await advanceOpenCalls(context);
    },
  });
  // onClose hooks run in reverse order, so this one runs before the pool ends.
  app.addHook('onClose', async () => {
    try {
      await removeInstance(context, presenceTracker.instanceId);
      await advanceOpenCalls(context);
    } catch (error) {
      context.logger.warn({ err: error }, 'releasing the instance lease failed');
    }
  });
  return presenceTracker;
}
