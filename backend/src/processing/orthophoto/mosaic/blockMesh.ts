import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { convertWorldToLocal } from '../photos/localFrame.ts';
import type { Block } from './planMosaic.ts';
import { hasDenseSurface } from './scene.ts';

/** Mesh spacing on the tie-point surface, as a share of the flight height. */
const SMOOTH_CELL_SIZE = 0.008;

/** Projections and weights are exact at the vertices, and interpolated between them. */
export interface Mesh {
  cellSizePx: number;
  cellCount: number;
  pixelSizeM: number;
  /** (x, y) in the local frame, row by row. */
  vertices: Float64Array;
}

export function createBlockMesh({ scene, zoom, x, y, sizeTiles }: Block): Mesh {
  const [left, top] = convertWorldToLocal(scene.frame, [x / 2 ** zoom, y / 2 ** zoom]);
  const [pixelWidthM, pixelHeightM] = scene.frame.metresPerWorldUnit.map((scale) => scale / 2 ** zoom / TILE_SIZE_PX);
  const offsetsM = Array.from({ length: 17 }, (_, index) => (index / 16) * sizeTiles * TILE_SIZE_PX * pixelWidthM);
  const isDense = offsetsM.some((offsetX) =>
    offsetsM.some((offsetY) => hasDenseSurface(scene, left + offsetX, top + offsetY)),
  );
  const cellSizeM = isDense ? scene.surface.spacing : SMOOTH_CELL_SIZE * scene.flightHeightM;
  const cellSizePx = 2 ** clampValue(Math.round(Math.log2(cellSizeM / pixelWidthM)), 2, 4);
  const cellCount = (sizeTiles * TILE_SIZE_PX) / cellSizePx;
  const vertices = new Float64Array(2 * (cellCount + 1) ** 2);
  for (let row = 0, offset = 0; row <= cellCount; row++) {
    for (let column = 0; column <= cellCount; column++, offset += 2) {
      vertices[offset] = left + column * cellSizePx * pixelWidthM;
      vertices[offset + 1] = top + row * cellSizePx * pixelHeightM;
    }
  }
  return { cellSizePx, cellCount, pixelSizeM: pixelWidthM, vertices };
}
