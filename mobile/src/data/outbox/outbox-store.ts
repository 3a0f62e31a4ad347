import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { documentStore } from '../../services/file-stores';
import { loadJson, saveJson } from '../../services/json-storage';
import { createSerialExecutor } from '../../services/serial-executor';
import { getAccountPath } from '../account-storage';
import { requireUserId, useSession } from '../session';
import { outboxSchema, type Outbox, type QueueItem } from './outbox-schema';

const EMPTY_OUTBOX: Outbox = { queue: [], drafts: {} };

/** The signed-in account's data that the server does not have yet. */
export const useOutbox = create<Outbox>(() => EMPTY_OUTBOX);

const runSerially = createSerialExecutor();

function getOutboxKey(userId: string): string {
  return getAccountPath(userId, 'outbox.v1');
}

async function loadOutbox(userId: string): Promise<Outbox> {
  return (await loadJson(getOutboxKey(userId), outboxSchema)) ?? EMPTY_OUTBOX;
}

function listPhotoPaths({ queue, drafts }: Outbox): string[] {
  const queuedPhotoSets = queue.flatMap((item) =>
    item.kind === 'inspection' ? [item.photos] : [],
  );
  return [...queuedPhotoSets, ...Object.values(drafts)]
    .flatMap((photos) => Object.values(photos))
    .map((photo) => photo.path);
}

async function applyUpdate(userId: string, update: (outbox: Outbox) => Outbox): Promise<void> {
  if (requireUserId() !== userId) throw new Error(`The outbox of user ${userId} is closed.`);
  // A second browser tab may have changed the row. Unchanged items keep their references.
  const previousOutbox = replaceEqualDeep(useOutbox.getState(), await loadOutbox(userId));
  const nextOutbox = update(previousOutbox);
  await saveJson(getOutboxKey(userId), nextOutbox);
  if (useSession.getState().userId === userId) useOutbox.setState(nextOutbox);

  const referencedPaths = new Set(listPhotoPaths(nextOutbox));
  const unreferencedPaths = listPhotoPaths(previousOutbox).filter(
    (path) => !referencedPaths.has(path),
  );
  await Promise.all(unreferencedPaths.map((path) => documentStore.deletePath(path)));
}

export async function openOutbox(userId: string): Promise<void> {
  useOutbox.setState(await loadOutbox(userId));
}

export function closeOutbox(): void {
  useOutbox.setState(EMPTY_OUTBOX);
}

/**
 * Runs updates one at a time. The state changes only after the row is written, and photo files are
 * deleted only after no row refers to them.
 */
export function updateOutbox(update: (outbox: Outbox) => Outbox): Promise<void> {
  const userId = requireUserId();
  return runSerially(() => applyUpdate(userId, update));
}

export function getQueueItem(itemId: string): QueueItem | undefined {
  return useOutbox.getState().queue.find(({ id }) => id === itemId);
}

export function useQueue(): QueueItem[] {
  return useOutbox((outbox) => outbox.queue);
}

export function useQueueItem(itemId: string): QueueItem | undefined {
  return useOutbox((outbox) => outbox.queue.find(({ id }) => id === itemId));
}
