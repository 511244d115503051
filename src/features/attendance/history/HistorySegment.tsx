import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { listAttendanceDaysOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { AttendanceDay } from '@/services/generated/types.gen';
import { addMonths, getMonth, getMonthRange } from '@/utils/dates';

import type { SegmentProps } from '../segmentProps';
import { HistoryRow } from './HistoryRow';
import { MonthSummary } from './MonthSummary';

/** A work session that starts just before midnight can already belong to tomorrow. */
function hasHistory(day: AttendanceDay, today: string): boolean {
  if (day.firstInAt) return true;
  return day.date <= today && day.status !== 'day_off' && day.status !== 'scheduled';
}

export function HistorySegment({ date, onDateChange, employeeId }: SegmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const month = getMonth(date);
  const range = getMonthRange(month);
  const history = useQuery(listAttendanceDaysOptions({ query: { ...range, employeeId } }));
  const stepMonth = (step: number) => onDateChange(getMonthRange(addMonths(month, step)).start);

  function renderMonth(days: AttendanceDay[]) {
    const listedDays = days.filter((day) => hasHistory(day, today)).reverse();
    if (listedDays.length === 0) {
      return (
        <EmptyState
          icon="bar-chart-outline"
          title={t('attendance.history.emptyTitle')}
          message={t('attendance.history.emptyMessage')}
          action={{
            variant: 'secondary',
            label: t('attendance.history.previousMonth'),
            onPress: () => stepMonth(-1),
          }}
        />
      );
    }
    return (
      <>
        <MonthSummary days={days} />
        <RowCard>
          {listedDays.map((day) => (
            <HistoryRow
              key={day.date}
              day={day}
              onPress={() => navigation.navigate('AttendanceDay', { date: day.date, employeeId })}
            />
          ))}
        </RowCard>
      </>
    );
  }

  return (
    <ScrollContent onRefresh={history.refetch}>
      <PeriodSwitcher
        label={formatDate(range.start, 'monthYear')}
        hasNext={month < getMonth(today)}
        onStep={stepMonth}
      />
      <QueryView
        query={history}
        skeleton={
          <>
            <SkeletonBlock height={170} />
            <SkeletonRows />
          </>
        }
      >
        {renderMonth}
      </QueryView>
    </ScrollContent>
  );
}
