import { z } from 'zod';

import { getTeamQueueName, type JobType } from '../../platform/jobs/jobQueue.ts';
import type { TeamTransaction } from '../teamTransaction.ts';

const payloadSchema = z.object({
  teamId: z.string(),
  compartmentIds: z.array(z.string()).optional(),
  changedBounds: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])).optional(),
});
export type HeightRecalculation = z.output<typeof payloadSchema>;

export const recalculateHeightsJob: JobType<HeightRecalculation> = {
  name: 'recalculateHeights',
  payloadSchema,
  maxAttempts: 10,
};

/** Recalculates `scope.compartmentIds`, or the compartments that intersect `scope.changedBounds`. */
export function enqueueHeightRecalculation(
  { jobQueue, teamId }: TeamTransaction,
  scope: Omit<HeightRecalculation, 'teamId'>,
): Promise<void> {
  // A team's jobs run serially, so a result from an older layer version never overwrites that of a newer one.
  const queueName = getTeamQueueName(teamId, 'heights');
  return jobQueue.enqueue(recalculateHeightsJob, { teamId, ...scope }, { queueName, priority: -1 });
}
