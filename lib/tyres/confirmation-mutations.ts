import type { Confirmation } from '@treadlight/domain/tyres/confirmation';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { confirmations } from '../db/schema/tyre-records';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { loadInspection } from '../inspections/inspection-queries';
import { lockEntitlement } from '../plans/entitlement';
import { ProblemError } from '../problem-error';
import { assertVehicleWritable, loadVehicleAccess } from '../vehicles/vehicle-access';

export type ConfirmationKey = Pick<Confirmation, 'inspectionId' | 'kind'>;

/** Idempotent. A locked position does not prevent it, so every visible warning can be resolved. */
export function saveConfirmation(context: UserDatabase, key: ConfirmationKey): Promise<void> {
  return withUserTransaction(context, async (transaction) => {
    const { status, overall } = await loadWritableInspection(transaction, key.inspectionId);
    if (status !== 'done') throw new ProblemError('conflict', 'That check has no result.');
    if (key.kind === 'seen_by_professional' && overall !== 'seek_professional') {
      throw new ProblemError('conflict', 'That check has no warning to clear.');
    }
    await transaction.insert(confirmations).values(key).onConflictDoNothing();
  });
}

/** Idempotent. */
export function deleteConfirmation(
  context: UserDatabase,
  { inspectionId, kind }: ConfirmationKey,
): Promise<void> {
  return withUserTransaction(context, async (transaction) => {
    await loadWritableInspection(transaction, inspectionId);
    await transaction
      .delete(confirmations)
      .where(and(eq(confirmations.inspectionId, inspectionId), eq(confirmations.kind, kind)));
  });
}

async function loadWritableInspection(transaction: Transaction, inspectionId: string) {
  const { plan } = await lockEntitlement(transaction);
  const inspection = await loadInspection(transaction, inspectionId);
  assertVehicleWritable(await loadVehicleAccess(transaction, inspection.vehicleId, plan));
  return inspection;
}
