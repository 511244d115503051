import { useTranslation } from 'react-i18next';

import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { AttendanceDay } from '@/services/generated/types.gen';

import { StatusChip } from '../StatusChip';
import { joinDetails, useAttendanceText } from '../useAttendanceText';

export function HistoryRow({ day, onPress }: { day: AttendanceDay; onPress: () => void }) {
  const { status, firstInAt, lastOutAt, leave, holidayNames } = day;
  const { t } = useTranslation();
  const { locale, formatDuration, formatTime } = useFormatters();
  const { describeLeave, formatPeriod } = useAttendanceText();

  function describeDay() {
    if (status === 'leave' && leave) {
      return { title: leave.typeNames[locale], subtitle: t('attendance.leavePortion.full') };
    }
    if (status === 'holiday' && holidayNames) {
      return { title: holidayNames[locale], subtitle: t('attendance.publicHoliday') };
    }
    const occasion = joinDetails(leave && describeLeave(leave), holidayNames?.[locale]);
    if (!firstInAt) {
      const title = status === 'present' ? 'continuedShift' : 'noClockIn';
      const shiftStart =
        day.expectedStartAt && t('attendance.shiftAt', { time: formatTime(day.expectedStartAt) });
      return {
        title: t(`attendance.history.${title}`),
        subtitle: joinDetails(shiftStart, occasion),
      };
    }
    const isInProgress = !lastOutAt && status !== 'missing_clock_out';
    const times = lastOutAt
      ? formatPeriod({ startAt: firstInAt, endAt: lastOutAt })
      : t('attendance.inAt', { time: formatTime(firstInAt) });
    return {
      title: isInProgress ? t('attendance.inProgress') : formatDuration(day.workedMinutes),
      subtitle: joinDetails(times, occasion),
    };
  }

  return (
    <ListRow
      {...describeDay()}
      leading={<DateTile date={day.date} />}
      status={<StatusChip status={status} />}
      onPress={onPress}
    />
  );
}
