import * as v from 'valibot';

export const ROLES = ['parent', 'consultant'] as const;
export type Role = (typeof ROLES)[number];

/** "account" admits every signed-in caller, and a role admits only callers who have it. */
export type EndpointAccess = 'public' | 'account' | Role;

/** One HTTP route. The server registers its handler from this, and the app calls it with this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** A `:name` segment holds the request field `name`. POST and PATCH send the request as JSON. */
  path: string;
  access: EndpointAccess;
  request: v.GenericSchema<object>;
  response: v.GenericSchema;
}

export type EndpointInput<Definition extends Endpoint> = v.InferInput<Definition['request']>;
export type EndpointRequest<Definition extends Endpoint> = v.InferOutput<Definition['request']>;
export type EndpointResponse<Definition extends Endpoint> = v.InferOutput<Definition['response']>;

export const emptySchema = v.object({});

/** The body of every response whose status is 400 or above. */
export const apiErrorSchema = v.object({ code: v.string(), message: v.string() });
export type ApiErrorBody = v.InferOutput<typeof apiErrorSchema>;

/** Returns `endpoint.path` with each `:name` segment replaced by that field of `input`. */
export function getEndpointPath(endpoint: Endpoint, input: object): string {
  return endpoint.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(Reflect.get(input, name))),
  );
}

export function hasRequestBody({ method }: Endpoint): boolean {
  return method === 'POST' || method === 'PATCH';
}
