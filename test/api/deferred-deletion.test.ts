import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { getSuccessBody } from '@/dev/api-client';
import { analyseInspection } from '@/lib/jobs/analyse-inspection';
import { startWorker } from '@/lib/jobs/worker';
import { parseWorkerSettings } from '@/lib/settings/settings';
import { closeStorage, openStorage } from '@/lib/storage';
import { purgeDeletedVehicles, REQUEST_BATCH_SIZE } from '@/lib/vehicles/vehicle-purge';

import { createStubAnalyser } from '../stand-ins/stub-analyser';
import { startServerProcess } from '../support/server-process';
import { startTestBackend, type TestBackend } from '../support/test-backend';
import { waitUntil } from '../support/wait-until';
import { expectNoOrphanedFiles, expectProblem } from './assertions';
import { expirePremium } from './backend-state';
import { waitForEmptyQueue } from './fixtures';
import { listRoutes } from './route-list';

const RESOURCE_ROUTES = (await listRoutes()).filter(({ pattern }) => pattern.includes('[id]'));
/** Valid for every route that takes a JSON body. */
const REQUEST_BODY = {
  operation: { kind: 'replacement', positions: ['RR'] },
  position: 'FL',
  depth: 4,
  answers: { spare: 'ok' },
};

// With no worker, whatever a request does not purge stays in the database.
let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend({ hasStubWorker: false });
});
afterAll(() => backend.stop());

/** Creates a vehicle with tyre records and more inspections than one request purges. */
async function createLargeVehicle() {
  const user = await backend.signInWithPremium();
  const { id: vehicleId } = await user.createVehicle();
  for (let count = 0; count <= REQUEST_BATCH_SIZE; count++) {
    getSuccessBody(await user.submitInspection(vehicleId));
  }
  const record = { ...REQUEST_BODY, id: randomUUID() };
  for (const collection of ['tyre-changes', 'depth-readings', 'checklists']) {
    getSuccessBody(await user.post(`/vehicles/${vehicleId}/${collection}`, record));
  }
  return { user, vehicleId, record };
}

function selectOwnedRows(tableName, user) {
  return backend.database.query(`select * from ${tableName} where user_id = $1`, [user.id]);
}

async function dumpDatabase() {
  const [{ dump }] = await backend.database.query(
    `select schema_to_xml('public', true, false, '') as dump`,
  );
  return dump;
}

async function runWorkerUntilPurged() {
  const settings = parseWorkerSettings(backend.settings);
  const worker = await startWorker({ analyser: backend.analyser, settings });
  onTestFinished(() => worker.stop());
  await waitUntil(async () => {
    const tombstones = await backend.database.query('select * from vehicle_tombstones');
    return tombstones.length === 0;
  });
  await waitForEmptyQueue(backend);
}

/** The table lock blocks the purge inside its transaction until the worker has been killed. */
function killWorkerDuringPurge() {
  return backend.database.client.transaction(async (transaction) => {
    await transaction.execute('lock table deleted_ids in share mode');
    const workerProcess = await startServerProcess(
      'test/faults/stub-worker.ts',
      backend.settings,
      'worker started',
    );
    onTestFinished(() => workerProcess.stop('SIGKILL'));
    await waitUntil(async () => {
      const blockedQueries = await backend.database.query(
        `select pid from pg_stat_activity where datname = current_database()
           and wait_event_type = 'Lock' and query ~ '^delete from "(inspections|vehicles)"'`,
      );
      return blockedQueries.length > 0;
    });
    await workerProcess.stop('SIGKILL');
  });
}

describe('a deleted vehicle that is not yet purged', () => {
  let user, vehicleId, record, remainingPhoto;

  beforeAll(async () => {
    ({ user, vehicleId, record } = await createLargeVehicle());
    getSuccessBody(await user.delete(`/vehicles/${vehicleId}`));
    [remainingPhoto] = await selectOwnedRows('photos', user);
  });

  test.for(RESOURCE_ROUTES)('gets 404 from $method $pattern', async ({ method, pattern }) => {
    const path = pattern
      .replace('/vehicles/[id]', `/vehicles/${vehicleId}`)
      .replace('/inspections/[id]', `/inspections/${remainingPhoto.inspection_id}`)
      .replace('/photos/[id]', `/photos/${remainingPhoto.id}`)
      .replace('[tyreId]', `${vehicleId}_FL`)
      .replace('[kind]', 'same_tyre')
      .replace(/\[(changeId|readingId)\]/, record.id);
    const hasJsonBody = ['POST', 'PATCH'].includes(method) && !pattern.endsWith('/retry');
    expectProblem(
      await user.sendRequest(method, path, hasJsonBody ? record : undefined),
      'not_found',
    );
  });

  test.for(['/vehicles', '/inspections'])('is absent from GET %s', async (path) => {
    expect((await user.get(path)).body.items).toEqual([]);
  });

  test('is absent from the export', async () => {
    const { body } = await user.get('/me/export');
    expect(Object.keys(unzipSync(body))).toEqual(['README.txt', 'account.json']);
  });

  test('reserves no scan', async () => {
    expect((await user.getEntitlement()).scansPending).toBe(0);
  });

  test('cannot be created again', async () => {
    expectProblem(await user.post('/vehicles', { id: vehicleId, nickname: 'Van' }), 'deleted');
  });

  test('rejects a repeat of its inspection as deleted', async () => {
    const response = await user.submitInspection(vehicleId, { id: remainingPhoto.inspection_id });
    expectProblem(response, 'deleted');
  });

  test('does not count towards the vehicle limit', async () => {
    await expirePremium(backend, user);
    expect(await user.createVehicle()).toMatchObject({ isReadOnly: false });
  });
});

describe('a deleted account that is not yet purged', () => {
  let user, remainingPhoto;

  beforeAll(async () => {
    ({ user } = await createLargeVehicle());
    getSuccessBody(await user.delete('/me'));
    [remainingPhoto] = await selectOwnedRows('photos', user);
  });

  test('has its access token rejected', async () => {
    expectProblem(await user.get(`/photos/${remainingPhoto.id}`), 'unauthenticated');
  });

  test('has its refresh token rejected', async () => {
    const response = await user.post('/auth/refresh', { refreshToken: user.refreshToken });
    expectProblem(response, 'refresh_rejected');
  });

  test('leaves no row that holds its address', async () => {
    expect(await dumpDatabase()).not.toContain(user.email);
  });

  test('gives a new account with its address an empty garage', async () => {
    const newUser = await backend.signIn({ email: user.email });
    expect((await newUser.get('/vehicles')).body.items).toEqual([]);
  });

  test('hides its photos from a new account with its address', async () => {
    const newUser = await backend.signIn({ email: user.email });
    expectProblem(await newUser.get(`/photos/${remainingPhoto.id}`), 'not_found');
  });
});

describe.each([
  ['vehicle', (vehicleId) => `/vehicles/${vehicleId}`],
  ['account', () => '/me'],
])('deleting a large %s', (_name, getDeletionPath) => {
  test('is finished by a worker that starts later', async () => {
    const { user, vehicleId } = await createLargeVehicle();
    await user.delete(getDeletionPath(vehicleId));
    expect(await selectOwnedRows('photos', user)).not.toEqual([]);

    await runWorkerUntilPurged();

    for (const tableName of ['vehicles', 'inspections', 'photos', 'depth_readings']) {
      expect(await selectOwnedRows(tableName, user), tableName).toEqual([]);
    }
    await expectNoOrphanedFiles(backend);
  });

  test('drops the results of analyses that finish before the purge', async () => {
    const { user, vehicleId } = await createLargeVehicle();
    const storage = await openStorage(parseWorkerSettings(backend.settings));
    onTestFinished(() => closeStorage(storage));
    const analyser = createStubAnalyser();
    analyser.pause();
    const analyses = (await selectOwnedRows('inspections', user)).map(({ id }) =>
      analyseInspection(storage, analyser, { userId: user.id, inspectionId: id, attemptNumber: 1 }),
    );
    await waitUntil(() => analyser.calls.length === analyses.length);

    await user.delete(getDeletionPath(vehicleId));
    analyser.resume();
    await Promise.all(analyses);

    expect(await selectOwnedRows('inspections', user)).toMatchObject([{ status: 'analysing' }]);
  });
});

test("the purge keeps the owner's other vehicle", async () => {
  const { user, vehicleId } = await createLargeVehicle();
  const keptInspection = getSuccessBody(
    await user.submitInspection((await user.createVehicle()).id),
  );
  await user.delete(`/vehicles/${vehicleId}`);

  await runWorkerUntilPurged();

  expect((await user.get(keptInspection.photos[0].url)).status).toBe(200);
});

test('a purge that fails part-way is repeated', async () => {
  const { user, vehicleId } = await createLargeVehicle();
  await backend.database.query(
    `alter table deleted_ids add constraint reject_vehicle check (id <> '${vehicleId}')`,
  );
  await user.delete(`/vehicles/${vehicleId}`);
  await expect(
    purgeDeletedVehicles({ database: backend.database.client }, new AbortController().signal),
  ).rejects.toMatchObject({ cause: { constraint: 'reject_vehicle' } });
  await backend.database.query('alter table deleted_ids drop constraint reject_vehicle');

  await runWorkerUntilPurged();

  expect(await selectOwnedRows('photos', user)).toEqual([]);
  await expectNoOrphanedFiles(backend);
});

test('a purge whose worker is killed is finished by the next worker', async () => {
  const { user, vehicleId } = await createLargeVehicle();
  await user.delete(`/vehicles/${vehicleId}`);
  await killWorkerDuringPurge();
  expect(await selectOwnedRows('photos', user)).not.toEqual([]);

  await runWorkerUntilPurged();

  expect(await selectOwnedRows('photos', user)).toEqual([]);
  await expectNoOrphanedFiles(backend);
});
