import { eq, lte, sql } from 'drizzle-orm';

import type { Executor } from './database';
import { usageCounters } from './tables';

export interface UsageLimit {
  maxCount: number;
  windowMs: number;
}

/** Counts one use of `key`, atomically across instances. Returns false once `limit` is exceeded. */
export async function consumeUsage(
  executor: Executor,
  key: string,
  limit: UsageLimit,
  now: number,
): Promise<boolean> {
  const isExpired = lte(usageCounters.expiresAt, new Date(now));
  const [counter] = await executor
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

export async function resetUsage(executor: Executor, key: string): Promise<void> {
  await executor.delete(usageCounters).where(eq(usageCounters.key, key));
}

export async function deleteExpiredUsage(executor: Executor, now: number): Promise<void> {
  await executor.delete(usageCounters).where(lte(usageCounters.expiresAt, new Date(now)));
}
