import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';

import { getWindowBounds, listGridWindows } from '../math/gridWindow.ts';
import type { Scene } from '../mosaic/scene.ts';
import { selectStereoPairs } from '../stereo/selectStereoPairs.ts';
import type { SurfaceCombination } from '../denseSurface/combineSurfaces.ts';
import { createDenseSurface, getFusedWindow } from '../denseSurface/denseSurface.ts';
import { getOrthophotoPool, type PipelineContext, runStage } from './pipelineContext.ts';

const WINDOW_NODES = 256;

/** Measures the top surface over the extent of `scene` from stereo pairs, and combines it with its tie-point surface. */
export async function measureDenseSurface(context: PipelineContext, scene: Scene): Promise<SurfaceCombination> {
  const { cacheDirectory } = context;
  const pool = getOrthophotoPool();
  const dense = createDenseSurface(scene);

  const pairs = selectStereoPairs(scene).map((indices) => indices.map((index) => scene.views[index]));
  const patchBounds: (Bounds | null)[] = [];
  await runStage(context, [55, 66], [...pairs.entries()], async ([index, views]) => {
    patchBounds[index] = await pool.runTask('cachePatch', { cacheDirectory, views, spacingM: dense.top.spacing });
  });

  const windows = listGridWindows(dense.top, WINDOW_NODES);
  await runStage(context, [66, 68], windows, (window) => {
    const bounds = getWindowBounds(dense.top, getFusedWindow(window));
    const photoPairs = pairs
      .filter((_, index) => patchBounds[index] && doBoundsIntersect(patchBounds[index], bounds))
      .map((views) => views.map(({ photo }) => photo));
    return pool.runTask('fuseSurfaceWindow', { cacheDirectory, photoPairs, dense, window });
  });

  const combination = await pool.runTask('prepareSurfaceCombination', { scene, dense });
  await runStage(context, [68, 70], windows, (window) => {
    const bounds = getWindowBounds(dense.top, window);
    const views = scene.views.filter(({ footprint }) => doBoundsIntersect(footprint, bounds));
    return pool.runTask('combineSurfaceWindow', {
      cacheDirectory,
      combination: { ...combination, scene: { ...combination.scene, views } },
      window,
    });
  });
  return combination;
}
