import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { CURSOR_PAGING } from '@/services/queryClient';

/** The state of a SearchField, and the request and query options of the list that it filters. */
export function useSearch() {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const term = useDebouncedValue(text.trim());
  return {
    fieldProps: { value: text, onChangeText: setText },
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
