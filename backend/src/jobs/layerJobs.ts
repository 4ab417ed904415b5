import { recalculateHeightsJob } from '../raster/heights/heightJob.ts';
import { recalculateHeights } from '../raster/heights/recalculateHeights.ts';
import { failLayerImport, importTeamLayer } from '../raster/importTeamLayer.ts';
import { importLayerJob } from '../raster/teamLayers.ts';
import type { ServerContext } from '../serverContext.ts';
import { createJobHandler, type JobHandler } from './jobHandler.ts';

export function createLayerJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createJobHandler(importLayerJob, {
      run: (request, { signal }) => importTeamLayer(context, request, signal),
      handleFailure: (request, error) => failLayerImport(context, request, error),
    }),
    createJobHandler(recalculateHeightsJob, { run: (request) => recalculateHeights(context, request) }),
  ];
}
