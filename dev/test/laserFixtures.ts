import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Position } from 'geojson';
import proj4 from 'proj4';

import { createRandom } from '@latvus/backend/processing/orthophoto/math/createRandom.ts';

import { type LasLayout, POINT_CLASSES, type PointWriter, writeLas } from '../support/writeLas.ts';

/** `x` and `y` are metres east and north of the origin. */
export interface LaserScene extends Partial<LasLayout> {
  extent?: [minX: number, minY: number, maxX: number, maxY: number];
  pointsPerM2?: number;
  /** NaN where nothing returns, as on a lake. */
  getGroundM?: (x: number, y: number) => number;
  getTreeHeightM?: (x: number, y: number) => number;
  groundClass?: number;
  /** Selects this file's share of the scene's points, which are the same for every file of one scene. */
  isInTile?: (x: number, y: number) => boolean;
  writeExtraPoints?: (writePoint: PointWriter) => void;
}

/** Within a metre of 24°E 60°N, where the first rectangle of createRectangle starts, in ETRS-TM35FIN. */
const DEFAULT_ORIGIN: [number, number] = [332_705, 6_655_205];
/** Under trees, this share of the pulses reaches the ground. */
const GROUND_FRACTION = 0.25;

// ETRS-TM35FIN has the projection of UTM zone 35N.
const projection = proj4('EPSG:32635');

/** The WGS84 position of a point of a scene that has the default origin. */
export function getScanPosition(x: number, y: number): Position {
  return projection.inverse([DEFAULT_ORIGIN[0] + x, DEFAULT_ORIGIN[1] + y]);
}

/** Writes a LAS file of randomly spread pulses, by default over 600 × 600 m around the origin. Returns its path. */
export function writeLaserScan(directory: string, scene: LaserScene = {}): string {
  const {
    extent: [minX, minY, maxX, maxY] = [-200, -200, 400, 400],
    pointsPerM2 = 0.5,
    getGroundM,
    getTreeHeightM,
    isInTile,
  } = scene;
  const path = join(directory, `${randomUUID()}.las`);
  const getRandom = createRandom();
  writeLas(path, { origin: DEFAULT_ORIGIN, geoKeys: { 3072: 3067 }, ...scene }, (writePoint) => {
    for (let index = 0; index < (maxX - minX) * (maxY - minY) * pointsPerM2; index++) {
      const [x, y] = [minX + getRandom() * (maxX - minX), minY + getRandom() * (maxY - minY)];
      const reachesGround = getRandom() < GROUND_FRACTION;
      const groundM = getGroundM?.(x, y) ?? 100;
      if (Number.isNaN(groundM) || isInTile?.(x, y) === false) continue;
      const treeHeightM = getTreeHeightM?.(x, y) ?? 20;
      if (treeHeightM > 0) writePoint(x, y, groundM + treeHeightM, POINT_CLASSES.vegetation);
      if (treeHeightM === 0 || reachesGround) writePoint(x, y, groundM, scene.groundClass ?? POINT_CLASSES.ground);
    }
    scene.writeExtraPoints?.(writePoint);
  });
  return path;
}
