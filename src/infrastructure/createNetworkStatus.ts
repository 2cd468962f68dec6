import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../services/device/core';

export function createNetworkStatus(apiUrl: string): NetworkStatus {
  // By default NetInfo probes a Google host.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    // A captive portal cannot answer over HTTPS, so even a 503 shows that the phone is online.
    reachabilityTest: async () => true,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means not yet known. Treating it as offline would flash a banner at each launch.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
