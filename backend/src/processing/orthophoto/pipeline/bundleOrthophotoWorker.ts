import { buildSync } from 'esbuild';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { BUILD_DIRECTORY } from '../kernels/buildKernels.ts';

/**
 * Returns orthophotoWorker.ts as one CommonJS file, which a thread loads in a third of the time that tsx takes for its
 * modules. The file name contains a hash of the content, so a stale bundle is never loaded. Concurrent calls are safe.
 */
export function bundleOrthophotoWorker(): URL {
  const [{ path, contents }] = buildSync({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['orthophotoWorker.ts'],
    outdir: BUILD_DIRECTORY,
    entryNames: '[name]-[hash]',
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    external: ['sharp'],
    // Of the bundled modules, only buildKernels.ts refers to its own location, and threads need only its directory.
    // The path is relative, so that a copied installation needs no new bundle.
    define: { 'import.meta': 'importMeta' },
    banner: {
      js: `'use strict'; const importMeta = { dirname: __dirname + '/../src/processing/orthophoto/kernels' };`,
    },
    write: false,
  }).outputFiles;
  if (!existsSync(path)) {
    const temporaryPath = `${path}.${randomUUID()}`;
    mkdirSync(BUILD_DIRECTORY, { recursive: true });
    writeFileSync(temporaryPath, contents);
    renameSync(temporaryPath, path);
  }
  return pathToFileURL(path);
}
