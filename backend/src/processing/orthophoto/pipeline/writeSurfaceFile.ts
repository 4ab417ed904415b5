import { EQUATOR_LENGTH_M } from '@latvus/domain/geometry/webMercator.ts';

import { GEOTIFF_TILE_SIZE_PX, type GeoTiffLayout } from '../../raster/geoTiff/geoTiffFields.ts';
import { encodeGeoTiffTile, streamGeoTiff } from '../../raster/geoTiff/geoTiffWriter.ts';
import type { Grid } from '../math/grid.ts';
import { convertLocalToWorld, type LocalFrame } from '../photos/localFrame.ts';

const NO_DATA_VALUE = -9999;

/** Writes `surface` as elevations in metres, in EPSG:3857. Their datum is that of the photos' altitude tags. */
export function writeSurfaceFile(filePath: string, surface: Grid, frame: LocalFrame): Promise<void> {
  const { minX, minY, spacing, columnCount, rowCount, values } = surface;
  const [left, top] = convertLocalToWorld(frame, [minX - spacing / 2, minY - spacing / 2]);
  const rowsPerPixel = frame.metresPerWorldUnit[1] / frame.metresPerWorldUnit[0];
  const layout: GeoTiffLayout = {
    widthPx: columnCount,
    heightPx: Math.floor(rowCount / rowsPerPixel),
    pixelFormat: 'float32',
    epsgCode: 3857,
    originX: (left - 0.5) * EQUATOR_LENGTH_M,
    originY: (0.5 - top) * EQUATOR_LENGTH_M,
    pixelSize: (spacing * EQUATOR_LENGTH_M) / frame.metresPerWorldUnit[0],
    noDataValue: NO_DATA_VALUE,
  };
  const size = GEOTIFF_TILE_SIZE_PX;
  return streamGeoTiff(filePath, layout, async (writeTile) => {
    for (let tileTop = 0; tileTop < layout.heightPx; tileTop += size) {
      for (let tileLeft = 0; tileLeft < columnCount; tileLeft += size) {
        const tile = new Float32Array(size * size).fill(NO_DATA_VALUE);
        for (let row = 0; row < Math.min(size, layout.heightPx - tileTop); row++) {
          const offset = Math.floor((tileTop + row + 0.5) * rowsPerPixel) * columnCount + tileLeft;
          for (let column = 0; column < Math.min(size, columnCount - tileLeft); column++) {
            if (!Number.isNaN(values[offset + column])) tile[row * size + column] = -values[offset + column];
          }
        }
        await writeTile(tileLeft / size, tileTop / size, encodeGeoTiffTile(tile));
      }
    }
  });
}
