import {
  vehiclePageSchema,
  vehicleSchema,
  type Vehicle,
  type VehicleCreation,
  type VehiclePatch,
} from '@treadlight/domain/vehicle';

import { apiClient } from './client';
import { deleteResource } from './delete-resource';

export async function fetchVehicles(): Promise<Vehicle[]> {
  return vehiclePageSchema.parse((await apiClient.get('/vehicles')).data).items;
}

export async function createVehicle(body: VehicleCreation, signal?: AbortSignal): Promise<Vehicle> {
  return vehicleSchema.parse((await apiClient.post('/vehicles', body, { signal })).data);
}

export async function updateVehicle(vehicleId: string, patch: VehiclePatch): Promise<Vehicle> {
  return vehicleSchema.parse((await apiClient.patch(`/vehicles/${vehicleId}`, patch)).data);
}

export function deleteVehicle(vehicleId: string): Promise<void> {
  return deleteResource(`/vehicles/${vehicleId}`);
}
