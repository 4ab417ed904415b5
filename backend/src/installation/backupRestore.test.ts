import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase, queryDatabase } from '../../../dev/server/databases.ts';
import { createTemporaryDataDirectory } from '../../../dev/server/localServer.ts';
import { addTeamMember, type ApiClient, createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { importLayer, uploadLayer, waitForImport, writeVectorBasemap } from '../../../dev/test/layerFixtures.ts';
import { createDamagePayload, createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
import { createTestDirectory } from '../../../dev/test/scratchDirectories.ts';
import { describeServedContent } from '../../../dev/test/servedContent.ts';
import { startTestServer, type TestServer } from '../../../dev/test/testServer.ts';
import { openDevice } from '../../../src/store/test/TestDevice.ts';
import { createLogger } from '../platform/createLogger.ts';
import { listFiles } from '../platform/diskUsage.ts';
import { addDays } from '../platform/durations.ts';
import { deleteUnreferencedMedia } from '../services/media/deleteUnreferencedMedia.ts';
import { createPhoto } from '../test/createPhoto.ts';
import { createBackup } from './createBackup.ts';
import { restoreBackup } from './restoreBackup.ts';

vi.mock('../platform/diskUsage.ts', { spy: true });

const logger = createLogger('silent');
let server: TestServer;
let anna: ApiClient;
let backupDirectory: string;

beforeEach(async ({ skip }) => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const [{ server_version: serverVersion }] = await queryDatabase(databaseUrl, 'show server_version').finally(drop);
  const dumpVersion = Number(/\d+/.exec(String(spawnSync('pg_dump', ['--version']).stdout))?.[0]);
  skip(!(dumpVersion >= parseInt(serverVersion)), "pg_dump of the server's version is not on PATH");
});

async function startTeamServer({ hasWorker = false } = {}) {
  server = await startTestServer({ hasWorker });
  onTestFinished(() => server.stop());
  anna = await createTeamAdmin(server.url);
  backupDirectory = createTestDirectory();
}

const getLocation = () => ({ databaseUrl: server.databaseUrl, dataDirectory: server.context.settings.dataDirectory });
const backUpServer = () => createBackup(getLocation(), backupDirectory, logger);
const uploadPhoto = async (key: string) =>
  anna.upload('/media', { recordId: randomUUID(), key }, { bytes: await createPhoto() });

/** Replaces the server with one that runs on the restored backup, at the same address. */
async function restoreServer({ hasWorker = false } = {}) {
  await server.stop();
  const [database, dataDirectory] = [await createTemporaryDatabase(), await createTemporaryDataDirectory()];
  await restoreBackup({ ...database, dataDirectory }, backupDirectory, logger);
  const port = Number(new URL(server.url).port);
  server = await startTestServer({ database, port, hasWorker, environment: { DATA_DIRECTORY: dataDirectory } });
}

it('stays consistent when a layer is replaced and a photo is cleaned up during the copy', async () => {
  await startTeamServer({ hasWorker: true });
  const layerPath = await writeVectorBasemap(createTestDirectory());
  const { layerId } = await importLayer(anna, layerPath, { kind: 'basemap' });
  await uploadPhoto('unused');
  vi.mocked(listFiles).mockImplementationOnce(async (directory) => {
    await importLayer(anna, layerPath, { kind: 'basemap', layerId, name: 'Replacement' });
    await server.waitForJobs();
    await deleteUnreferencedMedia(server.context, anna.user.teamId, addDays(new Date(), 1));
    return listFiles(directory);
  });
  expect(await backUpServer()).toMatchObject({ damagedPaths: [] });
  const expected = await describeServedContent(anna);
  expect(expected.records).toMatchObject([{ record: { name: 'Replacement' } }]);

  await restoreServer();
  expect(await describeServedContent(anna)).toEqual(expected);
  expect((await listFiles(backupDirectory)).filter((path) => path.includes('media'))).toEqual([]);
});

it('finishes, after the restore, an import that was waiting', async () => {
  await startTeamServer();
  const { body } = await uploadLayer(anna, await writeVectorBasemap(createTestDirectory()), { kind: 'basemap' });
  await backUpServer();
  await restoreServer({ hasWorker: true });
  expect(await waitForImport(anna, body.layerId)).toMatchObject({ state: 'ready' });
});

it('names damaged photos, and refuses a wrong directory, a used target and a damaged backup', async () => {
  await startTeamServer();
  for (const key of ['first', 'second', 'third']) await uploadPhoto(key);
  const [missingPath, damagedPath] = await listFiles(join(getLocation().dataDirectory, 'teams'));
  await rm(missingPath);
  await writeFile(damagedPath, 'damaged');
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const target = { databaseUrl: database.databaseUrl, dataDirectory: createTestDirectory() };
  const wrongLocation = { ...target, databaseUrl: server.databaseUrl };
  const restoreTo = (location: typeof target) => restoreBackup(location, backupDirectory, logger);

  await expect(createBackup(wrongLocation, backupDirectory, logger)).rejects.toThrow("not this database's directory");
  await expect(restoreTo(target)).rejects.toThrow('not a complete backup');
  expect((await backUpServer()).damagedPaths).toHaveLength(2);
  await expect(backUpServer()).rejects.toThrow('is not empty');
  await expect(restoreTo(wrongLocation)).rejects.toThrow('has tables');
  await expect(restoreTo({ ...getLocation(), databaseUrl: target.databaseUrl })).rejects.toThrow('is not empty');

  await queryDatabase(target.databaseUrl, 'create schema graphile_worker');
  await expect(restoreTo(target)).rejects.toThrow('already exists');
  await writeFile((await listFiles(join(backupDirectory, 'teams')))[0], 'changed');
  await expect(restoreTo(target)).rejects.toThrow('is damaged');
  expect(await readdir(target.dataDirectory)).toEqual([]);
});

it('after a restore, phones resend later work and keep unsent work', async () => {
  await startTeamServer();
  const property = await anna.save('property', createPropertyPayload());
  const photo = await createPhoto();
  const damage = await anna.save('damageRecord', createDamagePayload(property.id, { photoKeys: ['photo'] }));
  await anna.upload('/media', { recordId: damage.id, key: 'photo' }, { bytes: photo });
  const phones = [await openDevice(anna), await openDevice(await addTeamMember(anna))];
  const epochs = [(await anna.pullAll()).databaseEpoch];

  await backUpServer();

  const laterProperty = await phones[0].saveRecord('property', createPropertyPayload({ name: 'After the backup' }));
  await phones[0].saveRecord('damageRecord', { ...damage, note: 'After the backup' });
  for (const phone of phones) {
    await phone.completeSync();
    phone.setConnected(false);
  }
  const unsentDamage = await phones[1].saveRecord(
    'damageRecord',
    createDamagePayload(laterProperty.id, { note: 'Unsent' }),
  );

  await restoreServer();
  expect(await anna.findRecord('property', laterProperty.id)).toBeUndefined();
  expect((await anna.request('GET', '/media/photo')).bytes.equals(photo)).toBe(true);

  for (const phone of phones.toReversed()) {
    await phone.completeSync();
    expect(phone.status).toMatchObject({ pendingCount: 0, rejectedCount: 0, noticeCount: 0 });
    expect(phone.getRecord('damageRecord', unsentDamage.id)).toMatchObject({ note: 'Unsent' });
  }
  expect(await anna.findRecord('property', laterProperty.id)).toMatchObject({ name: 'After the backup' });
  expect(await anna.findRecord('damageRecord', damage.id)).toMatchObject({ note: 'After the backup' });

  epochs.push((await anna.pullAll()).databaseEpoch);
  const dumpPath = join(backupDirectory, 'database.dump');
  await promisify(execFile)('pg_restore', [
    '--clean',
    '--single-transaction',
    `--dbname=${server.databaseUrl}`,
    dumpPath,
  ]);
  epochs.push((await anna.pullAll()).databaseEpoch);
  // Recovery from a base backup or a snapshot empties unlogged tables.
  await queryDatabase(server.databaseUrl, 'truncate database_epoch');
  epochs.push((await anna.pullAll()).databaseEpoch);
  expect(new Set(epochs).size).toBe(4);
});
