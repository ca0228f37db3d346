import { index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { profiles } from '../accounts/tables';

/** An invitation to the log of `ownerId`. It grants access once `caregiverId` is set. */
export const caregivers = pgTable(
  'caregivers',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    caregiverId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    invitedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('caregivers_owner_id_email_unique').on(table.ownerId, table.email),
    index('caregivers_email_index').on(table.email),
    index('caregivers_caregiver_id_index').on(table.caregiverId),
  ],
);
