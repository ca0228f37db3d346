import { MINUTE_MS } from '@baby-tracker/domain';
import { errors, jwtVerify, SignJWT } from 'jose';

import { createKeyedHash } from '../auth/keyed-hash';
import type { Config } from '../config';
import type { ServerContext } from '../server-context';

export const CALL_TOKEN_LIFETIME_MS = MINUTE_MS;

/** A token admits one account to one room. */
interface CallTokenScope {
  accountId: string;
  callId: string;
}

function getSigningKey(config: Config): Buffer {
  return Buffer.from(createKeyedHash(config, 'signing-key', 'call-token'), 'base64url');
}

export function signCallToken(
  { clock, config }: ServerContext,
  scope: CallTokenScope,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(scope.accountId)
    .setAudience(scope.callId)
    .setExpirationTime(new Date(clock.getNow() + CALL_TOKEN_LIFETIME_MS))
    .sign(getSigningKey(config));
}

export async function isCallTokenValid(
  { clock, config }: ServerContext,
  token: string,
  scope: CallTokenScope,
): Promise<boolean> {
  try {
    await jwtVerify(token, getSigningKey(config), {
      algorithms: ['HS256'],
      subject: scope.accountId,
      audience: scope.callId,
      currentDate: new Date(clock.getNow()),
    });
    return true;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return false;
    }
    throw error;
  }
}
