import { randomUUID } from 'node:crypto';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { Features } from '../features/extractFeatures.ts';
import type { PairMatches } from '../matching/matchPair.ts';
import type { Grid } from '../math/grid.ts';
import type { RgbImage } from '../photos/decodePhoto.ts';
import type { Photo } from '../photos/photoMetadata.ts';
import type { StereoImage } from '../stereo/stereoImage.ts';

/** Increase it when a release changes the features, so that an upload in progress does not mix old and new entries. */
const FORMAT_VERSION = 2;

interface StageOutputs {
  /** Exists only for a photo whose scan is damaged. */
  damage: true;
  features: Features;
  /** What reconstruction needs of a photo, without its megabyte of descriptors. */
  summary: { points: Float32Array; thumbnail: RgbImage };
  stereoImage: StereoImage;
  /** A stereo pair's heights. It depends on the adjusted cameras, so each run overwrites it. */
  patch: Grid;
  matches: PairMatches | null;
}

export function getCacheFileName(stage: keyof StageOutputs, photos: Photo[]): string {
  return `${photos.map((photo) => photo.id).join('+')}.v${FORMAT_VERSION}.${stage}`;
}

export function readCacheEntry<Stage extends keyof StageOutputs>(
  cacheDirectory: string,
  stage: Stage,
  photos: Photo[],
): StageOutputs[Stage] {
  return deserialize(readFileSync(join(cacheDirectory, getCacheFileName(stage, photos))));
}

/** The entry appears atomically, so a killed worker leaves no partial one. */
export function writeCacheEntry<Stage extends keyof StageOutputs>(
  cacheDirectory: string,
  stage: Stage,
  photos: Photo[],
  output: StageOutputs[Stage],
): void {
  const temporaryPath = join(cacheDirectory, randomUUID());
  writeFileSync(temporaryPath, serialize(output));
  renameSync(temporaryPath, join(cacheDirectory, getCacheFileName(stage, photos)));
}
