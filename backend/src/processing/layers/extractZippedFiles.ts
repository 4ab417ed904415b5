import { createWriteStream } from 'node:fs';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import yauzl from 'yauzl';

import { isLaserFileName, readSidecars, type Sidecars } from '@latvus/domain/layers/sidecarFiles.ts';
import { sanitizeText } from '@latvus/domain/records/fieldSchemas.ts';

import { assertFreeSpace } from '../raster/importLimits.ts';
import { createLayerFileError } from '../raster/layerFileError.ts';

const LAYER_FILE_PATTERN = /\.(tiff?|jp2|png|jpe?g|gpkg|mbtiles|pmtiles)$/i;
const BARE_IMAGE_PATTERN = /\.(png|jpe?g)$/i;
const RESOURCE_FORK_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const MAX_ENTRY_COUNT = 1000;

/** Writes the laser files of the zip archive at `archivePath`, or else its only raster, into `directory`. */
export async function extractZippedFiles(
  archivePath: string,
  directory: string,
): Promise<{ path: string; name: string; sidecars: Sidecars }[]> {
  const archive = await yauzl.openPromise(archivePath, { autoClose: false });
  try {
    if (archive.entryCount > MAX_ENTRY_COUNT)
      throw createLayerFileError('rasterCount', { rasterCount: archive.entryCount });
    const files: { name: string; entry: yauzl.Entry }[] = [];
    for await (const entry of archive.eachEntry()) {
      if (entry.isEncrypted()) throw createLayerFileError('encrypted');
      if (!RESOURCE_FORK_PATTERN.test(entry.fileName)) files.push({ name: entry.fileName, entry });
    }
    const laserFiles = files.filter(({ name }) => isLaserFileName(name));
    const candidates = laserFiles.length > 0 ? laserFiles : files.filter(({ name }) => LAYER_FILE_PATTERN.test(name));
    const sources = [];
    for (const { name, entry } of candidates) {
      const sidecars = await readSidecars(name, files, async (file, byteCount) => {
        if (file.entry.uncompressedSize > byteCount) throw createLayerFileError('worldFile');
        return buffer(await archive.openReadStreamPromise(file.entry));
      });
      // A PNG or JPEG without a world file is a preview or a legend.
      if (sidecars.worldFile || !BARE_IMAGE_PATTERN.test(name)) sources.push({ entry, sidecars });
    }
    if (laserFiles.length === 0 && sources.length !== 1)
      throw createLayerFileError('rasterCount', { rasterCount: sources.length });
    assertFreeSpace(
      directory,
      sources.reduce((total, { entry }) => total + entry.uncompressedSize, 0),
    );
    const extractedFiles = [];
    for (const [index, { entry, sidecars }] of sources.entries()) {
      const path = join(directory, `extracted-${index}`);
      await pipeline(await archive.openReadStreamPromise(entry), createWriteStream(path));
      extractedFiles.push({ path, name: sanitizeText(basename(entry.fileName)), sidecars });
    }
    return extractedFiles;
  } finally {
    archive.close();
  }
}
