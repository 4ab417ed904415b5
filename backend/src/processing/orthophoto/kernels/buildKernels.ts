import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

const BACKEND_DIRECTORY = join(import.meta.dirname, '../../../..');
const SOURCE_DIRECTORY = join(BACKEND_DIRECTORY, 'assembly');
export const BUILD_DIRECTORY = join(BACKEND_DIRECTORY, 'build');
// 8,192 pages are 512 MiB of address space, of which only touched pages are resident. The memory never grows, so
// typed array views stay valid. Warning 112 concerns v128 parameters, which no exported kernel has.
const COMPILER_OPTIONS = '-O3 --noAssert --runtime stub --enable simd --initialMemory 8192 --disableWarning 112';

/** The file name contains a hash of the source and the options, so a stale build is never loaded. */
export function getKernelsPath(): string {
  const hash = createHash('sha256').update(COMPILER_OPTIONS);
  for (const name of readdirSync(SOURCE_DIRECTORY).sort()) hash.update(readFileSync(join(SOURCE_DIRECTORY, name)));
  return join(BUILD_DIRECTORY, `kernels-${hash.digest('hex').slice(0, 16)}.wasm`);
}

/** Compiles backend/assembly unless the current source is already built. Concurrent calls are safe. */
export async function buildKernels(): Promise<void> {
  const outputPath = getKernelsPath();
  if (existsSync(outputPath)) return;
  const temporaryPath = `${outputPath}.${randomUUID()}`;
  await promisify(execFile)(process.execPath, [
    createRequire(import.meta.url).resolve('assemblyscript/bin/asc.js'),
    join(SOURCE_DIRECTORY, 'kernels.ts'),
    ...COMPILER_OPTIONS.split(' '),
    '--outFile',
    temporaryPath,
  ]);
  await rename(temporaryPath, outputPath);
}
