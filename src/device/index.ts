import type { BiometricService } from './biometrics';
import type { DatePickerService } from './datePicker';
import type { HapticService } from './haptics';
import type { LocationService } from './location';
import type { NetworkService } from './network';
import type { SecureStorageService } from './secureStorage';
import type { SystemService } from './system';

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export type DeviceServices = {
  biometrics: BiometricService;
  datePicker: DatePickerService;
  haptics: HapticService;
  location: LocationService;
  network: NetworkService;
  secureStorage: SecureStorageService;
  system: SystemService;
};
