import { randomUUID } from 'node:crypto';

import type { Checklist, ChecklistInput } from '@treadlight/domain/tyres/checklist';

import { getSingleRow } from '../db/rows';
import { checklists } from '../db/schema/tyre-records';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { lockEntitlement } from '../plans/entitlement';
import { assertVehicleWritable, loadVehicleAccess } from '../vehicles/vehicle-access';
import { serialiseChecklist } from './record-queries';
import {
  assertRecordInsertable,
  clampRecordTime,
  matchRecordKey,
  type CreationResult,
  type RecordLimit,
} from './record-writes';

const CHECKLIST_LIMIT: RecordLimit = {
  table: checklists,
  maxCountPerVehicle: 2000,
  label: 'checklist',
};

/** Accepts answers for every position on any plan. */
export function createChecklist(
  context: UserDatabase,
  vehicleId: string,
  { id = randomUUID(), answers, checkedAt }: ChecklistInput,
): Promise<CreationResult<Checklist>> {
  const key = { vehicleId, id };
  return withUserTransaction(context, async (transaction) => {
    const { plan } = await lockEntitlement(transaction);
    const [storedRow] = await transaction
      .select()
      .from(checklists)
      .where(matchRecordKey(checklists, key));
    if (storedRow) return { record: serialiseChecklist(storedRow), isCreated: false };

    assertVehicleWritable(await loadVehicleAccess(transaction, vehicleId, plan));
    await assertRecordInsertable(transaction, CHECKLIST_LIMIT, key);
    const values = { ...key, answers, checkedAt: clampRecordTime(checkedAt) };
    const row = getSingleRow(await transaction.insert(checklists).values(values).returning());
    return { record: serialiseChecklist(row), isCreated: true };
  });
}
