import { randomInt } from 'node:crypto';

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@baby-tracker/domain';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import { consumeUsage, resetUsage, type UsageLimit } from '../database/usage-counters';
import type { ServerContext } from '../server-context';
import { createKeyedHash } from './keyed-hash';
import { signInCodes } from './tables';

export const MAX_ATTEMPTS_PER_CODE = 5;
export const FAILURE_LIMIT_BY_ADDRESS: UsageLimit = {
  name: 'failures-by-address',
  maxCount: 20,
  windowMs: DAY_MS,
};
export const SEND_LIMIT_BY_ADDRESS: UsageLimit = {
  name: 'sends-by-address',
  maxCount: 6,
  windowMs: HOUR_MS,
};
/** A maternity ward or a mobile carrier puts many parents behind one IP address. */
export const SEND_LIMIT_BY_IP: UsageLimit = {
  name: 'sends-by-ip',
  maxCount: 60,
  windowMs: HOUR_MS,
};

type CodeIssuance = { status: 'issued'; code: string } | { status: 'rate_limited' };
type CodeCheck = 'valid' | 'invalid' | 'rate_limited';

export async function issueSignInCode(
  context: ServerContext,
  email: string,
  ipAddress: string,
): Promise<CodeIssuance> {
  const { config, clock, database } = context;
  const isAllowed =
    (await consumeUsage(context, SEND_LIMIT_BY_IP, ipAddress)) &&
    (await consumeUsage(context, SEND_LIMIT_BY_ADDRESS, email));
  if (!isAllowed) {
    return { status: 'rate_limited' };
  }
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    codeHash: createKeyedHash(config, 'sign-in-code', `${email}:${code}`),
    attemptCount: 0,
    expiresAt: new Date(clock.getNow() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  return { status: 'issued', code };
}

/** A valid code is deleted, so it works once. */
export async function redeemSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<CodeCheck> {
  const { config, clock, database } = context;
  // Both limits count an attempt before the code is compared, so concurrent guesses cannot pass them.
  const [attempt] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, new Date(clock.getNow())),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  if (attempt === undefined) {
    return 'invalid';
  }
  if (!(await consumeUsage(context, FAILURE_LIMIT_BY_ADDRESS, email))) {
    return 'rate_limited';
  }
  if (attempt.codeHash !== createKeyedHash(config, 'sign-in-code', `${email}:${code}`)) {
    return 'invalid';
  }
  const deletion = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, attempt.codeHash)));
  if (deletion.rowCount === 0) {
    return 'invalid';
  }
  await resetUsage(context, FAILURE_LIMIT_BY_ADDRESS, email);
  return 'valid';
}

export async function deleteExpiredSignInCodes({ clock, database }: ServerContext): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date(clock.getNow())));
}
