import { expect, test } from 'vitest';

import { createUploadBudget } from '@/lib/http/upload-budget';

function createUpload(byteCount: number) {
  return async (reserveBytes) => reserveBytes(byteCount);
}

test('concurrent uploads share one budget', async () => {
  const withReservation = createUploadBudget(100);
  const results = await Promise.allSettled([
    withReservation(createUpload(60)),
    withReservation(createUpload(60)),
  ]);
  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'service_unavailable' } },
  ]);
});

test('a failed upload releases its bytes', async () => {
  const withReservation = createUploadBudget(100);
  const failedUpload = withReservation(async (reserveBytes) => {
    reserveBytes(60);
    reserveBytes(60);
  });
  await expect(failedUpload).rejects.toThrow();
  await expect(withReservation(createUpload(100))).resolves.toBeUndefined();
});

test('a chunk that arrives after the upload settled reserves nothing', async () => {
  const withReservation = createUploadBudget(100);
  const reserveLate = await withReservation(async (reserveBytes) => reserveBytes);
  reserveLate(60);
  await expect(withReservation(createUpload(100))).resolves.toBeUndefined();
});
