import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Shift } from '@/services/generated/types.gen';
import { MINUTE_MS } from '@/utils/dates';

import { StatusChip } from '../StatusChip';
import { joinDetails, useAttendanceText } from '../useAttendanceText';
import type { ScheduleDay } from './useWeekSchedule';

/** A row's title has two lines. The day's own screen lists any number of shifts. */
const MAX_LISTED_SHIFT_COUNT = 2;

function sumShiftMinutes(shifts: readonly Shift[]): number {
  const durationsMs = shifts.map((shift) => Date.parse(shift.endAt) - Date.parse(shift.startAt));
  return durationsMs.reduce((sum, durationMs) => sum + durationMs, 0) / MINUTE_MS;
}

type ScheduleRowProps = { day: ScheduleDay; isToday: boolean; onPress?: () => void };

export function ScheduleRow({ day, isToday, onPress }: ScheduleRowProps) {
  const { shifts, leave, holidayNames } = day;
  const { t } = useTranslation();
  const { locale, formatDuration } = useFormatters();
  const { describeLeave, formatPeriod } = useAttendanceText();
  const hasShifts = shifts.length > 0;

  function describeDay() {
    if (leave && (leave.portion === 'full' || !hasShifts)) {
      return {
        title: leave.typeNames[locale],
        subtitle: joinDetails(
          t(`attendance.leavePortion.${leave.portion}`),
          holidayNames?.[locale],
        ),
      };
    }
    if (hasShifts) {
      const siteNames = new Set(shifts.map((shift) => shift.site.name));
      return {
        title:
          shifts.length > MAX_LISTED_SHIFT_COUNT
            ? t('attendance.schedule.shiftCount', { count: shifts.length })
            : shifts.map(formatPeriod).join('\n'),
        subtitle: joinDetails(leave && describeLeave(leave), holidayNames?.[locale], ...siteNames),
      };
    }
    if (holidayNames) {
      return { title: holidayNames[locale], subtitle: t('attendance.publicHoliday') };
    }
    return { title: t('attendance.noShift'), titleTone: 'neutral', titleVariant: 'body' } as const;
  }

  function renderMarker() {
    if (leave) return <StatusChip status="leave" />;
    if (holidayNames) return <StatusChip status="holiday" />;
    if (hasShifts && shifts.every((shift) => shift.expectedStartAt === null)) {
      return <StatusChip status="excused" />;
    }
    if (shifts.some((shift) => shift.end < shift.start)) {
      return <Chip icon="moon" label={t('attendance.schedule.night')} />;
    }
    if (isToday || !hasShifts) return null;
    return (
      <AppText variant="small" color="muted">
        {formatDuration(sumShiftMinutes(shifts))}
      </AppText>
    );
  }

  return (
    <ListRow
      {...describeDay()}
      leading={<DateTile date={day.date} tone={isToday ? 'accent' : 'neutral'} />}
      trailing={
        <>
          {isToday && <Chip tone="accent" label={t('common.today')} />}
          {renderMarker()}
        </>
      }
      onPress={onPress}
    />
  );
}
