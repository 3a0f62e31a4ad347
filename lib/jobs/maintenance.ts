import { setTimeout as delay } from 'node:timers/promises';

import { eq, lt, sql } from 'drizzle-orm';

import type { StorageContext } from '../context';
import { addToDatabaseTime, databaseTime } from '../db/clock';
import { sessions, signInCodes } from '../db/schema/auth';
import { entitlements } from '../db/schema/entitlements';
import { inspections } from '../db/schema/inspections';
import { rateLimits } from '../db/schema/rate-limits';
import { withUserTransaction } from '../db/transaction';
import { isOverdue } from '../inspections/deadline';
import { sweepPhotos } from '../photos/photo-sweeper';
import { lockEntitlement } from '../plans/entitlement';
import { purgeDeletedVehicles } from '../vehicles/vehicle-purge';

const JOB_LOCK_TIMEOUT_MS = 20_000;

interface MaintenanceTask {
  run(context: StorageContext, signal: AbortSignal): Promise<void>;
  intervalMs: number;
}

// These are not queue jobs, so that a backlog of analyses cannot delay them.
const MAINTENANCE_TASKS: MaintenanceTask[] = [
  { run: unlockAbandonedJobs, intervalMs: 2_000 },
  { run: resetRetryBackoff, intervalMs: 2_000 },
  { run: timeOutInspections, intervalMs: 5_000 },
  { run: purgeDeletedVehicles, intervalMs: 2_000 },
  { run: sweepPhotos, intervalMs: 2_000 },
  { run: deleteExpiredRows, intervalMs: 600_000 },
];

/** Repeats every task until `signal` aborts. Each task is safe to run in several workers at once. */
export async function runMaintenance(context: StorageContext, signal: AbortSignal): Promise<void> {
  await Promise.all(MAINTENANCE_TASKS.map((task) => repeatTask(context, task, signal)));
}

async function repeatTask(
  context: StorageContext,
  task: MaintenanceTask,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await task.run(context, signal);
    } catch (error) {
      context.logger.warn({ error, task: task.run.name }, 'maintenance task failed');
    }
    // The delay rejects only on abort, which the loop condition handles.
    await delay(task.intervalMs, null, { signal }).catch(() => null);
  }
}

/**
 * graphile-worker keeps a killed worker's job locked for four hours. If the worker was only slow,
 * the job runs twice and `finishAttempt` drops the second result.
 */
async function unlockAbandonedJobs({ database }: StorageContext): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < ${addToDatabaseTime(-JOB_LOCK_TIMEOUT_MS)}
    ))
  `);
}

/**
 * The queue waits e^attempts seconds after a failure, which would outlast a short outage and then
 * the deadline. The deadline already limits the number of retries.
 */
async function resetRetryBackoff({ database }: StorageContext): Promise<void> {
  await database.execute(sql`
    select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where locked_at is null and attempts > 0),
      attempts => 0
    )
  `);
}

/** Requests apply timeouts too; this covers users who make none. */
async function timeOutInspections({ database }: StorageContext): Promise<void> {
  const owners = await database
    .selectDistinct({ userId: inspections.userId })
    .from(inspections)
    // A deleted account has no entitlement, and its inspections await the purge.
    .innerJoin(entitlements, eq(entitlements.userId, inspections.userId))
    .where(isOverdue);
  for (const { userId } of owners) await withUserTransaction({ database, userId }, lockEntitlement);
}

async function deleteExpiredRows({ database }: StorageContext): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, databaseTime));
  await database.delete(sessions).where(lt(sessions.expiresAt, databaseTime));
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
