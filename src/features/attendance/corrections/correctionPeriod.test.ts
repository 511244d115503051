import { createDailyLog, createInstant, createWorkSession } from '@testing/attendance';
import { NIGHT_SHIFT } from '@testing/clock';

import type { DailyLog } from '@/services/generated/types.gen';

import { type Period, suggestPeriod, toPeriod, toPeriodFields } from './correctionPeriod';

const UTC_OFFSET_MINUTES = 480;

function suggestTimes(
  log: DailyLog,
  known: Partial<Period> = {},
  now = createInstant('12:00', 20),
) {
  const options = { nowMs: Date.parse(now), utcOffsetMinutes: UTC_OFFSET_MINUTES };
  const fields = toPeriodFields(suggestPeriod(log, known, options), UTC_OFFSET_MINUTES);
  return `${fields.date} ${fields.startTime}-${fields.endTime}`;
}

const MORNING = createWorkSession({
  startAt: createInstant('09:24'),
  endAt: createInstant('12:35'),
});
const STALE_AFTERNOON = createWorkSession({
  startAt: createInstant('13:30'),
  isStale: true,
  suggestedEndAt: createInstant('18:00'),
});

describe('suggestPeriod', () => {
  it('gives the recorded times', () => {
    expect(suggestTimes(createDailyLog({ workSessions: [MORNING] }))).toBe(
      '2027-03-16 09:24-12:35',
    );
  });

  it('prefers the work session whose clock-out is missing', () => {
    const log = createDailyLog({ workSessions: [MORNING, STALE_AFTERNOON] });

    expect(suggestTimes(log)).toBe('2027-03-16 13:30-18:00');
  });

  it("gives the shift's times on a day without events", () => {
    expect(suggestTimes(createDailyLog({}, [NIGHT_SHIFT]))).toBe('2027-03-16 22:00-06:00');
  });

  it('gives office hours on a day without events or a shift', () => {
    expect(suggestTimes(createDailyLog({}, []))).toBe('2027-03-16 09:00-18:00');
  });

  it('starts at the last clock-in before a known end', () => {
    const log = createDailyLog({ workSessions: [MORNING, STALE_AFTERNOON] });

    expect(suggestTimes(log, { endAt: createInstant('18:40') })).toBe('2027-03-16 13:30-18:40');
  });

  it('keeps the calendar date of a start after midnight', () => {
    const log = createDailyLog({}, [NIGHT_SHIFT]);

    expect(suggestTimes(log, { startAt: createInstant('00:30', 17) })).toBe(
      '2027-03-17 00:30-06:00',
    );
  });

  it('ends no later than now', () => {
    expect(suggestTimes(createDailyLog(), {}, createInstant('14:10'))).toBe(
      '2027-03-16 09:00-14:10',
    );
  });
});

describe('toPeriod', () => {
  it('ends on the next day when the end time is before the start time', () => {
    const fields = { date: '2027-03-31', startTime: '22:00', endTime: '06:05' };

    expect(toPeriod(fields, UTC_OFFSET_MINUTES)).toEqual({
      startAt: '2027-03-31T14:00:00.000Z',
      endAt: '2027-03-31T22:05:00.000Z',
    });
  });

  it('does not turn equal times into 24 hours', () => {
    const fields = { date: '2027-03-16', startTime: '09:00', endTime: '09:00' };

    expect(toPeriod(fields, UTC_OFFSET_MINUTES).endAt).toBe('2027-03-16T01:00:00.000Z');
  });
});
