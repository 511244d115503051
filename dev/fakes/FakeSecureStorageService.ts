import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageService } from '@/device/secureStorage';

const KEY_PREFIX = 'fakeSecureStorage:';

export class FakeSecureStorageService implements SecureStorageService {
  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(KEY_PREFIX + key);
  }

  setItem(key: string, value: string): Promise<void> {
    return AsyncStorage.setItem(KEY_PREFIX + key, value);
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(KEY_PREFIX + key);
  }
}
