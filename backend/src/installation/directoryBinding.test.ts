import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/server/databases.ts';
import { createTestDirectory } from '../../../dev/test/scratchDirectories.ts';
import { createLogger } from '../platform/createLogger.ts';
import { prepareInstallation } from './directoryBinding.ts';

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
