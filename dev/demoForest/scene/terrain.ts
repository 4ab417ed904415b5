import { expandExtent, SCENE_RADIUS_M } from './coordinates.ts';
import { createGrid, type Grid, sampleGrid } from './grid.ts';
import { calculateRoadDistanceM, convertToLayout } from './layout.ts';
import { sampleNoise } from './random.ts';
import { findStand, STANDS } from './stands.ts';

export interface Terrain {
  elevationM: Grid;
  /** Over 0.5 on water. */
  waterFraction: Grid;
  /** 1 on a fresh clearing and 0 under a closed canopy. */
  openness: Grid;
  layoutU: Grid;
  layoutV: Grid;
}

const WATER_LEVEL_M = 121;
export const ROAD_HALF_WIDTH_M = 3;

const CELL_SIZE_M = 8;

/** Repeats a three-tap binomial filter along both axes. */
function blurGrid(grid: Grid, passCount: number): Grid {
  let values = grid.values.slice();
  let blurredValues = grid.values.slice();
  for (let pass = 0; pass < passCount * 2; pass++) {
    const stride = pass % 2 === 0 ? 1 : grid.width;
    for (let index = stride; index < values.length - stride; index++) {
      blurredValues[index] = (values[index - stride] + 2 * values[index] + values[index + stride]) / 4;
    }
    [values, blurredValues] = [blurredValues, values];
  }
  return { ...grid, values };
}

function createTerrain(): Terrain {
  const extent = expandExtent({ west: 0, south: 0, east: 0, north: 0 }, SCENE_RADIUS_M);
  const layoutU = createGrid(extent, CELL_SIZE_M, (x, y) => convertToLayout(x, y)[0]);
  const layoutV = createGrid(extent, CELL_SIZE_M, (x, y) => convertToLayout(x, y)[1]);
  const lakeMask = createGrid(extent, CELL_SIZE_M);
  const openness = createGrid(extent, CELL_SIZE_M);
  let stand = STANDS[0];
  layoutU.values.forEach((u, index) => {
    stand = findStand(u, layoutV.values[index], stand);
    // A plateau of 0.7 puts the blurred 0.5 contour inside the lake's cells, clear of the stands on the shore.
    lakeMask.values[index] = stand.isLake ? 0.7 : 0;
    openness.values[index] = stand.isLake ? 0.5 : Math.max(0, 1 - stand.ageYears / 28);
  });
  const lakeProximity = blurGrid(lakeMask, 60);
  const elevationM = createGrid(extent, CELL_SIZE_M, (x, y) => {
    const hillHeightM =
      13 +
      9 * sampleNoise(x / 1100 + 5, y / 1500) +
      3.2 * sampleNoise(x / 330, y / 460 + 9) +
      0.7 * sampleNoise(x / 120, y / 140);
    return WATER_LEVEL_M + hillHeightM * Math.max(0, 1 - sampleGrid(lakeProximity, x, y) / 0.4) ** 2;
  });
  return { elevationM, waterFraction: blurGrid(lakeMask, 8), openness: blurGrid(openness, 1), layoutU, layoutV };
}

let cachedTerrain: Terrain | undefined;

export function getTerrain(): Terrain {
  return (cachedTerrain ??= createTerrain());
}

export function sampleRoadDistanceM({ layoutU, layoutV }: Terrain, x: number, y: number): number {
  return calculateRoadDistanceM(sampleGrid(layoutU, x, y), sampleGrid(layoutV, x, y));
}
