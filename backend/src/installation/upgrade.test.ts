import { unzipSync } from 'fflate';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, queryDatabase } from '../../../dev/server/databases.ts';
import { ApiClient } from '../../../dev/test/apiClient.ts';
import { createTestDirectory } from '../../../dev/test/scratchDirectories.ts';
import { describeServedContent } from '../../../dev/test/servedContent.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import type { Settings } from '../platform/settings.ts';
import { cleanUpJob } from '../services/maintenanceJobTypes.ts';
import { startPostgresWorker } from '../startPostgresWorker.ts';
import { FIXTURE_LOGIN } from '../test/fixtures/seedFixture.ts';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../test/fixtures');
const archiveNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.zip'));

it.each(archiveNames)('serves %s as its own release did, and finishes its waiting jobs', async (archiveName) => {
  const root = createTestDirectory();
  for (const [path, bytes] of Object.entries(unzipSync(readFileSync(join(FIXTURE_DIRECTORY, archiveName))))) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), bytes);
  }
  const { writtenAt, content } = JSON.parse(readFileSync(join(root, 'served.json'), 'utf8'));
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  await queryDatabase(database.databaseUrl, readFileSync(join(root, 'database.sql'), 'utf8'));
  const clock = { now: () => new Date(writtenAt) };
  const startServer = (name: string) =>
    startTestServer({ database, clock, environment: { DATA_DIRECTORY: join(root, name) } });

  await expect(startServer('other')).rejects.toThrow('Correct DATA_DIRECTORY');
  const { url, context, waitForJobs, stop } = await startServer('data');
  onTestFinished(stop);
  const anna = new ApiClient(url);
  Object.assign(anna, await anna.requestBody('POST', '/auth/login', FIXTURE_LOGIN));
  const opened = await describeServedContent(anna);
  expect(opened).toMatchObject(content);
  expect(statSync(join(root, 'data', 'teams')).mode & 0o077).toBe(0);

  onTestFinished((await startPostgresWorker(context, context.settings as Settings)).stop);
  await context.jobQueue.enqueue(cleanUpJob, {});
  await waitForJobs();
  const deletedFlight = opened.records.find(({ entity, record }) => entity === 'flightMission' && record.deleted)!;
  await anna.save('flightMission', { ...deletedFlight.record, deleted: false });

  const { records, importByLayerId, hashByUrl } = await describeServedContent(anna);
  expect(hashByUrl).toMatchObject(content.hashByUrl);
  expect(Object.values(importByLayerId)).toContainEqual(expect.objectContaining({ name: 'Waiting', state: 'ready' }));
  expect(records.filter(({ entity }) => entity === 'flightMission')).toMatchObject(
    Array(3).fill({ record: { state: 'ready', uploadedPhotoCount: 20, deleted: false } }),
  );
});
