import { verify, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { afterAll } from 'vitest';

type RequestHandler = (request: IncomingMessage, body: string) => { status: number; body?: object };

/** Serves JSON on loopback for the calling test file, and returns the URL. */
export async function startMockServer(handleRequest: RequestHandler) {
  const server = createServer(async (request, response) => {
    const { status, body = {} } = handleRequest(request, await text(request));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => {
    server.close();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Returns null for a wrong signature. It shares no code with the library that signs. */
export function verifyJwt(jwt: string, key: KeyObject) {
  const [header, claims, signature] = jwt.split('.').map((part) => Buffer.from(part, 'base64url'));
  const signedBytes = Buffer.from(jwt.slice(0, jwt.lastIndexOf('.')));
  if (!verify('sha256', signedBytes, { key, dsaEncoding: 'ieee-p1363' }, signature)) {
    return null;
  }
  return { header: JSON.parse(String(header)), claims: JSON.parse(String(claims)) };
}
