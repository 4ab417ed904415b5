import type { Pool } from 'pg';
import type { Logger } from 'pino';

const HEARTBEATS_PER_TIMEOUT = 6;

/**
 * graphile-worker leaves the jobs of a killed worker locked for four hours. Every worker therefore renews a row, and
 * unlocks the jobs of workers whose rows have expired. Returns the function that stops the heartbeat.
 */
export function startWorkerHeartbeat(pool: Pool, workerId: string, timeoutSeconds: number, logger: Logger): () => void {
  let lastFailureTimeMs = -Infinity;

  async function sendHeartbeat(): Promise<void> {
    try {
      await pool.query(
        `insert into worker_heartbeats values ($1, now() + $2 * interval '1 second')
         on conflict (worker_id) do update set expires_at = excluded.expires_at`,
        [workerId, timeoutSeconds],
      );
      // After a database outage the rows of running workers have expired too, until they have had time to renew them.
      if (performance.now() - lastFailureTimeMs < timeoutSeconds * 1000) return;
      await pool.query(
        `with expired as (delete from worker_heartbeats where expires_at < now() returning worker_id)
         select graphile_worker.force_unlock_workers(array_agg(worker_id)) from expired having count(*) > 0`,
      );
    } catch (error) {
      lastFailureTimeMs = performance.now();
      logger.warn({ err: error }, 'worker heartbeat failed');
    }
  }

  void sendHeartbeat();
  const timer = setInterval(sendHeartbeat, (timeoutSeconds * 1000) / HEARTBEATS_PER_TIMEOUT);
  return () => clearInterval(timer);
}
