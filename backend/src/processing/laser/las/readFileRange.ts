import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import { createLayerFileError } from '../../raster/layerFileError.ts';

/** Reports a range that is not wholly inside the file as damage. */
export function readFileRange(path: string, offset: number, byteCount: number): Buffer {
  const descriptor = openSync(path, 'r');
  try {
    if (!(offset >= 0 && byteCount >= 0 && offset + byteCount <= fstatSync(descriptor).size))
      throw createLayerFileError('damaged');
    const bytes = Buffer.alloc(byteCount);
    readSync(descriptor, bytes, 0, byteCount, offset);
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}
