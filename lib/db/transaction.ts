import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { DRIZZLE_CONFIG, type Database, type Transaction } from './database';
import { restrictedRole } from './schema/ownership';

export interface UserDatabase {
  database: Database;
  userId: string;
}

/** Replaces `database.transaction`, which never releases its pool client if BEGIN fails. */
export async function withOwnerTransaction<Result>(
  database: Database,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_CONFIG).transaction(runQueries);
  } finally {
    client.release();
  }
}

/** Runs `runQueries` under the restricted role, which reads and writes only the rows of `userId`. */
export function withUserTransaction<Result>(
  { database, userId }: UserDatabase,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return withOwnerTransaction(database, async (transaction) => {
    await transaction.execute(sql`
      select set_config('role', ${restrictedRole.name}, true), set_config('app.user_id', ${userId}, true)
    `);
    return runQueries(transaction);
  });
}
