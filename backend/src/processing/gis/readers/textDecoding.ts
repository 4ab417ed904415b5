import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { ENCODING_REQUIRED_CODE } from '@latvus/domain/imports/importErrorCodes.ts';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEBIBYTES } from '@latvus/domain/limits.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { createLimitError } from '../importLimits.ts';

const HEAD_BYTE_COUNT = 4096;

export function readHead(path: string): Promise<Buffer> {
  return buffer(createReadStream(path, { end: HEAD_BYTE_COUNT - 1 }));
}

/** Throws RuleError at the first byte sequence that `encoding` does not have. */
export async function* decodeChunks(
  chunks: AsyncIterable<Buffer> | Buffer[],
  encoding = 'utf-8',
): AsyncGenerator<string> {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  } catch (error) {
    if (!(error as NodeJS.ErrnoException).code?.startsWith('ERR_ENCODING')) throw error;
    const message = createMessage('imports:files.encodingRequired', { encoding: encoding.toUpperCase() });
    throw new RuleError(ENCODING_REQUIRED_CODE, message);
  }
}

/** `inspectChunk` may throw to stop reading. */
export async function readText(
  path: string,
  encoding: string | undefined,
  inspectChunk?: (chunk: string) => void,
): Promise<string> {
  if ((await stat(path)).size > MAX_IMPORT_BYTES) {
    throw createLimitError(createMessage('imports:files.textTooLarge', { limit: MAX_IMPORT_MEBIBYTES }));
  }
  const chunks = [];
  for await (const chunk of decodeChunks(createReadStream(path), encoding)) {
    inspectChunk?.(chunk);
    chunks.push(chunk);
  }
  return chunks.join('');
}
