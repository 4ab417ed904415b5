import { z } from 'zod';

import { getTeamQueueName, type JobType } from '../../platform/jobs/jobQueue.ts';
import type { TeamTransaction } from '../teamTransaction.ts';

const missionKeySchema = z.object({ teamId: z.string(), missionId: z.string() });
const processingRequestSchema = missionKeySchema.extend({
  layerId: z.string(),
  acceptsWorseResult: z.boolean().default(false),
});

export type MissionKey = z.output<typeof missionKeySchema>;
export type ProcessingRequest = z.output<typeof processingRequestSchema>;

/** Needs no retry: processing does whatever this job has left undone. */
export const matchMissionPhotosJob: JobType<MissionKey> = {
  name: 'matchMissionPhotos',
  payloadSchema: missionKeySchema,
  maxAttempts: 1,
};

export const processMissionJob: JobType<ProcessingRequest> = {
  name: 'processMission',
  payloadSchema: processingRequestSchema,
  maxAttempts: 3,
};

/** Photos that arrive while a job waits share that job. */
export function enqueueMatching({ jobQueue, teamId }: TeamTransaction, missionId: string): Promise<void> {
  const options = { queueName: getTeamQueueName(teamId, 'flights'), jobKey: `match:${missionId}` };
  return jobQueue.enqueue(matchMissionPhotosJob, { teamId, missionId }, options);
}

/** Must be in the queue of the matching jobs, whose cache directory it shares. */
export function enqueueProcessing({ jobQueue }: TeamTransaction, request: ProcessingRequest): Promise<void> {
  return jobQueue.enqueue(processMissionJob, request, { queueName: getTeamQueueName(request.teamId, 'flights') });
}
