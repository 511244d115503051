import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { expoPush as push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');
const options = { channelName: 'Notifications', canPrompt: true };

function createNotification(data: object) {
  return { request: { content: { title: 'Claim approved', body: null, data } } };
}

async function launchFromTap(data: object) {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: createNotification(data),
  });
  const listener = jest.fn();
  push.onOpen(listener);
  await jest.runAllTimersAsync();
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  for (const member of Object.values(notifications)) {
    if (jest.isMockFunction(member)) member.mockReset();
  }
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("registration returns the platform's own token", async () => {
  expect(await push.register(options)).toEqual({
    status: 'registered',
    deviceToken: { platform: Platform.OS, token: 'token-1' },
  });
});

test('Android 13 is prompted after the channel exists, although it reports "denied"', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: notifications.setNotificationChannelAsync.mock.lastCall[0] === 'default',
  }));

  expect((await push.register(options)).status).toBe('registered');
});

test.each([
  { canAskAgain: false, canPrompt: true },
  { canAskAgain: true, canPrompt: false },
])('there is no prompt with %j', async ({ canAskAgain, canPrompt }) => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await push.register({ ...options, canPrompt })).toEqual({ status: 'denied' });
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a build without push credentials is unavailable', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No FirebaseApp'));

  expect(await push.register(options)).toEqual({ status: 'unavailable' });
});

test('a token request that never settles is unavailable', async () => {
  notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

  const [registration] = await Promise.all([push.register(options), jest.runAllTimersAsync()]);

  expect(registration).toEqual({ status: 'unavailable' });
});

test('unregistering removes delivered notifications even if the token cannot be deleted', async () => {
  notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('No FirebaseApp'));

  await push.unregister();

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a foreground push is parsed, and one without the expected data is ignored', () => {
  const listener = jest.fn();
  push.onReceive(listener);
  const [emitNotification] = notifications.addNotificationReceivedListener.mock.lastCall;

  emitNotification(createNotification({}));
  emitNotification(createNotification({ id: 'n1', targetType: 'shift', targetId: '' }));

  expect(listener.mock.calls).toEqual([
    [
      {
        id: 'n1',
        title: 'Claim approved',
        body: '',
        targetType: 'shift',
        targetId: null,
        isLocal: false,
      },
    ],
  ]);
});

test('the tap that launched the app is reported and then cleared', async () => {
  const listener = await launchFromTap({ id: 'n1', targetType: 'claim', targetId: 'c1' });

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ id: 'n1', targetId: 'c1' }));
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a launching tap that Android repeats after a restart is not reported again', async () => {
  await launchFromTap({ id: 'n1', targetType: 'claim' });
  await launchFromTap({ id: 'n2', targetType: 'claim' });

  expect(await launchFromTap({ id: 'n1', targetType: 'claim' })).not.toHaveBeenCalled();
});

test('a later reminder with the same id is reported', async () => {
  const reminder = { id: 'queue', targetType: 'clock_reminder', isLocal: true };
  await launchFromTap(reminder);

  expect(await launchFromTap(reminder)).toHaveBeenCalled();
});

test('a tap is reported when the storage fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  expect(await launchFromTap({ id: 'n1', targetType: 'claim' })).toHaveBeenCalled();
});

test('a reminder is scheduled under its id', async () => {
  const at = new Date('2027-03-15T12:00:00Z');

  await push.scheduleReminder({ id: 'queue', at, title: 'Not sent', body: 'Go online.' });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'queue',
    content: {
      title: 'Not sent',
      body: 'Go online.',
      data: { id: 'queue', targetType: 'clock_reminder', isLocal: true },
    },
    trigger: { type: 'date', date: at, channelId: 'default' },
  });
});
