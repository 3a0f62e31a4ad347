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
  return {
    changes: await loadChanges(transaction, vehicleId),
    confirmations: await loadConfirmations(transaction, [vehicleId]),
    depthReadings: await loadDepthReadings(transaction, vehicleId),
    checklists: await loadChecklists(transaction, vehicleId),
  };
}

export async function loadDepthReadings(
  transaction: Transaction,
  vehicleId: string,
): Promise<DepthReading[]> {
  const { id, position, depthMm, unit, measuredAt, createdAt } = depthReadings;
  const rows = await transaction
    .select({ id, position, depthMm, unit, measuredAt, createdAt })
    .from(depthReadings)
    .where(eq(depthReadings.vehicleId, vehicleId))
    .orderBy(measuredAt);
  return rows.map(serialiseDepthReading);
}

export async function loadChecklists(
  transaction: Transaction,
  vehicleId: string,
): Promise<Checklist[]> {
  const { id, answers, checkedAt, createdAt } = checklists;
  const rows = await transaction
    .select({ id, answers, checkedAt, createdAt })
    .from(checklists)
    .where(eq(checklists.vehicleId, vehicleId))
    .orderBy(checkedAt);
  return rows.map(serialiseChecklist);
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

export function serialiseDepthReading(
  row: Pick<typeof depthReadings.$inferSelect, keyof DepthReading>,
): DepthReading {
  return {
    id: row.id,
    position: row.position,
    depthMm: row.depthMm,
    unit: row.unit,
    measuredAt: row.measuredAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export function serialiseChecklist(
  row: Pick<typeof checklists.$inferSelect, keyof Checklist>,
): Checklist {
  return {
    id: row.id,
    answers: row.answers,
    checkedAt: row.checkedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
