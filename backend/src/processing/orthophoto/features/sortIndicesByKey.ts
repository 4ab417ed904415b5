/** Returns the indices of `keys` in ascending key order. A native sort of packed pairs needs no comparator calls. */
export function sortIndicesByKey(keys: Uint32Array): Uint32Array {
  const pairs = new Uint32Array(2 * keys.length);
  for (let index = 0; index < keys.length; index++) {
    pairs[2 * index] = index;
    pairs[2 * index + 1] = keys[index];
  }
  new BigUint64Array(pairs.buffer).sort();
  for (let index = 0; index < keys.length; index++) pairs[index] = pairs[2 * index];
  return pairs.subarray(0, keys.length);
}
