import { sql } from 'drizzle-orm';

import { ProblemError } from '../problem-error';
import type { Transaction } from './database';
import { getSingleRow } from './rows';

/** Throws `deleted` if the current user has deleted a resource with this `id`, purged or not. */
export async function assertNotDeleted(
  transaction: Transaction,
  id: string,
  resourceLabel: string,
): Promise<void> {
  const { rows } = await transaction.execute<{ isDeleted: boolean }>(
    sql`select is_deleted_id(${id}) as "isDeleted"`,
  );
  if (getSingleRow(rows).isDeleted) {
    throw new ProblemError('deleted', `That ${resourceLabel} has been deleted.`);
  }
}
