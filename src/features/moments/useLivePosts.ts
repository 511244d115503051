import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSocketConnect, useSocketEvent } from '@/hooks/useSocketEvent';
import type { Notification } from '@/services/generated/types.gen';
import { invalidateTags } from '@/services/queryClient';

import { MOMENT_TAGS, refreshPost } from './postCache';

/** For more changed posts than this, refetching the feed takes fewer requests. */
const MAX_REFRESHED_POST_COUNT = 5;

/**
 * Refreshes each changed post, or only `postId`, while the screen is focused. Every like reaches
 * every phone, so changes wait while another screen is shown, and one request runs at a time.
 */
export function useLivePosts(postId?: string): void {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const changedIds = useRef(new Set<string>());
  const isRefreshing = useRef(false);

  async function refreshChangedPosts() {
    if (isRefreshing.current) return;
    isRefreshing.current = true;
    while (navigation.isFocused() && changedIds.current.size > 0) {
      const ids = [...changedIds.current];
      changedIds.current.clear();
      if (ids.length > MAX_REFRESHED_POST_COUNT) await invalidateTags(queryClient, MOMENT_TAGS);
      else await Promise.all(ids.map((id) => refreshPost(queryClient, id)));
    }
    isRefreshing.current = false;
  }

  useSocketEvent<Pick<Notification, 'targetType' | 'targetId'>>(
    'record:changed',
    ({ targetType, targetId }) => {
      if (targetType !== 'post' || !targetId || (postId && targetId !== postId)) return;
      changedIds.current.add(targetId);
      void refreshChangedPosts();
    },
  );

  // Events are not replayed after a time without a connection.
  useSocketConnect(() => void invalidateTags(queryClient, MOMENT_TAGS));

  const handleFocus = useEffectEvent(() => void refreshChangedPosts());
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
}
