import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { listMessages } from '@/services/generated/sdk.gen';
import type { Message } from '@/services/generated/types.gen';

import { storeOlderMessages } from '../threadCache';
import type { UnreadRange } from './threadEntries';

/** With more unread messages than this, a thread opens at its end. */
const MAX_PRELOADED_UNREAD_COUNT = 200;

/** Loads the pages before `messages`: on request, and by itself back to the first unread message. */
export function useOlderMessages(
  channelId: string,
  messages: Message[],
  unreadRange: UnreadRange | null,
) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const firstSequence = messages[0]?.sequence ?? 1;
  const {
    mutate: requestPage,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (before: number) => listMessages({ path: { id: channelId }, query: { before } }),
    onSuccess: ({ data }) => storeOlderMessages(queryClient, channelId, data.results),
  });
  const canLoad = isOnline && firstSequence > 1;
  const isLoadingUnread =
    canLoad &&
    !isError &&
    unreadRange !== null &&
    unreadRange.last - unreadRange.after <= MAX_PRELOADED_UNREAD_COUNT &&
    firstSequence > unreadRange.after + 1;

  useEffect(() => {
    if (isLoadingUnread && !isPending) requestPage(firstSequence);
  }, [isLoadingUnread, isPending, firstSequence, requestPage]);

  return {
    canLoad,
    isLoading: isPending,
    isLoadingUnread,
    loadPage(): void {
      if (canLoad && !isPending) requestPage(firstSequence);
    },
  };
}
