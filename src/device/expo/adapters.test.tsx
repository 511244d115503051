import { render, screen } from '@testing-library/react-native';
import { Appearance, AppState, Linking, Platform } from 'react-native';

import type { DatePickerProps } from '../datePicker';
import { expoBiometrics } from './biometrics';
import { expoDatePicker } from './datePicker';
import { expoHaptics } from './haptics';
import { expoLocation } from './location';
import { createExpoNetwork } from './network';
import { expoSecureStorage } from './secureStorage';
import { expoSystem } from './system';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.4.0' } }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ms' }, { languageCode: null }, { languageCode: 'en' }],
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const authentication = jest.requireMock('expo-local-authentication');
const dateTimePicker = jest.requireMock('@react-native-community/datetimepicker');
const haptics = jest.requireMock('expo-haptics');
const location = jest.requireMock('expo-location');
const netInfo = jest.requireMock('@react-native-community/netinfo');
const secureStore = jest.requireMock('expo-secure-store');

afterEach(() => jest.restoreAllMocks());

describe('location', () => {
  it.each([
    [false, { granted: false }, 'servicesOff'],
    [true, { granted: false }, 'denied'],
    [true, { granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [true, { granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [true, { granted: true, android: { accuracy: 'fine' } }, 'precise'],
  ])('with services on: %s and permission %j is %s', async (isEnabled, permission, expected) => {
    location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await expoLocation.requestAccess()).toBe(expected);
  });

  it('knows that the permission has not been asked for', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await expoLocation.isPermissionUndetermined()).toBe(true);
  });

  it('takes a high-accuracy fix and reports a mock provider', async () => {
    const coords = { latitude: 3.11, longitude: 101.66, accuracy: 12 };
    location.getCurrentPositionAsync.mockResolvedValue({ coords, mocked: true });

    expect(await expoLocation.getFix()).toEqual({
      lat: 3.11,
      lng: 101.66,
      accuracyM: 12,
      isMocked: true,
    });
    expect(location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(4);
  });

  it.each([null, 0, -1])('reports the accuracy %s as 1,000 m', async (accuracy) => {
    location.getCurrentPositionAsync.mockResolvedValue({ coords: { accuracy } });

    expect(await expoLocation.getFix()).toMatchObject({ accuracyM: 1000, isMocked: false });
  });

  it("opens Android's location settings when the services are off", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

    await expoLocation.openServiceSettings();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('biometrics', () => {
  const prompt = { message: 'Unlock Rakan', cancelLabel: 'Cancel' };

  it('are unavailable without an enrolled face or fingerprint', async () => {
    authentication.hasHardwareAsync.mockResolvedValue(true);
    authentication.isEnrolledAsync.mockResolvedValue(false);

    expect(await expoBiometrics.isAvailable()).toBe(false);
  });

  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'authentication_failed' }, 'failed'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'timeout' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'unavailable'],
  ])('map %j to %s', async (result, expected) => {
    authentication.authenticateAsync.mockResolvedValue(result);

    expect(await expoBiometrics.authenticate(prompt)).toBe(expected);
  });

  it("never fall back to the phone's passcode", async () => {
    authentication.authenticateAsync.mockResolvedValue({ success: true });

    await expoBiometrics.authenticate(prompt);

    expect(authentication.authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBe(true);
  });
});

describe('the network', () => {
  it('is probed at the API', () => {
    createExpoNetwork('https://rakan.test');

    expect(netInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://rakan.test/health',
      useNativeReachability: false,
    });
  });

  it.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('in the state %j is online: %s', (state, expected) => {
    const listener = jest.fn();
    createExpoNetwork('https://rakan.test').subscribe(listener);

    netInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it("is online after a successful probe although Android's own check failed", async () => {
    const listener = jest.fn();
    createExpoNetwork('https://rakan.test').subscribe(listener);
    netInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

    await netInfo.configure.mock.lastCall[0].reachabilityTest({ ok: true });

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('is read again when iOS returns to the foreground', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const addListener = jest.spyOn(AppState, 'addEventListener');
    createExpoNetwork('https://rakan.test').subscribe(jest.fn());

    addListener.mock.lastCall?.[1]('active');

    expect(netInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('the date picker', () => {
  const isAndroid = Platform.OS === 'android';
  const nativePicker = isAndroid
    ? dateTimePicker.DateTimePickerAndroid.open
    : dateTimePicker.default;
  const getNativeOptions = () => nativePicker.mock.lastCall[0];

  function createPicker(props: Partial<DatePickerProps> = {}) {
    return (
      <expoDatePicker.Picker
        mode="date"
        value="2027-03-01"
        languageTag="en-MY"
        colorScheme="light"
        accentColor="blue"
        onChange={jest.fn()}
        onDismiss={jest.fn()}
        {...props}
      />
    );
  }

  beforeEach(() => nativePicker.mockClear());

  it("has its date and bounds in the phone's time zone", () => {
    render(createPicker({ minimumDate: '2027-02-27', maximumDate: '2027-03-02' }));

    expect(getNativeOptions()).toMatchObject({
      value: new Date('2027-03-01T12:00:00-05:00'),
      minimumDate: new Date('2027-02-27T00:00:00-05:00'),
      maximumDate: new Date('2027-03-02T23:59:59.999-05:00'),
    });
  });

  it('has its time in UTC', () => {
    render(createPicker({ mode: 'time', value: '09:30' }));

    expect(getNativeOptions()).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T09:30:00Z'),
    });
  });

  it.each([
    ['date', '2027-03-01', '2027-03-14'],
    ['time', '09:00', '00:30'],
  ] as const)('reports the chosen %s to the latest onChange', (mode, value, expected) => {
    const onChange = jest.fn();
    render(createPicker({ mode, value }));
    screen.rerender(createPicker({ mode, value, onChange }));

    getNativeOptions().onValueChange({}, new Date('2027-03-15T00:30:00Z'));

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  if (isAndroid) {
    it('does not reopen its dialog on a re-render', () => {
      render(createPicker());

      screen.rerender(createPicker());

      expect(nativePicker).toHaveBeenCalledTimes(1);
    });
  }
});

test('a secure value that cannot be decrypted reads as null', async () => {
  secureStore.getItemAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_DECRYPT' }));

  expect(await expoSecureStorage.getItem('tokens')).toBeNull();
});

test('a secure value stays on this phone', async () => {
  await expoSecureStorage.setItem('tokens', 'value');

  expect(secureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('a result plays its haptic pattern', () => {
  expoHaptics.play('warning');

  expect(haptics.notificationAsync).toHaveBeenCalledWith('warning');
});

test("the system service reads the phone's languages and the app's version", () => {
  expect([expoSystem.getLanguageCodes(), expoSystem.getAppVersion()]).toEqual([
    ['ms', 'en'],
    '1.4.0',
  ]);
});

test('the system theme removes the colour scheme override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  expoSystem.setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
