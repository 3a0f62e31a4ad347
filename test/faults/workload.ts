import { randomInt } from 'node:crypto';

import { waitUntil } from '../support/wait-until';
import type { Cluster } from './cluster';
import { FAULT_SCHEDULE } from './faults';
import { runVirtualUser, SCENARIOS, type WorkloadLog } from './virtual-user';

const USERS_PER_FAULT = 5;
const INSPECTIONS_PER_FAULT = USERS_PER_FAULT * SCENARIOS.length;
const MAX_ACCEPTED_BEFORE_FAULT = 10;
const ACCEPTANCE_TIMEOUT_MS = 150_000;

export const INSPECTION_COUNT = FAULT_SCHEDULE.length * INSPECTIONS_PER_FAULT;

export type WorkloadResult = Awaited<ReturnType<typeof runWorkload>>;

/** Injects each fault during a burst of uploads, while earlier inspections are still in progress. */
export async function runWorkload(cluster: Cluster) {
  const startTimeMs = Date.now();
  const log: WorkloadLog = { requests: [], acceptedIds: [], results: [] };
  const recoveryTimesMs: number[] = [];
  const userErrors: unknown[] = [];
  const userRuns: Promise<unknown>[] = [];

  function startUsers(userCount: number) {
    for (let index = 0; index < userCount; index++) {
      userRuns.push(runVirtualUser(cluster, log).catch((error) => userErrors.push(error)));
    }
  }

  function waitForAcceptedCount(acceptedCount: number) {
    return waitUntil(() => {
      if (userErrors.length > 0) throw userErrors[0];
      return log.acceptedIds.length >= acceptedCount;
    }, ACCEPTANCE_TIMEOUT_MS);
  }

  for (const fault of FAULT_SCHEDULE) {
    const initialCount = log.acceptedIds.length;
    startUsers(USERS_PER_FAULT - 1);
    await waitForAcceptedCount(initialCount + randomInt(1, MAX_ACCEPTED_BEFORE_FAULT + 1));

    process.stdout.write(
      `${log.acceptedIds.length} of ${INSPECTION_COUNT} accepted: ${fault.name}\n`,
    );
    const injection = fault.inject(cluster);
    // This user signs in during the fault.
    startUsers(1);
    recoveryTimesMs.push(...((await injection) ?? []));
    await waitForAcceptedCount(initialCount + INSPECTIONS_PER_FAULT);
  }

  await Promise.all(userRuns);
  return { ...log, recoveryTimesMs, userErrors, durationMs: Date.now() - startTimeMs };
}
