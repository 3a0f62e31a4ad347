import { accountSchema } from '@treadlight/domain/account';
import { getAllowancePeriod } from '@treadlight/domain/plan';
import { expect } from 'vitest';

import { createApiClient } from '@/dev/api-client';
import { requestSignInCode } from '@/dev/sign-in-code';

import { createTestEmail, signIn } from '../../support/test-user';
import { expectFieldProblem, expectProblem } from '../assertions';
import { buyPremium, type ContractTarget, type ContractTest } from './targets';

function refreshTokens(target: ContractTarget, { refreshToken }: { refreshToken: string }) {
  return target.anonymousClient.post('/auth/refresh', { refreshToken });
}

export function defineAccountCases(test: ContractTest): void {
  test('a new account is free and has not accepted the disclaimer', async ({ target }) => {
    const user = await signIn(target, { acceptsDisclaimer: false });
    const { body } = await user.get('/me');
    expect(accountSchema.parse(body)).toMatchObject({
      user: { email: user.email, disclaimerAcceptedAt: null },
      entitlement: {
        plan: 'free',
        scansUsed: 0,
        scansPending: 0,
        ...getAllowancePeriod(new Date()),
      },
    });
  });

  test('accepting the disclaimer again keeps the first time', async ({ user }) => {
    const { body: before } = await user.get('/me');
    const { body: after } = await user.post('/me/disclaimer');
    expect(before.user.disclaimerAcceptedAt).not.toBeNull();
    expect(after.user).toEqual(before.user);
  });

  test('an invalid e-mail address is rejected', async ({ target }) => {
    const response = await target.anonymousClient.post('/auth/code', { email: 'sam@' });
    expectFieldProblem(response, 'validation_failed', 'email');
  });

  test('a sign-in code works once', async ({ target }) => {
    const email = createTestEmail();
    const credentials = { email, code: await requestSignInCode(target, email) };
    expect((await target.anonymousClient.post('/auth/verify', credentials)).status).toBe(200);
    expectProblem(await target.anonymousClient.post('/auth/verify', credentials), 'code_invalid');
  });

  test('a request without a token is rejected', async ({ target }) => {
    expectProblem(await target.anonymousClient.get('/me'), 'unauthenticated');
  });

  test('a refresh gives a working access token and a new refresh token', async ({
    target,
    user,
  }) => {
    const { body: tokens } = await refreshTokens(target, user);
    const { body: account } = await createApiClient(target.url, tokens.accessToken).get('/me');
    expect(account.user.id).toBe(user.id);
    expect(tokens.refreshToken).not.toBe(user.refreshToken);
  });

  test('a refresh whose response was lost can be repeated', async ({ target, user }) => {
    await refreshTokens(target, user);
    const { body: repeatedTokens } = await refreshTokens(target, user);
    expect((await refreshTokens(target, repeatedTokens)).status).toBe(200);
  });

  test('a repeated refresh invalidates the first successor', async ({ target, user }) => {
    const { body: lostTokens } = await refreshTokens(target, user);
    await refreshTokens(target, user);
    expectProblem(await refreshTokens(target, lostTokens), 'refresh_rejected');
  });

  test('reusing a refresh token after its successor ends the session', async ({ target, user }) => {
    const { body: secondTokens } = await refreshTokens(target, user);
    const { body: thirdTokens } = await refreshTokens(target, secondTokens);
    expectProblem(await refreshTokens(target, user), 'refresh_rejected');
    expectProblem(await refreshTokens(target, thirdTokens), 'refresh_rejected');
  });

  test('signing out revokes both tokens', async ({ target, user }) => {
    await target.anonymousClient.post('/auth/sign-out', { refreshToken: user.refreshToken });
    expectProblem(await user.get('/me'), 'unauthenticated');
    expectProblem(await refreshTokens(target, user), 'refresh_rejected');
  });

  test('signing out leaves other sessions of the account valid', async ({ target, user }) => {
    const secondDevice = await signIn(target, { email: user.email });
    await target.anonymousClient.post('/auth/sign-out', { refreshToken: user.refreshToken });
    expect((await secondDevice.get('/me')).status).toBe(200);
  });

  test('a valid receipt grants Premium', async ({ target, user }) => {
    const { body } = await buyPremium(target, user);
    expect(accountSchema.parse(body).entitlement.plan).toBe('premium');
  });

  test("another account's receipt is rejected", async ({ target, user }) => {
    const buyer = await signIn(target);
    const receipt = await target.createReceipt(buyer.id);
    expectProblem(await user.put('/me/entitlement', { receipt }), 'receipt_invalid');
  });

  test('signing in after account deletion gives a new, empty account', async ({ target, user }) => {
    await user.createVehicle();
    expect((await user.delete('/me')).status).toBe(204);
    const newUser = await signIn(target, { email: user.email });
    expect(newUser.id).not.toBe(user.id);
    expect((await newUser.get('/vehicles')).body).toEqual({ items: [], nextCursor: null });
  });
}
