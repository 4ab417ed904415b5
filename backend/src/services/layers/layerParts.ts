import { randomBytes } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { getTemporaryRoot, ignoreMissingFile, removeDirectory } from '../../platform/dataDirectories.ts';
import { HttpError } from '../../platform/HttpError.ts';
import type { UploadedFile } from '../../platform/uploadedFile.ts';

// A part is one file of a laser scan that has several. It waits among the temporary files, which are kept for a day.

export const partIdsSchema = z
  .string('Send partIds once.')
  .regex(/^([0-9a-f]{12}(,[0-9a-f]{12})*)?$/, 'partIds must be ids from POST /layers/parts, separated by commas.')
  .transform((text) => (text ? [...new Set(text.split(','))] : []))
  .default([]);

function getPartPaths(
  dataDirectory: string,
  teamId: string,
  partId: string,
): Record<'directory' | 'filePath' | 'namePath', string> {
  const directory = join(getTemporaryRoot(dataDirectory), `part-${teamId}-${partId}`);
  return { directory, filePath: join(directory, 'file'), namePath: join(directory, 'name') };
}

/** Takes over the uploaded file, and returns its id. */
export async function storeLayerPart(
  dataDirectory: string,
  teamId: string,
  { path, fileName }: UploadedFile,
): Promise<string> {
  const partId = randomBytes(6).toString('hex');
  const { directory, filePath, namePath } = getPartPaths(dataDirectory, teamId, partId);
  await mkdir(directory);
  await rename(path, filePath);
  await writeFile(namePath, fileName);
  return partId;
}

/** Moves each part to `getPath(index)`, or none if one is missing. Returns the parts' file names. */
export async function moveLayerParts(
  dataDirectory: string,
  teamId: string,
  partIds: readonly string[],
  getPath: (index: number) => string,
): Promise<string[]> {
  const parts = partIds.map((partId) => getPartPaths(dataDirectory, teamId, partId));
  const names = [];
  for (const { namePath } of parts) {
    const name = await readFile(namePath, 'utf8').catch(ignoreMissingFile);
    if (name === null) throw new HttpError(410, 'partExpired', createMessage('layerRules:partExpired'));
    names.push(name);
  }
  for (const [index, { directory, filePath }] of parts.entries()) {
    await rename(filePath, getPath(index)).finally(() => removeDirectory(directory));
  }
  return names;
}
