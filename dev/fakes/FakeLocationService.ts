import type { LocationAccess, LocationFix, LocationService } from '@/device/location';

import type { DevControls } from '../controls';

/** The demo company's head office, and the default site of the server's factories. */
const INSIDE_FIX = { lat: 3.1106, lng: 101.6654, accuracyM: 12, isMocked: false };
/** 2.4 km north of it. */
const OUTSIDE_FIX = { ...INSIDE_FIX, lat: 3.1322 };

export class FakeLocationService implements LocationService {
  openedSettings: ('permission' | 'service')[] = [];

  constructor(private readonly controls: DevControls) {}

  async isPermissionUndetermined(): Promise<boolean> {
    return !this.controls.getSettings().hasAskedForLocation;
  }

  async requestAccess(): Promise<LocationAccess> {
    this.controls.updateSettings({ hasAskedForLocation: true });
    const { position } = this.controls.getSettings();
    const isLimited =
      position === 'denied' || position === 'servicesOff' || position === 'approximate';
    return isLimited ? position : 'precise';
  }

  async getFix(): Promise<LocationFix> {
    const { position } = this.controls.getSettings();
    if (position === 'noFix') return new Promise(() => {});
    if (position === 'approximate') return { ...OUTSIDE_FIX, accuracyM: 3000 };
    return position === 'outside' ? OUTSIDE_FIX : INSIDE_FIX;
  }

  async openPermissionSettings(): Promise<void> {
    this.openedSettings.push('permission');
  }

  async openServiceSettings(): Promise<void> {
    this.openedSettings.push('service');
  }
}
