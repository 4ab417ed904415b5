import sharp from 'sharp';

import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { openDatabase } from '../archives/openDatabase.ts';
import { createLayerFileError } from '../layerFileError.ts';
import type { BlockRaster } from './blockRaster.ts';
import { parseProjection } from './parseSidecars.ts';

type NumberRow = Record<string, number>;

const RGBA_BYTES = 4;
const MIN_BLOCK_SIDE_PX = 16;
const MAX_BLOCK_SIDE_PX = 4096;
/** Keeps rounding from adding a column or row to the extent. In pixels. */
const EXTENT_TOLERANCE = 1e-3;

/** The finest zoom level of a GeoPackage's only tile table. */
export function openGeoPackageRaster(path: string, scratchDirectory: string): BlockRaster {
  const database = openDatabase(path, scratchDirectory);
  const contents = database.all("select * from gpkg_contents where data_type = 'tiles'");
  if (contents.length !== 1) throw createLayerFileError('rasterCount', { rasterCount: contents.length });
  const tableName = String(contents[0].table_name);
  const table = `"${tableName.replaceAll('"', '""')}"`;
  const stored = database.get(`select zoom_level, min(tile_column) as minColumn, max(tile_column) as maxColumn,
    min(tile_row) as minRow, max(tile_row) as maxRow from ${table} group by 1 order by 1 desc limit 1`) as NumberRow | null;
  if (!stored) throw createLayerFileError('emptyArchive');
  const grid = database.get(
    `select * from gpkg_tile_matrix join gpkg_tile_matrix_set using (table_name) join gpkg_spatial_ref_sys using (srs_id)
      where table_name = ? and zoom_level = ?`,
    [tableName, stored.zoom_level],
  ) as NumberRow;
  const {
    tile_width: blockWidthPx,
    tile_height: blockHeightPx,
    pixel_x_size: pixelWidth,
    pixel_y_size: pixelHeight,
  } = grid;
  if (![blockWidthPx, blockHeightPx].every((sidePx) => sidePx >= MIN_BLOCK_SIDE_PX && sidePx <= MAX_BLOCK_SIDE_PX)) {
    throw createLayerFileError('damaged');
  }
  const originX = grid.min_x + stored.minColumn * blockWidthPx * pixelWidth;
  const originY = grid.max_y - stored.minRow * blockHeightPx * pixelHeight;
  // JPEG tiles are padded with black beyond the declared extent, which is optional.
  const extent = contents[0] as Record<string, number | null>;
  const left = Math.floor(((extent.min_x ?? originX) - originX) / pixelWidth + EXTENT_TOLERANCE);
  const top = Math.floor((originY - (extent.max_y ?? originY)) / pixelHeight + EXTENT_TOLERANCE);
  const right = Math.ceil(((extent.max_x ?? Infinity) - originX) / pixelWidth - EXTENT_TOLERANCE);
  const bottom = Math.ceil((originY - (extent.min_y ?? -Infinity)) / pixelHeight - EXTENT_TOLERANCE);
  const isEpsg = String(grid.organization).toUpperCase() === 'EPSG';

  return {
    widthPx: Math.min(right, (stored.maxColumn - stored.minColumn + 1) * blockWidthPx),
    heightPx: Math.min(bottom, (stored.maxRow - stored.minRow + 1) * blockHeightPx),
    blockWidthPx,
    blockHeightPx,
    bandCount: RGBA_BYTES,
    bitsPerSample: 8,
    position: {
      geoTransform: [originX, pixelWidth, 0, originY, 0, -pixelHeight],
      coordinateSystem: isEpsg
        ? { wkt: `EPSG:${Number(grid.organization_coordsys_id)}` }
        : parseProjection(String(grid.definition)),
    },
    async readBlock(column, row) {
      const bytes = database.get(
        `select tile_data from ${table} where zoom_level = ? and tile_column = ? and tile_row = ?`,
        [stored.zoom_level, stored.minColumn + column, stored.minRow + row],
      )?.tile_data;
      if (!(bytes instanceof Uint8Array)) return null;
      const rgba = await sharp(bytes, { limitInputPixels: MAX_BLOCK_SIDE_PX ** 2 })
        .resize(blockWidthPx, blockHeightPx, { fit: 'fill' })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer();
      for (let y = 0; y < blockHeightPx; y++) {
        const paddingPx =
          row * blockHeightPx + y < top ? blockWidthPx : clampValue(left - column * blockWidthPx, 0, blockWidthPx);
        rgba.fill(0, RGBA_BYTES * y * blockWidthPx, RGBA_BYTES * (y * blockWidthPx + paddingPx));
      }
      return rgba;
    },
  };
}
