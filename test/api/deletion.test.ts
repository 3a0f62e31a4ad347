import { describe, expect } from 'vitest';

import { buildForm } from '@/dev/api-client';

import { FILES_PER_INSPECTION } from '../support/test-backend';
import { MINIMAL_JPEG } from '../support/test-photos';
import { expectNoOrphanedFiles } from './assertions';
import { createFailedInspection, startPausedAnalysis } from './backend-state';
import { createBackendTest, waitForEmptyQueue } from './fixtures';

const test = createBackendTest();

describe.each([
  ['an inspection', (inspection) => `/inspections/${inspection.id}`],
  ['a vehicle', (inspection) => `/vehicles/${inspection.vehicleId}`],
  ['an account', () => '/me'],
])('deleting %s', (_name, getDeletionPath) => {
  test('removes its photos and thumbnails', async ({ backend, user, vehicle }) => {
    const initialFiles = await backend.listPhotoFiles();
    const inspection = await user.completeInspection(vehicle.id);
    expect(await backend.listPhotoFiles()).toHaveLength(initialFiles.length + FILES_PER_INSPECTION);
    await user.delete(getDeletionPath(inspection));
    await expectNoOrphanedFiles(backend);
    expect(await backend.listPhotoFiles()).toEqual(initialFiles);
  });

  test('drops the result of a running analysis', async ({ backend, user, vehicle }) => {
    const inspection = await startPausedAnalysis(backend, user, vehicle.id);
    await user.delete(getDeletionPath(inspection));
    backend.analyser.resume();
    await waitForEmptyQueue(backend);
    expect(
      await backend.database.query('select * from findings where user_id = $1', [user.id]),
    ).toEqual([]);
    await expectNoOrphanedFiles(backend);
  });
});

test('an inspection deleted during its analysis uses no scan', async ({
  backend,
  user,
  vehicle,
}) => {
  const { id } = await startPausedAnalysis(backend, user, vehicle.id);
  await user.delete(`/inspections/${id}`);
  backend.analyser.resume();
  await waitForEmptyQueue(backend);
  expect(await user.getEntitlement()).toMatchObject({ scansUsed: 0, scansPending: 0 });
});

test('deleting an account leaves no row that holds its id or address', async ({
  backend,
  user,
  vehicle,
}) => {
  await user.completeInspection(vehicle.id);
  const { id } = await user.completeInspection(vehicle.id);
  await user.delete(`/inspections/${id}`);
  await user.delete('/me');
  const [{ dump }] = await backend.database.query(
    `select schema_to_xml('public', true, false, '') as dump`,
  );
  expect(dump).not.toContain(user.id);
  expect(dump).not.toContain(user.email);
});

test('the worker deletes the files if the API dies after deleting the rows', async ({
  backend,
  user,
  vehicle,
}) => {
  await user.completeInspection(vehicle.id);
  await backend.database.query('delete from users where id = $1', [user.id]);
  await expectNoOrphanedFiles(backend);
});

test('a retake deletes the files of the replaced photo', async ({ backend, user, vehicle }) => {
  const { id } = await createFailedInspection(backend, user, vehicle.id);
  const response = await user.post(`/inspections/${id}/retry`, buildForm({ wheel: MINIMAL_JPEG }));
  expect(response.status).toBe(200);
  await expectNoOrphanedFiles(backend);
});

test('a photo row cannot reference files that the sweeper may have deleted', async ({
  backend,
  user,
  vehicle,
}) => {
  const { id } = await user.completeInspection(vehicle.id);
  const [row] = await backend.database.query(
    'delete from photos where inspection_id = $1 returning *',
    [id],
  );
  const reinsertion = backend.database.query(
    'insert into photos select * from json_populate_record(null::photos, $1)',
    [row],
  );
  await expect(reinsertion).rejects.toThrow('has no pending row in photo_tombstones');
});
