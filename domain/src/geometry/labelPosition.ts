import type { Position } from 'geojson';

import type { AreaGeometry, Bounds, DamageGeometry } from './geometrySchemas.ts';
import { calculateBounds } from './bounds.ts';
import { RADIANS_PER_DEGREE } from './ellipsoid.ts';
import { calculateSignedArea, createAreaGeometry, getRings, type Ring } from './polygons.ts';
import { interpolatePosition } from './segments.ts';

const SCANLINE_COUNT = 5;

const labelPositionCache = new WeakMap<AreaGeometry, Position>();

/** For each scanline, whose `axis` coordinate is constant, the sorted positions at which it crosses `rings`. */
function findScanlineCrossings(rings: readonly Ring[], bounds: Bounds, axis: 0 | 1): Position[][] {
  const spacing = (bounds[axis + 2] - bounds[axis]) / SCANLINE_COUNT;
  const origin = bounds[axis] - spacing / 2;
  const scanlines = Array.from({ length: SCANLINE_COUNT }, (): Position[] => []);
  for (const ring of rings) {
    let startBand = ((ring[0][axis] - origin) / spacing) | 0;
    for (let index = 1; index < ring.length; index++) {
      const end = ring[index];
      const endBand = ((end[axis] - origin) / spacing) | 0;
      if (endBand === startBand) continue;
      const start = ring[index - 1];
      for (let band = Math.min(startBand, endBand); band < Math.max(startBand, endBand); band++) {
        const fraction = (origin + (band + 1) * spacing - start[axis]) / (end[axis] - start[axis]);
        scanlines[band]?.push(interpolatePosition(start, end, fraction));
      }
      startBand = endBand;
    }
  }
  return scanlines.map((crossings) => crossings.sort((first, second) => first[1 - axis] - second[1 - axis]));
}

function getLargestPart(geometry: AreaGeometry): AreaGeometry {
  if (geometry.type === 'Polygon') return geometry;
  const areas = geometry.coordinates.map(([outerRing]) => Math.abs(calculateSignedArea(outerRing)));
  const largestIndex = areas.reduce((bestIndex, area, index) => (area > areas[bestIndex] ? index : bestIndex), 0);
  return createAreaGeometry([geometry.coordinates[largestIndex]]);
}

function calculateLabelPosition(part: AreaGeometry): Position {
  const rings = getRings(part);
  const bounds = calculateBounds(part);
  const scanlines = [...findScanlineCrossings(rings, bounds, 0), ...findScanlineCrossings(rings, bounds, 1)];
  const boundarySamples = scanlines.flat();
  const longitudeRatio = Math.cos(bounds[1] * RADIANS_PER_DEGREE);
  let bestPosition = rings[0][0];
  let bestCost = Infinity;
  for (const crossings of scanlines) {
    for (let index = 1; index < crossings.length; index += 2) {
      const candidate = interpolatePosition(crossings[index - 1], crossings[index], 0.5);
      // The sum of distance^-4 is dominated by the nearest sample, and the others break ties toward the centre.
      let cost = 0;
      for (let sampleIndex = 0; sampleIndex < boundarySamples.length && cost < bestCost; sampleIndex++) {
        const deltaX = (boundarySamples[sampleIndex][0] - candidate[0]) * longitudeRatio;
        const deltaY = boundarySamples[sampleIndex][1] - candidate[1];
        const squaredDistance = deltaX * deltaX + deltaY * deltaY;
        cost += 1 / (squaredDistance * squaredDistance);
      }
      if (cost < bestCost) {
        bestCost = cost;
        bestPosition = candidate;
      }
    }
  }
  return bestPosition;
}

/** The scanline midpoint in the largest part that is farthest from the boundary. Cached by the identity of `geometry`. */
export function findLabelPosition(geometry: AreaGeometry): Position {
  let position = labelPositionCache.get(geometry);
  if (!position) {
    position = calculateLabelPosition(getLargestPart(geometry));
    labelPositionCache.set(geometry, position);
  }
  return position;
}

export function findMarkerPosition(geometry: DamageGeometry): Position {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (geometry.type === 'LineString') return geometry.coordinates[geometry.coordinates.length >> 1];
  return findLabelPosition(geometry);
}
