import type { Grid } from '../math/grid.ts';
import type { Vector3 } from '../math/vector3.ts';

/** A ray is followed until it is this far above its point. */
const MAX_OBSTACLE_HEIGHT_M = 35;

/** How far `surface` rises above the line from (x, y, z) to `cameraCenter`; 0 when the camera sees the point. */
export function measureOcclusionM(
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
  const stepCount = Math.min(distanceM / spacing, MAX_OBSTACLE_HEIGHT_M / riseM);
  let occlusionM = 0;
  for (let step = 1; step < stepCount; step++) {
    const column = Math.round((x - minX) / spacing + step * stepX);
    const row = Math.round((y - minY) / spacing + step * stepY);
    if (column < 0 || row < 0 || column >= columnCount || row >= rowCount) break;
    occlusionM = Math.max(occlusionM, z - step * riseM - values[row * columnCount + column]);
  }
  return occlusionM;
}
