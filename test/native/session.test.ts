import AsyncStorage from '@react-native-async-storage/async-storage';

import { fetchAccount, requestCode } from '@/mobile/src/api/account';
import { parseReleaseApiUrl } from '@/mobile/src/api/api-url';
import { useSession } from '@/mobile/src/data/session';
import {
  deleteAccountAndSignOut,
  restoreSession,
  signIn,
  signOut,
} from '@/mobile/src/data/session-lifecycle';
import { loadTokens } from '@/mobile/src/services/token-store';

import { device, listFileUris } from './stand-ins/device';
import { countRequests, injectFault, network } from './stand-ins/network';
import {
  advanceTime,
  API_URL,
  EMAIL,
  goOffline,
  goOnline,
  launchApp,
  runAction,
  signInAs,
  signInWithVehicle,
  submitInspection,
} from './support/app';

async function launchWithQueuedInspection() {
  const { serverAccount, vehicleId } = await signInWithVehicle();
  const app = await launchApp();
  await goOffline();
  await submitInspection(vehicleId);
  return { app, serverAccount };
}

describe('sign-in', () => {
  it.each([' $1$2', '$1 $2', '$1-$2'])('accepts a code pasted as "%s"', async (template) => {
    await restoreSession(API_URL);
    await requestCode({ email: EMAIL });
    const code = network.api.getSignInCode(EMAIL).replace(/(\d{3})(\d{3})/, template);

    await signIn({ email: EMAIL, code });

    expect(useSession.getState().userId).toBe(network.api.getAccount(EMAIL).user.id);
  });

  it('opens the same account for an e-mail address with capitals and spaces', async () => {
    const { user } = await signInAs(EMAIL);
    await signOut();
    await requestCode({ email: EMAIL });

    await signIn({ email: ' Sam@Example.com ', code: network.api.getSignInCode(EMAIL) });

    expect(useSession.getState().userId).toBe(user.id);
  });

  it('stores the tokens only in the secure store', async () => {
    await signInAs();
    await launchApp();
    const { accessToken, refreshToken } = await loadTokens();
    const asyncStorageRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect([...device.keychain.values()].join()).toContain(refreshToken);
    expect(asyncStorageRows.join()).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));
  });

  it('treats tokens without other app data as a fresh install', async () => {
    await signInAs();
    await AsyncStorage.clear();

    const app = await launchApp();

    expect(app.current.session).toEqual({ userId: null, isExpired: false });
    expect(device.keychain.size).toBe(0);
  });

  it('asks for a new sign-in when a restored backup has app data but no tokens', async () => {
    await signInAs();
    device.keychain.clear();

    const app = await launchApp();

    expect(app.current.session.userId).toBeNull();
  });
});

describe('token refresh', () => {
  it('refreshes once for three concurrent 401 responses', async () => {
    await signInAs();
    network.api.expireAccessTokens();

    const accounts = await Promise.all([fetchAccount(), fetchAccount(), fetchAccount()]);

    expect(accounts.map(({ user }) => user.email)).toEqual([EMAIL, EMAIL, EMAIL]);
    expect(countRequests('POST /auth/refresh')).toBe(1);
  });

  it.each([
    ['a lost response', 'lost_response'],
    ['a 503', { status: 503 }],
    ["a proxy's 401", { status: 401 }],
  ] as const)('keeps the session and delivers the queue after %s', async (_name, fault) => {
    const { app, serverAccount } = await launchWithQueuedInspection();
    network.api.expireAccessTokens();
    injectFault('POST /auth/refresh', fault);

    await goOnline();
    await advanceTime(2_000);

    expect(countRequests('POST /auth/refresh')).toBe(2);
    expect(app.current.session.userId).toBe(serverAccount.user.id);
    expect(serverAccount.inspections).toHaveLength(1);
  });

  it('signs out when the server rejects the refresh token', async () => {
    const { app } = await launchWithQueuedInspection();
    network.api.endAllSessions();

    await goOnline();

    expect(app.current.session).toEqual({ userId: null, isExpired: true });
  });
});

describe('after a forced sign-out', () => {
  async function expireSessionWithQueue() {
    const { serverAccount } = await launchWithQueuedInspection();
    network.api.endAllSessions();
    await goOnline();
    return serverAccount;
  }

  it('sends the queue when the same account signs in', async () => {
    const serverAccount = await expireSessionWithQueue();

    await signInAs(EMAIL);

    expect(serverAccount.inspections).toHaveLength(1);
  });

  it('shows another account neither the queue nor the cache', async () => {
    await expireSessionWithQueue();

    await signInAs('alex@example.com');
    const app = await launchApp();

    expect(app.current).toMatchObject({ vehicles: [], inspections: [], queuedCount: 0 });
  });
});

describe('a confirmed sign-out', () => {
  it('deletes all local data, even offline', async () => {
    await launchWithQueuedInspection();

    await runAction(signOut);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(listFileUris('/accounts/')).toEqual([]);
    expect(device.keychain.size).toBe(0);
  });

  it('revokes the refresh token', async () => {
    await signInAs();

    await runAction(signOut);

    expect(countRequests('POST /auth/sign-out')).toBe(1);
  });
});

describe('account deletion', () => {
  it('deletes all local data', async () => {
    await signInWithVehicle();
    await launchApp();

    await runAction(deleteAccountAndSignOut);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps the session and the queue when the request fails', async () => {
    const { app, serverAccount } = await launchWithQueuedInspection();

    await expect(deleteAccountAndSignOut()).rejects.toThrow('Network Error');

    expect(app.current).toMatchObject({
      session: { userId: serverAccount.user.id },
      queuedCount: 1,
    });
  });
});

describe('parseReleaseApiUrl', () => {
  it.each([
    [' https://api.example.com/ ', 'https://api.example.com'],
    ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ])('accepts "%s"', (setting, expectedUrl) => {
    expect(parseReleaseApiUrl(setting)).toBe(expectedUrl);
  });

  it.each([undefined, 'http://api.example.com', 'http://localhost.example.com'])(
    'rejects %s',
    (setting) => {
      expect(() => parseReleaseApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL');
    },
  );
});
