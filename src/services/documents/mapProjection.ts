import { simplify } from '@turf/turf';
import type { Position } from 'geojson';

import { calculateWorldWidthM, projectToWorld, unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';
import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import type { AreaGeometry, Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { mapRings } from '@latvus/domain/geometry/polygons.ts';

const PADDING = 34;
const MIN_METRES_PER_UNIT = 0.8;
/** In SVG units, which is below what the printed page can show. */
const TOLERANCE_UNITS = 0.4;
const METRES_PER_DEGREE = 111_320;

/** Sizes are in SVG units, which print at about one CSS pixel each. */
export interface MapProjection {
  width: number;
  height: number;
  projectPosition: (position: Position) => [number, number];
  center: Position;
  visibleBounds: Bounds;
  metresPerUnit: number;
}

/** Fits `bounds` into `width` × `height` with north up. */
export function createMapProjection([west, south, east, north]: Bounds, width: number, height: number): MapProjection {
  const [minX, minY] = projectToWorld([west, north]);
  const [maxX, maxY] = projectToWorld([east, south]);
  const center = unprojectFromWorld((minX + maxX) / 2, (minY + maxY) / 2);
  const worldWidthM = calculateWorldWidthM(center[1]);
  const scale = Math.min(
    (width - 2 * PADDING) / (maxX - minX),
    (height - 2 * PADDING) / (maxY - minY),
    worldWidthM / MIN_METRES_PER_UNIT,
  );
  const left = (minX + maxX - width / scale) / 2;
  const top = (minY + maxY - height / scale) / 2;
  const northWest = unprojectFromWorld(left, top);
  const southEast = unprojectFromWorld(left + width / scale, top + height / scale);
  return {
    width,
    height,
    center,
    visibleBounds: [northWest[0], southEast[1], southEast[0], northWest[1]],
    metresPerUnit: worldWidthM / scale,
    projectPosition: (position) => {
      const [x, y] = projectToWorld(position);
      return [Math.round((x - left) * scale * 10) / 10, Math.round((y - top) * scale * 10) / 10];
    },
  };
}

export function projectCenter(geometry: AreaGeometry, { projectPosition }: MapProjection): [number, number] {
  const [west, south, east, north] = calculateBounds(geometry);
  return projectPosition([(west + east) / 2, (south + north) / 2]);
}

export function simplifyForPrint(geometry: AreaGeometry, { metresPerUnit }: MapProjection): AreaGeometry {
  const tolerance = (TOLERANCE_UNITS * metresPerUnit) / METRES_PER_DEGREE;
  return mapRings(geometry, (ring) => {
    const { coordinates } = simplify({ type: 'LineString', coordinates: ring }, { tolerance, highQuality: true });
    return (coordinates.length < 4 ? ring : coordinates).map((position) =>
      position.map((value) => Number(value.toFixed(6))),
    );
  });
}
