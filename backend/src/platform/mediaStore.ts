import { access, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { flushPath, getTeamDirectory, listEntriesModifiedBefore } from './dataDirectories.ts';

interface FileLocation {
  teamId: string;
  fileId: string;
}

export interface MediaStore {
  getFilePath: (location: FileLocation) => string;
  /** Moves `sourcePath` into the store, and resolves once the file would survive a power failure. */
  storeFile: (location: FileLocation, sourcePath: string) => Promise<void>;
  hasFile: (location: FileLocation) => Promise<boolean>;
  deleteFile: (location: FileLocation) => Promise<void>;
  /** Lists the team's files that were written before the ISO time `cutoff`. */
  listFileIds: (teamId: string, cutoff: string) => Promise<string[]>;
}

export function createDiskMediaStore(dataDirectory: string): MediaStore {
  const getDirectory = (teamId: string): string => join(getTeamDirectory(dataDirectory, teamId), 'media');
  const getFilePath = ({ teamId, fileId }: FileLocation): string => join(getDirectory(teamId), fileId);
  return {
    getFilePath,
    async storeFile(location, sourcePath) {
      const directory = getDirectory(location.teamId);
      await flushPath(sourcePath, 'r+');
      await mkdir(directory, { recursive: true });
      await rename(sourcePath, getFilePath(location));
      // Windows cannot flush a directory.
      if (process.platform !== 'win32') await flushPath(directory, 'r');
    },
    hasFile: (location) =>
      access(getFilePath(location)).then(
        () => true,
        () => false,
      ),
    deleteFile: (location) => rm(getFilePath(location), { force: true }),
    listFileIds: (teamId, cutoff) => listEntriesModifiedBefore(getDirectory(teamId), cutoff),
  };
}
