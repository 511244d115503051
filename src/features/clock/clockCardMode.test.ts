import { DAY_SHIFT, NIGHT_SHIFT, OPEN_WORK_SESSION } from '@testing/clock';

import { getClockCardMode } from './clockCardMode';
import { applyClockEvents, type ClockState, createEmptyDay } from './clockState';

const INITIAL_STATE: ClockState = {
  shifts: [DAY_SHIFT],
  openWorkSession: null,
  currentDay: createEmptyDay('2027-03-16'),
  lastClockEventId: null,
};

const toMarchInstant = (dayAndTime: string) => `2027-03-${dayAndTime.replace(' ', 'T')}+08:00`;

const createEvent = (type: 'in' | 'out', dayAndTime: string) => ({
  id: `${type} ${dayAndTime}`,
  type,
  at: toMarchInstant(dayAndTime),
  date: '2027-03-16',
});

function getModeAt(
  dayAndTime: string,
  state: Partial<ClockState> = {},
  events: ReturnType<typeof createEvent>[] = [],
) {
  return getClockCardMode(
    applyClockEvents({ ...INITIAL_STATE, ...state }, events),
    Date.parse(toMarchInstant(dayAndTime)),
    480,
  );
}

it('offers the shift before it starts', () => {
  expect(getModeAt('16 08:52:00')).toMatchObject({ name: 'beforeShift', shift: DAY_SHIFT });
});

it('names the next shift on a day without one', () => {
  expect(getModeAt('15 10:00:00')).toMatchObject({ name: 'noShift', nextShift: DAY_SHIFT });
});

it('does not offer a shift that leave excuses', () => {
  expect(getModeAt('16 08:52:00', { shifts: [{ ...DAY_SHIFT, expectedStartAt: null }] }).name).toBe(
    'noShift',
  );
});

it('shows the night shift in progress after midnight', () => {
  const mode = getModeAt('17 02:00:00', { shifts: [NIGHT_SHIFT] }, [
    createEvent('in', '16 21:55:00'),
  ]);

  expect(mode).toMatchObject({ name: 'working', shift: NIGHT_SHIFT });
});

it('sums queued work sessions around a break', () => {
  const events = [
    createEvent('in', '16 09:00:00'),
    createEvent('out', '16 12:30:00'),
    createEvent('in', '16 13:30:00'),
    createEvent('out', '16 18:00:00'),
  ];

  expect(getModeAt('16 18:05:00', {}, events)).toMatchObject({
    name: 'clockedOut',
    day: { workedMinutes: 480 },
  });
});

it('offers the second half of a split shift once the first is worked', () => {
  const events = [createEvent('in', '16 09:00:00'), createEvent('out', '16 18:00:00')];

  expect(getModeAt('16 21:00:00', { shifts: [DAY_SHIFT, NIGHT_SHIFT] }, events)).toMatchObject({
    name: 'beforeShift',
    shift: NIGHT_SHIFT,
  });
});

it('does not count twice a queued event that the server already has', () => {
  const clockOut = createEvent('out', '16 18:00:00');
  const currentDay = { ...INITIAL_STATE.currentDay, workedMinutes: 540, lastOutAt: clockOut.at };

  const mode = getModeAt('16 18:05:00', { currentDay, lastClockEventId: clockOut.id }, [
    createEvent('in', '16 09:00:00'),
    clockOut,
  ]);

  expect(mode).toMatchObject({ day: { workedMinutes: 540 } });
});

it.each([
  ['17 00:00:00', 'working'],
  ['17 00:00:01', 'stale'],
])('with staleAt at midnight, at %s the work session is %s', (dayAndTime, expectedName) => {
  expect(getModeAt(dayAndTime, { openWorkSession: OPEN_WORK_SESSION }).name).toBe(expectedName);
});

it('makes an unscheduled queued "in" stale after 16 h', () => {
  expect(getModeAt('17 01:00:01', { shifts: [] }, [createEvent('in', '16 09:00:00')]).name).toBe(
    'stale',
  );
});
