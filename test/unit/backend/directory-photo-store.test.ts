import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { openDirectoryPhotoStore } from '@/lib/photos/directory-photo-store';

import { definePhotoStoreSuite } from '../../support/photo-store-suite';

async function createRootDirectory(): Promise<string> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'treadlight-store-'));
  onTestFinished(() => rm(rootDirectory, { recursive: true, force: true }));
  return rootDirectory;
}

definePhotoStoreSuite({
  async openStore() {
    return openDirectoryPhotoStore(await createRootDirectory());
  },
  async openUnavailableStore() {
    const rootDirectory = await createRootDirectory();
    const store = await openDirectoryPhotoStore(rootDirectory);
    await rm(rootDirectory, { recursive: true });
    return store;
  },
});
