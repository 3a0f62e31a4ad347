import { sql, type SQL } from 'drizzle-orm';

/** Every machine shares this clock. Unlike `now()`, it advances while a transaction awaits a lock. */
export const databaseTime = sql`statement_timestamp()`;

export function addToDatabaseTime(durationMs: number): SQL {
  return sql`${databaseTime} + make_interval(secs => ${durationMs / 1000})`;
}
