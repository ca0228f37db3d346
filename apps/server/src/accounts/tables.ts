import { ROLES } from '@baby-tracker/domain';
import { pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const roleEnum = pgEnum('role', ROLES);

/** Deleting a profile cascades. `deleteAccount` clears the tables that have no foreign key to it. */
export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  role: roleEnum().notNull().default('parent'),
  displayName: text().notNull().default(''),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const profileColumns = {
  id: profiles.id,
  email: profiles.email,
  role: profiles.role,
  displayName: profiles.displayName,
};
