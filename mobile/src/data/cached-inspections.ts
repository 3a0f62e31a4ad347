import type { InfiniteData } from '@tanstack/react-query';
import type { Inspection } from '@treadlight/domain/inspection';
import type { Page } from '@treadlight/domain/page';
import type { Vehicle } from '@treadlight/domain/vehicle';

import { queryClient } from './query-client';
import { INSPECTION_LISTS_KEY, VEHICLES_KEY } from './query-keys';

export type InspectionPages = InfiniteData<Page<Inspection>>;

/** Returns the inspections in the cached vehicle list and history lists; an id can repeat. */
export function listCachedInspections(): Inspection[] {
  const positionInspections = (queryClient.getQueryData<Vehicle[]>(VEHICLES_KEY) ?? [])
    .flatMap((vehicle) => Object.values(vehicle.positions))
    .flatMap((status) => Object.values(status))
    .filter((inspection) => inspection !== null);
  const historyInspections = queryClient
    .getQueriesData<InspectionPages>({ queryKey: INSPECTION_LISTS_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items);
  return [...positionInspections, ...historyInspections];
}

/** Prefers a finished copy, because the lists are fetched at different times. */
export function findCachedInspection(inspectionId: string): Inspection | undefined {
  const copies = listCachedInspections().filter(({ id }) => id === inspectionId);
  return copies.find(({ completedAt }) => completedAt !== null) ?? copies[0];
}
