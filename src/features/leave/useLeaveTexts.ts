import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import type { DateStyle } from '@/i18n/formatters';
import type { Colleague, LeaveRequest } from '@/services/generated/types.gen';
import { getYear } from '@/utils/dates';

const NO_BREAK_SPACE = '\u00a0';

export type LeavePeriod = Pick<LeaveRequest, 'start' | 'end' | 'halfDay'>;

export function useLeaveTexts() {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, locale } = useFormatters();
  const currentYear = getYear(useToday());

  const formatDays = (count: number) =>
    count === 0.5 ? t('leave.halfDay') : t('leave.days', { count });

  /** "Morning", or "Until midday, 24 Mar" when the period has several dates. */
  function formatHalfDay({ start, end, halfDay }: LeavePeriod): string | undefined {
    if (halfDay === 'none') return undefined;
    if (start === end) return t(`leave.portion.${halfDay}`);
    const date = formatDate(halfDay === 'pm' ? start : end).replace(' ', NO_BREAK_SPACE);
    return t(`leave.portionOfDate.${halfDay}`, { date });
  }

  function formatDates({ start, end }: LeavePeriod): string {
    if (getYear(start) !== getYear(end)) {
      return [start, end].map((date) => formatDate(date, 'dayMonthYearShort')).join(' – ');
    }
    const range = formatDateRange(start, end);
    const year = getYear(end);
    return year === currentYear ? range : t('leave.datesWithYear', { range, year });
  }

  return {
    formatDays,
    formatHalfDay,

    getDateStyle: (date: string): DateStyle =>
      getYear(date) === currentYear ? 'weekdayDayMonth' : 'dayMonthYearShort',

    formatPeriod: (period: LeavePeriod) =>
      [formatDates(period), formatHalfDay(period)].filter(Boolean).join(' · '),

    formatTypeAndDays: ({ leaveType, days }: Pick<LeaveRequest, 'leaveType' | 'days'>) =>
      `${leaveType.names[locale]} · ${formatDays(days)}`,

    /** Several approvers are the admins, who stand in when there is no manager. */
    formatApprovers([first, second]: readonly Colleague[]): string {
      if (!first) return t('approvals.noApprover');
      return second ? t('leave.hr') : first.name;
    },
  };
}
