import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useHome } from '@/hooks/useHome';
import { useNow, useToday } from '@/hooks/useNow';
import type { Shift } from '@/services/generated/types.gen';
import { MINUTE_MS, SECOND_MS } from '@/utils/dates';

import type { ClockCardMode } from './clockCardMode';

/** A component of its own, so that each second re-renders only these digits. */
function ElapsedTime({ startAt }: { startAt: string }) {
  const nowMs = useNow(SECOND_MS);
  const totalSeconds = Math.max(Math.floor((nowMs - Date.parse(startAt)) / SECOND_MS), 0);
  const padDigits = (value: number) => String(value).padStart(2, '0');
  const minutes = Math.floor(totalSeconds / 60);
  return (
    <AppText role="timer" variant="clock" color="onHero">
      {`${Math.floor(minutes / 60)}:${padDigits(minutes % 60)}:${padDigits(totalSeconds % 60)}`}
    </AppText>
  );
}

/** Returns the name of today's leave or holiday. */
function useTimeOffName(): string | undefined {
  const today = useToday();
  const { locale } = useFormatters();
  const summary = useHome().data?.attendance;
  const leave = summary?.leaveDates.find(
    ({ date, portion }) => date === today && portion === 'full',
  );
  return (summary?.holidays.find(({ date }) => date === today)?.names ?? leave?.typeNames)?.[
    locale
  ];
}

type ClockFaceProps = {
  mode: ClockCardMode;
  nowMs: number;
  hasQueuedEvents: boolean;
  hasSchedule: boolean;
};

/** The card's large figure and the sentence below it. */
export function ClockFace({ mode, nowMs, hasQueuedEvents, hasSchedule }: ClockFaceProps) {
  const { t } = useTranslation();
  const { formatTime, formatDate, formatDuration, getCompanyDate } = useFormatters();
  const timeOffName = useTimeOffName();
  const formatDayAndTime = (instant: string) =>
    `${formatDate(getCompanyDate(instant), 'weekdayDayMonth')}, ${formatTime(instant)}`;
  const describeNextShift = (shift: Shift) =>
    t('clock.nextShift', { time: formatDayAndTime(shift.startAt) });

  function describeShiftStart(shift: Shift): string {
    const minutes = Math.ceil(
      (Date.parse(shift.expectedStartAt ?? shift.startAt) - nowMs) / MINUTE_MS,
    );
    if (minutes === 0) return t('clock.startsNow');
    return t(minutes > 0 ? 'clock.startsIn' : 'clock.startedAgo', {
      duration: formatDuration(Math.abs(minutes)),
    });
  }

  function listCaptionParts(): (string | false | undefined)[] {
    switch (mode.name) {
      case 'working': {
        const { startAt, lateMinutes, shiftId } = mode.workSession;
        const lateness =
          lateMinutes > 0
            ? t('clock.late', { duration: formatDuration(lateMinutes) })
            : t('clock.onTime');
        // The server decides lateness, so a queued "in" shows none.
        return [
          t('clock.since', { time: formatTime(startAt) }),
          shiftId !== null && !hasQueuedEvents && lateness,
        ];
      }
      case 'stale':
        return [t('clock.staleSince', { time: formatDayAndTime(mode.workSession.startAt) })];
      case 'beforeShift':
        return [describeShiftStart(mode.shift)];
      case 'clockedOut':
        return [
          t('clock.workedUntil', { time: formatTime(mode.day.lastOutAt) }),
          mode.nextShift && describeNextShift(mode.nextShift),
        ];
      case 'noShift':
        if (!hasSchedule) return [t('clock.scheduleUnknown')];
        return [
          timeOffName,
          mode.nextShift ? describeNextShift(mode.nextShift) : t('clock.noNextShift'),
        ];
    }
  }

  return (
    <>
      {mode.name === 'working' ? (
        <ElapsedTime startAt={mode.workSession.startAt} />
      ) : (
        <AppText variant="clock" color="onHero">
          {mode.name === 'clockedOut' ? formatDuration(mode.day.workedMinutes) : formatTime(nowMs)}
        </AppText>
      )}
      <AppText variant="small" color="onHeroMuted">
        {listCaptionParts().filter(Boolean).join(' · ')}
      </AppText>
    </>
  );
}
