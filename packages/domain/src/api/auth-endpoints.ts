import * as v from 'valibot';

import { emailSchema } from '../text';
import { profileSchema } from './account-endpoints';
import { emptySchema, type Endpoint } from './endpoint';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const INVALID_CODE_MESSAGE = 'Code invalid or expired';

const signInCodeSchema = v.pipe(
  v.string(),
  v.transform((code) => code.replace(/\s/g, '')),
  v.digits('Expected digits only'),
  v.length(SIGN_IN_CODE_LENGTH, `Expected ${SIGN_IN_CODE_LENGTH} digits`),
);

export const requestCodeEndpoint = {
  method: 'POST',
  path: '/auth/request-code',
  access: 'public',
  request: v.object({ email: emailSchema }),
  response: emptySchema,
} satisfies Endpoint;

const signInSchema = v.object({
  token: v.string(),
  profile: profileSchema,
});
export type SignIn = v.InferOutput<typeof signInSchema>;

export const verifyCodeEndpoint = {
  method: 'POST',
  path: '/auth/verify-code',
  access: 'public',
  request: v.object({ email: emailSchema, code: signInCodeSchema }),
  response: signInSchema,
} satisfies Endpoint;

export const signOutEndpoint = {
  method: 'POST',
  path: '/auth/sign-out',
  access: 'account',
  request: emptySchema,
  response: emptySchema,
} satisfies Endpoint;
