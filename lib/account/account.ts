import type { Account } from '@treadlight/domain/account';
import { getAllowancePeriod } from '@treadlight/domain/plan';
import { and, eq, isNull } from 'drizzle-orm';

import { createUnauthenticatedError } from '../auth/authenticate';
import type { UserContext } from '../context';
import { databaseTime } from '../db/clock';
import type { Transaction } from '../db/database';
import { getSingleRow } from '../db/rows';
import { entitlements } from '../db/schema/entitlements';
import { currentUserId } from '../db/schema/ownership';
import { users } from '../db/schema/users';
import { withUserTransaction, type UserDatabase } from '../db/transaction';
import { loadEntitlement, lockEntitlement } from '../plans/entitlement';
import { ProblemError } from '../problem-error';
import { purgeAfterDeletion } from '../vehicles/vehicle-purge';

const isCurrentUser = eq(users.id, currentUserId);

/** `transaction` must be an owner transaction, because the user's id is not yet known. */
export async function findOrCreateUser(transaction: Transaction, email: string) {
  const [existingUser] = await transaction
    .select()
    .from(users)
    .where(eq(users.email, email))
    .for('key share');
  if (existingUser) return existingUser;

  const user = getSingleRow(await transaction.insert(users).values({ email }).returning());
  const { periodStart, periodEnd } = getAllowancePeriod(new Date());
  await transaction.insert(entitlements).values({ userId: user.id, periodStart, periodEnd });
  return user;
}

export async function loadAccount(transaction: Transaction): Promise<Account> {
  const user = await loadUser(transaction);
  return {
    user: {
      id: user.id,
      email: user.email,
      disclaimerAcceptedAt: user.disclaimerAcceptedAt?.toISOString() ?? null,
      createdAt: user.createdAt.toISOString(),
    },
    entitlement: await loadEntitlement(transaction),
  };
}

export function getAccount(context: UserDatabase): Promise<Account> {
  return withUserTransaction(context, loadAccount);
}

/** Keeps the time of the first acceptance. */
export function acceptDisclaimer(context: UserDatabase): Promise<Account> {
  return withUserTransaction(context, async (transaction) => {
    await lockEntitlement(transaction);
    await transaction
      .update(users)
      .set({ disclaimerAcceptedAt: databaseTime })
      .where(and(isCurrentUser, isNull(users.disclaimerAcceptedAt)));
    return loadAccount(transaction);
  });
}

export async function assertDisclaimerAccepted(transaction: Transaction): Promise<void> {
  const user = await loadUser(transaction);
  if (!user.disclaimerAcceptedAt) {
    throw new ProblemError(
      'disclaimer_required',
      'Accept the safety disclaimer before your first check.',
    );
  }
}

/** A trigger on `users` adds a tombstone for each of the user's vehicles. */
export async function deleteAccount(context: UserContext): Promise<void> {
  await withUserTransaction(context, async (transaction) => {
    await lockEntitlement(transaction);
    await transaction.delete(users).where(isCurrentUser);
  });
  await purgeAfterDeletion(context);
}

async function loadUser(transaction: Transaction) {
  const [user] = await transaction.select().from(users).where(isCurrentUser);
  if (!user) throw createUnauthenticatedError();
  return user;
}
