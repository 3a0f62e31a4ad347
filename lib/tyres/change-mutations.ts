import { randomUUID } from 'node:crypto';

import { replayChanges } from '@treadlight/domain/tyres/fitment';
import {
  requiresWritableVehicle,
  type TyreChange,
  type TyreChangeInput,
} from '@treadlight/domain/tyres/tyre-change';

import type { Transaction } from '../db/database';
import { getSingleRow } from '../db/rows';
import { tyreChanges } from '../db/schema/tyre-records';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { lockEntitlement } from '../plans/entitlement';
import { createNotFoundError, ProblemError } from '../problem-error';
import { assertVehicleWritable, loadVehicleAccess } from '../vehicles/vehicle-access';
import { loadChanges, serialiseChange } from './record-queries';
import {
  assertRecordInsertable,
  clampRecordTime,
  matchRecordKey,
  type CreationResult,
  type RecordKey,
  type RecordLimit,
} from './record-writes';

const CHANGE_LIMIT: RecordLimit = {
  table: tyreChanges,
  maxCountPerVehicle: 200,
  label: 'tyre change',
};

const UNAVAILABLE_TYRES_MESSAGE =
  "Those tyres weren't off the car at that time. Choose a date after they came off.";
const DEPENDENT_CHANGE_MESSAGE =
  'A later change put some of these tyres back on. Undo that one first.';

export function createTyreChange(
  context: UserDatabase,
  vehicleId: string,
  { id = randomUUID(), operation, changedAt }: TyreChangeInput,
): Promise<CreationResult<TyreChange>> {
  const key = { vehicleId, id };
  return withUserTransaction(context, async (transaction) => {
    const { plan } = await lockEntitlement(transaction);
    const vehicle = await loadVehicleAccess(transaction, vehicleId, plan);
    const [storedRow] = await transaction
      .select()
      .from(tyreChanges)
      .where(matchRecordKey(tyreChanges, key));
    if (storedRow) return { record: serialiseChange(storedRow), isCreated: false };

    if (requiresWritableVehicle(operation.kind)) assertVehicleWritable(vehicle);
    await assertRecordInsertable(transaction, CHANGE_LIMIT, key);
    const values = { ...key, operation, changedAt: clampRecordTime(changedAt) };
    const row = getSingleRow(await transaction.insert(tyreChanges).values(values).returning());
    await assertLogConsistent(transaction, row);
    return { record: serialiseChange(row), isCreated: true };
  });
}

export function deleteTyreChange(context: UserDatabase, key: RecordKey): Promise<void> {
  return withUserTransaction(context, async (transaction) => {
    const { plan } = await lockEntitlement(transaction);
    const vehicle = await loadVehicleAccess(transaction, key.vehicleId, plan);
    const [row] = await transaction
      .delete(tyreChanges)
      .where(matchRecordKey(tyreChanges, key))
      .returning();
    if (!row) throw createNotFoundError(CHANGE_LIMIT.label);

    if (requiresWritableVehicle(row.operation.kind)) assertVehicleWritable(vehicle);
    await assertLogConsistent(transaction, row);
  });
}

/** Throws, rolling back the write of `writtenChange`, if the log now holds an impossible refit. */
async function assertLogConsistent(
  transaction: Transaction,
  writtenChange: RecordKey,
): Promise<void> {
  const { vehicleId } = writtenChange;
  const changes = await loadChanges(transaction, vehicleId);
  const [conflictingChange] = replayChanges(vehicleId, changes).conflictingChanges;
  if (!conflictingChange) return;

  const isWrittenChange = conflictingChange.id === writtenChange.id;
  throw new ProblemError(
    'conflict',
    isWrittenChange ? UNAVAILABLE_TYRES_MESSAGE : DEPENDENT_CHANGE_MESSAGE,
  );
}
