import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from './file-store';

function createFileStore(databaseName: string): FileStore {
  const objectStore = createStore(databaseName, 'files');
  const objectUrlsByPath = new Map<string, string>();

  function revokeObjectUrl(path: string) {
    const objectUrl = objectUrlsByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByPath.delete(path);
  }

  return {
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await set(path, await response.arrayBuffer(), objectStore);
      deleteTemporaryFile(sourceUri);
    },
    writeFile(path, content) {
      return set(path, content, objectStore);
    },
    async getFileUri(path) {
      const content = await get<ArrayBuffer>(path, objectStore);
      if (!content) return null;
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(new Blob([content]));
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
    async deletePath(path) {
      const storedPaths = await keys<string>(objectStore);
      const matchingPaths = storedPaths.filter((key) => key === path || key.startsWith(`${path}/`));
      await delMany(matchingPaths, objectStore);
      matchingPaths.forEach(revokeObjectUrl);
    },
  };
}

export const documentStore = createFileStore('treadlight-documents');

export const cacheStore = createFileStore('treadlight-cache');

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
