import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { type ImportedLayerKind, LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
import type { LayerAnswers } from '@latvus/domain/layers/layerQuestions.ts';
import type { Sidecars } from '@latvus/domain/layers/sidecarFiles.ts';

import { removeDirectory } from '../../../platform/dataDirectories.ts';
import { storeVectorArchive } from '../archives/vectorArchive.ts';
import { convertToTiff } from '../conversion/convertToTiff.ts';
import { extractZippedRaster } from '../conversion/extractZippedRaster.ts';
import { parseSidecars } from '../conversion/parseSidecars.ts';
import { createLayerFileError, parseLayerFile } from '../layerFileError.ts';
import { createStageControl, type TileSet, type TilingControl } from '../tiles/tileSet.ts';
import { detectLayerFormat } from './detectLayerFormat.ts';
import { extractArchive } from './extractArchive.ts';
import { tileGeoTiff } from './tileGeoTiff.ts';

export interface LayerFile {
  path: string;
  /** The file lies in the data directory, and is deleted after the import. */
  isTemporary?: boolean;
  sidecars?: Sidecars;
  answers?: LayerAnswers;
}

type LayerSource = LayerFile & { kind: ImportedLayerKind };
/** `attribution` is the one that the file declares. */
type TiledLayer = TileSet & { attribution?: string };

const CONVERTED_PROGRESS = 0.5;

async function tileSource(
  source: LayerSource,
  directory: string,
  scratchDirectory: string,
  control: TilingControl,
): Promise<TiledLayer> {
  const { path, kind, answers, sidecars = {} } = source;
  const { hasHeights } = LAYER_KINDS[kind];
  const format = await detectLayerFormat(path);
  if (!format || format === 'zip') throw createLayerFileError('unknownFormat');
  if (hasHeights && format !== 'geoTiff') throw createLayerFileError('notHeights');
  if (format === 'vectorPmtiles') {
    if (kind !== 'basemap') throw createLayerFileError('vectorKind');
    return storeVectorArchive(source, directory);
  }
  if (format === 'mbtiles' || format === 'pmtiles')
    return extractArchive({ path, format, scratchDirectory }, directory, control);

  const sidecarPosition = parseSidecars(sidecars);
  if (format === 'geoTiff')
    return tileGeoTiff({ path, hasHeights, answers, position: sidecarPosition }, directory, control);
  if (format === 'image' && !sidecarPosition.geoTransform) throw createLayerFileError('bareImage');
  const tiffPath = join(scratchDirectory, 'converted.tif');
  const { coordinateSystem = sidecarPosition.coordinateSystem, geoTransform = sidecarPosition.geoTransform } =
    await convertToTiff({ path, format, tiffPath }, createStageControl(control, 0, CONVERTED_PROGRESS));
  const converted = { path: tiffPath, hasHeights, answers, position: { coordinateSystem, geoTransform } };
  return tileGeoTiff(converted, directory, createStageControl(control, CONVERTED_PROGRESS, 1));
}

/** Makes the tiles of `source` available in the new `directory`. */
export async function tileLayerFile(
  source: LayerSource,
  directory: string,
  control: TilingControl = {},
): Promise<TiledLayer> {
  const scratchDirectory = join(directory, 'scratch');
  await mkdir(scratchDirectory, { recursive: true });
  try {
    if ((await detectLayerFormat(source.path)) !== 'zip')
      return await tileSource(source, directory, scratchDirectory, control);
    const path = join(scratchDirectory, 'extracted');
    const sidecars = { ...source.sidecars, ...(await parseLayerFile(() => extractZippedRaster(source.path, path))) };
    return await tileSource({ ...source, path, sidecars, isTemporary: true }, directory, scratchDirectory, control);
  } finally {
    await removeDirectory(scratchDirectory);
  }
}
