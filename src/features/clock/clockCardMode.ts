import type { DayTotals, OpenWorkSession, Shift } from '@/services/generated/types.gen';
import { toCalendarDate } from '@/utils/dates';

import { type ClockState, findMatchingShift, findUnfinishedShift, isStale } from './clockState';

export type ClockCardMode =
  | { name: 'working'; workSession: OpenWorkSession; shift?: Shift }
  | { name: 'stale'; workSession: OpenWorkSession; shift?: Shift }
  | { name: 'beforeShift'; shift: Shift }
  | { name: 'clockedOut'; day: DayTotals & { lastOutAt: string }; shift?: Shift; nextShift?: Shift }
  | { name: 'noShift'; shift?: undefined; missedShift?: Shift; nextShift?: Shift };

function findWorkedShift(
  shifts: Shift[],
  workSession: OpenWorkSession,
  nowMs: number,
): Shift | undefined {
  const shift = findUnfinishedShift(shifts, nowMs);
  const isInProgress = shift && Date.parse(shift.startAt) <= nowMs;
  return workSession.shiftId && isInProgress
    ? shift
    : shifts.find(({ id }) => id === workSession.shiftId);
}

export function getClockCardMode(
  state: ClockState,
  nowMs: number,
  utcOffsetMinutes: number,
): ClockCardMode {
  const { openWorkSession: workSession, currentDay } = state;
  // A shift that leave or HR excuses is not one that the employee is expected at.
  const expectedShifts = state.shifts.filter((shift) => shift.expectedStartAt !== null);
  const matchingShift = findMatchingShift(expectedShifts, nowMs);
  if (workSession && isStale(workSession, nowMs))
    return { name: 'stale', workSession, shift: matchingShift };
  if (workSession)
    return {
      name: 'working',
      workSession,
      shift: findWorkedShift(state.shifts, workSession, nowMs),
    };

  const today = toCalendarDate(nowMs, utcOffsetMinutes);
  const { lastOutAt } = currentDay;
  const hasWorkedMatchingShift =
    lastOutAt && matchingShift && Date.parse(lastOutAt) > Date.parse(matchingShift.startAt);
  if (matchingShift && !hasWorkedMatchingShift)
    return { name: 'beforeShift', shift: matchingShift };

  const nextShift = findUnfinishedShift(expectedShifts, nowMs);
  if (lastOutAt && (matchingShift || toCalendarDate(lastOutAt, utcOffsetMinutes) === today)) {
    const day = { ...currentDay, lastOutAt };
    return matchingShift
      ? { name: 'clockedOut', day, shift: matchingShift }
      : { name: 'clockedOut', day, nextShift };
  }
  if (nextShift?.date === today) return { name: 'beforeShift', shift: nextShift };
  return {
    name: 'noShift',
    nextShift,
    missedShift: expectedShifts.find(({ date }) => date === today),
  };
}
