import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { getPhotoKey, PHOTO_VARIANTS } from '@/lib/photos/photo-store';

import { splitLogLines } from '../support/log-lines';
import { startCluster, type Cluster } from './cluster';
import { formatReport } from './format-report';
import { INSPECTION_COUNT, runWorkload, type WorkloadResult } from './workload';

const MAX_RECOVERY_TIME_MS = 30_000;
/** The files of an interrupted upload are deleted after a grace period of 60 s. */
const CLEANUP_POLL_OPTIONS = { timeout: 90_000, interval: 1_000 };

let cluster: Cluster;
let workload: WorkloadResult;

beforeAll(async () => {
  cluster = await startCluster();
  workload = await runWorkload(cluster);
  process.stdout.write(`\n${formatReport(workload)}\n\n`);
});

afterAll(() => cluster?.stop());

function runQuery(statement: string) {
  return cluster.backend.database.query(statement);
}

async function listReferencedFiles(): Promise<string[]> {
  const rows = await runQuery('select storage_id from photos');
  return rows
    .flatMap((row) => PHOTO_VARIANTS.map((variant) => getPhotoKey(row.storage_id, variant)))
    .sort();
}

function listLogLines(): string[] {
  return cluster.processes.flatMap(({ getOutput }) => splitLogLines(getOutput()));
}

describe(`${INSPECTION_COUNT} inspections under faults`, () => {
  test('every accepted inspection ends done or failed', () => {
    expect(workload.userErrors).toEqual([]);
    expect(workload.results).toHaveLength(INSPECTION_COUNT);
  });

  test('no inspection fails because of a fault', () => {
    for (const { scenario, inspection } of workload.results) {
      expect(inspection.errorCode).toBe(scenario === 'unusable' ? 'photo_unusable' : null);
    }
  });

  test('the database holds each remaining inspection once, with its photos and findings', async () => {
    const expectedRows = workload.results
      .filter(({ scenario }) => scenario !== 'deleted')
      .map(({ inspection: { id, status } }) => ({ id, status, photo_count: 3, finding_count: 4 }));

    const rows = await runQuery(`
      select id, status,
        (select count(*)::int from photos where inspection_id = inspections.id) as photo_count,
        (select count(*)::int from findings where inspection_id = inspections.id) as finding_count
      from inspections`);

    expect(new Set(rows)).toEqual(new Set(expectedRows));
  });

  test("each account's scansUsed equals its number of done inspections", async () => {
    const doneCounts: Record<string, number> = {};
    for (const { userId, inspection } of workload.results) {
      if (inspection.status === 'done') doneCounts[userId] = (doneCounts[userId] ?? 0) + 1;
    }

    const rows = await runQuery('select user_id, scans_used from entitlements');

    expect(Object.fromEntries(rows.map((row) => [row.user_id, row.scans_used]))).toEqual(
      doneCounts,
    );
  });

  test("a killed worker's jobs are picked up again within 30 s", () => {
    expect(workload.recoveryTimesMs).not.toEqual([]);
    expect(Math.max(...workload.recoveryTimesMs)).toBeLessThan(MAX_RECOVERY_TIME_MS);
  });

  test('no photo file is orphaned or missing', async () => {
    await expect
      .poll(cluster.backend.listPhotoFiles, CLEANUP_POLL_OPTIONS)
      .toEqual(await listReferencedFiles());
  });

  test('the queue drains', async () => {
    await expect
      .poll(() => runQuery('select id from graphile_worker.jobs'), CLEANUP_POLL_OPTIONS)
      .toEqual([]);
  });

  test('no request gets status 500', () => {
    expect(workload.requests.filter(({ status }) => status === 500)).toEqual([]);
  });

  test('no process crashes', () => {
    expect(cluster.processes.flatMap(({ crashOutputs }) => crashOutputs)).toEqual([]);
  });

  test('every log line is JSON', () => {
    expect(listLogLines().filter((line) => !line.startsWith('{"level":'))).toEqual([]);
  });

  test('no log line holds an e-mail address, a token or query parameters', () => {
    expect(listLogLines().filter((line) => /@example\.com|eyJ|params:/.test(line))).toEqual([]);
  });

  test('every process exits with status 0 on SIGTERM', async () => {
    // The proxy's kernel answers TCP keepalive probes, so blackholed connections are still open.
    cluster.databaseProxy.closeConnections();

    const exitCodes = await Promise.all(cluster.processes.map(({ stop }) => stop()));

    expect(exitCodes).toEqual([0, 0, 0, 0]);
  });
});
