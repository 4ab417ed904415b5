import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';

import { createGrid, type Grid, shareGrid } from '../math/grid.ts';
import type { Scene } from '../mosaic/scene.ts';
import { selectStereoPairs } from '../stereo/selectStereoPairs.ts';
import { getOrthophotoPool, type PipelineContext, runStage } from './pipelineContext.ts';

/** As a share of the flight height. */
const CELL_SIZE = 0.004;
const MAX_NODE_COUNT = 16e6;
const FUSION_TILE_NODES = 384;

/** The z of the top surface over the scene's extent, from stereo pairs. It is NaN where no two pairs agree. */
export async function measureDenseSurface(context: PipelineContext, scene: Scene): Promise<Grid> {
  const { cacheDirectory } = context;
  const { extent, flightHeightM } = scene;
  const pool = getOrthophotoPool();
  const areaM2 = (extent[2] - extent[0]) * (extent[3] - extent[1]);
  const spacingM = Math.max(CELL_SIZE * flightHeightM, Math.sqrt(areaM2 / MAX_NODE_COUNT));
  const surface = shareGrid(
    createGrid(extent.map((value) => spacingM * Math.round(value / spacingM)) as Bounds, spacingM),
  );

  const pairs = selectStereoPairs(scene).map((indices) => indices.map((index) => scene.views[index]));
  const patchBounds: (Bounds | null)[] = [];
  await runStage(context, [55, 68], [...pairs.keys()], async (index) => {
    patchBounds[index] = await pool.runTask('cachePatch', { cacheDirectory, views: pairs[index], spacingM });
  });

  const corners: number[][] = [];
  for (let top = 0; top < surface.rowCount; top += FUSION_TILE_NODES) {
    for (let left = 0; left < surface.columnCount; left += FUSION_TILE_NODES) corners.push([left, top]);
  }
  await runStage(context, [68, 70], corners, ([left, top]) => {
    const [x, y] = [surface.minX + left * spacingM, surface.minY + top * spacingM];
    const tileBounds: Bounds = [x, y, x + FUSION_TILE_NODES * spacingM, y + FUSION_TILE_NODES * spacingM];
    const photoPairs = pairs
      .filter((_, index) => patchBounds[index] && doBoundsIntersect(patchBounds[index], tileBounds))
      .map((views) => views.map(({ photo }) => photo));
    return pool.runTask('fuseSurfaceTile', {
      cacheDirectory,
      photoPairs,
      surface,
      left,
      top,
      sizeNodes: FUSION_TILE_NODES,
    });
  });
  return surface;
}
