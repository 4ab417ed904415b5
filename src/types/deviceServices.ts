import type { ComponentType } from 'react';

import type { FileStore, FileTransfer, PickerService } from './fileServices.ts';
import type { LocationService } from './locationService.ts';
import type { MapViewProps } from './mapView.ts';

/** Single-key writes are atomic. multiSet and multiRemove are not. A value stays under 1.5 MB. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Keys match /^[\w.-]+$/. getItem rejects when the store is unreadable, which is not a sign-out. */
export interface TokenStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Whether the device has a network. The server may still be unreachable. */
  isConnected(): Promise<boolean>;
  addListener(listener: (isConnected: boolean) => void): () => void;
}

export interface AppLifecycle {
  addForegroundListener(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
}

export interface BackgroundTasks {
  /** Runs `syncHandler` when the system grants background time. Call it while the entry module is evaluated. */
  registerSyncHandler(syncHandler: () => Promise<void>): void;
}

export interface DocumentService {
  /** Opens the share sheet for the FileStore file at `path`. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Renders self-contained `html` as an A4 PDF named `fileName` and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
}

export interface CrashReporter {
  /** Never throws. */
  recordError(error: unknown): void;
}

/** Everything that the app needs from the device. An entry point passes it to createApp. */
export interface DeviceServices {
  /** The backend's address, without a trailing slash. */
  apiUrl: string;
  /** Returns a random UUID. */
  createId: () => string;
  /** The device's languages as BCP 47 tags, the preferred one first. */
  getLanguageTags: () => readonly string[];
  MapView: ComponentType<MapViewProps>;
  /** Deletes the tiles that MapView has cached, if it has a cache of its own. Never rejects. */
  clearMapCache?: () => Promise<void>;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  files: FileStore;
  fileTransfer: FileTransfer;
  pickers: PickerService;
  documents: DocumentService;
  location: LocationService;
  network: NetworkMonitor;
  appLifecycle: AppLifecycle;
  backgroundTasks: BackgroundTasks;
  crashReporter: CrashReporter;
}
