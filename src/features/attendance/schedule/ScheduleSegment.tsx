import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { useToday } from '@/hooks/useNow';
import { getWeekStart } from '@/utils/dates';

import type { SegmentProps } from '../segmentProps';
import { WeekSwitcher } from '../WeekSwitcher';
import { ScheduleRow } from './ScheduleRow';
import { useWeekSchedule } from './useWeekSchedule';

export function ScheduleSegment({ date, onDateChange, employeeId }: SegmentProps) {
  const navigation = useNavigation();
  const today = useToday();
  const schedule = useWeekSchedule(getWeekStart(date), employeeId);

  return (
    <ScrollContent onRefresh={schedule.refetch}>
      <WeekSwitcher value={date} onChange={onDateChange} />
      <QueryView query={schedule} skeleton={<SkeletonRows rowCount={7} />}>
        {(days) => (
          <RowCard>
            {days.map((day) => (
              <ScheduleRow
                key={day.date}
                day={day}
                isToday={day.date === today}
                onPress={
                  day.date <= today || day.shifts.length > 0
                    ? () => navigation.navigate('AttendanceDay', { date: day.date, employeeId })
                    : undefined
                }
              />
            ))}
          </RowCard>
        )}
      </QueryView>
    </ScrollContent>
  );
}
