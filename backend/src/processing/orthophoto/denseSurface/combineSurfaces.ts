import { createSharedGrid, type Grid, mapGrid, resampleGrid, shareGrid, smoothGrid } from '../math/grid.ts';
import { copySharedNodes, type GridWindow, readGridWindow } from '../math/gridWindow.ts';
import type { Scene } from '../mosaic/scene.ts';
import type { ImageReader } from '../gaps/compareViews.ts';
import { findGaps } from '../gaps/findGaps.ts';
import type { DenseSurface } from './denseSurface.ts';
import { calculateDenseWeights, createSmoothSurface } from './drawnSurface.ts';
import { estimateGround } from './groundSurface.ts';

/** Where less is measured, the holes are too wide to interpolate. */
const MIN_EXPORT_COVERAGE = 0.35;
/** Where less is measured, the photos disagree on the crowns too. */
const MIN_GAP_SEARCH_COVERAGE = 0.6;
/** With less of the dense surface in the drawn one, the crowns lean away from their gaps. */
const MIN_GAP_DRAWING_WEIGHT = 0.4;

/** The grids are in shared memory. */
export interface SurfaceCombination {
  dense: DenseSurface;
  smoothSurface: Grid;
  /** 1 where gaps between crowns can be found, and otherwise 0. */
  gapSearchMask: Grid;
  /** Output: the top surface, down to the ground in the gaps between crowns; NaN where too little was measured. */
  measuredSurface: Grid;
  /** Output: its surface is the one on which the photos are drawn. */
  scene: Required<Scene>;
}

/** Derives the coarse grids, and allocates the fine ones for `combineSurfaces` to fill. */
export function prepareSurfaceCombination({ scene, dense }: { scene: Scene; dense: DenseSurface }): SurfaceCombination {
  const coverage = shareGrid(dense.coverage);
  smoothGrid(coverage);
  const { ground, isGroundKnown } = estimateGround(dense.groundLevels);
  const gapSearchMask = mapGrid(coverage, (share, node) =>
    Number(share >= MIN_GAP_SEARCH_COVERAGE && isGroundKnown(node)),
  );
  const detail = {
    weights: shareGrid(calculateDenseWeights(scene, coverage)),
    ground: shareGrid(ground),
    gapPhotoIndices: createSharedGrid(dense.top),
  };
  return {
    dense: { ...dense, coverage },
    smoothSurface: shareGrid(createSmoothSurface(scene, dense.top, coverage)),
    gapSearchMask: shareGrid(gapSearchMask),
    measuredSurface: createSharedGrid(dense.top),
    scene: { ...scene, surface: createSharedGrid(dense.top), detail },
  };
}

export function combineSurfaces(
  { dense, smoothSurface, gapSearchMask, measuredSurface, scene }: SurfaceCombination,
  window: GridWindow,
  readImage: ImageReader,
): void {
  const { views, detail } = scene;
  const gaps = findGaps(
    { views, readImage, top: dense.top, ground: detail.ground, squares: [] },
    window,
    gapSearchMask,
  );
  const drawn = readGridWindow(dense.top, window);
  const [shares, weights, smoothZ] = [dense.coverage, detail.weights, smoothSurface].map(
    (grid) => resampleGrid(grid, drawn).values,
  );
  for (let node = 0; node < shares.length; node++) {
    if (shares[node] < MIN_EXPORT_COVERAGE) gaps.surface.values[node] = NaN;
    if (weights[node] < MIN_GAP_DRAWING_WEIGHT) gaps.photoIndices.values[node] = NaN;
    drawn.values[node] = weights[node] * drawn.values[node] + (1 - weights[node]) * smoothZ[node];
  }
  copySharedNodes(gaps.photoIndices, detail.gapPhotoIndices);
  copySharedNodes(gaps.surface, measuredSurface);
  copySharedNodes(drawn, scene.surface);
}
