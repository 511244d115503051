import { DevControls } from '@dev/controls';
import { createFakeDevice } from '@dev/fakes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_URL, mockEndpoint } from '@testing/api';
import { createHome } from '@testing/fixtures';
import { pressButton } from '@testing/interactions';
import { launchSignedInApp } from '@testing/renderApp';
import { act, render, screen } from '@testing-library/react-native';

import { App } from './App';

const CRASH_TITLE = 'Something went wrong';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

it('launches on Retry after the storage could not be read', async () => {
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Database locked'));
  render(<App apiUrl={API_URL} device={createFakeDevice(new DevControls())} />);
  await screen.findByText(CRASH_TITLE);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});

it('recovers on Retry from a crash that a cached response causes', async () => {
  const { services } = await launchSignedInApp();
  await screen.findByRole('button', { name: 'Clock In' });
  mockEndpoint('get', '/home', { ...createHome(), chat: null });
  await act(() => services.queryClient.invalidateQueries());
  await screen.findByText(CRASH_TITLE);
  mockEndpoint('get', '/home', createHome());

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Clock In' })).toBeOnTheScreen();
});
