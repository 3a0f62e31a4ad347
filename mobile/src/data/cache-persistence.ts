import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type DehydratedState } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { getAccountPath } from './account-storage';
import { isServerQuery, queryClient } from './query-client';
import { ACCOUNT_KEY, getInspectionListKey, VEHICLES_KEY } from './query-keys';

// Android cannot read an AsyncStorage row over 2 MB. The JSON is almost all single-byte characters.
const MAX_CACHE_LENGTH = 1_200_000;
const MAX_PAGES_PER_LIST = 3;
const WRITE_INTERVAL_MS = 250;
const TAB_QUERY_HASHES = [ACCOUNT_KEY, VEHICLES_KEY, getInspectionListKey({})].map((key) =>
  hashKey(key),
);

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

type DehydratedQuery = DehydratedState['queries'][number];

function truncatePages(data: unknown): unknown {
  const pagedData = pagedDataSchema.safeParse(data).data;
  if (!pagedData) return data;
  return {
    pages: pagedData.pages.slice(0, MAX_PAGES_PER_LIST),
    pageParams: pagedData.pageParams.slice(0, MAX_PAGES_PER_LIST),
  };
}

/** Drops the error of a failed refetch, whose request config holds the bearer token. */
function sanitiseQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function getPriority({ queryHash, state }: DehydratedQuery): number {
  return TAB_QUERY_HASHES.includes(queryHash) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Keeps the tabs' queries, then the most recently updated ones, up to `MAX_CACHE_LENGTH`. */
function serialiseCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(sanitiseQuery)
    .sort((first, second) => getPriority(second) - getPriority(first));
  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    totalLength += JSON.stringify(query).length;
    if (totalLength > MAX_CACHE_LENGTH) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the cache of `userId` and saves each change until the returned function is called. */
export async function openPersistedCache(userId: string): Promise<() => void> {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: getAccountPath(userId, 'cache.v1'),
    serialize: serialiseCache,
    throttleTime: WRITE_INTERVAL_MS,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can run after sign-out has deleted the row.
      setItem: (key, value) => (isOpen ? AsyncStorage.setItem(key, value) : undefined),
    },
  });

  queryClient.clear();
  // On failure the persister deletes the unreadable row, and the queries refill it.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(console.warn);
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, which is every query while offline.
      shouldDehydrateQuery: (query) => isServerQuery(query) && query.state.data !== undefined,
    },
  });

  return () => {
    isOpen = false;
    unsubscribe();
    queryClient.clear();
  };
}
