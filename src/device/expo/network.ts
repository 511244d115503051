import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../network';

export function createExpoNetwork(apiUrl: string): NetworkService {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    // Android's own check probes Google, which says nothing about a server on the company network.
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      // Both fields are null while unknown, which counts as online so that requests are tried.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
