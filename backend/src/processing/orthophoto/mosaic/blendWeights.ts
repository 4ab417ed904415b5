import { calculateBoundaryDistance } from '../math/convexPolygon.ts';
import type { Point } from '../math/pointIndex.ts';
import { calculateEdgeDistance, projectPoint } from '../cameras/camera.ts';
import type { Scene } from './scene.ts';

/** Width of a seam as a share of the flight height. A wider blend shows crowns twice. */
const FEATHER_WIDTH = 0.015;
/** A photo is avoided within this share of its width from its edges. */
const EDGE_MARGIN = 0.06;
/** Each contribution is rounded to 8 bits, so many small ones would lose the colour. */
const MAX_BLENDED_VIEW_COUNT = 4;

export interface ViewWeights {
  vertexIndices: number[];
  /** The weights of all views at a vertex sum to 1. */
  weights: number[];
}

interface BlendWeights {
  /** In the order of the scene's views. */
  viewWeights: ViewWeights[];
  /** Distance from each vertex to the edge of the mosaic; negative outside it. */
  edgeDistancesM: Float32Array;
}

/**
 * Assigns each (x, y, z) of `vertices` to the photos that see it most nearly from above. Vertices more than
 * `marginM` outside the mosaic get no photo.
 */
export function calculateBlendWeights(
  { views, boundary, flightHeightM }: Scene,
  vertices: Float64Array,
  marginM: number,
): BlendWeights {
  const featherM = FEATHER_WIDTH * flightHeightM;
  const viewWeights = views.map((): ViewWeights => ({ vertexIndices: [], weights: [] }));
  const edgeDistancesM = new Float32Array(vertices.length / 3);
  const costsM = new Float64Array(views.length);
  const blendedIndices = new Int32Array(MAX_BLENDED_VIEW_COUNT);
  const imagePoint: Point = [NaN, NaN];

  for (let vertex = 0; vertex < edgeDistancesM.length; vertex++) {
    const x = vertices[3 * vertex];
    const y = vertices[3 * vertex + 1];
    const boundaryDistanceM = calculateBoundaryDistance(boundary, x, y);
    if (boundaryDistanceM < -marginM) continue;

    let minCostM = Infinity;
    for (let index = 0; index < views.length; index++) {
      const { camera } = views[index];
      costsM[index] = Math.sqrt((x - camera.center[0]) ** 2 + (y - camera.center[1]) ** 2);
      if (costsM[index] >= minCostM + featherM) continue;
      projectPoint(camera, x, y, vertices[3 * vertex + 2], imagePoint);
      const edgeDistancePx = calculateEdgeDistance(camera, imagePoint);
      costsM[index] += flightHeightM * Math.max(0, 1 - edgeDistancePx / (EDGE_MARGIN * camera.widthPx)) ** 2;
      if (costsM[index] >= minCostM) continue;
      minCostM = costsM[index];
      edgeDistancesM[vertex] = Math.min(boundaryDistanceM, (edgeDistancePx * flightHeightM) / camera.focalPx);
    }
    if (edgeDistancesM[vertex] < -marginM) continue;

    let blendedCount = 0;
    let weightSum = 0;
    for (let index = 0; index < views.length && blendedCount < MAX_BLENDED_VIEW_COUNT; index++) {
      if (costsM[index] >= minCostM + featherM) continue;
      blendedIndices[blendedCount++] = index;
      weightSum += minCostM + featherM - costsM[index];
    }
    while (blendedCount > 0) {
      const index = blendedIndices[--blendedCount];
      viewWeights[index].vertexIndices.push(vertex);
      viewWeights[index].weights.push((minCostM + featherM - costsM[index]) / weightSum);
    }
  }
  return { viewWeights, edgeDistancesM };
}
