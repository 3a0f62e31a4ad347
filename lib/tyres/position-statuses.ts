import type { Position } from '@treadlight/domain/position';
import { replayChanges, type TyreTimeline } from '@treadlight/domain/tyres/fitment';
import { findFittedTyre } from '@treadlight/domain/tyres/tyre';
import { computeTyreStatus, groupInspectionsByTyre } from '@treadlight/domain/tyres/tyre-status';
import type { PositionStatus, Vehicle } from '@treadlight/domain/vehicle';

import type { Transaction } from '../db/database';
import { findStatusInspections, type VehicleTimeline } from './recent-inspections';
import { loadConfirmations, selectChangeRows, serialiseChange } from './record-queries';

/** Adds to each of `vehicles` the status of the tyre that is fitted at each position now. */
export async function addPositionStatuses<Item extends { id: string }>(
  transaction: Transaction,
  vehicles: readonly Item[],
): Promise<(Item & Pick<Vehicle, 'positions'>)[]> {
  const vehicleIds = vehicles.map(({ id }) => id);
  const timelines = await loadFittedTimelines(transaction, vehicleIds);
  const inspections = await findStatusInspections(transaction, timelines);
  const confirmations = await loadConfirmations(transaction, vehicleIds);

  function buildPositions(vehicleId: string): Vehicle['positions'] {
    const vehicleInspections = inspections.filter(
      (inspection) => inspection.vehicleId === vehicleId,
    );
    const vehicleTimelines = timelines.filter((timeline) => timeline.vehicleId === vehicleId);
    const inspectionsByTyreId = groupInspectionsByTyre(vehicleTimelines, vehicleInspections);
    const tyres = vehicleTimelines.map((timeline) => ({
      ...timeline,
      ...computeTyreStatus(inspectionsByTyreId.get(timeline.id) ?? [], confirmations),
    }));
    return selectPositionStatuses(tyres);
  }
  return vehicles.map((vehicle) => ({ ...vehicle, positions: buildPositions(vehicle.id) }));
}

/** `tyres` are one vehicle's and must include the four that are fitted. */
export function selectPositionStatuses(
  tyres: readonly (TyreTimeline & PositionStatus)[],
): Vehicle['positions'] {
  function selectStatus(position: Position): PositionStatus {
    const tyre = findFittedTyre(tyres, position);
    if (!tyre) throw new Error(`tyres has no fitted tyre for position ${position}`);
    const { latestInspection, unfinishedInspection, standingWarning } = tyre;
    return { latestInspection, unfinishedInspection, standingWarning };
  }
  return {
    FL: selectStatus('FL'),
    FR: selectStatus('FR'),
    RL: selectStatus('RL'),
    RR: selectStatus('RR'),
  };
}

async function loadFittedTimelines(
  transaction: Transaction,
  vehicleIds: string[],
): Promise<VehicleTimeline[]> {
  const changeRows = await selectChangeRows(transaction, vehicleIds);
  return vehicleIds.flatMap((vehicleId) => {
    const changes = changeRows.filter((row) => row.vehicleId === vehicleId).map(serialiseChange);
    const { timelines } = replayChanges(vehicleId, changes);
    return timelines
      .filter(({ position }) => position !== null)
      .map((timeline) => ({ ...timeline, vehicleId }));
  });
}
