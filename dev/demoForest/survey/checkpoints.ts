import { convertToPosition, type Extent } from '../scene/coordinates.ts';
import { sampleGrid } from '../scene/grid.ts';
import { rasterizeCanopy } from '../scene/overheadView.ts';
import type { SceneWindow } from '../scene/shading.ts';
import { type Camera, projectPoint } from './cameraModel.ts';

export interface Checkpoint {
  /** Scene metres. */
  x: number;
  y: number;
  longitude: number;
  latitude: number;
  elevationM: number;
  /** False on a crown. */
  isOnGround: boolean;
  /** One entry for each photo that has an unoccluded view of the point. */
  projections: { image: string; x: number; y: number }[];
}

const OCCLUSION_TOLERANCE_M = 0.6;

/** A regular grid of points on the surface that is seen from straight above, with no projections yet. */
export function createCheckpoints({ terrain, trees }: SceneWindow, extent: Extent, spacingM = 18): Checkpoint[] {
  const { heightsM, treeIndices } = rasterizeCanopy(trees, extent, 1);
  const checkpoints: Checkpoint[] = [];
  for (let row = spacingM / 2; row < heightsM.height; row += spacingM) {
    for (let column = spacingM / 2; column < heightsM.width; column += spacingM) {
      const [x, y] = [extent.west + column + 0.5, extent.north - row - 0.5];
      const index = row * heightsM.width + column;
      const isOnGround = treeIndices[index] < 0;
      const tree = trees[treeIndices[index]];
      const elevationM = isOnGround
        ? sampleGrid(terrain.elevationM, x, y)
        : tree.apexElevationM - tree.heightM + heightsM.values[index];
      const [longitude, latitude] = convertToPosition([x, y]);
      checkpoints.push({ x, y, longitude, latitude, elevationM, isOnGround, projections: [] });
    }
  }
  return checkpoints;
}

/** Returns null when the checkpoint is outside the frame or behind a crown. */
export function observeCheckpoint(
  checkpoint: Checkpoint,
  camera: Camera,
  crownDescentsM: Float32Array,
): { x: number; y: number } | null {
  const { x, y } = projectPoint(camera, checkpoint.x, checkpoint.y, checkpoint.elevationM);
  if (x < 0 || y < 0 || x >= camera.widthPx || y >= camera.heightPx) return null;
  const crownElevationM = camera.elevationM - crownDescentsM[Math.floor(y) * camera.widthPx + Math.floor(x)];
  return crownElevationM > checkpoint.elevationM + OCCLUSION_TOLERANCE_M ? null : { x, y };
}
