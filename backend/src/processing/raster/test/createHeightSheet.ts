import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { inspectGeoTiff } from '../geoTiff/inspectionWorker.ts';
import type { HeightSheet } from '../heights/calculateMeanHeight.ts';
import { getPixelFilePath, openHeightRaster, saveHeightRaster } from '../heights/heightRaster.ts';
import { unpackWindow } from '../pipeline/tilingWorker.ts';

/** Unpacks a height GeoTIFF in this thread, without rendering its tiles. */
export async function createHeightSheet(scratchDirectory: string, path: string, year = 2020): Promise<HeightSheet> {
  const description = await inspectGeoTiff({ path, hasHeights: true });
  const { widthPx, heightPx } = description.image;
  const directory = mkdtempSync(join(scratchDirectory, 'sheet-'));
  const pixelFile = { path: getPixelFilePath(directory), widthPx, heightPx, hasHeights: true };
  writeFileSync(pixelFile.path, '');
  await unpackWindow({
    ...description,
    path,
    pixelFile,
    sampleStride: Infinity,
    window: { left: 0, top: 0, widthPx, heightPx },
  });
  await saveHeightRaster(directory, { widthPx, heightPx, grid: description.grid });
  const raster = openHeightRaster(directory, new Map());
  return { bounds: description.bounds, dataVersion: `v${year}`, acquiredAt: `${year}`, getRaster: () => raster };
}
