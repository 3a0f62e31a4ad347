import type { TyreRecords } from '@treadlight/domain/tyres/build-vehicle-tyres';
import type { Checklist } from '@treadlight/domain/tyres/checklist';
import type { Confirmation } from '@treadlight/domain/tyres/confirmation';
import type { DepthReading } from '@treadlight/domain/tyres/depth-reading';
import type { TyreChange } from '@treadlight/domain/tyres/tyre-change';
import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { inspections } from '../db/schema/inspections';
import { checklists, confirmations, depthReadings, tyreChanges } from '../db/schema/tyre-records';

/** Loads every stored record about the tyres of `vehicleId`, each list oldest first. */
export async function loadTyreRecords(
  transaction: Transaction,
  vehicleId: string,
): Promise<TyreRecords> {
  const readingRows = await transaction
    .select()
    .from(depthReadings)
    .where(eq(depthReadings.vehicleId, vehicleId))
    .orderBy(depthReadings.measuredAt);
  const checklistRows = await transaction
    .select()
    .from(checklists)
    .where(eq(checklists.vehicleId, vehicleId))
    .orderBy(checklists.checkedAt);
  return {
    changes: await loadChanges(transaction, vehicleId),
    confirmations: await loadConfirmations(transaction, [vehicleId]),
    depthReadings: readingRows.map(serialiseDepthReading),
    checklists: checklistRows.map(serialiseChecklist),
  };
}

export async function loadChanges(
  transaction: Transaction,
  vehicleId: string,
): Promise<TyreChange[]> {
  return (await selectChangeRows(transaction, [vehicleId])).map(serialiseChange);
}

export function selectChangeRows(transaction: Transaction, vehicleIds: string[]) {
  return transaction
    .select()
    .from(tyreChanges)
    .where(inArray(tyreChanges.vehicleId, vehicleIds))
    .orderBy(tyreChanges.changedAt, tyreChanges.createdAt);
}

export async function loadConfirmations(
  transaction: Transaction,
  vehicleIds: string[],
): Promise<Confirmation[]> {
  const rows = await transaction
    .select(getTableColumns(confirmations))
    .from(confirmations)
    .innerJoin(inspections, eq(inspections.id, confirmations.inspectionId))
    .where(inArray(inspections.vehicleId, vehicleIds))
    .orderBy(confirmations.createdAt);
  return rows.map(({ inspectionId, kind, createdAt }) => ({
    inspectionId,
    kind,
    createdAt: createdAt.toISOString(),
  }));
}

export function serialiseChange(row: typeof tyreChanges.$inferSelect): TyreChange {
  return {
    id: row.id,
    operation: row.operation,
    changedAt: row.changedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export function serialiseDepthReading(row: typeof depthReadings.$inferSelect): DepthReading {
  return {
    id: row.id,
    position: row.position,
    depthMm: row.depthMm,
    unit: row.unit,
    measuredAt: row.measuredAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export function serialiseChecklist(row: typeof checklists.$inferSelect): Checklist {
  return {
    id: row.id,
    answers: row.answers,
    checkedAt: row.checkedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
