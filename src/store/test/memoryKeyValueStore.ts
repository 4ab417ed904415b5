const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

/**
 * A KeyValueStore with AsyncStorage's limits: multi-key writes are not atomic, and a row over 2 MB can be written but
 * fails every read that includes it. `beforeWrite` runs before each key is written or removed, and may throw.
 */
export function createMemoryKeyValueStore(rows = new Map(), beforeWrite = (_key) => undefined) {
  function readRow(key) {
    const value = rows.get(key) ?? null;
    if (
      value !== null &&
      value.length * 3 > MAX_READABLE_ROW_BYTES &&
      Buffer.byteLength(value) > MAX_READABLE_ROW_BYTES
    ) {
      throw new Error(`Row ${key} is too big to fit into CursorWindow`);
    }
    return value;
  }

  async function multiSet(entries) {
    for (const [key, value] of entries) {
      await beforeWrite(key);
      rows.set(key, value);
    }
  }

  return {
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => readRow(key),
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)]),
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    async multiRemove(keys) {
      for (const key of keys) {
        await beforeWrite(key);
        rows.delete(key);
      }
    },
  };
}
