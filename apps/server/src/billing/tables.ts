import { STORES } from '@baby-tracker/domain';
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { profiles } from '../accounts/tables';

export const storeEnum = pgEnum('store', STORES);

/**
 * One row for each purchase that granted "helpline", so a purchase serves one account.
 * Times are epoch milliseconds.
 */
export const entitlements = pgTable(
  'entitlements',
  {
    store: storeEnum().notNull(),
    purchaseId: text().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    productId: text().notNull(),
    /** What the store reported at `verifiedAt`. */
    isActive: boolean().notNull(),
    /** A change of plan replaced this purchase. The row stays, so no account can restore it. */
    isReplaced: boolean().notNull().default(false),
    willRenew: boolean().notNull(),
    expiresAt: bigint({ mode: 'number' }).notNull(),
    verifiedAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'entitlements_primary_key', columns: [table.store, table.purchaseId] }),
    index('entitlements_account_id_index').on(table.accountId),
  ],
);
