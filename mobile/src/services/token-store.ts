import { tokenPairSchema, type TokenPair } from '@treadlight/domain/auth';

import { secretStorage } from './secret-storage';

// Both tokens share one entry so that a rotation is atomic.
const TOKENS_KEY = 'treadlight.tokens.v1';

export async function loadTokens(): Promise<TokenPair | null> {
  const json = await secretStorage.getItem(TOKENS_KEY);
  return json === null ? null : tokenPairSchema.parse(JSON.parse(json));
}

export function saveTokens(tokens: TokenPair): Promise<void> {
  return secretStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function deleteTokens(): Promise<void> {
  return secretStorage.removeItem(TOKENS_KEY);
}
