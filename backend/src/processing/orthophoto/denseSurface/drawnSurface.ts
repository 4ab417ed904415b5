import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { type Grid, resampleGrid, smoothGrid } from '../math/grid.ts';
import { createPointIndex } from '../math/pointIndex.ts';
import { listNadirs, type Scene } from '../mosaic/scene.ts';
import { limitSlopes } from '../surface/limitSlopes.ts';

// A noisy surface makes a worse picture than a smooth one, so the photos are drawn on a blend of the dense surface and a smooth one.

/** Below the first coverage the smooth surface follows the tie points, and from the second the dense surface. */
const SMOOTH_COVERAGE_RANGE = [0.3, 0.6];
const SMOOTHING_PASS_COUNT = 4;
/** Below the first coverage the smooth surface is drawn, and from the second the dense one. */
const DENSE_COVERAGE_RANGE = [0.6, 0.85];
/** Seen more obliquely than this from the nearest camera, a small error at a crown's edge tears the crown. */
const VIEW_TANGENT_RANGE = [0.24, 0.32];
const TRANSITION_CELL_COUNT = 3;

function calculateRamp(value: number, range: number[]): number {
  return clampValue((value - range[0]) / (range[1] - range[0]), 0, 1);
}

/** Corrects the scene's tie-point surface with the dense surface `top`. */
export function createSmoothSurface(scene: Scene, top: Grid, coverage: Grid): Grid {
  const [surface, shares] = [top, coverage].map((grid) => resampleGrid(grid, scene.surface));
  for (let node = 0; node < shares.values.length; node++) {
    const weight = calculateRamp(shares.values[node], SMOOTH_COVERAGE_RANGE);
    surface.values[node] = weight * surface.values[node] + (1 - weight) * scene.surface.values[node];
  }
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) smoothGrid(surface);
  limitSlopes(surface, listNadirs(scene), scene.flightHeightM);
  smoothGrid(surface);
  return surface;
}

/** The dense surface's share in the drawn one. */
export function calculateDenseWeights(scene: Scene, coverage: Grid): Grid {
  const { minX, minY, spacing, columnCount } = coverage;
  const nadirs = listNadirs(scene);
  const pointIndex = createPointIndex(nadirs);
  const values = coverage.values.map((share, node) => {
    if (share <= DENSE_COVERAGE_RANGE[0]) return 0;
    const [x, y] = [minX + (node % columnCount) * spacing, minY + Math.floor(node / columnCount) * spacing];
    const [nadirX, nadirY] = nadirs[pointIndex.neighbors(x, y, 1)[0]];
    const viewTangent = Math.hypot(x - nadirX, y - nadirY) / scene.flightHeightM;
    return calculateRamp(share, DENSE_COVERAGE_RANGE) * (1 - calculateRamp(viewTangent, VIEW_TANGENT_RANGE));
  });
  // The two surfaces differ by metres at a crown's edge, so the change between them is gradual and lies on well-measured ground.
  const weights = { ...coverage, values };
  for (let pass = 0; pass < TRANSITION_CELL_COUNT; pass++) {
    weights.values = weights.values.map((value, node, all) =>
      Math.min(
        value,
        all[node - 1] ?? 0,
        all[node + 1] ?? 0,
        all[node - columnCount] ?? 0,
        all[node + columnCount] ?? 0,
      ),
    );
  }
  for (let pass = 0; pass < TRANSITION_CELL_COUNT; pass++) smoothGrid(weights);
  return weights;
}
