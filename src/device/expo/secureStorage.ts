import * as SecureStore from 'expo-secure-store';

import type { SecureStorageService } from '../secureStorage';
import { hasErrorCode } from './errors';

// Readable when a notification wakes the app on a locked phone, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStorage: SecureStorageService = {
  getItem: (key) =>
    SecureStore.getItemAsync(key, OPTIONS).catch((error: unknown) => {
      // After Android's Keystore has lost its key, every launch would fail on the same value.
      if (hasErrorCode(error, 'ERR_DECRYPT')) return null;
      throw error;
    }),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
