import { join } from 'node:path';

import { getTemporaryRoot } from '../../dataDirectories.ts';

/** The GeoTIFF lies beside the tiles, in the directory of the layer version. */
export const GEOTIFF_FILE_NAME = 'orthophoto.tif';

/** It is among the temporary files, so the daily clean-up removes the cache of an abandoned upload. */
export function getCacheDirectory(dataDirectory: string, missionId: string): string {
  return join(getTemporaryRoot(dataDirectory), `mission-${missionId}`);
}
