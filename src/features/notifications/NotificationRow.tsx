import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import type { Notification } from '@/services/generated/types.gen';
import { createStyles, radius, spacing } from '@/theme';

import { getTarget, getTargetPath } from './targets';

type NotificationRowProps = {
  notification: Notification;
  isToday: boolean;
  onRead: (id: string) => void;
};

export function NotificationRow({ notification, isToday, onRead }: NotificationRowProps) {
  const { id, title, body, createdAt, read: isRead } = notification;
  const { t } = useTranslation();
  const styles = useStyles();
  const linkTo = useLinkTo();
  const { formatTime, formatDate, getCompanyDate } = useFormatters();
  const time = isToday ? formatTime(createdAt) : formatDate(getCompanyDate(createdAt));
  const { icon, tone } = getTarget(notification.targetType);
  const spokenParts = [isRead ? null : t('notifications.unread'), title, body, time];

  function openNotification() {
    if (!isRead) onRead(id);
    linkTo(getTargetPath(notification));
  }

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={openNotification}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <Column fill style={styles.texts}>
        <Row gap="sm" align="flex-start">
          <AppText variant={isRead ? 'body' : 'bodyStrong'} numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <Row gap="sm" style={styles.time}>
            <AppText variant="small" color="muted">
              {time}
            </AppText>
            {!isRead && <View style={styles.unreadDot} />}
          </Row>
        </Row>
        <AppText variant="small" color={isRead ? 'muted' : 'text'} numberOfLines={3}>
          {body}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { gap: 2 },
  title: { flex: 1 },
  time: { paddingTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
