import { setTimeout as delay } from 'node:timers/promises';

import { createApiClient } from '@/dev/api-client';

const RETRY_DELAY_MS = 1_000;
const MAX_ATTEMPT_COUNT = 150;

export interface RequestRecord {
  method: string;
  path: string;
  /** Null if the connection failed. */
  status: number | null;
}

export type RetryingClient = ReturnType<typeof createRetryingClient>;

/** Alternates between `apiUrls` and, like the app's queue, repeats after a 5xx or a network error. */
export function createRetryingClient(
  apiUrls: string[],
  requestLog: RequestRecord[],
  accessToken?: string,
) {
  const clients = apiUrls.map((apiUrl) => createApiClient(apiUrl, accessToken));
  let requestCount = 0;

  async function sendRequest(method: string, path: string, body?: unknown) {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const client = clients[requestCount++ % clients.length];
      const response = await client.sendRequest(method, path, body).catch(() => null);
      requestLog.push({ method, path, status: response?.status ?? null });
      if (response && response.status < 500) return response;
      await delay(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} failed ${MAX_ATTEMPT_COUNT} times`);
  }

  return { sendRequest };
}
