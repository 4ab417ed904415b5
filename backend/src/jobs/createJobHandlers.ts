import { getTeamDirectory, removeDirectory } from '../dataDirectories.ts';
import type { ServerContext } from '../serverContext.ts';
import { deleteExpiredData } from '../services/deleteExpiredData.ts';
import { createJobHandler, type JobHandler } from './jobHandler.ts';
import { createLayerJobHandlers } from './layerJobs.ts';
import { cleanUpJob, deleteTeamFilesJob } from './maintenanceJobTypes.ts';
import { createMissionJobHandlers } from './missionJobs.ts';

export function createJobHandlers(context: ServerContext): JobHandler[] {
  const { dataDirectory } = context.settings;
  return [
    createJobHandler(cleanUpJob, { run: () => deleteExpiredData(context) }),
    createJobHandler(deleteTeamFilesJob, {
      run: ({ teamId }) => removeDirectory(getTeamDirectory(dataDirectory, teamId)),
    }),
    ...createLayerJobHandlers(context),
    ...createMissionJobHandlers(context),
  ];
}
