import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory is removed when the current test ends. */
export async function createTestDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'latvus-orthophoto-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
