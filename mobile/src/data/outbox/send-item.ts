import { PHOTO_STEPS } from '@treadlight/domain/analysis';
import type { Inspection, InspectionSubmission } from '@treadlight/domain/inspection';

import { DisplayableError, hasProblemCode } from '../../api/errors';
import {
  createInspection,
  fetchInspection,
  replaceInspectionPhotos,
  type UploadOptions,
} from '../../api/inspections';
import { createVehicle, updateVehicle } from '../../api/vehicles';
import { documentStore } from '../../services/file-stores';
import { appendJpegPart } from '../../services/multipart';
import { cacheInspection, cacheVehicle } from '../cache-updates';
import type { LocalPhotos, QueuedInspection, QueuedVehicle, QueueItem } from './outbox-schema';
import { sendManualRecord } from './send-manual-record';

async function buildForm(fields: Partial<InspectionSubmission>, photos: LocalPhotos) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const step of PHOTO_STEPS) {
    const photo = photos[step];
    if (!photo) continue;
    const uri = await documentStore.getFileUri(photo.path);
    // React Native reports a missing file as a network error, which would be retried indefinitely.
    if (!uri) throw new DisplayableError(`The ${step} photo is no longer on this phone.`);
    await appendJpegPart(form, step, uri);
  }
  return form;
}

async function sendVehicle({ id, fields, isEdited }: QueuedVehicle, signal: AbortSignal) {
  const vehicle = await createVehicle({ id, ...fields }, signal);
  // For a repeated `id` the server returns the stored vehicle and ignores `fields`.
  return isEdited ? updateVehicle(id, fields) : vehicle;
}

async function sendNewInspection(item: QueuedInspection, options: UploadOptions) {
  const { id, vehicleId, position, capturedAt, photos } = item;
  return createInspection(
    await buildForm({ id, vehicleId, position, capturedAt }, photos),
    options,
  );
}

function hasReplacedPhotos(inspection: Inspection, { serverPhotos }: QueuedInspection): boolean {
  return inspection.photos.some((photo) => !serverPhotos?.some(({ id }) => id === photo.id));
}

async function sendRetake(item: QueuedInspection, options: UploadOptions) {
  // The retry route is not idempotent, so first detect a request whose response was lost.
  const inspection = await fetchInspection(item.id);
  if (inspection && hasReplacedPhotos(inspection, item)) return inspection;
  return replaceInspectionPhotos(item.id, await buildForm({}, item.photos), options);
}

/** Resolves once the server no longer needs `item`. `onProgress` receives a fraction from 0 to 1. */
export async function sendItem(
  item: QueueItem,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<void> {
  if (item.kind === 'vehicle') {
    const vehicle = await sendVehicle(item, signal);
    if (!signal.aborted) cacheVehicle(vehicle);
    return;
  }
  if (item.kind !== 'inspection') return sendManualRecord(item, signal);
  const options: UploadOptions = {
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  };
  const sendInspection = item.serverPhotos ? sendRetake : sendNewInspection;
  try {
    const inspection = await sendInspection(item, options);
    if (!signal.aborted) cacheInspection(inspection);
  } catch (error) {
    // The server accepted an earlier request, and the owner has since deleted that inspection.
    if (!hasProblemCode(error, 'deleted')) throw error;
  }
}
