import type { BiometricResult, BiometricService } from '@/device/biometrics';

import type { DevControls } from '../controls';

export class FakeBiometricService implements BiometricService {
  constructor(private readonly controls: DevControls) {}

  async isAvailable(): Promise<boolean> {
    return this.controls.getSettings().biometricResult !== 'unavailable';
  }

  async authenticate(): Promise<BiometricResult> {
    return this.controls.getSettings().biometricResult;
  }
}
