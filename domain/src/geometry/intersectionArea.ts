import type { Position } from 'geojson';

import type { AreaGeometry } from './geometrySchemas.ts';
import { calculateBounds, doBoundsIntersect } from './bounds.ts';
import { calculateLocalScale } from './ellipsoid.ts';
import { calculateSignedArea, getPolygons, type Ring } from './polygons.ts';

/** A run of edges with strictly increasing longitude. */
interface MonotoneChain {
  positions: Position[];
  /** 1 when the interior is south of the chain, -1 when it is north. */
  sign: number;
  west: number;
  east: number;
}

const chainCache = new WeakMap<AreaGeometry, MonotoneChain[]>();

function createChains(ring: Ring, isHole: boolean): MonotoneChain[] {
  const eastwardSign = calculateSignedArea(ring) > 0 === isHole ? 1 : -1;
  const chains: MonotoneChain[] = [];
  let startIndex = 0;
  let direction = 0;
  for (let index = 0; index < ring.length; index++) {
    const deltaX = index + 1 < ring.length ? ring[index + 1][0] - ring[index][0] : 0;
    const nextDirection = deltaX > 0 ? 1 : deltaX < 0 ? -1 : 0;
    if (nextDirection === direction) continue;
    if (direction !== 0) {
      const positions = ring.slice(startIndex, index + 1);
      if (direction < 0) positions.reverse();
      chains.push({
        positions,
        sign: direction * eastwardSign,
        west: positions[0][0],
        east: positions[positions.length - 1][0],
      });
    }
    startIndex = index;
    direction = nextDirection;
  }
  return chains;
}

function getChainsInRange(geometry: AreaGeometry, west: number, east: number): MonotoneChain[] {
  let chains = chainCache.get(geometry);
  if (!chains) {
    chains = getPolygons(geometry).flatMap((rings) => rings.flatMap((ring, index) => createChains(ring, index > 0)));
    chainCache.set(geometry, chains);
  }
  return chains.filter((chain) => chain.west < east && chain.east > west);
}

/** Area in square degrees between two chains, over the longitudes that both cover. */
function integrateGap(first: Position[], second: Position[], west: number, east: number): number {
  let firstIndex = 1;
  let secondIndex = 1;
  let doubledArea = 0;
  let previousX = west;
  let previousGap = 0;
  for (let x = west; ;) {
    while (x < east && first[firstIndex][0] <= x) firstIndex++;
    while (x < east && second[secondIndex][0] <= x) secondIndex++;
    const firstStart = first[firstIndex - 1];
    const firstEnd = first[firstIndex];
    const secondStart = second[secondIndex - 1];
    const secondEnd = second[secondIndex];
    const gap =
      firstStart[1] -
      secondStart[1] +
      ((firstEnd[1] - firstStart[1]) * (x - firstStart[0])) / (firstEnd[0] - firstStart[0]) -
      ((secondEnd[1] - secondStart[1]) * (x - secondStart[0])) / (secondEnd[0] - secondStart[0]);
    // Where the chains cross, the strip is two triangles instead of a trapezoid.
    const heightSum =
      gap * previousGap < 0 ? (gap * gap + previousGap * previousGap) / (gap - previousGap) : gap + previousGap;
    doubledArea += (heightSum < 0 ? -heightSum : heightSum) * (x - previousX);
    if (x >= east) return doubledArea / 2;
    previousX = x;
    previousGap = gap;
    x = firstEnd[0] < secondEnd[0] ? firstEnd[0] : secondEnd[0];
  }
}

/**
 * The area that two valid geometries have in common, without constructing it. On a meridian, intervals [a, b] and
 * [c, d] share (|a - d| + |b - c| - |a - c| - |b - d|) / 2; this integrates those terms over longitude. The sum is
 * continuous in the coordinates, so shared and nearly shared edges need no special case.
 */
export function calculateIntersectionAreaM2(first: AreaGeometry, second: AreaGeometry): number {
  const firstBounds = calculateBounds(first);
  const secondBounds = calculateBounds(second);
  if (!doBoundsIntersect(firstBounds, secondBounds)) return 0;
  const secondChains = getChainsInRange(second, firstBounds[0], firstBounds[2]);
  let doubledArea = 0;
  for (const firstChain of getChainsInRange(first, secondBounds[0], secondBounds[2])) {
    for (let index = 0; index < secondChains.length; index++) {
      const secondChain = secondChains[index];
      const west = firstChain.west > secondChain.west ? firstChain.west : secondChain.west;
      const east = firstChain.east < secondChain.east ? firstChain.east : secondChain.east;
      if (west >= east) continue;
      doubledArea -=
        firstChain.sign * secondChain.sign * integrateGap(firstChain.positions, secondChain.positions, west, east);
    }
  }
  const scale = calculateLocalScale(
    (Math.max(firstBounds[1], secondBounds[1]) + Math.min(firstBounds[3], secondBounds[3])) / 2,
  );
  return Math.max(0, (doubledArea / 2) * scale.x * scale.y);
}
