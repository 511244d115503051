import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { ClockEvent, DayLeave, Shift } from '@/services/generated/types.gen';

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Phrases that several attendance screens share. */
export function useAttendanceText() {
  const { t } = useTranslation();
  const { locale, formatDate, formatDistance, formatDuration, formatTime, getCompanyDate } =
    useFormatters();

  function formatPeriod({ startAt, endAt }: { startAt: string; endAt: string | null }): string {
    return `${formatTime(startAt)} – ${endAt ? formatTime(endAt) : '?'}`;
  }

  return {
    formatPeriod,

    formatShifts: (shifts: readonly Shift[]) => shifts.map(formatPeriod).join(', '),

    formatLateness: (minutes: number) =>
      t('attendance.lateBy', { duration: formatDuration(minutes) }),

    /** The day of `instant`, such as "Tue, 16 Mar". */
    formatDayOf: (instant: string) => formatDate(getCompanyDate(instant), 'weekdayDayMonth'),

    describeLeave: ({ typeNames, portion }: DayLeave) =>
      joinDetails(typeNames[locale], t(`attendance.leavePortion.${portion}`)),

    /** Where the event was recorded: its site, or how far from it. */
    describeLocation({
      flags,
      distanceM,
      siteName,
    }: Pick<ClockEvent, 'flags' | 'distanceM' | 'siteName'>) {
      return flags.includes('outside_geofence') && distanceM !== null
        ? t('attendance.distanceFromSite', { distance: formatDistance(distanceM) })
        : siteName;
    },
  };
}
