import { dirname } from 'node:path';

import type { RasterPosition } from '../geoTiff/gdalInfo.ts';
import { parseLayerFile } from '../layerFileError.ts';
import { writeBlockTiff } from './blockRaster.ts';
import { openGeoPackageRaster } from './openGeoPackageRaster.ts';
import { openJpeg2000 } from './openJpeg2000.ts';

export interface Conversion {
  path: string;
  format: 'jpeg2000' | 'geoPackage' | 'image';
  /** In a directory that is removed after the import. */
  tiffPath: string;
}

let steps: AsyncGenerator<number>;

/** Opens the raster that this thread's later continueConversion calls write, and returns its position. */
export async function startConversion({ path, format, tiffPath }: Conversion): Promise<RasterPosition> {
  const raster = await parseLayerFile(() =>
    format === 'jpeg2000' ? openJpeg2000(path) : openGeoPackageRaster(path, dirname(tiffPath)),
  );
  steps = writeBlockTiff(raster, tiffPath);
  return raster.position;
}

/** Resolves to the finished share, or to undefined when the TIFF is complete. */
export async function continueConversion(): Promise<number | undefined> {
  return (await parseLayerFile(() => steps.next())).value;
}
