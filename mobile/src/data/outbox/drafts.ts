import type { PhotoStep } from '@treadlight/domain/analysis';
import type { Inspection } from '@treadlight/domain/inspection';
import type { PhotoSize } from '@treadlight/domain/photo-size';
import type { Position } from '@treadlight/domain/position';
import { min } from 'date-fns/min';

import { createId } from '../../services/create-id';
import { documentStore } from '../../services/file-stores';
import { getAccountPath } from '../account-storage';
import { requireUserId } from '../session';
import type { LocalPhotos, Outbox, QueuedInspection } from './outbox-schema';
import { updateOutbox, useOutbox } from './outbox-store';

export interface DraftTarget {
  vehicleId: string;
  position: Position;
  /** The inspection whose photos the draft replaces; absent for a new inspection. */
  retakenInspection?: Inspection;
}

const NO_PHOTOS: LocalPhotos = {};

function getDraftKey({ vehicleId, position, retakenInspection }: DraftTarget): string {
  return `${vehicleId}/${retakenInspection?.id ?? position}`;
}

function omitDraft(drafts: Outbox['drafts'], target: DraftTarget): Outbox['drafts'] {
  return Object.fromEntries(Object.entries(drafts).filter(([key]) => key !== getDraftKey(target)));
}

/** A draft can be submitted days later; the inspection must not look newer than its photos. */
function getEarliestCaptureTime(photos: LocalPhotos): string {
  return min(Object.values(photos).map((photo) => photo.capturedAt)).toISOString();
}

export function useDraftPhotos(target: DraftTarget): LocalPhotos {
  return useOutbox((outbox) => outbox.drafts[getDraftKey(target)] ?? NO_PHOTOS);
}

export async function saveDraftPhoto(
  target: DraftTarget,
  step: PhotoStep,
  { uri, width, height }: PhotoSize & { uri: string },
): Promise<void> {
  const id = createId();
  const path = getAccountPath(requireUserId(), 'outbox', `${id}.jpg`);
  await documentStore.importFile(uri, path);
  const photo = { id, path, width, height, capturedAt: new Date().toISOString() };
  const draftKey = getDraftKey(target);
  await updateOutbox(({ queue, drafts }) => {
    const photos = { ...drafts[draftKey], [step]: photo };
    return { queue, drafts: { ...drafts, [draftKey]: photos } };
  });
}

export function discardDraft(target: DraftTarget): Promise<void> {
  return updateOutbox(({ queue, drafts }) => ({ queue, drafts: omitDraft(drafts, target) }));
}

/** Moves the draft to the upload queue and returns the id of its inspection. */
export async function submitDraft(target: DraftTarget): Promise<string> {
  const { vehicleId, position, retakenInspection } = target;
  const id = retakenInspection?.id ?? createId();
  const queuedAt = new Date().toISOString();
  await updateOutbox(({ queue, drafts }) => {
    const photos = drafts[getDraftKey(target)];
    if (!photos) throw new Error(`No draft has the key ${getDraftKey(target)}.`);
    const item: QueuedInspection = {
      kind: 'inspection',
      id,
      queuedAt,
      rejection: null,
      vehicleId,
      position,
      capturedAt: retakenInspection?.capturedAt ?? getEarliestCaptureTime(photos),
      photos,
      serverPhotos: retakenInspection?.photos ?? null,
    };
    return { queue: [...queue, item], drafts: omitDraft(drafts, target) };
  });
  return id;
}
