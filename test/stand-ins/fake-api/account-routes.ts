import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshTokenInputSchema,
} from '@treadlight/domain/auth';
import { receiptInputSchema } from '@treadlight/domain/receipt';
import { Hono } from 'hono';

import { validateInput } from '../../../lib/http/validate-input';
import { ProblemError } from '../../../lib/problem-error';
import type { SignedInEnvironment } from './fake-account';
import type { FakeSessions } from './fake-sessions';

export function createFakeReceipt(userId: string): string {
  return `receipt-for-${userId}`;
}

export function createAuthRoutes(sessions: FakeSessions) {
  return new Hono()
    .post('/code', async (context) => {
      sessions.createCode(validateInput(codeRequestSchema, await context.req.json()).email);
      return context.body(null, 204);
    })
    .post('/verify', async (context) => {
      const { email, code } = validateInput(codeVerificationSchema, await context.req.json());
      return context.json(sessions.verifyCode(email, code));
    })
    .post('/refresh', async (context) => {
      const { refreshToken } = validateInput(refreshTokenInputSchema, await context.req.json());
      return context.json(sessions.refreshSession(refreshToken));
    })
    .post('/sign-out', async (context) => {
      sessions.endSession(
        validateInput(refreshTokenInputSchema, await context.req.json()).refreshToken,
      );
      return context.body(null, 204);
    });
}

export function createAccountRoutes(sessions: FakeSessions) {
  return new Hono<SignedInEnvironment>()
    .get('/', (context) => context.json(context.var.account.serialise()))
    .delete('/', (context) => {
      sessions.deleteAccount(context.var.account);
      return context.body(null, 204);
    })
    .post('/disclaimer', (context) => {
      const { account } = context.var;
      account.user.disclaimerAcceptedAt ??= new Date().toISOString();
      return context.json(account.serialise());
    })
    .put('/entitlement', async (context) => {
      const { account } = context.var;
      const { receipt } = validateInput(receiptInputSchema, await context.req.json());
      if (receipt !== createFakeReceipt(account.user.id)) {
        throw new ProblemError('receipt_invalid', "We couldn't confirm that purchase.");
      }
      account.plan = 'premium';
      return context.json(account.serialise());
    });
}
