import { randomUUID } from 'node:crypto';

import type { DepthReading, DepthReadingInput } from '@treadlight/domain/tyres/depth-reading';

import { getSingleRow } from '../db/rows';
import { depthReadings } from '../db/schema/tyre-records';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { lockEntitlement } from '../plans/entitlement';
import { createNotFoundError } from '../problem-error';
import { assertPositionWritable } from '../vehicles/vehicle-access';
import { serialiseDepthReading } from './record-queries';
import {
  assertRecordInsertable,
  clampRecordTime,
  matchRecordKey,
  type CreationResult,
  type RecordKey,
  type RecordLimit,
} from './record-writes';

const READING_LIMIT: RecordLimit = {
  table: depthReadings,
  maxCountPerVehicle: 2000,
  label: 'depth reading',
};

export function createDepthReading(
  context: UserDatabase,
  vehicleId: string,
  { id = randomUUID(), measuredAt, ...fields }: DepthReadingInput,
): Promise<CreationResult<DepthReading>> {
  const key = { vehicleId, id };
  return withUserTransaction(context, async (transaction) => {
    const { plan } = await lockEntitlement(transaction);
    const [storedRow] = await transaction
      .select()
      .from(depthReadings)
      .where(matchRecordKey(depthReadings, key));
    if (storedRow) return { record: serialiseDepthReading(storedRow), isCreated: false };

    await assertPositionWritable(transaction, plan, { vehicleId, position: fields.position });
    await assertRecordInsertable(transaction, READING_LIMIT, key);
    const values = { ...key, ...fields, measuredAt: clampRecordTime(measuredAt) };
    const row = getSingleRow(await transaction.insert(depthReadings).values(values).returning());
    return { record: serialiseDepthReading(row), isCreated: true };
  });
}

/** Like an inspection, a reading can be deleted on any plan. */
export function deleteDepthReading(context: UserDatabase, key: RecordKey): Promise<void> {
  return withUserTransaction(context, async (transaction) => {
    await lockEntitlement(transaction);
    const { rowCount } = await transaction
      .delete(depthReadings)
      .where(matchRecordKey(depthReadings, key));
    if (rowCount === 0) throw createNotFoundError(READING_LIMIT.label);
  });
}
