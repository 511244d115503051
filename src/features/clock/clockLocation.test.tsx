import { launchHomeAt, mockClockEndpoint } from '@testing/clockCard';
import { pressButton } from '@testing/interactions';
import { act, screen, waitFor } from '@testing-library/react-native';

describe('location', () => {
  it('is explained on first use', async () => {
    await launchHomeAt('16 08:56:00', {}, { hasAskedForLocation: false });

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
      const { device } = await launchHomeAt('16 08:56:00', {}, { position });
      await pressButton('Clock In');
      await screen.findByText(title);

      await pressButton('Open Settings');

      expect(device.location.openedSettings).toEqual([expectedSettings]);
    },
  );

  it('can be used although it is approximate', async () => {
    const requests = mockClockEndpoint();
    await launchHomeAt('16 08:56:00', {}, { position: 'approximate' });
    await pressButton('Clock In');

    await pressButton('Continue anyway');

    await waitFor(() => expect(requests).toMatchObject([{ body: { accuracyM: 3000 } }]));
  });

  it('offers a retry after 15 s without a fix', async () => {
    await launchHomeAt('16 08:56:00', {}, { position: 'noFix' });
    await pressButton('Clock In');
    await screen.findByText('Finding you…');

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('does not delay the recorded time', async () => {
    const requests = mockClockEndpoint();
    const { device } = await launchHomeAt('16 09:09:00');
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
