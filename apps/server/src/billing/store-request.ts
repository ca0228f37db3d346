import { SECOND_MS } from '@baby-tracker/domain';
import type { FastifyBaseLogger } from 'fastify';
import * as v from 'valibot';

import type { Verification } from './purchase-verifier';

/** Covers all requests of one verification, and is shorter than the app's 10 s timeout. */
export const STORE_TIMEOUT_MS = 5 * SECOND_MS;

class StoreResponseError extends Error {
  /** The log keeps an error's `code` and omits its message. */
  readonly code: string;

  constructor(statusCode: number) {
    super(`The store responded with status ${statusCode}`);
    this.code = `HTTP_${statusCode}`;
  }
}

/** Throws unless `response` is a success whose JSON body matches `schema`. */
export async function parseStoreResponse<Output>(
  schema: v.GenericSchema<unknown, Output>,
  response: Response,
): Promise<Output> {
  if (!response.ok) {
    throw new StoreResponseError(response.status);
  }
  return v.parse(schema, await response.json());
}

export async function catchStoreFailure(
  logger: FastifyBaseLogger,
  verification: Promise<Verification>,
): Promise<Verification> {
  try {
    return await verification;
  } catch (error) {
    logger.warn({ err: error }, 'store request failed');
    return { status: 'unavailable' };
  }
}
