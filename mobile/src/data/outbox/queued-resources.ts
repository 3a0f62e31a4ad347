import { PHOTO_STEPS } from '@treadlight/domain/analysis';
import type { Inspection, Photo } from '@treadlight/domain/inspection';
import type { PositionStatus, Vehicle } from '@treadlight/domain/vehicle';

import type { QueuedInspection, QueuedVehicle, QueueItem, Rejection } from './outbox-schema';

// Presents queue items in the API's types, so that screens render them like server data.

const UNCHECKED: PositionStatus = {
  latestInspection: null,
  unfinishedInspection: null,
  standingWarning: null,
};

export function convertToVehicle({ id, queuedAt, fields }: QueuedVehicle): Vehicle {
  return {
    ...fields,
    id,
    createdAt: queuedAt,
    updatedAt: queuedAt,
    isReadOnly: false,
    positions: { FL: UNCHECKED, FR: UNCHECKED, RL: UNCHECKED, RR: UNCHECKED },
  };
}

function listPhotos({ photos, serverPhotos }: QueuedInspection): Photo[] {
  return PHOTO_STEPS.flatMap((step) => {
    const localPhoto = photos[step];
    if (!localPhoto) return serverPhotos?.filter((photo) => photo.step === step) ?? [];
    const { id, path, width, height } = localPhoto;
    return [{ id, step, url: path, thumbnailUrl: path, width, height }];
  });
}

export function convertToInspection(item: QueuedInspection): Inspection {
  return {
    id: item.id,
    vehicleId: item.vehicleId,
    position: item.position,
    status: 'uploading',
    overall: null,
    capturedAt: item.capturedAt,
    createdAt: item.queuedAt,
    completedAt: null,
    errorCode: null,
    notes: null,
    countedAgainstAllowance: false,
    findings: [],
    markings: null,
    photos: listPhotos(item),
    qualityNotes: [],
  };
}

export function listQueuedInspections(queue: QueueItem[]): Inspection[] {
  return queue.filter((item) => item.kind === 'inspection').map(convertToInspection);
}

/** Returns the item's own rejection, or else that of the queued vehicle that it depends on. */
export function getEffectiveRejection(item: QueueItem, queue: QueueItem[]): Rejection | null {
  if (item.rejection || item.kind === 'vehicle') return item.rejection;
  return queue.find(({ id }) => id === item.vehicleId)?.rejection ?? null;
}

export function listSendableItems(queue: QueueItem[]): QueueItem[] {
  return queue.filter((item) => getEffectiveRejection(item, queue) === null);
}
