import { calculateEdgeDistance, projectPoint } from '../cameras/camera.ts';
import { calculateBoundaryDistance } from '../math/convexPolygon.ts';
import { type Grid, sampleGrid, sampleNearestNode } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import { findOccludingNode } from './occlusion.ts';
import { hasDenseSurface, type Scene, type View } from './scene.ts';

/** Width of a seam as a share of the flight height. A wider blend shows crowns twice. */
const FEATHER_WIDTH = 0.015;
/** A photo is avoided within this share of its width from its edges. */
const EDGE_MARGIN = 0.06;
/** A photo in which a point is hidden gives way to one taken up to this share of the flight height further away. */
const OCCLUSION_COST = 0.5;
/** Each contribution is rounded to 8 bits, so many small ones would lose the colour. */
const MAX_BLENDED_VIEW_COUNT = 4;

interface ViewWeights {
  view: View;
  /** The z on which the view is drawn. */
  surface: Grid;
  vertexIndices: number[];
  /** The weights of all views at a vertex sum to 1. */
  weights: number[];
}

interface BlendWeights {
  /** Each of the scene's views on its surface and then, with a dense surface, each on the ground between crowns. */
  viewWeights: ViewWeights[];
  /** Distance from each vertex to the edge of the mosaic; negative outside it. */
  edgeDistancesM: Float32Array;
}

/** The views' costs at one point. */
interface ViewRanking {
  costsM: Float64Array;
  bestIndex: number;
  /** From the point to the edge of the best view's photo. */
  edgeDistanceM: number;
}

const imagePoint: Point = [NaN, NaN];

/** Overwrites `ranking`, whose best view is tried first, because its cost rules out most others. */
function rankViews(scene: Scene, x: number, y: number, ranking: ViewRanking): void {
  const { views, surface, flightHeightM } = scene;
  const { costsM, bestIndex: firstIndex } = ranking;
  const z = sampleGrid(surface, x, y);
  const canBeHidden = hasDenseSurface(scene, x, y);
  let minCostM = Infinity;
  for (let step = 0; step < views.length; step++) {
    const index = (firstIndex + step) % views.length;
    const { camera } = views[index];
    costsM[index] = Math.sqrt((x - camera.center[0]) ** 2 + (y - camera.center[1]) ** 2);
    if (costsM[index] >= minCostM + FEATHER_WIDTH * flightHeightM) continue;
    projectPoint(camera, x, y, z, imagePoint);
    const edgeDistancePx = calculateEdgeDistance(camera, imagePoint);
    costsM[index] += flightHeightM * Math.max(0, 1 - edgeDistancePx / (EDGE_MARGIN * camera.widthPx)) ** 2;
    if (canBeHidden && findOccludingNode(surface, x, y, z, camera.center) >= 0)
      costsM[index] += flightHeightM * OCCLUSION_COST;
    if (costsM[index] >= minCostM) continue;
    minCostM = costsM[index];
    ranking.bestIndex = index;
    ranking.edgeDistanceM = (edgeDistancePx * flightHeightM) / camera.focalPx;
  }
}

/** Divides `vertex` between the views whose cost is within `featherM` of the best. */
function addBlendedVertex(
  viewWeights: ViewWeights[],
  { costsM, bestIndex }: ViewRanking,
  featherM: number,
  vertex: number,
): void {
  const maxCostM = costsM[bestIndex] + featherM;
  let weightSum = 0;
  let endIndex = 0;
  for (let count = 0; endIndex < costsM.length && count < MAX_BLENDED_VIEW_COUNT; endIndex++) {
    if (costsM[endIndex] >= maxCostM) continue;
    weightSum += maxCostM - costsM[endIndex];
    count++;
  }
  for (let index = 0; index < endIndex; index++) {
    if (costsM[index] >= maxCostM) continue;
    viewWeights[index].vertexIndices.push(vertex);
    viewWeights[index].weights.push((maxCostM - costsM[index]) / weightSum);
  }
}

/**
 * Assigns each (x, y) of `vertices` to the photos that see it most nearly from above, or to the one that shows the
 * ground in its gap. Vertices more than `marginM` outside the mosaic get no photo.
 */
export function calculateBlendWeights(scene: Scene, vertices: Float64Array, marginM: number): BlendWeights {
  const { views, detail, boundary, flightHeightM } = scene;
  const createWeights = (surface: Grid): ViewWeights[] =>
    views.map((view) => ({ view, surface, vertexIndices: [], weights: [] }));
  const surfaceWeights = createWeights(scene.surface);
  const groundWeights = new Map(detail && createWeights(detail.ground).map((entry) => [entry.view.photoIndex, entry]));
  const edgeDistancesM = new Float32Array(vertices.length / 2);
  const ranking = { costsM: new Float64Array(views.length), bestIndex: 0, edgeDistanceM: NaN };

  for (let vertex = 0; vertex < edgeDistancesM.length; vertex++) {
    const x = vertices[2 * vertex];
    const y = vertices[2 * vertex + 1];
    edgeDistancesM[vertex] = calculateBoundaryDistance(boundary, x, y);
    if (edgeDistancesM[vertex] < -marginM) continue;

    const gapPhotoIndex = detail ? sampleNearestNode(detail.gapPhotoIndices, x, y) : NaN;
    const gapWeights = gapPhotoIndex >= 0 && groundWeights.get(gapPhotoIndex);
    if (gapWeights) {
      gapWeights.vertexIndices.push(vertex);
      gapWeights.weights.push(1);
      continue;
    }
    rankViews(scene, x, y, ranking);
    edgeDistancesM[vertex] = Math.min(edgeDistancesM[vertex], ranking.edgeDistanceM);
    if (edgeDistancesM[vertex] >= -marginM)
      addBlendedVertex(surfaceWeights, ranking, FEATHER_WIDTH * flightHeightM, vertex);
  }
  return { viewWeights: [...surfaceWeights, ...groundWeights.values()], edgeDistancesM };
}
