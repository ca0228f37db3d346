import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { profiles } from '../accounts/tables';

/** One row for each address: a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, which the token's phone learns from a 410. */
    accountId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_account_id_index').on(table.accountId)],
);
