import type { Position } from 'geojson';

import { getPolygons } from '@latvus/domain/geometry/polygons.ts';
import { projectToWorld } from '@latvus/domain/geometry/webMercator.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { RasterSize } from '../pixelFile.ts';
import { locatePixel, type PixelGrid } from '../pixelGrid.ts';

/** Bounds the time and memory. It equals 1,000 km of boundary at 25 cm. */
const MAX_CROSSING_COUNT = 4_000_000;

/** Returns the column and row of each vertex. */
function convertRingToPixels(ring: Position[], grid: PixelGrid): Float64Array {
  const vertices = new Float64Array(2 * ring.length);
  for (let index = 0; index < ring.length; index++) {
    const point = projectToWorld(ring[index]);
    locatePixel(grid, point[0], point[1], vertices, 2 * index);
  }
  return vertices;
}

/**
 * Calls `handleSpan` for each run [startColumn, endColumn) of raster pixels whose centres lie inside `geometry`.
 * Returns the size of the whole geometry in pixels: their count or, if it extends beyond the raster, its area.
 * A geometry with more than MAX_CROSSING_COUNT crossings of pixel rows has no pixels.
 */
export function scanPolygon(
  geometry: AreaGeometry,
  { widthPx, heightPx, grid }: RasterSize & { grid: PixelGrid },
  handleSpan: (row: number, startColumn: number, endColumn: number) => void,
): number {
  // Each crossing of an edge with a row's centre line is one number, so that a numeric sort pairs them up.
  const crossings: number[] = [];
  const rowStride = widthPx + 1;
  let areaPx = 0;
  let isInsideRaster = true;
  for (const rings of getPolygons(geometry)) {
    for (const ring of rings) {
      const vertices = convertRingToPixels(ring, grid);
      let signedAreaPx = 0;
      for (let index = 2; index < vertices.length; index += 2) {
        const startX = vertices[index - 2];
        const startY = vertices[index - 1];
        const endX = vertices[index];
        const endY = vertices[index + 1];
        signedAreaPx += ((startX + endX) * (endY - startY)) / 2;
        if (endX < 0 || endY < 0 || endX > widthPx || endY > heightPx) isInsideRaster = false;
        const endRow = Math.min(heightPx, Math.ceil(Math.max(startY, endY) - 0.5));
        for (let row = Math.max(0, Math.ceil(Math.min(startY, endY) - 0.5)); row < endRow; row++) {
          const x = startX + ((row + 0.5 - startY) * (endX - startX)) / (endY - startY);
          crossings.push(row * rowStride + Math.max(0, Math.min(widthPx, Math.ceil(x - 0.5))));
        }
        if (crossings.length > MAX_CROSSING_COUNT) return 0;
      }
      areaPx += Math.abs(signedAreaPx) * (ring === rings[0] ? 1 : -1);
    }
  }

  // Integers sort much faster than floats, and the import's limit of 4e9 pixels keeps the values under 2^32.
  const sortedCrossings = new Uint32Array(crossings).sort();
  let pixelCount = 0;
  for (let index = 0; index < sortedCrossings.length; index += 2) {
    const row = Math.floor(sortedCrossings[index] / rowStride);
    const startColumn = (sortedCrossings[index] - row * rowStride) | 0;
    const endColumn = (sortedCrossings[index + 1] - row * rowStride) | 0;
    pixelCount += endColumn - startColumn;
    handleSpan(row, startColumn, endColumn);
  }
  return isInsideRaster ? pixelCount : areaPx;
}
