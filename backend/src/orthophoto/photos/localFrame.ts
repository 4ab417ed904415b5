import type { Position } from 'geojson';

import { calculateWorldWidthM, projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

import type { Point } from '../math/pointIndex.ts';

const WGS84_SQUARED_ECCENTRICITY = 0.00669437999014;

/**
 * Metres from an origin: x east, y south and z down, so that a camera looking down with north up has no rotation.
 * The frame is affine to Web Mercator's unit square, whose scale on the ellipsoid differs by up to 0.7% between axes.
 */
export interface LocalFrame {
  worldOrigin: Point;
  metersPerWorldUnit: Point;
}

export function createLocalFrame(origin: Position): LocalFrame {
  const curvature = 1 - WGS84_SQUARED_ECCENTRICITY * Math.sin((origin[1] * Math.PI) / 180) ** 2;
  const scaleX = calculateWorldWidthM(origin[1]) / Math.sqrt(curvature);
  return {
    worldOrigin: projectToWorld(origin),
    metersPerWorldUnit: [scaleX, (scaleX * (1 - WGS84_SQUARED_ECCENTRICITY)) / curvature],
  };
}

export function convertWorldToLocal({ worldOrigin, metersPerWorldUnit }: LocalFrame, [x, y]: Point): Point {
  return [(x - worldOrigin[0]) * metersPerWorldUnit[0], (y - worldOrigin[1]) * metersPerWorldUnit[1]];
}

export function convertLocalToWorld({ worldOrigin, metersPerWorldUnit }: LocalFrame, [x, y]: Point): Point {
  return [worldOrigin[0] + x / metersPerWorldUnit[0], worldOrigin[1] + y / metersPerWorldUnit[1]];
}
