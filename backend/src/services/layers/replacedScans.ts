import { link, mkdir, writeFile } from 'node:fs/promises';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';

import type { HeightSource } from '../../processing/canopy/heightSource.ts';
import { getLayoutPath, getPixelFilePath } from '../../processing/raster/heights/heightRaster.ts';
import type { LayerRecord } from '../../repositories/layerRepository.ts';
import type { LayerVersion } from './layerFiles.ts';

const DIRECTORY_NAME = 'replaced';
const DETAILS_FILE_NAME = 'scan.json';

/** The heights that the layer version in `versionDirectory` replaced, if any. */
export function findReplacedScan(versionDirectory: string): HeightSource | null {
  const directory = join(versionDirectory, DIRECTORY_NAME);
  const path = join(directory, DETAILS_FILE_NAME);
  return existsSync(path) ? { ...JSON.parse(readFileSync(path, 'utf8')), directory } : null;
}

/**
 * Links the heights of `current` into the unpublished `version`, for canopy loss. A replacement of the same date is a
 * correction, and inherits what `current` had replaced.
 */
export async function keepReplacedScan(
  version: LayerVersion,
  replacement: LayerRecord,
  current: LayerRecord | undefined,
): Promise<void> {
  if (!current?.acquiredAt || current.deleted || !LAYER_KINDS[current.kind].hasHeights) return;
  const directory = join(dirname(version.directory), current.dataVersion);
  const scan = current.acquiredAt === replacement.acquiredAt ? findReplacedScan(directory) : { ...current, directory };
  if (!scan || !existsSync(getLayoutPath(scan.directory))) return;
  const targetDirectory = join(version.directory, DIRECTORY_NAME);
  await mkdir(targetDirectory);
  for (const getPath of [getPixelFilePath, getLayoutPath])
    await link(getPath(scan.directory), getPath(targetDirectory));
  await writeFile(
    join(targetDirectory, DETAILS_FILE_NAME),
    JSON.stringify({ bounds: scan.bounds, acquiredAt: scan.acquiredAt }),
  );
}
