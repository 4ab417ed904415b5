import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createWorkerPool } from './createWorkerPool.ts';

test('runs a named export of a TypeScript module in a worker thread', async () => {
  const pool = createWorkerPool(new URL('./test/exampleWorker.ts', import.meta.url));
  onTestFinished(() => pool.destroy());

  expect(await pool.runTask('projectPosition', [0, 0])).toEqual({
    isMainThread: false,
    point: [0.5, 0.5],
    directory: join(import.meta.dirname, 'test'),
  });
});

test('rejects a task with the error that kept its module from loading', async () => {
  const pool = createWorkerPool(new URL('./test/missingWorker.ts', import.meta.url));
  onTestFinished(() => pool.destroy());

  await expect(pool.runTask('projectPosition', [0, 0])).rejects.toThrow('Cannot find module');
});
