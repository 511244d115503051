import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useLocalClockEvents } from '@/features/clock/useLocalClockEvents';
import { useFormatters } from '@/hooks/useFormatters';

type RefusedEventsNoticeProps = {
  /** The date whose log is on the screen, and lists its refused events itself. */
  visibleDate?: string;
  onOpenDate: (date: string) => void;
};

/** Leads to the oldest date with a refused event. */
export function RefusedEventsNotice({ visibleDate, onOpenDate }: RefusedEventsNoticeProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const events = useLocalClockEvents().refusedEvents.filter(({ date }) => date !== visibleDate);
  const [oldestEvent] = events;
  if (!oldestEvent) return null;

  return (
    <Notice
      tone="danger"
      title={t('attendance.log.refusedCount', { count: events.length })}
      message={t('attendance.log.openDate', {
        date: formatDate(oldestEvent.date, 'weekdayDayMonth'),
      })}
      onPress={() => onOpenDate(oldestEvent.date)}
    />
  );
}
