import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { listPayYearsOptions } from '@/services/generated/@tanstack/react-query.gen';
import { hasTag } from '@/services/queryClient';

/**
 * A publication or withdrawal changes the year totals. The cached payslips are then removed, so
 * that a withdrawn one does not stay readable offline.
 */
export function usePayslipSync(): void {
  const queryClient = useQueryClient();
  const { data: payYears } = useQuery({
    ...listPayYearsOptions(),
    enabled: ({ state }) => state.data !== undefined,
    refetchOnWindowFocus: false,
  });
  const previousPayYears = useRef(payYears);

  useEffect(() => {
    if (previousPayYears.current && previousPayYears.current !== payYears) {
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ queryKey }) => hasTag(queryKey, ['payslips']),
      });
    }
    previousPayYears.current = payYears;
  }, [payYears, queryClient]);
}
