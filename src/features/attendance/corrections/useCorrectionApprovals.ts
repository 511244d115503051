import { useInfiniteQuery } from '@tanstack/react-query';

import type { ReviewFilter } from '@/components/review/ReviewList';
import { listCorrectionApprovalsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

export function useCorrectionApprovals(filter: ReviewFilter, { enabled = true } = {}) {
  return useInfiniteQuery({
    ...listCorrectionApprovalsInfiniteOptions({ query: filter }),
    ...CURSOR_PAGING,
    enabled,
  });
}
