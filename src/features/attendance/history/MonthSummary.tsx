import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { AttendanceDay } from '@/services/generated/types.gen';
import { spacing, useTheme } from '@/theme';

import { STATUS_STYLES } from '../StatusChip';

const CHART_HEIGHT = 56;
const MARKER_HEIGHT = 8;
const BASELINE_HEIGHT = 3;

/** The chart's scale is at least this, so that a month of short days does not look full. */
const MIN_SCALE_MINUTES = 8 * 60;

const COUNTED_STATUSES = ['late', 'absent', 'missing_clock_out'] as const;

/** A day with a missing clock-out can be late too. */
function countDays(days: AttendanceDay[], status: (typeof COUNTED_STATUSES)[number]): number {
  return days.filter((day) => (status === 'late' ? day.lateMinutes > 0 : day.status === status))
    .length;
}

function WorkedHoursChart({ days }: { days: AttendanceDay[] }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatDate } = useFormatters();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.workedMinutes));
  const workedDayCount = days.filter((day) => day.workedMinutes > 0).length;

  function getBarStyle({ status, workedMinutes }: AttendanceDay) {
    const { tone } = STATUS_STYLES[status];
    if (workedMinutes === 0 && tone !== 'danger') {
      return { height: BASELINE_HEIGHT, backgroundColor: colors.border };
    }
    const workedColor = status === 'late' ? colors.chartWarning : colors.accent;
    return {
      height: Math.max(MARKER_HEIGHT, (CHART_HEIGHT * workedMinutes) / scaleMinutes),
      backgroundColor: tone === 'danger' ? tones.danger.foreground : workedColor,
    };
  }

  return (
    <Column
      accessible
      role="img"
      aria-label={t('attendance.history.chart', { count: workedDayCount })}
      gap="xs"
    >
      <Row align="flex-end" style={styles.chart}>
        {days.map((day) => (
          <View key={day.date} style={[styles.bar, getBarStyle(day)]} />
        ))}
      </Row>
      <Row justify="space-between">
        {[days.at(0), days.at(-1)].map(
          (day) =>
            day && (
              <AppText key={day.date} variant="small" color="muted">
                {formatDate(day.date)}
              </AppText>
            ),
        )}
      </Row>
    </Column>
  );
}

/** `days` holds every date of the month, in order. */
export function MonthSummary({ days }: { days: AttendanceDay[] }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const workedMinutes = days.reduce((sum, day) => sum + day.workedMinutes, 0);

  return (
    <Card style={styles.card}>
      <Row wrap gap="sm" justify="space-between">
        <Column accessible>
          <AppText variant="small" color="muted">
            {t('attendance.worked')}
          </AppText>
          <AppText variant="title">{formatDuration(workedMinutes)}</AppText>
        </Column>
        <Row wrap gap="xs" style={styles.counts}>
          {COUNTED_STATUSES.map((status) => {
            const count = countDays(days, status);
            const label = t(`attendance.history.counts.${status}`, { count });
            return (
              count > 0 && <Chip key={status} tone={STATUS_STYLES[status].tone} label={label} />
            );
          })}
        </Row>
      </Row>
      <WorkedHoursChart days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  counts: { flexShrink: 1 },
  chart: { height: CHART_HEIGHT, columnGap: 3 },
  bar: { flex: 1, borderRadius: 3 },
});
