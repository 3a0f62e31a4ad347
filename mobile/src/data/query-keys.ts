import type { InspectionQuery } from '@treadlight/domain/inspection';

export type InspectionFilter = Omit<InspectionQuery, 'cursor'>;

export const ACCOUNT_KEY = ['account'];
export const VEHICLES_KEY = ['vehicles'];
export const INSPECTION_LISTS_KEY = ['inspections'];
export const INSPECTION_DETAILS_KEY = ['inspection'];

/** Queries under this prefix hold no server data, so they are neither persisted nor invalidated. */
export const DEVICE_KEY_PREFIX = 'device';

export function getInspectionListKey({ vehicleId, position }: InspectionFilter) {
  return [...INSPECTION_LISTS_KEY, { vehicleId, position }];
}

export function getInspectionKey(inspectionId: string) {
  return [...INSPECTION_DETAILS_KEY, inspectionId];
}

export function getVehicleTyresKey(vehicleId: string) {
  return ['tyres', vehicleId];
}

export function getTyreInspectionListKey(vehicleId: string, tyreId: string) {
  return [...INSPECTION_LISTS_KEY, { vehicleId, tyreId }];
}
