import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';

/** Creates the file or directory `path` unless it exists. The rename keeps an interrupted run's output from being reused. */
export async function generateMissingPath(
  path: string,
  generate: (temporaryPath: string) => Promise<unknown>,
): Promise<string> {
  if (!existsSync(path)) {
    await generate(`${path}.partial`);
    await rename(`${path}.partial`, path);
  }
  return path;
}
