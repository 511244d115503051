import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useAppSelector';

/** Counts the queued events of every employee and names nobody, because the phone may be shared. */
export function QueuedEventsNotice() {
  const { t } = useTranslation();
  const queuedCount = useAppSelector(
    (state) => state.clockQueue.events.filter(({ refusalCode }) => refusalCode === null).length,
  );
  if (queuedCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('auth.signOut.queuedTitle', { count: queuedCount })}
      message={t('auth.queuedEvents')}
    />
  );
}
