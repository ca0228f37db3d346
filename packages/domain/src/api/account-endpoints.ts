import * as v from 'valibot';

import { idSchema } from '../records';
import { createTextSchema, MAX_NAME_LENGTH } from '../text';
import { emptySchema, ROLES, type Endpoint } from './endpoint';

export const profileSchema = v.object({
  id: idSchema,
  email: v.string(),
  role: v.picklist(ROLES),
  /** Empty until the account holder sets it. */
  displayName: v.string(),
});
export type Profile = v.InferOutput<typeof profileSchema>;

export const getProfileEndpoint = {
  method: 'GET',
  path: '/account',
  access: 'account',
  request: emptySchema,
  response: profileSchema,
} satisfies Endpoint;

export const updateProfileEndpoint = {
  method: 'PATCH',
  path: '/account',
  access: 'account',
  request: v.object({ displayName: createTextSchema(MAX_NAME_LENGTH) }),
  response: profileSchema,
} satisfies Endpoint;

export const deleteAccountEndpoint = {
  method: 'DELETE',
  path: '/account',
  access: 'account',
  request: emptySchema,
  response: emptySchema,
} satisfies Endpoint;
