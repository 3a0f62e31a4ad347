import { inspectionPageSchema, type Inspection } from '@treadlight/domain/inspection';
import type { Page } from '@treadlight/domain/page';
import {
  checklistSchema,
  type Checklist,
  type ChecklistInput,
} from '@treadlight/domain/tyres/checklist';
import type { ConfirmationKind } from '@treadlight/domain/tyres/confirmation';
import {
  depthReadingSchema,
  type DepthReading,
  type DepthReadingRequest,
} from '@treadlight/domain/tyres/depth-reading';
import { vehicleTyresSchema, type VehicleTyres } from '@treadlight/domain/tyres/tyre';
import type { TyreChangeInput } from '@treadlight/domain/tyres/tyre-change';

import { apiClient } from './client';
import { deleteResource } from './delete-resource';

export async function fetchVehicleTyres(vehicleId: string): Promise<VehicleTyres> {
  return vehicleTyresSchema.parse((await apiClient.get(`/vehicles/${vehicleId}/tyres`)).data);
}

export async function fetchTyreInspectionPage(
  vehicleId: string,
  tyreId: string,
  cursor: string | null,
): Promise<Page<Inspection>> {
  const url = `/vehicles/${vehicleId}/tyres/${tyreId}/inspections`;
  return inspectionPageSchema.parse((await apiClient.get(url, { params: { cursor } })).data);
}

export async function createTyreChange(vehicleId: string, body: TyreChangeInput): Promise<void> {
  await apiClient.post(`/vehicles/${vehicleId}/tyre-changes`, body);
}

export function deleteTyreChange(vehicleId: string, changeId: string): Promise<void> {
  return deleteResource(`/vehicles/${vehicleId}/tyre-changes/${changeId}`);
}

export async function createDepthReading(
  vehicleId: string,
  body: DepthReadingRequest,
  signal?: AbortSignal,
): Promise<DepthReading> {
  const response = await apiClient.post(`/vehicles/${vehicleId}/depth-readings`, body, { signal });
  return depthReadingSchema.parse(response.data);
}

export function deleteDepthReading(vehicleId: string, readingId: string): Promise<void> {
  return deleteResource(`/vehicles/${vehicleId}/depth-readings/${readingId}`);
}

export async function createChecklist(
  vehicleId: string,
  body: ChecklistInput,
  signal?: AbortSignal,
): Promise<Checklist> {
  const response = await apiClient.post(`/vehicles/${vehicleId}/checklists`, body, { signal });
  return checklistSchema.parse(response.data);
}

export async function saveConfirmation(
  inspectionId: string,
  kind: ConfirmationKind,
): Promise<void> {
  await apiClient.put(`/inspections/${inspectionId}/confirmations/${kind}`);
}

export function deleteConfirmation(inspectionId: string, kind: ConfirmationKind): Promise<void> {
  return deleteResource(`/inspections/${inspectionId}/confirmations/${kind}`);
}
