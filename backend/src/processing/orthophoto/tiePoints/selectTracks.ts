import { calculateQuantile, sortIndices } from '../math/statistics.ts';
import type { CameraPrior } from '../cameras/cameraPriors.ts';
import { filterTracks, listObservations, type Tracks } from '../matching/tracks.ts';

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

/**
 * Chooses the tracks for bundle adjustment, longest first, until each cell of each photo has `observationsPerCell`.
 * Further tracks would add time but no accuracy to the cameras.
 */
export function selectTracks(tracks: Tracks, priors: CameraPrior[], observationsPerCell: number): Tracks {
  const { offsets, cameraIndices, imagePoints } = tracks;
  const ranks = rankCameras(priors);
  const cellCounts = new Uint32Array(priors.length * GRID_SIZE ** 2);
  const getCellIndex = (observation: number): number => {
    const { widthPx, heightPx } = priors[cameraIndices[observation]];
    const column = Math.floor((imagePoints[2 * observation] / widthPx + 0.5) * GRID_SIZE);
    const row = Math.floor((imagePoints[2 * observation + 1] / heightPx + 0.5) * GRID_SIZE);
    return (cameraIndices[observation] * GRID_SIZE + row) * GRID_SIZE + column;
  };

  const tracksByLength: number[][] = [];
  for (let index = 0; index < offsets.length - 1; index++) {
    (tracksByLength[offsets[index + 1] - offsets[index]] ??= []).push(index);
  }
  const selection = new Map<number, number[]>();
  for (const trackIndex of tracksByLength.reverse().flat()) {
    const observations = listObservations(tracks, trackIndex);
    if (observations.every((observation) => cellCounts[getCellIndex(observation)] >= observationsPerCell)) continue;
    const trackRanks = observations.map((observation) => ranks[cameraIndices[observation]]);
    if (new Set(trackRanks).size < trackRanks.length) continue;
    if (Math.max(...trackRanks) - Math.min(...trackRanks) >= MAX_RANK_SPAN) continue;
    for (const observation of observations) cellCounts[getCellIndex(observation)]++;
    selection.set(trackIndex, observations);
  }
  return filterTracks(tracks, (trackIndex) => selection.get(trackIndex) ?? []);
}
