import type {
  DeviceToken,
  PushMessage,
  PushRegistration,
  PushService,
  Reminder,
} from '@/device/push';

import type { DevControls } from '../controls';

/** Delivers the `receivedPush` and `tappedPush` settings, each once. */
export class FakePushService implements PushService {
  readonly reminders = new Map<string, Reminder>();
  isRegistered = false;

  constructor(private readonly controls: DevControls) {}

  async register(): Promise<PushRegistration> {
    const status = this.controls.getSettings().pushStatus;
    this.isRegistered = status === 'registered';
    return status === 'registered' ? { status, deviceToken: this.getDeviceToken() } : { status };
  }

  async unregister() {
    this.isRegistered = false;
  }

  onTokenChange(listener: (deviceToken: DeviceToken) => void) {
    return this.controls.subscribe(() => listener(this.getDeviceToken()));
  }

  onReceive(listener: (message: PushMessage) => void) {
    return this.deliverSetting('receivedPush', listener);
  }

  onOpen(listener: (message: PushMessage) => void) {
    return this.deliverSetting('tappedPush', listener);
  }

  async scheduleReminder(reminder: Reminder) {
    this.reminders.set(reminder.id, reminder);
  }

  async cancelReminder(id: string) {
    this.reminders.delete(id);
  }

  private getDeviceToken(): DeviceToken {
    return { platform: 'android', token: this.controls.getSettings().pushToken };
  }

  private deliverSetting(
    name: 'receivedPush' | 'tappedPush',
    listener: (message: PushMessage) => void,
  ) {
    const deliverMessage = () => {
      const message = this.controls.getSettings()[name];
      if (!message) return;
      this.controls.updateSettings({ [name]: null });
      listener(message);
    };
    deliverMessage();
    return this.controls.subscribe(deliverMessage);
  }
}
