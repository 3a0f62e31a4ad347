import { POSITIONS, type Position } from '@treadlight/domain/position';
import type { Tyre } from '@treadlight/domain/tyres/tyre';
import type { Vehicle } from '@treadlight/domain/vehicle';

/** True if an inspected tyre is fitted at `position` or, according to `tyres`, once was. */
export function hasPositionHistory(
  vehicle: Vehicle,
  tyres: readonly Tyre[],
  position: Position,
): boolean {
  const pastTyres = tyres.filter(({ fitments }) =>
    fitments.some((fitment) => fitment.position === position),
  );
  return [vehicle.positions[position], ...pastTyres].some(
    ({ latestInspection, unfinishedInspection }) =>
      latestInspection !== null || unfinishedInspection !== null,
  );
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
