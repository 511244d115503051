import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import type { TeamCount, TeamMember } from '@/services/generated/types.gen';
import { invalidateTags } from '@/services/queryClient';

import {
  createCountQueryOptions,
  createMemberQueryOptions,
  isLargeTeam,
  type MemberFilter,
  type TeamScope,
} from './teamQueries';

function matchesFilter({ employee, groups }: TeamMember, { group, search = '' }: MemberFilter) {
  const text = `${employee.name} ${employee.dept}`.toLowerCase();
  return (!group || groups.includes(group)) && text.includes(search.toLowerCase());
}

function countMembers(members: TeamMember[]): TeamCount[] {
  return members.flatMap(({ groups }) => groups.map((group) => ({ group, memberCount: 1 })));
}

/** The phone counts and filters a small team, also offline. The server does so for a large one. */
export function useTeam(scope: TeamScope, filter: MemberFilter) {
  const queryClient = useQueryClient();
  const subscribed = useIsFocused();
  const team = useInfiniteQuery({ ...createMemberQueryOptions(scope), subscribed });
  const isLarge = isLargeTeam(team.data);
  const firstMembers = team.data?.pages[0]?.results;

  const memberQuery = useInfiniteQuery({
    ...createMemberQueryOptions(scope, isLarge ? filter : {}),
    subscribed,
    select(data) {
      if (isLarge) return data;
      const pages = data.pages.map((page) => ({
        ...page,
        results: page.results.filter((member) => matchesFilter(member, filter)),
      }));
      return { ...data, pages };
    },
  });
  const countQuery = useQuery({ ...createCountQueryOptions(scope), subscribed, enabled: isLarge });

  function refreshTeam() {
    const tagRefresh = invalidateTags(queryClient, ['attendance', 'approvals']);
    const throttledQueries = isLarge ? [memberQuery, countQuery] : [];
    const refetches = throttledQueries.map((query) => query.refetch({ cancelRefetch: false }));
    return Promise.all([tagRefresh, ...refetches]);
  }

  return {
    isLarge,
    /** The unfiltered first page: everyone, unless `isLarge`. */
    firstMembers,
    memberQuery,
    countQuery,
    counts: isLarge ? countQuery.data : firstMembers && countMembers(firstMembers),
    refreshTeam,
  };
}
