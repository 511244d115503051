import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { CorrectionPreview, DayTotals, WorkSession } from '@/services/generated/types.gen';
import { createStyles, radius, spacing } from '@/theme';

import { StatusChip } from '../StatusChip';
import { useAttendanceText } from '../useAttendanceText';

type SideProps = {
  label: string;
  workSessions: WorkSession[];
  day: DayTotals;
  /** Marks the side as the requested one, and highlights the work session that starts then. */
  requestedStartAt?: string;
};

function Side({ label, workSessions, day, requestedStartAt }: SideProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { formatPeriod } = useAttendanceText();
  const styles = useStyles();
  const isRequested = requestedStartAt !== undefined;
  const isHighlighted = ({ startAt }: WorkSession) =>
    isRequested && Date.parse(startAt) === Date.parse(requestedStartAt);
  return (
    <Column accessible fill gap="sm" style={[styles.side, isRequested && styles.requestedSide]}>
      <Column align="flex-start" style={styles.periods}>
        <AppText variant="label" tone={isRequested ? 'accent' : 'neutral'}>
          {label}
        </AppText>
        {workSessions.map((workSession) => (
          <AppText
            key={workSession.startAt}
            variant="bodyStrong"
            tone={isHighlighted(workSession) ? 'accent' : undefined}
          >
            {formatPeriod(workSession)}
          </AppText>
        ))}
        {workSessions.length === 0 && (
          <AppText variant="bodyStrong">{t('attendance.log.empty')}</AppText>
        )}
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

/** The day's work sessions, total and status, without and with the requested `period`. */
export function CorrectionComparison({ period, effect }: CorrectionComparisonProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch">
      <Side
        label={t('attendance.corrections.recorded')}
        workSessions={effect.recordedWorkSessions}
        day={effect.before}
      />
      <Side
        requestedStartAt={period.startAt}
        label={t('attendance.corrections.requested')}
        workSessions={effect.correctedWorkSessions}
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
