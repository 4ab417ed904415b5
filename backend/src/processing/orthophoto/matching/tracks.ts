import type { PairMatches } from './matchPair.ts';
import { createDisjointSets, findRoot, mergeSets } from '../math/disjointSets.ts';

export interface MatchedPair extends PairMatches {
  firstIndex: number;
  secondIndex: number;
}

/** Observations of scene points. Those of track i have the indices from `offsets[i]` to `offsets[i + 1]`. */
export interface Tracks {
  offsets: Int32Array;
  cameraIndices: Uint16Array;
  /** (x, y) of each observation in feature pixels. */
  imagePoints: Float32Array;
}

/** Joins pairwise matches into tracks. `featurePoints` holds the feature positions of each photo. */
export function buildTracks(featurePoints: Float32Array[], pairs: MatchedPair[]): Tracks {
  const firstNodes = [0];
  for (const [index, points] of featurePoints.entries()) firstNodes.push(firstNodes[index] + points.length / 2);
  const parents = createDisjointSets(firstNodes[featurePoints.length]);
  for (const { firstIndex, secondIndex, featureIndices } of pairs) {
    for (let offset = 0; offset < featureIndices.length; offset += 2) {
      mergeSets(
        parents,
        firstNodes[firstIndex] + featureIndices[offset],
        firstNodes[secondIndex] + featureIndices[offset + 1],
      );
    }
  }

  // To save memory, the root of each track now holds -2 minus the index of its next observation.
  const offsets = [0];
  let observationCount = 0;
  for (let node = 0; node < parents.length; node++) {
    const size = -parents[node];
    if (size < 2) continue;
    parents[node] = -2 - observationCount;
    observationCount += size;
    offsets.push(observationCount);
  }

  const cameraIndices = new Uint16Array(observationCount);
  const imagePoints = new Float32Array(2 * observationCount);
  featurePoints.forEach((points, cameraIndex) => {
    for (let featureIndex = 0; 2 * featureIndex < points.length; featureIndex++) {
      const root = findRoot(parents, firstNodes[cameraIndex] + featureIndex);
      if (parents[root] === -1) continue;
      const observation = -2 - parents[root]--;
      cameraIndices[observation] = cameraIndex;
      imagePoints[2 * observation] = points[2 * featureIndex];
      imagePoints[2 * observation + 1] = points[2 * featureIndex + 1];
    }
  });
  return { offsets: new Int32Array(offsets), cameraIndices, imagePoints };
}

/** Keeps the observations whose entry in `isKept` is not 0, and the tracks that keep any. */
export function filterTracks(tracks: Tracks, isKept: Uint8Array): Tracks {
  const offsets = new Int32Array(tracks.offsets.length);
  const cameraIndices = new Uint16Array(tracks.cameraIndices.length);
  const imagePoints = new Float32Array(tracks.imagePoints.length);
  let trackCount = 0;
  let count = 0;
  for (let trackIndex = 0; trackIndex < tracks.offsets.length - 1; trackIndex++) {
    for (let observation = tracks.offsets[trackIndex]; observation < tracks.offsets[trackIndex + 1]; observation++) {
      if (!isKept[observation]) continue;
      imagePoints[2 * count] = tracks.imagePoints[2 * observation];
      imagePoints[2 * count + 1] = tracks.imagePoints[2 * observation + 1];
      cameraIndices[count++] = tracks.cameraIndices[observation];
    }
    if (count > offsets[trackCount]) offsets[++trackCount] = count;
  }
  return {
    offsets: offsets.subarray(0, trackCount + 1),
    cameraIndices: cameraIndices.subarray(0, count),
    imagePoints: imagePoints.subarray(0, 2 * count),
  };
}
