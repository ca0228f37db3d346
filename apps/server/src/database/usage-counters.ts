import { eq, lte, sql } from 'drizzle-orm';

import { usageCounters } from './tables';
import { createKeyedHash } from '../auth/keyed-hash';
import type { ServerContext } from '../server-context';

export interface UsageLimit {
  /** Separates this limit's counters from those of other limits. */
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one use by `subject`, such as an account ID or an address, atomically across instances.
 * Returns false once `limit` is exceeded.
 */
export async function consumeUsage(
  { clock, config, database }: ServerContext,
  limit: UsageLimit,
  subject: string,
): Promise<boolean> {
  const now = clock.getNow();
  const key = createKeyedHash(config, limit.name, subject);
  const isExpired = lte(usageCounters.expiresAt, new Date(now));
  const [counter] = await database
    .insert(usageCounters)
    .values({ key, useCount: 1, expiresAt: new Date(now + limit.windowMs) })
    .onConflictDoUpdate({
      target: usageCounters.key,
      set: {
        useCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${usageCounters.useCount} + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${usageCounters.expiresAt} END`,
      },
    })
    .returning({ useCount: usageCounters.useCount });
  return counter !== undefined && counter.useCount <= limit.maxCount;
}

export async function resetUsage(
  { config, database }: ServerContext,
  limit: UsageLimit,
  subject: string,
): Promise<void> {
  const key = createKeyedHash(config, limit.name, subject);
  await database.delete(usageCounters).where(eq(usageCounters.key, key));
}

export async function deleteExpiredUsage({ clock, database }: ServerContext): Promise<void> {
  await database
    .delete(usageCounters)
    .where(lte(usageCounters.expiresAt, new Date(clock.getNow())));
}
