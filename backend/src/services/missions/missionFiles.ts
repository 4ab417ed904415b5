import { join } from 'node:path';

import { getTemporaryRoot } from '../../platform/dataDirectories.ts';

/** It is among the temporary files, so the daily clean-up removes the cache of an abandoned upload. */
export function getCacheDirectory(dataDirectory: string, missionId: string): string {
  return join(getTemporaryRoot(dataDirectory), `mission-${missionId}`);
}
