import type { Worker, WorkerEvents } from 'graphile-worker';

const FETCH_DELAYS_MS = [5, 20, 100];

/**
 * graphile-worker fetches a worker's next job before the queue of its last one is unlocked, and reports no unlocking.
 * Without further fetches, the next job of that queue would wait for the poll interval.
 */
export function fetchJobsAfterCompletion(events: WorkerEvents): void {
  const releasedWorkers = new WeakSet<Worker>();
  events.on('worker:release', ({ worker }) => releasedWorkers.add(worker));
  events.on('job:complete', ({ worker, job }) => {
    if (job.job_queue_id === null) return;
    for (const delayMs of FETCH_DELAYS_MS) {
      setTimeout(() => releasedWorkers.has(worker) || worker.nudge(), delayMs).unref();
    }
  });
}
