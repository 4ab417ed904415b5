import type { Extent } from './coordinates.ts';
import { createGrid, type Grid, visitDisc } from './grid.ts';
import { shadeGround } from './groundCover.ts';
import { createSceneWindow, hasFoliage, shadeCrown } from './shading.ts';
import type { Tree } from './trees.ts';

interface Canopy {
  /** Height of the uppermost crown above its stem's base; 0 on open ground. */
  heightsM: Grid;
  /** Index of that crown's tree in each cell; -1 on open ground. */
  treeIndices: Int32Array;
}

export function rasterizeCanopy(trees: Tree[], extent: Extent, cellSizeM: number): Canopy {
  const heightsM = createGrid(extent, cellSizeM);
  const treeIndices = new Int32Array(heightsM.values.length).fill(-1);
  trees.forEach((tree, treeIndex) => {
    visitDisc(heightsM, tree, (index, depthFraction, x, y) => {
      const heightM = tree.heightM - tree.crownDepthM * depthFraction;
      if (heightM <= heightsM.values[index] || !hasFoliage(depthFraction, x, y)) return;
      heightsM.values[index] = heightM;
      treeIndices[index] = treeIndex;
    });
  });
  return { heightsM, treeIndices };
}

/** An orthographic view as RGB rows from north to south. */
export function renderOverheadView(extent: Extent, pixelSizeM: number): Uint8ClampedArray {
  const sceneWindow = createSceneWindow(extent);
  const { heightsM, treeIndices } = rasterizeCanopy(sceneWindow.trees, extent, pixelSizeM);
  const pixels = new Uint8ClampedArray(treeIndices.length * 3);
  for (let row = 0, index = 0; row < heightsM.height; row++) {
    const y = extent.north - (row + 0.5) * pixelSizeM;
    for (let column = 0; column < heightsM.width; column++, index++) {
      const x = extent.west + (column + 0.5) * pixelSizeM;
      if (treeIndices[index] < 0) shadeGround(sceneWindow.groundCover, x, y, 1, pixels, index * 3);
      else shadeCrown(sceneWindow.trees[treeIndices[index]], x, y, 1, pixels, index * 3);
    }
  }
  return pixels;
}
