import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { SECOND_MS } from '@/utils/dates';

import { getApiError } from './apiErrors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // Errors are not persisted, so a deleted record would reappear after a restart.
      onError(error, query) {
        if (getApiError(error)?.status === HttpStatusCode.NotFound)
          query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // A failure shows Retry at once; a silent retry would double the 15 s timeout.
      // Data is never collected, because an unused query is what an offline screen shows.
      queries: { retry: false, staleTime: 30 * SECOND_MS, gcTime: Infinity },
      // By default an offline mutation pauses and is sent later, without the user knowing.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** A generated query's tag is the first segment of its path: `claims` for GET /claims/:id. */
export function hasTag(queryKey: QueryKey, tags: readonly string[]): boolean {
  const [{ tags: queryTags = [] }] = queryKey as [{ tags?: readonly string[] }];
  return queryTags.some((tag) => tags.includes(tag));
}

export function invalidateTags(queryClient: QueryClient, tags: readonly string[]): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => hasTag(queryKey, tags) });
}

export type Page<Item> = { results: Item[]; nextCursor: string | null };

/** Spread after a generated `…InfiniteOptions()` of a cursor-paged list. */
export const CURSOR_PAGING = {
  initialPageParam: {},
  // Without it, TypeScript infers no data type from the generated options.
  select: undefined,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};
