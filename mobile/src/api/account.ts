import { accountSchema, type Account } from '@treadlight/domain/account';
import { codeVerificationSchema, tokenPairSchema, type TokenPair } from '@treadlight/domain/auth';

import { anonymousClient, apiClient, formatAuthorization } from './client';

export interface Credentials {
  email: string;
  code: string;
}

export async function requestCode({ email }: { email: string }): Promise<void> {
  await anonymousClient.post('/auth/code', { email });
}

export async function verifyCode(credentials: Credentials): Promise<TokenPair> {
  const body = codeVerificationSchema.parse(credentials);
  return tokenPairSchema.parse((await anonymousClient.post('/auth/verify', body)).data);
}

export async function revokeTokens({ refreshToken }: TokenPair): Promise<void> {
  await anonymousClient.post('/auth/sign-out', { refreshToken });
}

/** Identifies the owner of `tokens` before they are stored. */
export async function fetchTokenOwner(tokens: TokenPair): Promise<Account> {
  const headers = { Authorization: formatAuthorization(tokens) };
  return accountSchema.parse((await anonymousClient.get('/me', { headers })).data);
}

export async function fetchAccount(): Promise<Account> {
  return accountSchema.parse((await apiClient.get('/me')).data);
}

export async function acceptDisclaimer(): Promise<Account> {
  return accountSchema.parse((await apiClient.post('/me/disclaimer')).data);
}

export async function submitReceipt(receipt: string): Promise<Account> {
  return accountSchema.parse((await apiClient.put('/me/entitlement', { receipt })).data);
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}
