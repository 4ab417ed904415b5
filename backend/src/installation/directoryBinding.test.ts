import { readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase, queryDatabase } from '../../../dev/server/databases.ts';
import { createTestDirectory } from '../../../dev/test/scratchDirectories.ts';
import { createLogger } from '../platform/createLogger.ts';
import { prepareDataDirectory } from '../platform/dataDirectories.ts';
import { assertDirectoryOwner, prepareInstallation } from './directoryBinding.ts';

it('binds a database to one directory, which may move, until the operator adopts another', async () => {
  const root = createTestDirectory();
  const databases = [await createTemporaryDatabase(), await createTemporaryDatabase()];
  for (const { drop } of databases) onTestFinished(drop);
  const openPair = (databaseIndex: number, name: string, isForced = false) =>
    prepareInstallation({ ...databases[databaseIndex], dataDirectory: join(root, name) }, createLogger('silent'), {
      isForced,
    });

  const names = ['first', 'second'];
  const statuses = (await Promise.allSettled(names.map((name) => openPair(0, name)))).map(({ status }) => status);
  expect(statuses.toSorted()).toEqual(['fulfilled', 'rejected']);
  const boundName = names[statuses.indexOf('fulfilled')];
  await expect(openPair(1, boundName)).rejects.toThrow('belongs to another database');

  await rename(join(root, boundName), join(root, 'moved'));
  await expect(openPair(0, boundName)).rejects.toThrow("is not this database's directory");
  await openPair(0, 'moved');
  await openPair(0, 'replacement', true);
  await openPair(0, 'replacement');
});

it('accepts a dump of release 1.0.0 that is restored beside the directory of its upgraded database', async () => {
  const dataDirectory = createTestDirectory();
  const dump = await readFile(join(import.meta.dirname, '../test/fixtures/database-1.0.0.sql'), 'utf8');
  async function openDump(isForced: boolean) {
    const { databaseUrl, drop } = await createTemporaryDatabase();
    onTestFinished(drop);
    await queryDatabase(databaseUrl, dump);
    await prepareInstallation({ databaseUrl, dataDirectory }, createLogger('silent'), { isForced });
  }
  await openDump(true);
  await expect(openDump(false)).resolves.toBeUndefined();
});

it("refuses an account other than the owner of the server's files", async () => {
  const dataDirectory = createTestDirectory();
  await prepareDataDirectory(dataDirectory);
  await assertDirectoryOwner(dataDirectory);
  const ownerId = process.getuid!();
  vi.spyOn(process, 'getuid').mockReturnValueOnce(ownerId + 1);
  await expect(assertDirectoryOwner(dataDirectory)).rejects.toThrow(`user id ${ownerId}`);
});
