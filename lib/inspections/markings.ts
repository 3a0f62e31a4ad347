import {
  EMPTY_MARKING_VALUES,
  type DetectedMarkings,
  type MarkingValues,
} from '@treadlight/domain/analysis';
import { and, eq, isNull } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { tyreMarkings } from '../db/schema/tyre-markings';

export function saveDetectedMarkings(
  transaction: Transaction,
  inspectionId: string,
  detected: DetectedMarkings,
): Promise<void> {
  return upsertMarkings(transaction, { inspectionId, ...detected });
}

/** An undefined field is unchanged; null removes the typed value. */
export function saveTypedMarkings(
  transaction: Transaction,
  inspectionId: string,
  typed: Partial<MarkingValues>,
): Promise<void> {
  return upsertMarkings(transaction, {
    inspectionId,
    typedBrand: typed.brand,
    typedSizeCode: typed.sizeCode,
    typedLoadSpeed: typed.loadSpeed,
    typedDotWeekYear: typed.dotWeekYear,
  });
}

/** Keeps the row only if it holds a typed value. */
export async function clearDetectedMarkings(
  transaction: Transaction,
  inspectionId: string,
): Promise<void> {
  const matchesInspection = eq(tyreMarkings.inspectionId, inspectionId);
  const hasNoTypedValue = and(
    isNull(tyreMarkings.typedBrand),
    isNull(tyreMarkings.typedSizeCode),
    isNull(tyreMarkings.typedLoadSpeed),
    isNull(tyreMarkings.typedDotWeekYear),
  );
  await transaction.delete(tyreMarkings).where(and(matchesInspection, hasNoTypedValue));
  await transaction
    .update(tyreMarkings)
    .set({ ...EMPTY_MARKING_VALUES, regions: {} })
    .where(matchesInspection);
}

async function upsertMarkings(
  transaction: Transaction,
  values: typeof tyreMarkings.$inferInsert,
): Promise<void> {
  await transaction
    .insert(tyreMarkings)
    .values(values)
    .onConflictDoUpdate({ target: tyreMarkings.inspectionId, set: values });
}
