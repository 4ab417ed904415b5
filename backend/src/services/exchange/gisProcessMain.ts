import { writeFile } from 'node:fs/promises';
import { inspect } from 'node:util';

import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { HttpError } from '../../platform/HttpError.ts';
import { createExport } from '../../processing/gis/writers/createExport.ts';
import { createPreview } from '../../processing/gis/readers/createPreview.ts';
import { reprojectPositions, WGS84 } from '../../processing/gis/reprojection.ts';
import type { GisReply, GisTask } from './gisMessages.ts';

/** WebAssembly memory never shrinks, so a process that has grown past this is replaced. */
const MAX_IDLE_MEMORY_BYTES = 768 * 1024 * 1024;

async function createOutput(task: GisTask): Promise<Uint8Array | string> {
  if (task.type === 'export') return createExport(task.sourcePath, task.format);
  return JSON.stringify(await createPreview({ path: task.sourcePath, fileName: task.fileName }, task.options));
}

function describeError(error: unknown, task: GisTask): GisReply['error'] {
  if (error instanceof HttpError)
    return { status: error.status, code: error.code, message: error.detail ?? error.message };
  if (error instanceof RuleError) return { status: 422, code: error.code, message: error.detail ?? error.message };
  const cause = inspect(error);
  if ((error as NodeJS.ErrnoException).syscall) {
    return {
      status: 503,
      code: 'unavailable',
      message: createMessage('imports:server.storageFailed'),
      cause,
    };
  }
  const message = createMessage(task.type === 'preview' ? 'imports:files.damaged' : 'imports:exports.unwritable');
  return { status: 422, code: 'invalidFile', message, cause };
}

/** After a WebAssembly trap, a stack overflow or an uncaught C++ exception (a number), GDAL's state is unknown. */
function isFatalError(error: unknown): boolean {
  return typeof error === 'number' || ['RuntimeError', 'RangeError'].includes((error as Error).name);
}

async function runTask(task: GisTask): Promise<GisReply> {
  const hasSpareMemory = (): boolean => process.memoryUsage.rss() <= MAX_IDLE_MEMORY_BYTES;
  try {
    await writeFile(task.outputPath, await createOutput(task));
    return { isReusable: hasSpareMemory() };
  } catch (error) {
    return { isReusable: hasSpareMemory() && !isFatalError(error), error: describeError(error, task) };
  }
}

process.on('message', async (task: GisTask) => {
  const reply = await runTask(task);
  if (process.connected) process.send?.(reply);
});

// Loads GDAL, opens the PROJ database and makes V8 optimise the projection code before the first task needs them.
if (process.argv.includes('--preload')) {
  await reprojectPositions(
    Array.from({ length: 20_000 }, () => [400_000, 6_000_000]),
    'EPSG:25835',
    WGS84,
  );
}
