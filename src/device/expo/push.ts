import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { limitDuration } from '@/utils/timeout';

import type { DeviceToken, PushMessage, PushService } from '../push';
import { recordOpenedPush } from './openedPushes';

/** The server's FCM messages name this Android channel. */
const CHANNEL_ID = 'default';
const TOKEN_TIMEOUT_MS = 15_000;

function convertToken({ data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

function parseMessage({ request }: Notifications.Notification): PushMessage | null {
  const { title, body, data } = request.content;
  if (typeof data?.id !== 'string' || typeof data.targetType !== 'string') return null;
  return {
    id: data.id,
    title: title ?? '',
    body: body ?? '',
    targetType: data.targetType,
    // FCM data holds only strings, so "" stands for no record.
    targetId: typeof data.targetId === 'string' && data.targetId !== '' ? data.targetId : null,
    isLocal: data.isLocal === true,
  };
}

async function requestPermission(canPrompt: boolean): Promise<boolean> {
  // Android 13 reports the status "denied" before the first prompt, so `canAskAgain` decides.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || !canPrompt) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

// No notification handler is set: without one the system shows nothing in the foreground.
export const expoPush: PushService = {
  async register({ channelName, canPrompt }) {
    try {
      if (Platform.OS === 'android') {
        // Android 13 shows the permission prompt only after a channel exists.
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if (!(await requestPermission(canPrompt))) return { status: 'denied' };
      // iOS never answers while it cannot reach APNs, for example behind an office firewall.
      const token = await limitDuration(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
      return { status: 'registered', deviceToken: convertToken(token) };
    } catch {
      // The build has no push credentials, or the phone has no Google services or no network.
      return { status: 'unavailable' };
    }
  },

  async unregister() {
    // Deleting the token fails in the same cases as registering, and must not stop a sign-out.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(convertToken(token)),
    );
    return () => subscription.remove();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const message = parseMessage(notification);
      if (message) listener(message);
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    async function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const message = parseMessage(notification);
      // Android repeats the launching tap whenever it restores the app from the recent apps.
      // That does not apply to a reminder, whose id is the same each time.
      if (message && (message.isLocal || (await recordOpenedPush(message.id)))) listener(message);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) void handleResponse(launchResponse);
    return () => subscription.remove();
  },

  async scheduleReminder({ id, at, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { id, targetType: 'clock_reminder', isLocal: true } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
