import {
  describeIssue,
  type Endpoint,
  type EndpointAccess,
  type EndpointRequest,
  type EndpointResponse,
} from '@baby-tracker/domain';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { authenticateTokenHash, hashToken, type Session } from '../auth/sessions';
import type { ServerContext } from '../server-context';
import { HttpError } from './http-error';
import { SerializedJson } from './serialized-json';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

interface EndpointCall<Definition extends Endpoint> {
  input: EndpointRequest<Definition>;
  session: Definition['access'] extends 'public' ? null : Session;
  /** An IPv6 address is reduced to its /64 prefix, all of which one client can use. */
  ipAddress: string;
}

export interface Router {
  /** Registers `handleCall`, which runs only after the access check and request validation. */
  addEndpoint: <Definition extends Endpoint>(
    endpoint: Definition,
    handleCall: (
      call: EndpointCall<Definition>,
    ) => Promise<EndpointResponse<Definition> | SerializedJson<EndpointResponse<Definition>>>,
    options?: { bodyLimit: number },
  ) => void;
}

async function authorizeRequest(
  context: ServerContext,
  request: FastifyRequest,
  access: EndpointAccess,
): Promise<Session | null> {
  if (access === 'public') {
    return null;
  }
  const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
  const authentication = await authenticateTokenHash(context, hashToken(token));
  if (authentication.status === 'account_deleted') {
    throw new HttpError(410, 'account_deleted', 'This account has been deleted.');
  }
  if (authentication.status === 'unauthorized') {
    throw new HttpError(401, 'unauthorized', 'Please sign in again.');
  }
  if (access !== 'account' && access !== authentication.session.profile.role) {
    throw new HttpError(403, 'forbidden', `This route requires the role "${access}"`);
  }
  return authentication.session;
}

function parseInput(endpoint: Endpoint, request: FastifyRequest): object {
  const fields: unknown = Object.assign(
    {},
    typeof request.body === 'object' && request.body,
    request.params,
  );
  const result = v.safeParse(endpoint.request, fields, { abortEarly: true });
  if (!result.success) {
    throw new HttpError(400, 'invalid_request', describeIssue(result.issues[0], 'request'));
  }
  return result.output;
}

export function createRouter(app: FastifyInstance, context: ServerContext): Router {
  app.decorateRequest('session', null);
  return {
    addEndpoint(endpoint, handleCall, options) {
      app.route({
        ...options,
        method: endpoint.method,
        url: endpoint.path,
        // preParsing follows the rate limit and precedes the body, so a refused body is not read.
        preParsing: async (request) => {
          request.session = await authorizeRequest(context, request, endpoint.access);
        },
        handler: async (request, reply): Promise<string> => {
          // A phone's HTTP cache would keep the response after sign-out or account deletion.
          reply.header('cache-control', 'no-store');
          const call = {
            input: parseInput(endpoint, request),
            session: request.session,
            ipAddress: normalizeIP(request.ip),
          };
          const response: unknown = await handleCall(call as Parameters<typeof handleCall>[0]);
          reply.type('application/json; charset=utf-8');
          return response instanceof SerializedJson ? response.text : JSON.stringify(response);
        },
      });
    },
  };
}
