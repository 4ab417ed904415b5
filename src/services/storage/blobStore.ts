import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import type { DeviceServices } from '../../types/deviceServices.ts';
import { parseJson } from '../../utils/parseJson.ts';
import { BLOB_DIRECTORY, type BlobReference } from './storageFormat.ts';
import { MAX_ROW_LENGTH, READ_BATCH_SIZE } from './storageLimits.ts';

/** Immutable JSON values. A blob takes effect when a stored value refers to it, so no write can leave it half done. */
export interface BlobStore {
  /** Writes the values that `addBlobs` passes to its argument, and resolves to its result. */
  writeBlobs<Result>(addBlobs: (addBlob: (value: unknown) => BlobReference) => Result): Promise<Result>;
  /** The value of a damaged blob is undefined. */
  readBlobs<Value>(references: readonly BlobReference[]): Promise<(Value | undefined)[]>;
  removeBlobs(references: readonly BlobReference[]): Promise<void>;
  /** Removes those of `rowKeys` that interrupted writes have left. */
  removeOrphans(rowKeys: readonly string[], references: readonly BlobReference[]): Promise<void>;
}

function splitIntoRows(text: string): string[] {
  const rows = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + MAX_ROW_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    rows.push(text.slice(start, end));
  }
  return rows;
}

export function createBlobStore({ keyValueStore, createId }: DeviceServices, accountPrefix: string): BlobStore {
  const prefix = accountPrefix + BLOB_DIRECTORY;
  const listRowKeys = (references: readonly BlobReference[]): string[] =>
    references.flatMap(({ rowIds }) => rowIds.map((rowId) => prefix + rowId));

  async function removeRows(rowKeys: readonly string[]): Promise<void> {
    if (rowKeys.length > 0) await keyValueStore.multiRemove(rowKeys);
  }

  return {
    async writeBlobs(addBlobs) {
      const rows: [string, string][] = [];
      const result = addBlobs((value) => {
        const text = JSON.stringify(value);
        const rowIds = splitIntoRows(text).map((row) => {
          const rowId = createId();
          rows.push([prefix + rowId, row]);
          return rowId;
        });
        return { rowIds, length: text.length };
      });
      await keyValueStore.multiSet(rows);
      return result;
    },
    async readBlobs<Value>(references: readonly BlobReference[]) {
      const rowsByKey = new Map<string, string | null>();
      for (const rowKeys of splitIntoBatches(listRowKeys(references), READ_BATCH_SIZE)) {
        for (const [rowKey, row] of await keyValueStore.multiGet(rowKeys)) rowsByKey.set(rowKey, row);
      }
      return references.map(
        ({ rowIds }) => parseJson(rowIds.map((rowId) => rowsByKey.get(prefix + rowId)).join('')) as Value | undefined,
      );
    },
    removeBlobs: (references) => removeRows(listRowKeys(references)),
    removeOrphans(rowKeys, references) {
      const usedKeys = new Set(listRowKeys(references));
      return removeRows(rowKeys.filter((rowKey) => rowKey.startsWith(prefix) && !usedKeys.has(rowKey)));
    },
  };
}
