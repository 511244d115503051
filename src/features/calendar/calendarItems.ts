import type { IconName } from '@/components/Icon';
import type {
  Birthday,
  CalendarLeave,
  CalendarMonth,
  CompanyEvent,
  PublicHoliday,
} from '@/services/generated/types.gen';
import type { Tone } from '@/theme';
import { addDays } from '@/utils/dates';

/** `recordId` repeats on each date of a leave request. */
export type CalendarItem = { recordId: string; date: string } & (
  | { kind: 'event'; event: CompanyEvent }
  | { kind: 'holiday'; holiday: PublicHoliday }
  | { kind: 'birthday'; birthday: Birthday }
  | { kind: 'leave'; leave: CalendarLeave }
);

export const ITEM_KINDS = ['event', 'holiday', 'birthday', 'leave'] as const;

export const KIND_STYLES: Record<CalendarItem['kind'], { tone: Tone; icon: IconName }> = {
  event: { tone: 'success', icon: 'people-outline' },
  holiday: { tone: 'pink', icon: 'flag-outline' },
  birthday: { tone: 'warning', icon: 'gift-outline' },
  leave: { tone: 'info', icon: 'airplane-outline' },
};

/** Returns the items of `month` by date, and within a date in the order of ITEM_KINDS. */
export function listCalendarItems(month: string, calendar: CalendarMonth): CalendarItem[] {
  const items: CalendarItem[] = [
    ...calendar.events.map(
      (event) => ({ kind: 'event', recordId: event.id, date: event.date, event }) as const,
    ),
    ...calendar.holidays.map(
      (holiday) =>
        ({ kind: 'holiday', recordId: holiday.id, date: holiday.date, holiday }) as const,
    ),
    ...calendar.birthdays.map((birthday) => {
      const date = addDays(`${month}-01`, birthday.day - 1);
      return { kind: 'birthday', recordId: birthday.employee.id, date, birthday } as const;
    }),
    ...calendar.leave.map(
      (leave) => ({ kind: 'leave', recordId: leave.requestId, date: leave.date, leave }) as const,
    ),
  ];
  return items.sort((a, b) => a.date.localeCompare(b.date));
}

/** Returns each record's first item, if that falls after `date`. */
export function listLaterItems(items: CalendarItem[], date: string): CalendarItem[] {
  return items.filter(
    (item) => item.date > date && items.find((other) => other.recordId === item.recordId) === item,
  );
}
