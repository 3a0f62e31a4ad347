import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { DisplayableError, getErrorMessage, getProblem, isRejection } from '../../api/errors';
import { isOnline } from '../../services/connectivity';
import { invalidateServerQueries } from '../query-client';
import type { QueueItem, Rejection } from './outbox-schema';
import { getQueueItem, useOutbox } from './outbox-store';
import { dequeueItem, setRejection } from './queue';
import { listSendableItems } from './queued-resources';
import { sendItem } from './send-item';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;

interface UploaderState {
  activeRequest: { itemId: string; controller: AbortController } | null;
  /** The sent fraction of `activeRequest`, from 0 to 1. */
  progress: number;
  /** The number of consecutive retryable failures. */
  failureCount: number;
}

export const useUploaderState = create<UploaderState>(() => ({
  activeRequest: null,
  progress: 0,
  failureCount: 0,
}));

let backoffTimer: ReturnType<typeof setTimeout> | undefined;

/** The jitter keeps clients from retrying in step after an outage. */
function computeBackoffMs(failureCount: number): number {
  const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return backoffMs * (0.75 + Math.random() / 4);
}

/** Vehicles go first, because an inspection can be moved to a vehicle that was queued after it. */
function findNextItem(): QueueItem | undefined {
  const items = listSendableItems(useOutbox.getState().queue);
  return items.find(({ kind }) => kind === 'vehicle') ?? items[0];
}

/** Returns null for a retryable error. */
function convertToRejection(error: unknown): Rejection | null {
  if (!isRejection(error) && !(error instanceof DisplayableError)) return null;
  const problem = getProblem(error);
  return {
    code: problem?.code ?? 'unknown',
    detail: getErrorMessage(error),
    resetsOn: problem?.resetsOn,
  };
}

/** Dequeues `item` or records its rejection. Rejects with a retryable error. */
async function processItem(item: QueueItem, signal: AbortSignal): Promise<void> {
  try {
    await sendItem(item, signal, (progress) => useUploaderState.setState({ progress }));
    await dequeueItem(item);
  } catch (error) {
    const rejection = convertToRejection(error);
    if (!rejection) throw error;
    await setRejection(item.id, rejection);
    void invalidateServerQueries();
  }
}

function scheduleRetry(): void {
  const failureCount = useUploaderState.getState().failureCount + 1;
  useUploaderState.setState({ failureCount });
  backoffTimer = setTimeout(resumeUploads, computeBackoffMs(failureCount));
}

async function processQueue(): Promise<void> {
  const item = findNextItem();
  const isBusy = useUploaderState.getState().activeRequest !== null || backoffTimer !== undefined;
  if (!item || isBusy || !isOnline()) return;

  const controller = new AbortController();
  useUploaderState.setState({ activeRequest: { itemId: item.id, controller }, progress: 0 });
  try {
    await processItem(item, controller.signal);
    useUploaderState.setState({ failureCount: 0 });
  } catch {
    if (!controller.signal.aborted) scheduleRetry();
  }
  useUploaderState.setState({ activeRequest: null });
  await processQueue();
}

function cancelBackoff(): void {
  clearTimeout(backoffTimer);
  backoffTimer = undefined;
}

/** Sends the next item without waiting for the rest of the backoff. */
function resumeUploads(): void {
  cancelBackoff();
  void processQueue();
}

/** Aborts a request whose item was discarded or whose connection is lost, then resumes. */
function handleStateChange(): void {
  const { activeRequest } = useUploaderState.getState();
  if (activeRequest && (!isOnline() || !getQueueItem(activeRequest.itemId))) {
    activeRequest.controller.abort();
  }
  resumeUploads();
}

/** Sends the open outbox's queue, one item at a time, until the returned function is called. */
export function startUploader(): () => void {
  const unsubscribeFunctions = [
    useOutbox.subscribe((outbox, previousOutbox) => {
      if (outbox.queue !== previousOutbox.queue) handleStateChange();
    }),
    onlineManager.subscribe(handleStateChange),
    focusManager.subscribe(handleStateChange),
  ];
  resumeUploads();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    cancelBackoff();
    useUploaderState.getState().activeRequest?.controller.abort();
    useUploaderState.setState({ failureCount: 0 });
  };
}
