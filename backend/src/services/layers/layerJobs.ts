import { recalculateHeightsJob } from './heightJob.ts';
import { recalculateHeights } from './recalculateHeights.ts';
import { failLayerImport, importTeamLayer } from './importTeamLayer.ts';
import { importLayerJob } from './teamLayers.ts';
import type { ServerContext } from '../serverContext.ts';
import { createJobHandler, type JobHandler } from '../../platform/jobs/jobHandler.ts';

export function createLayerJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createJobHandler(importLayerJob, {
      run: (request, { signal }) => importTeamLayer(context, request, signal),
      handleFailure: (request, error) => failLayerImport(context, request, error),
    }),
    createJobHandler(recalculateHeightsJob, { run: (request) => recalculateHeights(context, request) }),
  ];
}
