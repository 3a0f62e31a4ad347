import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '@treadlight/domain/inspection';
import {
  buildVehicleTyres,
  EMPTY_TYRE_RECORDS,
} from '@treadlight/domain/tyres/build-vehicle-tyres';
import { applyManualRecords } from '@treadlight/domain/tyres/manual-records';
import type { Tyre, VehicleTyres } from '@treadlight/domain/tyres/tyre';
import { selectTyreInspections } from '@treadlight/domain/tyres/tyre-status';

import { fetchTyreInspectionPage, fetchVehicleTyres } from '../api/tyres';
import { useInspections, type InspectionListState } from './inspections';
import { mergeInspections } from './merge-inspections';
import { useQueue, useQueueItem } from './outbox/outbox-store';
import { getTyreInspectionListKey, getVehicleTyresKey } from './query-keys';
import { replaceQueryData, type QueryState } from './query-state';

function hasAnalysingInspection({ unfinishedInspection }: Tyre): boolean {
  return unfinishedInspection?.status === 'analysing';
}

/** Returns the checklists and depth readings of `vehicleId` that the server does not have yet. */
export function useQueuedManualRecords(vehicleId: string) {
  return useQueue()
    .filter((item) => item.kind === 'checklist' || item.kind === 'depthReading')
    .filter((item) => item.vehicleId === vehicleId);
}

/** Includes queued checklists and depth readings. */
export function useVehicleTyres(vehicleId: string): QueryState<VehicleTyres> {
  const isVehicleQueued = useQueueItem(vehicleId) !== undefined;
  const queuedItems = useQueuedManualRecords(vehicleId);
  const query = useQuery({
    queryKey: getVehicleTyresKey(vehicleId),
    queryFn: () => fetchVehicleTyres(vehicleId),
    enabled: !isVehicleQueued,
    initialData: () =>
      isVehicleQueued ? buildVehicleTyres(vehicleId, EMPTY_TYRE_RECORDS, []) : undefined,
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data?.tyres.some(hasAnalysingInspection) ? POLL_INTERVAL_MS : false,
  });

  const queuedRecords = {
    checklists: queuedItems.flatMap((item) => (item.kind === 'checklist' ? [item.record] : [])),
    depthReadings: queuedItems.flatMap((item) =>
      item.kind === 'depthReading' ? [item.record] : [],
    ),
  };
  return replaceQueryData(query, query.data && applyManualRecords(query.data, queuedRecords));
}

/** Lists the inspections of `tyre` at every position, newest first. */
export function useTyreInspections(vehicleId: string, tyre: Tyre): InspectionListState {
  const isVehicleQueued = useQueueItem(vehicleId) !== undefined;
  const query = useInfiniteQuery({
    queryKey: getTyreInspectionListKey(vehicleId, tyre.id),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      fetchTyreInspectionPage(vehicleId, tyre.id, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: !isVehicleQueued,
  });
  // The vehicle's list adds queued inspections, and serves offline if this list was never fetched.
  const vehicleInspections = useInspections({ vehicleId }).data;
  const statusInspections = [tyre.latestInspection, tyre.standingWarning].filter(
    (inspection) => inspection !== null,
  );

  const pagedInspections = query.data?.pages.flatMap((page) => page.items) ?? [];
  const inspections = selectTyreInspections(
    tyre,
    mergeInspections([...pagedInspections, ...statusInspections], vehicleInspections ?? []),
  );
  return {
    ...replaceQueryData(query, inspections),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage }),
  };
}
