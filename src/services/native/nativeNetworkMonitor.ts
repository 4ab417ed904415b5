import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../../types/deviceServices.ts';

/** An unknown state counts as connected, so that sync makes an attempt. */
export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default reachability check polls a third party's URL.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async ({ status }) => status === 200 });
  return {
    isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
    addListener: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
