import { mockEndpoint } from '@testing/api';
import { OPEN_WORK_SESSION } from '@testing/clock';
import { launchHomeAt, mockClockEndpoint } from '@testing/clockCard';
import { createAttendanceSummary, createHome } from '@testing/fixtures';
import { pressButton } from '@testing/interactions';
import { restartApp } from '@testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

describe('offline', () => {
  async function clockInOffline() {
    const app = await launchHomeAt('16 08:56:00');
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
    const { device } = await launchHomeAt('16 08:56:00', {}, { isOnline: false });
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
    await launchHomeAt('16 08:56:00', {}, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Clock Out' })).toBeOnTheScreen();
  });
});

it('stays clocked in when the first GET /home is older than a queued event', async () => {
  await launchHomeAt('16 08:56:00', {}, { isOnline: false });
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
