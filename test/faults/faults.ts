import { setTimeout as delay } from 'node:timers/promises';

import { waitUntil } from '../support/wait-until';
import type { Cluster } from './cluster';
import type { SupervisedProcess } from './supervised-process';

const OUTAGE_DURATION_MS = 10_000;
const LONG_OUTAGE_DURATION_MS = 35_000;
const JOB_RECOVERY_TIMEOUT_MS = 120_000;

export interface Fault {
  name: string;
  /** Resolves when the fault is over, with the time that each interrupted job waited for a worker. */
  inject(cluster: Cluster): Promise<number[]> | Promise<void>;
}

interface Service {
  setOnline(isOnline: boolean): Promise<void> | void;
}

async function simulateOutage(service: Service, durationMs: number) {
  await service.setOnline(false);
  await delay(durationMs);
  await service.setOnline(true);
}

async function killAndRestart(serverProcess: SupervisedProcess) {
  await serverProcess.kill();
  await serverProcess.restart();
}

async function killWorker(cluster: Cluster, worker: SupervisedProcess): Promise<number[]> {
  await waitUntil(async () => {
    const lockHolders = new Set((await listLockedJobs(cluster)).map((job) => job.locked_by));
    return lockHolders.size >= cluster.workers.length;
  });
  const killTimeMs = Date.now();
  await worker.kill();

  // The surviving worker's jobs complete under their first lock and yield no recovery time.
  const recoveries = (await listLockedJobs(cluster)).map(async (job) => {
    const outcome = await waitUntil(() => getJobOutcome(cluster, job), JOB_RECOVERY_TIMEOUT_MS);
    return outcome === 'relocked' ? [Date.now() - killTimeMs] : [];
  });
  const [recoveryTimesMs] = await Promise.all([Promise.all(recoveries), worker.restart()]);
  return recoveryTimesMs.flat();
}

function listLockedJobs({ backend }: Cluster) {
  return backend.database.query(
    `select id, locked_at, locked_by from graphile_worker.jobs where locked_at > now() - interval '2 seconds'`,
  );
}

async function getJobOutcome({ backend }: Cluster, job: { id: string; locked_at: Date }) {
  const [row] = await backend.database.query(
    'select locked_at from graphile_worker.jobs where id = $1',
    [job.id],
  );
  if (!row) return 'completed';
  return row.locked_at > job.locked_at ? 'relocked' : null;
}

function createApiKill(apiIndex: number): Fault {
  return { name: 'One API killed', inject: ({ apis }) => killAndRestart(apis[apiIndex]) };
}

function createWorkerKill(workerIndex: number): Fault {
  return {
    name: 'One worker killed',
    inject: (cluster) => killWorker(cluster, cluster.workers[workerIndex]),
  };
}

const CONNECTION_RESET: Fault = {
  name: 'Database connections closed',
  inject: async ({ databaseProxy }) => databaseProxy.closeConnections(),
};

const CONNECTION_BLACKHOLE: Fault = {
  name: 'Database connections blackholed',
  inject: async ({ databaseProxy }) => databaseProxy.blackholeConnections(),
};

const DATABASE_OUTAGE: Fault = {
  name: `Database offline for ${OUTAGE_DURATION_MS / 1000} s`,
  inject: ({ databaseProxy }) => simulateOutage(databaseProxy, OUTAGE_DURATION_MS),
};

const SMTP_OUTAGE: Fault = {
  name: `SMTP offline for ${OUTAGE_DURATION_MS / 1000} s`,
  inject: ({ smtpProxy }) => simulateOutage(smtpProxy, OUTAGE_DURATION_MS),
};

const PHOTO_STORE_OUTAGE: Fault = {
  name: `Photo store offline for ${LONG_OUTAGE_DURATION_MS / 1000} s`,
  inject: ({ photoVolume }) => simulateOutage(photoVolume, LONG_OUTAGE_DURATION_MS),
};

const MACHINE_REBOOT: Fault = {
  name: `Every process killed, photo store offline for ${LONG_OUTAGE_DURATION_MS / 1000} s`,
  async inject({ processes, photoVolume }) {
    await Promise.all([
      ...processes.map(killAndRestart),
      simulateOutage(photoVolume, LONG_OUTAGE_DURATION_MS),
    ]);
  },
};

// CONNECTION_BLACKHOLE is last, so that no later fault closes its connections for the processes.
export const FAULT_SCHEDULE: Fault[] = [
  createApiKill(0),
  CONNECTION_RESET,
  createWorkerKill(0),
  MACHINE_REBOOT,
  createApiKill(1),
  DATABASE_OUTAGE,
  CONNECTION_RESET,
  createApiKill(0),
  PHOTO_STORE_OUTAGE,
  CONNECTION_RESET,
  createApiKill(1),
  createWorkerKill(1),
  CONNECTION_RESET,
  createApiKill(0),
  DATABASE_OUTAGE,
  createApiKill(1),
  CONNECTION_RESET,
  SMTP_OUTAGE,
  createWorkerKill(0),
  CONNECTION_BLACKHOLE,
];
