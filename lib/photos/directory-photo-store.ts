import { access, constants, mkdir, readFile, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getErrorCode } from '../logging/serialise-error';
import { getPhotoKey, PHOTO_VARIANTS, type PhotoStore, type PhotoVariant } from './photo-store';

const DIRECTORY_MODE = 0o700;
const FILE_MODE = 0o600;

export async function openDirectoryPhotoStore(rootDirectory: string): Promise<PhotoStore> {
  function getFilePath(storageId: string, variant: PhotoVariant): string {
    return path.join(rootDirectory, getPhotoKey(storageId, variant));
  }

  // A missing root is an unmounted volume: it must not be recreated or read as "file not found".
  function checkHealth(): Promise<void> {
    return access(rootDirectory, constants.R_OK | constants.W_OK);
  }

  /** A file counts as missing only if the root is healthy both before and after the operation. */
  async function ignoreMissingFile(error: unknown): Promise<null> {
    if (getErrorCode(error) !== 'ENOENT') throw error;
    await checkHealth();
    return null;
  }

  await checkHealth();

  return {
    checkHealth,

    async writePhoto(storageId, variant, jpeg) {
      const filePath = getFilePath(storageId, variant);
      await createSubdirectory(path.dirname(filePath));
      await writeFile(filePath, jpeg, { mode: FILE_MODE, flush: true });
    },

    async readPhoto(storageId, variant) {
      await checkHealth();
      return readFile(getFilePath(storageId, variant)).catch(ignoreMissingFile);
    },

    async deletePhoto(storageId) {
      await checkHealth();
      const filePaths = PHOTO_VARIANTS.map((variant) => getFilePath(storageId, variant));
      await Promise.all(filePaths.map((filePath) => unlink(filePath).catch(ignoreMissingFile)));
    },
  };
}

/** Not recursive, so that it cannot recreate the root. */
async function createSubdirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, DIRECTORY_MODE);
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') throw error;
  }
}
