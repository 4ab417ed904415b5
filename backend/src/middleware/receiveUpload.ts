import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';

import { createMessage, type Message } from '@latvus/domain/i18n/messages.ts';
import { sanitizeText } from '@latvus/domain/records/fieldSchemas.ts';

import { assertFreeDiskSpace, createTemporaryDirectory, removeDirectory } from '../platform/dataDirectories.ts';
import { HttpError } from '../platform/HttpError.ts';
import type { UploadedFile } from '../platform/uploadedFile.ts';
import { recheckAuthentication } from './authentication.ts';

interface UploadOptions {
  dataDirectory: string;
  maxBytes: number;
  tooLargeMessage: Message;
}

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 16 * 1024;
const MAX_FORM_OVERHEAD_BYTES = 2 * MAX_FIELD_COUNT * MAX_FIELD_BYTES;

/**
 * Streams the multipart part `file` to disk, puts the text fields in `request.body` and calls `handleFile`. The file's
 * directory is removed afterwards, so `handleFile` must move a file that it keeps.
 */
export async function receiveUpload<Result>(
  request: Request,
  response: Response,
  { dataDirectory, maxBytes, tooLargeMessage }: UploadOptions,
  handleFile: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  const sizeError = new HttpError(413, 'fileTooLarge', tooLargeMessage);
  const declaredBytes = Number(request.headers['content-length'] ?? 0);
  if (declaredBytes > maxBytes + MAX_FORM_OVERHEAD_BYTES) throw sizeError;
  await assertFreeDiskSpace(dataDirectory, declaredBytes);

  const directory = await createTemporaryDirectory(dataDirectory);
  try {
    const parseForm = multer({
      dest: directory,
      defParamCharset: 'utf8',
      limits: { fileSize: maxBytes, files: 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
    }).single('file');
    await promisify(parseForm)(request, response).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'LIMIT_FILE_SIZE') throw sizeError;
      // A failed system call, such as a write to a full disk, is not the client's fault.
      if (error.syscall) throw error;
      throw new HttpError(400, 'invalidUpload', createMessage('server:unreadableUpload', { reason: error.message }));
    });
    if (!request.file) throw new HttpError(400, 'missingFile', createMessage('server:missingFile'));
    await recheckAuthentication(request);
    const { path, originalname, size } = request.file;
    return await handleFile({ path, fileName: sanitizeText(originalname), byteCount: size });
  } finally {
    await removeDirectory(directory);
  }
}
