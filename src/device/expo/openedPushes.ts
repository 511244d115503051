import AsyncStorage from '@react-native-async-storage/async-storage';

/** Not an account value: the launching intent outlives a sign-out. */
const STORAGE_KEY = 'openedPushIds';
const MAX_ID_COUNT = 100;

/** Resolves to false when `id` was already recorded. A storage failure counts as a first tap. */
export async function recordOpenedPush(id: string): Promise<boolean> {
  try {
    const ids = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as string[];
    if (ids.includes(id)) return false;
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([id, ...ids].slice(0, MAX_ID_COUNT)));
    return true;
  } catch {
    return true;
  }
}
