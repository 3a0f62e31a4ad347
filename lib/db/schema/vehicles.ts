import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  integer,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { createTimestampColumn } from './columns';
import { createOwnerColumn, createOwnerPolicy, restrictedRole } from './ownership';

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Not a foreign key: a trigger on `users` adds a tombstone instead of an unbounded cascade. */
    userId: createOwnerColumn(),
    nickname: text().notNull(),
    make: text(),
    model: text(),
    year: integer(),
    registration: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    // Foreign key checks bypass row-level security, so child tables reference (user_id, id).
    unique('vehicles_owner_unique').on(table.userId, table.id),
    check('vehicles_nickname_check', sql`char_length(${table.nickname}) between 1 and 40`),
    check('vehicles_registration_check', sql`char_length(${table.registration}) <= 10`),
    createOwnerPolicy(table.userId),
    createDeletedVehiclePolicy(table.id),
  ],
);
export type VehicleRow = typeof vehicles.$inferSelect;

/** Deleted vehicles whose rows have not all been purged. Purging the vehicle removes its tombstone. */
export const vehicleTombstones = pgTable(
  'vehicle_tombstones',
  {
    userId: createOwnerColumn(),
    vehicleId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ name: 'vehicle_tombstones_pk', columns: [table.userId, table.vehicleId] }),
    createVehicleForeignKey('vehicle_tombstones_vehicle_fk', table),
    createOwnerPolicy(table.userId),
  ],
);

/** Ties a child row to a vehicle of the same owner and deletes it with that vehicle. */
export function createVehicleForeignKey(
  name: string,
  table: { userId: AnyPgColumn; vehicleId: AnyPgColumn },
) {
  return foreignKey({
    name,
    columns: [table.userId, table.vehicleId],
    foreignColumns: [vehicles.userId, vehicles.id],
  }).onDelete('cascade');
}

/** Hides the rows of a vehicle from their owner as soon as it has a tombstone. */
export function createDeletedVehiclePolicy(vehicleIdColumn: AnyPgColumn) {
  return pgPolicy('vehicle_not_deleted', {
    as: 'restrictive',
    to: restrictedRole,
    using: sql`${vehicleIdColumn} not in (select vehicle_id from vehicle_tombstones)`,
  });
}
