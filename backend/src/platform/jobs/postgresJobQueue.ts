import { sql } from 'kysely';

import type { Database } from '../database/databaseSchema.ts';
import type { JobQueue } from './jobQueue.ts';

// The column is a smallint.
const MAX_PRIORITY = 32_767;

/** graphile-worker's own limit of 25 attempts stays, because JobHandler.execute enforces maxAttempts. */
export function createPostgresJobQueue(database: Database): JobQueue {
  return {
    async enqueue({ name }, payload, { jobKey = null, queueName = null, priority = 0 } = {}) {
      await sql`
        select id from graphile_worker.add_job(
          ${name}, ${JSON.stringify(payload)}::json,
          job_key => ${jobKey}, queue_name => ${queueName},
          priority => (
            select least(coalesce(max(priority) + 1, ${priority}), ${MAX_PRIORITY}) from graphile_worker.jobs
            where queue_name = ${queueName} and task_identifier = ${name}
              and attempts < max_attempts and (key = ${jobKey}) is not true
          )
        )
      `.execute(database);
    },
  };
}
