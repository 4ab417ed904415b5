import { Logger, run } from 'graphile-worker';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { uploadLayer, writeRaster } from '../../dev/test/layerFixtures.ts';
import { createSuiteDirectory } from '../../dev/test/scratchDirectories.ts';
import { seedTeamClients } from '../../dev/test/seedTeamClients.ts';
import { startTestServer } from '../../dev/test/testServer.ts';
import { enqueueCanopyUpdate } from './services/layers/canopyJob.ts';
import { enqueueMatching, enqueueProcessing } from './services/missions/missionJobTypes.ts';
import { createPhoto } from './test/createPhoto.ts';

const rasterPath = await writeRaster(createSuiteDirectory(), () => 20, { widthPx: 16, heightPx: 16 });
const server = await startTestServer();
const { jobQueue, settings } = server.context;
const [[busyClient], [otherClient]] = await Promise.all([1, 2].map(() => seedTeamClients(server, ['Anna'])));
afterAll(() => server.stop());

const JOB_CREATORS = {
  processMission: ({ user: { teamId } }) => enqueueProcessing({ jobQueue }, { teamId, missionId: randomUUID() }),
  matchMissionPhotos: ({ user: { teamId } }) => enqueueMatching({ jobQueue, teamId }, randomUUID()),
  importLayer: (client) => uploadLayer(client, rasterPath),
  updateCanopy: ({ user: { teamId } }) => enqueueCanopyUpdate(jobQueue, { teamId, propertyId: randomUUID() }),
};

async function runJobs(concurrency, runJob) {
  const taskList = Object.fromEntries(Object.keys(JOB_CREATORS).map((name) => [name, runJob]));
  const logger = new Logger(() => () => {});
  const runner = await run({
    connectionString: server.databaseUrl,
    concurrency,
    taskList,
    logger,
    pollInterval: 20,
    noHandleSignals: true,
  });
  await server.waitForJobs().finally(runner.stop);
}

it("runs a team's job while none of another team's jobs ends", async () => {
  for (const createJob of Object.values(JOB_CREATORS))
    for (let index = 0; index < 3; index++) await createJob(busyClient);
  await JOB_CREATORS.processMission(otherClient);
  let releaseJobs;
  const release = new Promise((resolve) => (releaseJobs = resolve));
  const startedTeamIds = [];
  const completion = runJobs(settings.workerConcurrency, ({ teamId }) => startedTeamIds.push(teamId) && release);
  await expect
    .poll(() => startedTeamIds, { timeout: 30_000 })
    .toContain(otherClient.user.teamId)
    .finally(releaseJobs);
  await completion;
});

it.each(Object.keys(JOB_CREATORS))(
  "runs a team's %s job after one of another team's backlog, which keeps its order",
  async (name) => {
    for (const client of [busyClient, busyClient, busyClient, otherClient]) await JOB_CREATORS[name](client);
    const jobIds = [];
    await runJobs(1, (_, { job }) => void jobIds.push(Number(job.id)));
    expect(jobIds.map((id) => id - jobIds[0])).toEqual([0, 3, 1, 2]);
  },
);

/** The number of the busy team's requests that were answered before the other team's, which was sent after them. */
async function countEarlierReplies(requestCount, sendRequest) {
  let replyCount = 0;
  const replies = Array.from({ length: requestCount }, () => sendRequest(busyClient).finally(() => replyCount++));
  await Promise.race(replies);
  const otherReply = await sendRequest(otherClient);
  const earlierCount = replyCount;
  expect(new Set([otherReply, ...(await Promise.all(replies))].map(({ status }) => status))).toEqual(new Set([200]));
  return earlierCount;
}

it("serves a thumbnail ahead of another team's 50", async () => {
  const bytes = await createPhoto({ width: 1600, height: 1200 });
  for (const client of [busyClient, otherClient])
    await client.upload('/media', { recordId: randomUUID(), key: 'photo' }, { bytes });
  expect(await countEarlierReplies(50, (client) => client.request('GET', '/media/photo?width=900'))).toBeLessThan(25);
});

it("serves a preview ahead of another team's previews", async () => {
  const bytes = `number,age\n${'1,50\n'.repeat(4_000)}`;
  const sendPreview = (client) => client.upload('/imports/preview', {}, { bytes, fileName: 'stands.csv' });
  await Promise.all([busyClient, otherClient].map(sendPreview));
  expect(await countEarlierReplies(40, sendPreview)).toBeLessThan(30);
});
