import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ArticleSkeleton } from '@/components/markdown/ArticleSkeleton';
import { Notice } from '@/components/Notice';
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

function DeleteButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getErrorMessage } = useErrorMessages('announcements');
  const invalidateAnnouncements = useInvalidateAnnouncements();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    ...deleteAnnouncementMutation(),
    onSuccess() {
      setIsConfirming(false);
      showToast({ title: t('announcements.delete.done') });
      navigation.goBack();
      invalidateAnnouncements();
    },
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('announcements.delete.label')}
        requiresNetwork
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-outline"
        tone="danger"
        title={t('announcements.delete.title')}
        message={t('announcements.delete.message')}
        confirm={{
          label: t('common.delete'),
          variant: 'danger',
          requiresNetwork: true,
          isBusy: deletion.isPending,
          onPress: () => deletion.mutate({ path: { id } }),
        }}
      >
        {deletion.isError && (
          <Notice isAlert tone="danger" title={getErrorMessage(deletion.error)} />
        )}
      </ConfirmSheet>
    </>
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
      actions={isAdmin && announcement && <DeleteButton id={id} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<ArticleSkeleton />}>
          {(data) => <AnnouncementArticle {...data} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
