import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { getOrthophotoPool, runStage } from './pipelineContext.ts';

const context = { cacheDirectory: '', reportProgress: () => Promise.reject(new Error('report failed')) };

test.each([1, 5000])('stops a stage of %i items after a failed progress report', async (itemCount) => {
  const processItem = vi.fn(() => setImmediate());
  await expect(runStage(context, [0, 50], Array(itemCount).fill(0), processItem)).rejects.toThrow('report failed');
  expect(processItem.mock.calls.length).toBeLessThanOrEqual(2 * getOrthophotoPool().threadCount);
});
