import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { type ImportedLayerKind, LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
import type { LayerAnswers } from '@latvus/domain/layers/layerQuestions.ts';
import type { Sidecars } from '@latvus/domain/layers/sidecarFiles.ts';

import { removeDirectory } from '../../platform/dataDirectories.ts';
import type { ScanFile } from '../laser/pipeline/scanFiles.ts';
import { tileLaserScan } from '../laser/pipeline/tileLaserScan.ts';
import { storeVectorArchive } from '../raster/archives/vectorArchive.ts';
import { convertToTiff } from '../raster/conversion/convertToTiff.ts';
import { extractZippedFiles } from './extractZippedFiles.ts';
import { parseSidecars } from '../raster/conversion/parseSidecars.ts';
import { createLayerFileError, parseLayerFile } from '../raster/layerFileError.ts';
import { createStageControl, type TileSet, type TilingControl } from '../raster/tiles/tileSet.ts';
import { detectLayerFormat } from '../raster/pipeline/detectLayerFormat.ts';
import { extractArchive } from '../raster/pipeline/extractArchive.ts';
import { tileGeoTiff } from '../raster/pipeline/tileGeoTiff.ts';

export interface LayerFile extends ScanFile {
  /** The other files of a laser scan. */
  parts?: ScanFile[];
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
  const { path, name, kind, answers, sidecars = {}, parts = [] } = source;
  const { hasHeights } = LAYER_KINDS[kind];
  const format = await detectLayerFormat(path);
  if (format === 'las' || parts.length > 0) {
    if (!hasHeights) throw createLayerFileError('scanKind');
    const scan = { files: [...parts, { path, name }], answers, projection: sidecars.projection, scratchDirectory };
    return tileLaserScan(scan, directory, control);
  }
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
    const [file, ...parts] = await parseLayerFile(() => extractZippedFiles(source.path, scratchDirectory));
    const contents = {
      ...file,
      parts: [...(source.parts ?? []), ...parts],
      sidecars: { ...source.sidecars, ...file.sidecars },
    };
    return await tileSource({ ...source, ...contents, isTemporary: true }, directory, scratchDirectory, control);
  } finally {
    await removeDirectory(scratchDirectory);
  }
}
