import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { loadGdal } from '../../gis/gdal.ts';

/** Writes a copy of a GeoTIFF with gdal_translate, so that the reader is tested on another program's output. */
export async function translateRaster(sourcePath: string, options: string[]) {
  const gdal = await loadGdal(['GTiff']);
  const [dataset] = (await gdal.open(sourcePath)).datasets;
  const output = await gdal.gdal_translate(dataset, ['-of', 'GTiff', ...options], randomUUID());
  await gdal.close(dataset);
  const path = join(dirname(sourcePath), `${randomUUID()}.tif`);
  writeFileSync(path, await gdal.getFileBytes(output));
  return path;
}
