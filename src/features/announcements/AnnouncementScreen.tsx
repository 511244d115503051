import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { DeleteButton } from '@/components/DeleteButton';
import { ArticleSkeleton } from '@/components/markdown/ArticleSkeleton';
import { getVisibleData, QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useEmployee } from '@/hooks/useEmployee';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  deleteAnnouncementMutation,
  getAnnouncementOptions,
  markAnnouncementReadMutation,
} from '@/services/generated/@tanstack/react-query.gen';

import { AnnouncementArticle } from './AnnouncementArticle';
import { useInvalidateAnnouncements } from './useInvalidateAnnouncements';

function useMarkRead(id: string, isUnread: boolean): void {
  const isOnline = useIsOnline();
  const onSuccess = useInvalidateAnnouncements();
  const { mutate: markRead } = useMutation({ ...markAnnouncementReadMutation(), onSuccess });
  useEffect(() => {
    if (isUnread && isOnline) markRead({ path: { id } });
  }, [id, isUnread, isOnline, markRead]);
}

function DeleteAnnouncementButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getErrorMessage } = useErrorMessages('announcements');
  const invalidateAnnouncements = useInvalidateAnnouncements();
  const deletion = useMutation({
    ...deleteAnnouncementMutation(),
    onSuccess() {
      showToast({ title: t('announcements.delete.done') });
      if (navigation.isFocused()) navigation.goBack();
      invalidateAnnouncements();
    },
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });
  return (
    <DeleteButton
      label={t('announcements.delete.label')}
      title={t('announcements.delete.title')}
      message={t('announcements.delete.message')}
      isBusy={deletion.isPending}
      onConfirm={(options) => deletion.mutate({ path: { id } }, options)}
    />
  );
}

export function AnnouncementScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const isAdmin = useEmployee().role === 'admin';
  const query = useQuery(getAnnouncementOptions({ path: { id } }));
  const announcement = getVisibleData(query);
  useMarkRead(id, announcement?.isRead === false);

  return (
    <Screen
      title={
        <AppText variant="bodyStrong" color="muted">
          {t('announcements.announcement')}
        </AppText>
      }
      actions={isAdmin && announcement && <DeleteAnnouncementButton id={id} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<ArticleSkeleton />}>
          {(data) => <AnnouncementArticle {...data} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
