import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getErrorCode } from '../logging/serialise-error';
import { getPhotoKey, PHOTO_VARIANTS, type PhotoStore, type PhotoVariant } from './photo-store';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
const FILE_MODE = 0o600;

export async function openDirectoryPhotoStore(rootDirectory: string): Promise<PhotoStore> {
  function getFilePath(storageId: string, variant: PhotoVariant): string {
    return path.join(rootDirectory, getPhotoKey(storageId, variant));
  }

  // A missing root is an unmounted volume: it must not be recreated or read as "file not found".
  function checkHealth(): Promise<void> {
    return access(rootDirectory, constants.R_OK | constants.W_OK);
  }

  await checkHealth();

  return {
    checkHealth,

    async writePhoto(storageId, variant, jpeg) {
      await checkHealth();
      const filePath = getFilePath(storageId, variant);
      await mkdir(path.dirname(filePath), DIRECTORY_OPTIONS);
      await writeFile(filePath, jpeg, { mode: FILE_MODE, flush: true });
    },

    async readPhoto(storageId, variant) {
      try {
        return await readFile(getFilePath(storageId, variant));
      } catch (error) {
        if (getErrorCode(error) !== 'ENOENT') throw error;
        await checkHealth();
        return null;
      }
    },

    async deletePhoto(storageId) {
      await checkHealth();
      await Promise.all(
        PHOTO_VARIANTS.map((variant) => rm(getFilePath(storageId, variant), { force: true })),
      );
      // `force` also hides a root that disappeared after the first check.
      await checkHealth();
    },
  };
}
