import type { Response } from 'express';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

const CHUNK_BYTES = 1024 * 1024;

/** Resolves when the file may be deleted, which includes the client having disconnected. */
export async function sendOutputFile(response: Response, path: string): Promise<void> {
  try {
    await pipeline(createReadStream(path, { highWaterMark: CHUNK_BYTES }), response);
  } catch (error) {
    if (!(error as NodeJS.ErrnoException).code?.startsWith('ERR_STREAM')) throw error;
  }
}
