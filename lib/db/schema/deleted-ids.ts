import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { createOwnerColumn, createOwnerPolicy } from './ownership';
import { users } from './users';

/** Ids of deleted vehicles and inspections, written by trigger, so that a replay cannot recreate one. */
export const deletedIds = pgTable(
  'deleted_ids',
  {
    userId: createOwnerColumn().references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), createOwnerPolicy(table.userId)],
);
