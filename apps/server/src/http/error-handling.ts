import type { ApiErrorBody } from '@baby-tracker/domain';
import type { FastifyError, FastifyInstance } from 'fastify';

import { HttpError } from './http-error';

function convertToHttpError(error: FastifyError, bodyLimit: number): HttpError {
  if (error.statusCode === 413) {
    return new HttpError(
      413,
      'body_too_large',
      `The request body must be at most ${bodyLimit} bytes`,
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  return new HttpError(
    500,
    'internal_error',
    'Something went wrong on our side. Please try again.',
  );
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode, code, message } =
      error instanceof HttpError
        ? error
        : convertToHttpError(error, request.routeOptions.bodyLimit);
    if (statusCode === 500) {
      request.log.error({ err: error }, 'request failed');
    }
    return reply.status(statusCode).send({ code, message } satisfies ApiErrorBody);
  });

  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No route matches this method and path');
  });
}
