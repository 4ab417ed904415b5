import { writeFile } from 'node:fs/promises';
import { inspect } from 'node:util';

import { RuleError } from '@latvus/domain/RuleError.ts';

import { HttpError } from '../../HttpError.ts';
import { createExport } from '../createExport.ts';
import { createPreview } from '../createPreview.ts';
import { reprojectToWgs84 } from '../reprojection.ts';
import type { GisReply, GisTask } from './gisMessages.ts';

async function createOutput(task: GisTask): Promise<Uint8Array | string> {
  if (task.type === 'export') return createExport(task.sourcePath, task.format);
  return JSON.stringify(await createPreview({ path: task.sourcePath, fileName: task.fileName }, task.options));
}

function describeError(error: unknown, task: GisTask): GisReply['error'] {
  if (error instanceof HttpError) return { status: error.status, code: error.code, message: error.message };
  if (error instanceof RuleError) return { status: 422, code: error.code, message: error.message };
  const detail = inspect(error);
  if ((error as NodeJS.ErrnoException).syscall) {
    return {
      status: 503,
      code: 'unavailable',
      message: 'The server could not store the file. Try again later.',
      detail,
    };
  }
  const message =
    task.type === 'preview'
      ? 'The file is damaged or incomplete. Save or download it again.'
      : 'The request body is not GeoJSON that this format can hold.';
  return { status: 422, code: 'invalidFile', message, detail };
}

process.on('message', async (task: GisTask) => {
  let error: GisReply['error'];
  try {
    await writeFile(task.outputPath, await createOutput(task));
  } catch (cause) {
    error = describeError(cause, task);
  }
  process.send?.({ memoryBytes: process.memoryUsage.rss(), error } satisfies GisReply);
});

// Compiles GDAL and opens the PROJ database before the first task needs them.
if (process.argv.includes('--preload')) await reprojectToWgs84([[500_000, 0]], 'EPSG:25835');
