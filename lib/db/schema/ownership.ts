import { sql } from 'drizzle-orm';
import { pgPolicy, pgRole, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** Roles are cluster-wide, so the first migration creates this one only if it is missing. */
export const restrictedRole = pgRole('treadlight_user').existing();

/** The id that `withUserTransaction` set; NULL outside such a transaction. */
export const currentUserId = sql`current_user_id()`;

export function createOwnerColumn() {
  return uuid().notNull().default(currentUserId);
}

/** Enables row-level security and limits reads and writes to the current user's rows. */
export function createOwnerPolicy(ownerColumn: AnyPgColumn) {
  const isOwner = sql`${ownerColumn} = ${currentUserId}`;
  return pgPolicy('owner_only', { to: restrictedRole, using: isOwner, withCheck: isOwner });
}
