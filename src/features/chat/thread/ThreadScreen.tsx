import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/Button';
import { InputBarScreen } from '@/components/form/InputBar';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { getVisibleData, QueryFallback } from '@/components/QueryView';
import { ScrollContent } from '@/components/Screen';
import { SkeletonBlock } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Channel } from '@/services/generated/types.gen';

import { ChannelAvatar, getChannelTitle } from '../ChannelAvatar';
import { getThreadOptions, trimClosedThread } from '../threadCache';
import { useChannel } from '../useChannel';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

const SKELETON_BUBBLES = [
  { align: 'flex-start', width: '70%', height: 64 },
  { align: 'flex-end', width: '55%', height: 42 },
  { align: 'flex-start', width: '45%', height: 42 },
  { align: 'flex-start', width: '60%', height: 140 },
  { align: 'flex-end', width: '65%', height: 42 },
] as const;

function ThreadSkeleton() {
  return SKELETON_BUBBLES.map(({ align, ...size }, index) => (
    <Column key={index} align={align}>
      <SkeletonBlock {...size} />
    </Column>
  ));
}

function ThreadTitle({ channel }: { channel: Channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = (
    <Row gap="md">
      <ChannelAvatar channel={channel} size={44} />
      <Column style={styles.titleTexts}>
        <AppText role="heading" variant="button" numberOfLines={1}>
          {getChannelTitle(channel)}
        </AppText>
        <AppText variant="small" color="muted" numberOfLines={1}>
          {channel.peer?.dept ?? t('chat.memberCount', { count: channel.memberCount })}
        </AppText>
      </Column>
      {!channel.peer && <Icon name="information-circle-outline" size={24} color="muted" />}
    </Row>
  );
  if (channel.peer) return title;
  return (
    <Touchable
      aria-label={`${channel.name}, ${t('chat.group.details')}`}
      onPress={() => navigation.navigate('GroupDetails', { id: channel.id })}
    >
      {title}
    </Touchable>
  );
}

function Thread({ id }: { id: string }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const channelQuery = useChannel(id);
  const threadQuery = useQuery(getThreadOptions(id));
  const channel = getVisibleData(channelQuery);
  const messages = getVisibleData(threadQuery);
  const isFetching = channelQuery.isFetching || threadQuery.isFetching;
  const isOutdated = messages && isOnline && threadQuery.isError && !isFetching;
  const refetch = () => Promise.all([channelQuery.refetch(), threadQuery.refetch()]);

  useEffect(() => () => trimClosedThread(queryClient, id), [queryClient, id]);

  return (
    <InputBarScreen
      title={channel ? <ThreadTitle channel={channel} /> : t('common.tabs.Chat')}
      toolbar={
        isOutdated && (
          <Notice
            tone="warning"
            title={t('chat.thread.outdated')}
            trailing={<TextButton label={t('common.retry')} onPress={refetch} />}
          />
        )
      }
      footer={channel && messages && <MessageComposer channel={channel} />}
    >
      {channel && messages ? (
        <MessageList channel={channel} messages={messages} isFetching={isFetching} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={{
              data: undefined,
              error: channelQuery.error ?? threadQuery.error,
              isFetching,
              refetch,
            }}
            skeleton={<ThreadSkeleton />}
          />
        </ScrollContent>
      )}
    </InputBarScreen>
  );
}

export function ThreadScreen({ route }: StaticScreenProps<{ id: string }>) {
  // A deep link can give an open screen another id, and a draft must not follow it there.
  return <Thread key={route.params.id} id={route.params.id} />;
}

const styles = StyleSheet.create({ titleTexts: { flex: 1 } });
