import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';

import type { DeviceServices } from '@/device';
import { loadStore, type PersistentStore } from '@/store';

import { clearAccountStorage } from './accountStorage';
import { forgetPostedDeviceToken } from './deviceToken';
import { client } from './generated/client.gen';
import { createHttpClient } from './httpClient';
import { createQueryClient } from './queryClient';
import { createQueryPersistence } from './queryPersistence';
import { SessionService } from './SessionService';
import { SocketClient } from './SocketClient';

export type AppOptions = { apiUrl: string; device: DeviceServices };

export type AppServices = AppOptions &
  PersistentStore & {
    /** For the calls that the generated client cannot make, such as uploads. */
    http: AxiosInstance;
    queryClient: QueryClient;
    session: SessionService;
    socket: SocketClient;
  };

function connectQueryManagers(device: DeviceServices): void {
  onlineManager.setEventListener((setOnline) => device.network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** Reads the phone's storage and restores the session. It makes no request. */
export async function createAppServices({ apiUrl, device }: AppOptions): Promise<AppServices> {
  const persistentStore = await loadStore(AsyncStorage);
  const queryClient = createQueryClient();
  const { restoreCache, clearCache } = createQueryPersistence(queryClient);
  const session = new SessionService({
    ...persistentStore,
    secureStorage: device.secureStorage,
    async loadAccountData(employeeId) {
      // The only new sign-in that no sign-out precedes is the one after a failed unlock.
      const { status } = persistentStore.store.getState().session;
      if (status === 'passwordRequired') await forgetPostedDeviceToken();
      await restoreCache(employeeId);
    },
    async clearAccountData() {
      clearCache();
      // Not awaited: it needs the network, and it stops pushes even after an offline sign-out.
      void device.push.unregister();
      await Promise.all([clearAccountStorage(), device.files.clearAll()]);
    },
  });
  const http = createHttpClient(() => session.credentials);
  const socket = new SocketClient(apiUrl, () => session.credentials);
  client.setConfig({ baseURL: apiUrl, axios: http });
  connectQueryManagers(device);
  await session.restore();
  return { ...persistentStore, apiUrl, device, http, queryClient, session, socket };
}
