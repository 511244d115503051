import { mockEndpoint } from '@testing/api';
import { createDay, createInstant } from '@testing/attendance';
import { DAY_SHIFT, NIGHT_SHIFT } from '@testing/clock';
import { screen } from '@testing-library/react-native';
import type { AttendanceSummary } from '@/services/generated/types.gen';
import { launchAttendance } from '@testing/attendanceScreen';

const ANNUAL_LEAVE = { en: 'Annual leave', ms: 'Cuti tahunan', zh: '年假' };
const HARI_RAYA = { en: 'Hari Raya Aidilfitri', ms: 'Hari Raya Aidilfitri', zh: '开斋节' };

describe('the schedule', () => {
  const summary: Partial<AttendanceSummary> = {
    shifts: [NIGHT_SHIFT],
    leaveDates: [
      { date: '2027-03-19', typeNames: ANNUAL_LEAVE, portion: 'full', lastDate: '2027-03-19' },
    ],
    holidays: [{ date: '2027-03-17', names: HARI_RAYA }],
  };

  it('shows night shifts, leave and holidays', async () => {
    await launchAttendance('attendance', { summary });

    expect(await screen.findByRole('button', { name: '22:00 – 06:00' })).toHaveTextContent(/Night/);
    expect(screen.getByText('Annual leave')).toBeOnTheScreen();
    expect(screen.getByText('Hari Raya Aidilfitri')).toBeOnTheScreen();
  });

  it('reads the current week from GET /home alone', async () => {
    const shiftRequests = mockEndpoint('get', '/shifts', []);
    await launchAttendance('attendance', { summary });
    await screen.findByRole('button', { name: '22:00 – 06:00' });

    expect(shiftRequests).toEqual([]);
  });

  it('keeps the shift in view on a half day of leave', async () => {
    await launchAttendance('attendance', {
      summary: {
        shifts: [DAY_SHIFT],
        leaveDates: [
          { date: '2027-03-16', typeNames: ANNUAL_LEAVE, portion: 'am', lastDate: '2027-03-16' },
        ],
      },
    });

    expect(await screen.findByRole('button', { name: '09:00 – 18:00' })).toHaveTextContent(
      /Annual leave · Morning/,
    );
  });

  it('opens on the current week when a link has an invalid date', async () => {
    await launchAttendance('attendance?date=2027-02-31&segment=unknown');

    expect(await screen.findByText('15 – 21 Mar')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  beforeEach(async () => {
    const times = { firstInAt: createInstant('09:24'), lastOutAt: createInstant('18:06') };
    mockEndpoint('get', '/attendance/days', [
      createDay({ date: '2027-03-15', status: 'absent' }),
      createDay({ ...times, status: 'late', lateMinutes: 24, workedMinutes: 467 }),
      createDay({ ...times, date: '2027-03-17', status: 'present', workedMinutes: 542 }),
    ]);
    await launchAttendance('attendance?segment=history');
  });

  it('totals the month', async () => {
    expect(await screen.findByText('16h 49m')).toBeOnTheScreen();
  });

  it('counts late and absent days', async () => {
    expect(await screen.findByText('1 late')).toBeOnTheScreen();
    expect(screen.getByText('1 absent')).toBeOnTheScreen();
  });
});
