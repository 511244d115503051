import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { createStyles, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stack';

const MARKER_SIZE = 28;

const MARKERS = {
  done: { icon: 'checkmark', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  cancelled: { icon: 'remove', tone: 'neutral' },
  current: { icon: 'time-outline', tone: 'warning' },
  upcoming: { icon: 'ellipsis-horizontal', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type TimelineStep = {
  state: keyof typeof MARKERS;
  /** Unique within the timeline. */
  title: string;
  /** Who took the step, or who acts next. */
  detail?: string;
  /** The actor's own words, shown in quotation marks. */
  note?: string;
  at?: string | null;
  icon?: IconName;
};

/** The steps that a request has taken, followed by those still to come. */
export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles();

  return (
    <Card role="list">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        const { icon, tone } = MARKERS[step.state];
        return (
          <Row key={step.title} role="listitem" accessible gap="md" align="stretch">
            <Column align="center">
              <IconTile isRound icon={step.icon ?? icon} tone={tone} size={MARKER_SIZE} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column fill style={!isLast && styles.spaced}>
              <Row wrap justify="space-between" style={styles.heading}>
                <AppText variant="bodyStrong" color={step.state === 'upcoming' ? 'muted' : 'text'}>
                  {step.title}
                </AppText>
                {step.at ? (
                  <AppText variant="small" color="muted">
                    {formatDateTime(step.at)}
                  </AppText>
                ) : null}
              </Row>
              {step.detail ? (
                <AppText variant="small" color="muted">
                  {step.detail}
                </AppText>
              ) : null}
              {step.note ? (
                <AppText variant="small">{t('approvals.quote', { text: step.note })}</AppText>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

/** Returns a function that gives a waiting request's current step: who has it, if anyone. */
export function useWaitingStep(): (approvers: readonly { name: string }[]) => TimelineStep {
  const { t } = useTranslation();
  return (approvers) => ({
    state: 'current',
    title: t('approvals.waitingStep'),
    detail:
      approvers.length === 0
        ? t('approvals.noApprover')
        : t('approvals.withApprovers', {
            names: approvers.map(({ name }) => name).join(t('approvals.nameSeparator')),
          }),
  });
}

const useStyles = createStyles(({ colors }) => ({
  connector: {
    flexGrow: 1,
    width: 2,
    minHeight: spacing.md,
    marginVertical: 3,
    backgroundColor: colors.border,
  },
  heading: { columnGap: spacing.sm },
  spaced: { paddingBottom: spacing.lg },
}));
