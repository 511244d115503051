import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/components/Toast';
import type { PushMessage } from '@/device/push';
import { useDevice } from '@/hooks/useServices';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import type { Notification } from '@/services/generated/types.gen';
import { invalidateTags } from '@/services/queryClient';

import { getTarget, getTargetPath, INBOX_TAGS } from './targets';
import { useMarkRead } from './useMarkRead';

const MAX_BANNER_LENGTH = 120;

export type PathNavigator = { openPath(path: string): void; isPathOpen(path: string): boolean };

function truncateText(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_BANNER_LENGTH ? '…' : '';
  return characters.slice(0, MAX_BANNER_LENGTH).join('') + ellipsis;
}

/** Shows a banner for a notification that arrives in the foreground, and opens a tapped one. */
export function useIncomingNotifications({ openPath, isPathOpen }: PathNavigator): void {
  const queryClient = useQueryClient();
  const { push } = useDevice();
  const markRead = useMarkRead();
  const shownIds = useRef(new Set<string>());

  function openMessage(message: PushMessage) {
    if (!message.isLocal) markRead(message.id);
    openPath(getTargetPath(message));
  }

  /** The socket and the push gateway each deliver the same notification. */
  function showBannerOnce(message: PushMessage) {
    if (shownIds.current.has(message.id)) return;
    if (!message.isLocal) shownIds.current.add(message.id);
    if (message.targetType === 'channel' && isPathOpen(getTargetPath(message))) return;
    showToast({
      tone: 'accent',
      icon: getTarget(message.targetType).icon,
      title: message.title,
      message: truncateText(message.body),
      onPress: () => openMessage(message),
    });
  }

  const handleReceive = useEffectEvent((message: PushMessage) => {
    if (shownIds.current.has(message.id)) return;
    void invalidateTags(queryClient, [...INBOX_TAGS, ...getTarget(message.targetType).tags]);
    showBannerOnce(message);
  });
  const handleOpen = useEffectEvent(openMessage);

  useSocketEvent<Notification>('notification:new', (notification) =>
    showBannerOnce({ ...notification, isLocal: false }),
  );
  useEffect(() => push.onReceive((message) => handleReceive(message)), [push]);
  useEffect(() => push.onOpen((message) => handleOpen(message)), [push]);
}
