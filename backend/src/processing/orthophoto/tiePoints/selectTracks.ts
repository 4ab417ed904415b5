import { calculateQuantile, sortIndices } from '../math/statistics.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { filterTracks, type Tracks } from '../matching/tracks.ts';

const GRID_SIZE = 8;
/** Bounds the bandwidth of the camera system: 3,000 cameras × 6 × 400 × 6 × 8 bytes are 346 MB. */
const MAX_RANK_SPAN = 400;

/** Ranks the cameras along the longer side of the survey, so that overlapping photos have close ranks. */
export function rankCameras(priors: CameraPrior[]): number[] {
  const calculateRange = (values: number[]): number =>
    calculateQuantile(values, 0.95) - calculateQuantile(values, 0.05);
  const [xValues, yValues] = [priors.map((prior) => prior.x), priors.map((prior) => prior.y)];
  return sortIndices(sortIndices(calculateRange(xValues) > calculateRange(yValues) ? xValues : yValues));
}

/** Returns the track indices, longest track first, by counting sort. */
function sortByLength({ offsets }: Tracks): Int32Array {
  const lengths = offsets.subarray(1).map((end, index) => end - offsets[index]);
  const starts = new Int32Array(lengths.reduce((maxLength, length) => Math.max(maxLength, length), 0) + 1);
  for (let index = 0; index < lengths.length; index++) starts[lengths[index] - 1]++;
  for (let length = starts.length - 2; length >= 0; length--) starts[length] += starts[length + 1];
  const indices = new Int32Array(lengths.length);
  for (let index = 0; index < lengths.length; index++) indices[starts[lengths[index]]++] = index;
  return indices;
}

/** The index of each observation's cell among the cells of all photos. */
function listCellIndices({ cameraIndices, imagePoints }: Tracks, priors: CameraPrior[]): Int32Array {
  const cellIndices = new Int32Array(cameraIndices.length);
  for (let observation = 0; observation < cellIndices.length; observation++) {
    const { widthPx, heightPx } = priors[cameraIndices[observation]];
    const column = Math.floor((imagePoints[2 * observation] / widthPx + 0.5) * GRID_SIZE);
    const row = Math.floor((imagePoints[2 * observation + 1] / heightPx + 0.5) * GRID_SIZE);
    cellIndices[observation] = (cameraIndices[observation] * GRID_SIZE + row) * GRID_SIZE + column;
  }
  return cellIndices;
}

/** False for a track that has two observations in one photo, or that joins distant photos. */
function isAdjustable({ offsets, cameraIndices }: Tracks, trackIndex: number, ranks: number[]): boolean {
  for (let observation = offsets[trackIndex]; observation < offsets[trackIndex + 1]; observation++) {
    for (let other = offsets[trackIndex]; other < observation; other++) {
      const rankSpan = Math.abs(ranks[cameraIndices[observation]] - ranks[cameraIndices[other]]);
      if (rankSpan === 0 || rankSpan >= MAX_RANK_SPAN) return false;
    }
  }
  return true;
}

/** Chooses the tracks for bundle adjustment, longest first, until each cell of each photo has `observationsPerCell`. */
export function selectTracks(tracks: Tracks, priors: CameraPrior[], observationsPerCell: number): Tracks {
  const { offsets } = tracks;
  const ranks = rankCameras(priors);
  const cellIndices = listCellIndices(tracks, priors);
  const cellCounts = new Uint32Array(priors.length * GRID_SIZE ** 2);
  const isSelected = new Uint8Array(cellIndices.length);
  sortByLength(tracks).forEach((trackIndex) => {
    const start = offsets[trackIndex];
    const end = offsets[trackIndex + 1];
    let observation = start;
    while (observation < end && cellCounts[cellIndices[observation]] >= observationsPerCell) observation++;
    if (observation === end || !isAdjustable(tracks, trackIndex, ranks)) return;
    for (observation = start; observation < end; observation++) {
      cellCounts[cellIndices[observation]]++;
      isSelected[observation] = 1;
    }
  });
  return filterTracks(tracks, isSelected);
}
