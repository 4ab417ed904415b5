import { expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createJobHandler } from './jobHandler.ts';

const jobError = new Error('disk is full');

function createFailingJob() {
  const callbacks = { run: vi.fn().mockRejectedValue(jobError), handleFailure: vi.fn() };
  const { execute } = createJobHandler({ name: 'example', payloadSchema: z.string(), maxAttempts: 2 }, callbacks);
  const runAttempt = (attemptNumber: number) =>
    execute('payload', { attemptNumber, signal: new AbortController().signal });
  return { ...callbacks, runAttempt };
}

it('asks for a retry until the last attempt, which reports the failure', async () => {
  const { runAttempt, handleFailure } = createFailingJob();
  await expect(runAttempt(1)).rejects.toBe(jobError);
  expect(await runAttempt(2)).toEqual({ error: jobError });
  expect(handleFailure).toHaveBeenCalledExactlyOnceWith('payload', jobError);
});

it('reports the failure without running again when the last attempt killed its worker', async () => {
  const { runAttempt, run, handleFailure } = createFailingJob();
  await runAttempt(3);
  expect(run).not.toHaveBeenCalled();
  expect(handleFailure).toHaveBeenCalledOnce();
});
