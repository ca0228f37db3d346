import type { Socket } from 'node:net';

import { SECOND_MS } from '@baby-tracker/domain';
import type { FastifyInstance } from 'fastify';

/** Shorter than the 10 s after which the process is ended, so that the database closes cleanly. */
const DRAIN_TIMEOUT_MS = 8 * SECOND_MS;

/** Lets requests in progress finish at shutdown, and keeps open connections from blocking it. */
export function registerConnectionDraining(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let isClosing = false;

  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', (done) => {
    isClosing = true;
    // Browsers and proxies connect ahead of a request. Node does not close such a socket as idle.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
    setTimeout(() => sockets.forEach((socket) => socket.destroy()), DRAIN_TIMEOUT_MS).unref();
    done();
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}
