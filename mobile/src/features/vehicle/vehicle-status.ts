import { POSITIONS, type Position } from '@treadlight/domain/position';
import type { Vehicle } from '@treadlight/domain/vehicle';

export function hasPositionHistory(vehicle: Vehicle, position: Position): boolean {
  const { latestInspection, unfinishedInspection } = vehicle.positions[position];
  return latestInspection !== null || unfinishedInspection !== null;
}

/** Returns the newest `capturedAt` among the positions' completed inspections. */
export function getLastInspectedAt(vehicle: Vehicle): string | undefined {
  return POSITIONS.flatMap(
    (position) => vehicle.positions[position].latestInspection?.capturedAt ?? [],
  )
    .sort()
    .at(-1);
}

/** Returns text such as "2019 Ford Fiesta", or an empty string when no part is set. */
export function formatVehicleModel({ year, make, model }: Vehicle): string {
  return [year, make, model].filter((part) => part !== null).join(' ');
}
