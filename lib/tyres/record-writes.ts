import { and, eq, sql, type SQL } from 'drizzle-orm';

import { databaseTime } from '../db/clock';
import type { Transaction } from '../db/database';
import { assertNotDeleted } from '../db/deleted-ids';
import type { checklists, depthReadings, tyreChanges } from '../db/schema/tyre-records';
import { ProblemError } from '../problem-error';

type RecordTable = typeof tyreChanges | typeof depthReadings | typeof checklists;

export interface RecordKey {
  vehicleId: string;
  id: string;
}

export interface RecordLimit {
  table: RecordTable;
  /** Bounds the work of `loadVehicleTyres`, which reads every record of the vehicle. */
  maxCountPerVehicle: number;
  /** The driver's word for one record. */
  label: string;
}

/** `isCreated` is false when the request repeated the id of a stored record. */
export interface CreationResult<Item> {
  record: Item;
  isCreated: boolean;
}

export function matchRecordKey(table: RecordTable, { vehicleId, id }: RecordKey): SQL | undefined {
  return and(eq(table.vehicleId, vehicleId), eq(table.id, id));
}

/** Caps `time` at its arrival, so that a fast client clock cannot date a record in the future. */
export function clampRecordTime(time: string | undefined): SQL {
  if (time === undefined) return databaseTime;
  return sql`least(${new Date(time).toISOString()}::timestamptz, ${databaseTime})`;
}

export async function assertRecordInsertable(
  transaction: Transaction,
  { table, maxCountPerVehicle, label }: RecordLimit,
  { vehicleId, id }: RecordKey,
): Promise<void> {
  await assertNotDeleted(transaction, id, label);
  const recordCount = await transaction.$count(table, eq(table.vehicleId, vehicleId));
  if (recordCount >= maxCountPerVehicle) {
    throw new ProblemError('conflict', `A vehicle can hold up to ${maxCountPerVehicle} ${label}s.`);
  }
}
