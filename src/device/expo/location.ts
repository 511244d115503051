import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationService } from '../location';

/** Reported for a fix without an accuracy, so that the server flags it as `low_accuracy`. */
const UNKNOWN_ACCURACY_M = 1000;

export const expoLocation: LocationService = {
  async isPermissionUndetermined() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status === Location.PermissionStatus.UNDETERMINED;
  },

  async requestAccess() {
    // iOS reports the permission as denied while location services are off, so this check is first.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';
    const isApproximate =
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'precise';
  },

  async getFix() {
    const { coords, mocked } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android's "improve accuracy" dialog would use up the time allowed for the fix.
      mayShowUserSettingsDialog: false,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      // Without an accuracy, Android reports 0 and iOS a negative value.
      accuracyM:
        coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
      isMocked: mocked ?? false,
    };
  },

  openPermissionSettings: () => Linking.openSettings(),

  openServiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
