import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account } from '@treadlight/domain/account';
import { z } from 'zod';

import {
  deleteAccount,
  fetchTokenOwner,
  revokeTokens,
  verifyCode,
  type Credentials,
} from '../api/account';
import { configureApi } from '../api/client';
import { watchDeviceState } from '../services/device-state';
import { loadJson, saveJson } from '../services/json-storage';
import { deleteTokens, loadTokens, saveTokens } from '../services/token-store';
import { deleteAccountStorage } from './account-storage';
import { openPersistedCache } from './cache-persistence';
import { closeOutbox, openOutbox } from './outbox/outbox-store';
import { startUploader } from './outbox/uploader';
import { queryClient } from './query-client';
import { ACCOUNT_KEY } from './query-keys';
import { requireUserId, useSession } from './session';

const SESSION_KEY = 'session.v1';
const storedSessionSchema = z.object({ userId: z.uuid() });

let closeAccountData: (() => void) | undefined;

async function openSession(userId: string, account?: Account): Promise<void> {
  closeAccountData?.();
  await openOutbox(userId);
  const closeCache = await openPersistedCache(userId);
  if (account) queryClient.setQueryData(ACCOUNT_KEY, account);
  useSession.setState({ userId, isExpired: false });
  const stopUploader = startUploader();
  closeAccountData = () => {
    stopUploader();
    closeOutbox();
    closeCache();
  };
}

/** Leaves the account's outbox, cache and files in storage. */
async function closeSession({ isExpired }: { isExpired: boolean }): Promise<void> {
  await AsyncStorage.removeItem(SESSION_KEY);
  await deleteTokens();
  useSession.setState({ userId: null, isExpired });
  closeAccountData?.();
}

async function closeSessionAndDeleteStorage(): Promise<void> {
  const userId = requireUserId();
  await closeSession({ isExpired: false });
  await deleteAccountStorage(userId);
}

/** Reopens the stored session, if any, without waiting for the network. */
export async function restoreSession(apiUrl: string): Promise<void> {
  configureApi(apiUrl, () => closeSession({ isExpired: true }));
  watchDeviceState();
  const storedSession = await loadJson(SESSION_KEY, storedSessionSchema);
  if (storedSession && (await loadTokens())) {
    await openSession(storedSession.userId);
  } else {
    // The iOS keychain outlives an uninstall, so tokens without a session row are a fresh install.
    await closeSession({ isExpired: false });
  }
}

export async function signIn(credentials: Credentials): Promise<void> {
  const tokens = await verifyCode(credentials);
  const account = await fetchTokenOwner(tokens);
  await saveTokens(tokens);
  await saveJson(SESSION_KEY, { userId: account.user.id });
  await openSession(account.user.id, account);
}

export async function signOut(): Promise<void> {
  const tokens = await loadTokens();
  await closeSessionAndDeleteStorage();
  // Sign-out must succeed offline; an unrevoked refresh token expires on the server.
  if (tokens) await revokeTokens(tokens).catch(() => undefined);
}

export async function deleteAccountAndSignOut(): Promise<void> {
  await deleteAccount();
  await closeSessionAndDeleteStorage();
}
