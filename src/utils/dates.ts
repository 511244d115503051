/**
 * A calendar date is a `YYYY-MM-DD` string and a month is `YYYY-MM`. All arithmetic runs in UTC, so
 * the phone's time zone never affects a result.
 */
import 'dayjs/locale/ms';
import 'dayjs/locale/zh-cn';

import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

const DATE_PATTERN = 'YYYY-MM-DD';

/** An ISO 8601 string with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

export function parseDate(dateOrMonth: string): Dayjs {
  return dayjs.utc(dateOrMonth);
}

/** Returns a UTC value whose fields read as the wall clock at `utcOffsetMinutes`. */
export function toWallClock(instant: Instant, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS);
}

export function toCalendarDate(instant: Instant, utcOffsetMinutes: number): string {
  return toWallClock(instant, utcOffsetMinutes).format(DATE_PATTERN);
}

export function toInstant(date: string, time: string, utcOffsetMinutes: number): string {
  return dayjs.utc(`${date}T${time}`).subtract(utcOffsetMinutes, 'minute').toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'day').format(DATE_PATTERN);
}

export function addMonths(month: string, monthCount: number): string {
  return parseDate(month).add(monthCount, 'month').format('YYYY-MM');
}

export function getYear(date: string): number {
  return parseDate(date).year();
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getMonthRange(month: string): { start: string; end: string } {
  return { start: `${month}-01`, end: parseDate(month).endOf('month').format(DATE_PATTERN) };
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((parseDate(date).day() + 6) % 7));
}

export function listDates(start: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}
