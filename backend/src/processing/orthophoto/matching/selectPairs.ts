import { createPointIndex, type Point } from '../math/pointIndex.ts';

const NEAREST_NEIGHBOUR_COUNT = 8;
const CANDIDATE_COUNT = 24;
const SECTOR_COUNT = 6;

/**
 * Returns the index pairs, lower index first, of photos that probably overlap: each photo's nearest neighbours, and
 * its nearest in each direction, which links flight lines that are much further apart than the photos along them.
 */
export function selectPairs(positions: Point[]): [number, number][] {
  const pointIndex = createPointIndex(positions);
  const pairKeys = new Set<number>();
  positions.forEach(([x, y], index) => {
    const directions: number[] = [];
    for (const neighbourIndex of pointIndex.neighbors(x, y, CANDIDATE_COUNT, Infinity, (other) => other !== index)) {
      const direction = Math.atan2(positions[neighbourIndex][1] - y, positions[neighbourIndex][0] - x);
      const isNewDirection = directions.every(
        (other) => Math.cos(other - direction) < Math.cos((2 * Math.PI) / SECTOR_COUNT),
      );
      if (directions.length >= NEAREST_NEIGHBOUR_COUNT && !isNewDirection) continue;
      directions.push(direction);
      pairKeys.add(Math.min(index, neighbourIndex) * positions.length + Math.max(index, neighbourIndex));
    }
  });
  return [...pairKeys]
    .sort((first, second) => first - second)
    .map((key) => [Math.floor(key / positions.length), key % positions.length]);
}
