import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryView';
import { useHome } from '@/hooks/useHome';
import {
  listAttendanceDaysOptions,
  listShiftsOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { AttendanceDay, AttendanceSummary, Shift } from '@/services/generated/types.gen';
import { addDays, listDates } from '@/utils/dates';

export type ScheduleDay = Pick<AttendanceDay, 'date' | 'leave' | 'holidayNames'> & {
  shifts: Shift[];
};

function listSummaryDays(summary: AttendanceSummary, weekStart: string): ScheduleDay[] {
  return listDates(weekStart, 7).map((date) => ({
    date,
    shifts: summary.shifts.filter((shift) => shift.date === date),
    leave: summary.leaveDates.find((leave) => leave.date === date) ?? null,
    holidayNames: summary.holidays.find((holiday) => holiday.date === date)?.names ?? null,
  }));
}

/** GET /home carries the user's own current and next week, so those are always readable offline. */
export function useWeekSchedule(weekStart: string, employeeId?: string): QueryState<ScheduleDay[]> {
  const home = useHome();
  const summary = home.data?.attendance;
  const query = { start: weekStart, end: addDays(weekStart, 6), employeeId };
  const isInSummary =
    !employeeId &&
    (!summary || (summary.scheduleStart <= query.start && query.end <= summary.scheduleEnd));
  const shifts = useQuery({ ...listShiftsOptions({ query }), enabled: !isInSummary });
  const days = useQuery({ ...listAttendanceDaysOptions({ query }), enabled: !isInSummary });

  if (isInSummary) {
    const { error, isFetching, refetch } = home;
    return { data: summary && listSummaryDays(summary, weekStart), error, isFetching, refetch };
  }
  return {
    data:
      shifts.data &&
      days.data?.map((day) => ({
        ...day,
        shifts: shifts.data.filter((shift) => shift.date === day.date),
      })),
    error: shifts.error ?? days.error,
    isFetching: shifts.isFetching || days.isFetching,
    refetch: () => Promise.all([shifts.refetch(), days.refetch()]),
  };
}
