import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/device/types';

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // The default check calls Google, and Android's native check fails on an intranet.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
