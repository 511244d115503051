import { dehydrate } from '@tanstack/react-query';
import { createMessage, createMessages } from '@testing/chatFixtures';
import { createEmployee } from '@testing/fixtures';
import fc from 'fast-check';

import type { Message } from '@/services/generated/types.gen';
import { createQueryClient } from '@/services/queryClient';
import { serializeCache } from '@/services/queryPersistence';

import { createThreadEntries } from './thread/threadEntries';
import { getThreadOptions, storeMessage } from './threadCache';

const THREAD_KEY = getThreadOptions('channel-1').queryKey;

describe('thread entries', () => {
  const createEntries = (messages: Message[], unreadRange = { after: 0, last: 0 }) =>
    createThreadEntries({
      messages,
      unsentMessages: [],
      viewer: createEmployee(),
      unreadRange,
      getCompanyDate: (instant) => instant.slice(0, 10),
    });

  it('groups one sender’s messages that are at most 5 minutes apart', () => {
    const entries = createEntries([
      createMessage(1),
      createMessage(2, { createdAt: '2027-03-01T09:05:00+08:00' }),
      createMessage(3, { createdAt: '2027-03-01T09:10:01+08:00' }),
      createMessage(4, { createdAt: '2027-03-01T09:10:02+08:00', sender: createEmployee() }),
    ]);

    expect(entries.map(({ startsGroup }) => startsGroup)).toEqual([true, false, true, true]);
  });

  it('separates dates', () => {
    const entries = createEntries([
      ...createMessages(2),
      createMessage(3, { createdAt: '2027-03-02T00:00:00+08:00' }),
    ]);

    expect(entries.map(({ separatorDate }) => separatorDate)).toEqual([
      '2027-03-01',
      null,
      '2027-03-02',
    ]);
  });

  it('marks the first unread message of someone else', () => {
    const messages = [
      createMessage(1),
      createMessage(2, { sender: createEmployee() }),
      createMessage(3),
    ];

    const entries = createEntries(messages, { after: 1, last: 3 });

    expect(entries.map(({ isFirstUnread }) => isFirstUnread)).toEqual([false, false, true]);
  });
});

describe('the thread cache', () => {
  it('keeps each message once and in order, however events are repeated or reordered', () => {
    const arrivals = fc.shuffledSubarray([1, 2, 3, 4, 5, 1, 2, 3, 4, 5], { minLength: 10 });
    fc.assert(
      fc.property(arrivals, (sequences) => {
        const queryClient = createQueryClient();
        queryClient.setQueryData(THREAD_KEY, []);
        sequences.forEach((sequence) => storeMessage(queryClient, createMessage(sequence)));
        expect(queryClient.getQueryData(THREAD_KEY)).toEqual(createMessages(5));
      }),
      { seed: 1 },
    );
  });

  it('keeps 50 messages of a closed thread', () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(THREAD_KEY, createMessages(500));

    storeMessage(queryClient, createMessage(501));

    expect(queryClient.getQueryData(THREAD_KEY)).toHaveLength(50);
  });

  it('stays under 1 MB with 100 threads of long messages', () => {
    const queryClient = createQueryClient();
    for (let index = 0; index < 100; index += 1) {
      queryClient.setQueryData(
        getThreadOptions(`channel-${index}`).queryKey,
        createMessages(50, { text: '好'.repeat(400) }),
      );
    }

    const storedCache = serializeCache({
      timestamp: 0,
      buster: '',
      clientState: dehydrate(queryClient),
    });

    expect(new TextEncoder().encode(storedCache).length).toBeLessThan(1_000_000);
  });
});
