import type { AttendanceDay, DailyLog, WorkSession } from '@/services/generated/types.gen';

import { DAY_SHIFT } from './clock';

/** `HH:MM` in the company's time zone on a day of March 2027. */
export const createInstant = (time: string, dayOfMonth = 16) =>
  `2027-03-${dayOfMonth}T${time}:00+08:00`;

export function createDay(overrides: Partial<AttendanceDay> = {}): AttendanceDay {
  return {
    date: '2027-03-16',
    status: 'day_off',
    workedMinutes: 0,
    lateMinutes: 0,
    scheduledMinutes: 0,
    firstInAt: null,
    lastOutAt: null,
    expectedStartAt: null,
    leave: null,
    holidayNames: null,
    ...overrides,
  };
}

export function createWorkSession(overrides: Partial<WorkSession>): WorkSession {
  return {
    startAt: DAY_SHIFT.startAt,
    endAt: null,
    suggestedEndAt: null,
    isStale: false,
    isCorrection: false,
    ...overrides,
  };
}

export function createDailyLog(overrides: Partial<DailyLog> = {}, shifts = [DAY_SHIFT]): DailyLog {
  const employee = { id: 'employee-1', name: 'Nur Aisyah Rahman', dept: 'Sales', photoUrl: null };
  return {
    employee,
    day: createDay(),
    shifts: shifts.map((shift) => ({
      ...shift,
      employeeId: employee.id,
      siteId: shift.site.id,
      excuseReason: '',
    })),
    workSessions: [],
    clockEvents: [],
    corrections: [],
    ...overrides,
  };
}
