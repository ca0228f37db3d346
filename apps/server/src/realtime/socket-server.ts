import { MAX_SOCKET_FRAME_BYTES, SECOND_MS, SOCKET_CLOSE_CODES } from '@baby-tracker/domain';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

/** A phone that has lost its network never completes the closing handshake. */
const SHUTDOWN_HANDSHAKE_TIMEOUT_MS = 2 * SECOND_MS;

function closeAllSockets({ websocketServer }: FastifyInstance): void {
  websocketServer.close();
  websocketServer.clients.forEach((socket) => socket.close(SOCKET_CLOSE_CODES.serviceRestart));
  setTimeout(
    () => websocketServer.clients.forEach((socket) => socket.terminate()),
    SHUTDOWN_HANDSHAKE_TIMEOUT_MS,
  ).unref();
}

export async function registerSocketServer(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_FRAME_BYTES },
    // ws is already closing the socket, with a code that names the protocol error.
    errorHandler: (error, _socket, request) => request.log.info({ err: error }, 'socket failed'),
    preClose: (done) => {
      closeAllSockets(app);
      done();
    },
  });
}
