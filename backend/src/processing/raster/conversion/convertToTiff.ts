import { dirname } from 'node:path';
import sharp from 'sharp';

import type { RasterPosition } from '../geoTiff/gdalInfo.ts';
import { assertFreeSpace, assertRasterSize } from '../importLimits.ts';
import { parseLayerFile } from '../layerFileError.ts';
import { runInParserThread } from '../parserThread.ts';
import { BYTES_PER_PIXEL } from '../pixelFile.ts';
import type { TilingControl } from '../tiles/tileSet.ts';
import type * as Worker from './conversionWorker.ts';

async function convertImage({ path, tiffPath }: Worker.Conversion): Promise<RasterPosition> {
  const image = sharp(path, { limitInputPixels: false });
  const { width: widthPx, height: heightPx } = await image.metadata();
  assertRasterSize({ widthPx, heightPx });
  assertFreeSpace(dirname(tiffPath), widthPx * heightPx * BYTES_PER_PIXEL);
  await image.tiff({ compression: 'none', tile: true, bigtiff: true }).toFile(tiffPath);
  return {};
}

/** Rewrites a raster as a TIFF, and returns the position that the original declares. */
export function convertToTiff(
  conversion: Worker.Conversion,
  { signal, onProgress }: TilingControl,
): Promise<RasterPosition> {
  if (conversion.format === 'image') return parseLayerFile(() => convertImage(conversion));
  return runInParserThread<typeof Worker, RasterPosition>(
    new URL('./conversionWorker.ts', import.meta.url),
    async (runTask) => {
      const position = await runTask('startConversion', conversion);
      for (let fraction; (fraction = await runTask('continueConversion', undefined));) {
        signal?.throwIfAborted();
        onProgress?.(fraction);
      }
      return position;
    },
  );
}
