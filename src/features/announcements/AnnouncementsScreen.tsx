import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SkeletonBlock } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useEmployee } from '@/hooks/useEmployee';
import { listAnnouncementsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { AnnouncementListItem } from '@/services/generated/types.gen';
import { CURSOR_PAGING } from '@/services/queryClient';
import { radius } from '@/theme';

import { useAnnouncementCaption } from './useAnnouncementCaption';

function AnnouncementCard({ announcement }: { announcement: AnnouncementListItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = useAnnouncementCaption(announcement);
  const { id, title, excerpt, isRead } = announcement;
  return (
    <Touchable onPress={() => navigation.navigate('Announcement', { id })}>
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile icon="megaphone-outline" tone={isRead ? 'neutral' : 'pink'} />
          <Column fill gap="xs">
            <AppText variant={isRead ? 'body' : 'button'} numberOfLines={3}>
              {title}
            </AppText>
            {excerpt ? (
              <AppText variant="small" color="muted" numberOfLines={2}>
                {excerpt}
              </AppText>
            ) : null}
            <Row gap="sm" justify="space-between" wrap>
              <AppText variant="caption" color="muted">
                {caption}
              </AppText>
              {!isRead && <Chip tone="pink" label={t('announcements.unread')} />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

function AnnouncementSkeleton() {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <SkeletonBlock height={42} width={42} borderRadius={radius.input} />
        <Column fill gap="md">
          <SkeletonBlock height={15} width="70%" />
          <SkeletonBlock height={11} />
          <SkeletonBlock height={11} width="85%" />
          <SkeletonBlock height={11} width="30%" />
        </Column>
      </Row>
    </Card>
  );
}

export function AnnouncementsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useEmployee().role === 'admin';
  const query = useInfiniteQuery({ ...listAnnouncementsInfiniteOptions(), ...CURSOR_PAGING });
  const postAction = {
    icon: 'add',
    label: t('announcements.post.title'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('PostAnnouncement'),
  } satisfies ButtonProps;

  return (
    <Screen
      title={t('announcements.title')}
      actions={isAdmin && <IconButton variant="primary" {...postAction} />}
    >
      <PagedList
        query={query}
        layout="cards"
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
        skeleton={[0, 1, 2, 3].map((index) => (
          <AnnouncementSkeleton key={index} />
        ))}
        empty={{
          icon: 'megaphone-outline',
          tone: 'pink',
          title: t('announcements.empty.title'),
          message: t('announcements.empty.message'),
          action: isAdmin ? postAction : undefined,
        }}
      />
    </Screen>
  );
}
