import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { CorrectionPreview, DayTotals } from '@/services/generated/types.gen';
import { createStyles, radius, spacing } from '@/theme';

import { StatusChip } from '../StatusChip';
import { useAttendanceText } from '../useAttendanceText';

type SideProps = { label: string; periods: string[]; day: DayTotals; isRequested?: boolean };

function Side({ label, periods, day, isRequested = false }: SideProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  return (
    <Column accessible fill gap="sm" style={[styles.side, isRequested && styles.requestedSide]}>
      <Column align="flex-start" style={styles.periods}>
        <AppText variant="label" tone={isRequested ? 'accent' : 'neutral'}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{periods.join('\n') || t('attendance.log.empty')}</AppText>
        <StatusChip status={day.status} />
      </Column>
      <Column>
        <AppText variant="small" color="muted">
          {t('attendance.corrections.dayTotal')}
        </AppText>
        <AppText variant="heading">{formatDuration(day.workedMinutes)}</AppText>
      </Column>
    </Column>
  );
}

type CorrectionComparisonProps = {
  period: { startAt: string; endAt: string };
  effect: CorrectionPreview;
};

/** The recorded times beside the requested ones, each with the day's total and status. */
export function CorrectionComparison({ period, effect }: CorrectionComparisonProps) {
  const { t } = useTranslation();
  const { formatPeriod } = useAttendanceText();
  return (
    <Row gap="sm" align="stretch">
      <Side
        label={t('attendance.corrections.recorded')}
        periods={effect.recordedWorkSessions.map(formatPeriod)}
        day={effect.before}
      />
      <Side
        isRequested
        label={t('attendance.corrections.requested')}
        periods={[formatPeriod(period)]}
        day={effect.after}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  side: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  requestedSide: { borderColor: colors.accent },
  periods: { flexGrow: 1, gap: spacing.xs },
}));
