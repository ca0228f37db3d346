import { randomUUID } from 'node:crypto';

import {
  clientMessageSchema,
  MINUTE_MS,
  parseJsonAs,
  SECOND_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_IDLE_TIMEOUT_MS,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@baby-tracker/domain';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import { authenticateTokenHash, hashToken } from '../auth/sessions';
import { joinRoom, leaveRoom, relaySignal } from '../calls/call-rooms';
import type { PresenceTracker } from '../calls/presence-tracker';
import type { ServerContext } from '../server-context';
import type { SocketConnection } from './socket-hub';

export const MAX_MESSAGES_PER_WINDOW = 300;
const MESSAGE_WINDOW_MS = 10 * SECOND_MS;
/** Bounds how long a socket outlives its session if the hub's disconnect event is lost. */
export const SESSION_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/** The hub and the presence rows hold the role that `connection` authenticated with. */
async function isSessionCurrent(
  context: ServerContext,
  { session }: SocketConnection,
): Promise<boolean> {
  const authentication = await authenticateTokenHash(context, session.tokenHash);
  return (
    authentication.status === 'authenticated' &&
    authentication.session.profile.role === session.profile.role
  );
}

async function dispatchMessage(
  context: ServerContext,
  connection: SocketConnection,
  message: ClientMessage,
): Promise<void> {
  switch (message.type) {
    case 'authenticate':
      return;
    case 'ping':
      connection.sendMessage({ type: 'pong' });
      return;
    case 'join_call':
      return joinRoom(context, connection, message);
    case 'leave_call':
      return leaveRoom(context, { callId: message.callId, connectionId: connection.id });
    case 'signal':
      return relaySignal(context, connection, message);
  }
}

function serveSocket(
  socket: WebSocket,
  context: ServerContext,
  presenceTracker: PresenceTracker,
): void {
  let connection: SocketConnection | null = null;
  let messageQueue = Promise.resolve();
  let windowMessageCount = 0;
  let sessionCheckedAt = 0;

  const idleTimer = setTimeout(
    () => socket.close(SOCKET_CLOSE_CODES.idleTimeout),
    SOCKET_IDLE_TIMEOUT_MS,
  );
  const windowTimer = setInterval(() => {
    windowMessageCount = 0;
  }, MESSAGE_WINDOW_MS);

  function sendMessage(message: ServerMessage): void {
    socket.send(JSON.stringify(message));
  }

  /** Returns false, having closed the socket, if the session has ended or its role has changed. */
  async function checkSession(checkedConnection: SocketConnection): Promise<boolean> {
    sessionCheckedAt = context.clock.getNow();
    const isCurrent = await isSessionCurrent(context, checkedConnection);
    if (!isCurrent) {
      socket.close(SOCKET_CLOSE_CODES.unauthorized);
    }
    return isCurrent;
  }

  async function authenticateSocket(message: ClientMessage): Promise<void> {
    const authentication =
      message.type === 'authenticate'
        ? await authenticateTokenHash(context, hashToken(message.token))
        : null;
    if (authentication?.status !== 'authenticated' || socket.readyState !== socket.OPEN) {
      socket.close(SOCKET_CLOSE_CODES.unauthorized);
      return;
    }
    connection = {
      id: randomUUID(),
      session: authentication.session,
      sendMessage,
      closeSocket: (closeCode) => socket.close(closeCode),
    };
    socket.once('close', context.socketHub.addConnection(connection));
    // A disconnect event that arrived before `addConnection` has missed this socket.
    if (await checkSession(connection)) {
      await presenceTracker.addConnection(connection);
      sendMessage({ type: 'authenticated' });
    }
  }

  async function handleMessage(text: string): Promise<void> {
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const message = parseJsonAs(clientMessageSchema, text);
    const isCheckDue = context.clock.getNow() >= sessionCheckedAt + SESSION_CHECK_INTERVAL_MS;
    if (message === null) {
      socket.close(SOCKET_CLOSE_CODES.invalidMessage, 'Expected a JSON message of a known type');
    } else if (connection === null) {
      await authenticateSocket(message);
    } else if (!isCheckDue || (await checkSession(connection))) {
      await dispatchMessage(context, connection, message);
    }
  }

  socket.on('message', (data: Buffer) => {
    idleTimer.refresh();
    windowMessageCount += 1;
    if (windowMessageCount > MAX_MESSAGES_PER_WINDOW) {
      socket.close(
        SOCKET_CLOSE_CODES.rateLimited,
        `At most ${MAX_MESSAGES_PER_WINDOW} messages in ${MESSAGE_WINDOW_MS} ms`,
      );
      return;
    }
    // Messages are handled one at a time, so that they take effect in the order sent.
    messageQueue = messageQueue
      .then(() => handleMessage(data.toString()))
      .catch((error: unknown) => {
        context.logger.error({ err: error }, 'handling a socket message failed');
        socket.close(SOCKET_CLOSE_CODES.serviceRestart);
      });
  });

  socket.once('close', () => {
    clearTimeout(idleTimer);
    clearInterval(windowTimer);
    // A message that is still being handled could add a row after its removal.
    void messageQueue.then(() => {
      if (connection !== null) {
        presenceTracker.markConnectionClosed(connection);
      }
    });
  });
}

export function registerSocketRoute(
  app: FastifyInstance,
  context: ServerContext,
  presenceTracker: PresenceTracker,
): void {
  app.get(SOCKET_PATH, { websocket: true }, (socket) =>
    serveSocket(socket, context, presenceTracker),
  );
}
