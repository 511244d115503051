import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useFormatters } from '@/hooks/useFormatters';
import { useHome } from '@/hooks/useHome';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useToday } from '@/hooks/useNow';
import {
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
} from '@/services/generated/@tanstack/react-query.gen';
import type { Notification } from '@/services/generated/types.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

import { NotificationRow } from './NotificationRow';
import { INBOX_TAGS } from './targets';
import { useMarkRead } from './useMarkRead';
import { usePushStatus } from './usePushRegistration';

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const invalidateInbox = useInvalidateTags(INBOX_TAGS);
  const markAllRead = useMutation({
    ...markAllNotificationsReadMutation(),
    onSuccess() {
      invalidateInbox();
      showToast({ title: t('notifications.allRead') });
    },
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });
  return (
    <IconButton
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      requiresNetwork
      isDisabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate({})}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const { getCompanyDate } = useFormatters();
  const today = useToday();
  const isToday = ({ createdAt }: Notification) => getCompanyDate(createdAt) === today;
  const markRead = useMarkRead();
  const pushStatus = usePushStatus();
  const unreadCount = useHome().data?.notifications.unreadCount ?? 0;
  const query = useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...CURSOR_PAGING,
    // Opening a chat or deciding a request marks its notification read on the server.
    refetchOnMount: 'always',
  });
  const hasUnreadRow = query.data?.pages.some(({ results }) => results.some(({ read }) => !read));

  return (
    <Screen
      title={t('notifications.title')}
      actions={(hasUnreadRow || unreadCount > 0) && <MarkAllReadButton />}
    >
      <PagedList
        query={query}
        getSectionLabel={(item) => t(isToday(item) ? 'common.today' : 'notifications.earlier')}
        renderItem={(item) => (
          <NotificationRow notification={item} isToday={isToday(item)} onRead={markRead} />
        )}
        header={
          pushStatus === 'denied' && (
            <Notice
              tone="accent"
              icon="notifications-off-outline"
              title={t('notifications.denied.title')}
              message={t('notifications.denied.message')}
              onPress={() => void Linking.openSettings()}
            />
          )
        }
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.empty.title'),
          message: t('notifications.empty.message'),
        }}
      />
    </Screen>
  );
}
