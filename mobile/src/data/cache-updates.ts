import type { Account } from '@treadlight/domain/account';
import type { Inspection } from '@treadlight/domain/inspection';
import type { PositionStatus, Vehicle } from '@treadlight/domain/vehicle';

import type { InspectionPages } from './cached-inspections';
import { mergeInspections, mergeIntoVehicle, updatePositionStatus } from './merge-inspections';
import { invalidateServerQueries, queryClient } from './query-client';
import {
  ACCOUNT_KEY,
  getInspectionKey,
  getInspectionListKey,
  INSPECTION_DETAILS_KEY,
  INSPECTION_LISTS_KEY,
  VEHICLES_KEY,
} from './query-keys';

// Each response is written to every query that shows it, so that the cache stays correct if the
// connection drops before the refetch.

function updateVehicles(update: (vehicles: Vehicle[]) => Vehicle[]): void {
  queryClient.setQueryData<Vehicle[]>(VEHICLES_KEY, (vehicles) => vehicles && update(vehicles));
}

function mapPages(
  list: InspectionPages | undefined,
  update: (items: Inspection[], pageIndex: number) => Inspection[],
): InspectionPages | undefined {
  if (!list) return undefined;
  const pages = list.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
  return { ...list, pages };
}

/** Replaces the inspection in the page that holds it, or adds it to the first page. */
function upsertInPages(list: InspectionPages | undefined, inspection: Inspection) {
  const existingIndex = list?.pages.findIndex(({ items }) =>
    items.some(({ id }) => id === inspection.id),
  );
  const targetIndex = Math.max(0, existingIndex ?? 0);
  return mapPages(list, (items, pageIndex) =>
    pageIndex === targetIndex ? mergeInspections(items, [inspection]) : items,
  );
}

function evictInspections(isDeleted: (inspection: Inspection) => boolean): void {
  queryClient.setQueriesData<InspectionPages>({ queryKey: INSPECTION_LISTS_KEY }, (list) =>
    mapPages(list, (items) => items.filter((inspection) => !isDeleted(inspection))),
  );
  queryClient.setQueriesData<Inspection | null>(
    { queryKey: INSPECTION_DETAILS_KEY },
    (inspection) => (inspection && isDeleted(inspection) ? null : undefined),
  );
}

export function cacheAccount(account: Account): void {
  queryClient.setQueryData(ACCOUNT_KEY, account);
  void invalidateServerQueries();
}

export function cacheVehicle(vehicle: Vehicle): void {
  updateVehicles((vehicles) =>
    vehicles.some(({ id }) => id === vehicle.id)
      ? vehicles.map((cached) => (cached.id === vehicle.id ? vehicle : cached))
      : [...vehicles, vehicle],
  );
  void invalidateServerQueries();
}

export function evictVehicle(vehicleId: string): void {
  updateVehicles((vehicles) => vehicles.filter(({ id }) => id !== vehicleId));
  evictInspections((inspection) => inspection.vehicleId === vehicleId);
  queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash.includes(vehicleId) });
  void invalidateServerQueries();
}

export function cacheInspection(inspection: Inspection): void {
  const { id, vehicleId, position } = inspection;
  queryClient.setQueryData(getInspectionKey(id), inspection);
  updateVehicles((vehicles) => vehicles.map((vehicle) => mergeIntoVehicle(vehicle, inspection)));
  for (const filter of [{}, { vehicleId }, { vehicleId, position }]) {
    queryClient.setQueryData<InspectionPages>(getInspectionListKey(filter), (list) =>
      upsertInPages(list, inspection),
    );
  }
  void invalidateServerQueries();
}

export function evictInspection(deleted: Inspection): void {
  const omitDeleted = (inspection: Inspection | null) =>
    inspection?.id === deleted.id ? null : inspection;
  const updateStatus = (status: PositionStatus) => ({
    standingWarning: omitDeleted(status.standingWarning),
    latestInspection: omitDeleted(status.latestInspection),
    unfinishedInspection: omitDeleted(status.unfinishedInspection),
  });
  updateVehicles((vehicles) =>
    vehicles.map((vehicle) => updatePositionStatus(vehicle, deleted, updateStatus)),
  );
  evictInspections(({ id }) => id === deleted.id);
  void invalidateServerQueries();
}
