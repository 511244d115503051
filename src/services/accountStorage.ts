/** JSON values that belong to the signed-in employee. Sign-out removes all of them. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'account:';

export function getAccountStorageKey(name: string): string {
  return KEY_PREFIX + name;
}

export async function readAccountValue<Value>(name: string): Promise<Value | null> {
  const storedValue = await AsyncStorage.getItem(getAccountStorageKey(name));
  return JSON.parse(storedValue ?? 'null') as Value | null;
}

export function writeAccountValue(name: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(getAccountStorageKey(name), JSON.stringify(value));
}

export function removeAccountValue(name: string): Promise<void> {
  return AsyncStorage.removeItem(getAccountStorageKey(name));
}

export async function clearAccountStorage(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
