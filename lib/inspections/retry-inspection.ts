import { canRetryInspection, type Inspection } from '@treadlight/domain/inspection';
import { eq, sql } from 'drizzle-orm';

import type { UserContext } from '../context';
import type { Transaction } from '../db/database';
import { getSingleRow } from '../db/rows';
import { findings } from '../db/schema/findings';
import { inspections } from '../db/schema/inspections';
import { withUserTransaction } from '../db/transaction';
import type { UploadedPhoto } from '../photos/normalise-photo';
import { replacePhotos, withStoredPhotos } from '../photos/store-photos';
import { refundScan } from '../plans/allowance';
import { lockEntitlement } from '../plans/entitlement';
import { ProblemError } from '../problem-error';
import { assertAttemptAllowed, attemptDeadline, enqueueAttempt } from './attempts';
import { loadInspection } from './inspection-queries';
import { clearDetectedMarkings } from './markings';

/** Starts a new attempt on the stored photos and `replacementPhotos`; keeps notes and typed markings. */
export async function retryInspection(
  context: UserContext,
  inspectionId: string,
  replacementPhotos: UploadedPhoto[],
): Promise<Inspection> {
  async function checkRetry(transaction: Transaction): Promise<Inspection> {
    const entitlement = await lockEntitlement(transaction);
    const inspection = await loadInspection(transaction, inspectionId);
    assertRetryable(inspection);
    const refundCount = inspection.countedAgainstAllowance ? 1 : 0;
    const refundedEntitlement = { ...entitlement, scansUsed: entitlement.scansUsed - refundCount };
    await assertAttemptAllowed(transaction, context.settings, refundedEntitlement, inspection);
    return inspection;
  }

  // Avoids encoding photos in vain; the check inside the final transaction is the binding one.
  if (replacementPhotos.length > 0) await withUserTransaction(context, checkRetry);

  return withStoredPhotos(context, replacementPhotos, async (transaction, storedPhotos) => {
    const inspection = await checkRetry(transaction);
    if (inspection.countedAgainstAllowance) await refundScan(transaction);
    const row = await resetInspection(transaction, inspectionId);
    await replacePhotos(transaction, inspectionId, storedPhotos);
    await enqueueAttempt(transaction, row);
    return loadInspection(transaction, inspectionId);
  });
}

function assertRetryable(inspection: Inspection): void {
  if (canRetryInspection(inspection, new Date())) return;
  const detail =
    inspection.status === 'analysing'
      ? 'This check is already being analysed.'
      : 'This check is finished. Start a new check to look again.';
  throw new ProblemError('retry_not_allowed', detail);
}

async function resetInspection(transaction: Transaction, inspectionId: string) {
  await transaction.delete(findings).where(eq(findings.inspectionId, inspectionId));
  await clearDetectedMarkings(transaction, inspectionId);
  const rows = await transaction
    .update(inspections)
    .set({
      status: 'analysing',
      overall: null,
      completedAt: null,
      errorCode: null,
      countedAgainstAllowance: false,
      qualityNotes: [],
      analyserVersion: null,
      analysisDurationMs: null,
      attemptNumber: sql`${inspections.attemptNumber} + 1`,
      deadlineAt: attemptDeadline,
    })
    .where(eq(inspections.id, inspectionId))
    .returning();
  return getSingleRow(rows);
}
