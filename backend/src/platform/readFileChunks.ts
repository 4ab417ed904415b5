import { open } from 'node:fs/promises';

const CHUNK_BYTES = 256 * 1024;

/**
 * Yields the file's bytes from `position` on. Each chunk overwrites the last, because a read stream's new buffers make V8
 * collect the whole heap every few photos.
 */
export async function* readFileChunks(path: string, position = 0): AsyncGenerator<Buffer> {
  const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
  const file = await open(path);
  try {
    for (;;) {
      const { bytesRead } = await file.read(buffer, 0, CHUNK_BYTES, position);
      if (bytesRead === 0) return;
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
  } finally {
    await file.close();
  }
}
