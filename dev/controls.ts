import type { BiometricResult } from '@/device/biometrics';
import type { PushMessage, PushRegistration } from '@/device/push';
import type { Locale } from '@/i18n/locales';

export const POSITIONS = [
  'inside',
  'outside',
  'approximate',
  'denied',
  'servicesOff',
  'noFix',
] as const;

export type DevSettings = {
  position: (typeof POSITIONS)[number];
  hasAskedForLocation: boolean;
  isOnline: boolean;
  biometricResult: BiometricResult;
  pushStatus: PushRegistration['status'];
  pushToken: string;
  receivedPush: PushMessage | null;
  /** Set before a launch, it is the tap that opens the app. */
  tappedPush: PushMessage | null;
};

const DEFAULT_SETTINGS: DevSettings = {
  position: 'inside',
  hasAskedForLocation: true,
  isOnline: true,
  biometricResult: 'unavailable',
  pushStatus: 'unavailable',
  pushToken: 'fake-device-token',
  receivedPush: null,
  tappedPush: null,
};

/** The state of the simulated phone, which the dev panel and tests change. */
export class DevControls {
  private settings: DevSettings;
  private readonly listeners = new Set<() => void>();

  constructor(initialSettings: Partial<DevSettings> = {}) {
    this.settings = { ...DEFAULT_SETTINGS, ...initialSettings };
  }

  getSettings = (): DevSettings => this.settings;

  updateSettings = (changes: Partial<DevSettings>): void => {
    this.settings = { ...this.settings, ...changes };
    this.listeners.forEach((listener) => listener());
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

// The dev entry sets these for Playwright.
declare global {
  var devControls: DevControls;
  var switchLocale: (locale: Locale) => void;
}
