import { useInfiniteQuery } from '@tanstack/react-query';

import type { ReviewFilter } from '@/components/review/ReviewList';
import { listLeaveApprovalsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

export function useLeaveApprovals(filter: ReviewFilter, { enabled = true } = {}) {
  return useInfiniteQuery({
    ...listLeaveApprovalsInfiniteOptions({ query: filter }),
    ...CURSOR_PAGING,
    enabled,
  });
}
