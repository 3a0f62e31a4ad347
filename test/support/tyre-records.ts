import { randomUUID } from 'node:crypto';

import {
  EMPTY_MARKING_VALUES,
  FINDING_AREAS,
  type FindingArea,
  type MarkingValues,
  type Severity,
} from '@treadlight/domain/analysis';
import type { Inspection } from '@treadlight/domain/inspection';
import type { Position } from '@treadlight/domain/position';
import { computeOverallRating } from '@treadlight/domain/rating';
import {
  buildVehicleTyres,
  EMPTY_TYRE_RECORDS,
  type TyreRecords,
} from '@treadlight/domain/tyres/build-vehicle-tyres';
import type { Checklist, ChecklistAnswers } from '@treadlight/domain/tyres/checklist';
import type { Confirmation, ConfirmationKind } from '@treadlight/domain/tyres/confirmation';
import { depthReadingInputSchema, type DepthReading } from '@treadlight/domain/tyres/depth-reading';
import { FRONT_TO_REAR_MOVES } from '@treadlight/domain/tyres/rotation-patterns';
import { findFittedTyre, type VehicleTyres } from '@treadlight/domain/tyres/tyre';
import type { TyreChange, TyreOperation } from '@treadlight/domain/tyres/tyre-change';

export const VEHICLE_ID = '7d1b1c0e-52f3-4b0a-9d53-0c6f5a1e2b3c';

export interface InspectionOptions {
  severities?: Partial<Record<FindingArea, Severity>>;
  markings?: Partial<MarkingValues>;
}

export type VehicleHistory = Partial<TyreRecords> & { inspections?: Inspection[] };

function toTimestamp(date: string): string {
  return new Date(date).toISOString();
}

export function createInspection(
  position: Position,
  date: string,
  options: InspectionOptions = {},
): Inspection {
  const capturedAt = toTimestamp(date);
  const values = { ...EMPTY_MARKING_VALUES, ...options.markings };
  const findings = FINDING_AREAS.map((area) => ({
    id: randomUUID(),
    area,
    severity: options.severities?.[area] ?? 'none',
    summary: `Summary of the ${area} finding.`,
    confidence: 0.9,
    region: null,
  }));
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    position,
    status: 'done',
    overall: computeOverallRating({ findings, markings: values }, new Date(date)),
    capturedAt,
    createdAt: capturedAt,
    completedAt: capturedAt,
    errorCode: null,
    notes: null,
    countedAgainstAllowance: true,
    findings,
    markings: {
      ...values,
      ageYears: null,
      detected: { ...values, regions: {} },
      typed: EMPTY_MARKING_VALUES,
    },
    photos: [],
    qualityNotes: [],
  };
}

export function createUnfinishedInspection(
  position: Position,
  date: string,
  status: Exclude<Inspection['status'], 'done'>,
): Inspection {
  const inspection = createInspection(position, date);
  return { ...inspection, status, overall: null, findings: [], markings: null };
}

export function createChange(operation: TyreOperation, date: string): TyreChange {
  const changedAt = toTimestamp(date);
  return { id: randomUUID(), operation, changedAt, createdAt: changedAt };
}

export function createAxleSwap(date: string): TyreChange {
  return createChange({ kind: 'rotation', moves: FRONT_TO_REAR_MOVES }, date);
}

export function createReplacement(
  positions: readonly Position[],
  date: string,
  setName: string | null = null,
): TyreChange {
  return createChange({ kind: 'replacement', positions: [...positions], setName }, date);
}

export function createDepthReading(position: Position, depth: string, date: string): DepthReading {
  const measuredAt = toTimestamp(date);
  const input = depthReadingInputSchema.parse({ position, depth });
  return { ...input, id: randomUUID(), measuredAt, createdAt: measuredAt };
}

export function createChecklist(answers: Partial<ChecklistAnswers>, date: string): Checklist {
  const checkedAt = toTimestamp(date);
  return {
    id: randomUUID(),
    answers: { positions: {}, spare: null, ...answers },
    checkedAt,
    createdAt: checkedAt,
  };
}

export function createConfirmation(inspection: Inspection, kind: ConfirmationKind): Confirmation {
  return { inspectionId: inspection.id, kind, createdAt: inspection.createdAt };
}

export function buildTyres({ inspections = [], ...records }: VehicleHistory): VehicleTyres {
  return buildVehicleTyres(VEHICLE_ID, { ...EMPTY_TYRE_RECORDS, ...records }, inspections);
}

export function getTyre({ tyres }: VehicleTyres, position: Position) {
  const tyre = findFittedTyre(tyres, position);
  if (!tyre) throw new Error(`No tyre is fitted at position ${position}`);
  return tyre;
}
