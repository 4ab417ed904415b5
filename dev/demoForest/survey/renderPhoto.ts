import { sampleGrid } from '../scene/grid.ts';
import { shadeGround } from '../scene/groundCover.ts';
import { hasFoliage, type SceneWindow, shadeCrown } from '../scene/shading.ts';
import type { Tree } from '../scene/trees.ts';
import { calculateRaySlopes, type Camera, projectPoint } from './cameraModel.ts';

interface DepthBuffer {
  slopes: Float32Array;
  /** Vertical distance from the camera to the first crown on each ray; Infinity where the ray reaches the ground. */
  crownDescentsM: Float32Array;
  treeIndices: Int32Array;
}

/** Brightness lost at one focal length from the image centre. */
const VIGNETTING = 0.16;

function rasterizeCrown(camera: Camera, tree: Tree, treeIndex: number, buffer: DepthBuffer): void {
  const { slopes, crownDescentsM, treeIndices } = buffer;
  const { x, y, crownDepthM } = tree;
  const apexDescentM = camera.elevationM - tree.apexElevationM;
  const apex = projectPoint(camera, x, y, tree.apexElevationM);
  const base = projectPoint(camera, x, y, tree.apexElevationM - crownDepthM);
  const radiusPx = (1.04 * tree.radiusM * camera.focalLengthPx) / apexDescentM;
  // The paraboloid lies inside the frustum whose radius is halved at the apex.
  const firstColumn = Math.max(0, Math.floor(Math.min(apex.x - radiusPx / 2, base.x - radiusPx)));
  const endColumn = Math.min(camera.widthPx, Math.ceil(Math.max(apex.x + radiusPx / 2, base.x + radiusPx)));
  const firstRow = Math.max(0, Math.floor(Math.min(apex.y - radiusPx / 2, base.y - radiusPx)));
  const endRow = Math.min(camera.heightPx, Math.ceil(Math.max(apex.y + radiusPx / 2, base.y + radiusPx)));
  const curvature = crownDepthM / tree.radiusM ** 2;
  const cameraOffsetX = camera.x - x;
  const cameraOffsetY = camera.y - y;

  for (let row = firstRow; row < endRow; row++) {
    const endIndex = (row * camera.widthPx + endColumn) | 0;
    for (let index = (row * camera.widthPx + firstColumn) | 0; index < endIndex; index++) {
      if (crownDescentsM[index] < apexDescentM) continue;
      const slopeX = slopes[2 * index];
      const slopeY = slopes[2 * index + 1];
      const offsetX = cameraOffsetX + slopeX * apexDescentM;
      const offsetY = cameraOffsetY + slopeY * apexDescentM;
      // depthM is the smaller root of depth = curvature × |offset + slope × depth|².
      const constantTerm = curvature * (offsetX * offsetX + offsetY * offsetY);
      const linearTerm = 1 - 2 * curvature * (offsetX * slopeX + offsetY * slopeY);
      const discriminant = linearTerm * linearTerm - 4 * curvature * (slopeX * slopeX + slopeY * slopeY) * constantTerm;
      if (discriminant < 0) continue;
      const depthM = (2 * constantTerm) / (linearTerm + Math.sqrt(discriminant));
      if (depthM > crownDepthM || apexDescentM + depthM >= crownDescentsM[index]) continue;
      if (!hasFoliage(depthM / crownDepthM, x + offsetX + slopeX * depthM, y + offsetY + slopeY * depthM)) continue;
      crownDescentsM[index] = apexDescentM + depthM;
      treeIndices[index] = treeIndex;
    }
  }
}

function shadePixels(
  sceneWindow: SceneWindow,
  camera: Camera,
  exposure: number,
  buffer: DepthBuffer,
): Uint8ClampedArray {
  const { slopes, crownDescentsM, treeIndices } = buffer;
  const { x, y, elevationM, widthPx, heightPx } = camera;
  const groundElevations = sceneWindow.terrain.elevationM;
  const vignettingPerPx2 = VIGNETTING / camera.focalLengthPx ** 2;
  const pixels = new Uint8ClampedArray(widthPx * heightPx * 3);
  let groundDescentM = 0;
  for (let row = 0, index = 0; row < heightPx; row++) {
    const downPx = row - heightPx / 2;
    for (let column = 0; column < widthPx; column++, index++) {
      const rightPx = column - widthPx / 2;
      const gain = exposure * (1 - vignettingPerPx2 * (rightPx * rightPx + downPx * downPx));
      const slopeX = slopes[2 * index];
      const slopeY = slopes[2 * index + 1];
      const descentM = crownDescentsM[index];
      if (descentM < Infinity) {
        shadeCrown(
          sceneWindow.trees[treeIndices[index]],
          x + slopeX * descentM,
          y + slopeY * descentM,
          gain,
          pixels,
          index * 3,
        );
        continue;
      }
      // The iteration contracts because both the terrain's gradient and the ray's slope are below 1.
      // Up to 3 pixels reuse their neighbour's result, which is within centimetres.
      const isReused = column % 4 > 0 && crownDescentsM[index - 1] === Infinity;
      for (let correctionM = isReused ? 0 : Infinity; Math.abs(correctionM) > 0.05; groundDescentM += correctionM) {
        const groundElevationM = sampleGrid(groundElevations, x + slopeX * groundDescentM, y + slopeY * groundDescentM);
        correctionM = elevationM - groundElevationM - groundDescentM;
      }
      shadeGround(
        sceneWindow.groundCover,
        x + slopeX * groundDescentM,
        y + slopeY * groundDescentM,
        gain,
        pixels,
        index * 3,
      );
    }
  }
  return pixels;
}

/** A perspective view with occlusion, as RGB rows. */
export function renderPhoto(
  sceneWindow: SceneWindow,
  camera: Camera,
  exposure: number,
): { pixels: Uint8ClampedArray; crownDescentsM: Float32Array } {
  const pixelCount = camera.widthPx * camera.heightPx;
  const buffer = {
    slopes: calculateRaySlopes(camera),
    crownDescentsM: new Float32Array(pixelCount).fill(Infinity),
    treeIndices: new Int32Array(pixelCount),
  };
  sceneWindow.trees.forEach((tree, treeIndex) => {
    const viewRadiusM = camera.elevationM - tree.apexElevationM + tree.heightM + 10;
    const isInRange = (tree.x - camera.x) ** 2 + (tree.y - camera.y) ** 2 < viewRadiusM ** 2;
    if (isInRange) rasterizeCrown(camera, tree, treeIndex, buffer);
  });
  return { pixels: shadePixels(sceneWindow, camera, exposure, buffer), crownDescentsM: buffer.crownDescentsM };
}
