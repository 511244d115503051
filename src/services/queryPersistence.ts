import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import { getAccountStorageKey } from './accountStorage';
import { hasTag } from './queryClient';

/** Android reads at most 2 MB a row, and the clock queue shares the database's 6 MB. */
const MAX_CACHE_BYTES = 900_000;

/** Increase when a response changes shape, so that an upgraded app drops the older cache. */
const CACHE_VERSION = 3;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function reduceToFirstPage({ state, ...query }: PersistedQuery): PersistedQuery {
  const data = isInfiniteData(state.data)
    ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
    : state.data;
  // An axios error holds the request's bearer token, so no error is stored.
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function getPriority({ queryKey, state }: PersistedQuery): number {
  return hasTag(queryKey, ['home']) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Keeps Home, then the most recently updated queries that fit in MAX_CACHE_BYTES. */
export function serializeCache(cache: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: PersistedQuery[] = [];
  let byteCount = 0;
  const candidates = cache.clientState.queries.map(reduceToFirstPage);
  for (const query of candidates.sort((a, b) => getPriority(b) - getPriority(a))) {
    const queryByteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount + queryByteCount > MAX_CACHE_BYTES) continue;
    byteCount += queryByteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export function createQueryPersistence(queryClient: QueryClient) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getAccountStorageKey('queryCache'),
    serialize: serializeCache,
  });
  let unsubscribe = () => {};

  return {
    async restoreCache(employeeId: string): Promise<void> {
      const [stopPersisting, restoration] = persistQueryClient({
        queryClient,
        persister,
        buster: `${CACHE_VERSION}:${employeeId}`,
        maxAge: Infinity,
        dehydrateOptions: {
          // The default drops a query whose latest refetch failed, although it still has data.
          shouldDehydrateQuery: ({ state, meta }) =>
            state.data !== undefined && meta?.persist !== false,
        },
      });
      unsubscribe = stopPersisting;
      // An unreadable cache is discarded by the library and must not block the launch.
      await restoration.catch(() => {});
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },

    clearCache(): void {
      // Clearing first replaces the content of a write that the persister is still delaying.
      queryClient.clear();
      unsubscribe();
    },
  };
}
