import * as LocalAuthentication from 'expo-local-authentication';

import type { BiometricResult, BiometricService } from '../biometrics';

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>
> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  lockout: 'unavailable',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const expoBiometrics: BiometricService = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),

  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // The fallback is the account's password, not the phone's passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};
