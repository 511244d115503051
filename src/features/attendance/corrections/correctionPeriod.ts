import type { DailyLog } from '@/services/generated/types.gen';
import { addDays, HOUR_MS, toCalendarDate, toInstant, toWallClock } from '@/utils/dates';

export type Period = { startAt: string; endAt: string };

/** The form's fields. `date` is the calendar date of the start, and times are `HH:MM`. */
export type PeriodFields = { date: string; startTime: string; endTime: string };

/** What the form opens with on a day that has neither a shift nor a recorded time. */
const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MS = 9 * HOUR_MS;

const addMs = (instant: string, durationMs: number) =>
  new Date(Date.parse(instant) + durationMs).toISOString();

const isBefore = (a: string, b: string) => Date.parse(a) < Date.parse(b);

/** An end time before the start time is on the next day, as in a night shift. */
export function toPeriod(fields: PeriodFields, utcOffsetMinutes: number): Period {
  const { date, startTime, endTime } = fields;
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  return {
    startAt: toInstant(date, startTime, utcOffsetMinutes),
    endAt: toInstant(endDate, endTime, utcOffsetMinutes),
  };
}

export function toPeriodFields({ startAt, endAt }: Period, utcOffsetMinutes: number): PeriodFields {
  return {
    date: toCalendarDate(startAt, utcOffsetMinutes),
    startTime: toWallClock(startAt, utcOffsetMinutes).format('HH:mm'),
    endTime: toWallClock(endAt, utcOffsetMinutes).format('HH:mm'),
  };
}

function suggestStart({ workSessions, shifts }: DailyLog, endAt?: string): string | undefined {
  if (!endAt) {
    return (workSessions.find(({ isStale }) => isStale) ?? workSessions[0] ?? shifts[0])?.startAt;
  }
  const startsEarlier = ({ startAt }: { startAt: string }) => isBefore(startAt, endAt);
  const earlierPeriod = workSessions.findLast(startsEarlier) ?? shifts.findLast(startsEarlier);
  return earlierPeriod?.startAt ?? addMs(endAt, -DEFAULT_DURATION_MS);
}

function suggestEnd({ workSessions, shifts }: DailyLog, startAt: string): string {
  const session = workSessions.find((other) => Date.parse(other.startAt) === Date.parse(startAt));
  const sessionEndAt = session?.isStale ? session.suggestedEndAt : session?.endAt;
  const shift = shifts.find(({ endAt }) => isBefore(startAt, endAt));
  return sessionEndAt ?? shift?.endAt ?? addMs(startAt, DEFAULT_DURATION_MS);
}

/** Completes the `known` times from the day's work sessions, and otherwise from its shifts. */
export function suggestPeriod(
  log: DailyLog,
  known: Partial<Period>,
  { nowMs, utcOffsetMinutes }: { nowMs: number; utcOffsetMinutes: number },
): Period {
  const startAt =
    known.startAt ??
    suggestStart(log, known.endAt) ??
    toInstant(log.day.date, DEFAULT_START_TIME, utcOffsetMinutes);
  const endAt = known.endAt ?? suggestEnd(log, startAt);
  const now = new Date(nowMs).toISOString();
  return { startAt, endAt: isBefore(startAt, now) && isBefore(now, endAt) ? now : endAt };
}
