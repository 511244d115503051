import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { AttendanceDay } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { Figure, NO_VALUE } from '../Figure';

type DayTotalsProps = { day: AttendanceDay; hasQueuedEvents: boolean };

export function DayTotals({ day, hasQueuedEvents }: DayTotalsProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const hasTotal = day.workedMinutes > 0 || day.lastOutAt || day.status === 'missing_clock_out';

  return (
    <Card style={{ gap: spacing.sm }}>
      <Row align="flex-start" gap="xs">
        <Figure
          label={t('attendance.log.firstIn')}
          value={day.firstInAt ? formatTime(day.firstInAt) : NO_VALUE}
          tone={day.lateMinutes > 0 ? 'warning' : undefined}
        />
        <Figure
          label={t('attendance.log.lastOut')}
          value={day.lastOutAt ? formatTime(day.lastOutAt) : NO_VALUE}
        />
        <Figure
          label={t('attendance.worked')}
          value={hasTotal ? formatDuration(day.workedMinutes) : NO_VALUE}
        />
      </Row>
      {hasQueuedEvents && (
        <AppText variant="small" color="muted" align="center">
          {t('attendance.log.totalsExcludeQueued')}
        </AppText>
      )}
    </Card>
  );
}
