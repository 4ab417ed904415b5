import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { ImageSize } from '../photos/decodePhoto.ts';

// backend/assembly/warp.ts documents the layouts.
export const VERTEX_LENGTH = 8;
export const CELL_LENGTH = 5;

/**
 * The mesh cells that one photo draws in one block. Their data is on disk, so that each photo is decoded once for all
 * of its blocks, and memory does not grow with the survey.
 */
export interface Fragment {
  photoId: string;
  /** The size at which the photo is decoded. */
  sourceSize: ImageSize;
  /** Encloses the vertices, in pixels at `sourceSize`. */
  sourceBounds: Bounds;
  cellSizePx: number;
  cellCount: number;
  /** Cells are ordered by tile. Those of the block's tile `index` are from element `index` to element `index + 1`. */
  tileStartCells: number[];
  /** The cells, followed by the vertices. */
  meshPath: string;
  /** The warped cells. */
  pixelPath: string;
}

export function getWarpedCellBytes({ cellSizePx }: Fragment): number {
  return 4 + 4 * cellSizePx ** 2;
}
