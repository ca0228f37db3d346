import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** Fixed-window counters. A key is an HMAC, so the table holds no e-mail or IP address. */
export const usageCounters = pgTable('usage_counters', {
  key: text().primaryKey(),
  useCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
