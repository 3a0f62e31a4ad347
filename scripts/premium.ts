import { emailSchema } from '@treadlight/domain/auth';
import { z } from 'zod';

import { setPlanByEmail } from '@/lib/plans/premium';
import { OperatorError } from '@/lib/process/operator-error';
import { runDatabaseCommand } from '@/lib/process/run-database-command';

const USAGE = `Usage: npm run premium -- grant EMAIL [LAST_DAY]
       npm run premium -- end EMAIL
LAST_DAY is a UTC date, YYYY-MM-DD. Without it Premium does not expire.`;

const argumentsSchema = z.union([
  z.tuple([z.literal('grant'), emailSchema, z.iso.date().optional()]),
  z.tuple([z.literal('end'), emailSchema]),
]);

function parseExpiry(lastDay: string | undefined): Date | null {
  if (lastDay === undefined) return null;
  const expiresAt = new Date(`${lastDay}T23:59:59.999Z`);
  if (expiresAt <= new Date()) throw new OperatorError(`LAST_DAY ${lastDay} is in the past.`);
  return expiresAt;
}

await runDatabaseCommand(async (database) => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new OperatorError(USAGE);

  const [action, email, lastDay] = parsedArguments.data;
  const plan = action === 'grant' ? 'premium' : 'free';
  await setPlanByEmail(database, email, { plan, premiumExpiresAt: parseExpiry(lastDay) });
  console.log(`${email} is on the ${plan} plan${lastDay ? ` until ${lastDay}` : ''}.`);
});
