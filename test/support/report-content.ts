import { randomUUID } from 'node:crypto';

import { PHOTO_STEPS } from '@treadlight/domain/analysis';
import type { Inspection } from '@treadlight/domain/inspection';
import { POSITIONS } from '@treadlight/domain/position';
import { vehicleSchema } from '@treadlight/domain/vehicle';

import type { ReportContent } from '@/lib/reports/report-content';

import { MINIMAL_JPEG } from './test-photos';
import {
  buildTyres,
  createInspection,
  getTyre,
  VEHICLE_ID,
  type VehicleHistory,
} from './tyre-records';

export const REPORT_TIME = new Date('2027-01-07T12:00:00Z');

export function createInspectionWithPhotos(
  ...parameters: Parameters<typeof createInspection>
): Inspection {
  const photos = PHOTO_STEPS.map((step) => {
    return { id: randomUUID(), step, url: '', thumbnailUrl: '', width: 800, height: 800 };
  });
  return { ...createInspection(...parameters), photos };
}

/** Builds the content of a vehicle report from the vehicle's `history`. */
export function buildReportContent(history: VehicleHistory, vehicleFields = {}): ReportContent {
  const vehicleTyres = buildTyres(history);
  const vehicle = vehicleSchema.parse({
    id: VEHICLE_ID,
    nickname: 'Family car',
    make: null,
    model: null,
    year: null,
    registration: null,
    createdAt: REPORT_TIME.toISOString(),
    updatedAt: REPORT_TIME.toISOString(),
    isReadOnly: false,
    positions: Object.fromEntries(
      POSITIONS.map((position) => [position, getTyre(vehicleTyres, position)]),
    ),
    ...vehicleFields,
  });
  const photos = history.inspections?.flatMap((inspection) => inspection.photos) ?? [];
  return {
    vehicle,
    vehicleTyres,
    plan: 'premium',
    inspection: null,
    jpegsByPhotoId: new Map(photos.map(({ id }) => [id, MINIMAL_JPEG])),
    now: REPORT_TIME,
    timeZone: 'UTC',
  };
}
