import { jest } from '@jest/globals';

// Each mock enforces a limit that the module has on a phone and not in Node.

// Hermes has only these members of Intl.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
}

// Hermes has no global crypto.
delete globalThis.crypto;
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)), randomUUID };
});

jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock');
  const { multiGet } = storage;
  storage.multiGet = async (keys) => {
    const entries = await multiGet(keys);
    if (entries.some(([, value]) => value?.length > 2_000_000)) throw new Error('Row too big to fit into CursorWindow');
    return entries;
  };
  return storage;
});

// The preset's mock of this module does not share the in-memory files of its expo-file-system mock.
jest.mock('expo-file-system/legacy', () => {
  const { Directory, File } = jest.requireActual('expo-file-system');
  const findEntry = (uri) => [new Directory(uri), new File(uri)].find(({ exists }) => exists);
  return {
    getFreeDiskStorageAsync: async () => 64e9,
    getInfoAsync: async (uri) => ({ exists: findEntry(uri) !== undefined, size: findEntry(uri)?.size }),
    deleteAsync: async (uri, options) => (options?.idempotent ? findEntry(uri)?.delete() : findEntry(uri).delete()),
  };
});

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// The sheet resolves in the same way whether the user shares or cancels. Android refuses a second one while it is open.
jest.mock('expo-sharing', () => {
  const { File } = jest.requireActual('expo-file-system');
  const waitForDismissal = jest.fn(async () => {});
  let isOpen = false;
  return {
    waitForDismissal,
    shareAsync: jest.fn(async (uri) => {
      if (isOpen) throw new Error('Another share request is being processed now');
      if (!new File(uri).exists) throw new Error(`File ${uri} is not readable`);
      isOpen = true;
      await waitForDismissal();
      isOpen = false;
    }),
  };
});

// Behaves like a locked iPhone.
jest.mock('expo-secure-store', () => {
  const items = new Map();
  const accessibleWhenLocked = 1;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: accessibleWhenLocked,
    async setItemAsync(key, value, options) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key ${key}`);
      items.set(key, { value, isReadable: options?.keychainAccessible === accessibleWhenLocked });
    },
    async getItemAsync(key) {
      if (items.get(key)?.isReadable === false) throw new Error('User interaction is not allowed');
      return items.get(key)?.value ?? null;
    },
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, task) => tasks.set(name, task) };
});

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async (name) => {
    if (!jest.requireMock('expo-task-manager').tasks.has(name)) throw new Error(`Task ${name} is not defined`);
  }),
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
  startLocationUpdatesAsync: jest.fn(async (_name, options) => {
    if (!options.foregroundService) throw new Error('Not authorized to use background location services');
  }),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
}));

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: () => null,
  Images: 'Images',
  GeoJSONSource: 'GeoJSONSource',
  RasterSource: 'RasterSource',
  VectorSource: 'VectorSource',
  Layer: 'Layer',
  OfflineManager: { clearAmbientCache: async () => {} },
  TransformRequestManager: { addHeader: jest.fn() },
}));

// Metro bundles this package's source. In its CommonJS build the worklets capture the whole react-native module.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-firebase/crashlytics', () => {
  throw new Error('Native module RNFBAppModule not found');
});
