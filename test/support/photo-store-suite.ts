import { randomBytes, randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { PHOTO_VARIANTS, type PhotoStore } from '@/lib/photos/photo-store';

interface StoreFactories {
  openStore(): Promise<PhotoStore>;
  openUnavailableStore(): Promise<PhotoStore>;
}

const BYTES_BY_VARIANT = {
  full: randomBytes(300_000),
  print: randomBytes(80_000),
  thumbnail: randomBytes(10_000),
};

async function writeAllVariants(store: PhotoStore): Promise<string> {
  const storageId = randomUUID();
  for (const variant of PHOTO_VARIANTS) {
    await store.writePhoto(storageId, variant, BYTES_BY_VARIANT[variant]);
  }
  return storageId;
}

/** Defines the tests that every `PhotoStore` implementation must pass. */
export function definePhotoStoreSuite({ openStore, openUnavailableStore }: StoreFactories): void {
  test.for(PHOTO_VARIANTS)('variant %s is read back unchanged', async (variant) => {
    const store = await openStore();
    const bytes = await store.readPhoto(await writeAllVariants(store), variant);
    expect(bytes?.equals(BYTES_BY_VARIANT[variant])).toBe(true);
  });

  test('a missing photo reads as null', async () => {
    const store = await openStore();
    expect(await store.readPhoto(randomUUID(), 'full')).toBeNull();
  });

  test.for(PHOTO_VARIANTS)('deletion removes variant %s', async (variant) => {
    const store = await openStore();
    const storageId = await writeAllVariants(store);
    await store.deletePhoto(storageId);
    expect(await store.readPhoto(storageId, variant)).toBeNull();
  });

  test('deletion leaves other photos', async () => {
    const store = await openStore();
    const keptStorageId = await writeAllVariants(store);
    await store.deletePhoto(await writeAllVariants(store));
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
    await expect(store.writePhoto(randomUUID(), 'full', BYTES_BY_VARIANT.full)).rejects.toThrow();
    await expect(store.readPhoto(randomUUID(), 'full')).rejects.toThrow();
    await expect(store.deletePhoto(randomUUID())).rejects.toThrow();
  });
}
