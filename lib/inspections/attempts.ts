import { ANALYSIS_TIMEOUT_MS, type Inspection } from '@treadlight/domain/inspection';
import type { Entitlement } from '@treadlight/domain/plan';
import { sql } from 'drizzle-orm';

import { assertDisclaimerAccepted } from '../account/account';
import { addToDatabaseTime } from '../db/clock';
import type { Transaction } from '../db/database';
import type { InspectionRow } from '../db/schema/inspections';
import { assertScanAvailable, assertUnderDailyAttemptCap, recordAttempt } from '../plans/allowance';
import type { ApiSettings } from '../settings/settings';
import { assertPositionWritable } from '../vehicles/vehicle-access';

export const attemptDeadline = addToDatabaseTime(ANALYSIS_TIMEOUT_MS);

/** Applies the rules that a submission and a retry share. */
export async function assertAttemptAllowed(
  transaction: Transaction,
  settings: ApiSettings,
  entitlement: Entitlement,
  target: Pick<Inspection, 'vehicleId' | 'position'>,
): Promise<void> {
  await assertDisclaimerAccepted(transaction);
  await assertPositionWritable(transaction, entitlement.plan, target);
  assertScanAvailable(entitlement);
  await assertUnderDailyAttemptCap(transaction, settings.UNCOUNTED_ATTEMPTS_PER_DAY);
}

export async function enqueueAttempt(
  transaction: Transaction,
  { id, attemptNumber }: InspectionRow,
): Promise<void> {
  await recordAttempt(transaction);
  await transaction.execute(sql`select enqueue_analysis(${id}, ${attemptNumber})`);
}
