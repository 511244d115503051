import type { AttendanceSummary, Home, SessionEmployee } from '@/services/generated/types.gen';
import { addDays, getWeekStart, toCalendarDate } from '@/utils/dates';

const UTC_OFFSET_MINUTES = 480;

export function createEmployee(overrides: Partial<SessionEmployee> = {}): SessionEmployee {
  return {
    id: 'employee-1',
    name: 'Nur Aisyah Rahman',
    preferredName: 'Aisyah',
    dept: 'Sales',
    photoUrl: null,
    email: 'aisyah@example.com',
    role: 'employee',
    locale: 'en',
    theme: 'system',
    mustChangePassword: false,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    ...overrides,
  };
}

export function createAttendanceSummary(
  overrides: Partial<AttendanceSummary> = {},
): AttendanceSummary {
  const today = toCalendarDate(Date.now(), UTC_OFFSET_MINUTES);
  return {
    scheduleStart: getWeekStart(today),
    scheduleEnd: addDays(getWeekStart(today), 13),
    shifts: [],
    leaveDates: [],
    holidays: [],
    openWorkSession: null,
    currentDay: {
      date: today,
      status: 'day_off',
      workedMinutes: 0,
      lateMinutes: 0,
      firstInAt: null,
      lastOutAt: null,
    },
    lastClockEventId: null,
    missingClockOut: null,
    pendingCorrectionCount: 0,
    unreviewedEventCount: 0,
    ...overrides,
  };
}

export function createHome(overrides: Partial<Home> = {}): Home {
  return {
    employee: createEmployee(),
    attendance: createAttendanceSummary(),
    leave: { balances: [], pendingApprovalCount: 0 },
    claims: { waitingCount: 0, toReimburseCount: 0 },
    announcements: { latest: [], unreadCount: 0 },
    chat: { unreadCount: 0 },
    notifications: { unreadCount: 0 },
    ...overrides,
  };
}
