import type { DeviceServices } from '../../src/types/deviceServices.ts';
import { browserDocuments } from './browserDocuments.ts';
import { browserFileStore } from './browserFileStore.ts';
import { browserFileTransfer } from './browserFileTransfer.ts';
import { createBrowserLocation } from './browserLocation.ts';
import { BrowserMapView } from './BrowserMapView.tsx';
import { browserPickers } from './browserPickers.ts';
import { browserKeyValueStore, browserTokenStore } from './browserStorage.ts';

function addEventListeners(target: EventTarget, eventNames: string[], listener: () => void): () => void {
  const controller = new AbortController();
  for (const eventName of eventNames) target.addEventListener(eventName, listener, { signal: controller.signal });
  return () => controller.abort();
}

export const browserServices: DeviceServices = {
  // The query parameter lets one static export serve tests that each start their own backend.
  apiUrl:
    new URLSearchParams(location.search).get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000',
  createId: () => crypto.randomUUID(),
  getLanguageTags: () => navigator.languages,
  MapView: BrowserMapView,
  keyValueStore: browserKeyValueStore,
  tokenStore: browserTokenStore,
  files: browserFileStore,
  fileTransfer: browserFileTransfer,
  pickers: browserPickers,
  documents: browserDocuments,
  location: createBrowserLocation(),
  network: {
    isConnected: async () => navigator.onLine,
    addListener: (listener) => addEventListeners(window, ['online', 'offline'], () => listener(navigator.onLine)),
  },
  appLifecycle: {
    addForegroundListener: (listener) =>
      addEventListeners(document, ['visibilitychange'], () => document.hidden || listener()),
    openSystemSettings: async () => alert('Change the permission in the browser’s site settings, beside the address.'),
  },
  // A browser grants no background time; the handler runs when the tab is hidden.
  backgroundTasks: {
    registerSyncHandler: (syncHandler) =>
      addEventListeners(document, ['visibilitychange'], () => document.hidden && void syncHandler()),
  },
  crashReporter: { recordError: (error) => reportError(error) },
};
