import { inArray } from 'drizzle-orm';
import { check, timestamp, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through `Date` and page cursors. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/**
 * Restricts a text column to `values`. PostgreSQL enums are avoided because their equality operator
 * is not leakproof, so under row-level security it cannot be an index condition.
 */
export function createEnumCheck(name: string, column: AnyPgColumn, values: readonly string[]) {
  return check(name, inArray(column, values).inlineParams());
}
