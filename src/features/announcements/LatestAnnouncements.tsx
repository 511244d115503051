import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { AnnouncementHeadline, AnnouncementSummary } from '@/services/generated/types.gen';

import { useAnnouncementCaption } from './useAnnouncementCaption';

function HeadlineRow({ announcement }: { announcement: AnnouncementHeadline }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, isRead } = announcement;
  return (
    <ListRow
      leading={<IconTile icon="megaphone-outline" tone={isRead ? 'neutral' : 'pink'} />}
      title={title}
      titleVariant={isRead ? 'body' : 'bodyStrong'}
      subtitle={useAnnouncementCaption(announcement)}
      trailing={isRead ? undefined : <Chip tone="pink" label={t('announcements.unread')} />}
      onPress={() => navigation.navigate('Announcement', { id })}
    />
  );
}

/** The Announcements section of Home. */
export function LatestAnnouncements({ summary }: { summary: AnnouncementSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel
        label={t('announcements.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Announcements') }}
      />
      <RowCard>
        {summary.latest.map((announcement) => (
          <HeadlineRow key={announcement.id} announcement={announcement} />
        ))}
        {summary.latest.length === 0 && (
          <ListRow
            leading={<IconTile icon="megaphone-outline" tone="neutral" />}
            title={t('announcements.empty.title')}
            titleVariant="body"
          />
        )}
      </RowCard>
    </>
  );
}
