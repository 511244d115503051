import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { Document } from '@/services/generated/types.gen';

import {
  listSavedDocuments,
  readSavedDocument,
  removeSavedDocuments,
  saveDocument,
} from './savedDocuments';

const QUERY_KEY = [{ savedDocuments: true }];
const STORAGE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  meta: { persist: false },
} as const;

export function useSavedDocuments() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: savedDocuments } = useQuery({
    ...STORAGE_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: listSavedDocuments,
  });
  const writeOptions = {
    // Mutations of one scope run in turn, so no update of the index is lost.
    scope: { id: 'savedDocuments' },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  };
  const { mutate: saveCopy } = useMutation({
    ...writeOptions,
    mutationFn: (document: Document) => saveDocument(services, document),
  });
  const { mutate: removeCopies } = useMutation({
    ...writeOptions,
    mutationFn: (isRemoved: (id: string) => boolean) => removeSavedDocuments(services, isRemoved),
  });
  return { savedDocuments, saveCopy, removeCopies };
}

export function useSavedCopy(id: string) {
  const services = useServices();
  return useQuery({
    ...STORAGE_QUERY_OPTIONS,
    queryKey: [...QUERY_KEY, id],
    queryFn: () => readSavedDocument(services, id),
  });
}
