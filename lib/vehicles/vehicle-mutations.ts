import { randomUUID } from 'node:crypto';

import { canAddVehicle, PLAN_LIMITS, type Plan } from '@treadlight/domain/plan';
import type { Vehicle, VehicleCreation, VehiclePatch } from '@treadlight/domain/vehicle';
import { eq } from 'drizzle-orm';

import type { UserContext } from '../context';
import { databaseTime } from '../db/clock';
import type { Transaction } from '../db/database';
import { assertNotDeleted } from '../db/deleted-ids';
import { vehicles, vehicleTombstones } from '../db/schema/vehicles';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { lockEntitlement } from '../plans/entitlement';
import { createNotFoundError, ProblemError } from '../problem-error';
import { assertVehicleWritable, loadVehicleAccess } from './vehicle-access';
import { purgeAfterDeletion } from './vehicle-purge';
import { loadVehicle } from './vehicle-queries';

const VEHICLE_LIMIT_MESSAGES: Record<Plan, string> = {
  free: `The Free plan holds ${PLAN_LIMITS.free.vehicleCount} vehicle. Premium holds ${PLAN_LIMITS.premium.vehicleCount}.`,
  premium: `Premium holds ${PLAN_LIMITS.premium.vehicleCount} vehicles. Delete one to add another.`,
};

/** Repeating an accepted `id` returns that vehicle unchanged, with `isCreated` false. */
export function createVehicle(
  context: UserDatabase,
  { id = randomUUID(), ...fields }: VehicleCreation,
): Promise<{ vehicle: Vehicle; isCreated: boolean }> {
  return withUserTransaction(context, async (transaction) => {
    const { plan } = await lockEntitlement(transaction);
    const isRepeat = (await transaction.$count(vehicles, eq(vehicles.id, id))) > 0;
    if (!isRepeat) await insertVehicle(transaction, plan, { id, ...fields });
    return { vehicle: await loadVehicle(transaction, id), isCreated: !isRepeat };
  });
}

export function updateVehicle(
  context: UserDatabase,
  vehicleId: string,
  patch: VehiclePatch,
): Promise<Vehicle> {
  return withUserTransaction(context, async (transaction) => {
    const { plan } = await lockEntitlement(transaction);
    assertVehicleWritable(await loadVehicleAccess(transaction, vehicleId, plan));
    await transaction
      .update(vehicles)
      .set({ ...patch, updatedAt: databaseTime })
      .where(eq(vehicles.id, vehicleId));
    return loadVehicle(transaction, vehicleId);
  });
}

export async function deleteVehicle(context: UserContext, vehicleId: string): Promise<void> {
  await withUserTransaction(context, async (transaction) => {
    const { plan } = await lockEntitlement(transaction);
    const vehicle = await loadVehicleAccess(transaction, vehicleId, plan);
    await transaction.insert(vehicleTombstones).values({ vehicleId: vehicle.id });
  });
  await purgeAfterDeletion(context);
}

async function insertVehicle(
  transaction: Transaction,
  plan: Plan,
  vehicle: VehicleCreation & { id: string },
): Promise<void> {
  await assertNotDeleted(transaction, vehicle.id, 'vehicle');
  if (!canAddVehicle(plan, await transaction.$count(vehicles))) {
    throw new ProblemError('vehicle_limit_reached', VEHICLE_LIMIT_MESSAGES[plan]);
  }
  const { rowCount } = await transaction.insert(vehicles).values(vehicle).onConflictDoNothing();
  // The id belongs to another user's vehicle.
  if (rowCount === 0) throw createNotFoundError('vehicle');
}
