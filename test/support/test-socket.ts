import { once } from 'node:events';

import { SOCKET_PATH } from '@baby-tracker/domain';
import WebSocket from 'ws';

/** Opens a WebSocket that has not authenticated. */
export async function openSocket(serverUrl: string) {
  const socket = new WebSocket(serverUrl + SOCKET_PATH);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  /** Removes and returns the oldest message of `type`, waiting for one if necessary. */
  async function receiveMessage(type: string) {
    while (!messages.some((message) => message.type === type)) {
      await once(socket, 'message');
    }
    return messages.splice(
      messages.findIndex((message) => message.type === type),
      1,
    )[0];
  }

  function sendMessage(message: object) {
    socket.send(JSON.stringify(message));
  }

  return { socket, messages, closeCode, receiveMessage, sendMessage };
}

export async function openAuthenticatedSocket(serverUrl: string, { token }: { token: string }) {
  const testSocket = await openSocket(serverUrl);
  testSocket.sendMessage({ type: 'authenticate', token });
  await testSocket.receiveMessage('authenticated');
  return testSocket;
}
