/** Passing the result to a worker thread copies nothing. */
export function copyToSharedMemory(values: ArrayLike<number>): Float64Array {
  const sharedValues = new Float64Array(new SharedArrayBuffer(values.length * Float64Array.BYTES_PER_ELEMENT));
  sharedValues.set(values);
  return sharedValues;
}
