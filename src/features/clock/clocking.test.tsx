import type { DevSettings } from '@dev/controls';
import { focusManager } from '@tanstack/react-query';
import { failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { DAY_SHIFT, OPEN_WORK_SESSION, STORED_CLOCK_IN } from '@testing/clock';
import { createAttendanceSummary, createHome } from '@testing/fixtures';
import { isRerenderedBy, pressButton } from '@testing/interactions';
import { launchSignedInApp, restartApp } from '@testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { AttendanceSummary, ClockEvent } from '@/services/generated/types.gen';

async function launchAt(
  dayAndTime: string,
  summary: Partial<AttendanceSummary> = {},
  settings?: Partial<DevSettings>,
) {
  jest.useFakeTimers({
    now: new Date(`2027-03-${dayAndTime.replace(' ', 'T')}+08:00`),
    advanceTimers: true,
  });
  const attendance = createAttendanceSummary({ shifts: [DAY_SHIFT], ...summary });
  const app = await launchSignedInApp({ home: { attendance }, settings });
  await screen.findByRole('button', { name: summary.openWorkSession ? 'Clock Out' : 'Clock In' });
  return app;
}

function mockClockEndpoint(overrides: Partial<ClockEvent> = {}) {
  return mockEndpoint('post', '/clock-events', ({ body }) => ({
    ...STORED_CLOCK_IN,
    id: (body as ClockEvent).id,
    ...overrides,
  }));
}

afterEach(() => jest.useRealTimers());

describe('the result banner', () => {
  it("gives the time in the company's zone, the site and the punctuality", async () => {
    mockClockEndpoint();
    await launchAt('16 08:56:00');

    await pressButton('Clock In');

    expect(await screen.findByText('Clocked in at 08:56')).toBeOnTheScreen();
    expect(screen.getByText('Bangsar South HQ · On time')).toBeOnTheScreen();
  });

  it('gives the distance and lateness of a flagged event', async () => {
    mockClockEndpoint({
      withinGeofence: false,
      distanceM: 2402,
      needsReview: true,
      lateMinutes: 24,
    });
    await launchAt('16 09:24:00');

    await pressButton('Clock In');

    expect(
      await screen.findByText(/^2.4 km from Bangsar South HQ · 24 min late/),
    ).toBeOnTheScreen();
  });

  it('is gone when the app returns to the foreground the next day', async () => {
    mockClockEndpoint();
    await launchAt('16 08:56:00');
    await pressButton('Clock In');
    await screen.findByText('Clocked in at 08:56');

    jest.setSystemTime(new Date('2027-03-17T08:50:00+08:00'));
    await act(async () => focusManager.onFocus());

    expect(screen.queryByText('Clocked in at 08:56')).toBeNull();
  });

  it('names a refusal', async () => {
    mockEndpoint('post', '/clock-events', refuseWith(409, 'already_clocked_in'));
    await launchAt('16 08:56:00');

    await pressButton('Clock In');

    expect(await screen.findByText('Already clocked in')).toBeOnTheScreen();
  });
});

it('stays clocked in when the refresh after the event fails', async () => {
  mockClockEndpoint();
  await launchAt('16 08:56:00');
  mockEndpoint('get', '/home', failWithNetworkError);

  await pressButton('Clock In');
  await screen.findByText('Clocked in at 08:56');

  expect(screen.getByRole('button', { name: 'Clock Out' })).toBeOnTheScreen();
});

it('stays clocked in when the first GET /home is older than a queued event', async () => {
  await launchAt('16 08:56:00', {}, { isOnline: false });
  await pressButton('Clock In');
  await screen.findByText('It will be sent when you have a connection.');
  mockClockEndpoint();
  let releaseFirstResponse = () => {};
  const firstResponse = new Promise((resolve) => (releaseFirstResponse = () => resolve(null)));
  let homeRequestCount = 0;
  mockEndpoint('get', '/home', async () => {
    homeRequestCount += 1;
    if (homeRequestCount === 1) return firstResponse.then(() => createHome());
    const attendance = createAttendanceSummary({ openWorkSession: OPEN_WORK_SESSION });
    return createHome({ attendance });
  });

  const { services } = await restartApp();
  await waitFor(() => expect(services.store.getState().clockQueue.events).toEqual([]));
  releaseFirstResponse();

  expect(await screen.findByText('Since 08:56 · On time')).toBeOnTheScreen();
});

it('re-renders only the timer each second', async () => {
  await launchAt('16 09:00:00', { openWorkSession: OPEN_WORK_SESSION });
  const advanceOneSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));
  await advanceOneSecond();

  expect({
    timer: await isRerenderedBy(/^0:04:/, advanceOneSecond),
    caption: await isRerenderedBy(/^Since 08:56/, advanceOneSecond),
  }).toEqual({ timer: true, caption: false });
});

describe('location', () => {
  it('is explained on first use', async () => {
    await launchAt('16 08:56:00', {}, { hasAskedForLocation: false });

    await pressButton('Clock In');

    expect(await screen.findByText(/only at the moment you clock in or out/)).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Turn on location to clock in', 'permission'],
    ['servicesOff', 'Your phone’s location is off', 'service'],
    ['approximate', 'Your location is only approximate', 'permission'],
  ] as const)(
    'when %s, shows "%s" and opens the %s settings',
    async (position, title, expectedSettings) => {
      const { device } = await launchAt('16 08:56:00', {}, { position });
      await pressButton('Clock In');
      await screen.findByText(title);

      await pressButton('Open Settings');

      expect(device.location.openedSettings).toEqual([expectedSettings]);
    },
  );

  it('can be used although it is approximate', async () => {
    const requests = mockClockEndpoint();
    await launchAt('16 08:56:00', {}, { position: 'approximate' });
    await pressButton('Clock In');

    await pressButton('Continue anyway');

    await waitFor(() => expect(requests).toMatchObject([{ body: { accuracyM: 3000 } }]));
  });

  it('offers a retry after 15 s without a fix', async () => {
    await launchAt('16 08:56:00', {}, { position: 'noFix' });
    await pressButton('Clock In');
    await screen.findByText('Finding you…');

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('does not delay the recorded time', async () => {
    const requests = mockClockEndpoint();
    const { device } = await launchAt('16 09:09:00');
    const fix = await device.location.getFix();
    jest.spyOn(device.location, 'getFix').mockImplementation(async () => {
      jest.setSystemTime(new Date('2027-03-16T09:10:05+08:00'));
      return fix;
    });

    await pressButton('Clock In');

    await waitFor(() =>
      expect(requests).toMatchObject([
        { body: { at: expect.stringMatching(/^2027-03-16T01:09/) } },
      ]),
    );
  });
});

describe('offline', () => {
  async function clockInOffline() {
    const app = await launchAt('16 08:56:00');
    await act(async () => app.controls.updateSettings({ isOnline: false }));
    await pressButton('Clock In');
    await screen.findByText('It will be sent when you have a connection.');
    return app;
  }

  it('stays clocked in across a restart', async () => {
    await clockInOffline();

    await restartApp({ settings: { isOnline: false } });

    expect(await screen.findByText('Since 08:56')).toBeOnTheScreen();
  });

  it('sends the event on reconnect', async () => {
    const requests = mockClockEndpoint();
    const { controls } = await clockInOffline();

    await act(async () => controls.updateSettings({ isOnline: true }));

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { type: 'in', source: 'queued' } }]),
    );
  });

  it('schedules a reminder 12 h after the event', async () => {
    const { device } = await launchAt('16 08:56:00', {}, { isOnline: false });
    const scheduleReminder = jest.spyOn(device.push, 'scheduleReminder');

    await pressButton('Clock In');

    await waitFor(() =>
      expect(scheduleReminder.mock.lastCall?.[0].at.toISOString()).toMatch(/^2027-03-16T12:56/),
    );
  });

  it('warns before a sign-out', async () => {
    await clockInOffline();
    await pressButton('Profile and settings');

    await pressButton('Sign out');

    expect(await screen.findByText('1 clock record hasn’t been sent')).toBeOnTheScreen();
  });

  it('offers both buttons when nothing is cached', async () => {
    await launchAt('16 08:56:00', {}, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Clock Out' })).toBeOnTheScreen();
  });
});

it('asks before clocking out within a minute of clocking in', async () => {
  await launchAt('16 08:56:05', { openWorkSession: OPEN_WORK_SESSION });

  await pressButton('Clock Out');

  expect(await screen.findByText('Clock out already?')).toBeOnTheScreen();
});

it('asks before clocking in within a minute of clocking out', async () => {
  const { controls } = await launchAt('16 18:00:00', { openWorkSession: OPEN_WORK_SESSION });
  await act(async () => controls.updateSettings({ isOnline: false }));
  await pressButton('Clock Out');

  await pressButton('Clock In');

  expect(await screen.findByText('Clock in again?')).toBeOnTheScreen();
});

describe('after a forgotten clock-out', () => {
  const yesterdaysWorkSession = {
    ...OPEN_WORK_SESSION,
    date: '2027-03-15',
    startAt: '2027-03-15T09:00:00+08:00',
    staleAt: '2027-03-16T00:00:00+08:00',
  };

  it.each([
    ['16 08:55:00', ['Clock In', 'Clock Out']],
    ['16 01:00:00', ['Clock Out', 'Clock In']],
  ])('at %s the buttons are %j', async (dayAndTime, expectedLabels) => {
    await launchAt(dayAndTime, { openWorkSession: yesterdaysWorkSession });

    expect(screen.getAllByText(/^Clock (In|Out)$/).map((text) => text.props.children)).toEqual(
      expectedLabels,
    );
  });

  it('clocks in offline with one tap', async () => {
    const { controls } = await launchAt('16 08:55:00', { openWorkSession: yesterdaysWorkSession });
    await act(async () => controls.updateSettings({ isOnline: false }));

    await pressButton('Clock In');

    expect(await screen.findByText('Since 08:55')).toBeOnTheScreen();
  });

  it('asks when the user left', async () => {
    await launchAt('16 08:55:00', {
      missingClockOut: { date: '2027-03-15', startAt: yesterdaysWorkSession.startAt, endAt: null },
    });

    expect(
      screen.getByRole('button', { name: /When did you leave on Mon, 15 Mar\?/ }),
    ).toBeOnTheScreen();
  });
});
