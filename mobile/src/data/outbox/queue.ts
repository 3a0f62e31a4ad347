import type { VehicleFields, VehiclePatch } from '@treadlight/domain/vehicle';

import type { QueuedVehicle, QueueItem, Rejection } from './outbox-schema';
import { updateOutbox } from './outbox-store';

function updateQueueItem(itemId: string, update: (item: QueueItem) => QueueItem): Promise<void> {
  return updateOutbox((outbox) => ({
    ...outbox,
    queue: outbox.queue.map((item) => (item.id === itemId ? update(item) : item)),
  }));
}

export async function enqueueVehicle(id: string, fields: VehicleFields): Promise<QueuedVehicle> {
  const { nickname, make = null, model = null, year = null, registration = null } = fields;
  const item: QueuedVehicle = {
    kind: 'vehicle',
    id,
    queuedAt: new Date().toISOString(),
    rejection: null,
    fields: { nickname, make, model, year, registration },
    isEdited: false,
  };
  await updateOutbox((outbox) => ({ ...outbox, queue: [...outbox.queue, item] }));
  return item;
}

export async function editQueuedVehicle(
  item: QueuedVehicle,
  patch: VehiclePatch,
): Promise<QueuedVehicle> {
  const editedItem = {
    ...item,
    fields: { ...item.fields, ...patch },
    isEdited: true,
    rejection: null,
  };
  await updateQueueItem(item.id, () => editedItem);
  return editedItem;
}

/** A null `rejection` makes the item sendable again. */
export function setRejection(itemId: string, rejection: Rejection | null): Promise<void> {
  return updateQueueItem(itemId, (item) => ({ ...item, rejection }));
}

export function clearAllRejections(): Promise<void> {
  return updateOutbox((outbox) => ({
    ...outbox,
    queue: outbox.queue.map((item) => (item.rejection ? { ...item, rejection: null } : item)),
  }));
}

export function moveQueuedInspection(inspectionId: string, vehicleId: string): Promise<void> {
  return updateQueueItem(inspectionId, (item) =>
    item.kind === 'inspection' && !item.serverPhotos
      ? { ...item, vehicleId, rejection: null }
      : item,
  );
}

/** Compares by reference, so an item that was edited during its request stays queued. */
export function dequeueItem(sentItem: QueueItem): Promise<void> {
  return updateOutbox((outbox) => ({
    ...outbox,
    queue: outbox.queue.filter((item) => item !== sentItem),
  }));
}

/** Deletes each queue item and draft that belongs to the vehicle or inspection `resourceId`. */
export function discardFromOutbox(resourceId: string): Promise<void> {
  const isDiscarded = (item: QueueItem) =>
    item.id === resourceId || (item.kind !== 'vehicle' && item.vehicleId === resourceId);
  return updateOutbox(({ queue, drafts }) => ({
    queue: queue.filter((item) => !isDiscarded(item)),
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => !key.includes(resourceId))),
  }));
}
