import { getTeamDirectory, removeDirectory } from './platform/dataDirectories.ts';
import type { ServerContext } from './services/serverContext.ts';
import { deleteExpiredData } from './services/media/deleteExpiredData.ts';
import { createJobHandler, type JobHandler } from './platform/jobs/jobHandler.ts';
import { updateCanopy } from './services/canopy/updateCanopy.ts';
import { updateCanopyJob } from './services/layers/canopyJob.ts';
import { createLayerJobHandlers } from './services/layers/layerJobs.ts';
import { cleanUpJob, deleteTeamFilesJob } from './services/maintenanceJobTypes.ts';
import { createMissionJobHandlers } from './services/missions/missionJobs.ts';

export function createJobHandlers(context: ServerContext): JobHandler[] {
  const { dataDirectory } = context.settings;
  return [
    createJobHandler(cleanUpJob, { run: () => deleteExpiredData(context) }),
    createJobHandler(deleteTeamFilesJob, {
      run: ({ teamId }) => removeDirectory(getTeamDirectory(dataDirectory, teamId)),
    }),
    createJobHandler(updateCanopyJob, { run: (key, { signal }) => updateCanopy(context, key, signal) }),
    ...createLayerJobHandlers(context),
    ...createMissionJobHandlers(context),
  ];
}
