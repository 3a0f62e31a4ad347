import type { Vehicle } from '@treadlight/domain/vehicle';
import { test as baseTest } from 'vitest';

import {
  startTestBackend,
  type TestBackend,
  type TestBackendOptions,
} from '../support/test-backend';
import type { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';

interface Fixtures {
  fileBackend: TestBackend;
  /** Shared by the tests of one file; its stub analyser is reset after each test. */
  backend: TestBackend;
  /** A new user on the free plan. */
  user: TestUser;
  /** The only vehicle of `user`. */
  vehicle: Vehicle;
}

export function createBackendTest(options: TestBackendOptions = {}) {
  return baseTest.extend<Fixtures>({
    fileBackend: [
      async ({}, provide) => {
        const backend = await startTestBackend(options);
        await provide(backend);
        await backend.stop();
      },
      { scope: 'file' },
    ],
    backend: async ({ fileBackend }, provide) => {
      await provide(fileBackend);
      fileBackend.analyser.resume();
      if (options.hasStubWorker !== false) await waitForEmptyQueue(fileBackend);
      fileBackend.analyser.reset();
    },
    user: async ({ backend }, provide) => provide(await backend.signIn()),
    vehicle: async ({ user }, provide) => provide(await user.createVehicle()),
  });
}

export async function waitForEmptyQueue({ database }: TestBackend): Promise<void> {
  await waitUntil(async () => {
    const jobs = await database.query('select id from graphile_worker.jobs');
    return jobs.length === 0;
  });
}
