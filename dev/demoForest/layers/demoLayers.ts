import sharp from 'sharp';
import { writeFile } from 'node:fs/promises';

import type { LayerKind } from '@latvus/domain/records/mapLayer.ts';

import { writeGeoTiff } from '../../support/writeGeoTiff.ts';
import { type Extent, SCENE_ORIGIN } from '../scene/coordinates.ts';
import { renderOverheadView } from '../scene/overheadView.ts';
import { isWindthrown, STORM_EXTENT } from '../scene/storm.ts';
import { writeSceneScan } from './laserScan.ts';
import { createRegionalMap } from './regionalMap.ts';
import { renderBasemap } from './basemap.ts';

export interface DemoLayer {
  kind: LayerKind;
  name: string;
  fileName: string;
  /** MM-DD of last year. The default is in June. */
  monthDay?: string;
  writeLayerFile: (filePath: string) => Promise<void>;
}

interface DemoRaster {
  /** The layer is the square within this distance of the scene's origin. */
  radiusM: number;
  sizePx: number;
  renderPixels: (radiusM: number, sizePx: number) => Promise<Uint8Array>;
}

// Rendering in bands bounds the number of trees in memory.
const BAND_COUNT = 8;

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

async function writeDemoRaster({ radiusM, sizePx, renderPixels }: DemoRaster, filePath: string): Promise<void> {
  const pixels = await renderPixels(radiusM, sizePx);
  await writeGeoTiff(
    filePath,
    {
      widthPx: sizePx,
      heightPx: sizePx,
      pixelFormat: 'rgba',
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
  {
    kind: 'treeHeight',
    name: 'Laser scan',
    fileName: 'treeHeight.las',
    writeLayerFile: async (filePath) => writeSceneScan(filePath, listBands(1536), 1.6),
  },
  {
    kind: 'treeHeight',
    name: 'Laser scan after the storm',
    fileName: 'storm.las',
    monthDay: '11-20',
    writeLayerFile: async (filePath) => writeSceneScan(filePath, [STORM_EXTENT], 1.6, isWindthrown),
  },
  defineRasterLayer('satellite', 'Aerial image', { radiusM: 1536, sizePx: 4096, renderPixels: renderAerialImage }),
];
