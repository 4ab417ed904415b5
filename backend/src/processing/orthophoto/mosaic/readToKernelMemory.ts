import { closeSync, openSync, readSync } from 'node:fs';

import { allocateArray } from '../kernels/kernels.ts';

/** Reads `byteCount` bytes at `position` in the file to kernel memory, and returns their pointer. */
export function readToKernelMemory(filePath: string, position: number, byteCount: number, paddingBytes = 0): number {
  const bytes = allocateArray(Uint8Array, byteCount + paddingBytes);
  const descriptor = openSync(filePath, 'r');
  try {
    const readCount = readSync(descriptor, bytes, 0, byteCount, position);
    if (readCount < byteCount) throw new Error(`read ${readCount} of ${byteCount} bytes from ${filePath}`);
    return bytes.byteOffset;
  } finally {
    closeSync(descriptor);
  }
}
