import getPort from 'get-port';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createS3PhotoStore } from '@/lib/photos/s3-photo-store';

import { definePhotoStoreSuite } from '../support/photo-store-suite';
import { createTestBucket } from './test-bucket';

let bucket: Awaited<ReturnType<typeof createTestBucket>>;

beforeAll(async () => {
  bucket = await createTestBucket();
});

afterAll(() => bucket?.delete());

definePhotoStoreSuite({
  async openStore() {
    return createS3PhotoStore(bucket.config);
  },
  async openUnavailableStore() {
    const closedPort = await getPort({ host: '127.0.0.1' });
    return createS3PhotoStore({ ...bucket.config, endpoint: `http://127.0.0.1:${closedPort}` });
  },
});

test('the health check fails for a missing bucket', async () => {
  const store = createS3PhotoStore({ ...bucket.config, bucket: `${bucket.config.bucket}-missing` });
  await expect(store.checkHealth()).rejects.toThrow();
});
