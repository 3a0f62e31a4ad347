import { FINDING_AREAS, PHOTO_STEPS, type MarkingValues } from '@treadlight/domain/analysis';
import type { Inspection, Photo, TyreMarkings } from '@treadlight/domain/inspection';
import { computeOverallRating } from '@treadlight/domain/rating';
import { computeAgeYears } from '@treadlight/domain/tyre-age';

import type { InspectionWithChildRows } from './inspection-rows';

type MarkingRow = InspectionWithChildRows['markingRows'][number];

/** Computes age and rating at `now`, because a tyre can pass the age limit after its inspection. */
export function serialiseInspection(row: InspectionWithChildRows, now: Date): Inspection {
  const findings = row.findingRows.toSorted(
    (left, right) => FINDING_AREAS.indexOf(left.area) - FINDING_AREAS.indexOf(right.area),
  );
  const [markingRow] = row.markingRows;
  const markings = markingRow ? serialiseMarkings(markingRow, now) : null;
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    position: row.position,
    status: row.status,
    overall: row.status === 'done' ? computeOverallRating({ findings, markings }, now) : null,
    capturedAt: row.capturedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
    errorCode: row.errorCode,
    notes: row.notes,
    countedAgainstAllowance: row.countedAgainstAllowance,
    findings,
    markings,
    photos: serialisePhotos(row.photoRows),
    qualityNotes: row.qualityNotes,
  };
}

function serialisePhotos(rows: InspectionWithChildRows['photoRows']): Photo[] {
  return rows
    .toSorted((left, right) => PHOTO_STEPS.indexOf(left.step) - PHOTO_STEPS.indexOf(right.step))
    .map(({ id, step, width, height }) => ({
      id,
      step,
      url: `/photos/${id}`,
      thumbnailUrl: `/photos/${id}/thumbnail`,
      width,
      height,
    }));
}

/** A typed value overrides the detected one. */
export function resolveMarkingValues(row: Omit<MarkingRow, 'regions'>): MarkingValues {
  return {
    brand: row.typedBrand ?? row.brand,
    sizeCode: row.typedSizeCode ?? row.sizeCode,
    loadSpeed: row.typedLoadSpeed ?? row.loadSpeed,
    dotWeekYear: row.typedDotWeekYear ?? row.dotWeekYear,
  };
}

function serialiseMarkings(row: MarkingRow, now: Date): TyreMarkings {
  const values = resolveMarkingValues(row);
  return {
    ...values,
    ageYears: computeAgeYears(values.dotWeekYear, now),
    detected: {
      brand: row.brand,
      sizeCode: row.sizeCode,
      loadSpeed: row.loadSpeed,
      dotWeekYear: row.dotWeekYear,
      regions: row.regions,
    },
    typed: {
      brand: row.typedBrand,
      sizeCode: row.typedSizeCode,
      loadSpeed: row.typedLoadSpeed,
      dotWeekYear: row.typedDotWeekYear,
    },
  };
}
