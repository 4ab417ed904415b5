import { expect, it } from 'vitest';

import { runFaultScenario } from './test/cluster/runFaultScenario.ts';

it('loses no acknowledged change or photo to killed processes, cut connections or failing media writes', async () => {
  const report = await runFaultScenario({ clientCount: 6, workerCount: 1, saveIntervalMs: 500 });
  expect(report).toMatchObject({ lostRecordCount: 0, lostPhotoCount: 0, unexpectedReplies: [] });
  expect(report.photoCount).toBeGreaterThanOrEqual(24);
});
