import type { Position } from 'geojson';

import { ECCENTRICITY_SQUARED, RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';
import { calculateWorldWidthM, projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

import type { Point } from '../math/pointIndex.ts';

/**
 * Metres from an origin: x east, y south and z down, so that a camera looking down with north up has no rotation.
 * The frame is affine to Web Mercator's unit square, whose scale on the ellipsoid differs by up to 0.7% between axes.
 */
export interface LocalFrame {
  worldOrigin: Point;
  metresPerWorldUnit: Point;
}

export function createLocalFrame(origin: Position): LocalFrame {
  const curvature = 1 - ECCENTRICITY_SQUARED * Math.sin(origin[1] * RADIANS_PER_DEGREE) ** 2;
  const scaleX = calculateWorldWidthM(origin[1]) / Math.sqrt(curvature);
  return {
    worldOrigin: projectToWorld(origin),
    metresPerWorldUnit: [scaleX, (scaleX * (1 - ECCENTRICITY_SQUARED)) / curvature],
  };
}

export function convertWorldToLocal({ worldOrigin, metresPerWorldUnit }: LocalFrame, [x, y]: Point): Point {
  return [(x - worldOrigin[0]) * metresPerWorldUnit[0], (y - worldOrigin[1]) * metresPerWorldUnit[1]];
}

export function convertLocalToWorld({ worldOrigin, metresPerWorldUnit }: LocalFrame, [x, y]: Point): Point {
  return [worldOrigin[0] + x / metresPerWorldUnit[0], worldOrigin[1] + y / metresPerWorldUnit[1]];
}
