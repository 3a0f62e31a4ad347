import { describe, expect, onTestFinished } from 'vitest';

import { createApiClient, type ApiClient } from '@/dev/api-client';

import { startApiProcess } from '../support/server-process';
import { createTestEmail } from '../support/test-user';
import { countByStatus, expectProblem } from './assertions';
import { createFailedInspection } from './backend-state';
import { createBackendTest } from './fixtures';

const test = createBackendTest({
  settings: {
    TRUSTED_PROXY: 'loopback',
    RATE_LIMIT_CODES_PER_EMAIL: '2',
    RATE_LIMIT_CODES_PER_CLIENT: '3',
    RATE_LIMIT_VERIFICATIONS_PER_EMAIL: '2',
    RATE_LIMIT_VERIFICATIONS_PER_CLIENT: '3',
    RATE_LIMIT_UPLOADS_PER_USER: '3',
    UNCOUNTED_ATTEMPTS_PER_DAY: '2',
  },
});

test.beforeEach(async ({ backend }) => {
  await backend.database.query('delete from rate_limits');
});

// Documentation addresses, used only as header values.
const CLIENT_ADDRESSES = ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4'];

/** Sends one request for each X-Forwarded-For value, and counts the responses by status. */
async function sendAuthRequests(
  client: ApiClient,
  path: string,
  forwardedForValues: string[],
  email?: string,
) {
  const requests = forwardedForValues.map((forwardedFor) =>
    client.sendRequest(
      'POST',
      path,
      { email: email ?? createTestEmail(), code: '000000' },
      { 'X-Forwarded-For': forwardedFor },
    ),
  );
  return countByStatus(await Promise.all(requests));
}

describe.each([
  ['/auth/code', 204],
  ['/auth/verify', 400],
])('%s', (path, unlimitedStatus) => {
  test('is limited for each e-mail address', async ({ backend }) => {
    const counts = await sendAuthRequests(
      backend.anonymousClient,
      path,
      CLIENT_ADDRESSES,
      createTestEmail(),
    );
    expect(counts).toEqual({ [unlimitedStatus]: 2, 429: 2 });
  });

  test('is limited for each client', async ({ backend }) => {
    const counts = await sendAuthRequests(
      backend.anonymousClient,
      path,
      Array(4).fill('192.0.2.1'),
    );
    expect(counts).toEqual({ [unlimitedStatus]: 3, 429: 1 });
  });
});

describe('client address', () => {
  test('comes from X-Forwarded-For behind a trusted proxy', async ({ backend }) => {
    expect(await sendAuthRequests(backend.anonymousClient, '/auth/code', CLIENT_ADDRESSES)).toEqual(
      { 204: 4 },
    );
  });

  test('ignores entries that the client added before the proxy', async ({ backend }) => {
    const headerValues = CLIENT_ADDRESSES.map(
      (spoofedAddress) => `${spoofedAddress}, 198.51.100.7`,
    );
    expect(await sendAuthRequests(backend.anonymousClient, '/auth/code', headerValues)).toEqual({
      204: 3,
      429: 1,
    });
  });

  test('is the whole /64 network for IPv6', async ({ backend }) => {
    const headerValues = ['2001:db8::1', '2001:db8::2', '2001:db8::a:3', '2001:db8::b:4'];
    expect(await sendAuthRequests(backend.anonymousClient, '/auth/code', headerValues)).toEqual({
      204: 3,
      429: 1,
    });
  });

  test('is the socket address without TRUSTED_PROXY, counted across API processes', async ({
    backend,
  }) => {
    const secondApi = await startApiProcess({ ...backend.settings, TRUSTED_PROXY: '' });
    onTestFinished(() => secondApi.stop());
    await backend.anonymousClient.post('/auth/code', { email: createTestEmail() });
    expect(
      await sendAuthRequests(createApiClient(secondApi.url), '/auth/code', CLIENT_ADDRESSES),
    ).toEqual({ 204: 2, 429: 2 });
  });
});

test('uploads are limited for each user, with Retry-After', async ({ user, vehicle }) => {
  await Promise.all(
    Array.from({ length: 3 }, () => user.submitInspection(vehicle.id, { position: 'RL' })),
  );
  const response = await user.submitInspection(vehicle.id);
  expectProblem(response, 'rate_limited');
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(3000);
});

describe('daily cap on uncounted attempts', () => {
  async function reachDailyCap(backend, user, vehicle) {
    await createFailedInspection(backend, user, vehicle.id);
    return createFailedInspection(backend, user, vehicle.id);
  }

  test('rejects a further attempt', async ({ backend, user, vehicle }) => {
    const { id } = await reachDailyCap(backend, user, vehicle);
    expectProblem(await user.post(`/inspections/${id}/retry`), 'rate_limited');
  });

  test('resets on the next UTC day', async ({ backend, user, vehicle }) => {
    const { id } = await reachDailyCap(backend, user, vehicle);
    await backend.database.query(
      'update entitlements set uncounted_attempt_date = uncounted_attempt_date - 1',
    );
    expect((await user.post(`/inspections/${id}/retry`)).status).toBe(200);
  });

  test('ignores attempts that used a scan', async ({ user, vehicle }) => {
    await user.completeInspection(vehicle.id);
    await user.completeInspection(vehicle.id);
    expect((await user.submitInspection(vehicle.id)).status).toBe(201);
  });
});
