import { focusManager } from '@tanstack/react-query';
import { failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { OPEN_WORK_SESSION } from '@testing/clock';
import { launchHomeAt, mockClockEndpoint } from '@testing/clockCard';
import { isRerenderedBy, pressButton } from '@testing/interactions';
import { act, screen } from '@testing-library/react-native';

describe('the result banner', () => {
  it("gives the time in the company's zone, the site and the punctuality", async () => {
    mockClockEndpoint();
    await launchHomeAt('16 08:56:00');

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
    await launchHomeAt('16 09:24:00');

    await pressButton('Clock In');

    expect(
      await screen.findByText(/^2.4 km from Bangsar South HQ · 24 min late/),
    ).toBeOnTheScreen();
  });

  it('is gone when the app returns to the foreground the next day', async () => {
    mockClockEndpoint();
    await launchHomeAt('16 08:56:00');
    await pressButton('Clock In');
    await screen.findByText('Clocked in at 08:56');

    jest.setSystemTime(new Date('2027-03-17T08:50:00+08:00'));
    await act(async () => focusManager.onFocus());

    expect(screen.queryByText('Clocked in at 08:56')).toBeNull();
  });

  it('names a refusal', async () => {
    mockEndpoint('post', '/clock-events', refuseWith(409, 'already_clocked_in'));
    await launchHomeAt('16 08:56:00');

    await pressButton('Clock In');

    expect(await screen.findByText('Already clocked in')).toBeOnTheScreen();
  });
});

it('stays clocked in when the refresh after the event fails', async () => {
  mockClockEndpoint();
  await launchHomeAt('16 08:56:00');
  mockEndpoint('get', '/home', failWithNetworkError);

  await pressButton('Clock In');
  await screen.findByText('Clocked in at 08:56');

  expect(screen.getByRole('button', { name: 'Clock Out' })).toBeOnTheScreen();
});

it('re-renders only the timer each second', async () => {
  await launchHomeAt('16 09:00:00', { openWorkSession: OPEN_WORK_SESSION });
  const advanceOneSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));
  await advanceOneSecond();

  expect({
    timer: await isRerenderedBy(/^0:04:/, advanceOneSecond),
    caption: await isRerenderedBy(/^Since 08:56/, advanceOneSecond),
  }).toEqual({ timer: true, caption: false });
});

it('asks before clocking out within a minute of clocking in', async () => {
  await launchHomeAt('16 08:56:05', { openWorkSession: OPEN_WORK_SESSION });

  await pressButton('Clock Out');

  expect(await screen.findByText('Clock out already?')).toBeOnTheScreen();
});

it('asks before clocking in within a minute of clocking out', async () => {
  const { controls } = await launchHomeAt('16 18:00:00', { openWorkSession: OPEN_WORK_SESSION });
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
    await launchHomeAt(dayAndTime, { openWorkSession: yesterdaysWorkSession });

    expect(screen.getAllByText(/^Clock (In|Out)$/).map((text) => text.props.children)).toEqual(
      expectedLabels,
    );
  });

  it('clocks in offline with one tap', async () => {
    const { controls } = await launchHomeAt('16 08:55:00', {
      openWorkSession: yesterdaysWorkSession,
    });
    await act(async () => controls.updateSettings({ isOnline: false }));

    await pressButton('Clock In');

    expect(await screen.findByText('Since 08:55')).toBeOnTheScreen();
  });

  it('asks when the user left', async () => {
    await launchHomeAt('16 08:55:00', {
      missingClockOut: { date: '2027-03-15', startAt: yesterdaysWorkSession.startAt, endAt: null },
    });

    expect(
      screen.getByRole('button', { name: /When did you leave on Mon, 15 Mar\?/ }),
    ).toBeOnTheScreen();
  });
});
