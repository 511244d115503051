import { useQuery } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useEffect } from 'react';

import type { QueryState } from '@/components/QueryView';
import { getApiError } from '@/services/apiErrors';
import { getDocumentOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { Document } from '@/services/generated/types.gen';

import { useSavedCopy, useSavedDocuments } from './useSavedDocuments';

/** Gives the server's document, or the phone's copy until that arrives, and updates the copy. */
export function useDocument(id: string) {
  const { saveCopy, removeCopies } = useSavedDocuments();
  const { data: savedCopy, isPending: isReadingCopy } = useSavedCopy(id);
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    ...getDocumentOptions({ path: { id } }),
    meta: { persist: false },
  });
  const isDeleted = getApiError(error)?.status === HttpStatusCode.NotFound;
  const isCopyOutdated = !isReadingCopy && !isDeleted && savedCopy?.version !== data?.version;

  // `dataUpdatedAt` makes each refetch retry a save that failed.
  useEffect(() => {
    if (data && isCopyOutdated) saveCopy(data);
  }, [data, dataUpdatedAt, isCopyOutdated, saveCopy]);

  useEffect(() => {
    if (isDeleted) removeCopies((savedId) => savedId === id);
  }, [id, isDeleted, removeCopies]);

  const query: QueryState<Document> = {
    data: data ?? savedCopy ?? undefined,
    error,
    isFetching,
    refetch,
  };
  return { query, isReadingCopy, savedVersion: savedCopy?.version };
}
