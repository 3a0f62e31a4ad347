import type { Inspection } from '../inspection';
import type { Confirmation } from './confirmation';
import { replayChanges, sortChanges, type TyreTimeline } from './fitment';
import { applyManualRecords, type ManualRecords } from './manual-records';
import {
  findIdentityQuestion,
  MARKING_WINDOW_SIZE,
  mergeMarkings,
  type InspectionMarkings,
} from './marking-comparison';
import type { Tyre, VehicleTyres } from './tyre';
import type { TyreChange } from './tyre-change';
import { computeTyreStatus, findWarningConfirmation, groupInspectionsByTyre } from './tyre-status';

/** Everything that is stored about one vehicle's tyres, apart from inspections. */
export interface TyreRecords extends ManualRecords {
  changes: readonly TyreChange[];
  confirmations: readonly Confirmation[];
}

export const EMPTY_TYRE_RECORDS: TyreRecords = {
  changes: [],
  confirmations: [],
  depthReadings: [],
  checklists: [],
};

/**
 * For each tyre, `inspections` must hold at least its newest, newest `done` and newest
 * `seek_professional`, and `doneInspections` at least its newest `MARKING_WINDOW_SIZE`.
 */
export function buildVehicleTyres(
  vehicleId: string,
  records: TyreRecords,
  inspections: readonly Inspection[],
  doneInspections: readonly InspectionMarkings[] = inspections.filter(isDone),
): VehicleTyres {
  const { confirmations } = records;
  const { timelines } = replayChanges(vehicleId, records.changes);
  const inspectionsByTyreId = groupInspectionsByTyre(timelines, inspections);
  const doneInspectionsByTyreId = groupInspectionsByTyre(timelines, doneInspections);

  function buildTyre(timeline: TyreTimeline): Tyre {
    const tyreInspections = inspectionsByTyreId.get(timeline.id) ?? [];
    const markingWindow =
      doneInspectionsByTyreId.get(timeline.id)?.slice(0, MARKING_WINDOW_SIZE) ?? [];
    return {
      ...timeline,
      ...computeTyreStatus(tyreInspections, confirmations),
      markings: mergeMarkings(markingWindow),
      identityQuestion: findIdentityQuestion(markingWindow, confirmations),
      warningConfirmation: findWarningConfirmation(tyreInspections, confirmations),
      depthReadings: [],
      checklist: {},
    };
  }

  const tyres = timelines.map(buildTyre);
  const changes = sortChanges(records.changes);
  return applyManualRecords({ vehicleId, tyres, changes, spare: null }, records);
}

function isDone({ status }: Inspection): boolean {
  return status === 'done';
}
