import {
  inspectionPageSchema,
  inspectionSchema,
  type Inspection,
  type InspectionPatch,
  type InspectionQuery,
} from '@treadlight/domain/inspection';
import type { Page } from '@treadlight/domain/page';
import type { AxiosRequestConfig } from 'axios';

import { apiClient } from './client';
import { deleteResource } from './delete-resource';
import { isMissingResourceError } from './errors';

// Three photos total about 1.5 MB, which takes four minutes at 50 kbit/s.
const UPLOAD_TIMEOUT_MS = 300_000;

export type UploadOptions = Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'>;

export async function fetchInspectionPage(params: InspectionQuery): Promise<Page<Inspection>> {
  return inspectionPageSchema.parse((await apiClient.get('/inspections', { params })).data);
}

/** Returns null when the inspection does not exist. */
export async function fetchInspection(inspectionId: string): Promise<Inspection | null> {
  try {
    return inspectionSchema.parse((await apiClient.get(`/inspections/${inspectionId}`)).data);
  } catch (error) {
    if (isMissingResourceError(error)) return null;
    throw error;
  }
}

async function uploadForm(url: string, form: FormData, options: UploadOptions) {
  const response = await apiClient.post(url, form, { ...options, timeout: UPLOAD_TIMEOUT_MS });
  return inspectionSchema.parse(response.data);
}

export function createInspection(form: FormData, options: UploadOptions): Promise<Inspection> {
  return uploadForm('/inspections', form, options);
}

export function replaceInspectionPhotos(
  inspectionId: string,
  form: FormData,
  options: UploadOptions,
): Promise<Inspection> {
  return uploadForm(`/inspections/${inspectionId}/retry`, form, options);
}

export async function retryInspection(inspectionId: string): Promise<Inspection> {
  return inspectionSchema.parse((await apiClient.post(`/inspections/${inspectionId}/retry`)).data);
}

export async function updateInspection(
  inspectionId: string,
  patch: InspectionPatch,
): Promise<Inspection> {
  const response = await apiClient.patch(`/inspections/${inspectionId}`, patch);
  return inspectionSchema.parse(response.data);
}

export function deleteInspection(inspectionId: string): Promise<void> {
  return deleteResource(`/inspections/${inspectionId}`);
}
