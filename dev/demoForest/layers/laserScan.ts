import { createRandom } from '@latvus/backend/processing/orthophoto/math/createRandom.ts';

import { POINT_CLASSES, writeLas } from '../../support/writeLas.ts';
import { expandExtent, type Extent, SCENE_ORIGIN } from '../scene/coordinates.ts';
import { sampleGrid } from '../scene/grid.ts';
import { rasterizeCanopy } from '../scene/overheadView.ts';
import { sampleNoise } from '../scene/random.ts';
import { getTerrain, ROAD_HALF_WIDTH_M, sampleRoadDistanceM, type Terrain } from '../scene/terrain.ts';
import { listTrees } from '../scene/trees.ts';

const MAX_CROWN_RADIUS_M = 6;
const DITCH = { depthM: 0.8, halfWidthM: 3, spacingM: 45 };
/** Land below this elevation is drained. */
const MAX_DRAINED_ELEVATION_M = 131;
/** Under trees, this share of the pulses reaches the ground. */
const GROUND_FRACTION = 0.8;

/** The scene's terrain with the detail that only a laser sees: hummocks, and ditches beside roads and on low land. */
function calculateGroundM(terrain: Terrain, x: number, y: number): number {
  const elevationM = sampleGrid(terrain.elevationM, x, y);
  if (sampleGrid(terrain.waterFraction, x, y) > 0.5) return elevationM;
  const roadDistanceM = sampleRoadDistanceM(terrain, x, y);
  if (roadDistanceM < ROAD_HALF_WIDTH_M) return elevationM;
  const drainDistanceM =
    elevationM < MAX_DRAINED_ELEVATION_M
      ? Math.abs((Math.abs(sampleGrid(terrain.layoutU, x, y)) % DITCH.spacingM) - DITCH.spacingM / 2)
      : Infinity;
  const ditchDistanceM = Math.min(drainDistanceM, Math.abs(roadDistanceM - ROAD_HALF_WIDTH_M - DITCH.halfWidthM));
  return (
    elevationM + 0.2 * sampleNoise(x / 22, y / 22) - DITCH.depthM * Math.max(0, 1 - ditchDistanceM / DITCH.halfWidthM)
  );
}

/** Writes a LAS file with one pulse in each cell of `bands`, whose trees are held in memory one band at a time. */
export function writeSceneScan(
  filePath: string,
  bands: readonly Extent[],
  cellSizeM: number,
  isFallen?: (x: number, y: number) => boolean,
): void {
  const terrain = getTerrain();
  const getRandom = createRandom();
  const { easting, northing, epsgCode } = SCENE_ORIGIN;
  writeLas(filePath, { origin: [easting, northing], geoKeys: { 1024: 1, 3072: epsgCode } }, (writePoint) => {
    for (const band of bands) {
      const { width, values } = rasterizeCanopy(
        listTrees(expandExtent(band, MAX_CROWN_RADIUS_M)).filter(({ x, y }) => !isFallen?.(x, y)),
        band,
        cellSizeM,
      ).heightsM;
      values.forEach((treeHeightM, index) => {
        const x = band.west + ((index % width) + 0.1 + 0.8 * getRandom()) * cellSizeM;
        const y = band.north - (Math.floor(index / width) + 0.1 + 0.8 * getRandom()) * cellSizeM;
        const groundM = calculateGroundM(terrain, x, y);
        if (treeHeightM > 0) writePoint(x, y, groundM + treeHeightM, POINT_CLASSES.vegetation);
        if (!(treeHeightM > 0) || getRandom() < GROUND_FRACTION) writePoint(x, y, groundM, POINT_CLASSES.ground);
      });
    }
  });
}
