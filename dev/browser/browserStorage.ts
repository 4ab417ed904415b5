import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStore, TokenStore } from '../../src/types/deviceServices.ts';

const valueStore = createStore('latvus-values', 'values');

export const browserKeyValueStore: KeyValueStore = {
  getAllKeys: () => keys<string>(valueStore),
  getItem: async (key) => (await get<string>(key, valueStore)) ?? null,
  multiGet: async (requestedKeys) =>
    (await getMany<string>([...requestedKeys], valueStore)).map((value, index) => [
      requestedKeys[index],
      value ?? null,
    ]),
  setItem: (key, value) => set(key, value, valueStore),
  multiSet: (entries) => setMany(entries, valueStore),
  multiRemove: (removedKeys) => delMany([...removedKeys], valueStore),
};

export const browserTokenStore: TokenStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
