import { Router } from 'express';
import { z } from 'zod';

import { IMPORT_SIZE_MESSAGE } from '@latvus/domain/imports/importPreview.ts';
import { MAX_IMPORT_BYTES } from '@latvus/domain/limits.ts';

import { runGisTask } from '../services/exchange/gisProcessPool.ts';
import { sendOutputFile } from '../services/exchange/sendOutputFile.ts';
import { getMember } from '../middleware/authentication.ts';
import { compressReply } from '../middleware/compressReply.ts';
import { receiveUpload } from '../middleware/receiveUpload.ts';
import type { ServerContext } from '../services/serverContext.ts';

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
  fileName: allowBlank(z.string('The file name must be text.')),
  sourceLayerName: allowBlank(z.string('The layer name must be text.')),
  crs: allowBlank(
    z
      .string(CRS_MESSAGE)
      .regex(/^\s*(EPSG:?\s*)?\d{4,6}\s*$/i, CRS_MESSAGE)
      .transform((crs) => `EPSG:${crs.replace(/\D/g, '')}`),
  ),
  encoding: allowBlank(z.string(ENCODING_MESSAGE).transform(findEncodingName).pipe(z.string(ENCODING_MESSAGE))),
});

export function createImportRoutes(context: ServerContext): Router {
  const { logger } = context;
  const uploadOptions = {
    context,
    usesQuota: false,
    maxBytes: MAX_IMPORT_BYTES,
    tooLargeMessage: IMPORT_SIZE_MESSAGE,
  };

  return Router().post('/imports/preview', compressReply, async (request, response) => {
    await receiveUpload(request, response, uploadOptions, async ({ path, fileName: uploadName }, signal) => {
      const { fileName = uploadName, ...options } = optionsSchema.parse(request.body);
      const outputPath = `${path}.preview.json`;
      const { teamId } = getMember(request);
      await runGisTask(teamId, { type: 'preview', sourcePath: path, outputPath, fileName, options }, logger, {
        signal,
      });
      signal.throwIfAborted();
      await sendOutputFile(response.type('json').writeHead(200), outputPath);
    });
  });
}
