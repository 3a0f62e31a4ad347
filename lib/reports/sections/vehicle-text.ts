import type { Vehicle } from '@treadlight/domain/vehicle';

export function joinDetails(details: readonly (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Formats as `2019 Ford Focus · AB12 CDE`, leaving out what is not known. */
export function describeVehicle({ year, make, model, registration }: Vehicle): string {
  return joinDetails([[year, make, model].filter(Boolean).join(' '), registration]);
}
