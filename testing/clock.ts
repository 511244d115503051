import type { ClockEvent, OpenWorkSession, Shift } from '@/services/generated/types.gen';
import type { QueuedClockEvent } from '@/store/clockQueue';

/** 09:00 to 18:00 on Tuesday 16 March 2027. */
export const DAY_SHIFT: Shift = {
  id: 'day-shift',
  date: '2027-03-16',
  start: '09:00',
  end: '18:00',
  startAt: '2027-03-16T09:00:00+08:00',
  endAt: '2027-03-16T18:00:00+08:00',
  expectedStartAt: '2027-03-16T09:00:00+08:00',
  matchFrom: '2027-03-16T05:00:00+08:00',
  staleAt: '2027-03-17T00:00:00+08:00',
  site: { id: 'site-1', name: 'Bangsar South HQ' },
};

/** 22:00 on Tuesday 16 March 2027 to 06:00. */
export const NIGHT_SHIFT: Shift = {
  id: 'night-shift',
  date: '2027-03-16',
  start: '22:00',
  end: '06:00',
  startAt: '2027-03-16T22:00:00+08:00',
  endAt: '2027-03-17T06:00:00+08:00',
  expectedStartAt: '2027-03-16T22:00:00+08:00',
  matchFrom: '2027-03-16T18:00:00+08:00',
  staleAt: '2027-03-17T12:00:00+08:00',
  site: { id: 'site-2', name: 'Shah Alam warehouse' },
};

export const OPEN_WORK_SESSION: OpenWorkSession = {
  date: '2027-03-16',
  shiftId: DAY_SHIFT.id,
  startAt: '2027-03-16T08:56:00+08:00',
  staleAt: DAY_SHIFT.staleAt,
  lateMinutes: 0,
  siteName: DAY_SHIFT.site.name,
};

export const STORED_CLOCK_IN: ClockEvent = {
  id: 'event-1',
  employeeId: 'employee-1',
  type: 'in',
  at: OPEN_WORK_SESSION.startAt,
  receivedAt: OPEN_WORK_SESSION.startAt,
  date: '2027-03-16',
  lat: 3.1106,
  lng: 101.6654,
  accuracyM: 12,
  siteId: DAY_SHIFT.site.id,
  siteName: DAY_SHIFT.site.name,
  distanceM: 0,
  withinGeofence: true,
  flags: [],
  needsReview: false,
  reviewedAt: null,
  lateMinutes: 0,
  isReplaced: false,
  source: 'online',
};

export const QUEUED_CLOCK_IN: QueuedClockEvent = {
  id: STORED_CLOCK_IN.id,
  employeeId: 'employee-1',
  type: 'in',
  at: STORED_CLOCK_IN.at,
  date: '2027-03-16',
  lat: 3.1106,
  lng: 101.6654,
  accuracyM: 12,
  isMocked: false,
  refusalCode: null,
};
