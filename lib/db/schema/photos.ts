import { PHOTO_STEPS } from '@treadlight/domain/analysis';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { createEnumCheck, createTimestampColumn } from './columns';
import { createInspectionForeignKey } from './inspections';
import { createOwnerColumn, createOwnerPolicy } from './ownership';

/** Rows are immutable: a retake deletes one and inserts another. The URL is derived from `id`. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createOwnerColumn(),
    inspectionId: uuid().notNull(),
    step: text({ enum: PHOTO_STEPS }).notNull(),
    storageId: uuid().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [
    unique('photos_step_unique').on(table.inspectionId, table.userId, table.step),
    createInspectionForeignKey('photos_inspection_fk', table),
    createEnumCheck('photos_step_check', table.step, PHOTO_STEPS),
    createOwnerPolicy(table.userId),
  ],
);
export type PhotoRow = typeof photos.$inferSelect;

/**
 * Storage ids that no `photos` row references. An upload inserts a tombstone before it writes the
 * files; triggers on `photos` remove it on insert and add it again on delete. Every stored file is
 * therefore in one of the two tables, whenever a process dies.
 */
export const photoTombstones = pgTable(
  'photo_tombstones',
  {
    storageId: uuid().primaryKey(),
    deleteAfter: createTimestampColumn().notNull(),
  },
  (table) => [index('photo_tombstones_due_index').on(table.deleteAfter)],
).enableRLS();
