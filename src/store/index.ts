import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { KEY_PREFIX, type Persistor, persistReducer, persistStore } from 'redux-persist';

import { clockQueueSlice, type ClockQueueState } from './clockQueue';
import { preferencesSlice, type PreferencesState } from './preferences';
import { sessionSlice, type SessionState } from './session';

const SLICE_KEYS = [sessionSlice, preferencesSlice, clockQueueSlice].map(
  ({ name }) => KEY_PREFIX + name,
);

export type StoreStorage = Pick<AsyncStorageStatic, 'multiGet' | 'setItem' | 'removeItem'>;

/** Rejects when `storage` cannot be read, and then writes nothing. */
export async function loadStore(storage: StoreStorage) {
  // redux-persist treats a failed or slow read as an empty store and overwrites the clock queue,
  // so it is given values that have already been read.
  const storedValues = new Map(await storage.multiGet(SLICE_KEYS));
  const persistOptions = {
    version: 1,
    timeout: 0,
    storage: {
      getItem: async (key: string) => storedValues.get(key),
      setItem: (key: string, value: string) => storage.setItem(key, value),
      removeItem: (key: string) => storage.removeItem(key),
    },
  };
  let failedQueueWriteCount = 0;

  const store = configureStore({
    reducer: {
      session: persistReducer<SessionState>(
        {
          ...persistOptions,
          key: sessionSlice.name,
          whitelist: ['employee', 'isBiometricsEnabled'],
        },
        sessionSlice.reducer,
      ),
      preferences: persistReducer<PreferencesState>(
        { ...persistOptions, key: preferencesSlice.name },
        preferencesSlice.reducer,
      ),
      clockQueue: persistReducer<ClockQueueState>(
        {
          ...persistOptions,
          key: clockQueueSlice.name,
          writeFailHandler: () => (failedQueueWriteCount += 1),
        },
        clockQueueSlice.reducer,
      ),
    },
    // The actions of redux-persist carry functions.
    middleware: (getDefaults) => getDefaults({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const created = persistStore(store, null, () => resolve(created));
  });

  /** Writes pending changes, and resolves to whether the clock queue reached the storage. */
  async function flushStore(): Promise<boolean> {
    const previousFailureCount = failedQueueWriteCount;
    await persistor.flush();
    return failedQueueWriteCount === previousFailureCount;
  }

  return { store, flushStore };
}

export type PersistentStore = Awaited<ReturnType<typeof loadStore>>;
export type RootState = ReturnType<PersistentStore['store']['getState']>;
