import { useMutation } from '@tanstack/react-query';

import { useIsOnline } from '../services/connectivity';
import type { Rejection } from './outbox/outbox-schema';
import { useQueue } from './outbox/outbox-store';
import { discardFromOutbox, moveQueuedInspection, setRejection } from './outbox/queue';
import { getEffectiveRejection } from './outbox/queued-resources';
import { useUploaderState } from './outbox/uploader';

export type UploadState =
  | { phase: 'offline' }
  | { phase: 'waiting' }
  | { phase: 'retrying' }
  | { phase: 'sending'; progress: number }
  | { phase: 'rejected'; rejection: Rejection };

/** Returns null unless the vehicle or inspection `itemId` is in the upload queue. */
export function useUploadState(itemId: string): UploadState | null {
  const queue = useQueue();
  const isOnline = useIsOnline();
  const hasFailed = useUploaderState((state) => state.failureCount > 0);
  const progress = useUploaderState((state) =>
    state.activeRequest?.itemId === itemId ? state.progress : null,
  );

  const item = queue.find(({ id }) => id === itemId);
  if (!item) return null;
  const rejection = getEffectiveRejection(item, queue);
  if (rejection) return { phase: 'rejected', rejection };
  if (!isOnline) return { phase: 'offline' };
  if (progress !== null) return { phase: 'sending', progress };
  return { phase: hasFailed ? 'retrying' : 'waiting' };
}

export function useQueuedCount(): number {
  return useQueue().length;
}

export function useRetryUpload() {
  return useMutation({ mutationFn: (itemId: string) => setRejection(itemId, null) });
}

/** Discarding a vehicle also discards its queued inspections. */
export function useDiscardUpload() {
  return useMutation({ mutationFn: discardFromOutbox });
}

export function useMoveUpload() {
  return useMutation({
    mutationFn: ({ inspectionId, vehicleId }: { inspectionId: string; vehicleId: string }) =>
      moveQueuedInspection(inspectionId, vehicleId),
  });
}
