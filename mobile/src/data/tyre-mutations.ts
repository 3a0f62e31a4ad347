import { useMutation } from '@tanstack/react-query';
import type { ChecklistAnswers } from '@treadlight/domain/tyres/checklist';
import type { ConfirmationKind } from '@treadlight/domain/tyres/confirmation';
import type { DepthReading } from '@treadlight/domain/tyres/depth-reading';
import type { TyreChangeInput } from '@treadlight/domain/tyres/tyre-change';
import { useState } from 'react';

import { isRejection } from '../api/errors';
import {
  createTyreChange,
  deleteConfirmation,
  deleteDepthReading,
  deleteTyreChange,
  saveConfirmation,
} from '../api/tyres';
import { isOnline } from '../services/connectivity';
import { createId } from '../services/create-id';
import { getQueueItem, updateOutbox } from './outbox/outbox-store';
import { discardFromOutbox } from './outbox/queue';
import { sendManualRecord, type ManualEntry } from './outbox/send-manual-record';
import { invalidateServerQueries } from './query-client';

/** Repeats one id until it succeeds, so a retry after a lost response cannot rotate the tyres twice. */
export function useRecordTyreChange(vehicleId: string) {
  const [id, setId] = useState(createId);
  return useMutation({
    mutationFn: (change: Omit<TyreChangeInput, 'id'>) =>
      createTyreChange(vehicleId, { id, ...change }),
    onSuccess() {
      setId(createId());
      return invalidateServerQueries();
    },
  });
}

export function useUndoTyreChange(vehicleId: string) {
  return useMutation({
    mutationFn: (changeId: string) => deleteTyreChange(vehicleId, changeId),
    onSuccess: invalidateServerQueries,
  });
}

export function useSaveConfirmation(kind: ConfirmationKind) {
  return useMutation({
    mutationFn: (inspectionId: string) => saveConfirmation(inspectionId, kind),
    onSuccess: invalidateServerQueries,
  });
}

export function useDeleteConfirmation(kind: ConfirmationKind) {
  return useMutation({
    mutationFn: (inspectionId: string) => deleteConfirmation(inspectionId, kind),
    onSuccess: invalidateServerQueries,
  });
}

/** Tries the server first, so that the form can show a rejection. */
async function sendOrEnqueue(entry: ManualEntry): Promise<{ isQueued: boolean }> {
  if (isOnline() && !getQueueItem(entry.vehicleId)) {
    try {
      await sendManualRecord(entry);
      return { isQueued: false };
    } catch (error) {
      if (isRejection(error)) throw error;
    }
  }
  const item = { ...entry, id: entry.record.id, queuedAt: entry.record.createdAt, rejection: null };
  await updateOutbox((outbox) => ({ ...outbox, queue: [...outbox.queue, item] }));
  return { isQueued: true };
}

export function useSaveChecklist(vehicleId: string) {
  return useMutation({
    mutationFn(answers: ChecklistAnswers) {
      const now = new Date().toISOString();
      const record = { id: createId(), answers, checkedAt: now, createdAt: now };
      return sendOrEnqueue({ kind: 'checklist', vehicleId, record });
    },
  });
}

export function useSaveDepthReading(vehicleId: string) {
  return useMutation({
    mutationFn(fields: Omit<DepthReading, 'id' | 'createdAt'>) {
      const record = { ...fields, id: createId(), createdAt: new Date().toISOString() };
      return sendOrEnqueue({ kind: 'depthReading', vehicleId, record });
    },
  });
}

export function useDeleteDepthReading(vehicleId: string) {
  return useMutation({
    mutationFn: (readingId: string) =>
      getQueueItem(readingId)
        ? discardFromOutbox(readingId)
        : deleteDepthReading(vehicleId, readingId),
    onSuccess: invalidateServerQueries,
  });
}
