import type { Dayjs } from 'dayjs';
import type { TFunction } from 'i18next';

import {
  addDays,
  getMonth,
  getYear,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  parseDate,
  toCalendarDate,
  toWallClock,
} from '@/utils/dates';

import type { en } from './en';
import { LANGUAGE_TAGS, type Locale } from './locales';

export type DateStyle = keyof typeof en.common.dateFormats;

const DAYJS_LOCALES: Record<Locale, string> = { en: 'en', ms: 'ms', zh: 'zh-cn' };

type FormatterOptions = { t: TFunction; locale: Locale; utcOffsetMinutes: number };

/** Formats values in `locale`, and instants in the company's time zone. */
export function createFormatters({ t, locale, utcOffsetMinutes }: FormatterOptions) {
  const languageTag = LANGUAGE_TAGS[locale];
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const amountFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 2 });

  const applyStyle = (value: Dayjs, style: DateStyle) =>
    value.locale(DAYJS_LOCALES[locale]).format(t(`common.dateFormats.${style}`));

  const formatDate = (date: string, style: DateStyle = 'dayMonth') =>
    applyStyle(parseDate(date), style);

  const formatAmount = (minorUnits: number) => amountFormat.format(minorUnits / 100);

  const getCompanyDate = (instant: Instant) => toCalendarDate(instant, utcOffsetMinutes);

  /** "Today", "Yesterday", or the date, with its year when that differs from today's. */
  function formatRelativeDate(date: string, today: string): string {
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    return formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'dayMonthYearShort');
  }

  return {
    locale,
    utcOffsetMinutes,
    getCompanyDate,
    formatDate,
    formatRelativeDate,
    formatAmount,

    formatDateRange(start: string, end: string): string {
      if (start === end) return formatDate(start, 'weekdayDayMonth');
      const isOneMonth = getMonth(start) === getMonth(end);
      return [
        formatDate(start, isOneMonth ? 'rangeStart' : 'dayMonth'),
        formatDate(end, isOneMonth ? 'rangeEnd' : 'dayMonth'),
      ].join(' – ');
    },

    formatTime: (instant: Instant) => toWallClock(instant, utcOffsetMinutes).format('HH:mm'),

    formatDateTime: (instant: Instant) =>
      applyStyle(toWallClock(instant, utcOffsetMinutes), 'dayMonthTime'),

    formatTimeAgo(instant: Instant, nowMs: number): string {
      const elapsedMs = nowMs - new Date(instant).getTime();
      const date = getCompanyDate(instant);
      const today = getCompanyDate(nowMs);
      if (elapsedMs < MINUTE_MS) return t('common.justNow');
      if (elapsedMs < HOUR_MS)
        return t('common.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
      if (date === today) return t('common.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
      return formatRelativeDate(date, today);
    },

    formatDuration(totalMinutes: number): string {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0 && minutes > 0) return t('common.duration.minutes', { minutes });
      if (minutes === 0) return t('common.duration.hours', { hours });
      return t('common.duration.hoursMinutes', {
        hours,
        minutes: String(minutes).padStart(2, '0'),
      });
    },

    formatNumber: (value: number) => numberFormat.format(value),

    formatMoney: (money: { minorUnits: number; currency: string }) =>
      `${formatAmount(money.minorUnits)} ${money.currency}`,

    formatDistance: (metres: number) =>
      Math.round(metres) < 1000
        ? t('common.metres', { value: Math.round(metres) })
        : t('common.kilometres', { value: numberFormat.format(Math.round(metres / 100) / 10) }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
