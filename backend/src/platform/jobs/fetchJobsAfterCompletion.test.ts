import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';

import { fetchJobsAfterCompletion } from './fetchJobsAfterCompletion.ts';

test('nudges a worker after a job of a named queue, until the worker is released', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const [events, worker] = [new EventEmitter(), { nudge: vi.fn() }];
  fetchJobsAfterCompletion(events);

  events.emit('job:complete', { worker, job: { job_queue_id: null } });
  expect(vi.getTimerCount()).toBe(0);
  events.emit('job:complete', { worker, job: { job_queue_id: 1 } });
  vi.advanceTimersToNextTimer();
  events.emit('worker:release', { worker });
  vi.runAllTimers();
  expect(worker.nudge).toHaveBeenCalledOnce();
});
