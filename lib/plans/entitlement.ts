import { getAllowancePeriod, type Entitlement } from '@treadlight/domain/plan';
import { formatUtcDate } from '@treadlight/domain/utc-date';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { createUnauthenticatedError } from '../auth/authenticate';
import { databaseTime } from '../db/clock';
import type { Transaction } from '../db/database';
import { getSingleRow } from '../db/rows';
import { entitlements, type EntitlementRow } from '../db/schema/entitlements';
import { inspections } from '../db/schema/inspections';
import { currentUserId } from '../db/schema/ownership';
import { failOverdueInspections, isAnalysing, isOverdue } from '../inspections/deadline';

const isCurrentUser = eq(entitlements.userId, currentUserId);

/**
 * Takes the lock that serialises a user's writes, then applies whatever has fallen due: timeouts, a
 * new period, the end of Premium. Every writing transaction calls this first, so none can deadlock.
 */
export async function lockEntitlement(transaction: Transaction): Promise<Entitlement> {
  await transaction
    .select({ userId: entitlements.userId })
    .from(entitlements)
    .where(isCurrentUser)
    .for('update');

  // A separate statement, so that its snapshot includes the writes of the previous lock holder.
  const { row, analysingCount, overdueCount } = await selectEntitlementState(transaction);
  const timedOutCount = overdueCount > 0 ? await failOverdueInspections(transaction) : 0;
  const dueChanges = getDueChanges(row, new Date());
  const currentRow = dueChanges ? await updateEntitlement(transaction, dueChanges) : row;
  return serialiseEntitlement(currentRow, analysingCount - timedOutCount);
}

/** For reads: the same as `lockEntitlement`, but locks only if something has fallen due. */
export async function loadEntitlement(transaction: Transaction): Promise<Entitlement> {
  const { row, analysingCount, overdueCount } = await selectEntitlementState(transaction);
  if (overdueCount > 0 || getDueChanges(row, new Date())) return lockEntitlement(transaction);
  return serialiseEntitlement(row, analysingCount);
}

/** The caller must hold the lock from `lockEntitlement`. */
export async function updateEntitlement(
  transaction: Transaction,
  changes: PgUpdateSetSource<typeof entitlements>,
): Promise<EntitlementRow> {
  const rows = await transaction
    .update(entitlements)
    .set({ ...changes, updatedAt: databaseTime })
    .where(isCurrentUser)
    .returning();
  return getSingleRow(rows);
}

async function selectEntitlementState(transaction: Transaction) {
  const [state] = await transaction
    .select({
      row: entitlements,
      analysingCount: transaction.$count(inspections, isAnalysing),
      overdueCount: transaction.$count(inspections, isOverdue),
    })
    .from(entitlements)
    .where(isCurrentUser);
  // The account was deleted after the request was authenticated.
  if (!state) throw createUnauthenticatedError();
  return state;
}

function getDueChanges(row: EntitlementRow, now: Date): Partial<EntitlementRow> | null {
  const hasPeriodEnded = row.periodEnd < formatUtcDate(now);
  const hasPremiumExpired = row.premiumExpiresAt !== null && row.premiumExpiresAt <= now;
  if (!hasPeriodEnded && !hasPremiumExpired) return null;

  const { periodStart, periodEnd } = getAllowancePeriod(now);
  return {
    ...(hasPeriodEnded && { periodStart, periodEnd, scansUsed: 0 }),
    ...(hasPremiumExpired && { plan: 'free', premiumExpiresAt: null }),
  };
}

function serialiseEntitlement(row: EntitlementRow, scansPending: number): Entitlement {
  return {
    plan: row.plan,
    ...getAllowancePeriod(new Date(row.periodStart)),
    scansUsed: row.scansUsed,
    scansPending,
    premiumExpiresAt: row.premiumExpiresAt?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}
