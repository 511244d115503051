import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { ClockEvent } from '@/services/generated/types.gen';
import { HOUR_MS } from '@/utils/dates';

import { useClockQueue } from './ClockQueueProvider';
import type { ClockFlow } from './useClockFlow';
import { useLocalClockEvents } from './useLocalClockEvents';

/** The app can stay in memory overnight, and yesterday's "Clocked in" would read as today's. */
const RESULT_DURATION_MS = HOUR_MS;

function StoredEventNotice({ event, onDismiss }: { event: ClockEvent; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration, formatDistance } = useFormatters();
  const { siteName, distanceM, lateMinutes } = event;

  function describeLocation(): string {
    if (siteName === null || distanceM === null) return t('clock.result.unscheduled');
    if (event.withinGeofence) return siteName;
    return t('clock.result.outside', { distance: formatDistance(distanceM), site: siteName });
  }

  const lateness =
    lateMinutes > 0
      ? t('clock.late', { duration: formatDuration(lateMinutes) })
      : t('clock.onTime');
  const details = [
    describeLocation(),
    event.type === 'in' && siteName !== null && lateness,
    event.needsReview && t('clock.result.flagged'),
  ];
  return (
    <Notice
      isAlert
      tone={event.needsReview || lateMinutes > 0 ? 'warning' : 'success'}
      icon="checkmark-circle"
      title={t(`clock.result.stored.${event.type}`, { time: formatTime(event.at) })}
      message={details.filter(Boolean).join(' · ')}
      trailing={
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onDismiss} />
      }
    />
  );
}

/** Says what became of the latest tap, and stays while any event is queued. */
export function ClockResult({ flow }: { flow: ClockFlow }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { lastStoredEvent } = useClockQueue();
  const { queuedEvents } = useLocalClockEvents();
  const lastQueuedEvent = queuedEvents.at(-1);
  const nowMs = useNow();
  const { savedEvent } = flow;
  const isRecent = savedEvent !== null && nowMs - savedEvent.tapTimeMs < RESULT_DURATION_MS;

  if (isRecent && lastStoredEvent?.id === savedEvent.id) {
    return <StoredEventNotice event={lastStoredEvent} onDismiss={flow.dismissResult} />;
  }
  // While locating, the newest event's write to the phone is not confirmed yet.
  if (!lastQueuedEvent || flow.step?.name === 'locating') return null;

  const isSending = savedEvent?.isSending ?? false;
  return (
    <Notice
      isAlert={!isSending}
      tone={isSending ? 'neutral' : 'warning'}
      icon="cloud-upload-outline"
      title={t(`clock.result.queued.${lastQueuedEvent.type}`, {
        time: formatTime(lastQueuedEvent.at),
      })}
      message={
        isSending
          ? t('clock.result.sending')
          : t('clock.result.waiting', { count: queuedEvents.length })
      }
    />
  );
}
