import {
  parseJsonAs,
  SECOND_MS,
  serverMessageSchema,
  SOCKET_CLOSE_CODES,
  SOCKET_IDLE_TIMEOUT_MS,
  SOCKET_PATH,
  SOCKET_PING_INTERVAL_MS,
  type ClientMessage,
  type ServerMessage,
} from '@baby-tracker/domain';
import { createStore } from 'zustand/vanilla';

import { getBackoffMs } from './backoff';
import type { Socket } from '../services/network';
import type { Services } from '../services/services';

/** Several attempts must fit into the time for which the call queue keeps a position. */
const MAX_BACKOFF_MS = 16 * SECOND_MS;

interface SocketClientOptions extends Pick<Services, 'server' | 'networkStatus'> {
  token: string;
  onUnauthorized: () => void;
}

/**
 * One authenticated WebSocket that reconnects by itself. Messages sent to a disconnected client
 * are lost, so a listener reloads its state on each "authenticated" message.
 */
export class SocketClient {
  readonly status = createStore(() => ({ isConnected: false }));
  private readonly listeners = new Set<(message: ServerMessage) => void>();
  private socket: Socket | null = null;
  private failureCount = 0;
  private pingTimer?: ReturnType<typeof setInterval>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SocketClientOptions) {}

  /** Replaces the current socket, if there is one. While offline it only disconnects. */
  connect(): void {
    const { server, networkStatus, token } = this.options;
    this.disconnect();
    if (!networkStatus.isOnline()) {
      return;
    }
    const socket = server.openSocket(server.url.replace(/^http/, 'ws') + SOCKET_PATH);
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', token } satisfies ClientMessage));
    socket.onmessage = (event) => this.handleMessage(event.data);
    socket.onclose = (event) => this.handleClose(event.code);
    this.socket = socket;
    this.scheduleReconnect(SOCKET_IDLE_TIMEOUT_MS);
  }

  disconnect(): void {
    clearInterval(this.pingTimer);
    clearTimeout(this.reconnectTimer);
    if (this.socket !== null) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
      this.socket.close();
      this.socket = null;
    }
    this.status.setState({ isConnected: false });
  }

  /** Drops `message` while disconnected. */
  sendMessage(message: ClientMessage): void {
    if (this.status.getState().isConnected) {
      this.socket?.send(JSON.stringify(message));
    }
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: (message: ServerMessage) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.connect(), delayMs);
  }

  private handleMessage(data: unknown): void {
    // A connection that has died without closing is replaced once it has been silent this long.
    this.scheduleReconnect(SOCKET_IDLE_TIMEOUT_MS);
    const message = parseJsonAs(serverMessageSchema, data);
    if (message === null) {
      return;
    }
    if (message.type === 'authenticated') {
      this.failureCount = 0;
      this.pingTimer = setInterval(
        () => this.sendMessage({ type: 'ping' }),
        SOCKET_PING_INTERVAL_MS,
      );
      this.status.setState({ isConnected: true });
    }
    this.listeners.forEach((listener) => listener(message));
  }

  private handleClose(closeCode: number): void {
    this.disconnect();
    this.failureCount += 1;
    this.scheduleReconnect(getBackoffMs(this.failureCount, MAX_BACKOFF_MS));
    if (closeCode === SOCKET_CLOSE_CODES.unauthorized) {
      this.options.onUnauthorized();
    }
  }
}
