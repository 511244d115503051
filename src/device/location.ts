export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'servicesOff';

export type LocationFix = { lat: number; lng: number; accuracyM: number; isMocked: boolean };

export interface LocationService {
  /** Whether the system has yet to ask the user for the permission. */
  isPermissionUndetermined(): Promise<boolean>;
  requestAccess(): Promise<LocationAccess>;
  /** Has no timeout of its own: it may stay pending while the phone finds no position. */
  getFix(): Promise<LocationFix>;
  openPermissionSettings(): Promise<void>;
  openServiceSettings(): Promise<void>;
}
