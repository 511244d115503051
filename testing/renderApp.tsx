import { DevControls, type DevSettings } from '@dev/controls';
import { createFakeDevice } from '@dev/fakes';
import { notifyManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import { type AppServices, createAppServices } from '@/services/appServices';
import type { Home } from '@/services/generated/types.gen';

import { API_URL, delayWrites, mockEndpoint } from './api';
import { createHome } from './fixtures';

type LaunchOptions = { path?: string; settings?: Partial<DevSettings>; languageCodes?: string[] };

const launchedServices: AppServices[] = [];

function stopServices(): void {
  for (const { queryClient, session } of launchedServices.splice(0)) {
    session.credentials = null;
    queryClient.getQueryCache().clear();
  }
}

afterEach(stopServices);

/** Launches the whole app on what the phone's storage holds, with `path` as its deep link. */
export async function launchApp({ path, settings, languageCodes }: LaunchOptions = {}) {
  const controls = new DevControls(settings);
  const device = createFakeDevice(controls, languageCodes);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `rakan://${path}` : null);
  const onLaunch = jest.fn<void, [AppServices]>();
  delayWrites();
  render(<App apiUrl={API_URL} device={device} onLaunch={onLaunch} />);
  await waitFor(() => expect(onLaunch).toHaveBeenCalled());
  const [services] = onLaunch.mock.lastCall as [AppServices];
  launchedServices.push(services);
  return { controls, device, services };
}

/** Waits until no query is fetching, and until the screen shows the last result. */
export async function waitForQueries({ queryClient }: AppServices): Promise<void> {
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  await act(() => new Promise<void>((resolve) => notifyManager.schedule(resolve)));
}

export async function restartApp(options: LaunchOptions = {}) {
  await launchedServices.at(-1)?.flushStore();
  screen.unmount();
  return launchApp(options);
}

/** Stores a session for `home.employee`, answers GET /home, and launches the app. */
export async function launchSignedInApp(options: LaunchOptions & { home?: Partial<Home> } = {}) {
  const home = createHome(options.home);
  mockEndpoint('post', '/auth/login', {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    employee: home.employee,
  });
  const homeRequests = mockEndpoint('get', '/home', home);
  const { session } = await createAppServices({
    apiUrl: API_URL,
    device: createFakeDevice(new DevControls()),
  });
  await session.signIn({ email: home.employee.email, password: 'password' });
  return { ...(await launchApp(options)), homeRequests };
}
