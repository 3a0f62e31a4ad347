import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@treadlight/domain/auth';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { addToDatabaseTime, databaseTime } from '../db/clock';
import type { Database, Transaction } from '../db/database';
import { signInCodes } from '../db/schema/auth';
import { computeKeyedHash, type AuthSettings } from './keyed-hash';

const MAX_ATTEMPT_COUNT = 5;

export interface SignInCredentials {
  email: string;
  code: string;
}

/** Returns a new code, which replaces any earlier code of `email`. */
export async function createSignInCode(
  database: Database,
  settings: AuthSettings,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    ...hashCredentials(settings, { email, code }),
    attemptCount: 0,
    expiresAt: addToDatabaseTime(SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
  return code;
}

/** Counts one attempt, and returns true if the code matched. The caller must commit either way. */
export async function consumeSignInCode(
  transaction: Transaction,
  settings: AuthSettings,
  credentials: SignInCredentials,
): Promise<boolean> {
  const { emailHash, codeHash } = hashCredentials(settings, credentials);
  const matchesEmail = eq(signInCodes.emailHash, emailHash);
  const [storedCode] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, databaseTime),
      ),
    )
    .returning();
  if (storedCode?.codeHash !== codeHash) return false;

  await transaction.delete(signInCodes).where(matchesEmail);
  return true;
}

export function hashCredentials(settings: AuthSettings, { email, code }: SignInCredentials) {
  return {
    emailHash: computeKeyedHash(settings, 'email', email),
    codeHash: computeKeyedHash(settings, 'sign-in-code', `${email}:${code}`),
  };
}
