import { useMutation } from '@tanstack/react-query';

import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { markNotificationReadMutation } from '@/services/generated/@tanstack/react-query.gen';

import { INBOX_TAGS } from './targets';

/** A failure is not reported: the record still opens, and the notification stays unread. */
export function useMarkRead(): (notificationId: string) => void {
  const onSuccess = useInvalidateTags(INBOX_TAGS);
  const { mutate } = useMutation({ ...markNotificationReadMutation(), onSuccess });
  return (notificationId) => mutate({ path: { notificationId } });
}
