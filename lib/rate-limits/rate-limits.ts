import { secondsInHour } from 'date-fns/constants';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { computeKeyedHash } from '../auth/keyed-hash';
import type { ApiContext } from '../context';
import { ProblemError } from '../problem-error';
import type { ApiSettings } from '../settings/settings';

type RateLimitName = Extract<keyof ApiSettings, `RATE_LIMIT_${string}`>;

/** Counts one request of `subject` against an hourly limit; throws `rate_limited` above the limit. */
export async function consumeRateLimit(
  context: ApiContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  // Unlike `consume`, `penalty` rejects only on a database error.
  const usage = await createLimiter(context, name).penalty(getSubjectKey(context, subject));
  if (usage.consumedPoints <= context.settings[name]) return;

  const retryAfterSeconds = Math.max(1, Math.ceil(usage.msBeforeNext / 1000));
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const waitText = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  throw new ProblemError('rate_limited', `Too many attempts. Try again in ${waitText}.`, {
    retryAfterSeconds,
  });
}

/** Reverts one `consumeRateLimit` call, for a request that failed through the server's fault. */
export async function refundRateLimit(
  context: ApiContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(context, name).reward(getSubjectKey(context, subject));
}

function getSubjectKey({ settings }: ApiContext, subject: string): string {
  return computeKeyedHash(settings, 'rate-limit', subject);
}

function createLimiter({ database, settings }: ApiContext, name: RateLimitName) {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: settings[name],
    duration: secondsInHour,
  });
}
