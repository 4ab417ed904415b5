import type { Features } from '../features/extractFeatures.ts';
import { runWithKernelMemory } from '../kernels/kernels.ts';
import { findEpipolarInliers } from './epipolarGeometry.ts';
import { type LoadedFeatures, loadFeatures, matchNearPrediction, matchStrongestFeatures } from './matchDescriptors.ts';
import { estimateSimilarity, fitSimilarity, type Similarity } from './similarity.ts';

/** Keypoints in the coarse search. Only pairs that fail with the first count pay for the second. */
const COARSE_KEYPOINT_COUNTS = [700, 2000];
const MIN_INLIER_COUNT = 20;
const MIN_INLIER_FRACTION = 0.25;

export interface PairMatches {
  /** (first, second) feature indices of each match. */
  featureIndices: Uint16Array;
  similarity: Similarity;
}

function matchLoadedFeatures(first: LoadedFeatures, second: LoadedFeatures): PairMatches | null {
  for (const keypointCount of COARSE_KEYPOINT_COUNTS) {
    const prediction = estimateSimilarity(matchStrongestFeatures(first, second, keypointCount), first, second);
    if (!prediction) continue;
    const matches = matchNearPrediction(first, second, prediction);
    if (matches.length < MIN_INLIER_COUNT) continue;
    const inliers = findEpipolarInliers(matches, first.points, second.points);
    if (inliers.length < Math.max(MIN_INLIER_COUNT, MIN_INLIER_FRACTION * matches.length)) continue;

    const featureIndices = new Uint16Array(2 * inliers.length);
    inliers.forEach(({ firstIndex, secondIndex }, index) => {
      featureIndices[2 * index] = firstIndex;
      featureIndices[2 * index + 1] = secondIndex;
    });
    return { featureIndices, similarity: fitSimilarity(inliers, first.points, second.points) };
  }
  return null;
}

/** Returns the geometrically verified matches of two photos, or null when they share too few. */
export function matchPair(first: Features, second: Features): PairMatches | null {
  return runWithKernelMemory(() => matchLoadedFeatures(loadFeatures(first), loadFeatures(second)));
}
