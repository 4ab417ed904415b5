import type { Features } from '../features/extractFeatures.ts';
import { wrapAngle } from '../math/wrapAngle.ts';

/** Indices of corresponding features in two photos. */
export interface Match {
  firstIndex: number;
  secondIndex: number;
  /** Descriptor distance divided by that of the second-nearest candidate. */
  distanceRatio: number;
}

/** Maps (x, y) to (a·x − b·y + offsetX, b·x + a·y + offsetY). */
export interface Similarity {
  a: number;
  b: number;
  offsetX: number;
  offsetY: number;
}

/** Largest difference between a correct match's change of orientation and the rotation of the pair. */
export const ANGLE_TOLERANCE_RAD = 0.45;
/** Parallax between ground and treetops, as a share of the longer image side. */
const POSITION_TOLERANCE = 0.06;
const MAX_SCALE_CHANGE = 2;
const MAX_SAMPLED_MATCH_COUNT = 300;
const MIN_INLIER_COUNT = 5;
const SUFFICIENT_INLIER_COUNT = 40;

/** Least-squares similarity from the first photo's points to the second's. */
export function fitSimilarity(matches: Match[], firstPoints: Float32Array, secondPoints: Float32Array): Similarity {
  let [meanX, meanY, meanU, meanV, dot, cross, square] = [0, 0, 0, 0, 0, 0, 0];
  const weight = 1 / matches.length;
  for (const { firstIndex, secondIndex } of matches) {
    const x = firstPoints[2 * firstIndex];
    const y = firstPoints[2 * firstIndex + 1];
    const u = secondPoints[2 * secondIndex];
    const v = secondPoints[2 * secondIndex + 1];
    meanX += weight * x;
    meanY += weight * y;
    meanU += weight * u;
    meanV += weight * v;
    dot += weight * (x * u + y * v);
    cross += weight * (x * v - y * u);
    square += weight * (x * x + y * y);
  }
  const variance = square - meanX * meanX - meanY * meanY;
  const a = (dot - meanX * meanU - meanY * meanV) / variance;
  const b = (cross - meanX * meanV + meanY * meanU) / variance;
  return { a, b, offsetX: meanU - a * meanX + b * meanY, offsetY: meanV - b * meanX - a * meanY };
}

/**
 * Finds the approximate motion between two photos by RANSAC over pairs of `matches`, which are sorted best first.
 * Feature orientations reject most pairs before they are scored, so a few percent of inliers suffice.
 */
export function estimateSimilarity(matches: Match[], first: Features, second: Features): Similarity | null {
  const samples = matches.slice(0, MAX_SAMPLED_MATCH_COUNT);
  const rotations = samples.map(({ firstIndex, secondIndex }) => second.angles[secondIndex] - first.angles[firstIndex]);
  const secondSidePx = Math.max(second.widthPx, second.heightPx);
  const expectedScale = secondSidePx / Math.max(first.widthPx, first.heightPx);
  const hasRotation = (index: number, rotation: number): boolean =>
    Math.abs(wrapAngle(rotations[index] - rotation)) < ANGLE_TOLERANCE_RAD;

  const findInliers = ({ a, b, offsetX, offsetY }: Similarity, sampleIndex: number): Match[] => {
    const rotation = Math.atan2(b, a);
    const scale = Math.sqrt(a * a + b * b) / expectedScale;
    if (!(Math.max(scale, 1 / scale) < MAX_SCALE_CHANGE && hasRotation(sampleIndex, rotation))) return [];
    return samples.filter(({ firstIndex, secondIndex }, index) => {
      const x = first.points[2 * firstIndex];
      const y = first.points[2 * firstIndex + 1];
      const errorX = a * x - b * y + offsetX - second.points[2 * secondIndex];
      const errorY = b * x + a * y + offsetY - second.points[2 * secondIndex + 1];
      return errorX ** 2 + errorY ** 2 < (POSITION_TOLERANCE * secondSidePx) ** 2 && hasRotation(index, rotation);
    });
  };

  let bestInliers: Match[] = [];
  for (let index = 1; index < samples.length && bestInliers.length < SUFFICIENT_INLIER_COUNT; index++) {
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      if (!hasRotation(otherIndex, rotations[index])) continue;
      let inliers = findInliers(
        fitSimilarity([samples[index], samples[otherIndex]], first.points, second.points),
        index,
      );
      while (inliers.length > bestInliers.length) {
        bestInliers = inliers;
        inliers = findInliers(fitSimilarity(inliers, first.points, second.points), index);
      }
    }
  }
  return bestInliers.length < MIN_INLIER_COUNT ? null : fitSimilarity(bestInliers, first.points, second.points);
}
