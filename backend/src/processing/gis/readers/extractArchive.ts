import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import yauzl from 'yauzl';

import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { MAX_UNPACKED_IMPORT_BYTES } from '@latvus/domain/limits.ts';

import { createLimitError } from '../importLimits.ts';
import { createFileError, type SourceFile } from './sourceLayer.ts';

const MAX_ENTRY_COUNT = 10_000;
const DATASET_PATTERN = /\.(shp|gpkg|kml|gml|gpx|geojson|json|xml|csv|xlsx|ods|tab|mif|fgb)$/i;
const SIDECAR_PATTERN = /\.(shx|dbf|prj|cpg|dat|id|map|ind|mid)$/i;
/** A file geodatabase is a directory, whose tables must keep their names. */
const GEODATABASE_FILE_PATTERN = /^(.*?)\/?(a[\da-f]{8}\.gdbtabl[ex])$/i;
const METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)|\.(shp|aux)\.xml$/i;

async function listEntries(archive: yauzl.ZipFile): Promise<yauzl.Entry[]> {
  if (archive.entryCount > MAX_ENTRY_COUNT)
    throw createLimitError(createMessage('imports:archives.tooManyFiles', { limit: MAX_ENTRY_COUNT }));
  const entries = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  // yauzl fails an entry that inflates past its uncompressedSize, so the sum is a true bound.
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MAX_UNPACKED_IMPORT_BYTES) {
    throw createLimitError(createMessage('imports:archives.tooLarge'));
  }
  if (entries.some((entry) => entry.isEncrypted())) throw createFileError(createMessage('imports:archives.encrypted'));
  return entries.filter(
    ({ fileName }) =>
      [DATASET_PATTERN, SIDECAR_PATTERN, GEODATABASE_FILE_PATTERN].some((pattern) => pattern.test(fileName)) &&
      !METADATA_PATTERN.test(fileName),
  );
}

/**
 * Unpacks the datasets of a zip archive beside it. Their paths are numbered, so no free-form name in the archive reaches
 * the file system, and the parts of one dataset share a number.
 */
export async function extractArchive(archivePath: string): Promise<SourceFile[]> {
  const archive = await yauzl.openPromise(archivePath, { autoClose: false });
  try {
    const stems: string[] = [];
    const filesByPath = new Map<string, SourceFile>();
    for (const entry of await listEntries(archive)) {
      const [, directoryName, tableFileName = ''] = GEODATABASE_FILE_PATTERN.exec(entry.fileName) ?? [];
      const fileName = directoryName ?? entry.fileName;
      const extension = tableFileName ? '.gdb' : extname(fileName).toLowerCase();
      const stem = fileName.replace(/\.\w+$/, '').toLowerCase();
      if (!stems.includes(stem)) stems.push(stem);
      const path = join(dirname(archivePath), `entry${stems.indexOf(stem)}${extension}`);
      if (tableFileName) await mkdir(path, { recursive: true });
      await pipeline(await archive.openReadStreamPromise(entry), createWriteStream(join(path, tableFileName)));
      if (tableFileName || DATASET_PATTERN.test(path)) filesByPath.set(path, { path, fileName });
    }
    return [...filesByPath.values()];
  } finally {
    archive.close();
  }
}
