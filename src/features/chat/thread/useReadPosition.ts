import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useEmployee } from '@/hooks/useEmployee';
import { useIsOnline } from '@/hooks/useIsOnline';
import { markChannelReadMutation } from '@/services/generated/@tanstack/react-query.gen';
import type { Channel, Message } from '@/services/generated/types.gen';

import { storeUnreadUpdate } from '../channelCache';
import { getLastConsecutiveSequence } from '../messageSequences';
import type { UnreadRange } from './threadEntries';

const getIsForeground = () => focusManager.isFocused();

type ReadPositionOptions = { channel: Channel; messages: Message[]; isFetching: boolean };

/**
 * Marks messages read while the thread is on screen. Returns what was unread when it opened, or
 * null until the server has confirmed that.
 */
export function useReadPosition({
  channel,
  messages,
  isFetching,
}: ReadPositionOptions): UnreadRange | null {
  const { id, lastReadSequence, unreadCount } = channel;
  const queryClient = useQueryClient();
  const viewerId = useEmployee().id;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, getIsForeground);
  const { mutate: markRead } = useMutation({
    ...markChannelReadMutation(),
    onSuccess: (update) => storeUnreadUpdate(queryClient, update),
  });
  const [unreadRange, setUnreadRange] = useState<UnreadRange | null>(null);
  const sequence = getLastConsecutiveSequence(messages);
  if (!unreadRange && !isFetching) {
    // Sending does not advance `lastReadSequence`, so later messages can all be the viewer's own.
    setUnreadRange({ after: unreadCount > 0 ? lastReadSequence : sequence, last: sequence });
  }

  const hasUnread = messages.some(
    (message) => message.sequence > lastReadSequence && message.sender.id !== viewerId,
  );
  // Each refetch runs the effect again, which repeats a request that failed.
  const shouldMarkRead = hasUnread && !isFetching && isOnline && isFocused && isForeground;
  useEffect(() => {
    if (shouldMarkRead) markRead({ path: { id }, body: { sequence } });
  }, [shouldMarkRead, id, sequence, markRead]);

  return unreadRange;
}
