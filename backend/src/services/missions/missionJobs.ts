import { matchMissionPhotosJob, processMissionJob } from './missionJobTypes.ts';
import { failMission } from './missionStates.ts';
import { matchMissionPhotos, processMission } from './processMission.ts';
import type { ServerContext } from '../serverContext.ts';
import { createJobHandler, type JobHandler } from '../../platform/jobs/jobHandler.ts';

export function createMissionJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createJobHandler(matchMissionPhotosJob, { run: (key, { signal }) => matchMissionPhotos(context, key, signal) }),
    createJobHandler(processMissionJob, {
      run: (request, { signal }) => processMission(context, request, signal),
      handleFailure: (request) => failMission(context, request),
    }),
  ];
}
