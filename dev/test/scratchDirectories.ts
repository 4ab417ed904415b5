import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';

function createScratchDirectory(registerCleanup: (removeDirectory: () => void) => void) {
  const directory = mkdtempSync(join(tmpdir(), 'latvus-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** The directory is removed when the current test ends. */
export function createTestDirectory() {
  return createScratchDirectory(onTestFinished);
}

/** Call it at the top level of a test file. The directory is removed after the file's tests. */
export function createSuiteDirectory() {
  return createScratchDirectory(afterAll);
}
