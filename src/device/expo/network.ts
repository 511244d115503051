import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

import type { NetworkService } from '../network';

export function createExpoNetwork(apiUrl: string): NetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Android's own check probes Google, which says nothing about a server on the company network.
    useNativeReachability: false,
    async reachabilityTest({ ok: isReachable }) {
      // Android's events still carry the result of its own check, and NetInfo corrects that only
      // when the result of this probe changes.
      if (isReachable) listeners.forEach((listener) => listener(true));
      return isReachable;
    },
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      // Both fields are null while unknown, which counts as online so that requests are tried.
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS sends no event for a change that happened while the app was in the background.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (Platform.OS === 'ios' && state === 'active') void NetInfo.refresh();
      });
      return () => {
        listeners.delete(listener);
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
