import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { addDays, getWeekStart } from '@/utils/dates';

import { joinDetails } from './useAttendanceText';

const getYear = (date: string) => date.slice(0, 4);

/** Names the week of `value`, and moves `value` by whole weeks. */
export function WeekSwitcher({
  value,
  onChange,
}: {
  value: string;
  onChange: (date: string) => void;
}) {
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const start = getWeekStart(value);
  const end = addDays(start, 6);
  const isCurrentYear = [start, end].map(getYear).includes(getYear(today));
  return (
    <PeriodSwitcher
      label={joinDetails(formatDateRange(start, end), !isCurrentYear && getYear(end))}
      onStep={(step) => onChange(addDays(value, 7 * step))}
    />
  );
}
