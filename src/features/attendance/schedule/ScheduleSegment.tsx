import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/Card';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { addDays, getWeekStart } from '@/utils/dates';

import type { SegmentProps } from '../segmentProps';
import { ScheduleRow } from './ScheduleRow';
import { useWeekSchedule } from './useWeekSchedule';

export function ScheduleSegment({ date, onDateChange, employeeId }: SegmentProps) {
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const weekStart = getWeekStart(date);
  const schedule = useWeekSchedule(weekStart, employeeId);

  return (
    <ScrollContent onRefresh={schedule.refetch}>
      <PeriodSwitcher
        label={formatDateRange(weekStart, addDays(weekStart, 6))}
        onStep={(step) => onDateChange(addDays(date, 7 * step))}
      />
      <QueryView query={schedule} skeleton={<SkeletonRows rowCount={7} />}>
        {(days) => (
          <RowCard>
            {days.map((day) => (
              <ScheduleRow
                key={day.date}
                day={day}
                isToday={day.date === today}
                onPress={
                  day.date <= today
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
