import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  StyleSheet,
  View,
} from 'react-native';

import { TextButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FloatingPill } from '@/components/FloatingPill';
import { ScrollContent } from '@/components/Screen';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormatters } from '@/hooks/useFormatters';
import type { Channel, Message } from '@/services/generated/types.gen';
import { sizes, spacing, useTheme } from '@/theme';

import { getChannelTitle } from '../ChannelAvatar';
import { useUnsentMessages } from '../outbox/useOutbox';
import { MessageRow } from './MessageRow';
import { createThreadEntries, type ThreadEntry } from './threadEntries';
import { useOlderMessages } from './useOlderMessages';
import { useReadPosition } from './useReadPosition';

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;

const SCROLL_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // An animation that is still running would count as the reader having scrolled away.
  animateAutoScrollToBottom: false,
};

/**
 * A scroll event can report a reduced height before `onLayout` has updated `frameHeight`. The
 * reader has not moved then, so the larger height counts.
 */
function isFarFromEnd(event: NativeScrollEvent, frameHeight: number): boolean {
  const height = Math.max(event.layoutMeasurement.height, frameHeight);
  const distance = event.contentSize.height - event.contentOffset.y - height;
  return distance > height * FOLLOW_THRESHOLD;
}

function getEntryType({ change, file }: ThreadEntry): string {
  if (change) return 'change';
  return file ? 'file' : 'text';
}

/** Returns the index of the first unread entry at opening, or undefined to start at the end. */
function useStartIndex(entries: ThreadEntry[], isUnreadKnown: boolean): number | undefined {
  const [start, setStart] = useState<{ index?: number } | null>(null);
  if (isUnreadKnown && !start) {
    const index = entries.slice(0, -1).findIndex((entry) => entry.isFirstUnread);
    setStart(index < 0 ? {} : { index });
  }
  return start?.index;
}

type MessageListProps = { channel: Channel; messages: Message[]; isFetching: boolean };

export function MessageList({ channel, messages, isFetching }: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getCompanyDate } = useFormatters();
  const viewer = useEmployee();
  const list = useRef<FlashListRef<ThreadEntry>>(null);
  const frameHeight = useRef(0);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const unsentMessages = useUnsentMessages(channel.id);
  const unreadRange = useReadPosition({ channel, messages, isFetching });
  const older = useOlderMessages(channel.id, messages, unreadRange);
  const entries = createThreadEntries({
    messages,
    unsentMessages,
    viewer,
    unreadRange,
    getCompanyDate,
  });
  const files = entries.flatMap(({ file }) => file ?? []);

  const startIndex = useStartIndex(entries, unreadRange !== null && !older.isLoadingUnread);

  const lastUnsent = unsentMessages.at(-1);
  const sendingId = lastUnsent?.errorCode === null ? lastUnsent.id : null;
  useEffect(() => {
    if (sendingId) list.current?.scrollToEnd({ animated: false });
  }, [sendingId]);

  /** FlashList does not always follow its end when the keyboard or a banner reduces its height. */
  function keepEndVisible({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < frameHeight.current && !isScrolledAway) {
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
    frameHeight.current = layout.height;
  }

  if (entries.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('chat.thread.emptyTitle')}
          message={t('chat.thread.emptyMessage', { name: getChannelTitle(channel) })}
        />
      </ScrollContent>
    );
  }
  return (
    <View onLayout={keepEndVisible} style={[styles.frame, { borderTopColor: colors.border }]}>
      <FlashList
        // The list's own scrolling to the end would override a later scrollToIndex().
        key={startIndex}
        initialScrollIndex={startIndex}
        ref={list}
        data={entries}
        keyExtractor={(entry) => entry.id}
        getItemType={getEntryType}
        renderItem={({ item }) => (
          <MessageRow entry={item} isInGroup={!channel.peer} threadFiles={files} />
        )}
        maintainVisibleContentPosition={SCROLL_POSITION}
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(isFarFromEnd(nativeEvent, frameHeight.current))
        }
        onStartReached={older.loadPage}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          older.canLoad ? (
            <View style={styles.header}>
              {older.isLoading ? (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
              ) : (
                <TextButton label={t('chat.thread.loadOlder')} onPress={older.loadPage} />
              )}
            </View>
          ) : null
        }
      />
      {isScrolledAway && (
        <FloatingPill
          icon="arrow-down"
          label={t('chat.thread.jumpToLatest')}
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  jump: { bottom: spacing.md },
});
