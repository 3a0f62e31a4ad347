import { randomBytes, randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import type { PhotoStore } from '@/lib/photos/photo-store';

interface StoreFactories {
  openStore(): Promise<PhotoStore>;
  openUnavailableStore(): Promise<PhotoStore>;
}

const FULL_BYTES = randomBytes(300_000);
const THUMBNAIL_BYTES = randomBytes(10_000);

async function writeBothVariants(store: PhotoStore): Promise<string> {
  const storageId = randomUUID();
  await store.writePhoto(storageId, 'full', FULL_BYTES);
  await store.writePhoto(storageId, 'thumbnail', THUMBNAIL_BYTES);
  return storageId;
}

/** Defines the tests that every `PhotoStore` implementation must pass. */
export function definePhotoStoreSuite({ openStore, openUnavailableStore }: StoreFactories): void {
  test.for([
    ['full', FULL_BYTES],
    ['thumbnail', THUMBNAIL_BYTES],
  ] as const)('variant %s is read back unchanged', async ([variant, expectedBytes]) => {
    const store = await openStore();
    const bytes = await store.readPhoto(await writeBothVariants(store), variant);
    expect(bytes?.equals(expectedBytes)).toBe(true);
  });

  test('a missing photo reads as null', async () => {
    const store = await openStore();
    expect(await store.readPhoto(randomUUID(), 'full')).toBeNull();
  });

  test('deletion removes both variants', async () => {
    const store = await openStore();
    const storageId = await writeBothVariants(store);
    await store.deletePhoto(storageId);
    expect(await store.readPhoto(storageId, 'full')).toBeNull();
    expect(await store.readPhoto(storageId, 'thumbnail')).toBeNull();
  });

  test('deletion leaves other photos', async () => {
    const store = await openStore();
    const keptStorageId = await writeBothVariants(store);
    await store.deletePhoto(await writeBothVariants(store));
    expect(await store.readPhoto(keptStorageId, 'full')).not.toBeNull();
  });

  test('deleting a missing photo succeeds', async () => {
    const store = await openStore();
    await expect(store.deletePhoto(randomUUID())).resolves.toBeUndefined();
  });

  test('the health check passes', async () => {
    const store = await openStore();
    await expect(store.checkHealth()).resolves.toBeUndefined();
  });

  test('every operation rejects while the store is unavailable', async () => {
    const store = await openUnavailableStore();
    await expect(store.checkHealth()).rejects.toThrow();
    await expect(store.writePhoto(randomUUID(), 'full', FULL_BYTES)).rejects.toThrow();
    await expect(store.readPhoto(randomUUID(), 'full')).rejects.toThrow();
    await expect(store.deletePhoto(randomUUID())).rejects.toThrow();
  });
}
