import { expect, onTestFinished, test } from 'vitest';

import type { TeamResponse } from '@latvus/domain/api/accounts.ts';
import type { PullResponse } from '@latvus/domain/api/sync.ts';

import { startFakeServer } from '../fakeServer/startFakeServer.ts';
import { createTestDirectory } from '../test/scratchDirectories.ts';
import { createStandCollection, DEMO_PROPERTIES } from './demoProperties.ts';
import { createSeedClient } from './seed/seedClient.ts';
import { authenticateLogin } from './seed/seedContext.ts';
import { seedDemoForest } from './seedDemoForest.ts';
import { TEST_LOGINS } from './testLogins.ts';

test('interrupted runs continue without duplicating or rewriting records', async () => {
  const server = await startFakeServer({ hasWorker: false });
  const outputDirectory = createTestDirectory();
  onTestFinished(() => server.stop());
  async function seedUntil(pathPrefix: string) {
    server.faults.add({ type: 'fail' }, { pathPrefix });
    await expect(seedDemoForest({ apiUrl: server.url, outputDirectory })).rejects.toThrow(pathPrefix);
    server.faults.clear();
  }

  await seedUntil('/team/join');
  await seedUntil('/media');
  // All records exist before the first mission request; the rendering and processing after it take a minute.
  await seedUntil('/missions');
  const client = createSeedClient(server.url, (await authenticateLogin(server.url, TEST_LOGINS[1]))?.token);
  const { records } = await client.sendRequest<PullResponse>('/sync/pull');
  await seedUntil('/missions');

  expect((await client.sendRequest<PullResponse>('/sync/pull')).records).toEqual(records);
  expect((await client.sendRequest<TeamResponse>('/team')).members).toHaveLength(2);
  const recordCounts: Record<string, number> = {};
  for (const { entity } of records) recordCounts[entity] = (recordCounts[entity] ?? 0) + 1;
  expect(recordCounts).toEqual({
    property: 3,
    compartment: DEMO_PROPERTIES.flatMap((property) => createStandCollection(property).features).length,
    action: 9,
    proposal: 3,
    damageRecord: 4,
    samplePlot: 9,
    siteMarker: 12,
    priceList: 1,
    flightMission: 2,
  });
});
