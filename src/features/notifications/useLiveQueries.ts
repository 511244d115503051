import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useSocketConnect, useSocketEvent } from '@/hooks/useSocketEvent';
import type { Notification } from '@/services/generated/types.gen';
import { hasTag, invalidateTags } from '@/services/queryClient';

import { ALL_TARGET_TAGS, getTarget, INBOX_TAGS, type TargetReference } from './targets';

/** A batch of approvals sends one event for each record, which must not each cause a refetch. */
const BATCH_DELAY_MS = 150;

function useBatchedInvalidation(): (tags: string[]) => void {
  const queryClient = useQueryClient();
  const batch = useRef<{ tags: string[]; timer: ReturnType<typeof setTimeout> }>(null);
  useEffect(() => () => clearTimeout(batch.current?.timer), []);

  function invalidateBatch() {
    void invalidateTags(queryClient, batch.current?.tags ?? []);
    batch.current = null;
  }

  return (tags) => {
    if (batch.current) batch.current.tags.push(...tags);
    else batch.current = { tags: [...tags], timer: setTimeout(invalidateBatch, BATCH_DELAY_MS) };
  };
}

/** Refetches what socket events, or a gap in them, have made stale. */
export function useLiveQueries(): void {
  const queryClient = useQueryClient();
  const invalidateSoon = useBatchedInvalidation();

  useSocketEvent<TargetReference>('record:changed', ({ targetType }) =>
    invalidateSoon(getTarget(targetType).tags),
  );

  useSocketEvent<Notification>('notification:new', ({ targetType }) =>
    // The unread count in /home leaves chat messages out.
    invalidateSoon(
      targetType === 'channel' ? ['notifications'] : [...INBOX_TAGS, ...getTarget(targetType).tags],
    ),
  );

  useSocketConnect(({ isReconnect }) => {
    if (!isReconnect) return;
    void queryClient.invalidateQueries(
      { predicate: ({ queryKey }) => hasTag(queryKey, [...INBOX_TAGS, ...ALL_TARGET_TAGS]) },
      // Returning to the foreground or the network has usually started the same requests.
      { cancelRefetch: false },
    );
  });
}
