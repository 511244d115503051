import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { CURSOR_PAGING } from '@/services/queryClient';

/** The search term, and the request and query options of the list that it filters. */
export function useSearch() {
  const isOnline = useIsOnline();
  const [term, setTerm] = useState('');
  return {
    setTerm,
    request: term === '' ? undefined : { query: { search: term } },
    queryOptions: {
      ...CURSOR_PAGING,
      // Offline, the previous results would stay and look like matches.
      placeholderData: isOnline ? keepPreviousData : undefined,
      meta: { persist: term === '' },
    },
  };
}

export type Search = ReturnType<typeof useSearch>;
