/** Projects the events that /home does not know of yet, using only times that the server sent. */
import type {
  AttendanceSummary,
  ClockEvent,
  DayTotals,
  OpenWorkSession,
  Shift,
} from '@/services/generated/types.gen';
import { HOUR_MS, MINUTE_MS } from '@/utils/dates';

const UNSCHEDULED_STALE_DELAY_MS = 16 * HOUR_MS;

export type ClockState = Pick<
  AttendanceSummary,
  'shifts' | 'openWorkSession' | 'currentDay' | 'lastClockEventId'
>;

type AppliedEvent = Pick<ClockEvent, 'id' | 'type' | 'at' | 'date'> &
  Partial<Pick<ClockEvent, 'lateMinutes'>>;

export function createEmptyDay(date: string): DayTotals {
  return {
    date,
    status: 'day_off',
    workedMinutes: 0,
    lateMinutes: 0,
    firstInAt: null,
    lastOutAt: null,
  };
}

/** Returns the shift in progress at `timeMs`, otherwise the next one. `shifts` are in order. */
export function findUnfinishedShift(shifts: Shift[], timeMs: number): Shift | undefined {
  return shifts.find((shift) => timeMs < Date.parse(shift.endAt));
}

/** Returns the shift to which an "in" at `timeMs` belongs. */
export function findMatchingShift(shifts: Shift[], timeMs: number): Shift | undefined {
  const shift = findUnfinishedShift(shifts, timeMs);
  return shift && Date.parse(shift.matchFrom) <= timeMs ? shift : undefined;
}

export function isStale(workSession: OpenWorkSession, timeMs: number): boolean {
  return timeMs > Date.parse(workSession.staleAt);
}

function applyClockIn(state: ClockState, { at, date, lateMinutes = 0 }: AppliedEvent): ClockState {
  const shift = findMatchingShift(state.shifts, Date.parse(at));
  const day = state.currentDay.date === date ? state.currentDay : createEmptyDay(date);
  return {
    ...state,
    currentDay: { ...day, firstInAt: day.firstInAt ?? at, lastOutAt: null },
    openWorkSession: {
      date,
      startAt: at,
      lateMinutes,
      shiftId: shift?.id ?? null,
      siteName: shift?.site.name ?? null,
      staleAt:
        shift?.staleAt ?? new Date(Date.parse(at) + UNSCHEDULED_STALE_DELAY_MS).toISOString(),
    },
  };
}

function applyClockOut(state: ClockState, { at }: AppliedEvent): ClockState {
  const { openWorkSession, currentDay } = state;
  if (!openWorkSession || isStale(openWorkSession, Date.parse(at)))
    return { ...state, openWorkSession: null };
  const minutes = Math.floor((Date.parse(at) - Date.parse(openWorkSession.startAt)) / MINUTE_MS);
  return {
    ...state,
    openWorkSession: null,
    currentDay: {
      ...currentDay,
      lastOutAt: at,
      workedMinutes: currentDay.workedMinutes + Math.max(minutes, 0),
    },
  };
}

/** Skips the `events` up to `state.lastClockEventId`: they are stored, but a response was lost. */
export function applyClockEvents(state: ClockState, events: AppliedEvent[]): ClockState {
  const firstNewIndex = events.findIndex(({ id }) => id === state.lastClockEventId) + 1;
  return events.slice(firstNewIndex).reduce((previousState, event) => {
    const applyEvent = event.type === 'in' ? applyClockIn : applyClockOut;
    return { ...applyEvent(previousState, event), lastClockEventId: event.id };
  }, state);
}
