import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { profiles, roleEnum } from '../accounts/tables';

/** A running instance keeps renewing its lease. The others remove one whose lease has expired. */
export const serverInstances = pgTable('server_instances', {
  id: uuid().primaryKey(),
  leaseExpiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** The authenticated sockets of every instance. */
export const socketConnections = pgTable(
  'socket_connections',
  {
    id: uuid().primaryKey(),
    instanceId: uuid()
      .notNull()
      .references(() => serverInstances.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
  },
  (table) => [
    index('socket_connections_instance_id_index').on(table.instanceId),
    index('socket_connections_account_id_index').on(table.accountId),
    index('socket_connections_role_index').on(table.role),
  ],
);

/** Messages queued for one socket. Delivery deletes the row. */
export const socketMessages = pgTable(
  'socket_messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    connectionId: uuid()
      .notNull()
      .references(() => socketConnections.id, { onDelete: 'cascade' }),
    messageJson: text().notNull(),
  },
  (table) => [index('socket_messages_connection_id_index').on(table.connectionId)],
);
