import compression from 'compression';
import { Router } from 'express';
import { constants } from 'node:zlib';
import { z } from 'zod';

import { MAX_IMPORT_BYTES } from '@latvus/domain/limits.ts';

import { runGisTask } from '../gis/process/gisProcessPool.ts';
import { sendOutputFile } from '../gis/sendOutputFile.ts';
import { receiveUpload } from '../middleware/receiveUpload.ts';
import type { ServerContext } from '../serverContext.ts';

function findEncodingName(label: string): string | null {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    return null;
  }
}

/** An HTML form sends a field that was left empty as ''. */
function allowBlank<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema> | undefined> {
  return z.preprocess((value) => value || undefined, schema.optional()).optional();
}

const CRS_MESSAGE = 'The coordinate system must be an EPSG code, such as EPSG:3067.';
const ENCODING_MESSAGE = 'The encoding is not known. Use a name such as utf-8 or windows-1252.';

const optionsSchema = z.object({
  sourceLayerName: allowBlank(z.string('The layer name must be text.')),
  crs: allowBlank(
    z
      .string(CRS_MESSAGE)
      .regex(/^\s*(EPSG:?\s*)?\d{4,6}\s*$/i, CRS_MESSAGE)
      .transform((crs) => `EPSG:${crs.replace(/\D/g, '')}`),
  ),
  encoding: allowBlank(z.string(ENCODING_MESSAGE).transform(findEncodingName).pipe(z.string(ENCODING_MESSAGE))),
});

export function createImportRoutes({ settings, logger }: ServerContext): Router {
  const uploadOptions = {
    dataDirectory: settings.dataDirectory,
    maxBytes: MAX_IMPORT_BYTES,
    tooLargeMessage: 'An import file can be at most 200 MB.',
  };
  // Coordinates have few repeats, so higher levels take several times as long for almost the same size.
  const compressReply = compression({ level: 1, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } });

  return Router().post('/imports/preview', compressReply, async (request, response) => {
    await receiveUpload(request, response, uploadOptions, async ({ path, fileName }) => {
      const options = optionsSchema.parse(request.body);
      const outputPath = `${path}.preview.json`;
      await runGisTask({ type: 'preview', sourcePath: path, outputPath, fileName, options }, logger);
      await sendOutputFile(response.type('json'), outputPath);
    });
  });
}
