import type { Inspection } from '@treadlight/domain/inspection';
import { POSITIONS, type Position } from '@treadlight/domain/position';
import type { PositionStatus, Vehicle } from '@treadlight/domain/vehicle';

/** Returns both lists as one, newest first. An entry of `overrides` replaces one with the same id. */
export function mergeInspections(inspections: Inspection[], overrides: Inspection[]): Inspection[] {
  const inspectionsById = new Map(
    [...inspections, ...overrides].map((inspection) => [inspection.id, inspection]),
  );
  return [...inspectionsById.values()].sort(
    (first, second) => Date.parse(second.capturedAt) - Date.parse(first.capturedAt),
  );
}

/** After a rotation, `vehicle` lists an inspection under a position other than its own. */
function findListedPosition(vehicle: Vehicle, inspectionId: string): Position | undefined {
  return POSITIONS.find((position) =>
    Object.values(vehicle.positions[position]).some((entry) => entry?.id === inspectionId),
  );
}

/** Applies `update` at the position where `vehicle` shows `inspection`, if there is one. */
export function updatePositionStatus(
  vehicle: Vehicle,
  inspection: Inspection,
  update: (status: PositionStatus) => PositionStatus,
): Vehicle {
  if (vehicle.id !== inspection.vehicleId) return vehicle;
  // An unlisted finished inspection may belong to a tyre that has since been moved or replaced.
  const isInProgress = inspection.status === 'uploading' || inspection.status === 'analysing';
  const position =
    findListedPosition(vehicle, inspection.id) ?? (isInProgress ? inspection.position : undefined);
  if (!position) return vehicle;
  const positions = { ...vehicle.positions, [position]: update(vehicle.positions[position]) };
  return { ...vehicle, positions };
}

function isWarning(inspection: Inspection): boolean {
  return inspection.overall === 'seek_professional';
}

export function mergeIntoVehicle(vehicle: Vehicle, inspection: Inspection): Vehicle {
  return updatePositionStatus(vehicle, inspection, (status) => {
    const listed = Object.values(status).filter((entry) => entry !== null);
    const candidates = mergeInspections(listed, [inspection]);
    const [newest = inspection] = candidates;
    const [latest = null, ...earlier] = candidates.filter((entry) => entry.status === 'done');
    return {
      latestInspection: latest,
      unfinishedInspection: newest === latest ? null : newest,
      standingWarning: latest && isWarning(latest) ? null : (earlier.find(isWarning) ?? null),
    };
  });
}
