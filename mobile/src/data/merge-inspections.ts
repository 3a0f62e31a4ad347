import type { Inspection } from '@treadlight/domain/inspection';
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

/** Applies `update` at the position of `inspection`, if the inspection belongs to `vehicle`. */
export function updatePositionStatus(
  vehicle: Vehicle,
  { vehicleId, position }: Inspection,
  update: (status: PositionStatus) => PositionStatus,
): Vehicle {
  if (vehicle.id !== vehicleId) return vehicle;
  const positions = { ...vehicle.positions, [position]: update(vehicle.positions[position]) };
  return { ...vehicle, positions };
}

export function mergeIntoVehicle(vehicle: Vehicle, inspection: Inspection): Vehicle {
  return updatePositionStatus(vehicle, inspection, (status) => {
    const existing = [status.latestInspection, status.unfinishedInspection].filter(
      (entry) => entry !== null,
    );
    const candidates = mergeInspections(existing, [inspection]);
    const [newest = inspection] = candidates;
    return {
      ...status,
      latestInspection: candidates.find((candidate) => candidate.status === 'done') ?? null,
      unfinishedInspection: newest.status === 'done' ? null : newest,
    };
  });
}
