import { join } from 'node:path';

import { getTemporaryRoot, listEntriesModifiedBefore, removeDirectory } from '../../platform/dataDirectories.ts';
import { addDays } from '../../platform/durations.ts';
import { HISTORY_LIFETIME_DAYS } from '../../repositories/historyRepository.ts';
import { deleteExpiredFlights } from './deleteExpiredFlights.ts';
import { deleteUnreferencedMedia } from './deleteUnreferencedMedia.ts';
import type { ServerContext } from '../serverContext.ts';

const FILE_RETENTION_DAYS = 30;

export async function deleteExpiredData(context: ServerContext): Promise<void> {
  const { sessions, invitations, notices, outcomes, teams } = context.repositories;
  const now = context.clock.now().toISOString();
  for (const repository of [sessions, invitations, notices, outcomes]) await repository.deleteExpired(now);
  await context.repositories.histories.deleteExpired(now, addDays(now, -HISTORY_LIFETIME_DAYS));

  const temporaryRoot = getTemporaryRoot(context.settings.dataDirectory);
  for (const name of await listEntriesModifiedBefore(temporaryRoot, addDays(now, -1))) {
    await removeDirectory(join(temporaryRoot, name));
  }

  const cutoff = addDays(now, -FILE_RETENTION_DAYS);
  for (const teamId of await teams.listIds()) {
    await deleteExpiredFlights(context, teamId, cutoff);
    await deleteUnreferencedMedia(context, teamId, cutoff);
  }
}
