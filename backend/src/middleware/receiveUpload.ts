import type { Request, Response } from 'express';
import multer from 'multer';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createMessage, type Message } from '@latvus/domain/i18n/messages.ts';
import { sanitizeText } from '@latvus/domain/records/fieldSchemas.ts';

import { assertFreeDiskSpace, createTemporaryDirectory, removeDirectory } from '../platform/dataDirectories.ts';
import {
  createReservedDirectory,
  measureTemporaryFiles,
  renewReservation,
  writeRequestFile,
} from '../platform/diskUsage.ts';
import { HttpError } from '../platform/HttpError.ts';
import type { UploadedFile } from '../platform/uploadedFile.ts';
import { isWithinQuota } from '../services/layers/teamQuota.ts';
import type { ServerContext } from '../services/serverContext.ts';
import { getMember, recheckAuthentication } from './authentication.ts';

interface UploadOptions {
  context: ServerContext;
  maxBytes: number;
  tooLargeMessage: Message;
  /** False for a file that is not kept. */
  usesQuota: boolean;
}

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 16 * 1024;
const MAX_FORM_OVERHEAD_BYTES = 2 * MAX_FIELD_COUNT * MAX_FIELD_BYTES;
// A phone abandons an upload 60 s after it has passed the last byte to its send buffer.
const REPLY_TIMEOUT_MS = 50_000;

/** The caller's own reservation must exist, so that of two concurrent uploads at least one counts the other. */
async function assertReservationsFit(context: ServerContext, teamId: string): Promise<void> {
  const { dataDirectory, teamQuotaGibibytes: quotaGibibytes } = context.settings;
  if (await isWithinQuota(context, teamId, await measureTemporaryFiles(dataDirectory, teamId))) return;
  // Every release of the app keeps a photo queued after a 5xx status.
  throw new HttpError(507, 'quotaExceeded', createMessage('layerRules:file.quotaExceeded', { quotaGibibytes }));
}

function createFileStorage(path: string, assertQuota?: () => Promise<void>): multer.StorageEngine {
  return {
    _handleFile(_request, { stream }, callback) {
      // multer would report the AbortError of a destroyed stream instead of the cause.
      const chunks = stream.iterator({ destroyOnReturn: false });
      writeRequestFile(path, chunks, assertQuota).then((size) => callback(null, { path, size }), callback);
    },
    // receiveUpload removes the file's directory.
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

async function receiveFile(
  request: Request,
  response: Response,
  { maxBytes, tooLargeMessage }: UploadOptions,
  storage: multer.StorageEngine,
): Promise<UploadedFile> {
  const parseForm = multer({
    storage,
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
  }).single('file');
  try {
    // multer would wait for ever for a request that was aborted before it started listening.
    if (request.destroyed) throw new Error('Request aborted');
    await promisify(parseForm)(request, response);
  } catch (error) {
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    if (code === 'LIMIT_FILE_SIZE') throw new HttpError(413, 'fileTooLarge', tooLargeMessage);
    // A failed system call, such as a write to a full disk, is not the client's fault.
    if (syscall || error instanceof HttpError) throw error;
    throw new HttpError(400, 'invalidUpload', createMessage('server:unreadableUpload', { reason: message }));
  }
  if (!request.file) throw new HttpError(400, 'missingFile', createMessage('server:missingFile'));
  const { path, originalname, size } = request.file;
  return { path, fileName: sanitizeText(originalname), byteCount: size };
}

/** Rejects, and aborts the signal of `operation`, if `response` has not started after REPLY_TIMEOUT_MS. */
function runWithReplyTimeout<Result>(
  response: Response,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      if (response.headersSent) return;
      const error = new HttpError(503, 'unavailable', createMessage('server:unavailable'));
      controller.abort(error);
      reject(error);
    }, REPLY_TIMEOUT_MS);
    operation(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/**
 * Streams the multipart part `file` to disk, puts the text fields in `request.body` and calls `handleFile`. The file's
 * directory is removed afterwards, so `handleFile` must move a file that it keeps. Once `signal` is aborted, the client
 * has been told to try again: `handleFile` must then neither reply nor store what a second attempt would duplicate.
 */
export async function receiveUpload<Result>(
  request: Request,
  response: Response,
  options: UploadOptions,
  handleFile: (file: UploadedFile, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { context, maxBytes, tooLargeMessage, usesQuota } = options;
  const { dataDirectory } = context.settings;
  const { teamId } = getMember(request);
  const declaredBytes = Number(request.headers['content-length'] ?? 0);
  if (declaredBytes > maxBytes + MAX_FORM_OVERHEAD_BYTES) throw new HttpError(413, 'fileTooLarge', tooLargeMessage);
  await assertFreeDiskSpace(dataDirectory, declaredBytes);

  const directory = usesQuota
    ? await createReservedDirectory(dataDirectory, teamId, declaredBytes)
    : await createTemporaryDirectory(dataDirectory);
  let file: UploadedFile;
  try {
    if (usesQuota) await assertReservationsFit(context, teamId);
    // A chunked upload declares no size, so it is counted as it arrives.
    const assertQuota = usesQuota && declaredBytes === 0 ? () => assertReservationsFit(context, teamId) : undefined;
    const storage = createFileStorage(join(directory, 'upload'), assertQuota);
    file = await renewReservation(directory, receiveFile(request, response, options, storage));
  } catch (error) {
    await removeDirectory(directory);
    throw error;
  }
  return runWithReplyTimeout(response, (signal) =>
    recheckAuthentication(request)
      .then(() => handleFile(file, signal))
      .finally(() => removeDirectory(directory)),
  );
}
