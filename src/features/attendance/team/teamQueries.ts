import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  queryOptions,
  type QueryState,
} from '@tanstack/react-query';

import {
  listTeamCountsQueryKey,
  listTeamMembersInfiniteQueryKey,
} from '@/services/generated/@tanstack/react-query.gen';
import { listTeamCounts, listTeamMembers } from '@/services/generated/sdk.gen';
import type { TeamCount, TeamMemberPage } from '@/services/generated/types.gen';
import { MINUTE_MS, SECOND_MS } from '@/utils/dates';

export type MemberGroup = TeamCount['group'];
export type TeamScope = { date: string; dept?: string };
export type MemberFilter = { group?: MemberGroup; search?: string };

const MIN_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

/** The server sends a small team whole, in one page. */
export function isLargeTeam(data: InfiniteData<TeamMemberPage> | undefined): boolean {
  return Boolean(data?.pages[0]?.nextCursor);
}

type CachedQuery<Data> = { state: QueryState<Data> };

/**
 * A large team clocks in many times a second, and each invalidation would cancel the previous
 * refetch. A throttled query ignores invalidations while it is `static`, and polls for them later.
 */
function createRefetchOptions<Data>(isThrottled: (data: Data | undefined) => boolean) {
  return {
    staleTime({ state }: CachedQuery<Data>) {
      const isRecent = Date.now() - state.dataUpdatedAt < MIN_REFETCH_INTERVAL_MS;
      const isDeferred = isThrottled(state.data) && (isRecent || state.fetchStatus === 'fetching');
      return isDeferred ? ('static' as const) : MIN_REFETCH_INTERVAL_MS;
    },
    // The socket reports clock events, but not that a shift has begun without one.
    refetchInterval: ({ state }: CachedQuery<Data>) =>
      state.isInvalidated ? MIN_REFETCH_INTERVAL_MS : MINUTE_MS,
  };
}

/** Skips the empty pages that a `group` filter can produce, which would read as "no one". */
async function fetchMemberPage(
  query: TeamScope & MemberFilter & { cursor?: string },
  signal: AbortSignal,
): Promise<TeamMemberPage> {
  const { data: page } = await listTeamMembers({ query, signal });
  return page.results.length === 0 && page.nextCursor
    ? fetchMemberPage({ ...query, cursor: page.nextCursor }, signal)
    : page;
}

/** Each page counts a part of the team, so only the complete list is ever returned. */
async function fetchAllCounts(
  query: TeamScope & { cursor?: string },
  signal: AbortSignal,
): Promise<TeamCount[]> {
  const { data: page } = await listTeamCounts({ query, signal });
  if (!page.nextCursor) return page.results;
  const laterCounts = await fetchAllCounts({ ...query, cursor: page.nextCursor }, signal);
  return [...page.results, ...laterCounts];
}

export function createMemberQueryOptions(scope: TeamScope, filter: MemberFilter = {}) {
  const query = { ...scope, ...filter };
  const hasFilter = Boolean(filter.group ?? filter.search);
  return infiniteQueryOptions({
    queryKey: listTeamMembersInfiniteQueryKey({ query }) as QueryKey,
    queryFn: ({ pageParam, signal }) => fetchMemberPage({ ...query, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    ...createRefetchOptions<InfiniteData<TeamMemberPage>>((data) => hasFilter || isLargeTeam(data)),
  });
}

export function createCountQueryOptions(scope: TeamScope) {
  return queryOptions({
    queryKey: listTeamCountsQueryKey({ query: scope }),
    queryFn: ({ signal }) => fetchAllCounts(scope, signal),
    ...createRefetchOptions<TeamCount[]>(() => true),
  });
}
