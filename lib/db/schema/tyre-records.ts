import { POSITIONS } from '@treadlight/domain/position';
import type { ChecklistAnswers } from '@treadlight/domain/tyres/checklist';
import { CONFIRMATION_KINDS } from '@treadlight/domain/tyres/confirmation';
import { DEPTH_UNITS } from '@treadlight/domain/tyres/depth';
import type { TyreOperation } from '@treadlight/domain/tyres/tyre-change';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { databaseTime } from '../clock';
import { createEnumCheck, createTimestampColumn } from './columns';
import { createInspectionForeignKey } from './inspections';
import { createOwnerColumn, createOwnerPolicy } from './ownership';
import { createDeletedVehiclePolicy, createVehicleForeignKey } from './vehicles';

// No row names a tyre: a record's tyre follows from its position and time, by replaying tyre_changes.

function createVehicleRecordColumns() {
  return {
    id: uuid().notNull(),
    userId: createOwnerColumn(),
    vehicleId: uuid().notNull(),
    createdAt: createTimestampColumn().notNull().default(databaseTime),
  };
}

function createVehicleRecordConstraints(
  tableName: string,
  table: Record<'id' | 'userId' | 'vehicleId', AnyPgColumn>,
) {
  return [
    primaryKey({ name: `${tableName}_pk`, columns: [table.userId, table.vehicleId, table.id] }),
    createVehicleForeignKey(`${tableName}_vehicle_fk`, table),
    createOwnerPolicy(table.userId),
    createDeletedVehiclePolicy(table.vehicleId),
  ];
}

export const tyreChanges = pgTable(
  'tyre_changes',
  {
    ...createVehicleRecordColumns(),
    operation: jsonb().$type<TyreOperation>().notNull(),
    changedAt: createTimestampColumn().notNull(),
  },
  (table) => createVehicleRecordConstraints('tyre_changes', table),
);

export const depthReadings = pgTable(
  'depth_readings',
  {
    ...createVehicleRecordColumns(),
    position: text({ enum: POSITIONS }).notNull(),
    depthMm: numeric({ precision: 4, scale: 2, mode: 'number' }).notNull(),
    unit: text({ enum: DEPTH_UNITS }).notNull(),
    measuredAt: createTimestampColumn().notNull(),
  },
  (table) => [
    ...createVehicleRecordConstraints('depth_readings', table),
    createEnumCheck('depth_readings_position_check', table.position, POSITIONS),
    createEnumCheck('depth_readings_unit_check', table.unit, DEPTH_UNITS),
    check('depth_readings_depth_check', sql`${table.depthMm} >= 0`),
  ],
);

export const checklists = pgTable(
  'checklists',
  {
    ...createVehicleRecordColumns(),
    answers: jsonb().$type<ChecklistAnswers>().notNull(),
    checkedAt: createTimestampColumn().notNull(),
  },
  (table) => createVehicleRecordConstraints('checklists', table),
);

export const confirmations = pgTable(
  'confirmations',
  {
    inspectionId: uuid().notNull(),
    userId: createOwnerColumn(),
    kind: text({ enum: CONFIRMATION_KINDS }).notNull(),
    createdAt: createTimestampColumn().notNull().default(databaseTime),
  },
  (table) => [
    primaryKey({ name: 'confirmations_pk', columns: [table.inspectionId, table.kind] }),
    index('confirmations_user_index').on(table.userId),
    createInspectionForeignKey('confirmations_inspection_fk', table),
    createEnumCheck('confirmations_kind_check', table.kind, CONFIRMATION_KINDS),
    createOwnerPolicy(table.userId),
  ],
);
