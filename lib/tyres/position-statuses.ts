import type { Position } from '@treadlight/domain/position';
import { replayChanges } from '@treadlight/domain/tyres/fitment';
import { computeTyreStatus, selectTyreInspections } from '@treadlight/domain/tyres/tyre-status';
import type { PositionStatus, Vehicle } from '@treadlight/domain/vehicle';

import type { Transaction } from '../db/database';
import { findStatusInspections, type VehicleTimeline } from './recent-inspections';
import { loadConfirmations, selectChangeRows, serialiseChange } from './record-queries';

/** Maps each vehicle id to the status of the tyre that is fitted at each position now. */
export async function loadPositionStatuses(
  transaction: Transaction,
  vehicleIds: string[],
): Promise<Map<string, Vehicle['positions']>> {
  const timelines = await loadFittedTimelines(transaction, vehicleIds);
  const inspections = await findStatusInspections(transaction, timelines);
  const confirmations = await loadConfirmations(transaction, vehicleIds);

  function buildPositions(vehicleId: string): Vehicle['positions'] {
    const vehicleInspections = inspections.filter(
      (inspection) => inspection.vehicleId === vehicleId,
    );
    const buildStatus = (position: Position): PositionStatus => {
      const tyreInspections = timelines
        .filter((timeline) => timeline.vehicleId === vehicleId && timeline.position === position)
        .flatMap((timeline) => selectTyreInspections(timeline, vehicleInspections));
      return computeTyreStatus(tyreInspections, confirmations);
    };
    return {
      FL: buildStatus('FL'),
      FR: buildStatus('FR'),
      RL: buildStatus('RL'),
      RR: buildStatus('RR'),
    };
  }
  return new Map(vehicleIds.map((vehicleId) => [vehicleId, buildPositions(vehicleId)]));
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
