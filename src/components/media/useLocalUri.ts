import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { getLocalUri, type MediaLocation } from '@/services/mediaFiles';

/** A query for the URI of `file` on the phone, which downloads it first when necessary. */
export function useLocalUri(
  file: MediaLocation | null,
  options: Parameters<typeof getLocalUri>[2],
) {
  const services = useServices();
  const location = file && ('path' in file ? file.path : file.url);
  return useQuery({
    queryKey: [{ localUri: location, isKeptOffline: options?.isKeptOffline }],
    queryFn: file ? () => getLocalUri(services, file, options) : skipToken,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    // The copy can be deleted at any time, so it is looked up again on each visit.
    gcTime: 0,
    meta: { persist: false },
  });
}
