import type { Inspection } from '../inspection';
import type { Confirmation } from './confirmation';
import { replayChanges, sortChanges, type TyreTimeline } from './fitment';
import { applyManualRecords, type ManualRecords } from './manual-records';
import { findIdentityQuestion, MARKING_WINDOW_SIZE, mergeMarkings } from './marking-comparison';
import type { Tyre, VehicleTyres } from './tyre';
import type { TyreChange } from './tyre-change';
import { computeTyreStatus, findWarningConfirmation, selectTyreInspections } from './tyre-status';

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
 * `inspections` may be all of the vehicle's, but for each tyre only these affect the result: the
 * newest, the newest `seek_professional` and the newest `MARKING_WINDOW_SIZE` in status `done`.
 */
export function buildVehicleTyres(
  vehicleId: string,
  records: TyreRecords,
  inspections: readonly Inspection[],
): VehicleTyres {
  const { timelines } = replayChanges(vehicleId, records.changes);
  const tyres = timelines.map((timeline) =>
    buildTyre(timeline, selectTyreInspections(timeline, inspections), records.confirmations),
  );
  const changes = sortChanges(records.changes);
  return applyManualRecords({ vehicleId, tyres, changes, spare: null }, records);
}

function buildTyre(
  timeline: TyreTimeline,
  tyreInspections: readonly Inspection[],
  confirmations: readonly Confirmation[],
): Tyre {
  const recentInspections = tyreInspections
    .filter(({ status }) => status === 'done')
    .slice(0, MARKING_WINDOW_SIZE);
  return {
    ...timeline,
    ...computeTyreStatus(tyreInspections, confirmations),
    markings: mergeMarkings(recentInspections),
    identityQuestion: findIdentityQuestion(recentInspections, confirmations),
    warningConfirmation: findWarningConfirmation(tyreInspections, confirmations),
    depthReadings: [],
    checklist: {},
  };
}
