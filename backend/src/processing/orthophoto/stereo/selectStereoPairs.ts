import { createPointIndex } from '../math/pointIndex.ts';
import { listNadirs, type Scene } from '../mosaic/scene.ts';

// Baselines as shares of the flight height. A shorter one gives coarse heights, and a longer one sees another side of a crown.
const MIN_BASELINE = 0.08;
const MAX_BASELINE = 0.7;
const CANDIDATE_COUNT = 24;
const MAX_DIRECTION_COSINE = Math.cos((70 * Math.PI) / 180);

/** Pairs each view with its nearest usable neighbour in each direction. Returns view indices, the lower first. */
export function selectStereoPairs(scene: Scene): number[][] {
  const { flightHeightM } = scene;
  const nadirs = listNadirs(scene);
  const pointIndex = createPointIndex(nadirs);
  const pairs = new Map<string, number[]>();
  nadirs.forEach(([x, y], index) => {
    const directions: number[] = [];
    for (const otherIndex of pointIndex.neighbors(x, y, CANDIDATE_COUNT, MAX_BASELINE * flightHeightM)) {
      const [offsetX, offsetY] = [nadirs[otherIndex][0] - x, nadirs[otherIndex][1] - y];
      const direction = Math.atan2(offsetY, offsetX);
      if (Math.hypot(offsetX, offsetY) < MIN_BASELINE * flightHeightM) continue;
      if (directions.some((other) => Math.cos(other - direction) > MAX_DIRECTION_COSINE)) continue;
      directions.push(direction);
      const pair = [Math.min(index, otherIndex), Math.max(index, otherIndex)];
      pairs.set(pair.join(), pair);
    }
  });
  return [...pairs.values()];
}
