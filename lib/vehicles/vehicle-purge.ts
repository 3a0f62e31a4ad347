import { and, eq, inArray, notExists } from 'drizzle-orm';

import type { StorageContext, UserContext } from '../context';
import type { Transaction } from '../db/database';
import { entitlements } from '../db/schema/entitlements';
import { inspections } from '../db/schema/inspections';
import { vehicles, vehicleTombstones } from '../db/schema/vehicles';
import { withOwnerTransaction, type UserDatabase } from '../db/transaction';
import { sweepAfterDeletion } from '../photos/photo-sweeper';

/** The photos of this many inspections fit in the one batch of `sweepAfterDeletion`. */
export const REQUEST_BATCH_SIZE = 8;
const WORKER_BATCH_SIZE = 200;

/** Purges one batch of rows and files now and leaves the rest to the worker. Never rejects. */
export async function purgeAfterDeletion(context: UserContext): Promise<void> {
  try {
    await purgeBatch(context, REQUEST_BATCH_SIZE);
    await sweepAfterDeletion(context);
  } catch (error) {
    context.logger.warn({ error }, 'vehicle purge deferred to the worker');
  }
}

/** Purges every vehicle that has a tombstone. Idempotent, so any number of processes may run it. */
export async function purgeDeletedVehicles(
  { database }: StorageContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const [tombstone] = await database.select().from(vehicleTombstones).limit(1);
    if (!tombstone) return;
    await purgeBatch({ database, userId: tombstone.userId }, WORKER_BATCH_SIZE);
  }
}

/** Deletes up to `batchSize` inspections of the user's deleted vehicles, then each emptied vehicle. */
function purgeBatch({ database, userId }: UserDatabase, batchSize: number): Promise<void> {
  return withOwnerTransaction(database, async (transaction) => {
    const vehicleIds = await lockDeletedVehicleIds(transaction, userId);
    const isOwned = eq(inspections.userId, userId);

    const batchIds = transaction
      .select({ id: inspections.id })
      .from(inspections)
      .where(and(isOwned, inArray(inspections.vehicleId, vehicleIds)))
      .limit(batchSize);
    await transaction.delete(inspections).where(inArray(inspections.id, batchIds));

    const remainingIds = transaction
      .select({ id: inspections.id })
      .from(inspections)
      .where(and(isOwned, eq(inspections.vehicleId, vehicles.id)));
    await transaction
      .delete(vehicles)
      .where(and(inArray(vehicles.id, vehicleIds), notExists(remainingIds)));
  });
}

/** Takes the user's write lock. A deleted account has none, so the tombstones serialise its purges. */
async function lockDeletedVehicleIds(transaction: Transaction, userId: string): Promise<string[]> {
  await transaction
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, userId))
    .for('update');
  const tombstones = await transaction
    .select()
    .from(vehicleTombstones)
    .where(eq(vehicleTombstones.userId, userId))
    .orderBy(vehicleTombstones.vehicleId)
    .for('update');
  return tombstones.map(({ vehicleId }) => vehicleId);
}
