import { eq } from 'drizzle-orm';

import { ProblemError } from '../problem-error';
import type { Transaction } from './database';
import { deletedIds } from './schema/deleted-ids';

/** Throws `deleted` if the current user has deleted a vehicle or inspection with this `id`. */
export async function assertNotDeleted(
  transaction: Transaction,
  id: string,
  resourceLabel: string,
): Promise<void> {
  const rowCount = await transaction.$count(deletedIds, eq(deletedIds.id, id));
  if (rowCount > 0) throw new ProblemError('deleted', `That ${resourceLabel} has been deleted.`);
}
