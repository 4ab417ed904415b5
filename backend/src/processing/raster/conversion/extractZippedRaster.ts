import { createWriteStream } from 'node:fs';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import yauzl from 'yauzl';

import { readSidecars, type Sidecars } from '@latvus/domain/layers/sidecarFiles.ts';

import { assertFreeSpace } from '../importLimits.ts';
import { createLayerFileError } from '../layerFileError.ts';

const LAYER_FILE_PATTERN = /\.(tiff?|jp2|png|jpe?g|gpkg|mbtiles|pmtiles)$/i;
const BARE_IMAGE_PATTERN = /\.(png|jpe?g)$/i;
const RESOURCE_FORK_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const MAX_ENTRY_COUNT = 1000;

/** Writes the only raster of the zip archive at `archivePath` to `outputPath`, and returns its sidecar files. */
export async function extractZippedRaster(archivePath: string, outputPath: string): Promise<Sidecars> {
  const archive = await yauzl.openPromise(archivePath, { autoClose: false });
  try {
    if (archive.entryCount > MAX_ENTRY_COUNT)
      throw createLayerFileError('rasterCount', { rasterCount: archive.entryCount });
    const files: { name: string; entry: yauzl.Entry }[] = [];
    for await (const entry of archive.eachEntry()) {
      if (entry.isEncrypted()) throw createLayerFileError('encrypted');
      if (!RESOURCE_FORK_PATTERN.test(entry.fileName)) files.push({ name: entry.fileName, entry });
    }
    const rasters = [];
    for (const { name, entry } of files.filter((file) => LAYER_FILE_PATTERN.test(file.name))) {
      const sidecars = await readSidecars(name, files, async (file, byteCount) => {
        if (file.entry.uncompressedSize > byteCount) throw createLayerFileError('worldFile');
        return buffer(await archive.openReadStreamPromise(file.entry));
      });
      // A PNG or JPEG without a world file is a preview or a legend.
      if (sidecars.worldFile || !BARE_IMAGE_PATTERN.test(name)) rasters.push({ entry, sidecars });
    }
    if (rasters.length !== 1) throw createLayerFileError('rasterCount', { rasterCount: rasters.length });
    const [{ entry, sidecars }] = rasters;
    assertFreeSpace(dirname(outputPath), entry.uncompressedSize);
    await pipeline(await archive.openReadStreamPromise(entry), createWriteStream(outputPath));
    return sidecars;
  } finally {
    archive.close();
  }
}
