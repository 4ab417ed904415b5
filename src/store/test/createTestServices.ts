import { randomUUID } from 'node:crypto';

import { createFetchFileTransfer, createMemoryFileStore } from './memoryFiles.ts';
import { createMemoryKeyValueStore } from './memoryKeyValueStore.ts';

/** The part of a device that survives a restart of the app. */
export function createDeviceState() {
  return { rows: new Map(), tokens: new Map(), files: new Map(), isConnected: true };
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The DeviceServices that the data layer uses, in memory. `setConnected` and `enterForeground` fire their events. */
export function createTestServices({ apiUrl, deviceState = createDeviceState() }) {
  const networkListeners = new Set();
  const foregroundListeners = new Set();
  const recordedErrors = [];
  return {
    apiUrl,
    createId: randomUUID,
    keyValueStore: createMemoryKeyValueStore(deviceState.rows),
    tokenStore: {
      getItem: async (key) => deviceState.tokens.get(key) ?? null,
      setItem: async (key, value) => void deviceState.tokens.set(key, value),
      removeItem: async (key) => void deviceState.tokens.delete(key),
    },
    files: createMemoryFileStore(deviceState.files),
    fileTransfer: createFetchFileTransfer(deviceState.files),
    network: {
      isConnected: async () => deviceState.isConnected,
      addListener: (listener) => addListener(networkListeners, listener),
      setConnected(isConnected) {
        deviceState.isConnected = isConnected;
        networkListeners.forEach((listener) => listener(isConnected));
      },
    },
    appLifecycle: {
      addForegroundListener: (listener) => addListener(foregroundListeners, listener),
      enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    },
    crashReporter: { recordedErrors, recordError: (error) => void recordedErrors.push(error) },
  };
}
