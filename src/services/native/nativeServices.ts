import { OfflineManager } from '@maplibre/maplibre-react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { DeviceServices } from '../../types/deviceServices.ts';
import { nativeBackgroundTasks } from './nativeBackgroundTasks.ts';
import { createNativeCrashReporter } from './nativeCrashReporter.ts';
import { nativeDocuments } from './nativeDocuments.ts';
import { nativeFileStore } from './nativeFileStore.ts';
import { nativeFileTransfer } from './nativeFileTransfer.ts';
import { nativeLocation } from './nativeLocation.ts';
import { NativeMapView } from './NativeMapView.tsx';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor.ts';
import { nativePickers } from './nativePickers.ts';
import { nativeTokenStore } from './nativeTokenStore.ts';

export function createNativeServices(configuredApiUrl: string | undefined): DeviceServices {
  if (!configuredApiUrl)
    throw new Error('EXPO_PUBLIC_API_URL must be set to the backend address when the app is bundled');
  const apiUrl = configuredApiUrl.replace(/\/+$/, '');
  const crashReporter = createNativeCrashReporter();
  return {
    apiUrl,
    // Hermes has no global crypto for uuid to read.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    MapView: NativeMapView,
    clearMapCache: () => OfflineManager.clearAmbientCache().catch(crashReporter.recordError),
    keyValueStore: AsyncStorage,
    tokenStore: nativeTokenStore,
    files: nativeFileStore,
    fileTransfer: nativeFileTransfer,
    pickers: nativePickers,
    documents: nativeDocuments,
    location: nativeLocation,
    network: createNativeNetworkMonitor(),
    appLifecycle: {
      addForegroundListener(listener) {
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
        return () => subscription.remove();
      },
      openSystemSettings: () => Linking.openSettings(),
    },
    backgroundTasks: nativeBackgroundTasks,
    crashReporter,
  };
}
