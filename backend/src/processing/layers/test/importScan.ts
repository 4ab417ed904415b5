import { randomUUID } from 'node:crypto';
import { basename, join } from 'node:path';
import type { Position } from 'geojson';

import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

import { type LayerFile, tileLayerFile } from '../../layers/tileLayerFile.ts';
import { calculateMeanHeight } from '../../raster/heights/calculateMeanHeight.ts';
import {
  BLOCK_HEIGHT_PX,
  BLOCK_WIDTH_PX,
  getTerrainDirectory,
  type HeightRaster,
  openHeightRaster,
} from '../../raster/heights/heightRaster.ts';
import { locatePixel } from '../../raster/pixelGrid.ts';
import type { TilingControl } from '../../raster/tiles/tileSet.ts';

function readPixel(raster: HeightRaster, position: Position): number {
  const pixel = new Float64Array(2);
  locatePixel(raster.grid, ...projectToWorld(position), pixel, 0);
  const [column, row] = pixel.map(Math.floor);
  if (column < 0 || row < 0 || column >= raster.widthPx || row >= raster.heightPx) return NaN;
  return raster.getBlock(column, row)[(row % BLOCK_HEIGHT_PX) * BLOCK_WIDTH_PX + (column % BLOCK_WIDTH_PX)];
}

/** Imports `paths` as one scan into a new subdirectory of `parentDirectory`, and opens its rasters. */
export async function importScan(
  parentDirectory: string,
  paths: string[],
  options: Partial<LayerFile> & TilingControl = {},
) {
  const directory = join(parentDirectory, randomUUID());
  const [file, ...parts] = paths.map((path) => ({ path, name: basename(path) }));
  const tileSet = await tileLayerFile({ ...file, parts, kind: 'treeHeight', ...options }, directory, options);
  const [canopy, terrain] = [directory, getTerrainDirectory(directory)].map((path) =>
    openHeightRaster(path, new Map()),
  );
  const sheet = { bounds: tileSet.bounds, dataVersion: '1', acquiredAt: null, getRaster: () => canopy };
  return {
    ...tileSet,
    directory,
    widthPx: canopy.widthPx,
    readTreeHeightM: (position: Position) => readPixel(canopy, position),
    readGroundM: (position: Position) => readPixel(terrain, position),
    calculateMeanHeightM: (geometry: AreaGeometry) => calculateMeanHeight(geometry, [sheet]).rasterHeightM ?? NaN,
  };
}
