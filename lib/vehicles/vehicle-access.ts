import { isPositionUnlocked, PLAN_LIMITS, type Plan } from '@treadlight/domain/plan';
import { POSITION_LABELS, type Position } from '@treadlight/domain/position';

import type { Transaction } from '../db/database';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import { createNotFoundError, ProblemError } from '../problem-error';

export interface VehicleAccess extends VehicleRow {
  isReadOnly: boolean;
}

/** Lists the user's vehicles oldest first; those beyond the limit of `plan` are read-only. */
export async function listVehicleAccess(
  transaction: Transaction,
  plan: Plan,
): Promise<VehicleAccess[]> {
  const rows = await transaction.select().from(vehicles).orderBy(vehicles.createdAt, vehicles.id);
  return rows.map((row, index) => ({
    ...row,
    isReadOnly: index >= PLAN_LIMITS[plan].vehicleCount,
  }));
}

export async function loadVehicleAccess(
  transaction: Transaction,
  vehicleId: string,
  plan: Plan,
): Promise<VehicleAccess> {
  const ownedVehicles = await listVehicleAccess(transaction, plan);
  const vehicle = ownedVehicles.find(({ id }) => id === vehicleId.toLowerCase());
  if (!vehicle) throw createNotFoundError('vehicle');
  return vehicle;
}

export function assertVehicleWritable(vehicle: Pick<VehicleAccess, 'isReadOnly'>): void {
  if (!vehicle.isReadOnly) return;
  throw new ProblemError(
    'vehicle_read_only',
    'This vehicle is read-only on the Free plan. Upgrade to Premium to use it again.',
  );
}

export function assertPositionUnlocked(plan: Plan, position: Position): void {
  if (isPositionUnlocked(plan, position)) return;
  const positionLabel = POSITION_LABELS[position].toLowerCase();
  throw new ProblemError('position_locked', `The ${positionLabel} tyre needs Premium.`);
}

export async function assertPositionWritable(
  transaction: Transaction,
  plan: Plan,
  target: { vehicleId: string; position: Position },
): Promise<void> {
  assertVehicleWritable(await loadVehicleAccess(transaction, target.vehicleId, plan));
  assertPositionUnlocked(plan, target.position);
}
