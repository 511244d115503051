import type { ExpoConfig } from 'expo/config';

import en from './assets/locales/en.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'my.rakan.app';
const BRAND_COLOR = '#4f46e5';

const config: ExpoConfig = {
  name: 'Rakan',
  slug: 'rakan',
  scheme: 'rakan',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './assets/locales/en.json',
    ms: './assets/locales/ms.json',
    'zh-Hans': './assets/locales/zh.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // "Save Image" in the share sheet ends the app without this key.
      NSPhotoLibraryAddUsageDescription: en.ios.NSPhotoLibraryAddUsageDescription,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The operator's own Firebase file. Without it the app polls instead of receiving pushes.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays: on Android 7 to 9 expo-image-picker needs it to open the camera.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-pdf',
    'expo-image',
    'expo-localization',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-local-authentication', { faceIDPermission: en.ios.NSFaceIDUsageDescription }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 112,
        backgroundColor: '#fafafa',
        dark: { backgroundColor: '#0b0d12' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
