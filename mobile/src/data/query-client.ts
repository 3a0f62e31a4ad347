import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';

import { isRejection } from '../api/errors';
import { isOnline } from '../services/connectivity';
import { DEVICE_KEY_PREFIX } from './query-keys';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

// networkMode `always` makes an offline request fail at once; the default pauses it indefinitely.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && isOnline() && !isRejection(error),
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // Screens offer only the actions that the cache allows, so a rejection suggests a stale cache.
    onError(error) {
      if (isRejection(error)) void invalidateServerQueries();
    },
  }),
});

export function isServerQuery({ queryKey }: Query): boolean {
  return queryKey[0] !== DEVICE_KEY_PREFIX;
}

/** Marks all server data as stale and refetches the mounted queries. Never rejects. */
export function invalidateServerQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: isServerQuery });
}
