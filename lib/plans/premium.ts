import type { Account } from '@treadlight/domain/account';
import type { Entitlement } from '@treadlight/domain/plan';
import { eq } from 'drizzle-orm';

import { loadAccount } from '../account/account';
import type { UserContext } from '../context';
import type { Database } from '../db/database';
import type { EntitlementRow } from '../db/schema/entitlements';
import { users } from '../db/schema/users';
import { withUserTransaction } from '../db/transaction';
import { OperatorError } from '../process/operator-error';
import { lockEntitlement, updateEntitlement } from './entitlement';
import { verifyReceipt } from './receipts';

export type PlanChange = Pick<EntitlementRow, 'plan' | 'premiumExpiresAt'>;

/** Grants Premium until the receipt expires. An older receipt never shortens it. */
export async function redeemReceipt(context: UserContext, receipt: string): Promise<Account> {
  const premiumExpiresAt = await verifyReceipt(context, receipt);
  return withUserTransaction(context, async (transaction) => {
    const entitlement = await lockEntitlement(transaction);
    if (!isPremiumUntil(entitlement, premiumExpiresAt)) {
      await updateEntitlement(transaction, { plan: 'premium', premiumExpiresAt });
    }
    return loadAccount(transaction);
  });
}

export async function setPlanByEmail(
  database: Database,
  email: string,
  change: PlanChange,
): Promise<void> {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) throw new OperatorError(`No account has the e-mail address ${email}.`);
  await withUserTransaction({ database, userId: user.id }, async (transaction) => {
    await lockEntitlement(transaction);
    await updateEntitlement(transaction, change);
  });
}

function isPremiumUntil({ plan, premiumExpiresAt }: Entitlement, date: Date): boolean {
  if (plan !== 'premium') return false;
  return premiumExpiresAt === null || new Date(premiumExpiresAt) >= date;
}
