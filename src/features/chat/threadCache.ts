/** One query for each thread. Refetching it asks only for the messages that the phone lacks. */
import { type QueryClient, queryOptions } from '@tanstack/react-query';

import { listMessages } from '@/services/generated/sdk.gen';
import type { ListMessagesData, Message } from '@/services/generated/types.gen';

import { CHAT_TAGS, storeLastMessage } from './channelCache';
import { getLastConsecutiveSequence, hasSequenceGap, mergeMessages } from './messageSequences';

/** Further behind than this, the thread starts again from the latest page. */
const MAX_CATCH_UP_PAGE_COUNT = 4;
/** What a closed thread keeps for offline reading. */
const KEPT_MESSAGE_COUNT = 50;

const getThreadKey = (id: string) => [{ thread: true, tags: CHAT_TAGS, path: { id } }];

function getCachedMessages(queryClient: QueryClient, channelId: string): Message[] {
  return queryClient.getQueryData<Message[]>(getThreadKey(channelId)) ?? [];
}

async function fetchThread(
  queryClient: QueryClient,
  channelId: string,
  signal: AbortSignal,
): Promise<Message[]> {
  const fetchPage = async (query: ListMessagesData['query']) =>
    (await listMessages({ path: { id: channelId }, query, signal })).data;

  let messages = getCachedMessages(queryClient, channelId);
  for (
    let pageCount = 0;
    messages.length > 0 && pageCount < MAX_CATCH_UP_PAGE_COUNT;
    pageCount += 1
  ) {
    const page = await fetchPage({ after: getLastConsecutiveSequence(messages) });
    // The cache is read again because the socket can have added to it during the request.
    messages = mergeMessages(getCachedMessages(queryClient, channelId), [
      ...messages,
      ...page.results,
    ]);
    if (page.nextCursor === null && !hasSequenceGap(messages)) return messages;
  }

  const { results } = await fetchPage({});
  const firstSequence = results[0]?.sequence ?? 0;
  return mergeMessages(getCachedMessages(queryClient, channelId), results).filter(
    (message) => message.sequence >= firstSequence,
  );
}

export function getThreadOptions(channelId: string) {
  return queryOptions({
    queryKey: getThreadKey(channelId),
    queryFn: ({ client, signal }) => fetchThread(client, channelId, signal),
    // Each mount, reconnect and return to the foreground checks for missed messages.
    staleTime: 0,
  });
}

/** Ignores a page that no longer adjoins the thread, which has been trimmed or restarted. */
export function storeOlderMessages(
  queryClient: QueryClient,
  channelId: string,
  page: Message[],
): void {
  const messages = getCachedMessages(queryClient, channelId);
  if (messages[0] && page.at(-1)?.sequence === messages[0].sequence - 1) {
    queryClient.setQueryData(getThreadKey(channelId), [...page, ...messages]);
  }
}

export function trimClosedThread(queryClient: QueryClient, channelId: string): void {
  const queryKey = getThreadKey(channelId);
  queryClient.setQueriesData<Message[]>({ queryKey, type: 'inactive' }, (messages) =>
    messages?.slice(-KEPT_MESSAGE_COUNT),
  );
}

/** Takes a message from `message:new` or from an acknowledgement, in any order and repeatedly. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  storeLastMessage(queryClient, message);
  const queryKey = getThreadKey(message.channelId);
  if (!queryClient.getQueryState(queryKey)) return;
  const messages = mergeMessages(getCachedMessages(queryClient, message.channelId), [message]);
  queryClient.setQueryData(queryKey, messages);
  trimClosedThread(queryClient, message.channelId);
  if (hasSequenceGap(messages)) {
    // A request in progress sees the gap by itself.
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}
