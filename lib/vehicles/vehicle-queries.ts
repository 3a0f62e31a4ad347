import type { Page } from '@treadlight/domain/page';
import type { Vehicle } from '@treadlight/domain/vehicle';

import type { Transaction } from '../db/database';
import { getSingleRow } from '../db/rows';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { loadEntitlement } from '../plans/entitlement';
import { addPositionStatuses } from '../tyres/position-statuses';
import { listVehicleAccess, loadVehicleAccess, type VehicleAccess } from './vehicle-access';

export async function loadVehicles(transaction: Transaction): Promise<Vehicle[]> {
  const { plan } = await loadEntitlement(transaction);
  const vehicles = await listVehicleAccess(transaction, plan);
  return (await addPositionStatuses(transaction, vehicles)).map(serialiseVehicle);
}

export async function loadVehicle(transaction: Transaction, vehicleId: string): Promise<Vehicle> {
  const { plan } = await loadEntitlement(transaction);
  const vehicle = await loadVehicleAccess(transaction, vehicleId, plan);
  return serialiseVehicle(getSingleRow(await addPositionStatuses(transaction, [vehicle])));
}

/** Plan limits keep the list to one page. */
export async function listVehicles(context: UserDatabase): Promise<Page<Vehicle>> {
  return { items: await withUserTransaction(context, loadVehicles), nextCursor: null };
}

export function getVehicle(context: UserDatabase, vehicleId: string): Promise<Vehicle> {
  return withUserTransaction(context, (transaction) => loadVehicle(transaction, vehicleId));
}

export function serialiseVehicle(vehicle: VehicleAccess & Pick<Vehicle, 'positions'>): Vehicle {
  return {
    id: vehicle.id,
    nickname: vehicle.nickname,
    make: vehicle.make,
    model: vehicle.model,
    year: vehicle.year,
    registration: vehicle.registration,
    createdAt: vehicle.createdAt.toISOString(),
    updatedAt: vehicle.updatedAt.toISOString(),
    isReadOnly: vehicle.isReadOnly,
    positions: vehicle.positions,
  };
}
