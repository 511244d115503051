import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { listMessages } from '@/services/generated/sdk.gen';
import type { Message } from '@/services/generated/types.gen';

import { storeOlderMessages } from '../threadCache';

export function useOlderMessages(channelId: string, messages: Message[]) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const firstSequence = messages[0]?.sequence ?? 1;
  const request = useMutation({
    mutationFn: (before: number) => listMessages({ path: { id: channelId }, query: { before } }),
    onSuccess: ({ data }) => storeOlderMessages(queryClient, channelId, data.results),
  });
  const canLoad = isOnline && firstSequence > 1;

  return {
    canLoad,
    isLoading: request.isPending,
    loadPage(): void {
      if (canLoad && !request.isPending) request.mutate(firstSequence);
    },
  };
}
