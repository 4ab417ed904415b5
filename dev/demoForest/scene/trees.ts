import type { Extent } from './coordinates.ts';
import { sampleGrid } from './grid.ts';
import { hashCell, sampleNoise } from './random.ts';
import { findStand, type Stand, type TreeSpecies } from './stands.ts';
import { getTerrain, ROAD_HALF_WIDTH_M, sampleRoadDistanceM } from './terrain.ts';

/** The crown is a paraboloid that falls by `crownDepthM` from its apex to `radiusM`. */
export interface Tree {
  x: number;
  y: number;
  species: TreeSpecies;
  heightM: number;
  apexElevationM: number;
  radiusM: number;
  crownDepthM: number;
  /** Individual colour variation in [0, 1). */
  tint: number;
}

const TREE_SPACING_M = 3.5;
const TREE_SPECIES = ['pine', 'spruce', 'birch'] as const;
const CROWN_SHAPES: Record<TreeSpecies, { radiusRatio: number; depthRatio: number }> = {
  pine: { radiusRatio: 0.085, depthRatio: 0.22 },
  spruce: { radiusRatio: 0.075, depthRatio: 0.36 },
  birch: { radiusRatio: 0.1, depthRatio: 0.25 },
};

/** The trees whose stems are in `extent`. A tree is identical in every extent that contains it. */
export function listTrees(extent: Extent): Tree[] {
  const terrain = getTerrain();
  const trees: Tree[] = [];
  let stand: Stand | undefined;
  for (let row = Math.floor(extent.south / TREE_SPACING_M); row * TREE_SPACING_M < extent.north; row++) {
    for (let column = Math.floor(extent.west / TREE_SPACING_M); column * TREE_SPACING_M < extent.east; column++) {
      const x = (column + hashCell(column, row, 10)) * TREE_SPACING_M;
      const y = (row + hashCell(column, row, 11)) * TREE_SPACING_M;
      const growthOffset = 0.6 * sampleNoise(x / 26, y / 26) + 0.4 * sampleNoise(x / 90 + 3, y / 90);
      if (hashCell(column, row, 12) > 1.02 + 0.7 * growthOffset) continue;
      if (sampleRoadDistanceM(terrain, x, y) < ROAD_HALF_WIDTH_M + 4) continue;
      if (sampleGrid(terrain.waterFraction, x, y) > 0.43) continue;

      stand = findStand(sampleGrid(terrain.layoutU, x, y), sampleGrid(terrain.layoutV, x, y), stand);
      const species =
        stand.species === 'mixed' || hashCell(column, row, 13) < 0.22
          ? TREE_SPECIES[Math.floor(hashCell(column, row, 14) * TREE_SPECIES.length)]
          : stand.species;
      const heightM = stand.meanHeightM * (0.86 + 0.3 * hashCell(column, row, 15) + 0.1 * growthOffset);
      trees.push({
        x,
        y,
        species,
        heightM,
        apexElevationM: sampleGrid(terrain.elevationM, x, y) + heightM,
        radiusM: Math.min(1.1, 0.35 * heightM + 0.2) + CROWN_SHAPES[species].radiusRatio * heightM,
        crownDepthM: CROWN_SHAPES[species].depthRatio * heightM,
        tint: hashCell(column, row, 16),
      });
    }
  }
  return trees;
}
