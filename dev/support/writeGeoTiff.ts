import { buildKernels } from '@latvus/backend/processing/orthophoto/kernels/buildKernels.ts';
import { GEOTIFF_TILE_SIZE_PX, type GeoTiffLayout } from '@latvus/backend/processing/raster/geoTiff/geoTiffFields.ts';
import {
  appendGeoTiffTile,
  createEmptyTile,
  type Pixels,
  streamGeoTiff,
  TILE_ROW_BYTES,
} from '@latvus/backend/processing/raster/geoTiff/geoTiffWriter.ts';

/** Writes a raster that is wholly in memory. */
export async function writeGeoTiff(filePath: string, layout: GeoTiffLayout, pixels: Pixels): Promise<void> {
  await buildKernels();
  const bytes = new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  return streamGeoTiff(filePath, layout, (output) => {
    for (let top = 0; top < layout.heightPx; top += GEOTIFF_TILE_SIZE_PX) {
      for (let left = 0; left < layout.widthPx; left += GEOTIFF_TILE_SIZE_PX) {
        const tile = createEmptyTile(layout);
        const tileBytes = new Uint8Array(tile.buffer);
        const rowBytes = Math.min(GEOTIFF_TILE_SIZE_PX, layout.widthPx - left) * 4;
        for (let row = 0; row < Math.min(GEOTIFF_TILE_SIZE_PX, layout.heightPx - top); row++) {
          const offset = ((top + row) * layout.widthPx + left) * 4;
          tileBytes.set(bytes.subarray(offset, offset + rowBytes), row * TILE_ROW_BYTES);
        }
        appendGeoTiffTile(output, left / GEOTIFF_TILE_SIZE_PX, top / GEOTIFF_TILE_SIZE_PX, tile);
      }
    }
  });
}
