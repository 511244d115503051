import { DevControls } from '@dev/controls';
import { createFakeDevice } from '@dev/fakes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_URL, failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { createEmployee, createHome } from '@testing/fixtures';
import { waitFor } from '@testing-library/react-native';
import { isCancel } from 'axios';
import { HttpResponse } from 'msw';

import { choosePreferences } from '@/store/preferences';
import { setBiometricsEnabled, updateSessionEmployee } from '@/store/session';

import { readAccountValue, writeAccountValue } from './accountStorage';
import { getErrorCode } from './apiErrors';
import { createAppServices } from './appServices';
import { getHomeOptions } from './generated/@tanstack/react-query.gen';
import { getHome } from './generated/sdk.gen';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

const launch = () =>
  createAppServices({ apiUrl: API_URL, device: createFakeDevice(new DevControls()) });

async function launchSignedIn() {
  mockEndpoint('post', '/auth/login', {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    employee: createEmployee(),
  });
  const services = await launch();
  await services.session.signIn({ email: 'aisyah@example.com', password: 'password' });
  return services;
}

function mockExpiredAccessToken() {
  mockEndpoint('get', '/home', ({ authorization }) =>
    authorization === 'Bearer access-2' ? createHome() : refuseWith(401, 'session_expired')(),
  );
}

const catchError = (request: Promise<unknown>) => request.catch((error: unknown) => error);

describe('token refresh', () => {
  it('is shared by concurrent 401s', async () => {
    await launchSignedIn();
    mockExpiredAccessToken();
    const refreshRequests = mockEndpoint('post', '/auth/refresh', NEW_TOKENS);

    await Promise.all([getHome(), getHome(), getHome()]);

    expect(refreshRequests).toHaveLength(1);
  });

  it.each([
    ['a refusal', 'signedOut', refuseWith(401, 'session_expired')],
    ['a network failure', 'signedIn', failWithNetworkError],
    ['a server error', 'signedIn', refuseWith(500, 'server_error')],
    ["a proxy's 401 page", 'signedIn', () => HttpResponse.html('Proxy login', { status: 401 })],
  ])('after %s the status is %s', async (_name, expectedStatus, reply) => {
    const { store } = await launchSignedIn();
    mockExpiredAccessToken();
    mockEndpoint('post', '/auth/refresh', reply);

    await catchError(getHome());

    expect(store.getState().session.status).toBe(expectedStatus);
  });
});

it("treats a captive portal's page as a network failure", async () => {
  await launchSignedIn();
  mockEndpoint('get', '/home', () => HttpResponse.html('<h1>Guest Wi-Fi</h1>'));

  expect(getErrorCode(await catchError(getHome()))).toBe('network');
});

it('gives every request a 15 s timeout', async () => {
  await launchSignedIn();
  mockEndpoint('get', '/home', createHome());

  expect((await getHome()).config.timeout).toBe(15_000);
});

it('restores the session offline when the access token has expired', async () => {
  await launchSignedIn();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 86_400_000);
  const { store } = await launch();

  await catchError(getHome());
  now.mockRestore();

  expect(store.getState().session.status).toBe('signedIn');
});

it("removes the keychain's tokens on the first launch after a reinstall", async () => {
  const { device } = await launchSignedIn();
  await AsyncStorage.removeItem('persist:session');

  await launch();

  expect(await device.secureStorage.getItem('tokens')).toBeNull();
});

it("keeps a language chosen on the phone over the server's value", async () => {
  const { store } = await launchSignedIn();
  store.dispatch(choosePreferences({ locale: 'ms' }));

  store.dispatch(updateSessionEmployee({ locale: 'zh' }));

  expect(store.getState().preferences.locale).toBe('ms');
});

describe('signing out', () => {
  it('drops a response that arrives afterwards', async () => {
    const { session } = await launchSignedIn();
    mockEndpoint('get', '/home', () => session.signOut().then(() => createHome()));

    expect(isCancel(await catchError(getHome()))).toBe(true);
  });

  it('clears the cached responses', async () => {
    const { session, queryClient } = await launchSignedIn();
    mockEndpoint('get', '/home', createHome());
    await queryClient.fetchQuery(getHomeOptions());
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('account:queryCache')).toContain('Aisyah'),
    );

    await session.signOut();

    expect(
      JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    ).not.toContain('Aisyah');
  });

  it('clears form drafts', async () => {
    const { session } = await launchSignedIn();
    await writeAccountValue('draft', { description: 'Lunch' });

    await session.signOut();

    expect(await readAccountValue('draft')).toBeNull();
  });

  it('finishes a failed cleanup at the next sign-in', async () => {
    const { session, store, device } = await launchSignedIn();
    jest.spyOn(device.files, 'clearAll').mockRejectedValueOnce(new Error('File in use'));
    await catchError(session.signOut());

    await session.signIn({ email: 'aisyah@example.com', password: 'password' });

    expect(store.getState().session.status).toBe('signedIn');
  });

  it('clears the biometric setting', async () => {
    const { session, store } = await launchSignedIn();
    store.dispatch(setBiometricsEnabled(true));

    await session.signOut();

    expect(store.getState().session.isBiometricsEnabled).toBe(false);
  });

  it('revokes the session later when it happens offline', async () => {
    const { session } = await launchSignedIn();
    await session.signOut();
    await session.revokeEndedSessions();
    mockEndpoint('post', '/auth/refresh', NEW_TOKENS);
    const signOutRequests = mockEndpoint('post', '/auth/logout', null);

    await (await launch()).session.revokeEndedSessions();

    expect(signOutRequests).toMatchObject([{ authorization: 'Bearer access-2' }]);
  });
});
