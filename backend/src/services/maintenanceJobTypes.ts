import { z } from 'zod';

import type { JobType } from '../platform/jobs/jobQueue.ts';

export const cleanUpJob: JobType<object> = { name: 'cleanUp', payloadSchema: z.object({}), maxAttempts: 3 };

export const deleteTeamFilesJob: JobType<{ teamId: string }> = {
  name: 'deleteTeamFiles',
  payloadSchema: z.object({ teamId: z.guid() }),
  maxAttempts: 10,
};
