import { z } from 'zod';

import type { JobType } from '../../platform/jobs/jobQueue.ts';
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

/** A mission's jobs run serially, because they share its cache directory. */
function getQueueName(missionId: string): string {
  return `mission:${missionId}`;
}

/** Photos that arrive while a job waits share that job. */
export function enqueueMatching({ jobQueue, teamId }: TeamTransaction, missionId: string): Promise<void> {
  const options = { queueName: getQueueName(missionId), jobKey: `match:${missionId}` };
  return jobQueue.enqueue(matchMissionPhotosJob, { teamId, missionId }, options);
}

export function enqueueProcessing({ jobQueue }: TeamTransaction, request: ProcessingRequest): Promise<void> {
  return jobQueue.enqueue(processMissionJob, request, { queueName: getQueueName(request.missionId) });
}
