import type { DeviceServices } from '..';
import { expoBiometrics } from './biometrics';
import { expoDatePicker } from './datePicker';
import { expoHaptics } from './haptics';
import { expoLocation } from './location';
import { createExpoNetwork } from './network';
import { expoSecureStorage } from './secureStorage';
import { expoSystem } from './system';

export function createExpoDevice(apiUrl: string): DeviceServices {
  return {
    biometrics: expoBiometrics,
    datePicker: expoDatePicker,
    haptics: expoHaptics,
    location: expoLocation,
    network: createExpoNetwork(apiUrl),
    secureStorage: expoSecureStorage,
    system: expoSystem,
  };
}
