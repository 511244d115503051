/** Applies socket events to the cached conversation list, channels and tab badge. */
import type { QueryClient } from '@tanstack/react-query';

import {
  getChannelQueryKey,
  getHomeQueryKey,
  listChannelsInfiniteQueryKey,
} from '@/services/generated/@tanstack/react-query.gen';
import type { Channel, Home, Message, UnreadUpdate } from '@/services/generated/types.gen';
import { listItems, type PagedData, prependItem, replaceItem } from '@/services/pagedData';

export const CHAT_TAGS = ['channels'];

const getChannelKey = (id: string) => getChannelQueryKey({ path: { id } });

const findChannel = (data: PagedData<Channel> | undefined, id: string) =>
  listItems(data).find((channel) => channel.id === id);

export function findListedChannel(queryClient: QueryClient, id: string): Channel | undefined {
  return findChannel(queryClient.getQueryData(listChannelsInfiniteQueryKey()), id);
}

export function storeChannel(queryClient: QueryClient, channel: Channel): void {
  queryClient.setQueryData(getChannelKey(channel.id), channel);
}

/** `getChanges` returns null for an event that is older than the cached channel. */
function updateChannel(
  queryClient: QueryClient,
  id: string,
  getChanges: (channel: Channel) => Partial<Channel> | null,
): void {
  const lists = { queryKey: listChannelsInfiniteQueryKey() };
  queryClient.setQueryData<Channel>(
    getChannelKey(id),
    (channel) => channel && { ...channel, ...getChanges(channel) },
  );
  queryClient.setQueriesData<PagedData<Channel>>(lists, (data) => {
    const channel = findChannel(data, id);
    const changes = channel && getChanges(channel);
    if (!data || !changes) return undefined;
    return (changes.lastMessage ? prependItem : replaceItem)(data, { ...channel, ...changes });
  });
  // The response to a request in progress can be older than the event.
  if (!findListedChannel(queryClient, id) || queryClient.isFetching(lists) > 0) {
    void queryClient.invalidateQueries(lists);
  }
}

export function storeLastMessage(queryClient: QueryClient, message: Message): void {
  updateChannel(queryClient, message.channelId, ({ lastMessage }) =>
    message.sequence > (lastMessage?.sequence ?? 0) ? { lastMessage: message } : null,
  );
}

export function storeUnreadUpdate(queryClient: QueryClient, update: UnreadUpdate): void {
  const { channelId, lastReadSequence, unreadCount, totalUnreadCount } = update;
  updateChannel(queryClient, channelId, (channel) =>
    lastReadSequence >= channel.lastReadSequence ? { lastReadSequence, unreadCount } : null,
  );
  const homeKey = getHomeQueryKey();
  queryClient.setQueryData<Home>(
    homeKey,
    (home) => home && { ...home, chat: { unreadCount: totalUnreadCount } },
    // The rest of Home is no fresher than before.
    { updatedAt: queryClient.getQueryState(homeKey)?.dataUpdatedAt },
  );
  if (queryClient.isFetching({ queryKey: homeKey }) > 0) {
    void queryClient.invalidateQueries({ queryKey: homeKey });
  }
}

/** Removes what the phone holds of a group that the employee has left. */
export function forgetChannel(queryClient: QueryClient, id: string): void {
  void queryClient.resetQueries({ queryKey: [{ tags: CHAT_TAGS, path: { id } }] });
  void queryClient.invalidateQueries({ queryKey: listChannelsInfiniteQueryKey() });
}
