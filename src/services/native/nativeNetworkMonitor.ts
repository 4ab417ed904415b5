import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../../types/deviceServices.ts';

/** An unknown state counts as connected, so that sync makes an attempt. */
export function createNativeNetworkMonitor(): NetworkMonitor {
  // On iOS the reachability check, whose result is not used, would poll a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
    addListener: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
