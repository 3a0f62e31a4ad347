import { expect } from 'vitest';

import type { TestBackend } from '../support/test-backend';
import { expectProblem } from './assertions';
import { createFailedInspection, expirePremium } from './backend-state';
import { createBackendTest } from './fixtures';

const test = createBackendTest();

async function createDowngradedAccount(backend: TestBackend) {
  const user = await backend.signInWithPremium();
  const oldestVehicle = await user.createVehicle();
  const extraVehicle = await user.createVehicle();
  const rearInspection = await user.completeInspection(oldestVehicle.id, { position: 'RL' });
  const failedInspection = await createFailedInspection(backend, user, extraVehicle.id);
  await expirePremium(backend, user);
  return { user, oldestVehicle, extraVehicle, rearInspection, failedInspection };
}

test('only the oldest vehicle stays active', async ({ backend }) => {
  const { user, oldestVehicle, extraVehicle } = await createDowngradedAccount(backend);
  expect((await user.get('/vehicles')).body.items).toMatchObject([
    { id: oldestVehicle.id, isReadOnly: false },
    { id: extraVehicle.id, isReadOnly: true },
  ]);
});

test('all history stays readable', async ({ backend }) => {
  const { user, rearInspection, failedInspection } = await createDowngradedAccount(backend);
  expect((await user.get('/inspections')).body.items).toMatchObject([
    { id: failedInspection.id },
    { id: rearInspection.id },
  ]);
  expect((await user.get(rearInspection.photos[0].url)).status).toBe(200);
});

test('a locked position still shows its latest inspection', async ({ backend }) => {
  const { user, oldestVehicle, rearInspection } = await createDowngradedAccount(backend);
  const { body } = await user.get(`/vehicles/${oldestVehicle.id}`);
  expect(body.positions.RL.latestInspection.id).toBe(rearInspection.id);
});

test('a read-only vehicle takes no edit, submission or retry', async ({ backend }) => {
  const { user, extraVehicle, failedInspection } = await createDowngradedAccount(backend);
  expectProblem(
    await user.patch(`/vehicles/${extraVehicle.id}`, { nickname: 'Van' }),
    'vehicle_read_only',
  );
  expectProblem(await user.submitInspection(extraVehicle.id), 'vehicle_read_only');
  expectProblem(await user.post(`/inspections/${failedInspection.id}/retry`), 'vehicle_read_only');
});

test('an inspection at a locked position takes no edit', async ({ backend }) => {
  const { user, rearInspection } = await createDowngradedAccount(backend);
  expectProblem(
    await user.patch(`/inspections/${rearInspection.id}`, { notes: 'Worn' }),
    'position_locked',
  );
});

test('read-only records can be deleted', async ({ backend }) => {
  const { user, extraVehicle, rearInspection } = await createDowngradedAccount(backend);
  expect((await user.delete(`/inspections/${rearInspection.id}`)).status).toBe(204);
  expect((await user.delete(`/vehicles/${extraVehicle.id}`)).status).toBe(204);
});

test('deleting the active vehicle activates the next oldest', async ({ backend }) => {
  const { user, oldestVehicle, extraVehicle } = await createDowngradedAccount(backend);
  await user.delete(`/vehicles/${oldestVehicle.id}`);
  expect((await user.get(`/vehicles/${extraVehicle.id}`)).body.isReadOnly).toBe(false);
});
