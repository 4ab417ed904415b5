import { readdir } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';

import { spawnServer } from '../../../../dev/server/spawnServer.ts';
import { createTeamAdmin } from '../../../../dev/test/apiClient.ts';
import { startTestServer } from '../../../../dev/test/testServer.ts';
import { createMission } from '../../processing/orthophoto/test/missionClient.ts';
import { createFlatPhoto, getGridPosition } from '../../processing/orthophoto/test/testPhotos.ts';
import { getCacheDirectory } from './missionFiles.ts';

const WAIT_OPTIONS = { timeout: 100_000, interval: 20 };

test(
  'matches photos during the upload, and finishes a mission whose worker was killed',
  { timeout: 300_000 },
  async () => {
    const { url, databaseUrl, context, stop } = await startTestServer();
    onTestFinished(stop);
    const { dataDirectory } = context.settings;
    const spawnWorker = async () => {
      const worker = await spawnServer({
        databaseUrl,
        dataDirectory,
        role: 'worker',
        environment: { WORKER_TIMEOUT_SECONDS: '3' },
      });
      onTestFinished(worker.stop);
      return worker;
    };
    const firstWorker = await spawnWorker();
    const mission = await createMission(await createTeamAdmin(url));
    await mission.uploadPhotos(
      Array.from({ length: 20 }, (_, index) => createFlatPhoto(getGridPosition(index), 1200, 800)),
    );
    const listCache = () => readdir(getCacheDirectory(dataDirectory, mission.id));
    await vi.waitFor(
      async () => expect(await listCache()).toContainEqual(expect.stringMatching(/matches$/)),
      WAIT_OPTIONS,
    );

    await mission.requestProcessing();
    await vi.waitUntil(async () => (await mission.getRecord()).progressPct > 0, WAIT_OPTIONS);
    await firstWorker.kill();
    expect(await mission.getRecord()).toMatchObject({ state: 'processing' });

    await spawnWorker();
    expect(await mission.waitForResult()).toMatchObject({ state: 'ready', processingReport: { usedPhotoCount: 20 } });
  },
);
