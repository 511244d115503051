import { useQueryClient } from '@tanstack/react-query';

import { useSocketConnect, useSocketEvent } from '@/hooks/useSocketEvent';
import type { Message, Notification, UnreadUpdate } from '@/services/generated/types.gen';
import { invalidateTags } from '@/services/queryClient';

import { CHAT_TAGS, forgetChannel, storeUnreadUpdate } from './channelCache';
import { isChangeKind } from './messageText';
import { useOutbox } from './outbox/useOutbox';
import { storeMessage } from './threadCache';

/** Keeps chat's queries current and resends unsent messages, whichever screen is open. */
export function useChatSync(): void {
  const queryClient = useQueryClient();
  const outbox = useOutbox();

  useSocketEvent<Message>('message:new', (message) => {
    storeMessage(queryClient, message);
    // The event also confirms a message whose acknowledgement was lost.
    outbox.removeMessage(message.id);
    if (isChangeKind(message.kind)) void invalidateTags(queryClient, CHAT_TAGS);
  });

  useSocketEvent<UnreadUpdate>('unread:update', (update) => storeUnreadUpdate(queryClient, update));

  useSocketEvent<Pick<Notification, 'targetType' | 'targetId'>>(
    'record:changed',
    ({ targetType, targetId }) => {
      if (targetType === 'channel' && targetId) forgetChannel(queryClient, targetId);
    },
  );

  useSocketConnect(() => {
    void outbox.resume();
    // A request that began before this connection can miss a message, on the first connection too.
    void queryClient
      .cancelQueries({ queryKey: [{ tags: CHAT_TAGS }] })
      .then(() => invalidateTags(queryClient, CHAT_TAGS));
  });
}
