import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { useClockState } from '@/features/clock/useClockState';
import { useFormatters } from '@/hooks/useFormatters';
import { useHome } from '@/hooks/useHome';
import type { AttendanceDay } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { Figure, NO_VALUE } from '../Figure';

type DayTotalsProps = { day: AttendanceDay; hasQueuedEvents: boolean };

/** With queued events, the current day has the same projected totals as Home's clock card. */
export function DayTotals({ day, hasQueuedEvents }: DayTotalsProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const { currentDay } = useClockState().state;
  // The projection knows the stored events of GET /home's own day only.
  const isProjectionComplete =
    useHome().data?.attendance.currentDay.date === day.date || !day.firstInAt;
  const isProjected = hasQueuedEvents && currentDay.date === day.date && isProjectionComplete;
  const { firstInAt, lastOutAt, lateMinutes, workedMinutes, status } = isProjected
    ? currentDay
    : day;
  const hasTotal = workedMinutes > 0 || lastOutAt !== null || status === 'missing_clock_out';
  if (!firstInAt) return null;

  return (
    <Card style={{ gap: spacing.sm }}>
      <Row align="flex-start" gap="xs">
        <Figure
          label={t('attendance.log.firstIn')}
          value={formatTime(firstInAt)}
          tone={lateMinutes > 0 ? 'warning' : undefined}
        />
        <Figure
          label={t('attendance.log.lastOut')}
          value={lastOutAt ? formatTime(lastOutAt) : NO_VALUE}
        />
        <Figure
          label={t('attendance.worked')}
          value={hasTotal ? formatDuration(workedMinutes) : NO_VALUE}
        />
      </Row>
      {hasQueuedEvents && !isProjected && (
        <AppText variant="small" color="muted" align="center">
          {t('attendance.log.totalsExcludeQueued')}
        </AppText>
      )}
    </Card>
  );
}
