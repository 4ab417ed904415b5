import type { Grid } from '../math/grid.ts';
import type { Vector3 } from '../math/vector3.ts';

/** A ray is followed until it is this far above its point. */
const MAX_OBSTACLE_HEIGHT_M = 35;
/** Matching rounds a crown's steep rim, so a ray passes through this many node spacings of the surface. */
export const RIM_DEPTH_NODES = 2;

/** The node of `surface` that a camera at `cameraCenter` sees instead of (x, y, z); −1 when it sees that point. */
export function findOccludingNode(
  { minX, minY, spacing, columnCount, rowCount, values }: Grid,
  x: number,
  y: number,
  z: number,
  cameraCenter: Vector3,
): number {
  const distanceM = Math.sqrt((cameraCenter[0] - x) ** 2 + (cameraCenter[1] - y) ** 2);
  const stepX = (cameraCenter[0] - x) / distanceM;
  const stepY = (cameraCenter[1] - y) / distanceM;
  const riseM = (spacing * (z - cameraCenter[2])) / distanceM;
  const startColumn = (x - minX) / spacing + 0.5;
  const startRow = (y - minY) / spacing + 0.5;
  const startZ = z - RIM_DEPTH_NODES * spacing;
  for (let step = Math.min(distanceM / spacing, MAX_OBSTACLE_HEIGHT_M / riseM) | 0; step > 0; step--) {
    const column = startColumn + step * stepX;
    const row = startRow + step * stepY;
    if (column < 0 || row < 0 || column >= columnCount || row >= rowCount) continue;
    const node = (row | 0) * columnCount + (column | 0);
    if (values[node] < startZ - step * riseM) return node;
  }
  return -1;
}
