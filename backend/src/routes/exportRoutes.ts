import { type Request, Router } from 'express';
import { join } from 'node:path';
import { z } from 'zod';

import { EXPORT_FORMATS, SERVER_EXPORT_FORMATS } from '@latvus/domain/exports/exportFormats.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEBIBYTES } from '@latvus/domain/limits.ts';

import { getMember } from '../middleware/authentication.ts';
import { createTemporaryDirectory, removeDirectory } from '../platform/dataDirectories.ts';
import { writeRequestFile } from '../platform/diskUsage.ts';
import { runGisTask } from '../services/exchange/gisProcessPool.ts';
import { sendOutputFile } from '../services/exchange/sendOutputFile.ts';
import { HttpError } from '../platform/HttpError.ts';
import type { ServerContext } from '../services/serverContext.ts';

const formatSchema = z.enum(SERVER_EXPORT_FORMATS, 'The format must be gpkg, shp or kml.');

/** The body goes to disk unparsed, so that a large one neither blocks nor fills the API process. */
async function* readBodyChunks(request: Request): AsyncGenerator<Buffer> {
  const sizeError = new HttpError(
    413,
    'requestTooLarge',
    createMessage('imports:exports.tooLarge', { limit: MAX_IMPORT_MEBIBYTES }),
  );
  if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES) throw sizeError;
  let byteCount = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    if (byteCount > MAX_IMPORT_BYTES) throw sizeError;
    yield chunk;
  }
}

export function createExportRoutes({ settings, logger }: ServerContext): Router {
  return Router().post('/exports', async (request, response) => {
    const format = formatSchema.parse(request.query.format);
    const { extension, mimeType } = EXPORT_FORMATS[format];
    const directory = await createTemporaryDirectory(settings.dataDirectory);
    try {
      const [sourcePath, outputPath] = [join(directory, 'source'), join(directory, 'output')];
      await writeRequestFile(sourcePath, readBodyChunks(request));
      await runGisTask(getMember(request).teamId, { type: 'export', sourcePath, outputPath, format }, logger);
      await sendOutputFile(response.attachment(`latvus-export.${extension}`).type(mimeType), outputPath);
    } finally {
      await removeDirectory(directory);
    }
  });
}
