import { execFile, spawnSync } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, queryDatabase } from '../../../../dev/server/databases.ts';
import { createTemporaryDataDirectory } from '../../../../dev/server/localServer.ts';
import { addTeamMember, createTeamAdmin } from '../../../../dev/test/apiClient.ts';
import { createDamagePayload, createPropertyPayload } from '../../../../dev/test/recordPayloads.ts';
import { startTestServer } from '../../../../dev/test/testServer.ts';
import { openDevice } from '../../../../src/store/test/TestDevice.ts';
import { createPhoto } from '../../test/createPhoto.ts';

const runCommand = promisify(execFile);

/** pg_dump refuses a server of a later major version. */
async function canDumpDatabase(databaseUrl: string): Promise<boolean> {
  const [{ server_version: serverVersion }] = await queryDatabase(databaseUrl, 'show server_version');
  return Number(/\d+/.exec(String(spawnSync('pg_dump', ['--version']).stdout))?.[0]) >= parseInt(serverVersion);
}

it('after the documented backup and restore, phones resend later work and keep unsent work', async ({ skip }) => {
  let server = await startTestServer();
  onTestFinished(() => server.stop());
  skip(!(await canDumpDatabase(server.databaseUrl)), "pg_dump of the server's version is not on PATH");
  const backupDirectory = await createTemporaryDataDirectory();
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const [dumpPath, filesPath] = [join(backupDirectory, 'latvus.dump'), join(backupDirectory, 'files')];

  const anna = await createTeamAdmin(server.url);
  const property = await anna.save('property', createPropertyPayload());
  const photo = await createPhoto();
  const damage = await anna.save('damageRecord', createDamagePayload(property.id, { photoKeys: ['photo'] }));
  await anna.upload('/media', { recordId: damage.id, key: 'photo' }, { bytes: photo });
  const phones = [await openDevice(anna), await openDevice(await addTeamMember(anna))];
  const epochs = [(await anna.pullAll()).databaseEpoch];

  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.databaseUrl]);
  await cp(server.context.settings.dataDirectory, filesPath, { recursive: true });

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

  await server.stop();
  const database = await createTemporaryDatabase();
  const restoreArguments = ['--no-owner', '--single-transaction', `--dbname=${database.databaseUrl}`, dumpPath];
  await runCommand('pg_restore', restoreArguments);
  server = await startTestServer({ database, port: Number(new URL(server.url).port) });
  await cp(filesPath, server.context.settings.dataDirectory, { recursive: true });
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
  await runCommand('pg_restore', ['--clean', ...restoreArguments]);
  epochs.push((await anna.pullAll()).databaseEpoch);
  // Recovery from a base backup or a snapshot empties unlogged tables.
  await queryDatabase(database.databaseUrl, 'truncate database_epoch');
  epochs.push((await anna.pullAll()).databaseEpoch);
  expect(new Set(epochs).size).toBe(4);
});
