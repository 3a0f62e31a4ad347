import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
  POLL_INTERVAL_MS,
  type Inspection,
  type InspectionPatch,
} from '@treadlight/domain/inspection';
import { useEffect, useRef } from 'react';

import {
  deleteInspection,
  fetchInspection,
  fetchInspectionPage,
  retryInspection,
  updateInspection,
} from '../api/inspections';
import { cacheInspection, evictInspection } from './cache-updates';
import { findCachedInspection, listCachedInspections } from './cached-inspections';
import { mergeInspections } from './merge-inspections';
import { useQueue, useQueueItem } from './outbox/outbox-store';
import { discardFromOutbox } from './outbox/queue';
import { convertToInspection, listQueuedInspections } from './outbox/queued-resources';
import { deleteDownloadedPhotos } from './photo-source';
import { getInspectionKey, getInspectionListKey, type InspectionFilter } from './query-keys';
import { replaceQueryData, type QueryState } from './query-state';

export interface InspectionListState extends QueryState<Inspection[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

function isAnalysing(inspection: Inspection | null | undefined): boolean {
  return inspection?.status === 'analysing';
}

function matchesFilter(inspection: Inspection, { vehicleId, position }: InspectionFilter): boolean {
  return (
    (vehicleId === undefined || vehicleId === inspection.vehicleId) &&
    (position === undefined || position === inspection.position)
  );
}

/** Newest first; includes queued inspections. */
export function useInspections(filter: InspectionFilter = {}): InspectionListState {
  const queue = useQueue();
  const isVehicleQueued = queue.some(({ id }) => id === filter.vehicleId);
  const query = useInfiniteQuery({
    queryKey: getInspectionListKey(filter),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      fetchInspectionPage({ ...filter, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: !isVehicleQueued,
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.items.some(isAnalysing)) ? POLL_INTERVAL_MS : false,
  });

  // A list that was never loaded can still show, offline, what the other queries have cached.
  const fallbackInspections = query.isError ? listCachedInspections() : [];
  const inspections = mergeInspections(
    query.data?.pages.flatMap((page) => page.items) ?? fallbackInspections,
    listQueuedInspections(queue),
  ).filter((inspection) => matchesFilter(inspection, filter));
  const hasData = query.data !== undefined || isVehicleQueued || inspections.length > 0;
  return {
    ...replaceQueryData(query, hasData ? inspections : undefined),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage }),
  };
}

/** Polls while the status is `analysing`. `data` is null when the inspection does not exist. */
export function useInspection(inspectionId: string): QueryState<Inspection | null> {
  const item = useQueueItem(inspectionId);
  const query = useQuery({
    queryKey: getInspectionKey(inspectionId),
    queryFn: () => fetchInspection(inspectionId),
    enabled: item === undefined,
    initialData: () => findCachedInspection(inspectionId),
    staleTime: 0,
    refetchInterval: ({ state }) => (isAnalysing(state.data) ? POLL_INTERVAL_MS : false),
  });

  // When polling fails, a list may already hold the result.
  const isPollFailing = query.isError && isAnalysing(query.data);
  const inspection = (isPollFailing ? findCachedInspection(inspectionId) : undefined) ?? query.data;

  // A finished analysis also changes the vehicle, the histories and the allowance.
  const wasAnalysingRef = useRef(false);
  useEffect(() => {
    if (inspection && wasAnalysingRef.current && !isAnalysing(inspection))
      cacheInspection(inspection);
    wasAnalysingRef.current = isAnalysing(inspection);
  }, [inspection]);

  return replaceQueryData(
    query,
    item?.kind === 'inspection' ? convertToInspection(item) : inspection,
  );
}

export function useUpdateInspection(inspectionId: string) {
  return useMutation({
    mutationFn: (patch: InspectionPatch) => updateInspection(inspectionId, patch),
    onSuccess: cacheInspection,
  });
}

/** Analyses the stored photos again. */
export function useRetryInspection(inspectionId: string) {
  return useMutation({
    mutationFn: () => retryInspection(inspectionId),
    onSuccess: cacheInspection,
  });
}

export function useDeleteInspection() {
  return useMutation({
    async mutationFn(inspection: Inspection) {
      await deleteInspection(inspection.id);
      await deleteDownloadedPhotos(inspection.vehicleId, inspection.id);
      await discardFromOutbox(inspection.id);
      evictInspection(inspection);
    },
  });
}
