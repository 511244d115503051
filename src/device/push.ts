export type DeviceToken = { platform: 'ios' | 'android'; token: string };

export type PushMessage = {
  id: string;
  title: string;
  body: string;
  targetType: string;
  targetId: string | null;
  /** True for a reminder from `scheduleReminder`, which has no inbox entry. */
  isLocal: boolean;
};

export type Reminder = { id: string; at: Date; title: string; body: string };

export type PushRegistration =
  | { status: 'registered'; deviceToken: DeviceToken }
  | { status: 'denied' }
  | { status: 'unavailable' };

type Unsubscribe = () => void;

export interface PushService {
  /** `canPrompt` allows the system's permission prompt. Android's settings show `channelName`. */
  register(options: { channelName: string; canPrompt: boolean }): Promise<PushRegistration>;
  /** Invalidates the device token and removes delivered notifications. Reminders stay scheduled. */
  unregister(): Promise<void>;
  onTokenChange(listener: (deviceToken: DeviceToken) => void): Unsubscribe;
  /** Reports a push that arrives in the foreground, for which the system shows no banner. */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tap once, including the one that launched the app. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
  /** Replaces a scheduled reminder that has the same `id`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
}
