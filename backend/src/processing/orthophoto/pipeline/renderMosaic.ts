import { join } from 'node:path';

import { EQUATOR_LENGTH_M, TILE_SIZE_PX, unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { GeoTiffLayout } from '../../raster/geoTiff/geoTiffFields.ts';
import { streamGeoTiff } from '../../raster/geoTiff/geoTiffWriter.ts';
import { buildMissingZooms } from '../../raster/pipeline/buildTilePyramid.ts';
import type { TileSet } from '../../raster/tiles/tileSet.ts';
import { GEOTIFF_FILE_NAME } from '../outputFiles.ts';
import type { MosaicPlan } from '../mosaic/planMosaic.ts';
import type { Scene } from '../mosaic/scene.ts';
import { convertLocalToWorld } from '../photos/localFrame.ts';
import { getOrthophotoPool, type PipelineContext, runStage } from './pipelineContext.ts';

function createGeoTiffLayout({ zoom, tileBounds: [left, top, right, bottom] }: MosaicPlan): GeoTiffLayout {
  const tileSize = EQUATOR_LENGTH_M / 2 ** zoom;
  return {
    widthPx: (right - left) * TILE_SIZE_PX,
    heightPx: (bottom - top) * TILE_SIZE_PX,
    pixelFormat: 'rgba',
    epsgCode: 3857,
    originX: left * tileSize - EQUATOR_LENGTH_M / 2,
    originY: EQUATOR_LENGTH_M / 2 - top * tileSize,
    pixelSize: tileSize / TILE_SIZE_PX,
  };
}

function calculateGeographicBounds({ frame, extent: [minX, minY, maxX, maxY] }: Scene): Bounds {
  const [west, north] = unprojectFromWorld(...convertLocalToWorld(frame, [minX, minY]));
  const [east, south] = unprojectFromWorld(...convertLocalToWorld(frame, [maxX, maxY]));
  return [west, south, east, north];
}

/** Writes the tiles of every zoom and the GeoTIFF to `directory`. */
export async function renderMosaic(
  context: PipelineContext,
  scene: Scene,
  plan: MosaicPlan,
  directory: string,
): Promise<TileSet> {
  const [left, top, right, bottom] = plan.tileBounds;
  await streamGeoTiff(join(directory, GEOTIFF_FILE_NAME), createGeoTiffLayout(plan), (writeTile) =>
    runStage(context, [70, 95], plan.blocks, async (block) => {
      for (const { x, y, bytes } of await getOrthophotoPool().runTask('writeBlockTiles', { directory, block })) {
        if (x >= left && x < right && y >= top && y < bottom) await writeTile(x - left, y - top, bytes);
      }
    }),
  );
  return buildMissingZooms(getOrthophotoPool(), directory, {
    bounds: calculateGeographicBounds(scene),
    maxZoom: plan.zoom,
    signal: context.signal,
  });
}
