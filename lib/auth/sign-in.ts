import type { TokenPair } from '@treadlight/domain/auth';

import { findOrCreateUser } from '../account/account';
import type { ApiContext } from '../context';
import { withOwnerTransaction } from '../db/transaction';
import { renderSignInCodeMail } from '../mail/templates/sign-in-code';
import { ProblemError } from '../problem-error';
import { consumeRateLimit, refundRateLimit } from '../rate-limits/rate-limits';
import { createSession } from './sessions';
import { consumeSignInCode, createSignInCode, type SignInCredentials } from './sign-in-codes';

interface ClientContext extends ApiContext {
  clientAddress: string;
}

/** Never reads `users`, so neither the response nor its timing reveals who has an account. */
export async function sendSignInCode(context: ClientContext, email: string): Promise<void> {
  const { database, settings, mailer, clientAddress } = context;
  await consumeRateLimit(context, 'RATE_LIMIT_CODES_PER_CLIENT', clientAddress);
  await consumeRateLimit(context, 'RATE_LIMIT_CODES_PER_EMAIL', email);

  const code = await createSignInCode(database, settings, email);
  try {
    await mailer.sendMail(renderSignInCodeMail(email, code, settings.PUBLIC_URL));
  } catch (cause) {
    await refundRateLimit(context, 'RATE_LIMIT_CODES_PER_EMAIL', email);
    throw new ProblemError(
      'service_unavailable',
      "We couldn't send the e-mail. Check the address, or try again shortly.",
      { cause },
    );
  }
}

/** Creates the account on its first sign-in. */
export async function verifySignInCode(
  context: ClientContext,
  credentials: SignInCredentials,
): Promise<TokenPair> {
  const { database, settings, clientAddress } = context;
  await consumeRateLimit(context, 'RATE_LIMIT_VERIFICATIONS_PER_CLIENT', clientAddress);
  await consumeRateLimit(context, 'RATE_LIMIT_VERIFICATIONS_PER_EMAIL', credentials.email);

  const tokens = await withOwnerTransaction(database, async (transaction) => {
    const isValid = await consumeSignInCode(transaction, settings, credentials);
    if (!isValid) return null;
    const user = await findOrCreateUser(transaction, credentials.email);
    return createSession(transaction, settings, user);
  });
  if (!tokens) {
    throw new ProblemError(
      'code_invalid',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
  }
  return tokens;
}
