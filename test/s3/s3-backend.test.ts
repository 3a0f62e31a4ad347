import { afterEach, beforeEach, expect, test } from 'vitest';

import { splitLogLines } from '../support/log-lines';
import { FILES_PER_INSPECTION, startTestBackend, type TestBackend } from '../support/test-backend';
import { createTestBucket } from './test-bucket';

let bucket: Awaited<ReturnType<typeof createTestBucket>>;
let backend: TestBackend;

beforeEach(async () => {
  bucket = await createTestBucket();
  backend = await startTestBackend({ settings: bucket.settings });
});

afterEach(async () => {
  await backend?.stop();
  await bucket?.delete();
});

async function createUserWithInspection() {
  const user = await backend.signIn();
  const vehicle = await user.createVehicle();
  return { user, inspection: await user.completeInspection(vehicle.id) };
}

test('the worker analyses the same object that the API serves', async () => {
  const { user, inspection } = await createUserWithInspection();
  const { body: servedJpeg } = await user.get(inspection.photos[0].url);
  expect(backend.analyser.calls[0].tread).toEqual(servedJpeg);
});

test('deleting an account empties the bucket', async () => {
  const { user } = await createUserWithInspection();
  expect(await bucket.listKeys()).toHaveLength(FILES_PER_INSPECTION);
  await user.delete('/me');
  await expect.poll(bucket.listKeys, { timeout: 20_000 }).toEqual([]);
});

test('every log line of the API is JSON', async () => {
  await createUserWithInspection();
  const lines = splitLogLines(backend.api.getOutput());
  expect(lines.filter((line) => !line.startsWith('{"level":'))).toEqual([]);
});
