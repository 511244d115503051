import { failWithNetworkError, mockEndpoint, mockPendingEndpoint, refuseWith } from '@testing/api';
import { createDailyLog, createDay, createInstant } from '@testing/attendance';
import { NIGHT_SHIFT, OPEN_WORK_SESSION, QUEUED_CLOCK_IN, STORED_CLOCK_IN } from '@testing/clock';
import { pressButton, typeText } from '@testing/interactions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { type QueuedClockEvent } from '@/store/clockQueue';
import { launchAttendance } from '@testing/attendanceScreen';

const LOG_PATH = 'attendance?segment=log&date=2027-03-16';

const REFUSED_CLOCK_IN = { ...QUEUED_CLOCK_IN, refusalCode: 'clock_event_too_old' };
const REFUSED_CLOCK_OUT: QueuedClockEvent = {
  ...REFUSED_CLOCK_IN,
  id: 'event-2',
  type: 'out',
  at: createInstant('18:06'),
};

describe('the daily log', () => {
  it('opens on the date of a night shift after midnight', async () => {
    mockEndpoint('get', '/attendance/daily-log', createDailyLog());
    await launchAttendance('attendance?segment=log', {
      now: createInstant('02:00', 17),
      summary: { shifts: [NIGHT_SHIFT] },
    });

    expect(
      await screen.findByRole('radio', { name: 'Tue, 16 March 2027', checked: true }),
    ).toBeOnTheScreen();
  });

  it('shows queued and refused events offline with nothing cached', async () => {
    await launchAttendance(LOG_PATH, {
      isOnline: false,
      localEvents: [QUEUED_CLOCK_IN, REFUSED_CLOCK_OUT],
    });

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
    expect(screen.getByText('It reached Rakan more than 24 hours later.')).toBeOnTheScreen();
  });

  it('lists an event once while it is both stored and queued', async () => {
    mockEndpoint(
      'get',
      '/attendance/daily-log',
      createDailyLog({ clockEvents: [STORED_CLOCK_IN] }),
    );
    await launchAttendance(LOG_PATH, { localEvents: [QUEUED_CLOCK_IN] });
    await screen.findByText('Bangsar South HQ');

    expect(screen.getAllByText('Clocked in · 08:56')).toHaveLength(1);
  });

  it('includes a queued clock-out in the totals of the current day', async () => {
    const day = createDay({ status: 'present', firstInAt: OPEN_WORK_SESSION.startAt });
    mockEndpoint(
      'get',
      '/attendance/daily-log',
      createDailyLog({ day, clockEvents: [STORED_CLOCK_IN] }),
    );
    await launchAttendance(LOG_PATH, {
      now: createInstant('18:10'),
      summary: { currentDay: day, openWorkSession: OPEN_WORK_SESSION },
      localEvents: [{ ...REFUSED_CLOCK_OUT, refusalCode: null }],
    });

    expect(await screen.findByText('9h 10m')).toBeOnTheScreen();
  });

  it("keeps the server's totals of an earlier day that has a queued event", async () => {
    const day = createDay({
      status: 'present',
      firstInAt: createInstant('06:00'),
      workedMinutes: 125,
    });
    mockEndpoint('get', '/attendance/daily-log', createDailyLog({ day }));
    await launchAttendance(LOG_PATH, { localEvents: [QUEUED_CLOCK_IN] });

    expect(await screen.findByText('2h 05m')).toBeOnTheScreen();
    expect(screen.getByText('Totals update once the queued records are sent.')).toBeOnTheScreen();
  });

  it("hides another employee's events on the same phone", async () => {
    mockEndpoint('get', '/attendance/daily-log', createDailyLog());
    await launchAttendance(LOG_PATH, {
      localEvents: [{ ...REFUSED_CLOCK_IN, employeeId: 'employee-2' }],
    });

    expect(await screen.findByText('No clock records')).toBeOnTheScreen();
  });

  it('leads from any segment to the date of a refused event', async () => {
    await launchAttendance('attendance', { isOnline: false, localEvents: [REFUSED_CLOCK_IN] });

    await pressButton(/1 clock record needs attention/);

    expect(await screen.findByText('Clocked in · 08:56')).toBeOnTheScreen();
  });

  it('offers only the prefilled correction on a day with a refused event', async () => {
    mockEndpoint('get', '/attendance/daily-log', createDailyLog());
    await launchAttendance(LOG_PATH, { localEvents: [REFUSED_CLOCK_IN] });
    await screen.findByText('Shift 09:00 – 18:00');

    expect(screen.getByRole('button', { name: 'Send a correction' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request a correction' })).toBeNull();
  });

  it('removes a refused event after a confirmation', async () => {
    await launchAttendance(LOG_PATH, { isOnline: false, localEvents: [REFUSED_CLOCK_IN] });

    await pressButton('Dismiss');
    await pressButton('Dismiss record');

    expect(screen.queryByText('Not recorded')).toBeNull();
  });
});

describe('a correction of refused events', () => {
  async function openCorrectionForm() {
    mockEndpoint('get', '/attendance/daily-log', createDailyLog());
    mockEndpoint('get', '/attendance-corrections/preview', failWithNetworkError);
    await launchAttendance(LOG_PATH, { localEvents: [REFUSED_CLOCK_IN, REFUSED_CLOCK_OUT] });
    await screen.findByText('Shift 09:00 – 18:00');
    const [firstButton] = screen.getAllByRole('button', { name: 'Send a correction' });
    await act(async () => firstButton && fireEvent.press(firstButton));
  }

  async function sendWithNetworkError() {
    const requests = mockEndpoint('post', '/attendance-corrections', failWithNetworkError);
    await pressButton('Send request');
    await screen.findByText(/Can’t reach Rakan/);
    return requests[0]?.body as { id: string };
  }

  async function sendSuccessfully() {
    const requests = mockEndpoint('post', '/attendance-corrections', {});
    await pressButton('Send request');
    await screen.findByText('Correction sent');
    return requests[0]?.body as { id: string };
  }

  it('sends the times of both events', async () => {
    await openCorrectionForm();

    expect(await sendSuccessfully()).toMatchObject({
      startAt: '2027-03-16T00:56:00.000Z',
      endAt: '2027-03-16T10:06:00.000Z',
    });
  });

  it('removes both events from the log once it is sent', async () => {
    await openCorrectionForm();

    await sendSuccessfully();

    expect(await screen.findByText('No clock records')).toBeOnTheScreen();
  });

  it('keeps the events when it cannot be sent', async () => {
    await openCorrectionForm();

    await sendWithNetworkError();
    await pressButton('Back');

    expect(await screen.findAllByText('Not recorded')).toHaveLength(2);
  });

  it('is retried with the same id', async () => {
    await openCorrectionForm();
    const { id } = await sendWithNetworkError();

    expect((await sendSuccessfully()).id).toBe(id);
  });

  it('gets a new id when it is edited after a failure', async () => {
    await openCorrectionForm();
    const { id } = await sendWithNetworkError();

    await typeText('Reason', 'No signal at the site');

    expect((await sendSuccessfully()).id).not.toBe(id);
  });

  it("shows the server's refusal of the times before sending", async () => {
    await openCorrectionForm();
    mockEndpoint('get', '/attendance-corrections/preview', refuseWith(409, 'correction_overlaps'));

    await pressButton('Left at: 18:06');
    await typeText('HH:MM', '19:00');

    expect(
      await screen.findByText('A correction for these hours is already waiting.'),
    ).toBeOnTheScreen();
  });

  it('keeps the reason when the request fails after Back was pressed', async () => {
    const failRequest = mockPendingEndpoint('post', '/attendance-corrections');
    await openCorrectionForm();
    await typeText('Reason', 'No signal at the site');
    await pressButton('Send request');
    await screen.findByRole('button', { name: 'Send request', busy: true });
    await pressButton('Back');
    await screen.findByText('Still saving');

    failRequest();

    expect(await screen.findByText(/Can’t reach Rakan/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No signal at the site');
  });

  it('needs a reason', async () => {
    await openCorrectionForm();

    await typeText('Reason', '\u3000');
    await pressButton('Send request');

    expect(await screen.findByText('Say why the times need correcting.')).toBeOnTheScreen();
  });
});
