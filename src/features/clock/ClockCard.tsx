import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { Shift } from '@/services/generated/types.gen';
import { createStyles, radius, spacing } from '@/theme';

import { type ClockCardMode, getClockCardMode } from './clockCardMode';
import { ClockFace } from './ClockFace';
import { ClockPromptSheet } from './ClockPromptSheet';
import { ClockResult } from './ClockResult';
import { type ClockFlow, type ClockType, useClockFlow } from './useClockFlow';
import { useClockState } from './useClockState';

function ShiftProgress({ shift, fraction }: { shift: Shift; fraction: number }) {
  const { formatDate, getCompanyDate } = useFormatters();
  const styles = useStyles();
  const endDate = getCompanyDate(shift.endAt);
  return (
    <Column gap="xs" style={styles.progress}>
      <ProgressBar isOnHero color="heroPositive" fraction={fraction} />
      <Row justify="space-between">
        <AppText variant="small" color="onHeroMuted">
          {shift.start}
        </AppText>
        <AppText variant="small" color="onHeroMuted">
          {endDate === shift.date ? shift.end : `${shift.end} (${formatDate(endDate, 'weekday')})`}
        </AppText>
      </Row>
    </Column>
  );
}

function ClockButton({
  type,
  isMain,
  flow,
}: {
  type: ClockType;
  isMain: boolean;
  flow: ClockFlow;
}) {
  const { t } = useTranslation();
  const isLocating = flow.step?.name === 'locating' && flow.step.type === type;
  return (
    <Button
      variant={isMain ? 'hero' : 'heroSecondary'}
      icon={type === 'in' ? 'enter-outline' : 'exit-outline'}
      label={isLocating ? t('clock.locating') : t(`clock.buttons.${type}`)}
      isBusy={flow.step?.name === 'locating' || flow.step?.name === 'checking'}
      onPress={() => flow.startClocking(type)}
    />
  );
}

/** Returns the buttons to offer, the main one first. */
function listClockTypes(mode: ClockCardMode, isStateKnown: boolean): ClockType[] {
  if (!isStateKnown) return ['in', 'out'];
  if (mode.name === 'stale') return mode.shift ? ['in', 'out'] : ['out', 'in'];
  return [mode.name === 'working' ? 'out' : 'in'];
}

function getLabelKey(mode: ClockCardMode, hasSchedule: boolean, today: string) {
  if (mode.name === 'clockedOut' && !mode.shift && mode.nextShift?.date !== today)
    return 'finished';
  if (mode.name === 'noShift' && !hasSchedule) return 'unknown';
  if (mode.name === 'noShift' && mode.missedShift) return 'missedShift';
  return mode.name;
}

function getElapsedFraction({ startAt, endAt }: Shift, timeMs: number): number {
  return (timeMs - Date.parse(startAt)) / (Date.parse(endAt) - Date.parse(startAt));
}

export function ClockCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const { utcOffsetMinutes, getCompanyDate } = useFormatters();
  const { state, hasQueuedEvents, hasSchedule } = useClockState();
  const flow = useClockFlow(state);
  const mode = getClockCardMode(state, nowMs, utcOffsetMinutes);
  const { shift } = mode;
  const hasStarted = mode.name === 'working' || mode.name === 'clockedOut';

  return (
    <>
      <HeroCard>
        <Row wrap gap="sm" justify="space-between" style={styles.header}>
          <AppText role="heading" variant="label" color="onHeroMuted">
            {t(`clock.labels.${getLabelKey(mode, hasSchedule, getCompanyDate(nowMs))}`)}
          </AppText>
          {shift && (
            <Row gap="xs" style={styles.site}>
              <Icon name="location" size={13} color="onHero" />
              <AppText variant="caption" color="onHero" numberOfLines={1} style={styles.siteName}>
                {shift.site.name}
              </AppText>
            </Row>
          )}
        </Row>
        <ClockFace
          mode={mode}
          nowMs={nowMs}
          hasQueuedEvents={hasQueuedEvents}
          hasSchedule={hasSchedule}
        />
        {shift && (
          <ShiftProgress
            shift={shift}
            fraction={hasStarted ? getElapsedFraction(shift, nowMs) : 0}
          />
        )}
        <Column gap="sm" style={styles.buttons}>
          {listClockTypes(mode, hasSchedule || hasQueuedEvents).map((type, index) => (
            <ClockButton key={type} type={type} isMain={index === 0} flow={flow} />
          ))}
        </Column>
      </HeroCard>
      <ClockResult flow={flow} />
      <ClockPromptSheet flow={flow} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { minHeight: 24 },
  site: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.heroFill,
  },
  siteName: { flexShrink: 1 },
  progress: { marginTop: spacing.sm },
  buttons: { marginTop: spacing.md },
}));
