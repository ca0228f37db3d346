import { SOCKET_CLOSE_CODES, type Role, type ServerMessage } from '@baby-tracker/domain';
import type { FastifyBaseLogger } from 'fastify';

import { startNotificationListener } from './notification-listener';
import type { Session } from '../auth/sessions';
import type { Database } from '../database/database';

const CHANNEL = 'socket_events';

/** An authenticated WebSocket on this instance. */
export interface SocketConnection {
  session: Session;
  sendMessage: (message: ServerMessage) => void;
  closeSocket: (closeCode: number) => void;
}

/** An audience is an account ID or a role. An event must serialize to under 8,000 bytes. */
type HubEvent =
  | { kind: 'message'; audiences: string[]; message: ServerMessage }
  | { kind: 'disconnect'; accountId: string; tokenHash?: string };

/** Reaches sockets on every instance, through LISTEN/NOTIFY. */
export class SocketHub {
  private readonly connectionsByAudience = new Map<string, Set<SocketConnection>>();
  private queuedPayloads: string[] = [];
  private lastFlush = Promise.resolve();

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
    const audiences = [connection.session.profile.id, connection.session.profile.role];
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

  /** Closes the sockets of the session with `tokenHash`, or of the whole account without it. */
  disconnectAccount(accountId: string, tokenHash?: string): Promise<void> {
    return this.publishEvent({ kind: 'disconnect', accountId, tokenHash });
  }

  /**
   * Never rejects, because the write that an event announces has already committed.
   * Events keep their order, and those queued during a flush share the next statement.
   */
  private publishEvent(event: HubEvent): Promise<void> {
    this.queuedPayloads.push(JSON.stringify(event));
    if (this.queuedPayloads.length === 1) {
      this.lastFlush = this.lastFlush.then(() => this.flushEvents());
    }
    return this.lastFlush;
  }

  private async flushEvents(): Promise<void> {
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

  private listConnections(audience: string): SocketConnection[] {
    return [...(this.connectionsByAudience.get(audience) ?? [])];
  }

  private deliverEvent(event: HubEvent): void {
    if (event.kind === 'message') {
      for (const connection of event.audiences.flatMap((audience) =>
        this.listConnections(audience),
      )) {
        connection.sendMessage(event.message);
      }
      return;
    }
    for (const connection of this.listConnections(event.accountId)) {
      if (event.tokenHash === undefined || event.tokenHash === connection.session.tokenHash) {
        connection.closeSocket(SOCKET_CLOSE_CODES.unauthorized);
      }
    }
  }

  private closeAllConnections(): void {
    for (const connections of this.connectionsByAudience.values()) {
      connections.forEach((connection) =>
        connection.closeSocket(SOCKET_CLOSE_CODES.serviceRestart),
      );
    }
  }
}
