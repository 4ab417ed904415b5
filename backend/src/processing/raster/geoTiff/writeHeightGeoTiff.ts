import { EQUATOR_LENGTH_M } from '@latvus/domain/geometry/webMercator.ts';

import type { PixelWindow } from '../pixelFile.ts';
import { GEOTIFF_TILE_SIZE_PX, type GeoTiffLayout } from './geoTiffFields.ts';
import { appendGeoTiffTile, streamGeoTiff } from './geoTiffWriter.ts';

export const HEIGHT_NO_DATA_VALUE = -9999;

/** Writes metres in EPSG:3857. `left`, `top` and `pixelSize` are on the unit Web Mercator square, and NaN is no data. */
export function writeHeightGeoTiff(
  filePath: string,
  { left, top, pixelSize, widthPx, heightPx }: PixelWindow & { pixelSize: number },
  getHeightM: (column: number, row: number) => number,
): Promise<void> {
  const layout: GeoTiffLayout = {
    widthPx,
    heightPx,
    pixelFormat: 'float32',
    epsgCode: 3857,
    originX: (left - 0.5) * EQUATOR_LENGTH_M,
    originY: (0.5 - top) * EQUATOR_LENGTH_M,
    pixelSize: pixelSize * EQUATOR_LENGTH_M,
    noDataValue: HEIGHT_NO_DATA_VALUE,
  };
  const size = GEOTIFF_TILE_SIZE_PX;
  return streamGeoTiff(filePath, layout, (output) => {
    for (let tileTop = 0; tileTop < heightPx; tileTop += size) {
      for (let tileLeft = 0; tileLeft < widthPx; tileLeft += size) {
        const tile = new Float32Array(size * size).fill(HEIGHT_NO_DATA_VALUE);
        for (let row = 0; row < Math.min(size, heightPx - tileTop); row++) {
          for (let column = 0; column < Math.min(size, widthPx - tileLeft); column++) {
            const heightM = getHeightM(tileLeft + column, tileTop + row);
            if (!Number.isNaN(heightM)) tile[row * size + column] = heightM;
          }
        }
        appendGeoTiffTile(output, tileLeft / size, tileTop / size, tile);
      }
    }
  });
}
