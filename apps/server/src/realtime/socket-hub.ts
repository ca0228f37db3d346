import { setTimeout } from 'node:timers/promises';

import { SOCKET_CLOSE_CODES, type Role, type ServerMessage } from '@baby-tracker/domain';
import { eq, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import { startNotificationListener } from './notification-listener';
import { socketMessages } from './tables';
import type { Session } from '../auth/sessions';
import type { Database, Transaction } from '../database/database';

const CHANNEL = 'socket_events';
/** Each NOTIFY takes a global lock and wakes every instance, so flushes are at least this far apart. */
const MIN_FLUSH_INTERVAL_MS = 5;

/** An authenticated WebSocket on this instance. */
export interface SocketConnection {
  id: string;
  session: Session;
  sendMessage: (message: ServerMessage) => void;
  closeSocket: (closeCode: number) => void;
}

/** An audience is a connection ID, an account ID or a role. An event must be under 8,000 bytes. */
type HubEvent =
  | { kind: 'message'; audiences: string[]; message: ServerMessage }
  | { kind: 'stored_message'; connectionId: string; messageId: number }
  | { kind: 'disconnect'; accountId: string; tokenHash?: string };

/** Reaches sockets on every instance, through LISTEN/NOTIFY. */
export class SocketHub {
  private readonly connectionsByAudience = new Map<string, Set<SocketConnection>>();
  private readonly lastDeliveries = new WeakMap<SocketConnection, Promise<void>>();
  private queuedPayloads: string[] = [];
  private lastFlush = Promise.resolve();
  private flushCooldown = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly logger: Pick<FastifyBaseLogger, 'warn'>,
  ) {}

  /** Returns the function that stops listening. */
  startListening(databaseUrl: string): Promise<() => Promise<void>> {
    return startNotificationListener({
      databaseUrl,
      channel: CHANNEL,
      onNotification: (payload) => this.deliverEvent(JSON.parse(payload) as HubEvent),
      // A client reloads its state when it reconnects, which replaces the events that were missed.
      onReconnect: () => this.closeAllConnections(),
      onError: (error) => this.logger.warn({ err: error }, 'notification listener failed'),
    });
  }

  /** Returns the function that removes `connection`. */
  addConnection(connection: SocketConnection): () => void {
    const audiences = [
      connection.id,
      connection.session.profile.id,
      connection.session.profile.role,
    ];
    for (const audience of audiences) {
      const connections = this.connectionsByAudience.get(audience) ?? new Set();
      this.connectionsByAudience.set(audience, connections.add(connection));
    }
    return () => {
      for (const audience of audiences) {
        const connections = this.connectionsByAudience.get(audience);
        connections?.delete(connection);
        if (connections?.size === 0) {
          this.connectionsByAudience.delete(audience);
        }
      }
    };
  }

  sendToAccounts(accountIds: string[], message: ServerMessage): Promise<void> {
    return this.publishEvent({ kind: 'message', audiences: accountIds, message });
  }

  sendToRole(role: Role, message: ServerMessage): Promise<void> {
    return this.publishEvent({ kind: 'message', audiences: [role], message });
  }

  /**
   * Sends when `transaction` commits, in commit order. The notification carries a row ID, so
   * `message` can be larger than a notification.
   */
  async sendToConnection(
    transaction: Transaction,
    connectionId: string,
    message: ServerMessage,
  ): Promise<void> {
    const [row] = await transaction
      .insert(socketMessages)
      .values({ connectionId, messageJson: JSON.stringify(message) })
      .returning({ id: socketMessages.id });
    if (row === undefined) {
      throw new Error('The insert into socket_messages returned no row');
    }
    const event: HubEvent = { kind: 'stored_message', connectionId, messageId: row.id };
    await transaction.execute(sql`SELECT pg_notify(${CHANNEL}, ${JSON.stringify(event)})`);
  }

  /** Closes the sockets of the session with `tokenHash`, or of the whole account without it. */
  disconnectAccount(accountId: string, tokenHash?: string): Promise<void> {
    return this.publishEvent({ kind: 'disconnect', accountId, tokenHash });
  }

  /**
   * Never rejects, because the write that an event announces has already committed.
   * Events keep their order, and those queued before a flush begins share its statement.
   */
  private publishEvent(event: HubEvent): Promise<void> {
    this.queuedPayloads.push(JSON.stringify(event));
    if (this.queuedPayloads.length === 1) {
      this.lastFlush = this.lastFlush.then(() => this.flushEvents());
    }
    return this.lastFlush;
  }

  private async flushEvents(): Promise<void> {
    await this.flushCooldown;
    this.flushCooldown = setTimeout(MIN_FLUSH_INTERVAL_MS);
    const payloads = this.queuedPayloads;
    this.queuedPayloads = [];
    try {
      await this.database.$client.query({
        name: 'notify_socket_events',
        text: 'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
        values: [CHANNEL, payloads],
      });
    } catch (error) {
      this.logger.warn({ err: error }, 'publishing socket events failed');
    }
  }

  private listConnections(audiences: string[]): SocketConnection[] {
    return audiences.flatMap((audience) => [...(this.connectionsByAudience.get(audience) ?? [])]);
  }

  /** Closes the socket on failure, because its client would wait for the lost message forever. */
  private async deliverStoredMessage(
    connection: SocketConnection,
    messageId: number,
  ): Promise<void> {
    try {
      const [row] = await this.database
        .delete(socketMessages)
        .where(eq(socketMessages.id, messageId))
        .returning();
      if (row !== undefined) {
        connection.sendMessage(JSON.parse(row.messageJson) as ServerMessage);
      }
    } catch (error) {
      this.logger.warn({ err: error }, 'delivering a stored socket message failed');
      connection.closeSocket(SOCKET_CLOSE_CODES.serviceRestart);
    }
  }

  private deliverEvent(event: HubEvent): void {
    switch (event.kind) {
      case 'message':
        for (const connection of this.listConnections(event.audiences)) {
          connection.sendMessage(event.message);
        }
        return;
      case 'stored_message':
        for (const connection of this.listConnections([event.connectionId])) {
          // Each delivery waits for the previous one, since concurrent queries finish in any order.
          const lastDelivery = this.lastDeliveries.get(connection) ?? Promise.resolve();
          this.lastDeliveries.set(
            connection,
            lastDelivery.then(() => this.deliverStoredMessage(connection, event.messageId)),
          );
        }
        return;
      case 'disconnect':
        for (const connection of this.listConnections([event.accountId])) {
          if (event.tokenHash === undefined || event.tokenHash === connection.session.tokenHash) {
            connection.closeSocket(SOCKET_CLOSE_CODES.unauthorized);
          }
        }
    }
  }

  /** Closes this instance's sockets with a code on which clients reconnect. */
  closeAllConnections(): void {
    for (const connections of this.connectionsByAudience.values()) {
      connections.forEach((connection) =>
        connection.closeSocket(SOCKET_CLOSE_CODES.serviceRestart),
      );
    }
  }
}
