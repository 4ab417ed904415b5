import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Call it at the top of a test file. The directory is removed after the file's tests. */
export function createScratchDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'latvus-raster-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
