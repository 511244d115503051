import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormatters } from '@/hooks/useFormatters';
import { useLabelWithCount } from '@/hooks/useLabelWithCount';
import { useToday } from '@/hooks/useNow';
import type { Channel, Message } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { ChannelAvatar, getChannelTitle } from './ChannelAvatar';
import { describeMessage, getSenderName, isChangeKind } from './messageText';
import { useUnsentMessages } from './outbox/useOutbox';

function usePreview({ peer }: Channel, message: Message | null): { text: string; time: string } {
  const { t } = useTranslation();
  const viewerId = useEmployee().id;
  const today = useToday();
  const { formatRelativeDate, formatTime, getCompanyDate } = useFormatters();
  if (!message) return { text: '', time: '' };

  const date = getCompanyDate(message.createdAt);
  const text = describeMessage(t, message, viewerId);
  const needsSenderName = !isChangeKind(message.kind) && message.sender.id !== peer?.id;
  return {
    text: needsSenderName
      ? t('chat.preview', { name: getSenderName(t, message, viewerId), text })
      : text,
    time: date === today ? formatTime(message.createdAt) : formatRelativeDate(date, today),
  };
}

export function ChannelRow({ channel }: { channel: Channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preview = usePreview(channel, channel.lastMessage);
  const hasFailedMessage = useUnsentMessages(channel.id).some(
    ({ errorCode }) => errorCode !== null,
  );
  const title = getChannelTitle(channel);
  const text = hasFailedMessage ? t('chat.thread.notSent') : preview.text;
  const isUnread = channel.unreadCount > 0;

  return (
    <Touchable
      aria-label={[useLabelWithCount(title, channel.unreadCount), text, preview.time].join(', ')}
      onPress={() => navigation.navigate('Thread', { id: channel.id })}
      style={styles.row}
    >
      <ChannelAvatar channel={channel} size={48} />
      <Column fill style={styles.texts}>
        <Row gap="sm">
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.line}>
            {title}
          </AppText>
          <AppText
            variant={isUnread ? 'smallStrong' : 'small'}
            color={isUnread ? 'accent' : 'muted'}
          >
            {preview.time}
          </AppText>
        </Row>
        <Row gap="xs">
          {hasFailedMessage && <Icon name="alert-circle" size={15} tone="danger" />}
          <AppText
            variant="small"
            color={isUnread ? 'text' : 'muted'}
            tone={hasFailedMessage ? 'danger' : undefined}
            numberOfLines={1}
            style={styles.line}
          >
            {text}
          </AppText>
          <CountBadge count={channel.unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { gap: 2 },
  line: { flex: 1 },
});
