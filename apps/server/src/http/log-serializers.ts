import type { FastifyRequest } from 'fastify';

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Messages from Drizzle, PostgreSQL and SMTP quote parameters, so only codes and frames are kept. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: '', stack: '' };
  }
  const stack = error.stack ?? '';
  const messageIndex = stack.indexOf(error.message);
  return {
    type: error.constructor.name,
    message: 'code' in error ? String(error.code) : '',
    stack: messageIndex === -1 ? '' : stack.slice(messageIndex + error.message.length).trim(),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern, without the IP address, the query string or path parameters. */
function serializeRequest(request: FastifyRequest): { method: string; url: string | undefined } {
  return { method: request.method, url: request.routeOptions.url };
}

export const logSerializers = { err: serializeError, req: serializeRequest };
