import { dilateGrid, findNearestNode, type Grid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';

/** A slope s seen at θ from the vertical stretches the photo by 1 / (1 − s·tan θ). This bounds s·tan θ. */
const MAX_SLOPE_PARALLAX = 0.5;

/**
 * Lowers the upper side of each slope that is too steep for the nearest camera to see without smearing. Below the
 * `nadirs` nothing changes. At the edge of the survey, crowns beside an opening lean, and the ground stays in position.
 */
export function limitSlopes(surface: Grid, nadirs: Point[], flightHeightM: number): void {
  const negatedDistancesM = new Float32Array(surface.values.length).fill(-flightHeightM);
  for (const [x, y] of nadirs) negatedDistancesM[findNearestNode(surface, x, y)] = -surface.spacing;
  dilateGrid({ ...surface, values: negatedDistancesM }, () => surface.spacing);
  dilateGrid(surface, (node) => (MAX_SLOPE_PARALLAX * surface.spacing * flightHeightM) / -negatedDistancesM[node]);
}
