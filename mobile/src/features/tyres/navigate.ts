import type { Position } from '@treadlight/domain/position';
import type { TyreOperation } from '@treadlight/domain/tyres/tyre-change';
import { router } from 'expo-router';

export interface ChangeFormDefaults {
  position?: Position | 'all';
  /** The `capturedAt` of an inspection that the change precedes. */
  before?: string;
}

export function openTyre(vehicleId: string, tyreId: string): void {
  router.push(`/vehicles/${vehicleId}/tyres/${tyreId}`);
}

export function openChecklist(vehicleId: string, subject: Position | 'spare' = 'FL'): void {
  router.push({ pathname: '/vehicles/[vehicleId]/checklist', params: { vehicleId, subject } });
}

export function openChangeForm(
  vehicleId: string,
  kind: TyreOperation['kind'],
  defaults: ChangeFormDefaults = {},
): void {
  router.push({
    pathname: `/vehicles/[vehicleId]/changes/${kind}`,
    params: { vehicleId, ...defaults },
  });
}
