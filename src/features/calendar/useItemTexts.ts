import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import type { CalendarItem } from './calendarItems';

/** Returns the item's title, and a detail that completes its kind: a time, a length or a team. */
export function useItemTexts(item: CalendarItem): { title: string; detail?: string } {
  const { t } = useTranslation();
  const { locale } = useFormatters();

  switch (item.kind) {
    case 'event': {
      const { title, allDay, startTime, endTime } = item.event;
      const times = [startTime, endTime].filter(Boolean).join(' – ');
      return { title, detail: allDay ? t('calendar.allDay') : times };
    }
    case 'holiday':
      return { title: item.holiday.names[locale] };
    case 'birthday':
      return { title: item.birthday.employee.name, detail: item.birthday.employee.dept };
    case 'leave': {
      const { typeNames, portion, days } = item.leave;
      return {
        title: typeNames[locale],
        detail:
          portion === 'full' ? t('leave.days', { count: days }) : t(`leave.portion.${portion}`),
      };
    }
  }
}
