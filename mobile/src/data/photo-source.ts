import { skipToken, useQuery } from '@tanstack/react-query';
import type { PhotoStep } from '@treadlight/domain/analysis';
import type { Inspection, Photo } from '@treadlight/domain/inspection';

import { apiClient } from '../api/client';
import { cacheStore, documentStore } from '../services/file-stores';
import { deleteAccountFiles, getAccountPath } from './account-storage';
import type { LocalPhoto } from './outbox/outbox-schema';
import { useQueueItem } from './outbox/outbox-store';
import { DEVICE_KEY_PREFIX } from './query-keys';
import { requireUserId } from './session';

export type PhotoVariant = 'thumbnail' | 'full';

export interface PhotoSource {
  uri: string;
}

const PHOTO_DIRECTORY = 'photos';
const URI_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 60_000 };

/** Downloads the photo unless it is stored. Only full-size photos may be evicted by the system. */
async function loadPhotoUri(inspection: Inspection, photo: Photo, variant: PhotoVariant) {
  const store = variant === 'thumbnail' ? documentStore : cacheStore;
  const directory = getAccountPath(
    requireUserId(),
    PHOTO_DIRECTORY,
    inspection.vehicleId,
    inspection.id,
  );
  const path = `${directory}/${photo.id}.jpg`;
  const storedUri = await store.getFileUri(path);
  if (storedUri) return storedUri;

  const url = variant === 'thumbnail' ? photo.thumbnailUrl : photo.url;
  const response = await apiClient.get<ArrayBuffer>(url, { responseType: 'arraybuffer' });
  // A sign-out during the request has deleted the directory, and must not see it recreated.
  if (!path.startsWith(getAccountPath(requireUserId()))) return null;
  await store.writeFile(path, response.data);
  return store.getFileUri(path);
}

export function useLocalPhotoSource(photo: LocalPhoto | undefined): PhotoSource | undefined {
  const { data: uri } = useQuery({
    ...URI_QUERY_OPTIONS,
    queryKey: [DEVICE_KEY_PREFIX, 'local-photo', photo?.path],
    queryFn: photo ? () => documentStore.getFileUri(photo.path) : skipToken,
  });
  return uri ? { uri } : undefined;
}

/** Returns undefined while the photo loads, and offline when it was never downloaded. */
export function usePhotoSource(
  inspection: Inspection,
  step: PhotoStep,
  variant: PhotoVariant,
): PhotoSource | undefined {
  const item = useQueueItem(inspection.id);
  const localPhoto = item?.kind === 'inspection' ? item.photos[step] : undefined;
  const localSource = useLocalPhotoSource(localPhoto);

  const serverPhoto = localPhoto
    ? undefined
    : inspection.photos.find((photo) => photo.step === step);
  const { data: uri } = useQuery({
    ...URI_QUERY_OPTIONS,
    queryKey: [DEVICE_KEY_PREFIX, 'server-photo', serverPhoto?.id, variant],
    queryFn: serverPhoto ? () => loadPhotoUri(inspection, serverPhoto, variant) : skipToken,
  });
  return uri ? { uri } : localSource;
}

/** Deletes the photos of one inspection, or of the whole vehicle when `inspectionId` is omitted. */
export function deleteDownloadedPhotos(vehicleId: string, inspectionId?: string): Promise<void> {
  const segments = inspectionId ? [vehicleId, inspectionId] : [vehicleId];
  return deleteAccountFiles(requireUserId(), PHOTO_DIRECTORY, ...segments);
}
