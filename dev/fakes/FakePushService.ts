import type {
  DeviceToken,
  PushMessage,
  PushRegistration,
  PushService,
  Reminder,
} from '../../src/device/push';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export class FakePushService implements PushService {
  registration: PushRegistration = {
    status: 'registered',
    deviceToken: { platform: 'android', token: 'fake-device-token' },
  };
  unregisterCount = 0;
  readonly reminders = new Map<string, Reminder>();
  private launchMessage: PushMessage | null = null;
  private readonly tokenListeners = new Set<(deviceToken: DeviceToken) => void>();
  private readonly receiveListeners = new Set<(message: PushMessage) => void>();
  private readonly openListeners = new Set<(message: PushMessage) => void>();

  emitTokenChange(deviceToken: DeviceToken) {
    this.registration = { status: 'registered', deviceToken };
    this.tokenListeners.forEach((listener) => listener(deviceToken));
  }

  emitReceive(message: PushMessage) {
    this.receiveListeners.forEach((listener) => listener(message));
  }

  /** Before the app listens, this is the tap that launches it. */
  emitOpen(message: PushMessage) {
    if (this.openListeners.size === 0) this.launchMessage = message;
    this.openListeners.forEach((listener) => listener(message));
  }

  async register() {
    return this.registration;
  }

  async unregister() {
    this.unregisterCount += 1;
  }

  onTokenChange(listener: (deviceToken: DeviceToken) => void) {
    return addListener(this.tokenListeners, listener);
  }

  onReceive(listener: (message: PushMessage) => void) {
    return addListener(this.receiveListeners, listener);
  }

  onOpen(listener: (message: PushMessage) => void) {
    if (this.launchMessage) listener(this.launchMessage);
    this.launchMessage = null;
    return addListener(this.openListeners, listener);
  }

  async scheduleReminder(reminder: Reminder) {
    this.reminders.set(reminder.id, reminder);
  }

  async cancelReminder(id: string) {
    this.reminders.delete(id);
  }
}
