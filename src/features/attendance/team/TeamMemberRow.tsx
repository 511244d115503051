import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { TeamMember } from '@/services/generated/types.gen';

import { StatusChip } from '../StatusChip';
import { joinDetails, useAttendanceText } from '../useAttendanceText';
import { GROUP_TONES } from './TeamCounts';

export function TeamMemberRow({ member }: { member: TeamMember }) {
  const { employee, state, day } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale, formatDate, formatDuration, formatTime } = useFormatters();
  const { describeLeave, formatLateness, formatPeriod } = useAttendanceText();
  const isOnPreviousShift = member.isClockedIn && !day.firstInAt;

  function describeTimes(): string | undefined {
    const { firstInAt, lastOutAt, expectedStartAt } = day;
    if (isOnPreviousShift) return t('attendance.team.previousShift');
    if (firstInAt && lastOutAt) {
      const period = formatPeriod({ startAt: firstInAt, endAt: lastOutAt });
      return joinDetails(period, formatDuration(day.workedMinutes));
    }
    if (firstInAt) return t('attendance.inAt', { time: formatTime(firstInAt) });
    if (expectedStartAt) return t('attendance.shiftAt', { time: formatTime(expectedStartAt) });
    return day.status === 'day_off' ? t('attendance.noShift') : undefined;
  }

  function describeAbsence(): string | undefined {
    const { leave } = day;
    if (!leave) return day.holidayNames?.[locale];
    if (leave.portion !== 'full' || leave.lastDate === day.date) return describeLeave(leave);
    const lastDay = t('attendance.team.until', { date: formatDate(leave.lastDate) });
    return joinDetails(leave.typeNames[locale], lastDay);
  }

  function renderChip() {
    if (isOnPreviousShift) return <Chip tone="success" label={t('attendance.team.groups.in')} />;
    if (day.status === 'missing_clock_out' || state === 'on_time' || state === 'off') {
      return <StatusChip status={day.status} />;
    }
    const label =
      state === 'late' ? formatLateness(day.lateMinutes) : t(`attendance.team.groups.${state}`);
    return <Chip tone={GROUP_TONES[state]} label={label} />;
  }

  return (
    <ListRow
      leading={<Avatar person={employee} />}
      title={employee.name}
      subtitle={joinDetails(describeTimes(), describeAbsence())}
      status={renderChip()}
      onPress={() =>
        navigation.navigate('TeamMember', {
          employeeId: employee.id,
          name: employee.name,
          date: day.date,
        })
      }
    />
  );
}
