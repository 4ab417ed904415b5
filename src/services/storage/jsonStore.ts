import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import type { DeviceServices } from '../../types/deviceServices.ts';
import { parseJson } from '../../utils/parseJson.ts';
import { BLOB_DIRECTORY } from './storageFormat.ts';
import { MAX_ROW_LENGTH, READ_BATCH_SIZE } from './storageLimits.ts';

const PART_DIRECTORY = 'parts/';
// No JSON text starts with this character.
const PART_LIST_MARKER = '#';

/** JSON values of any size under one key prefix. Call readAll first, and make one call at a time. */
export interface JsonStore {
  /** Reads the values among `allRowKeys` that are under the prefix, except blobs. */
  readAll(allRowKeys: readonly string[]): Promise<[key: string, value: unknown][]>;
  /** The keys that readAll left out, because their values are not JSON. */
  listDamagedKeys(): readonly string[];
  /** Each value is written atomically; the list as a whole is not. */
  writeValues(entries: readonly (readonly [key: string, value: unknown])[]): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
  /** In characters of JSON text. */
  getTotalLength(): number;
}

/** A value longer than MAX_ROW_LENGTH is written as parts, and then committed by a row that lists them. */
export function createJsonStore({ keyValueStore, createId, crashReporter }: DeviceServices, prefix: string): JsonStore {
  const partKeysByKey = new Map<string, string[]>();
  const lengthsByKey = new Map<string, number>();
  const damagedKeys: string[] = [];

  async function removeRows(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await keyValueStore.multiRemove(keys.map((key) => prefix + key));
  }

  async function writeParts(text: string): Promise<string[]> {
    const partKeys = [];
    for (let offset = 0; offset < text.length; offset += MAX_ROW_LENGTH) {
      const partKey = PART_DIRECTORY + createId();
      // Encoding the slice as JSON escapes a surrogate pair that the slice splits.
      await keyValueStore.setItem(prefix + partKey, JSON.stringify(text.slice(offset, offset + MAX_ROW_LENGTH)));
      partKeys.push(partKey);
    }
    return partKeys;
  }

  function detachParts(key: string): string[] {
    const partKeys = partKeysByKey.get(key) ?? [];
    partKeysByKey.delete(key);
    return partKeys;
  }

  return {
    async readAll(allRowKeys) {
      const rowKeys = allRowKeys.filter(
        (rowKey) => rowKey.startsWith(prefix) && !rowKey.startsWith(BLOB_DIRECTORY, prefix.length),
      );
      const entries: [string, unknown][] = [];
      const parts = new Map<string, unknown>();
      const addEntry = (key: string, text: string): void => {
        const value = parseJson(text);
        lengthsByKey.set(key, text.length);
        if (value !== undefined) {
          entries.push([key, value]);
          return;
        }
        damagedKeys.push(key);
        crashReporter.recordError(new Error(`Invalid JSON under ${key.split('/')[0]}/`));
      };
      for (const batch of splitIntoBatches(rowKeys, READ_BATCH_SIZE)) {
        for (const [rowKey, text] of await keyValueStore.multiGet(batch)) {
          if (text === null) continue;
          const key = rowKey.slice(prefix.length);
          if (key.startsWith(PART_DIRECTORY)) parts.set(key, parseJson(text));
          else if (text.startsWith(PART_LIST_MARKER)) partKeysByKey.set(key, text.slice(1).split(','));
          else addEntry(key, text);
        }
      }
      for (const [key, partKeys] of partKeysByKey) {
        addEntry(key, partKeys.map((partKey) => parts.get(partKey)).join(''));
        for (const partKey of partKeys) parts.delete(partKey);
      }
      // The remaining parts belong to interrupted writes.
      await removeRows([...parts.keys()]);
      return entries;
    },
    listDamagedKeys: () => damagedKeys,
    async writeValues(entries) {
      const rows: [string, string][] = [];
      const newPartKeysByKey = new Map<string, string[]>();
      for (const [key, value] of entries) {
        let text = JSON.stringify(value);
        lengthsByKey.set(key, text.length);
        if (text.length > MAX_ROW_LENGTH) {
          const partKeys = await writeParts(text);
          newPartKeysByKey.set(key, partKeys);
          text = PART_LIST_MARKER + partKeys.join(',');
        }
        rows.push([prefix + key, text]);
      }
      await keyValueStore.multiSet(rows);
      const obsoletePartKeys = entries.flatMap(([key]) => detachParts(key));
      for (const [key, partKeys] of newPartKeysByKey) partKeysByKey.set(key, partKeys);
      await removeRows(obsoletePartKeys);
    },
    async removeValues(keys) {
      await removeRows(keys);
      for (const key of keys) lengthsByKey.delete(key);
      await removeRows(keys.flatMap(detachParts));
    },

    getTotalLength: () => [...lengthsByKey.values()].reduce((total, length) => total + length, 0),
  };
}
