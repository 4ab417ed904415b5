import type { Similarity } from '../matching/similarity.ts';
import { calculateMedian } from '../math/statistics.ts';
import { type Camera, createNadirRotation } from '../cameras/camera.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';

interface PairMotion {
  firstIndex: number;
  secondIndex: number;
  similarity: Similarity;
}

/** GPS altitude steps that differ from the change of image scale by more than this share of the height are ignored. */
const MAX_ALTITUDE_DISAGREEMENT = 0.35;

/** Height of the second camera above the matched points, from the GPS baseline and its length in the image. */
export function estimateFlightHeight(
  { firstIndex, secondIndex, similarity }: PairMotion,
  priors: CameraPrior[],
): number {
  const [first, second] = [priors[firstIndex], priors[secondIndex]];
  const baselineM = Math.hypot(first.x - second.x, first.y - second.y);
  return (second.focalPx * baselineM) / Math.hypot(similarity.offsetX, similarity.offsetY);
}

/** z of the second camera minus z of the first. */
function estimateDescent(pair: PairMotion, priors: CameraPrior[], flightHeightM: number): number {
  const [first, second] = [priors[pair.firstIndex], priors[pair.secondIndex]];
  const scale = (Math.hypot(pair.similarity.a, pair.similarity.b) * first.focalPx) / second.focalPx;
  const imageDescentM = flightHeightM * Math.log(scale);
  const gpsDescentM = first.z === null || second.z === null ? 0 : second.z - first.z;
  return Math.abs(gpsDescentM - imageDescentM) < MAX_ALTITUDE_DISAGREEMENT * flightHeightM
    ? gpsDescentM
    : imageDescentM;
}

/** Rotation of `headings` that best turns the image motion of `pairs` into their GPS motion. */
function estimateHeadingOffset(pairs: PairMotion[], priors: CameraPrior[], headings: number[]): number {
  let [sumX, sumY] = [0, 0];
  for (const { firstIndex, secondIndex, similarity } of pairs) {
    const [first, second] = [priors[firstIndex], priors[secondIndex]];
    const imageDirection = headings[secondIndex] + Math.atan2(similarity.offsetY, similarity.offsetX);
    const offset = Math.atan2(first.y - second.y, first.x - second.x) - imageDirection;
    sumX += Math.cos(offset);
    sumY += Math.sin(offset);
  }
  return Math.atan2(sumY, sumX);
}

/**
 * Places all cameras at their GPS positions, looking straight down. Headings and altitudes are chained along the
 * maximum spanning forest of `pairs`, which are sorted strongest first, and then each tree is fitted to GPS.
 * A tree without altitudes is placed at `defaultZ`.
 */
export function initializeCameras(
  priors: CameraPrior[],
  pairs: PairMotion[],
  flightHeightM: number,
  defaultZ = 0,
): Camera[] {
  const headings = priors.map((prior) => prior.headingRad);
  const depths = priors.map(() => 0);
  const components = priors.map((_, index) => [index]);
  const shiftComponent = (component: number[], headingOffset: number, depthOffset: number): void => {
    for (const index of component) {
      headings[index] += headingOffset;
      depths[index] += depthOffset;
    }
  };

  for (const pair of pairs) {
    const { firstIndex, secondIndex, similarity } = pair;
    const [component, otherComponent] = [components[firstIndex], components[secondIndex]];
    if (component === otherComponent) continue;
    shiftComponent(
      otherComponent,
      headings[firstIndex] - Math.atan2(similarity.b, similarity.a) - headings[secondIndex],
      depths[firstIndex] + estimateDescent(pair, priors, flightHeightM) - depths[secondIndex],
    );
    component.push(...otherComponent);
    for (const index of otherComponent) components[index] = component;
  }

  for (const component of new Set(components)) {
    const componentPairs = pairs.filter((pair) => components[pair.firstIndex] === component);
    const depthErrors = component.flatMap((index) => (priors[index].z === null ? [] : priors[index].z - depths[index]));
    shiftComponent(
      component,
      estimateHeadingOffset(componentPairs, priors, headings),
      calculateMedian(depthErrors.length > 0 ? depthErrors : component.map((index) => defaultZ - depths[index])),
    );
  }

  return priors.map(({ widthPx, heightPx, x, y, focalPx }, index) => ({
    widthPx,
    heightPx,
    center: [x, y, depths[index]],
    rotation: createNadirRotation(headings[index]),
    focalPx,
    k1: 0,
    k2: 0,
  }));
}
