import { calculateQuantile } from '../math/statistics.ts';
import { filterTracks } from '../matching/tracks.ts';
import type { TiePoints } from '../tiePoints/triangulation.ts';

/** A lone tree of this height on open ground still passes the filter. */
const MAX_TREE_HEIGHT_M = 35;
/** Quartiles need only a sample of the tracks. */
const TRACK_STRIDE = 4;

/** The z of a sample of the points that each camera sees. */
export function sampleHeightsByCamera({ tracks, positions }: TiePoints, cameraCount: number): number[][] {
  const samples = Array.from({ length: cameraCount }, (): number[] => []);
  for (let trackIndex = 0; 3 * trackIndex < positions.length; trackIndex += TRACK_STRIDE) {
    for (let index = tracks.offsets[trackIndex]; index < tracks.offsets[trackIndex + 1]; index++) {
      samples[tracks.cameraIndices[index]].push(positions[3 * trackIndex + 2]);
    }
  }
  return samples;
}

/**
 * Removes points far above or below the others in their photos. Rows of planted trees or parked cars can match one
 * row off along the flight line, which gives a whole cluster with no reprojection error at a wrong height.
 */
export function removeImplausibleHeights({ tracks, positions }: TiePoints, cameraCount: number): TiePoints {
  const ranges = sampleHeightsByCamera({ tracks, positions }, cameraCount).map((values) => {
    const [lower, upper] = [calculateQuantile(values, 0.25), calculateQuantile(values, 0.75)];
    return { center: (lower + upper) / 2, radius: upper - lower + MAX_TREE_HEIGHT_M };
  });

  const keptPositions = new Float64Array(positions.length);
  const isKept = new Uint8Array(tracks.cameraIndices.length).fill(1);
  let length = 0;
  for (let trackIndex = 0; 3 * trackIndex < positions.length; trackIndex++) {
    const start = tracks.offsets[trackIndex];
    const end = tracks.offsets[trackIndex + 1];
    for (let index = start; index < end; index++) {
      const { center, radius } = ranges[tracks.cameraIndices[index]];
      if (Math.abs(positions[3 * trackIndex + 2] - center) > radius) isKept.fill(0, start, end);
    }
    if (!isKept[start]) continue;
    for (let axis = 0; axis < 3; axis++) keptPositions[length++] = positions[3 * trackIndex + axis];
  }
  return { tracks: filterTracks(tracks, isKept), positions: keptPositions.subarray(0, length) };
}
