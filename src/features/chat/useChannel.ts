import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getChannelOptions } from '@/services/generated/@tanstack/react-query.gen';

import { findListedChannel } from './channelCache';

/** Starts from the conversation list's copy, so that a thread opens at once and offline. */
export function useChannel(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getChannelOptions({ path: { id } }),
    initialData: () => findListedChannel(queryClient, id),
    staleTime: 0,
  });
}
