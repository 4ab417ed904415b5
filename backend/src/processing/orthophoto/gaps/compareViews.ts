import { calculateEdgeDistance, projectPoint } from '../cameras/camera.ts';
import { allocateArray, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { type Grid, sampleGrid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import type { View } from '../mosaic/scene.ts';
import type { StereoImage } from '../stereo/stereoImage.ts';
import { estimateGains, removeGain, sampleView } from './viewSamples.ts';

/** Fewer photos agree on the ground by chance as often as on a real crown. */
const MIN_VIEW_COUNT = 5;
const MAX_VIEW_COUNT = 12;
/** As a share of the camera's height. Photos with a shorter baseline agree on every surface. */
const MIN_BASELINE = 0.04;
// Photos that differ by this much show different objects, however much more they differ. A cost of 10 is 1% of brightness.
const MAX_BRIGHTNESS_COST = 100;
const MAX_GREENNESS_COST = 150;
/** JPEG stores colour coarsely, so only clearly different colours count. */
const GREENNESS_TOLERANCE = 36;
export const MAX_COST = MAX_BRIGHTNESS_COST + MAX_GREENNESS_COST;
/** Each view has its own value for missing samples, so that no two agree on them. */
const MISSING_VALUE_STEP = -2500;

export type ImageReader = (view: View) => StereoImage;

interface NearView {
  view: View;
  /** Of the angle between the vertical and the camera. */
  tangent: number;
}

/** For each node, the least difference between the view and any other. */
export interface ViewCosts extends NearView {
  topCosts: Int16Array;
  groundCosts: Int16Array;
}

function selectNearViews(views: View[], x: number, y: number, z: number): NearView[] {
  const point: Point = [NaN, NaN];
  const candidates = views
    .flatMap((view) => {
      const { center } = view.camera;
      projectPoint(view.camera, x, y, z, point);
      if (!(calculateEdgeDistance(view.camera, point) > 0)) return [];
      return { view, tangent: Math.hypot(x - center[0], y - center[1]) / (z - center[2]) };
    })
    .sort((first, second) => first.tangent - second.tangent);
  const nearViews: NearView[] = [];
  for (const candidate of candidates) {
    const [cameraX, cameraY, cameraZ] = candidate.view.camera.center;
    const hasBaseline = ({ view: { camera } }: NearView): boolean =>
      Math.hypot(camera.center[0] - cameraX, camera.center[1] - cameraY) >= MIN_BASELINE * (z - cameraZ);
    if (nearViews.length < MAX_VIEW_COUNT && nearViews.every(hasBaseline)) nearViews.push(candidate);
  }
  return nearViews;
}

function calculateCosts(viewSamples: Int16Array[], { columnCount, values: { length } }: Grid): Int16Array[] {
  const viewCosts = viewSamples.map(() => allocateArray(Int16Array, length).fill(MAX_COST));
  const workspace = allocateArray(Int16Array, 2 * length);
  for (let first = 0; first < viewSamples.length; first++) {
    for (let second = 0; second < first; second++) {
      getKernels().lowerViewCosts(
        viewSamples[first].byteOffset,
        viewSamples[second].byteOffset,
        viewCosts[first].byteOffset,
        viewCosts[second].byteOffset,
        2 * columnCount,
        2 * length,
        MAX_BRIGHTNESS_COST,
        GREENNESS_TOLERANCE,
        MAX_GREENNESS_COST,
        workspace.byteOffset,
      );
    }
  }
  return viewCosts.map((costs) => costs.slice());
}

/**
 * Compares the photos that show a small square most nearly from above, on two surfaces with the same nodes. The most
 * vertical comes first; too few give no result. Costs are undefined on the square's border.
 */
export function compareViews(views: View[], readImage: ImageReader, top: Grid, ground: Grid): ViewCosts[] {
  const [x, y] = [top.minX, top.minY].map((start) => start + (top.spacing * top.columnCount) / 2);
  const nearViews = selectNearViews(views, x, y, sampleGrid(top, x, y));
  if (nearViews.length < MIN_VIEW_COUNT) return [];
  return runWithKernelMemory(() => {
    const surfaceSamples = [top, ground].map((surface) =>
      nearViews.map(({ view }, index) =>
        sampleView(view.camera, readImage(view), surface, (index + 1) * MISSING_VALUE_STEP),
      ),
    );
    const gains = estimateGains(surfaceSamples[0]);
    const [topCosts, groundCosts] = surfaceSamples.map((viewSamples) => {
      viewSamples.forEach((samples, index) => removeGain(samples, gains[index]));
      return calculateCosts(viewSamples, top);
    });
    return nearViews.map((nearView, index) => ({
      ...nearView,
      topCosts: topCosts[index],
      groundCosts: groundCosts[index],
    }));
  });
}
