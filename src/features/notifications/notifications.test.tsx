import { focusManager } from '@tanstack/react-query';
import { createPage, failWithNetworkError, mockEndpoint } from '@testing/api';
import { createHome } from '@testing/fixtures';
import { pressButton } from '@testing/interactions';
import { launchSignedInApp, restartApp } from '@testing/renderApp';
import { startSocketServer } from '@testing/socketServer';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { PushMessage } from '@/device/push';
import type { Notification } from '@/services/generated/types.gen';

import { getTargetPath } from './targets';

const NOTIFICATION: Notification = {
  id: 'n1',
  employeeId: 'employee-1',
  kind: 'reminder',
  title: 'Your sign-in changed',
  body: 'HR changed your e-mail address.',
  targetType: 'employee',
  targetId: null,
  read: false,
  createdAt: '2025-02-28T23:30:00Z',
};
const PUSH: PushMessage = { ...NOTIFICATION, isLocal: false };

const findHeading = (name: string) => screen.findByRole('heading', { name });

afterEach(() => jest.useRealTimers());

test.each([
  ['claim', 'c1', '/claims/c1'],
  ['claim', null, '/claims'],
  ['attendance_correction', 'a1', '/corrections/a1'],
  ['shift', 's1', '/attendance'],
  ['clock_reminder', null, '/'],
  ['added_later', 'x1', '/notifications'],
])('the target %s %s opens %s', (targetType, targetId, expectedPath) => {
  expect(getTargetPath({ targetType, targetId })).toBe(expectedPath);
});

describe('the inbox', () => {
  it('says when it is empty', async () => {
    mockEndpoint('get', '/notifications', createPage([]));

    await launchSignedInApp({ path: 'notifications' });

    expect(await findHeading('No notifications yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull();
  });

  it('marks a tapped row read and opens its record', async () => {
    mockEndpoint('get', '/notifications', createPage([NOTIFICATION]));
    const readRequests = mockEndpoint('post', '/notifications/n1/read', null);
    await launchSignedInApp({ path: 'notifications' });

    await pressButton('Unread, Your sign-in changed, HR changed your e-mail address., 1 Mar');

    expect(await findHeading('Profile')).toBeOnTheScreen();
    await waitFor(() => expect(readRequests).toHaveLength(1));
  });

  it('marks everything read', async () => {
    const readRequests = mockEndpoint('post', '/notifications/read-all', null);
    mockEndpoint('get', '/notifications', () =>
      createPage([{ ...NOTIFICATION, read: readRequests.length > 0 }]),
    );
    await launchSignedInApp({ path: 'notifications' });

    await pressButton('Mark all as read');

    expect(await screen.findByLabelText(/^Your sign-in changed/)).toBeOnTheScreen();
  });

  it('offers the settings when notifications are turned off', async () => {
    mockEndpoint('get', '/notifications', createPage([]));

    await launchSignedInApp({ path: 'notifications', settings: { pushStatus: 'denied' } });

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('is polled when push registration fails', async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    mockEndpoint('get', '/notifications', createPage([]));
    await launchSignedInApp({ path: 'notifications', settings: { pushStatus: 'unavailable' } });
    await findHeading('No notifications yet');
    mockEndpoint('get', '/notifications', createPage([NOTIFICATION]));

    await act(() => jest.advanceTimersByTime(60_000));

    expect(await screen.findByText('Your sign-in changed')).toBeOnTheScreen();
  });
});

describe('push registration', () => {
  const settings = { pushStatus: 'registered', pushToken: 'token-1' } as const;

  async function launchRegisteredApp() {
    const requests = mockEndpoint('post', '/device-tokens', null);
    const app = await launchSignedInApp({ settings });
    await waitFor(() => expect(requests).toHaveLength(1));
    await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
    return { ...app, requests };
  }

  it('does not post the same token after a restart', async () => {
    const { requests } = await launchRegisteredApp();

    const { device, services } = await restartApp({ settings });

    await waitFor(() => expect(device.push.isRegistered).toBe(true));
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    expect(requests.map(({ body }) => body)).toEqual([{ platform: 'android', token: 'token-1' }]);
  });

  it('posts a token that has changed', async () => {
    const { controls, requests } = await launchRegisteredApp();

    act(() => controls.updateSettings({ pushToken: 'token-2' }));

    await waitFor(() =>
      expect(requests[1]?.body).toEqual({ platform: 'android', token: 'token-2' }),
    );
  });

  it('posts again after a failed request', async () => {
    const failedRequests = mockEndpoint('post', '/device-tokens', failWithNetworkError);
    await launchSignedInApp({ settings });
    await waitFor(() => expect(failedRequests).toHaveLength(1));
    const requests = mockEndpoint('post', '/device-tokens', null);

    await restartApp({ settings });

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it('ends at sign-out', async () => {
    const { device, services } = await launchRegisteredApp();

    await act(() => services.session.signOut());

    expect(device.push.isRegistered).toBe(false);
  });
});

describe('an incoming notification', () => {
  it('opens its record from a cold start', async () => {
    const readRequests = mockEndpoint('post', '/notifications/n1/read', null);

    await launchSignedInApp({ settings: { tappedPush: PUSH } });

    expect(await findHeading('Profile')).toBeOnTheScreen();
    await waitFor(() => expect(readRequests).toHaveLength(1));
  });

  it.each([
    ['the open chat', 'chat-1', 0],
    ['another chat', 'chat-2', 1],
  ])('of %s (%s) shows %i banners', async (_name, targetId, expectedCount) => {
    mockEndpoint('get', '/channels/*', failWithNetworkError);
    const { controls } = await launchSignedInApp({ path: 'chat/chat-1' });
    await screen.findByRole('button', { name: 'Back' });
    const receivedPush = { ...PUSH, title: 'Sales team', targetType: 'channel', targetId };

    await act(async () => controls.updateSettings({ receivedPush }));

    expect(screen.queryAllByText('Sales team')).toHaveLength(expectedCount);
  });

  it('shows one banner although both the socket and a push deliver it', async () => {
    const server = await startSocketServer();
    const { controls } = await launchSignedInApp();
    await server.emitEvent('notification:new', NOTIFICATION);
    await pressButton(/Your sign-in changed/);
    await findHeading('Profile');

    act(() => controls.updateSettings({ receivedPush: PUSH }));

    expect(screen.queryByText('Your sign-in changed')).toBeNull();
  });
});

describe('live updates', () => {
  it('refetch Home once for a burst of changes', async () => {
    const server = await startSocketServer();
    const { services } = await launchSignedInApp();
    await server.waitForClientCount(1);
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    const homeRequests = mockEndpoint('get', '/home', createHome());

    const changes = ['c1', 'c2', 'c3'].map((targetId) => ({ targetType: 'claim', targetId }));
    await Promise.all(changes.map((change) => server.emitEvent('record:changed', change)));

    await waitFor(() => expect(homeRequests).toHaveLength(1));
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    expect(homeRequests).toHaveLength(1);
  });

  it('refetch the open screen after a reconnect', async () => {
    const server = await startSocketServer();
    mockEndpoint('get', '/notifications', createPage([]));
    await launchSignedInApp({ path: 'notifications' });
    await findHeading('No notifications yet');
    await server.waitForClientCount(1);
    mockEndpoint('get', '/notifications', createPage([NOTIFICATION]));

    server.disconnectClients();

    expect(await screen.findByText('Your sign-in changed')).toBeOnTheScreen();
  });

  it('pause while the phone is offline', async () => {
    const server = await startSocketServer();
    const { controls } = await launchSignedInApp();
    await server.waitForClientCount(1);

    act(() => controls.updateSettings({ isOnline: false }));
    await server.waitForClientCount(0);
    act(() => controls.updateSettings({ isOnline: true }));
    await server.waitForClientCount(1);

    expect(server.handshakeTokens).toEqual(['access-1', 'access-1']);
  });

  it.each([
    [19_000, 1],
    [20_000, 2],
  ])('after %i ms in the background have used %i connections', async (elapsedMs, expectedCount) => {
    const server = await startSocketServer();
    const { services } = await launchSignedInApp();
    await waitFor(() => expect(services.socket.isConnected).toBe(true));
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    act(() => focusManager.setFocused(false));
    getNow.mockReturnValue(Date.now() + elapsedMs);
    act(() => focusManager.setFocused(true));
    getNow.mockRestore();

    await waitFor(() => expect(services.socket.isConnected).toBe(true));
    expect(server.handshakeTokens).toHaveLength(expectedCount);
  });

  it('end at sign-out', async () => {
    const server = await startSocketServer();
    const { services } = await launchSignedInApp();
    await server.waitForClientCount(1);

    await act(() => services.session.signOut());

    expect(services.socket.isConnected).toBe(false);
  });
});
