import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Stack';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import type { Message } from '@/services/generated/types.gen';
import type { NamedFile } from '@/services/mediaFiles';
import { createStyles, radius, spacing } from '@/theme';

import { describeMessage } from '../messageText';
import { MessageBubble } from './MessageBubble';
import type { ThreadEntry } from './threadEntries';
import { UnsentStatus } from './UnsentStatus';

const AVATAR_SIZE = 30;

function DateSeparator({ date }: { date: string }) {
  const styles = useStyles();
  const today = useToday();
  const { formatRelativeDate } = useFormatters();
  return (
    <View style={styles.date}>
      <AppText role="heading" variant="caption" tone="neutral">
        {formatRelativeDate(date, today)}
      </AppText>
    </View>
  );
}

function UnreadMarker() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.marker}>
      <View style={styles.markerLine} />
      <AppText role="heading" variant="caption" tone="accent">
        {t('chat.thread.unreadMarker')}
      </AppText>
      <View style={styles.markerLine} />
    </Row>
  );
}

function GroupChange({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewerId = useEmployee().id;
  return (
    <AppText variant="small" color="muted" align="center" numberOfLines={4} style={styles.change}>
      {describeMessage(t, message, viewerId)}
    </AppText>
  );
}

type MessageRowProps = { entry: ThreadEntry; isInGroup: boolean; threadFiles: NamedFile[] };

export function MessageRow({ entry, isInGroup, threadFiles }: MessageRowProps) {
  const styles = useStyles();
  const showsSender = isInGroup && !entry.isOwn;
  return (
    <View>
      {entry.separatorDate && <DateSeparator date={entry.separatorDate} />}
      {entry.isFirstUnread && <UnreadMarker />}
      {entry.change ? (
        <GroupChange message={entry.change} />
      ) : (
        <Row
          gap="sm"
          align="flex-end"
          style={entry.startsGroup ? styles.firstInGroup : styles.laterInGroup}
        >
          {showsSender && (
            <View style={styles.avatar}>
              {entry.endsGroup && <Avatar person={entry.sender} size={AVATAR_SIZE} />}
            </View>
          )}
          <Column fill align={entry.isOwn ? 'flex-end' : 'flex-start'}>
            <MessageBubble
              entry={entry}
              showsName={showsSender && entry.startsGroup}
              threadFiles={threadFiles}
            />
          </Column>
        </Row>
      )}
      {entry.unsent && <UnsentStatus key={entry.id} message={entry.unsent} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  date: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.background,
  },
  marker: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  markerLine: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.accent },
  change: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  firstInGroup: { paddingTop: spacing.md },
  laterInGroup: { paddingTop: 3 },
  avatar: { width: AVATAR_SIZE },
}));
