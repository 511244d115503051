import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import type { ReviewFilter } from '@/components/review/ReviewList';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import {
  getClaimOptions,
  listClaimApprovalsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { Claim } from '@/services/generated/types.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

/** The tags of the queries that any change to a claim affects. */
export const CLAIM_TAGS = ['claims', 'approvals', 'home'] as const;

export function useClaimApprovals(filter: ReviewFilter, { enabled = true } = {}) {
  return useInfiniteQuery({
    ...listClaimApprovalsInfiniteOptions({ query: filter }),
    ...CURSOR_PAGING,
    enabled,
  });
}

/** Returns a function that shows a write's result at once and refetches the lists and counts. */
export function useClaimCacheUpdate(): (claim: Claim) => void {
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateTags(CLAIM_TAGS);
  return (claim) => {
    queryClient.setQueryData(getClaimOptions({ path: { id: claim.id } }).queryKey, claim);
    invalidateQueries();
  };
}
