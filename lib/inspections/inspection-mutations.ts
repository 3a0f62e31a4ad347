import type { Inspection, InspectionPatch } from '@treadlight/domain/inspection';
import { eq } from 'drizzle-orm';

import type { UserContext } from '../context';
import { inspections } from '../db/schema/inspections';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { sweepAfterDeletion } from '../photos/photo-sweeper';
import { lockEntitlement } from '../plans/entitlement';
import { createNotFoundError } from '../problem-error';
import { assertPositionWritable } from '../vehicles/vehicle-access';
import { loadInspection } from './inspection-queries';
import { saveTypedMarkings } from './markings';

export function updateInspection(
  context: UserDatabase,
  inspectionId: string,
  patch: InspectionPatch,
): Promise<Inspection> {
  return withUserTransaction(context, async (transaction) => {
    const { plan } = await lockEntitlement(transaction);
    await assertPositionWritable(
      transaction,
      plan,
      await loadInspection(transaction, inspectionId),
    );

    const matchesId = eq(inspections.id, inspectionId);
    if (patch.notes !== undefined) {
      await transaction.update(inspections).set({ notes: patch.notes }).where(matchesId);
    }
    if (patch.markings) await saveTypedMarkings(transaction, inspectionId, patch.markings);

    // A typed date can change the rating.
    const inspection = await loadInspection(transaction, inspectionId);
    await transaction.update(inspections).set({ overall: inspection.overall }).where(matchesId);
    return inspection;
  });
}

/** Does not refund the scan. */
export async function deleteInspection(context: UserContext, inspectionId: string): Promise<void> {
  await withUserTransaction(context, async (transaction) => {
    await lockEntitlement(transaction);
    const { rowCount } = await transaction
      .delete(inspections)
      .where(eq(inspections.id, inspectionId));
    if (rowCount === 0) throw createNotFoundError('check');
  });
  await sweepAfterDeletion(context);
}
