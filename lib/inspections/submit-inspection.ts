import { PHOTO_STEPS } from '@treadlight/domain/analysis';
import type { Inspection, InspectionSubmission } from '@treadlight/domain/inspection';
import { sql, type SQL } from 'drizzle-orm';

import type { UserContext } from '../context';
import { databaseTime } from '../db/clock';
import type { Transaction } from '../db/database';
import { assertNotDeleted } from '../db/deleted-ids';
import { inspections } from '../db/schema/inspections';
import { withUserTransaction } from '../db/transaction';
import type { UploadedPhoto } from '../photos/normalise-photo';
import { insertPhotos, withStoredPhotos } from '../photos/store-photos';
import { lockEntitlement } from '../plans/entitlement';
import { createFieldProblem, createNotFoundError } from '../problem-error';
import { assertAttemptAllowed, attemptDeadline, enqueueAttempt } from './attempts';
import { findInspection, loadInspection } from './inspection-queries';

/** Repeating an accepted `id` returns that inspection's current state, with `isCreated` false. */
export async function submitInspection(
  context: UserContext,
  submission: InspectionSubmission,
  uploadedPhotos: UploadedPhoto[],
): Promise<{ inspection: Inspection; isCreated: boolean }> {
  /** Returns the inspection that `submission` repeats; otherwise throws unless it is acceptable. */
  async function checkSubmission(transaction: Transaction): Promise<Inspection | null> {
    const entitlement = await lockEntitlement(transaction);
    const existingInspection = await findInspection(transaction, submission.id);
    if (existingInspection) return existingInspection;
    await assertNotDeleted(transaction, submission.id, 'check');
    assertAllStepsPresent(uploadedPhotos);
    await assertAttemptAllowed(transaction, context.settings, entitlement, submission);
    return null;
  }

  // The first check avoids encoding photos in vain. The lock is not held while they are stored, so
  // the second check is the binding one.
  const earlierInspection = await withUserTransaction(context, checkSubmission);
  if (earlierInspection) return { inspection: earlierInspection, isCreated: false };

  return withStoredPhotos(context, uploadedPhotos, async (transaction, storedPhotos) => {
    const concurrentInspection = await checkSubmission(transaction);
    if (concurrentInspection) return { inspection: concurrentInspection, isCreated: false };

    const row = await insertInspection(transaction, submission);
    await insertPhotos(transaction, row.id, storedPhotos);
    await enqueueAttempt(transaction, row);
    return { inspection: await loadInspection(transaction, row.id), isCreated: true };
  });
}

function assertAllStepsPresent(uploadedPhotos: UploadedPhoto[]): void {
  const missingSteps = PHOTO_STEPS.filter(
    (step) => !uploadedPhotos.some((photo) => photo.step === step),
  );
  if (missingSteps.length === 0) return;
  const entries = missingSteps.map((step) => [step, `The ${step} photo is missing.`]);
  throw createFieldProblem('photo_invalid', Object.fromEntries(entries));
}

async function insertInspection(transaction: Transaction, submission: InspectionSubmission) {
  const [row] = await transaction
    .insert(inspections)
    .values({
      ...submission,
      status: 'analysing',
      capturedAt: clampCaptureTime(submission.capturedAt),
      createdAt: databaseTime,
      deadlineAt: attemptDeadline,
    })
    .onConflictDoNothing()
    .returning();
  // The id belongs to another user's inspection.
  if (!row) throw createNotFoundError('check');
  return row;
}

/** A phone's clock can be wrong, so the time is limited to between the Unix epoch and arrival. */
function clampCaptureTime(capturedAt: string | undefined): SQL {
  if (capturedAt === undefined) return databaseTime;
  const epochSeconds = Math.max(0, Date.parse(capturedAt) / 1000);
  return sql`least(to_timestamp(${epochSeconds}), ${databaseTime})`;
}
