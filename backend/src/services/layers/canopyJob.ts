import { z } from 'zod';

import { getTeamQueueName, type JobQueue, type JobType } from '../../platform/jobs/jobQueue.ts';

const payloadSchema = z.object({ teamId: z.string(), propertyId: z.string() });

export type PropertyKey = z.output<typeof payloadSchema>;

export const updateCanopyJob: JobType<PropertyKey> = { name: 'updateCanopy', payloadSchema, maxAttempts: 5 };

export function enqueueCanopyUpdate(jobQueue: JobQueue, key: PropertyKey): Promise<void> {
  return jobQueue.enqueue(updateCanopyJob, key, {
    jobKey: `canopy:${key.propertyId}`,
    queueName: getTeamQueueName(key.teamId, 'layers'),
  });
}
