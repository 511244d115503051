import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { QueryState } from '@/components/QueryView';
import { useIsOnline } from '@/hooks/useIsOnline';
import { listDocumentsOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { DocumentListItem } from '@/services/generated/types.gen';

import { containsAllTerms, splitSearchTerms } from './searchTerms';
import { useSavedDocuments } from './useSavedDocuments';

/** Gives every document. It also deletes the phone's copies of those that HR has removed. */
export function useAllDocuments(): QueryState<DocumentListItem[]> {
  const { savedDocuments = [], removeCopies } = useSavedDocuments();
  const { data, error, isFetching, isFetchedAfterMount, isSuccess, refetch } =
    useQuery(listDocumentsOptions());
  // A cached list may predate a document that was opened by its link.
  const currentDocuments = isFetchedAfterMount && isSuccess ? data : undefined;

  useEffect(() => {
    if (currentDocuments) removeCopies((id) => currentDocuments.every((item) => item.id !== id));
  }, [currentDocuments, removeCopies]);

  // The bounded query cache can drop the list while the copies remain.
  const savedItems = savedDocuments.map((entry) => ({ ...entry, snippet: '' }));
  const fallback = !isFetching && savedItems.length > 0 ? savedItems : undefined;
  return { data: data ?? fallback, error, isFetching, refetch };
}

/** Searches the documents' text on the server, or only their titles while it cannot be reached. */
export function useDocumentSearch(search: string, documents: DocumentListItem[]) {
  const isOnline = useIsOnline();
  const terms = splitSearchTerms(search);
  const { data, isError } = useQuery({
    ...listDocumentsOptions({ query: { search } }),
    enabled: terms.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

  if (terms.length === 0) return { terms, matches: documents, isTitlesOnly: false };
  if (isOnline && !isError) return { terms, matches: data, isTitlesOnly: false };
  const matches = documents.filter(({ title, category }) =>
    containsAllTerms(`${title} ${category}`, terms),
  );
  return { terms, matches, isTitlesOnly: true };
}
