import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { queryDatabase } from '../../../../dev/server/databases.ts';
import type { Cluster } from './startCluster.ts';

const CUT_COUNT = 5;
const CUT_INTERVAL_MS = 200;

/** Ends every connection to the cluster's own database, several times over. */
export async function cutDatabaseConnections({ server }: Cluster): Promise<void> {
  for (let cutIndex = 0; cutIndex < CUT_COUNT; cutIndex++) {
    await queryDatabase(
      server.databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    );
    await sleep(CUT_INTERVAL_MS);
  }
}

/** Points the team's media directory at a directory or at a regular file. Unlike chmod, this also stops root. */
export async function setMediaWritable({ server }: Cluster, teamId: string, isWritable: boolean): Promise<void> {
  const mediaPath = dirname(server.context.mediaStore.getFilePath({ teamId, fileId: 'file' }));
  await mkdir(`${mediaPath}.directory`, { recursive: true });
  await writeFile(`${mediaPath}.file`, '');
  await symlink(isWritable ? `${mediaPath}.directory` : `${mediaPath}.file`, `${mediaPath}.link`);
  await rename(`${mediaPath}.link`, mediaPath);
}
