import { setImmediate } from 'node:timers/promises';

import type { JobHandler } from '@latvus/backend/platform/jobs/jobHandler.ts';
import type { JobOptions, JobQueue, JobType } from '@latvus/backend/platform/jobs/jobQueue.ts';
import type { ServerContext } from '@latvus/backend/services/serverContext.ts';

const CONCURRENCY = 3;
const RETRY_DELAY_MS = 50;

interface Job extends JobOptions {
  name: string;
  payloadJson: string;
  runTimeMs: number;
  attemptCount: number;
}

/** Jobs wait until startWorker is called. */
export class MemoryJobQueue implements JobQueue {
  private waitingJobs: Job[] = [];
  private readonly runningJobs = new Map<Job, Promise<void>>();
  private readonly abortController = new AbortController();
  private worker: { handlers: JobHandler[]; logger: ServerContext['logger'] } | undefined;
  private wakeTimer: NodeJS.Timeout | undefined;

  async enqueue<Payload>({ name }: JobType<Payload>, payload: Payload, options: JobOptions = {}): Promise<void> {
    const { jobKey, queueName } = options;
    this.waitingJobs = this.waitingJobs.filter((job) => jobKey === undefined || job.jobKey !== jobKey);
    const queuedPriorities = [...this.waitingJobs, ...this.runningJobs.keys()].flatMap((job) =>
      queueName && job.queueName === queueName && job.name === name ? (job.priority ?? 0) : [],
    );
    const priority = queuedPriorities.length > 0 ? Math.max(...queuedPriorities) + 1 : options.priority;
    const runTimeMs = performance.now();
    this.waitingJobs.push({
      ...options,
      priority,
      name,
      payloadJson: JSON.stringify(payload),
      runTimeMs,
      attemptCount: 0,
    });
    this.startDueJobs();
  }

  countJobs(): number {
    return this.waitingJobs.length + this.runningJobs.size;
  }

  startWorker(handlers: JobHandler[], logger: ServerContext['logger']): void {
    this.worker = { handlers, logger };
    this.startDueJobs();
  }

  async stopWorker(): Promise<void> {
    this.worker = undefined;
    clearTimeout(this.wakeTimer);
    this.abortController.abort();
    await Promise.all(this.runningJobs.values());
  }

  private startDueJobs(): void {
    if (!this.worker) return;
    const nowMs = performance.now();
    for (const job of this.waitingJobs.toSorted((first, second) => (first.priority ?? 0) - (second.priority ?? 0))) {
      const isQueueBusy =
        job.queueName && [...this.runningJobs.keys()].some(({ queueName }) => queueName === job.queueName);
      if (job.runTimeMs > nowMs || isQueueBusy || this.runningJobs.size >= CONCURRENCY) continue;
      this.waitingJobs = this.waitingJobs.filter((waitingJob) => waitingJob !== job);
      const completion = setImmediate()
        .then(() => this.runJob(job))
        .finally(() => {
          this.runningJobs.delete(job);
          this.startDueJobs();
        });
      this.runningJobs.set(job, completion);
    }
    clearTimeout(this.wakeTimer);
    const delaysMs = this.waitingJobs.map(({ runTimeMs }) => runTimeMs - nowMs).filter((delayMs) => delayMs > 0);
    if (delaysMs.length > 0) this.wakeTimer = setTimeout(() => this.startDueJobs(), Math.min(...delaysMs));
  }

  private async runJob(job: Job): Promise<void> {
    if (!this.worker) return;
    const { handlers, logger } = this.worker;
    const handler = handlers.find(({ name }) => name === job.name);
    if (!handler) throw new Error(`job ${job.name} has no handler`);
    const execution = { attemptNumber: ++job.attemptCount, signal: this.abortController.signal };
    try {
      const failure = await handler.execute(JSON.parse(job.payloadJson), execution);
      if (failure) logger.error({ err: failure.error, jobName: job.name }, 'job failed permanently');
    } catch (error) {
      logger.warn({ err: error, jobName: job.name }, 'job attempt failed');
      this.waitingJobs.push({ ...job, runTimeMs: performance.now() + RETRY_DELAY_MS * 2 ** job.attemptCount });
    }
  }
}
