import { resolve } from 'node:path';

import { createBackup } from '../installation/createBackup.ts';
import { assertDirectoryOwner, prepareInstallation } from '../installation/directoryBinding.ts';
import { restoreBackup } from '../installation/restoreBackup.ts';
import type { StorageCommand } from './command.ts';

function parseDirectory(commandArguments: string[], { usage }: StorageCommand): string {
  const [directory] = commandArguments;
  if (commandArguments.length !== 1 || !directory || directory.startsWith('-'))
    throw new Error(`Usage: npm run admin -- ${usage}`);
  return resolve(directory);
}

export const backupCommand: StorageCommand = {
  name: 'backup',
  usage: 'backup <new directory>',
  async runOnStorage(location, commandArguments, logger) {
    const directory = parseDirectory(commandArguments, backupCommand);
    const { fileCount, damagedPaths } = await createBackup(location, directory, logger);
    console.log(`Wrote and verified ${fileCount} files in ${directory}.`);
    if (damagedPaths.length === 0) return;
    const heading = `The backup can be restored, but these are missing or damaged in ${location.dataDirectory}:`;
    throw new Error([heading, ...damagedPaths].join('\n'));
  },
};

export const restoreCommand: StorageCommand = {
  name: 'restore',
  usage: 'restore <backup directory>',
  async runOnStorage(location, commandArguments, logger) {
    const fileCount = await restoreBackup(location, parseDirectory(commandArguments, restoreCommand), logger);
    console.log(`Restored and verified ${fileCount} files. Start the server on ${location.dataDirectory}.`);
  },
};

export const adoptDirectoryCommand: StorageCommand = {
  name: 'adopt-directory',
  usage: 'adopt-directory',
  async runOnStorage(location, commandArguments, logger) {
    if (commandArguments.length > 0) throw new Error('adopt-directory takes no arguments. Set DATA_DIRECTORY.');
    await assertDirectoryOwner(location.dataDirectory);
    await prepareInstallation(location, logger, { isForced: true });
    console.log(`${location.dataDirectory} is now this database's data directory.`);
  },
};
