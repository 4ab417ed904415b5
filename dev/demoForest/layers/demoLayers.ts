import sharp from 'sharp';
import { writeFile } from 'node:fs/promises';

import type { LayerKind } from '@latvus/domain/records/mapLayer.ts';

import { writeGeoTiff } from '../../support/writeGeoTiff.ts';
import { expandExtent, type Extent, SCENE_ORIGIN } from '../scene/coordinates.ts';
import { rasterizeCanopy, renderOverheadView } from '../scene/overheadView.ts';
import { listTrees } from '../scene/trees.ts';
import { createRegionalMap } from './regionalMap.ts';
import { renderBasemap } from './basemap.ts';

export interface DemoLayer {
  kind: LayerKind;
  name: string;
  fileName: string;
  writeLayerFile: (filePath: string) => Promise<void>;
}

interface DemoRaster {
  /** The layer is the square within this distance of the scene's origin. */
  radiusM: number;
  sizePx: number;
  renderPixels: (radiusM: number, sizePx: number) => Promise<Uint8Array> | Float32Array;
}

// Rendering in bands bounds the number of trees in memory.
const BAND_COUNT = 8;
const MAX_CROWN_RADIUS_M = 6;

function listBands(radiusM: number): Extent[] {
  const bandHeightM = (2 * radiusM) / BAND_COUNT;
  return Array.from({ length: BAND_COUNT }, (_, index) => {
    const north = radiusM - index * bandHeightM;
    return { west: -radiusM, south: north - bandHeightM, east: radiusM, north };
  });
}

function renderAerialImage(radiusM: number, sizePx: number): Promise<Uint8Array> {
  const bands = listBands(radiusM).map((band) => Buffer.from(renderOverheadView(band, (2 * radiusM) / sizePx).buffer));
  return sharp(Buffer.concat(bands), { raw: { width: sizePx, height: sizePx, channels: 3 } })
    .ensureAlpha()
    .raw()
    .toBuffer();
}

function renderTreeHeights(radiusM: number, sizePx: number): Float32Array {
  const heightsM = new Float32Array(sizePx * sizePx);
  listBands(radiusM).forEach((band, index) => {
    const trees = listTrees(expandExtent(band, MAX_CROWN_RADIUS_M));
    const { values } = rasterizeCanopy(trees, band, (2 * radiusM) / sizePx).heightsM;
    heightsM.set(values, index * values.length);
  });
  return heightsM;
}

async function writeDemoRaster({ radiusM, sizePx, renderPixels }: DemoRaster, filePath: string): Promise<void> {
  const pixels = await renderPixels(radiusM, sizePx);
  await writeGeoTiff(
    filePath,
    {
      widthPx: sizePx,
      heightPx: sizePx,
      pixelFormat: pixels instanceof Float32Array ? 'float32' : 'rgba',
      epsgCode: SCENE_ORIGIN.epsgCode,
      originX: SCENE_ORIGIN.easting - radiusM,
      originY: SCENE_ORIGIN.northing + radiusM,
      pixelSize: (2 * radiusM) / sizePx,
    },
    pixels,
  );
}

function defineRasterLayer(kind: LayerKind, name: string, raster: DemoRaster): DemoLayer {
  return { kind, name, fileName: `${kind}.tif`, writeLayerFile: (filePath) => writeDemoRaster(raster, filePath) };
}

export const DEMO_LAYERS: DemoLayer[] = [
  {
    kind: 'basemap',
    name: 'Regional map',
    fileName: 'regional.pmtiles',
    writeLayerFile: (filePath) => writeFile(filePath, createRegionalMap()),
  },
  defineRasterLayer('basemap', 'Topographic map', { radiusM: 2000, sizePx: 4096, renderPixels: renderBasemap }),
  defineRasterLayer('treeHeight', 'Tree height', { radiusM: 1536, sizePx: 1536, renderPixels: renderTreeHeights }),
  defineRasterLayer('satellite', 'Aerial image', { radiusM: 1536, sizePx: 4096, renderPixels: renderAerialImage }),
];
