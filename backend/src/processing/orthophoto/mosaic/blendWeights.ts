import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { calculateBoundaryDistance } from '../math/convexPolygon.ts';
import type { Point } from '../math/pointIndex.ts';
import { calculateEdgeDistance, projectPoint } from '../cameras/camera.ts';
import { measureOcclusionM } from './occlusion.ts';
import { hasDenseSurface, type Scene } from './scene.ts';

/** Width of a seam as a share of the flight height. A wider blend shows crowns twice. */
const FEATHER_WIDTH = 0.015;
/** A photo is avoided within this share of its width from its edges. */
const EDGE_MARGIN = 0.06;
/** A photo in which a point is hidden gives way to one taken up to this share of the flight height further away. */
const MAX_OCCLUSION_COST = 0.5;
/** A lower obstacle is within the surface's noise. */
const OCCLUSION_TOLERANCE_M = 0.75;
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
export function calculateBlendWeights(scene: Scene, vertices: Float64Array, marginM: number): BlendWeights {
  const { views, surface, boundary, flightHeightM } = scene;
  const featherM = FEATHER_WIDTH * flightHeightM;
  const viewWeights = views.map((): ViewWeights => ({ vertexIndices: [], weights: [] }));
  const edgeDistancesM = new Float32Array(vertices.length / 3);
  const costsM = new Float64Array(views.length);
  const blendedIndices = new Int32Array(MAX_BLENDED_VIEW_COUNT);
  let bestIndex = 0;
  const imagePoint: Point = [NaN, NaN];

  for (let vertex = 0; vertex < edgeDistancesM.length; vertex++) {
    const x = vertices[3 * vertex];
    const y = vertices[3 * vertex + 1];
    const boundaryDistanceM = calculateBoundaryDistance(boundary, x, y);
    if (boundaryDistanceM < -marginM) continue;

    const canBeHidden = hasDenseSurface(scene, x, y);
    let minCostM = Infinity;
    // The previous vertex's view is tried first, because its cost rules out most others.
    for (let step = 0, firstIndex = bestIndex; step < views.length; step++) {
      const index = (firstIndex + step) % views.length;
      const { camera } = views[index];
      costsM[index] = Math.sqrt((x - camera.center[0]) ** 2 + (y - camera.center[1]) ** 2);
      if (costsM[index] >= minCostM + featherM) continue;
      projectPoint(camera, x, y, vertices[3 * vertex + 2], imagePoint);
      const edgeDistancePx = calculateEdgeDistance(camera, imagePoint);
      costsM[index] += flightHeightM * Math.max(0, 1 - edgeDistancePx / (EDGE_MARGIN * camera.widthPx)) ** 2;
      const occlusionM = canBeHidden ? measureOcclusionM(surface, x, y, vertices[3 * vertex + 2], camera.center) : 0;
      costsM[index] += flightHeightM * MAX_OCCLUSION_COST * clampValue(occlusionM / OCCLUSION_TOLERANCE_M - 1, 0, 1);
      if (costsM[index] >= minCostM) continue;
      bestIndex = index;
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
