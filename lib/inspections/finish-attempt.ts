import type { AnalysisResult } from '@treadlight/domain/analysis';
import { requiresRetake } from '@treadlight/domain/rating';
import { and, eq, gt } from 'drizzle-orm';

import { databaseTime } from '../db/clock';
import type { Transaction } from '../db/database';
import { findings } from '../db/schema/findings';
import { inspections, type InspectionRow } from '../db/schema/inspections';
import { countScan } from '../plans/allowance';
import { lockEntitlement } from '../plans/entitlement';
import { loadInspection } from './inspection-queries';
import { saveDetectedMarkings } from './markings';

export interface Attempt {
  inspectionId: string;
  attemptNumber: number;
}

export interface AnalysisOutcome {
  /** Null if the analysis failed. */
  result: AnalysisResult | null;
  analyserVersion: string;
  analysisDurationMs: number;
}

/** Matches the inspection unless `attempt` has finished, timed out or been superseded. */
export function matchActiveAttempt({ inspectionId, attemptNumber }: Attempt) {
  return and(
    eq(inspections.id, inspectionId),
    eq(inspections.attemptNumber, attemptNumber),
    eq(inspections.status, 'analysing'),
    gt(inspections.deadlineAt, databaseTime),
  );
}

/** Stores `outcome` and counts the scan, or drops `outcome` if `attempt` is no longer active. */
export async function finishAttempt(
  transaction: Transaction,
  attempt: Attempt,
  { result, analyserVersion, analysisDurationMs }: AnalysisOutcome,
): Promise<'done' | 'failed' | 'dropped'> {
  await lockEntitlement(transaction);
  const errorCode = getInspectionErrorCode(result);
  const status = errorCode === null ? 'done' : 'failed';
  const { rowCount } = await transaction
    .update(inspections)
    .set({
      status,
      errorCode,
      completedAt: databaseTime,
      countedAgainstAllowance: status === 'done',
      qualityNotes: result?.qualityNotes,
      analyserVersion,
      analysisDurationMs,
    })
    .where(matchActiveAttempt(attempt));
  if (rowCount === 0) return 'dropped';

  if (result) await saveResult(transaction, attempt.inspectionId, result);
  if (status === 'done') await countScan(transaction);
  return status;
}

function getInspectionErrorCode(result: AnalysisResult | null): InspectionRow['errorCode'] {
  if (!result) return 'analysis_failed';
  return requiresRetake(result.findings) ? 'photo_unusable' : null;
}

async function saveResult(
  transaction: Transaction,
  inspectionId: string,
  result: AnalysisResult,
): Promise<void> {
  await transaction
    .insert(findings)
    .values(result.findings.map((finding) => ({ ...finding, inspectionId })));
  await saveDetectedMarkings(transaction, inspectionId, result.markings);
  // Read back because the rating also depends on a date typed before this attempt.
  const { overall } = await loadInspection(transaction, inspectionId);
  await transaction.update(inspections).set({ overall }).where(eq(inspections.id, inspectionId));
}
