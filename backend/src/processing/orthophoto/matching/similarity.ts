import type { FeatureGeometry } from '../features/extractFeatures.ts';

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
const MIN_ROTATION_COSINE = Math.cos(ANGLE_TOLERANCE_RAD);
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

/** A match with its two positions and its change of orientation. */
interface Sample {
  match: Match;
  x: number;
  y: number;
  u: number;
  v: number;
  cosine: number;
  sine: number;
}

function createSample(match: Match, first: FeatureGeometry, second: FeatureGeometry): Sample {
  const { firstIndex, secondIndex } = match;
  const rotation = second.angles[secondIndex] - first.angles[firstIndex];
  return {
    match,
    x: first.points[2 * firstIndex],
    y: first.points[2 * firstIndex + 1],
    u: second.points[2 * secondIndex],
    v: second.points[2 * secondIndex + 1],
    cosine: Math.cos(rotation),
    sine: Math.sin(rotation),
  };
}

/** Whether the sample's rotation is near the direction of (a, b), whose length is `scale`. */
function hasRotation({ cosine, sine }: Sample, a: number, b: number, scale: number): boolean {
  return a * cosine + b * sine > MIN_ROTATION_COSINE * scale;
}

function solveSimilarity(first: Sample, second: Sample): Similarity {
  const x = second.x - first.x;
  const y = second.y - first.y;
  const u = second.u - first.u;
  const v = second.v - first.v;
  const a = (x * u + y * v) / (x * x + y * y);
  const b = (x * v - y * u) / (x * x + y * y);
  const meanX = first.x + x / 2;
  const meanY = first.y + y / 2;
  return { a, b, offsetX: first.u + u / 2 - a * meanX + b * meanY, offsetY: first.v + v / 2 - b * meanX - a * meanY };
}

function isPlausible({ a, b }: Similarity, sample: Sample, expectedScale: number): boolean {
  const scale = Math.sqrt(a * a + b * b);
  return Math.max(scale / expectedScale, expectedScale / scale) < MAX_SCALE_CHANGE && hasRotation(sample, a, b, scale);
}

function findInliers(samples: Sample[], { a, b, offsetX, offsetY }: Similarity, tolerancePx: number): Sample[] {
  const scale = Math.sqrt(a * a + b * b);
  const inliers: Sample[] = [];
  for (const sample of samples) {
    const errorX = a * sample.x - b * sample.y + offsetX - sample.u;
    const errorY = b * sample.x + a * sample.y + offsetY - sample.v;
    const isNear = errorX * errorX + errorY * errorY < tolerancePx * tolerancePx;
    if (isNear && hasRotation(sample, a, b, scale)) inliers.push(sample);
  }
  return inliers;
}

/**
 * Finds the approximate motion between two photos by RANSAC over pairs of `matches`, which are sorted best first.
 * Feature orientations reject most pairs before they are scored, so a few percent of inliers suffice.
 */
export function estimateSimilarity(
  matches: Match[],
  first: FeatureGeometry,
  second: FeatureGeometry,
): Similarity | null {
  const samples = matches.slice(0, MAX_SAMPLED_MATCH_COUNT).map((match) => createSample(match, first, second));
  const secondSidePx = Math.max(second.widthPx, second.heightPx);
  const expectedScale = secondSidePx / Math.max(first.widthPx, first.heightPx);

  let bestSimilarity: Similarity | null = null;
  let bestCount = 0;
  for (let index = 1; index < samples.length && bestCount < SUFFICIENT_INLIER_COUNT; index++) {
    const sample = samples[index];
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      if (!hasRotation(samples[otherIndex], sample.cosine, sample.sine, 1)) continue;
      let similarity = solveSimilarity(sample, samples[otherIndex]);
      while (isPlausible(similarity, sample, expectedScale)) {
        const inliers = findInliers(samples, similarity, POSITION_TOLERANCE * secondSidePx);
        if (inliers.length <= bestCount) break;
        const inlierMatches = inliers.map(({ match }) => match);
        bestCount = inliers.length;
        bestSimilarity = similarity = fitSimilarity(inlierMatches, first.points, second.points);
      }
    }
  }
  return bestCount < MIN_INLIER_COUNT ? null : bestSimilarity;
}
