import {
  apiErrorSchema,
  getEndpointPath,
  hasRequestBody,
  parseJsonAs,
  SECOND_MS,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@baby-tracker/domain';

import type { ApiFailure, ApiResult } from '../services/network';
import type { Services } from '../services/services';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

const OFFLINE_FAILURE: ApiFailure = {
  status: 'unreachable',
  message: 'You’re offline. Try again when you have a connection.',
};
const UNREACHABLE_FAILURE: ApiFailure = {
  status: 'unreachable',
  message: 'We can’t connect right now. Please try again in a moment.',
};

export interface ApiSession {
  token: string;
  onSessionEnd: (reason: 'unauthorized' | 'account_deleted') => void;
}

export interface ApiClient {
  /** Never rejects. */
  sendRequest: <Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    timeoutMs?: number,
  ) => Promise<ApiResult<EndpointResponse<Definition>>>;
}

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.message);
  }
}

/** For callers that need a failure as an exception, such as react-query. */
export function getDataOrThrow<Data>(result: ApiResult<Data>): Data {
  if (result.status !== 'ok') {
    throw new ApiError(result);
  }
  return result.data;
}

/** A body that does not match its schema, such as a captive portal's page, counts as unreachable. */
async function parseResponse(endpoint: Endpoint, response: Response): Promise<ApiResult<unknown>> {
  const text = await response.text();
  if (response.ok) {
    const data = parseJsonAs(endpoint.response, text);
    return data === null ? UNREACHABLE_FAILURE : { status: 'ok', data };
  }
  const error = parseJsonAs(apiErrorSchema, text);
  return error === null
    ? UNREACHABLE_FAILURE
    : { status: 'refused', statusCode: response.status, ...error };
}

export function createApiClient(
  { server, networkStatus }: Pick<Services, 'server' | 'networkStatus'>,
  session?: ApiSession,
): ApiClient {
  async function fetchResult(
    endpoint: Endpoint,
    input: object,
    timeoutMs: number,
  ): Promise<ApiResult<unknown>> {
    const abortController = new AbortController();
    const timeout = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await server.fetch(server.url + getEndpointPath(endpoint, input), {
        method: endpoint.method,
        headers: {
          ...(session && { authorization: `Bearer ${session.token}` }),
          ...(hasRequestBody(endpoint) && { 'content-type': 'application/json' }),
        },
        body: hasRequestBody(endpoint) ? JSON.stringify(input) : undefined,
        signal: abortController.signal,
      });
      return await parseResponse(endpoint, response);
    } catch {
      return UNREACHABLE_FAILURE;
    } finally {
      clearTimeout(timeout);
    }
  }

  return {
    async sendRequest(endpoint, input, timeoutMs = DEFAULT_TIMEOUT_MS) {
      if (!networkStatus.isOnline()) {
        return OFFLINE_FAILURE;
      }
      const result = await fetchResult(endpoint, input, timeoutMs);
      if (
        result.status === 'refused' &&
        (result.code === 'unauthorized' || result.code === 'account_deleted')
      ) {
        session?.onSessionEnd(result.code);
      }
      return result;
    },
  };
}
