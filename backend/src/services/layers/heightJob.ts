import { z } from 'zod';

import type { JobType } from '../../platform/jobs/jobQueue.ts';
import type { TeamTransaction } from '../teamTransaction.ts';

const payloadSchema = z.object({ teamId: z.string(), compartmentIds: z.array(z.string()).optional() });
export type HeightRecalculation = z.output<typeof payloadSchema>;

export const recalculateHeightsJob: JobType<HeightRecalculation> = {
  name: 'recalculateHeights',
  payloadSchema,
  maxAttempts: 10,
};

/** Without `compartmentIds`, all of the team's compartments are recalculated. */
export function enqueueHeightRecalculation(
  { jobQueue, teamId }: TeamTransaction,
  compartmentIds?: string[],
): Promise<void> {
  // A team's jobs run serially, so a result from an older layer version never overwrites that of a newer one.
  const queueName = `heights:${teamId}`;
  return jobQueue.enqueue(recalculateHeightsJob, { teamId, compartmentIds }, { queueName, priority: -1 });
}
