import type { DeviceServices } from '@/device';

import type { DevControls } from '../controls';
import { FakeBiometricService } from './FakeBiometricService';
import { FakeDatePickerService } from './FakeDatePickerService';
import { FakeLocationService } from './FakeLocationService';
import { FakeNetworkService } from './FakeNetworkService';
import { FakeSecureStorageService } from './FakeSecureStorageService';

export function createFakeDevice(controls: DevControls, languageCodes: string[] = ['en']) {
  return {
    biometrics: new FakeBiometricService(controls),
    datePicker: new FakeDatePickerService(),
    haptics: { play: () => {} },
    location: new FakeLocationService(controls),
    network: new FakeNetworkService(controls),
    secureStorage: new FakeSecureStorageService(),
    system: {
      getLanguageCodes: () => languageCodes,
      createUuid: (): string => crypto.randomUUID(),
      setColorScheme: () => {},
    },
  } satisfies DeviceServices;
}
