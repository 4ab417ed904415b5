/**
 * Returns a function that provides `length` pixels set to `value`, in memory that its next call reuses. Fresh arrays
 * would add about 80 MB of uncollected garbage to each thread.
 */
export function createPixelBuffer(): (length: number, value?: number) => Int32Array {
  let pixels = new Int32Array(0);
  return (length, value = 0) => {
    if (pixels.length < length) pixels = new Int32Array(length);
    return pixels.subarray(0, length).fill(value);
  };
}

export function viewHeights({ buffer, byteOffset, length }: Int32Array): Float32Array {
  return new Float32Array(buffer, byteOffset, length);
}
