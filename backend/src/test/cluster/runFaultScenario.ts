import { setTimeout as sleep } from 'node:timers/promises';

import { createPropertyPayload } from '../../../../dev/test/recordPayloads.ts';
import { seedTeamClients } from '../../../../dev/test/seedTeamClients.ts';
import { cleanUpJob } from '../../services/maintenanceJobTypes.ts';
import { createPhoto } from '../createPhoto.ts';
import { cutDatabaseConnections, setMediaWritable } from './clusterFaults.ts';
import { FieldClient } from './FieldClient.ts';
import { type Cluster, startCluster } from './startCluster.ts';

const WAIT_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

interface Scenario {
  clientCount: number;
  workerCount: number;
  /** Each client waits this long between damage records. */
  saveIntervalMs: number;
}

async function waitUntil(description: string, isMet: () => boolean): Promise<void> {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!isMet()) {
    if (performance.now() > deadlineMs) throw new Error(`timed out after ${WAIT_TIMEOUT_MS} ms until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Injects the faults one at a time. After each, every client must complete another record and photo. */
async function injectFaults(cluster: Cluster, clients: FieldClient[]) {
  const { teamId } = clients[0].api.user;
  const countRetries = () => clients.reduce((sum, { retryCount }) => sum + retryCount, 0);
  const faults = {
    'API process killed': cluster.restartApiProcess,
    'Worker process killed': async () => {
      const startCount = cluster.jobRunnerPids.length;
      process.kill(cluster.jobRunnerPids[0], 'SIGKILL');
      await waitUntil('the worker restarts', () => cluster.jobRunnerPids.length > startCount);
    },
    'Database connections cut': () => cutDatabaseConnections(cluster),
    'Media writes fail': async () => {
      const initialRetryCount = countRetries();
      await setMediaWritable(cluster, teamId, false);
      await waitUntil('uploads fail', () => countRetries() >= initialRetryCount + clients.length);
      await setMediaWritable(cluster, teamId, true);
    },
  };

  const retryCountsByFault: Record<string, number> = {};
  for (const [name, injectFault] of Object.entries(faults)) {
    const initialRetryCount = countRetries();
    await injectFault();
    const photoCounts = clients.map((client) => client.acknowledgedPhotosByKey.size);
    await waitUntil(`service resumes after "${name}"`, () =>
      clients.every((client, index) => client.acknowledgedPhotosByKey.size > photoCounts[index]),
    );
    await cluster.server.context.jobQueue.enqueue(cleanUpJob, {});
    await cluster.server.waitForJobs();
    retryCountsByFault[name] = countRetries() - initialRetryCount;
  }
  return retryCountsByFault;
}

async function countLosses(clients: FieldClient[]) {
  const { api } = clients[0];
  const recordIds = clients.flatMap((client) => client.acknowledgedRecordIds);
  const photos = clients.flatMap((client) => [...client.acknowledgedPhotosByKey]);
  const storedIds = new Set((await api.pullAll()).records.map(({ record }) => record.id));
  for (const client of clients) {
    await waitUntil('every client has every record', () => client.listReceivedRecordIds().size === storedIds.size);
  }
  let lostPhotoCount = 0;
  for (const [key, bytes] of photos)
    if (!(await api.request('GET', `/media/${key}`)).bytes.equals(bytes)) lostPhotoCount++;
  return {
    recordCount: recordIds.length,
    photoCount: photos.length,
    lostRecordCount: recordIds.filter((id) => !storedIds.has(id)).length,
    lostPhotoCount,
    unexpectedReplies: clients.flatMap((client) => client.unexpectedReplies),
  };
}

/** Runs a team's field work against two API processes while faults occur. Throws if service does not resume unaided. */
export async function runFaultScenario({ clientCount, workerCount, saveIntervalMs }: Scenario) {
  const cluster = await startCluster({ workerCount, workerTimeoutSeconds: 5 });
  const abortController = new AbortController();
  let isWorking = true;
  try {
    const apiClients = await seedTeamClients(cluster.server, Array(clientCount).fill('Surveyor'));
    const property = await apiClients[0].save('property', createPropertyPayload());
    await setMediaWritable(cluster, apiClients[0].user.teamId, true);
    const photo = await createPhoto();
    const clients = apiClients.map(
      (api, index) =>
        new FieldClient(api, index % 2 ? cluster.urls : cluster.urls.toReversed(), abortController.signal),
    );
    const fieldWork = Promise.all(
      clients.map(async (client, index) => {
        void client.followLiveFeed();
        await sleep((saveIntervalMs * index) / clientCount);
        for (; isWorking; await sleep(saveIntervalMs)) await client.recordDamage(property.id, photo);
      }),
    );
    const [retryCountsByFault] = await Promise.all([
      injectFaults(cluster, clients).finally(() => (isWorking = false)),
      fieldWork,
    ]);
    return { retryCountsByFault, ...(await countLosses(clients)) };
  } finally {
    abortController.abort();
    await cluster.stop();
  }
}
